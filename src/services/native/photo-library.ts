import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { PermissionsAndroid, Platform } from 'react-native';
import type { PhotoLibrary } from '@/services/device-services';
import { hasErrorCode } from './error-code';
import { writeCachedFile } from './file-cache';

/** From this API level, MediaStore accepts a new image without a permission. */
const SCOPED_STORAGE_API_LEVEL = 29;

const IOS_PERMISSION_ERROR_CODES = ['E_PHOTO_LIBRARY_AUTH_DENIED', 'E_PHOTO_LIBRARY_AUTH_RESTRICTED'];

export function createNativePhotoLibrary(): PhotoLibrary {
  return {
    async saveImage(file) {
      if (Platform.OS === 'android' && Platform.Version < SCOPED_STORAGE_API_LEVEL) {
        const status = await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.WRITE_EXTERNAL_STORAGE);
        if (status !== PermissionsAndroid.RESULTS.GRANTED) return 'denied';
      }

      const url = await writeCachedFile(file);
      try {
        // On iOS, saveAsset requests add-only access. The album option would require full access.
        await CameraRoll.saveAsset(url, { type: 'photo' });
        return 'saved';
      } catch (error) {
        if (hasErrorCode(error, IOS_PERMISSION_ERROR_CODES)) return 'denied';
        throw error;
      }
    },
  };
}
