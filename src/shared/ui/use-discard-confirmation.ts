import { useTranslation } from 'react-i18next';
import { useDialog } from './DialogProvider';

/** Returns a function that asks whether to discard a form's changes. */
export function useDiscardConfirmation(): () => Promise<boolean> {
  const { t } = useTranslation();
  const showDialog = useDialog();
  return () =>
    showDialog({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    });
}
