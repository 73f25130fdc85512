import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

/** The width of a screen's content. Unlike `onLayout`, it is known in the first render. */
export function useSafeAreaWidth(): number {
  const { left, right } = useSafeAreaInsets();
  return useSafeAreaFrame().width - left - right;
}
