import { useTranslation } from 'react-i18next';
import { useToast } from '@/shared/ui/ToastProvider';
import { useErrorToast } from './use-error-toast';

/** Returns a function that shows `text` with Undo. `revertEdit` is a store action, validated like any other. */
export function useUndoToast(): (text: string, revertEdit: () => Promise<void>) => void {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const showErrorToast = useErrorToast();
  return (text, revertEdit) =>
    showToast({ text, action: { label: t('common.undo'), onPress: () => revertEdit().catch(showErrorToast) } });
}
