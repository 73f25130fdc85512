import isDeepEqual from 'fast-deep-equal';
import { isWithinDayRange } from './block-rules';
import { findById, getById, upsertById } from './collections';
import { parseRecord } from './field-schemas';
import { MAX_TIMETABLE_NAME_LENGTH } from './limits';
import { timetableSchema, type AppData, type Block, type Timetable } from './schemas';
import { countCodePoints, truncateText } from './text';
import { isRangeOnStep, MINUTES_PER_HOUR } from './time';
import {
  applyResolutions,
  findTimetableConflicts,
  trimLinkedRanges,
  type TimetableConflict,
} from './timetable-conflicts';
import type { UpdateContext } from './update-context';
import { ValidationError } from './validation-error';

export type TimetableInput = Omit<Timetable, 'createdAt' | 'updatedAt'>;

export const TIMETABLE_DEFAULTS: Omit<TimetableInput, 'id' | 'name'> = {
  weekdays: [1, 2, 3, 4, 5],
  dayStartMin: 8 * MINUTES_PER_HOUR,
  dayEndMin: 20 * MINUTES_PER_HOUR,
  defaultChildId: null,
  isActive: true,
  allowExactTimes: false,
  startDate: null,
  endDate: null,
  excludedDateRanges: [],
};

/** What saving a timetable does to other records. */
export interface TimetableReview {
  timetable: Timetable;
  /** Outside the new hours or weekdays. A confirmed save deletes them. */
  outOfRangeBlocks: Block[];
  /** Between steps while `allowExactTimes` is off. They prevent the save. */
  offStepBlocks: Block[];
  /** A confirmed save applies their resolutions. */
  conflicts: TimetableConflict[];
}

function hasSameRunDates(first: Timetable, second: Timetable): boolean {
  const fields = ['isActive', 'startDate', 'endDate', 'excludedDateRanges'] as const;
  return fields.every((field) => isDeepEqual(first[field], second[field]));
}

function replaceTimetable(timetables: Timetable[], timetable: Timetable): Timetable[] {
  const previous = findById(timetables, timetable.id);
  return upsertById(previous ? trimLinkedRanges(timetables, previous, timetable) : timetables, timetable);
}

/** Throws a `ValidationError` when a field of `input` is invalid. */
export function reviewTimetable(appData: AppData, input: TimetableInput, context: UpdateContext): TimetableReview {
  const storedTimetable = findById(appData.timetables, input.id);
  const createdAt = storedTimetable?.createdAt ?? context.timestamp;
  const timetable = parseRecord(timetableSchema, { ...input, createdAt, updatedAt: context.timestamp });
  if (timetable.defaultChildId !== null && !findById(appData.children, timetable.defaultChildId)) {
    throw new ValidationError({ code: 'UNKNOWN_CHILD', params: { id: timetable.defaultChildId } });
  }

  const isInRange = (block: Block): boolean =>
    timetable.weekdays.includes(block.weekday) && isWithinDayRange(block, timetable);
  const ownBlocks = appData.blocks.filter((block) => block.timetableId === timetable.id);
  const keptBlocks = ownBlocks.filter(isInRange);
  const nextData = { ...appData, timetables: replaceTimetable(appData.timetables, timetable) };
  const hasNewRunDates = storedTimetable !== undefined && !hasSameRunDates(storedTimetable, timetable);

  return {
    timetable,
    outOfRangeBlocks: ownBlocks.filter((block) => !isInRange(block)),
    offStepBlocks: timetable.allowExactTimes ? [] : keptBlocks.filter((block) => !isRangeOnStep(block)),
    conflicts: hasNewRunDates ? findTimetableConflicts(nextData, timetable, keptBlocks, context.today) : [],
  };
}

export interface SaveTimetableOptions {
  /** Allows the save to delete `outOfRangeBlocks` and to resolve `conflicts`. */
  isConfirmed?: boolean;
}

export function saveTimetable(
  appData: AppData,
  input: TimetableInput,
  context: UpdateContext,
  { isConfirmed = false }: SaveTimetableOptions = {},
): AppData {
  const { timetable, outOfRangeBlocks, offStepBlocks, conflicts } = reviewTimetable(appData, input, context);
  if (offStepBlocks.length > 0) {
    throw new ValidationError({ code: 'EXACT_TIMES_IN_USE', params: { blockCount: offStepBlocks.length } });
  }
  if (!isConfirmed && (outOfRangeBlocks.length > 0 || conflicts.length > 0)) {
    const params = { blockCount: outOfRangeBlocks.length, conflictCount: conflicts.length };
    throw new ValidationError({ code: 'CONFIRMATION_REQUIRED', params });
  }

  const timetables = applyResolutions(replaceTimetable(appData.timetables, timetable), conflicts, context.timestamp);
  const deletedBlocks = new Set(outOfRangeBlocks);
  const blocks = deletedBlocks.size > 0 ? appData.blocks.filter((block) => !deletedBlocks.has(block)) : appData.blocks;
  return { ...appData, timetables, blocks };
}

export interface DuplicateInput {
  sourceId: string;
  /** Appended to the source's name, which is shortened to make room for it. */
  nameSuffix: string;
}

/** The copy starts inactive, so that it does not double every class on Today. */
export function duplicateTimetable(
  appData: AppData,
  { sourceId, nameSuffix }: DuplicateInput,
  context: UpdateContext,
): AppData {
  const source = getById(appData.timetables, sourceId);
  const name =
    truncateText(source.name, MAX_TIMETABLE_NAME_LENGTH - countCodePoints(nameSuffix)).trimEnd() + nameSuffix;
  const copy = { ...source, id: context.createId(), name, isActive: false };
  const copiedBlocks = appData.blocks
    .filter((block) => block.timetableId === sourceId)
    .map((block) => ({ ...block, id: context.createId(), timetableId: copy.id, notificationIds: [] }));
  return { ...saveTimetable(appData, copy, context), blocks: [...appData.blocks, ...copiedBlocks] };
}

export function deleteTimetable(appData: AppData, timetableId: string): AppData {
  return {
    ...appData,
    timetables: appData.timetables.filter((timetable) => timetable.id !== timetableId),
    blocks: appData.blocks.filter((block) => block.timetableId !== timetableId),
  };
}
