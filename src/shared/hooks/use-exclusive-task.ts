import { useRef } from 'react';

/** Returns a function that runs `task` unless an earlier one is still running, so that a double tap acts once. */
export function useExclusiveTask(): (task: () => Promise<void>) => Promise<void> {
  const isRunningRef = useRef(false);
  return async (task) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    await task().finally(() => {
      isRunningRef.current = false;
    });
  };
}
