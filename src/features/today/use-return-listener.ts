import { useRef } from 'react';
import { useAppStateListener } from '@/shared/hooks/use-app-state-listener';

/** Android also reports a permission prompt or a share sheet as a short time in the background. */
const MIN_ABSENCE_MS = 60_000;

/** Calls `listener` with the time of leaving when the user comes back to the app after an absence. */
export function useReturnListener(listener: (leftAtMs: number) => void): void {
  const leftAtMsRef = useRef(Infinity);
  useAppStateListener('background', () => (leftAtMsRef.current = Date.now()));
  useAppStateListener('active', () => {
    if (Date.now() - leftAtMsRef.current >= MIN_ABSENCE_MS) listener(leftAtMsRef.current);
    leftAtMsRef.current = Infinity;
  });
}
