import Share from 'react-native-share';
import type { FileSharing } from '@/services/device-services';
import { deleteCachedFiles, writeCachedFile } from './file-cache';

export function createNativeFileSharing(): FileSharing {
  return {
    async shareFile(file) {
      // The file stays in the cache, because the receiving app can read it after open resolves.
      const url = await writeCachedFile(file);
      const { success } = await Share.open({ url, type: file.mimeType, failOnCancel: false });
      return success ? 'shared' : 'dismissed';
    },
    deleteCachedFiles,
  };
}
