import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { PermissionsAndroid, Platform } from 'react-native';
import { createNativePhotoLibrary } from '@/services/native/photo-library';
import { files, resetFileSystem } from './in-memory-fs';

jest.mock('react-native-fs', () => jest.requireActual('./in-memory-fs').inMemoryFs);
jest.mock('@react-native-camera-roll/camera-roll', () => ({ CameraRoll: { saveAsset: jest.fn() } }));

const IMAGE_FILE = { name: 'Mia week.png', mimeType: 'image/png', content: 'iVBORw==', encoding: 'base64' };

const photoLibrary = createNativePhotoLibrary();
const requestPermission = jest.spyOn(PermissionsAndroid, 'request');
const getPlatformVersion = jest.spyOn(Platform, 'Version', 'get');

beforeEach(() => {
  resetFileSystem();
  CameraRoll.saveAsset.mockReset();
  requestPermission.mockReset().mockResolvedValue('granted');
  getPlatformVersion.mockReturnValue(Platform.select({ ios: '18.0', android: 29 }));
});

it('saves the cached file as a photo with no album', async () => {
  await photoLibrary.saveImage(IMAGE_FILE);

  expect(CameraRoll.saveAsset).toHaveBeenCalledWith('file:///cache/transfers/Mia%20week.png', { type: 'photo' });
});

it('decodes base64 content into the cached file', async () => {
  await photoLibrary.saveImage(IMAGE_FILE);

  expect([...files.get('/cache/transfers/Mia week.png')]).toEqual([0x89, 0x50, 0x4e, 0x47]);
});

it('resolves to "saved" when saveAsset resolves', async () => {
  await expect(photoLibrary.saveImage(IMAGE_FILE)).resolves.toBe('saved');
});

it('requests no storage permission on iOS or on Android API 29', async () => {
  await photoLibrary.saveImage(IMAGE_FILE);

  expect(requestPermission).not.toHaveBeenCalled();
});

it('rejects when saveAsset fails with E_UNABLE_TO_SAVE', async () => {
  CameraRoll.saveAsset.mockRejectedValue({ code: 'E_UNABLE_TO_SAVE' });

  await expect(photoLibrary.saveImage(IMAGE_FILE)).rejects.toEqual({ code: 'E_UNABLE_TO_SAVE' });
});

if (Platform.OS === 'ios') {
  it.each(['E_PHOTO_LIBRARY_AUTH_DENIED', 'E_PHOTO_LIBRARY_AUTH_RESTRICTED'])(
    'resolves to "denied" when saveAsset fails with %s',
    async (code) => {
      CameraRoll.saveAsset.mockRejectedValue({ code });

      await expect(photoLibrary.saveImage(IMAGE_FILE)).resolves.toBe('denied');
    },
  );
} else {
  describe('on Android API 28', () => {
    beforeEach(() => {
      getPlatformVersion.mockReturnValue(28);
    });

    it('requests WRITE_EXTERNAL_STORAGE', async () => {
      await photoLibrary.saveImage(IMAGE_FILE);

      expect(requestPermission).toHaveBeenCalledWith('android.permission.WRITE_EXTERNAL_STORAGE');
    });

    it('resolves to "saved" when the permission is granted', async () => {
      await expect(photoLibrary.saveImage(IMAGE_FILE)).resolves.toBe('saved');
    });

    it.each(['denied', 'never_ask_again'])(
      'resolves to "denied" without saving when the status is %s',
      async (status) => {
        requestPermission.mockResolvedValue(status);

        await expect(photoLibrary.saveImage(IMAGE_FILE)).resolves.toBe('denied');
        expect(CameraRoll.saveAsset).not.toHaveBeenCalled();
      },
    );
  });
}
