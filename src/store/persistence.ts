import { parseAppData } from '@/domain/app-data';
import { MAX_BLOCK_COUNT, MAX_STORED_VALUE_BYTES } from '@/domain/limits';
import { SCHEMA_VERSION, type AppData } from '@/domain/schemas';
import { countUtf8Bytes } from '@/domain/text';
import { ValidationError } from '@/domain/validation-error';
import type { KeyValueStorage } from '@/services/device-services';

const DATA_KEYS = ['children', 'subjects', 'timetables', 'blocks', 'settings'] as const;
const STORAGE_KEYS = ['schemaVersion', ...DATA_KEYS];

/** Resolves to `null` only when nothing was ever stored. Rejects when the data is unreadable or invalid. */
export async function readAppData(storage: KeyValueStorage): Promise<AppData | null> {
  const entries = Object.entries(await storage.getMany(STORAGE_KEYS));
  if (entries.every(([, json]) => json === null)) return null;
  return parseAppData(Object.fromEntries(entries.map(([key, json]) => [key, JSON.parse(json ?? 'null')])));
}

/**
 * Writes the collections of `nextData` that differ from `storedData` in one transaction, or all of them when
 * `storedData` is `null`. A limit refuses only growth, so deleting always succeeds.
 */
export async function writeAppData(
  storage: KeyValueStorage,
  nextData: AppData,
  storedData: AppData | null,
): Promise<void> {
  if (nextData.blocks.length > Math.max(MAX_BLOCK_COUNT, storedData?.blocks.length ?? 0)) {
    throw new ValidationError({ code: 'BLOCK_LIMIT', params: { maxCount: MAX_BLOCK_COUNT } });
  }
  const entries: Record<string, string> = storedData ? {} : { schemaVersion: JSON.stringify(SCHEMA_VERSION) };
  for (const key of DATA_KEYS) {
    if (nextData[key] === storedData?.[key]) continue;
    const json = JSON.stringify(nextData[key]);
    const sizeBytes = countUtf8Bytes(json);
    if (sizeBytes > MAX_STORED_VALUE_BYTES && sizeBytes > countUtf8Bytes(JSON.stringify(storedData?.[key] ?? null))) {
      throw new ValidationError({ code: 'STORAGE_LIMIT', params: { key, sizeBytes } });
    }
    entries[key] = json;
  }
  await storage.setMany(entries);
}

/** The stored strings as one JSON document. Keys are read one by one, so that an unreadable key hides no other. */
export async function readRawData(storage: KeyValueStorage): Promise<string> {
  const results = await Promise.allSettled(STORAGE_KEYS.map((key) => storage.getMany([key])));
  const entries = results.flatMap((result) => (result.status === 'fulfilled' ? Object.entries(result.value) : []));
  if (entries.length === 0) throw new Error(`No readable key among: ${STORAGE_KEYS.join(', ')}`);
  return JSON.stringify(Object.fromEntries(entries), null, 1);
}
