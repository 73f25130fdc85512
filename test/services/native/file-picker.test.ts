import { pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { deleteCachedFiles } from '@/services/native/file-cache';
import { createNativeFilePicker } from '@/services/native/file-picker';
import { files, inMemoryFs, resetFileSystem } from './in-memory-fs';

jest.mock('react-native-fs', () => jest.requireActual('./in-memory-fs').inMemoryFs);
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  types: { allFiles: '*/*' },
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
}));

// A byte order mark, "{}", and a byte that is invalid in UTF-8.
const FILE_BYTES = [0xef, 0xbb, 0xbf, 0x7b, 0x7d, 0xff];
const SOURCE = Platform.select({
  ios: { uri: 'file:///tmp/Inbox/backup%20%231.json', path: '/tmp/Inbox/backup #1.json' },
  android: { uri: 'content://downloads/document/msf%3A42', path: 'content://downloads/document/msf%3A42' },
});

const filePicker = createNativeFilePicker();

beforeEach(() => {
  resetFileSystem();
  inMemoryFs.readFile.mockClear();
  files.set(SOURCE.path, Buffer.from(FILE_BYTES));
  pick.mockReset().mockResolvedValue([{ uri: SOURCE.uri, size: 6 }]);
});

it('accepts every file type', async () => {
  await filePicker.pickFile();

  expect(pick).toHaveBeenCalledWith({ mode: 'import', type: '*/*' });
});

it.each([6, null])('reports sizeBytes without reading the file when the picker returns size %s', async (size) => {
  pick.mockResolvedValue([{ uri: SOURCE.uri, size }]);

  const pickedFile = await filePicker.pickFile();

  expect(pickedFile.sizeBytes).toBe(6);
  expect(inMemoryFs.readFile).not.toHaveBeenCalled();
});

it('reads the bytes without decoding them as text', async () => {
  const pickedFile = await filePicker.pickFile();

  expect([...(await pickedFile.readBytes())]).toEqual(FILE_BYTES);
});

it('resolves to null when the picker is canceled', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  await expect(filePicker.pickFile()).resolves.toBeNull();
});

it('rejects when the picker fails', async () => {
  pick.mockRejectedValue(new Error('No activity'));

  await expect(filePicker.pickFile()).rejects.toThrow('No activity');
});

if (Platform.OS === 'ios') {
  it("moves the picker's temporary copy to where deleteCachedFiles deletes it", async () => {
    await filePicker.pickFile();

    await deleteCachedFiles();

    expect([...files.keys()]).toEqual([]);
  });
} else {
  it('creates no copy when the content provider reports the size', async () => {
    await filePicker.pickFile();

    expect([...files.keys()]).toEqual([SOURCE.path]);
  });

  it('leaves only the original after deleteCachedFiles when the size was measured on a copy', async () => {
    pick.mockResolvedValue([{ uri: SOURCE.uri, size: null }]);
    await filePicker.pickFile();

    await deleteCachedFiles();

    expect([...files.keys()]).toEqual([SOURCE.path]);
  });
}
