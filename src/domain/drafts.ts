import { getById, groupByKey, sortByFrequency } from './collections';
import type { LocalDate } from './local-date';
import { listOccupyingBlocks, type ChildDay } from './overlap';
import type { AppData, Block } from './schemas';
import {
  areRangesOverlapping,
  ceilToStep,
  clampValue,
  compareByStart,
  floorToStep,
  getDuration,
  MIN_BLOCK_DURATION_MIN,
  MINUTES_PER_DAY,
  type TimeRange,
} from './time';

const DEFAULT_DURATION_MIN = 60;
const DEFAULT_BREAK_MIN = 10;
/** A longer gap, such as the one between school and an academy, is not a break between periods. */
const MAX_BREAK_MIN = 60;

/** The position of a block that is not stored yet. `childId` is empty while there are no children. */
export type BlockDraft = ChildDay & TimeRange;

/** The child's occupied ranges in time order, widened to whole steps unless the timetable allows exact times. */
function listOccupiedRanges(appData: AppData, childDay: ChildDay, today: LocalDate): TimeRange[] {
  const blocks = listOccupyingBlocks(appData, childDay, today);
  if (getById(appData.timetables, childDay.timetableId).allowExactTimes) return blocks;
  return blocks.map((block) => ({ startMin: floorToStep(block.startMin), endMin: ceilToStep(block.endMin) }));
}

/** A draft that starts at the step at or before `minute`, fitted into the child's free gap around it. */
export function createDraftAtMinute(
  appData: AppData,
  childDay: ChildDay,
  minute: number,
  today: LocalDate,
): BlockDraft {
  const { dayStartMin, dayEndMin, allowExactTimes } = getById(appData.timetables, childDay.timetableId);
  const tappedMin = clampValue(minute, dayStartMin, dayEndMin - 1);
  const blocks = listOccupyingBlocks(appData, childDay, today);
  const earlierEndsMin = blocks.map((block) => block.endMin).filter((endMin) => endMin <= tappedMin);
  const previousEndMin = Math.max(dayStartMin, ...earlierEndsMin);
  const nextStartMin = Math.min(dayEndMin, blocks.find((block) => block.startMin > tappedMin)?.startMin ?? dayEndMin);
  const gapStartMin = allowExactTimes ? previousEndMin : ceilToStep(previousEndMin);
  const gapEndMin = allowExactTimes ? nextStartMin : floorToStep(nextStartMin);

  const latestStartMin = Math.max(dayStartMin, gapEndMin - MIN_BLOCK_DURATION_MIN);
  const startMin = clampValue(floorToStep(tappedMin), gapStartMin, latestStartMin);
  const endMin = clampValue(gapEndMin, startMin + MIN_BLOCK_DURATION_MIN, startMin + DEFAULT_DURATION_MIN);
  return { ...childDay, startMin, endMin };
}

/** Moves `range` later, keeping its duration, until it overlaps none of `occupiedRanges`. */
function shiftToFreeRange(range: TimeRange, occupiedRanges: TimeRange[], breakMin: number): TimeRange {
  let freeRange = range;
  for (const occupiedRange of occupiedRanges) {
    if (!areRangesOverlapping(freeRange, occupiedRange)) continue;
    const startMin = occupiedRange.endMin + breakMin;
    freeRange = { startMin, endMin: startMin + getDuration(range) };
  }
  return freeRange;
}

/** A draft in the child's first free hour of the day, or in the first free gap when no hour is free. */
export function createDraftInFreeHour(appData: AppData, childDay: ChildDay, today: LocalDate): BlockDraft {
  const { dayStartMin, dayEndMin } = getById(appData.timetables, childDay.timetableId);
  const occupiedRanges = listOccupiedRanges(appData, childDay, today);
  const findFreeRange = (durationMin: number): TimeRange =>
    shiftToFreeRange({ startMin: dayStartMin, endMin: dayStartMin + durationMin }, occupiedRanges, 0);
  const freeHour = findFreeRange(DEFAULT_DURATION_MIN);
  const { startMin } = freeHour.endMin <= dayEndMin ? freeHour : findFreeRange(MIN_BLOCK_DURATION_MIN);
  return createDraftAtMinute(appData, childDay, startMin, today);
}

/** Each block of the child in the timetable, with the block that follows it on the same day. */
function listConsecutivePairs(blocks: Block[], { timetableId, childId }: ChildDay): { block: Block; next: Block }[] {
  const childBlocks = blocks.filter((block) => block.timetableId === timetableId && block.childId === childId);
  return [...groupByKey(childBlocks.sort(compareByStart), (block) => block.weekday).values()].flatMap((dayBlocks) =>
    dayBlocks.flatMap((block, index) => {
      const next = dayBlocks[index + 1];
      return next ? [{ block, next }] : [];
    }),
  );
}

/**
 * The draft after `savedBlock`: the period that follows the same end time on another day, or else the same duration
 * after the child's usual break. Returns `null` when the day has no time left.
 */
export function createNextDraft(appData: AppData, savedBlock: Block, today: LocalDate): BlockDraft | null {
  const { timetableId, childId, weekday } = savedBlock;
  const pairs = listConsecutivePairs(appData.blocks, savedBlock);
  const gapsMin = pairs.map(({ block, next }) => next.startMin - block.endMin);
  const [breakMin = DEFAULT_BREAK_MIN] = sortByFrequency(gapsMin.filter((gapMin) => gapMin <= MAX_BREAK_MIN));
  const [matchingPeriod] = pairs
    .filter(({ block }) => block.weekday !== weekday && block.endMin === savedBlock.endMin)
    .map(({ next }) => next)
    .sort((first, second) => compareByStart(first, second) || first.endMin - second.endMin);
  const afterBreakMin = savedBlock.endMin + breakMin;
  const range = matchingPeriod ?? { startMin: afterBreakMin, endMin: afterBreakMin + getDuration(savedBlock) };

  const { startMin, endMin } = shiftToFreeRange(range, listOccupiedRanges(appData, savedBlock, today), breakMin);
  if (startMin + MIN_BLOCK_DURATION_MIN > MINUTES_PER_DAY) return null;
  return { timetableId, childId, weekday, startMin, endMin: Math.min(endMin, MINUTES_PER_DAY) };
}
