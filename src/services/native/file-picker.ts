import { type DocumentPickerResponse, errorCodes, pick, types } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import type { FilePicker, PickedFile } from '@/services/device-services';
import { hasErrorCode } from './error-code';
import { importCachedFile, readFileBytes } from './file-cache';

async function createPickedFile({ uri, size }: DocumentPickerResponse): Promise<PickedFile> {
  if (Platform.OS === 'android' && size !== null) return { sizeBytes: size, readBytes: () => readFileBytes(uri) };

  // iOS returns a copy in the temporary directory, where deleteCachedFiles would not find it.
  // An Android content provider can omit size, and then only a copy can be measured.
  const { path, sizeBytes } = await importCachedFile(uri);
  return { sizeBytes, readBytes: () => readFileBytes(path) };
}

export function createNativeFilePicker(): FilePicker {
  return {
    async pickFile() {
      try {
        // Mail and messaging apps change a file's MIME type, so no type is excluded.
        const [document] = await pick({ mode: 'import', type: types.allFiles });
        return await createPickedFile(document);
      } catch (error) {
        if (hasErrorCode(error, [errorCodes.OPERATION_CANCELED])) return null;
        throw error;
      }
    },
  };
}
