import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `listener` each time the app enters `expectedState`. */
export function useAppStateListener(expectedState: 'active' | 'background', listener: () => void): void {
  const callListener = useEffectEvent(listener);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === expectedState) callListener();
    });
    return () => subscription.remove();
  }, [expectedState]);
}
