import * as z from 'zod';
import { saveBlock, type BlockInput } from './blocks';
import { saveChild } from './children';
import { getById, upsertById } from './collections';
import { createNameSchema, parseRecord } from './field-schemas';
import { MAX_CHILD_NAME_LENGTH, MAX_SUBJECT_NAME_LENGTH } from './limits';
import type { LocalDate } from './local-date';
import { CHILD_COLOR_KEYS, findLeastUsedColor, SUBJECT_COLOR_KEYS } from './palette';
import { weekdaysSchema, type AppData, type Timetable } from './schemas';
import { updateSettings } from './settings';
import { saveSubject } from './subjects';
import { findByName } from './text';
import { ceilToStep, floorToStep, type TimeRange } from './time';
import { applyResolutions, findTimetableConflicts, type TimetableConflict } from './timetable-conflicts';
import type { UpdateContext } from './update-context';
import type { Weekday } from './weekdays';

export interface BlockFormValues extends Omit<BlockInput, 'weekday' | 'excludedDates'> {
  /** One block is saved for each weekday. The first has `id`. */
  weekdays: Weekday[];
  /** A name typed inline. When it is not `null`, it takes precedence over `subjectId`. */
  newSubjectName: string | null;
  /** A name typed inline. When it is not `null`, it takes precedence over `childId`. */
  newChildName: string | null;
}

export interface SaveBlockFormOptions {
  shouldWidenDayRange?: boolean;
  /** Their resolutions are applied first. */
  conflicts?: TimetableConflict[];
}

/** The form's fields that `blockSchema` does not have. */
const formOnlySchema = z.object({
  newSubjectName: createNameSchema(MAX_SUBJECT_NAME_LENGTH).nullable(),
  newChildName: createNameSchema(MAX_CHILD_NAME_LENGTH).nullable(),
  weekdays: weekdaysSchema,
});

/** The smallest day range on the step grid that contains both the timetable's range and `range`. */
export function getWidenedDayRange(timetable: Timetable, range: TimeRange): TimeRange {
  return {
    startMin: Math.min(timetable.dayStartMin, floorToStep(range.startMin)),
    endMin: Math.max(timetable.dayEndMin, ceilToStep(range.endMin)),
  };
}

function widenDayRange(appData: AppData, values: BlockFormValues, context: UpdateContext): AppData {
  const timetable = getById(appData.timetables, values.timetableId);
  const { startMin, endMin } = getWidenedDayRange(timetable, values);
  const widenedTimetable = { ...timetable, dayStartMin: startMin, dayEndMin: endMin, updatedAt: context.timestamp };
  return { ...appData, timetables: upsertById(appData.timetables, widenedTimetable) };
}

/** The overlaps of `values` with other timetables that its own timetable's dates can resolve, as a vacation's do. */
export function findDatedConflicts(appData: AppData, values: BlockFormValues, today: LocalDate): TimetableConflict[] {
  const timetable = getById(appData.timetables, values.timetableId);
  const blocks = values.weekdays.map((weekday) => ({ ...values, weekday }));
  return findTimetableConflicts(appData, timetable, blocks, today).filter(
    ({ resolution }) => resolution.type !== 'deactivate',
  );
}

/** Saves the inline subject, the inline child and every weekday's block, or throws and saves none of them. */
export function saveBlockForm(
  appData: AppData,
  values: BlockFormValues,
  context: UpdateContext,
  { shouldWidenDayRange = false, conflicts = [] }: SaveBlockFormOptions = {},
): AppData {
  const { weekdays, newSubjectName, newChildName } = parseRecord(formOnlySchema, values);
  let nextData = shouldWidenDayRange ? widenDayRange(appData, values, context) : appData;
  nextData = { ...nextData, timetables: applyResolutions(nextData.timetables, conflicts, context.timestamp) };
  let { subjectId, childId } = values;

  if (newSubjectName !== null) {
    const existingSubject = findByName(appData.subjects, newSubjectName);
    const colorKey = findLeastUsedColor(SUBJECT_COLOR_KEYS, appData.subjects);
    subjectId = existingSubject?.id ?? context.createId();
    if (!existingSubject) nextData = saveSubject(nextData, { id: subjectId, name: newSubjectName, colorKey }, context);
  }
  if (newChildName !== null) {
    const colorKey = findLeastUsedColor(CHILD_COLOR_KEYS, appData.children);
    childId = context.createId();
    nextData = saveChild(nextData, { id: childId, name: newChildName, colorKey }, context);
  }
  for (const [index, weekday] of weekdays.entries()) {
    const id = index === 0 ? values.id : context.createId();
    nextData = saveBlock(nextData, { ...values, id, subjectId, childId, weekday }, context);
  }
  return updateSettings(nextData, { lastSubjectId: subjectId });
}
