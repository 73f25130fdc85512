export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 1440;
export const STEP_MIN = 10;
export const MIN_BLOCK_DURATION_MIN = 10;
export const MIN_DAY_RANGE_MIN = 60;

/** Minutes from local midnight. `endMin` is exclusive, so adjacent ranges do not overlap. */
export interface TimeRange {
  startMin: number;
  endMin: number;
}

export function getDuration(range: TimeRange): number {
  'worklet';
  return range.endMin - range.startMin;
}

export function areRangesOverlapping(first: TimeRange, second: TimeRange): boolean {
  'worklet';
  return first.startMin < second.endMin && second.startMin < first.endMin;
}

export function areRangesEqual(first: TimeRange, second: TimeRange): boolean {
  'worklet';
  return first.startMin === second.startMin && first.endMin === second.endMin;
}

export function clampValue(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

export function snapToStep(minute: number): number {
  'worklet';
  return Math.round(minute / STEP_MIN) * STEP_MIN;
}

export function floorToStep(minute: number): number {
  return Math.floor(minute / STEP_MIN) * STEP_MIN;
}

export function ceilToStep(minute: number): number {
  return Math.ceil(minute / STEP_MIN) * STEP_MIN;
}

export function isRangeOnStep(range: TimeRange): boolean {
  return range.startMin % STEP_MIN === 0 && range.endMin % STEP_MIN === 0;
}

export function compareByStart(first: TimeRange, second: TimeRange): number {
  return first.startMin - second.startMin;
}

/** Formats `minute` as `HH:mm`; 1440 is `24:00`. */
export function format24HourTime(minute: number): string {
  const hourText = String(Math.floor(minute / MINUTES_PER_HOUR)).padStart(2, '0');
  const minuteText = String(minute % MINUTES_PER_HOUR).padStart(2, '0');
  return `${hourText}:${minuteText}`;
}
