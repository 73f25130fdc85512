import Share from 'react-native-share';
import { createNativeFileSharing } from '@/services/native/file-sharing';
import { files, resetFileSystem } from './in-memory-fs';

jest.mock('react-native-fs', () => jest.requireActual('./in-memory-fs').inMemoryFs);
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const BACKUP_FILE = { name: 'backup.json', mimeType: 'application/json', content: '{"name":"민준"}', encoding: 'utf8' };

const fileSharing = createNativeFileSharing();

beforeEach(() => {
  resetFileSystem();
  Share.open.mockReset().mockResolvedValue({ success: true, message: 'OK' });
});

describe('shareFile', () => {
  it('opens the share sheet with one file URL and its MIME type', async () => {
    await fileSharing.shareFile(BACKUP_FILE);

    expect(Share.open).toHaveBeenCalledWith({
      url: 'file:///cache/transfers/backup.json',
      type: 'application/json',
      failOnCancel: false,
    });
  });

  it('writes utf8 content under the file name', async () => {
    await fileSharing.shareFile(BACKUP_FILE);

    expect(files.get('/cache/transfers/backup.json').toString()).toBe('{"name":"민준"}');
  });

  it('keeps URI delimiters in the name of the written file', async () => {
    await fileSharing.shareFile({ ...BACKUP_FILE, name: '50% #1.json' });

    expect([...files.keys()]).toEqual(['/cache/transfers/50% #1.json']);
  });

  it('percent-encodes the file name in the URL', async () => {
    await fileSharing.shareFile({ ...BACKUP_FILE, name: '봄 50% #1.json' });

    expect(Share.open.mock.lastCall[0].url).toBe('file:///cache/transfers/%EB%B4%84%2050%25%20%231.json');
  });

  it('deletes the previously shared file', async () => {
    await fileSharing.shareFile({ ...BACKUP_FILE, name: 'previous.json' });

    await fileSharing.shareFile(BACKUP_FILE);

    expect([...files.keys()]).toEqual(['/cache/transfers/backup.json']);
  });

  it('resolves to "shared" when a target is selected', async () => {
    await expect(fileSharing.shareFile(BACKUP_FILE)).resolves.toBe('shared');
  });

  it('resolves to "dismissed" when the share sheet is closed', async () => {
    Share.open.mockResolvedValue({ success: false, dismissedAction: true, message: 'CANCELED' });

    await expect(fileSharing.shareFile(BACKUP_FILE)).resolves.toBe('dismissed');
  });

  it('rejects when the share sheet fails', async () => {
    Share.open.mockRejectedValue(new Error('activityError'));

    await expect(fileSharing.shareFile(BACKUP_FILE)).rejects.toThrow('activityError');
  });
});

describe('deleteCachedFiles', () => {
  it("deletes the shared file and keeps other libraries' cache entries", async () => {
    files.set('/cache/image-cache', Buffer.from(''));
    await fileSharing.shareFile(BACKUP_FILE);

    await fileSharing.deleteCachedFiles();

    expect([...files.keys()]).toEqual(['/cache/image-cache']);
  });

  it('resolves when no file was ever written', async () => {
    await expect(fileSharing.deleteCachedFiles()).resolves.toBeUndefined();
  });
});
