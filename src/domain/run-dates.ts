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
  const date = advanceToWeekday(fromDate, weekday);
  const status = timetables.map((timetable) => getRunStatus(timetable, date)).find(({ type }) => type !== 'running');
  if (!status) return date;
  if (status.type === 'notStarted') return findFirstRunDate(timetables, weekday, status.startDate);
  if (status.type === 'excluded') return findFirstRunDate(timetables, weekday, addLocalDays(status.range.endDate, 1));
  return undefined;
}
