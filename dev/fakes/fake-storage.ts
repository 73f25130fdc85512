import { SCHEMA_VERSION, type AppData } from '@/domain/schemas';
import type { KeyValueStorage } from '@/services/device-services';

export interface StorageBackend {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
}

function createMemoryBackend(): StorageBackend {
  const values = new Map<string, string>();
  return {
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => values.set(key, value),
    removeItem: (key) => values.delete(key),
  };
}

export class FakeStorage implements KeyValueStorage {
  shouldFailReads = false;
  shouldFailWrites = false;
  /** The number of successful `setMany` calls. */
  writeCount = 0;
  readonly backend: StorageBackend;

  constructor(backend: StorageBackend = createMemoryBackend()) {
    this.backend = backend;
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    if (this.shouldFailReads) throw new Error('getMany failed: shouldFailReads is true');
    return Object.fromEntries(keys.map((key) => [key, this.backend.getItem(key)]));
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    if (this.shouldFailWrites) throw new Error('setMany failed: shouldFailWrites is true');
    for (const [key, value] of Object.entries(entries)) this.backend.setItem(key, value);
    this.writeCount += 1;
  }

  /** Stores `appData` without validation, as an earlier launch would have left it. */
  seedAppData(appData: AppData): void {
    for (const [key, value] of Object.entries({ schemaVersion: SCHEMA_VERSION, ...appData })) {
      this.backend.setItem(key, JSON.stringify(value));
    }
  }
}
