import isDeepEqual from 'fast-deep-equal';
import { groupByKey, upsertById } from './collections';
import { addLocalDays, type LocalDate } from './local-date';
import { listOccupyingBlocks, type ChildDay } from './overlap';
import type { AppData, ExcludedDateRange, Timetable } from './schemas';
import { areRangesOverlapping, type TimeRange } from './time';

/** The smallest change to the other timetable that removes the overlap. */
type ConflictResolution =
  | { type: 'excludeDates'; range: ExcludedDateRange }
  | { type: 'setEndDate'; endDate: LocalDate }
  | { type: 'deactivate' };

export interface TimetableConflict {
  otherTimetable: Timetable;
  resolution: ConflictResolution;
}

function toExcludedRange({ name, startDate, endDate }: Timetable): ExcludedDateRange | null {
  return startDate !== null && endDate !== null ? { startDate, endDate, label: name } : null;
}

function chooseResolution(timetable: Timetable, otherTimetable: Timetable): ConflictResolution {
  const { startDate } = timetable;
  const range = toExcludedRange(timetable);
  if (range) return { type: 'excludeDates', range };
  if (startDate === null) return { type: 'deactivate' };
  // A timetable that starts on or after startDate cannot end before it.
  const startsEarlier = otherTimetable.startDate === null || otherTimetable.startDate < startDate;
  return startsEarlier ? { type: 'setEndDate', endDate: addLocalDays(startDate, -1) } : { type: 'deactivate' };
}

/** The other timetables in `appData` that have a block overlapping one of `ownBlocks` on a common date. */
export function findTimetableConflicts(
  appData: AppData,
  timetable: Timetable,
  ownBlocks: (ChildDay & TimeRange)[],
  today: LocalDate,
): TimetableConflict[] {
  const otherData = { ...appData, blocks: appData.blocks.filter((block) => block.timetableId !== timetable.id) };
  const overlappingIds = new Set<string>();
  for (const [childId, childBlocks] of groupByKey(ownBlocks, (block) => block.childId)) {
    for (const [weekday, dayBlocks] of groupByKey(childBlocks, (block) => block.weekday)) {
      listOccupyingBlocks(otherData, { timetableId: timetable.id, childId, weekday }, today)
        .filter((other) => dayBlocks.some((block) => areRangesOverlapping(block, other)))
        .forEach((other) => overlappingIds.add(other.timetableId));
    }
  }
  return appData.timetables
    .filter((otherTimetable) => overlappingIds.has(otherTimetable.id))
    .map((otherTimetable) => ({ otherTimetable, resolution: chooseResolution(timetable, otherTimetable) }));
}

/** `newRange` replaces an earlier, shorter version of itself. */
function addRange(ranges: ExcludedDateRange[], newRange: ExcludedDateRange): ExcludedDateRange[] {
  const isReplaced = ({ label, startDate, endDate }: ExcludedDateRange): boolean =>
    label === newRange.label && startDate >= newRange.startDate && endDate <= newRange.endDate;
  return [...ranges.filter((range) => !isReplaced(range)), newRange];
}

function resolveConflict({ otherTimetable, resolution }: TimetableConflict): Timetable {
  switch (resolution.type) {
    case 'excludeDates':
      return { ...otherTimetable, excludedDateRanges: addRange(otherTimetable.excludedDateRanges, resolution.range) };
    case 'setEndDate':
      return { ...otherTimetable, endDate: resolution.endDate };
    case 'deactivate':
      return { ...otherTimetable, isActive: false };
  }
}

export function applyResolutions(
  timetables: Timetable[],
  conflicts: TimetableConflict[],
  updatedAt: string,
): Timetable[] {
  return conflicts.reduce(
    (result, conflict) => upsertById(result, { ...resolveConflict(conflict), updatedAt }),
    timetables,
  );
}

function intersectRanges(range: ExcludedDateRange, other: ExcludedDateRange): ExcludedDateRange[] {
  const startDate = range.startDate > other.startDate ? range.startDate : other.startDate;
  const endDate = range.endDate < other.endDate ? range.endDate : other.endDate;
  return startDate <= endDate ? [{ ...range, startDate, endDate }] : [];
}

/**
 * The days off that were added for a timetable have its name and dates. This removes from them the dates that it no
 * longer covers. Added dates are left to the conflict check, which asks first.
 */
export function trimLinkedRanges(timetables: Timetable[], previous: Timetable, next: Timetable): Timetable[] {
  const previousRange = toExcludedRange(previous);
  const nextRange = toExcludedRange(next);
  if (!previousRange || !nextRange || isDeepEqual(previousRange, nextRange)) return timetables;
  const isLinked = (range: ExcludedDateRange): boolean => isDeepEqual(range, previousRange);
  return timetables.map((timetable) => {
    if (!timetable.excludedDateRanges.some(isLinked)) return timetable;
    const excludedDateRanges = timetable.excludedDateRanges.flatMap((range) =>
      isLinked(range) ? intersectRanges(nextRange, range) : range,
    );
    return { ...timetable, excludedDateRanges, updatedAt: next.updatedAt };
  });
}
