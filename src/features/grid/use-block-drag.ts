import throttle from 'lodash.throttle';
import { createContext, useEffect, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getDraggedRange, type DragMode } from '@/domain/drag';
import { areRangesEqual, type TimeRange } from '@/domain/time';
import { useServices } from '@/services/services-context';
import { MINUTE_HEIGHT } from './grid-geometry';
import { useRangeChange, type BlockRange } from './use-range-change';

const PREVIEW_INTERVAL_MS = 50;

export interface DragTarget {
  origin: BlockRange;
  mode: DragMode;
  /** Where the pointer went down, from the top of the scrolling content. */
  contentY: number;
}

interface DragMovement {
  /** The pointer's movement on screen. */
  travelY: number;
  /** The session's own copy of the scroll offset, since scroll events lag behind auto-scroll. */
  offsetY: number;
}

export interface DragSession extends DragTarget, DragMovement {
  /** The snapped and clamped result so far. */
  range: TimeRange;
  initialOffsetY: number;
  isReleased: boolean;
}

/** Worklets, called by the gestures on the UI thread. */
export interface DragControls {
  /** Returns false when another pointer is already dragging. */
  startDrag(target: DragTarget): boolean;
  updateDrag(movement: Partial<DragMovement>): void;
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

export function useBlockDrag(
  dayRange: TimeRange,
  offsetY: SharedValue<number>,
  onStart: (blockId: string) => void,
): BlockDrag {
  const { haptics } = useServices();
  const changeRange = useRangeChange();
  const session = useSharedValue<DragSession | null>(null);
  const [previewRange, setPreviewRange] = useState<TimeRange | null>(null);
  const [dropCount, setDropCount] = useState(0);
  const [setPreviewRangeThrottled] = useState(() => throttle(setPreviewRange, PREVIEW_INTERVAL_MS));

  const handleStart = (origin: BlockRange): void => {
    onStart(origin.id);
    setPreviewRange(origin);
  };

  const handleStep = (range: TimeRange): void => {
    haptics.triggerStep();
    setPreviewRangeThrottled(range);
  };

  const handleDrop = async (origin: BlockRange, range: TimeRange): Promise<void> => {
    setPreviewRangeThrottled.flush();
    await changeRange(origin, range);
    setPreviewRange(null);
    setDropCount((count) => count + 1);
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

  const updateDrag = (movement: Partial<DragMovement>): void => {
    'worklet';
    const current = session.get();
    if (!current) return;
    const next = { ...current, ...movement };
    const offsetMin = (next.travelY + next.offsetY - next.initialOffsetY) / MINUTE_HEIGHT;
    const range = getDraggedRange(next.origin, next.mode, offsetMin, dayRange);
    session.set({ ...next, range });
    if (!areRangesEqual(range, current.range)) scheduleOnRN(handleStep, range);
  };

  const finishDrag = (isCanceled: boolean): void => {
    'worklet';
    const current = session.get();
    if (!current) return;
    session.set({ ...current, isReleased: true });
    scheduleOnRN(handleDrop, current.origin, isCanceled ? current.origin : current.range);
  };

  useEffect(() => {
    if (dropCount > 0 && session.get()?.isReleased) session.set(null);
  }, [dropCount, session]);

  return { controls: { startDrag, updateDrag, finishDrag }, session, previewRange };
}
