import type Animated from 'react-native-reanimated';
import { useAnimatedRef, useSharedValue, type AnimatedRef, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { TimeRange } from '@/domain/time';
import { BOTTOM_CONTROLS_HEIGHT, CONTENT_PADDING, getMinuteY } from './grid-geometry';

export interface GridScroll {
  scrollViewRef: AnimatedRef<Animated.ScrollView>;
  offsetY: SharedValue<number>;
  viewportHeight: SharedValue<number>;
  contentHeight: number;
  /** The part of the viewport's bottom that floating controls cover. */
  coveredHeight: number;
}

export function useGridScroll(dayRange: TimeRange): GridScroll {
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const offsetY = useSharedValue(0);
  const viewportHeight = useSharedValue(0);
  const coveredHeight = useSafeAreaInsets().bottom + BOTTOM_CONTROLS_HEIGHT;
  const contentHeight = getMinuteY(dayRange.endMin, dayRange) + CONTENT_PADDING + coveredHeight;
  return { scrollViewRef, offsetY, viewportHeight, contentHeight, coveredHeight };
}
