import { addLocalDays, advanceToWeekday, type LocalDate } from './local-date';
import type { ExcludedDateRange, Timetable } from './schemas';
import type { Weekday } from './weekdays';

export type RunStatus =
  | { type: 'running' }
  | { type: 'inactive' }
  | { type: 'notStarted'; startDate: LocalDate }
  | { type: 'ended' }
  | { type: 'excluded'; range: ExcludedDateRange };

/** The one definition of the dates on which a timetable runs. Weekdays and skipped dates belong to its blocks. */
export function getRunStatus(timetable: Timetable, date: LocalDate): RunStatus {
  const { isActive, startDate, endDate, excludedDateRanges } = timetable;
  if (!isActive) return { type: 'inactive' };
  if (startDate !== null && date < startDate) return { type: 'notStarted', startDate };
  if (endDate !== null && date > endDate) return { type: 'ended' };
  const range = excludedDateRanges.find((candidate) => candidate.startDate <= date && date <= candidate.endDate);
  return range ? { type: 'excluded', range } : { type: 'running' };
}

export function isTimetableRunning(timetable: Timetable, date: LocalDate): boolean {
  return getRunStatus(timetable, date).type === 'running';
}

/** The first `weekday` on or after `fromDate` on which all of `timetables` run, however far off. */
export function findFirstRunDate(
  timetables: Timetable[],
  weekday: Weekday,
  fromDate: LocalDate,
): LocalDate | undefined {
  // A timetable only begins to run on its start date or on the day after an excluded range.
  const resumeDates = timetables.flatMap((timetable) => [
    timetable.startDate ?? fromDate,
    ...timetable.excludedDateRanges.map((range) => addLocalDays(range.endDate, 1)),
  ]);
  return [fromDate, ...resumeDates.filter((date) => date > fromDate)]
    .map((date) => advanceToWeekday(date, weekday))
    .sort()
    .find((date) => timetables.every((timetable) => isTimetableRunning(timetable, date)));
}
