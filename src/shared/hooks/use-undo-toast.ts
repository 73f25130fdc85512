import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '@/shared/ui/ToastProvider';
import { useStores } from '@/store/store-context';
import { useErrorToast } from './use-error-toast';

/** Returns a function that shows `text` with Undo. `revertEdit` is a store action, validated like any other. */
export function useUndoToast(): (text: string, revertEdit: () => Promise<void>) => void {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const showErrorToast = useErrorToast();
  return (text, revertEdit) =>
    showToast({ text, action: { label: t('common.undo'), onPress: () => revertEdit().catch(showErrorToast) } });
}

/** Hides Undo at the next edit. Mount it once, at the root. */
export function useUndoExpiry(): void {
  const { appStore } = useStores();
  const { hideActionToast } = useToast();
  useEffect(
    () =>
      appStore.subscribe((state, previousState) => {
        if (state.editCount !== previousState.editCount) hideActionToast();
      }),
    [appStore, hideActionToast],
  );
}
