import { memo } from 'react';
import { scrollTo, useFrameCallback, type SharedValue } from 'react-native-reanimated';
import { clampValue } from '@/domain/time';
import { useRequiredContext } from '@/services/use-required-context';
import { DragControlsContext, type DragSession } from './use-block-drag';
import type { GridScroll } from './use-grid-scroll';

/** Small, since the grid opens with its first block near the top and the finger can go on into the header. */
const TOP_ZONE_HEIGHT = 12;
/** Also the depth at which either zone reaches full speed. */
const BOTTOM_ZONE_HEIGHT = 48;
/** A resting finger moves less than this. */
const MIN_TRAVEL = 8;
/** In points per millisecond. */
const MAX_AUTO_SCROLL_SPEED = 0.4;

/**
 * The signed scroll speed for a pointer at `viewportY` that has moved `travelY` since the drag began. Only the edge
 * that the pointer has moved toward scrolls, so a drag can begin inside an edge zone.
 */
function getAutoScrollVelocity(viewportY: number, travelY: number, visibleHeight: number): number {
  'worklet';
  const zoneDepth = travelY < 0 ? TOP_ZONE_HEIGHT - viewportY : viewportY - (visibleHeight - BOTTOM_ZONE_HEIGHT);
  const speedFraction = clampValue(Math.min(zoneDepth, Math.abs(travelY) - MIN_TRAVEL) / BOTTOM_ZONE_HEIGHT, 0, 1);
  return speedFraction === 0 ? 0 : Math.sign(travelY) * speedFraction * MAX_AUTO_SCROLL_SPEED;
}

interface AutoScrollerProps {
  scroll: GridScroll;
  session: SharedValue<DragSession | null>;
}

/** While mounted, scrolls the grid when the pointer is near an edge. Memoized, since a render restarts the callback. */
export const AutoScroller = memo(function AutoScroller({ scroll, session }: AutoScrollerProps): null {
  const { scrollViewRef, viewportHeight, contentHeight, coveredHeight } = scroll;
  const { updateDrag } = useRequiredContext(DragControlsContext, 'DragLayer');
  useFrameCallback(({ timeSincePreviousFrame }) => {
    'worklet';
    const current = session.get();
    if (!current || current.isReleased) return;
    const viewportY = current.contentY - current.initialOffsetY + current.travelY;
    const velocity = getAutoScrollVelocity(viewportY, current.travelY, viewportHeight.get() - coveredHeight);
    if (velocity === 0) return;
    const maxOffsetY = Math.max(0, contentHeight - viewportHeight.get());
    const offsetY = clampValue(current.offsetY + velocity * (timeSincePreviousFrame ?? 0), 0, maxOffsetY);
    scrollTo(scrollViewRef, 0, offsetY, false);
    updateDrag({ offsetY });
  });
  return null;
});
