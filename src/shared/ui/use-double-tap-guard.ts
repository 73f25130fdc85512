import { useEffect, useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 300;

/**
 * For a control that appears under the finger when `changeKey` changes. The returned function calls `action` unless
 * the press is close enough to that change to be the second half of a double tap.
 */
export function useDoubleTapGuard(changeKey?: unknown): (action: () => void) => void {
  const isGuardedRef = useRef(true);
  useEffect(() => {
    isGuardedRef.current = true;
    const timer = setTimeout(() => (isGuardedRef.current = false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [changeKey]);

  return (action) => {
    if (!isGuardedRef.current) action();
  };
}
