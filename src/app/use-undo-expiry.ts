import { useEffect } from 'react';
import { useToast } from '@/shared/ui/ToastProvider';
import { useStores } from '@/store/store-context';

/** Hides the current toast, and with it any Undo, at the next edit. */
export function useUndoExpiry(): void {
  const { appStore } = useStores();
  const { hideToast } = useToast();
  useEffect(
    () =>
      appStore.subscribe((state, previousState) => {
        if (state.editCount !== previousState.editCount) hideToast();
      }),
    [appStore, hideToast],
  );
}
