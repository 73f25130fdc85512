import { clampValue, getDuration, MIN_BLOCK_DURATION_MIN, snapToStep, type TimeRange } from './time';

export type DragMode = 'move' | 'resizeStart' | 'resizeEnd';

/** Applies `offsetMin` to `origin` in whole steps, counted from its own times, and then clamps to `dayRange`. */
export function getDraggedRange(origin: TimeRange, mode: DragMode, offsetMin: number, dayRange: TimeRange): TimeRange {
  'worklet';
  const stepsMin = snapToStep(offsetMin);
  const { startMin, endMin } = origin;
  switch (mode) {
    case 'resizeStart':
      return { startMin: clampValue(startMin + stepsMin, dayRange.startMin, endMin - MIN_BLOCK_DURATION_MIN), endMin };
    case 'resizeEnd':
      return { startMin, endMin: clampValue(endMin + stepsMin, startMin + MIN_BLOCK_DURATION_MIN, dayRange.endMin) };
    case 'move': {
      const movedStartMin = clampValue(startMin + stepsMin, dayRange.startMin, dayRange.endMin - getDuration(origin));
      return { startMin: movedStartMin, endMin: movedStartMin + getDuration(origin) };
    }
  }
}
