import { useTranslation } from 'react-i18next';
import { serializeBackup } from '@/domain/backup';
import { hasValidationCode } from '@/domain/validation-error';
import { useServices } from '@/services/services-context';
import { useToast } from '@/shared/ui/ToastProvider';
import { useStores } from '@/store/store-context';
import { useToday } from './ClockProvider';
import { useExclusiveTask } from './use-exclusive-task';

/** Returns a function that sends a backup file through the share sheet. */
export function useSaveBackup(): () => void {
  const { t } = useTranslation();
  const { fileSharing } = useServices();
  const { appStore, actions } = useStores();
  const { showToast } = useToast();
  const today = useToday();
  const runExclusiveTask = useExclusiveTask();

  async function saveBackup(): Promise<void> {
    const exportedAt = new Date().toISOString();
    const result = await fileSharing.shareFile({
      name: `weeknest-backup-${today}.json`,
      mimeType: 'application/json',
      content: serializeBackup({ appData: appStore.getState().appData, exportedAt }),
      encoding: 'utf8',
    });
    if (result === 'dismissed') return;
    await actions.updateSettings({ lastBackupAt: exportedAt });
    showToast({ text: t('backup.saved') });
  }

  function showFailure(error: unknown): void {
    if (hasValidationCode(error, 'BACKUP_LIMIT'))
      showToast({ text: t('backup.saveTooLarge'), detail: t('errors.limitDetail') });
    else showToast({ text: t('backup.saveFailed') });
  }

  return () => runExclusiveTask(saveBackup).catch(showFailure);
}
