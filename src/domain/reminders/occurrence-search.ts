import { isTimetableRunning } from '@/domain/run-dates';
import type { Block, Timetable } from '@/domain/schemas';
import { DAYS_PER_WEEK } from '@/domain/weekdays';
import { memoizeByKey } from './memoize';
import type { RelativeCalendar } from './relative-calendar';

/** Searches the blocks of one timetable. Every day is a day offset that falls on the block's weekday. */
interface OccurrenceSearch {
  /** True when the timetable runs on `day` and the block is not skipped. */
  isOccurring(block: Block, day: number): boolean;
  /** The first `maxCount` days on or after `fromDay` on which the block occurs, however far off. */
  listOccurrenceDays(block: Block, fromDay: number, maxCount: number): number[];
  /** The first day on or after `fromDay` on which the block does not occur. */
  findFirstExcludedDay(block: Block, fromDay: number): number | undefined;
}

export function createOccurrenceSearch(timetable: Timetable, calendar: RelativeCalendar): OccurrenceSearch {
  // The run status changes only on the first day of a date range and on the day after its last.
  const timetableBoundaryDays = [timetable, ...timetable.excludedDateRanges].flatMap(({ startDate, endDate }) => [
    ...(startDate === null ? [] : [calendar.toDayOffset(startDate)]),
    ...(endDate === null ? [] : [calendar.toDayOffset(endDate) + 1]),
  ]);
  const isRunning = memoizeByKey((day: number) => isTimetableRunning(timetable, calendar.toDate(day)));

  function isOccurring(block: Block, day: number): boolean {
    return isRunning(day) && !block.excludedDates.includes(calendar.toDate(day));
  }

  /** The days after `fromDay` on which `isOccurring` can differ from the week before, in ascending order. */
  function listBoundaryDays(block: Block, fromDay: number): number[] {
    const skipBoundaryDays = block.excludedDates.map(calendar.toDayOffset).flatMap((day) => [day, day + 1]);
    return [...timetableBoundaryDays, ...skipBoundaryDays]
      .filter((day) => day > fromDay)
      .map((day) => fromDay + Math.ceil((day - fromDay) / DAYS_PER_WEEK) * DAYS_PER_WEEK)
      .sort((first, second) => first - second);
  }

  function findFirstOccurrenceDay(block: Block, fromDay: number): number | undefined {
    if (isOccurring(block, fromDay)) return fromDay;
    return listBoundaryDays(block, fromDay).find((day) => isOccurring(block, day));
  }

  function findFirstExcludedDay(block: Block, fromDay: number): number | undefined {
    return [fromDay, ...listBoundaryDays(block, fromDay)].find((day) => !isOccurring(block, day));
  }

  function listOccurrenceDays(block: Block, fromDay: number, maxCount: number): number[] {
    const days: number[] = [];
    let day = findFirstOccurrenceDay(block, fromDay);
    while (day !== undefined && days.length < maxCount) {
      days.push(day);
      day = findFirstOccurrenceDay(block, day + DAYS_PER_WEEK);
    }
    return days;
  }

  return { isOccurring, listOccurrenceDays, findFirstExcludedDay };
}
