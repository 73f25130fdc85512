import type { BlockDetails } from './block-details';
import { getById, indexById } from './collections';
import { getWeekday, type LocalDate, type LocalDateTime } from './local-date';
import { getRunStatus, isTimetableRunning } from './run-dates';
import type { AppData, Block, Child, Subject, Timetable } from './schemas';
import { compareByStart, getDuration } from './time';

/** A block on one date. */
export interface Occurrence extends BlockDetails {
  date: LocalDate;
  isSkipped: boolean;
}

export type OccurrenceStatus =
  | { type: 'skipped' }
  | { type: 'finished' }
  | { type: 'running'; remainingMin: number; elapsedFraction: number }
  | { type: 'next'; waitMin: number }
  | { type: 'scheduled' };

/** The blocks on `date`, skipped ones included. A `childId` of `null` selects every child. */
export function listBlocksOnDate(appData: AppData, date: LocalDate, childId: string | null): Block[] {
  const weekday = getWeekday(date);
  const runningIds = new Set(
    appData.timetables.filter((timetable) => isTimetableRunning(timetable, date)).map(({ id }) => id),
  );
  return appData.blocks.filter(
    (block) =>
      block.weekday === weekday && runningIds.has(block.timetableId) && (childId === null || block.childId === childId),
  );
}

/** In time order; simultaneous occurrences are in the children's order. */
export function listOccurrences(appData: AppData, date: LocalDate, childId: string | null = null): Occurrence[] {
  const { children, subjects } = appData;
  const subjectsById = indexById(subjects);
  return listBlocksOnDate(appData, date, childId)
    .map((block) => ({
      block,
      child: getById(children, block.childId),
      subject: subjectsById.get(block.subjectId) as Subject,
      date,
      isSkipped: block.excludedDates.includes(date),
    }))
    .sort(
      (first, second) =>
        compareByStart(first.block, second.block) || children.indexOf(first.child) - children.indexOf(second.child),
    );
}

/** The start of the first of `occurrences` that takes place after `minute`. */
export function findNextStart(occurrences: Occurrence[], minute: number): number | undefined {
  return occurrences.find(({ block, isSkipped }) => !isSkipped && block.startMin > minute)?.block.startMin;
}

export function getOccurrenceStatus(
  { block, date, isSkipped }: Occurrence,
  now: LocalDateTime,
  nextStartMin: number | undefined,
): OccurrenceStatus {
  if (isSkipped) return { type: 'skipped' };
  if (date !== now.date) return { type: 'scheduled' };
  if (block.endMin <= now.minute) return { type: 'finished' };
  if (block.startMin <= now.minute) {
    const elapsedFraction = (now.minute - block.startMin) / getDuration(block);
    return { type: 'running', remainingMin: block.endMin - now.minute, elapsedFraction };
  }
  return block.startMin === nextStartMin
    ? { type: 'next', waitMin: block.startMin - now.minute }
    : { type: 'scheduled' };
}

/** The end of each child's last occurrence that is not skipped. */
export function listFinishTimes(children: Child[], occurrences: Occurrence[]): { child: Child; endMin: number }[] {
  return children.flatMap((child) => {
    const endMinutes = occurrences
      .filter(({ block, isSkipped }) => block.childId === child.id && !isSkipped)
      .map(({ block }) => block.endMin);
    return endMinutes.length > 0 ? [{ child, endMin: Math.max(...endMinutes) }] : [];
  });
}

/** The timetables that exclude `date`. With a `childId`, only those in which that child has a block. */
export function listDaysOff(
  appData: AppData,
  date: LocalDate,
  childId: string | null,
): { timetable: Timetable; label: string }[] {
  const concernsChild = (timetable: Timetable): boolean =>
    childId === null || appData.blocks.some((block) => block.timetableId === timetable.id && block.childId === childId);
  return appData.timetables.flatMap((timetable) => {
    const status = getRunStatus(timetable, date);
    return status.type === 'excluded' && concernsChild(timetable) ? [{ timetable, label: status.range.label }] : [];
  });
}
