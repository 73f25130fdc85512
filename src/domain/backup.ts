import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import * as z from 'zod';
import { assertSupportedVersion, parseAppData } from './app-data';
import { parseRecord } from './field-schemas';
import { MAX_BACKUP_FILE_BYTES, MAX_BLOCK_COUNT } from './limits';
import { SCHEMA_VERSION, timestampSchema, type AppData, type Block } from './schemas';
import { countUtf8Bytes } from './text';
import { ValidationError } from './validation-error';

const APP_ID = 'weeknest';
/** Strings that identify a backup whose JSON no longer parses, whatever its key order. */
const BACKUP_MARKER_PATTERN = /"(weeknest|exportedAt|timetableId|colorKey)"/;

/** What bytes that are not valid in the file's encoding decode to. */
const REPLACEMENT_CHARACTER = '\uFFFD';

const appIdSchema = z.object({ app: z.literal(APP_ID) });
const envelopeSchema = z.object({ exportedAt: timestampSchema, blocks: z.array(z.unknown()) });

export interface Backup {
  appData: AppData;
  exportedAt: string;
}

function clearNotificationIds(blocks: Block[]): Block[] {
  return blocks.map((block) => ({ ...block, notificationIds: [] }));
}

/** Call it before the file is read. */
export function assertBackupSize(sizeBytes: number): void {
  if (sizeBytes > MAX_BACKUP_FILE_BYTES) throw new ValidationError({ code: 'BACKUP_LIMIT', params: { sizeBytes } });
}

/** Throws BACKUP_LIMIT rather than return a file that is too large to restore. */
export function serializeBackup({ appData, exportedAt }: Backup): string {
  const blocks = clearNotificationIds(appData.blocks);
  if (blocks.length > MAX_BLOCK_COUNT) {
    throw new ValidationError({ code: 'BACKUP_LIMIT', params: { blockCount: blocks.length } });
  }
  const content = { app: APP_ID, schemaVersion: SCHEMA_VERSION, exportedAt, ...appData, blocks };
  // Escaped in the user's text, so that the reader can treat an unescaped one as a lost letter.
  const json = JSON.stringify(content, null, 1).replaceAll(REPLACEMENT_CHARACTER, '\\ufffd');
  assertBackupSize(countUtf8Bytes(json));
  return json;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new ValidationError({ code: BACKUP_MARKER_PATTERN.test(text) ? 'INVALID_JSON' : 'NOT_A_BACKUP' });
  }
}

/** Throws a `ValidationError` for any content that is not a whole, valid backup. */
export function parseBackup(bytes: Uint8Array): Backup {
  // The WHATWG "decode" algorithm: a byte order mark selects the encoding and is removed.
  const text = legacyHookDecode(bytes, 'utf-8');
  const content = parseJson(text);
  if (!appIdSchema.safeParse(content).success) throw new ValidationError({ code: 'NOT_A_BACKUP' });
  if (text.includes(REPLACEMENT_CHARACTER)) throw new ValidationError({ code: 'INVALID_JSON' });
  // A newer version may have other fields and limits. The count comes next, since validating every block is slow.
  assertSupportedVersion(content);
  const { exportedAt, blocks } = parseRecord(envelopeSchema, content);
  if (blocks.length > MAX_BLOCK_COUNT) {
    throw new ValidationError({ code: 'BLOCK_LIMIT', params: { maxCount: MAX_BLOCK_COUNT } });
  }
  return { appData: parseAppData(content), exportedAt };
}

/** Replaces every record. Notification ids, permission state and the master switch belong to this phone. */
export function restoreBackup({ settings }: AppData, { appData, exportedAt }: Backup): AppData {
  const { remindersEnabled, notificationPermissionRequested } = settings;
  return {
    ...appData,
    blocks: clearNotificationIds(appData.blocks),
    settings: { ...appData.settings, remindersEnabled, notificationPermissionRequested, lastBackupAt: exportedAt },
  };
}
