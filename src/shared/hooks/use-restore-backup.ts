import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { assertBackupSize, parseBackup, type Backup } from '@/domain/backup';
import { hasReminder } from '@/domain/block-rules';
import type { AppData } from '@/domain/schemas';
import { ValidationError } from '@/domain/validation-error';
import { useServices } from '@/services/services-context';
import { useFormatters } from '@/shared/i18n/FormattersProvider';
import { joinParts } from '@/shared/i18n/join-parts';
import { useDialog } from '@/shared/ui/DialogProvider';
import { useToast } from '@/shared/ui/ToastProvider';
import { getLocalDateAt } from '@/store/clock';
import { useStores } from '@/store/store-context';
import { useErrorToast } from './use-error-toast';
import { useExclusiveTask } from './use-exclusive-task';

function getRefusalKey(error: unknown): 'notBackup' | 'damaged' | 'newerVersion' | 'tooLarge' | 'failed' {
  if (!(error instanceof ValidationError)) return 'failed';
  switch (error.code) {
    case 'NOT_A_BACKUP':
      return 'notBackup';
    case 'NEWER_VERSION':
      return 'newerVersion';
    case 'BACKUP_LIMIT':
    case 'BLOCK_LIMIT':
    case 'STORAGE_LIMIT':
      return 'tooLarge';
    default:
      return 'damaged';
  }
}

function summarizeAppData({ children, timetables, blocks }: AppData, t: TFunction): string {
  const childNames = children.map((child) => child.name).join(', ');
  const timetableCount = t('common.timetableCount', { count: timetables.length });
  return joinParts([childNames, timetableCount, t('common.classCount', { count: blocks.length })], ' · ');
}

/** Returns a function that lets the user pick a backup file, review it and restore it. */
export function useRestoreBackup(): () => void {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { filePicker, deviceLocale } = useServices();
  const { appStore, actions, reminders } = useStores();
  const { showToast } = useToast();
  const showDialog = useDialog();
  const showErrorToast = useErrorToast();
  const runExclusiveTask = useExclusiveTask();

  function confirmRestore(backup: Backup): Promise<boolean> {
    const { appData, loadStatus } = appStore.getState();
    const hasRecords = appData.children.length + appData.subjects.length + appData.timetables.length > 0;
    const isDestructive = hasRecords || loadStatus !== 'ready';
    const date = formatDate(getLocalDateAt(backup.exportedAt, deviceLocale), 'yearMonthDay');
    const fileContents = { text: t('backup.fileContents'), detail: summarizeAppData(backup.appData, t) };
    const phoneContents = { text: t('backup.phoneContents'), detail: summarizeAppData(appData, t) };
    return showDialog({
      title: t('backup.restoreTitle'),
      message: t(isDestructive ? 'backup.replaceMessage' : 'backup.restoreMessage', { date }),
      items: hasRecords ? [fileContents, phoneContents] : [fileContents],
      confirmLabel: t('backup.confirmRestore'),
      isDestructive,
    });
  }

  async function offerReminders(): Promise<void> {
    const { settings, blocks } = appStore.getState().appData;
    if (settings.remindersEnabled || !blocks.some(hasReminder)) return;
    const isConfirmed = await showDialog({
      title: t('backup.remindersTitle'),
      message: t('backup.remindersMessage'),
      confirmLabel: t('reminders.turnOn'),
      cancelLabel: t('backup.notNow'),
    });
    if (isConfirmed) await reminders.enableReminders().catch(showErrorToast);
  }

  async function restoreBackup(): Promise<void> {
    const file = await filePicker.pickFile();
    if (!file) return;
    assertBackupSize(file.sizeBytes);
    const backup = parseBackup(await file.readBytes());
    if (!(await confirmRestore(backup))) return;
    await actions.restoreBackup(backup);
    showToast({ text: t('backup.restored') });
    await offerReminders();
  }

  function showRefusal(error: unknown): void {
    const key = getRefusalKey(error);
    void showDialog({
      title: t(`backup.refusals.${key}.title`),
      message: t(`backup.refusals.${key}.message`),
      cancelLabel: t('common.ok'),
    });
  }

  return () => runExclusiveTask(restoreBackup).catch(showRefusal);
}
