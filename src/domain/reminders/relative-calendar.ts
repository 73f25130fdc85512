import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { addLocalDays, type LocalDate, type LocalDateTime } from '@/domain/local-date';
import { MINUTES_PER_DAY } from '@/domain/time';
import { memoizeByKey } from './memoize';

/**
 * Converts between local dates and integer offsets: a day offset counts days from today, and a minute offset counts
 * wall-clock minutes from today's midnight. Date arithmetic is slow without a JIT, so each date is converted once.
 */
export interface RelativeCalendar {
  toDayOffset(date: LocalDate): number;
  toDate(dayOffset: number): LocalDate;
  toDateTime(minuteOffset: number): LocalDateTime;
}

export function countDaysBetween(fromDate: LocalDate, toDate: LocalDate): number {
  return differenceInCalendarDays(parseISO(toDate), parseISO(fromDate));
}

export function createRelativeCalendar(today: LocalDate): RelativeCalendar {
  const toDayOffset = memoizeByKey((date: LocalDate) => countDaysBetween(today, date));
  const toDate = memoizeByKey((dayOffset: number) => addLocalDays(today, dayOffset));

  function toDateTime(minuteOffset: number): LocalDateTime {
    const dayOffset = Math.floor(minuteOffset / MINUTES_PER_DAY);
    return { date: toDate(dayOffset), minute: minuteOffset - dayOffset * MINUTES_PER_DAY };
  }

  return { toDayOffset, toDate, toDateTime };
}
