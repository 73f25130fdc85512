import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '@/services/device-services';

const DATABASE_NAME = 'weeknest';

export function createNativeStorage(): KeyValueStorage {
  // A named database runs setMany in one SQLite transaction. The library's default export does not on iOS.
  return createAsyncStorage(DATABASE_NAME);
}
