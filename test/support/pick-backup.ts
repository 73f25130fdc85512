import { serializeBackup } from '@/domain/backup';
import { createFamilyFixture } from '@dev/fixtures/family';
import { pressButton } from './render-app';

export const BACKUP_JSON = serializeBackup({ appData: createFamilyFixture(), exportedAt: '2027-01-03T10:00:00Z' });

export function pickBackupFile(filePicker, content = BACKUP_JSON) {
  const bytes = new TextEncoder().encode(content);
  filePicker.pickFile = async () => ({ sizeBytes: bytes.length, readBytes: async () => bytes });
  return pressButton('Restore from a backup');
}
