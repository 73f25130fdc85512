import * as z from 'zod';
import { assertBlockFitsTimetable } from './block-rules';
import { groupByKey, indexById } from './collections';
import { parseRecord } from './field-schemas';
import { appDataSchema, SCHEMA_VERSION, type AppData, type Block, type Settings, type Subject } from './schemas';
import { getNameKey } from './text';
import { compareByStart } from './time';
import { ValidationError, type ValidationCode } from './validation-error';

const versionSchema = z.object({ schemaVersion: z.int().min(1) });

export function createEmptyAppData(settings: Settings): AppData {
  return { children: [], subjects: [], timetables: [], blocks: [], settings };
}

function assertUniqueIds(appData: AppData): void {
  for (const field of ['children', 'subjects', 'timetables', 'blocks'] as const) {
    const ids = appData[field].map((record) => record.id);
    if (new Set(ids).size < ids.length) throw new ValidationError({ code: 'DUPLICATE_ID', field });
  }
}

function assertUniqueSubjectNames(subjects: Subject[]): void {
  for (const [name, group] of groupByKey(subjects, (subject) => getNameKey(subject.name))) {
    if (group.length > 1) throw new ValidationError({ code: 'DUPLICATE_SUBJECT', params: { name } });
  }
}

function resolveReference<Item>(itemsById: Map<string, Item>, id: string, code: ValidationCode): Item {
  const item = itemsById.get(id);
  if (!item) throw new ValidationError({ code, params: { id } });
  return item;
}

function assertValidReferences({ children, subjects, timetables, blocks, settings }: AppData): void {
  const childrenById = indexById(children);
  const subjectsById = indexById(subjects);
  const timetablesById = indexById(timetables);
  if (settings.lastSubjectId !== null) resolveReference(subjectsById, settings.lastSubjectId, 'UNKNOWN_SUBJECT');
  for (const { defaultChildId } of timetables) {
    if (defaultChildId !== null) resolveReference(childrenById, defaultChildId, 'UNKNOWN_CHILD');
  }
  for (const block of blocks) {
    resolveReference(childrenById, block.childId, 'UNKNOWN_CHILD');
    resolveReference(subjectsById, block.subjectId, 'UNKNOWN_SUBJECT');
    assertBlockFitsTimetable(block, resolveReference(timetablesById, block.timetableId, 'UNKNOWN_TIMETABLE'));
  }
}

/** Overlaps across timetables depend on the date, so they are checked on save only. */
function assertNoOverlapWithinTimetables(blocks: Block[]): void {
  const childDays = groupByKey(blocks, (block) => `${block.timetableId}/${block.childId}/${block.weekday}`);
  for (const dayBlocks of childDays.values()) {
    let previousEndMin = 0;
    for (const block of dayBlocks.sort(compareByStart)) {
      if (block.startMin < previousEndMin) throw new ValidationError({ code: 'OVERLAP', params: { id: block.id } });
      previousEndMin = block.endMin;
    }
  }
}

export function assertSupportedVersion(input: unknown): void {
  const { schemaVersion } = parseRecord(versionSchema, input);
  if (schemaVersion > SCHEMA_VERSION) throw new ValidationError({ code: 'NEWER_VERSION', params: { schemaVersion } });
}

/** Validates `{ schemaVersion, ...appData }` from storage or from a backup. Throws a `ValidationError`. */
export function parseAppData(input: unknown): AppData {
  assertSupportedVersion(input);
  const appData = parseRecord(appDataSchema, input);
  assertUniqueIds(appData);
  assertUniqueSubjectNames(appData.subjects);
  assertValidReferences(appData);
  assertNoOverlapWithinTimetables(appData.blocks);
  return appData;
}
