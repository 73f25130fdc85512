import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '@/services/services-context';
import { useToday } from '@/shared/hooks/ClockProvider';
import { useDeleteAllData } from '@/shared/hooks/use-delete-all-data';
import { useRestoreBackup } from '@/shared/hooks/use-restore-backup';
import { Button } from '@/shared/ui/Button';
import { EmptyState } from '@/shared/ui/EmptyState';
import { ScreenBackground, ScreenScrollView } from '@/shared/ui/Screen';
import { ToastHost } from '@/shared/ui/Toast';
import { useToast } from '@/shared/ui/ToastProvider';
import { readRawData } from '@/store/persistence';
import { useLoadStatus, useStores } from '@/store/store-context';

/** Replaces the tabs while the stored data cannot be loaded. It writes nothing unless the user restores or deletes. */
export function RecoveryScreen(): ReactNode {
  const { t } = useTranslation();
  const { storage, fileSharing } = useServices();
  const { appStore } = useStores();
  const { showToast } = useToast();
  const insets = useSafeAreaInsets();
  const today = useToday();
  const restoreBackup = useRestoreBackup();
  const deleteAllData = useDeleteAllData();
  const cause = useLoadStatus() === 'newerVersion' ? 'newerVersion' : 'unreadable';

  async function retryLoad(): Promise<void> {
    await appStore.loadAppData();
    if (appStore.getState().loadStatus !== 'ready') showToast({ text: t('recovery.retryFailed') });
  }

  async function shareRawData(): Promise<void> {
    const content = await readRawData(storage);
    await fileSharing.shareFile({
      name: `weeknest-raw-data-${today}.json`,
      mimeType: 'application/json',
      content,
      encoding: 'utf8',
    });
  }

  return (
    <ScreenBackground>
      <ScreenScrollView>
        <EmptyState illustration="worried" title={t(`recovery.${cause}Title`)} message={t(`recovery.${cause}Message`)}>
          <Button label={t('recovery.retry')} onPress={retryLoad} />
          <Button variant="secondary" label={t('backup.restore')} onPress={restoreBackup} />
          <Button
            variant="secondary"
            label={t('recovery.shareRawData')}
            onPress={() => shareRawData().catch(() => showToast({ text: t('recovery.shareFailed') }))}
          />
          <Button variant="dangerText" label={t('settings.deleteAll')} onPress={deleteAllData} />
        </EmptyState>
      </ScreenScrollView>
      <ToastHost bottomOffset={insets.bottom} />
    </ScreenBackground>
  );
}
