/** ISO weekday numbers: 1 is Monday and 7 is Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;
export type Weekday = (typeof WEEKDAYS)[number];

export const WEEK_STARTS = [6, 7, 1] as const;
export type WeekStart = (typeof WEEK_STARTS)[number];

export const DAYS_PER_WEEK = 7;

/** Days from `fromWeekday` forward to `toWeekday`, 0 to 6. */
export function countDaysUntil(fromWeekday: Weekday, toWeekday: Weekday): number {
  return (toWeekday - fromWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

export function sortWeekdays(weekdays: readonly Weekday[], weekStart: WeekStart): Weekday[] {
  return [...weekdays].sort((first, second) => countDaysUntil(weekStart, first) - countDaysUntil(weekStart, second));
}
