import { getById, groupByKey } from './collections';
import type { LocalDate } from './local-date';
import { findFirstRunDate } from './run-dates';
import type { AppData, Block } from './schemas';
import { areRangesOverlapping, compareByStart } from './time';
import { ValidationError } from './validation-error';

/** One child's weekday in one timetable. */
export type ChildDay = Pick<Block, 'timetableId' | 'childId' | 'weekday'>;

/**
 * The blocks that occupy the child on that weekday, in time order: those of the same timetable, and those of every
 * timetable that runs together with it on such a weekday from `today` on.
 */
export function listOccupyingBlocks(appData: AppData, childDay: ChildDay, today: LocalDate): Block[] {
  const { timetableId, childId, weekday } = childDay;
  const timetable = getById(appData.timetables, timetableId);
  const isConcurrent = (otherId: string): boolean =>
    otherId === timetableId ||
    findFirstRunDate([timetable, getById(appData.timetables, otherId)], weekday, today) !== undefined;

  const dayBlocks = appData.blocks.filter((block) => block.childId === childId && block.weekday === weekday);
  return [...groupByKey(dayBlocks, (block) => block.timetableId)]
    .flatMap(([otherId, blocks]) => (isConcurrent(otherId) ? blocks : []))
    .sort(compareByStart);
}

export function assertNoOverlap(appData: AppData, candidate: Block, today: LocalDate): void {
  const overlappingBlock = listOccupyingBlocks(appData, candidate, today).find(
    (block) => block.id !== candidate.id && areRangesOverlapping(block, candidate),
  );
  if (!overlappingBlock) return;

  const isInOtherTimetable = overlappingBlock.timetableId !== candidate.timetableId;
  throw new ValidationError({
    code: 'OVERLAP',
    params: {
      subjectName: getById(appData.subjects, overlappingBlock.subjectId).name,
      childName: getById(appData.children, overlappingBlock.childId).name,
      weekday: overlappingBlock.weekday,
      startMin: overlappingBlock.startMin,
      endMin: overlappingBlock.endMin,
      ...(isInOtherTimetable && { timetableName: getById(appData.timetables, overlappingBlock.timetableId).name }),
    },
  });
}
