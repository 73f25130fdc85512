import throttle from 'lodash.throttle';
import { createContext, useEffect, useState } from 'react';
import { scrollTo, useFrameCallback, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getDraggedRange, type DragMode } from '@/domain/drag';
import { areRangesEqual, clampValue, type TimeRange } from '@/domain/time';
import { useServices } from '@/services/services-context';
import { MINUTE_HEIGHT } from './grid-geometry';
import { getAutoScrollVelocity, type GridScroll } from './use-grid-scroll';
import { useRangeChange, type BlockRange } from './use-range-change';

const PREVIEW_INTERVAL_MS = 50;

export interface DragTarget {
  origin: BlockRange;
  mode: DragMode;
  /** Where the pointer went down, from the top of the scrolling content. */
  contentY: number;
}

export interface DragSession extends DragTarget {
  /** The snapped and clamped result so far. */
  range: TimeRange;
  /** The pointer's movement on screen. */
  travelY: number;
  initialOffsetY: number;
  /** The session's own copy of the scroll offset, since scroll events lag behind auto-scroll. */
  offsetY: number;
  isReleased: boolean;
}

/** Worklets, called by the gestures on the UI thread. */
export interface DragControls {
  /** Returns false when another pointer is already dragging. */
  startDrag(target: DragTarget): boolean;
  updateDrag(travelY: number): void;
  finishDrag(isCanceled: boolean): void;
}

export const DragControlsContext = createContext<DragControls | null>(null);

interface BlockDrag {
  controls: DragControls;
  /** Outlasts the release until the result is rendered, so that the block does not jump back in between. */
  session: SharedValue<DragSession | null>;
  /** A throttled copy of `session.range` on the JS thread. */
  previewRange: TimeRange | null;
}

export function useBlockDrag(dayRange: TimeRange, scroll: GridScroll, onStart: (blockId: string) => void): BlockDrag {
  const { scrollViewRef, offsetY, viewportHeight, contentHeight, coveredHeight } = scroll;
  const { haptics } = useServices();
  const changeRange = useRangeChange();
  const session = useSharedValue<DragSession | null>(null);
  const [previewRange, setPreviewRange] = useState<TimeRange | null>(null);
  const [dropCount, setDropCount] = useState(0);
  const [throttlePreview] = useState(() => throttle(setPreviewRange, PREVIEW_INTERVAL_MS));

  const handleStart = (origin: BlockRange): void => {
    onStart(origin.id);
    setPreviewRange(origin);
  };

  const handleStep = (range: TimeRange): void => {
    haptics.triggerStep();
    throttlePreview(range);
  };

  const handleDrop = async (origin: BlockRange, range: TimeRange): Promise<void> => {
    throttlePreview.flush();
    await changeRange(origin, range);
    setPreviewRange(null);
    setDropCount((count) => count + 1);
  };

  const applyMovement = (current: DragSession, travelY: number, nextOffsetY: number): void => {
    'worklet';
    const offsetMin = (travelY + nextOffsetY - current.initialOffsetY) / MINUTE_HEIGHT;
    const range = getDraggedRange(current.origin, current.mode, offsetMin, dayRange);
    session.set({ ...current, travelY, offsetY: nextOffsetY, range });
    if (!areRangesEqual(range, current.range)) scheduleOnRN(handleStep, range);
  };

  const startDrag = (target: DragTarget): boolean => {
    'worklet';
    if (session.get()?.isReleased === false) return false;
    const initialOffsetY = offsetY.get();
    session.set({
      ...target,
      range: target.origin,
      travelY: 0,
      initialOffsetY,
      offsetY: initialOffsetY,
      isReleased: false,
    });
    scheduleOnRN(handleStart, target.origin);
    return true;
  };

  const updateDrag = (travelY: number): void => {
    'worklet';
    const current = session.get();
    if (current) applyMovement(current, travelY, current.offsetY);
  };

  const finishDrag = (isCanceled: boolean): void => {
    'worklet';
    const current = session.get();
    if (!current) return;
    session.set({ ...current, isReleased: true });
    scheduleOnRN(handleDrop, current.origin, isCanceled ? current.origin : current.range);
  };

  const autoScroll = useFrameCallback(({ timeSincePreviousFrame }) => {
    'worklet';
    const current = session.get();
    if (!current || current.isReleased) return;
    const viewportY = current.contentY - current.initialOffsetY + current.travelY;
    const velocity = getAutoScrollVelocity(viewportY, current.travelY, viewportHeight.get() - coveredHeight);
    if (velocity === 0) return;
    const maxOffsetY = Math.max(0, contentHeight - viewportHeight.get());
    const nextOffsetY = clampValue(current.offsetY + velocity * (timeSincePreviousFrame ?? 0), 0, maxOffsetY);
    scrollTo(scrollViewRef, 0, nextOffsetY, false);
    applyMovement(current, current.travelY, nextOffsetY);
  }, false);

  const isDragging = previewRange !== null;
  useEffect(() => autoScroll.setActive(isDragging), [autoScroll, isDragging]);
  useEffect(() => {
    if (dropCount > 0 && session.get()?.isReleased) session.set(null);
  }, [dropCount, session]);

  return { controls: { startDrag, updateDrag, finishDrag }, session, previewRange };
}
