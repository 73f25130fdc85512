import type Animated from 'react-native-reanimated';
import { useAnimatedRef, useSharedValue, type AnimatedRef, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { clampValue, type TimeRange } from '@/domain/time';
import { BOTTOM_CONTROLS_HEIGHT, CONTENT_PADDING, getMinuteY } from './grid-geometry';

const EDGE_ZONE_HEIGHT = 48;
/** A resting finger moves less than this. */
const MIN_TRAVEL = 8;
/** In points per millisecond. */
const MAX_AUTO_SCROLL_SPEED = 0.4;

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

/**
 * The signed scroll speed for a pointer at `viewportY` that has moved `travelY` since the drag began. Only the edge
 * that the pointer has moved toward scrolls, so a drag can begin inside an edge zone.
 */
export function getAutoScrollVelocity(viewportY: number, travelY: number, visibleHeight: number): number {
  'worklet';
  const zoneDepth = travelY < 0 ? EDGE_ZONE_HEIGHT - viewportY : viewportY - (visibleHeight - EDGE_ZONE_HEIGHT);
  const speedFraction = clampValue(Math.min(zoneDepth, Math.abs(travelY) - MIN_TRAVEL) / EDGE_ZONE_HEIGHT, 0, 1);
  return speedFraction === 0 ? 0 : Math.sign(travelY) * speedFraction * MAX_AUTO_SCROLL_SPEED;
}
