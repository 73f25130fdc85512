import { useTranslation } from 'react-i18next';
import { useServices } from '@/services/services-context';
import { useDialog } from '@/shared/ui/DialogProvider';
import { useToast } from '@/shared/ui/ToastProvider';
import { useActions } from '@/store/store-context';
import { useErrorToast } from './use-error-toast';

/** Returns a function that deletes every record and cached file after a typed confirmation. */
export function useDeleteAllData(): () => void {
  const { t } = useTranslation();
  const { fileSharing } = useServices();
  const actions = useActions();
  const { showToast } = useToast();
  const showDialog = useDialog();
  const showErrorToast = useErrorToast();

  async function deleteAllData(): Promise<void> {
    const isConfirmed = await showDialog({
      title: t('settings.deleteAllTitle'),
      message: t('settings.deleteAllMessage'),
      confirmationWord: t('settings.deleteAllWord'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // The cache goes first, so that a failure of either step leaves the records intact.
    await fileSharing.deleteCachedFiles();
    await actions.deleteAllData();
    showToast({ text: t('settings.deletedAll') });
  }

  return () => deleteAllData().catch(showErrorToast);
}
