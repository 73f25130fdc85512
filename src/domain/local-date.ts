import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { countDaysUntil, DAYS_PER_WEEK, type Weekday, type WeekStart } from './weekdays';

/** A calendar date as `YYYY-MM-DD`, with no time zone. String order is date order. */
export type LocalDate = string;

export interface LocalDateTime {
  date: LocalDate;
  /** Minutes from local midnight, 0 to 1439. */
  minute: number;
}

export function toLocalDate(date: Date): LocalDate {
  return formatISO(date, { representation: 'date' });
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseISO(date), dayCount));
}

export function getWeekday(date: LocalDate): Weekday {
  return getISODay(parseISO(date)) as Weekday;
}

/** The first date on or after `date` that falls on `weekday`. */
export function advanceToWeekday(date: LocalDate, weekday: Weekday): LocalDate {
  return addLocalDays(date, countDaysUntil(getWeekday(date), weekday));
}

export function getWeekStartDate(date: LocalDate, weekStart: WeekStart): LocalDate {
  return addLocalDays(date, -countDaysUntil(weekStart, getWeekday(date)));
}

/** The seven dates from `firstDate` on. */
export function listWeekDates(firstDate: LocalDate): LocalDate[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => addLocalDays(firstDate, dayIndex));
}

export function getDayOfMonth(date: LocalDate): number {
  return parseISO(date).getDate();
}

/** The first day of the month that is `monthOffset` months after the month of `date`. */
export function getMonthStartDate(date: LocalDate, monthOffset = 0): LocalDate {
  return toLocalDate(addMonths(startOfMonth(parseISO(date)), monthOffset));
}

/** Negative when `toDate` is before `fromDate`. */
export function countDaysBetween(fromDate: LocalDate, toDate: LocalDate): number {
  return differenceInCalendarDays(parseISO(toDate), parseISO(fromDate));
}
