import { assertBackupSize, parseBackup, restoreBackup, serializeBackup } from '@/domain/backup';
import {
  createAppDataFixture,
  createBlockFixture,
  createChildFixture,
  createSettingsFixture,
} from '@dev/fixtures/builders';
import BACKUP_V1 from '@test/fixtures/backup-v1.json';
import { createDataWithBlocks } from '@test/support/oversized-data';
import { catchValidationError } from '@test/support/validation';

const EXPORTED_AT = '2027-01-10T12:00:00.000Z';
const BACKUP_TEXT = JSON.stringify(BACKUP_V1, null, 2);

function createBackup(overrides) {
  return { appData: createAppDataFixture(overrides), exportedAt: EXPORTED_AT };
}

function editBackupText(changes) {
  return JSON.stringify({ ...BACKUP_V1, ...changes });
}

describe('letters that an encoding cannot hold', () => {
  it('throws INVALID_JSON when a file with "Zoë" was saved again as Latin-1', () => {
    const json = serializeBackup(createBackup({ children: [createChildFixture({ name: 'Zoë' })] }));

    expect(catchValidationError(() => parseBackup(Buffer.from(json, 'latin1'))).code).toBe('INVALID_JSON');
  });

  it('restores a replacement character that the user typed', () => {
    const json = serializeBackup(createBackup({ children: [createChildFixture({ name: 'Zo\uFFFD' })] }));

    expect(parseBackup(Buffer.from(json)).appData.children[0].name).toBe('Zo\uFFFD');
  });
});

describe('serializeBackup', () => {
  it('writes app, schemaVersion and exportedAt beside the records', () => {
    const content = JSON.parse(serializeBackup(createBackup()));

    expect(content).toEqual({ app: 'weeknest', schemaVersion: 1, exportedAt: EXPORTED_AT, ...createAppDataFixture() });
  });

  it('writes empty notificationIds', () => {
    const backup = createBackup({ blocks: [createBlockFixture({ notificationIds: ['local'] })] });

    expect(JSON.parse(serializeBackup(backup)).blocks[0].notificationIds).toEqual([]);
  });

  it('throws BACKUP_LIMIT when the file would exceed 4 MB in UTF-8', () => {
    const name = '🎹'.repeat(30);
    const children = Array.from({ length: 20_000 }, (_, index) => createChildFixture({ id: `${index}`, name }));

    expect(catchValidationError(() => serializeBackup(createBackup({ children }))).code).toBe('BACKUP_LIMIT');
  });

  it('throws BACKUP_LIMIT for 2,001 blocks', () => {
    const backup = createBackup(createDataWithBlocks(2001));

    expect(catchValidationError(() => serializeBackup(backup)).code).toBe('BACKUP_LIMIT');
  });
});

describe('assertBackupSize', () => {
  it('accepts 4,000,000 bytes', () => {
    expect(() => assertBackupSize(4_000_000)).not.toThrow();
  });

  it('throws BACKUP_LIMIT for 4,000,001 bytes', () => {
    expect(catchValidationError(() => assertBackupSize(4_000_001)).code).toBe('BACKUP_LIMIT');
  });
});

describe('parseBackup', () => {
  it.each([
    ['a UTF-8 byte order mark', Buffer.from(`\ufeff${BACKUP_TEXT}`)],
    ['UTF-16 LE encoding', Buffer.from(`\ufeff${BACKUP_TEXT}`, 'utf16le')],
    ['UTF-16 BE encoding', Buffer.from(`\ufeff${BACKUP_TEXT}`, 'utf16le').swap16()],
    ['CRLF line endings', Buffer.from(`${BACKUP_TEXT}\n`.replaceAll('\n', '\r\n'))],
    ['tab indentation', Buffer.from(JSON.stringify(BACKUP_V1, null, '\t'))],
    ['reversed key order', Buffer.from(JSON.stringify(Object.fromEntries(Object.entries(BACKUP_V1).reverse())))],
    ['decomposed characters', Buffer.from(BACKUP_TEXT.normalize('NFD'))],
  ])('reads the same records from a file with %s', (_, bytes) => {
    const { appData, exportedAt } = parseBackup(new Uint8Array(bytes));

    expect({ app: 'weeknest', schemaVersion: 1, exportedAt, ...appData }).toEqual(BACKUP_V1);
  });

  it('accepts 2,000 blocks', () => {
    const text = serializeBackup(createBackup(createDataWithBlocks(2000)));

    expect(parseBackup(new Uint8Array(Buffer.from(text))).appData.blocks).toHaveLength(2000);
  });

  it.each([
    ['NOT_A_BACKUP', 'an empty file', ''],
    ['NOT_A_BACKUP', 'a PNG file', [0x89, 0x50, 0x4e, 0x47]],
    ['NOT_A_BACKUP', 'JSON null', 'null'],
    ['NOT_A_BACKUP', 'the backup of another app', editBackupText({ app: 'other' })],
    ['INVALID_JSON', 'a truncated file', BACKUP_TEXT.slice(0, 500)],
    ['NEWER_VERSION', 'schemaVersion 2 with other fields', '{"app":"weeknest","schemaVersion":2}'],
    ['INVALID_VALUE', 'a missing exportedAt', editBackupText({ exportedAt: undefined })],
    ['INVALID_VALUE', 'a missing collection', editBackupText({ subjects: undefined })],
    ['UNKNOWN_CHILD', 'a dangling reference', editBackupText({ children: [] })],
    ['BLOCK_LIMIT', '2,001 blocks, before it validates them', editBackupText({ blocks: Array(2001).fill({}) })],
  ])('throws %s for %s', (expectedCode, _, content) => {
    expect(catchValidationError(() => parseBackup(new Uint8Array(Buffer.from(content)))).code).toBe(expectedCode);
  });
});

describe('restoreBackup', () => {
  const phoneData = createAppDataFixture({ blocks: [createBlockFixture({ id: 'replaced' })] });

  it('replaces the records instead of merging them', () => {
    const records = { children: [createChildFixture({ id: 'jun' })], subjects: [], timetables: [], blocks: [] };

    expect(restoreBackup(phoneData, createBackup(records))).toMatchObject(records);
  });

  it('clears the notificationIds of another phone', () => {
    const backup = createBackup({ blocks: [createBlockFixture({ notificationIds: ['foreign'] })] });

    expect(restoreBackup(phoneData, backup).blocks).toEqual([createBlockFixture()]);
  });

  it.each(['remindersEnabled', 'notificationPermissionRequested'])('keeps the %s of this phone', (field) => {
    const backup = createBackup({ settings: createSettingsFixture({ [field]: true }) });

    expect(restoreBackup(phoneData, backup).settings[field]).toBe(false);
  });

  it('takes use24h and weekStart from the backup', () => {
    const backup = createBackup({ settings: createSettingsFixture({ use24h: false, weekStart: 6 }) });

    expect(restoreBackup(phoneData, backup).settings).toMatchObject({ use24h: false, weekStart: 6 });
  });

  it('sets lastBackupAt to exportedAt', () => {
    expect(restoreBackup(phoneData, createBackup()).settings.lastBackupAt).toBe('2027-01-10T12:00:00.000Z');
  });
});
