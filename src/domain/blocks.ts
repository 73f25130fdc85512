import { assertBlockFitsTimetable } from './block-rules';
import { findById, getById, upsertById } from './collections';
import { parseRecord } from './field-schemas';
import type { LocalDate } from './local-date';
import { assertNoOverlap } from './overlap';
import { blockSchema, type AppData, type Block } from './schemas';
import type { TimeRange } from './time';
import type { UpdateContext } from './update-context';
import { ValidationError } from './validation-error';

/** Without `excludedDates`, a stored block keeps its own. Only the reminder sync sets `notificationIds`. */
export type BlockInput = Omit<Block, 'notificationIds' | 'excludedDates'> & Partial<Pick<Block, 'excludedDates'>>;

export function saveBlock(appData: AppData, input: BlockInput, context: UpdateContext): AppData {
  const storedBlock = findById(appData.blocks, input.id);
  const notificationIds = storedBlock?.notificationIds ?? [];
  const block = parseRecord(blockSchema, { ...storedBlock, ...input, notificationIds });

  const timetable = findById(appData.timetables, block.timetableId);
  if (!timetable) throw new ValidationError({ code: 'UNKNOWN_TIMETABLE', params: { id: block.timetableId } });
  if (!findById(appData.subjects, block.subjectId)) {
    throw new ValidationError({ code: 'UNKNOWN_SUBJECT', field: 'subjectId', params: { id: block.subjectId } });
  }
  if (!findById(appData.children, block.childId)) {
    throw new ValidationError({ code: 'UNKNOWN_CHILD', field: 'childId', params: { id: block.childId } });
  }
  assertNoOverlap(appData, block, context.today);
  assertBlockFitsTimetable(block, timetable);

  return { ...appData, blocks: upsertById(appData.blocks, block) };
}

export function setBlockRange(appData: AppData, blockId: string, range: TimeRange, context: UpdateContext): AppData {
  const { startMin, endMin } = range;
  return saveBlock(appData, { ...getById(appData.blocks, blockId), startMin, endMin }, context);
}

export function deleteBlock(appData: AppData, blockId: string): AppData {
  return { ...appData, blocks: appData.blocks.filter((block) => block.id !== blockId) };
}

export interface SkipInput {
  blockIds: string[];
  date: LocalDate;
  isSkipped: boolean;
}

export function setBlocksSkipped(appData: AppData, { blockIds, date, isSkipped }: SkipInput): AppData {
  const blocks = appData.blocks.map((block) => {
    if (!blockIds.includes(block.id)) return block;
    const otherDates = block.excludedDates.filter((excludedDate) => excludedDate !== date);
    const excludedDates = isSkipped ? [...otherDates, date].sort() : otherDates;
    return parseRecord(blockSchema, { ...block, excludedDates });
  });
  return { ...appData, blocks };
}
