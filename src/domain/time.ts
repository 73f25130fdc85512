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

export function floorToHour(minute: number): number {
  return Math.floor(minute / MINUTES_PER_HOUR) * MINUTES_PER_HOUR;
}

/** The multiples of `stepMin` from `startMin` up to, but not including, `endMin`. */
export function listSteps({ startMin, endMin }: TimeRange, stepMin: number): number[] {
  const firstMin = Math.ceil(startMin / stepMin) * stepMin;
  return Array.from({ length: Math.ceil((endMin - firstMin) / stepMin) }, (_, index) => firstMin + index * stepMin);
}

/** Keeps the duration as far as the day allows. A reversed range keeps its end, so that a new start can repair it. */
export function moveRangeStart(range: TimeRange, startMin: number): TimeRange {
  const durationMin = getDuration(range);
  return { startMin, endMin: durationMin > 0 ? Math.min(startMin + durationMin, MINUTES_PER_DAY) : range.endMin };
}
