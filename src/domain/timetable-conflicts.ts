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

function chooseResolution({ name, startDate, endDate }: Timetable, otherTimetable: Timetable): ConflictResolution {
  if (startDate === null) return { type: 'deactivate' };
  if (endDate !== null) return { type: 'excludeDates', range: { startDate, endDate, label: name } };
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

function resolveConflict({ otherTimetable, resolution }: TimetableConflict): Timetable {
  switch (resolution.type) {
    case 'excludeDates':
      return { ...otherTimetable, excludedDateRanges: [...otherTimetable.excludedDateRanges, resolution.range] };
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
