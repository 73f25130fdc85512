import * as fc from 'fast-check';
import { parseBackup, serializeBackup } from '@/domain/backup';
import { getDayRange } from '@/domain/block-rules';
import { getById } from '@/domain/collections';
import { createDraftAtMinute } from '@/domain/drafts';
import { getDraggedRange } from '@/domain/drag';
import { addLocalDays } from '@/domain/local-date';
import {
  createBlockFixture,
  createChildFixture,
  createSubjectFixture,
  createTimetableFixture,
} from '@dev/fixtures/builders';

export const OPERATION_DATE = '2027-01-12';
/** Every generated date is fewer than this many days after `OPERATION_DATE`. */
export const DATE_SPAN_DAYS = 42;

const NAMES = [
  'Math',
  'MATH',
  'Art',
  ' Piano ',
  'Zoe\u0308',
  '국어',
  '🎹'.repeat(30),
  'A "quoted" \\ name',
  '\ud83c',
  '',
];

export function createRandomSource(seed) {
  const [values] = fc.sample(fc.infiniteStream(fc.nat()), { seed, numRuns: 1, unbiased: true });
  const pickInteger = (limit) => values.next().value % limit;
  return { pickInteger, pickItem: (items) => items[pickInteger(items.length)] };
}

function pickDateRange({ pickInteger }) {
  const startDate = addLocalDays(OPERATION_DATE, pickInteger(DATE_SPAN_DAYS / 2));
  return { startDate, endDate: addLocalDays(startDate, pickInteger(DATE_SPAN_DAYS / 2)) };
}

function saveChild(actions, _, { pickInteger, pickItem }) {
  return actions.saveChild(createChildFixture({ id: `child-${pickInteger(3)}`, name: pickItem(NAMES) }));
}

function saveSubject(actions, _, { pickInteger, pickItem }) {
  return actions.saveSubject(createSubjectFixture({ id: `subject-${pickInteger(4)}`, name: pickItem(NAMES) }));
}

function saveTimetable(actions, { children }, random) {
  const { pickInteger, pickItem } = random;
  const { startDate, endDate } = pickDateRange(random);
  const timetable = createTimetableFixture({
    id: `timetable-${pickInteger(3)}`,
    name: pickItem(NAMES),
    weekdays: pickInteger(6) === 0 ? [2] : [2, 7],
    dayEndMin: pickItem([900, 1200, 1200, 1440]),
    defaultChildId: pickItem([null, ...children.map(({ id }) => id)]),
    isActive: pickInteger(5) > 0,
    allowExactTimes: pickInteger(2) === 0,
    startDate: pickItem([null, startDate]),
    endDate: pickItem([null, endDate]),
    excludedDateRanges: pickItem([[], [{ ...pickDateRange(random), label: pickItem(NAMES) }]]),
  });
  return actions.saveTimetable(timetable, { isConfirmed: pickInteger(5) > 0 });
}

function saveBlockForm(actions, appData, { pickInteger, pickItem }) {
  const timetable = pickItem(appData.timetables);
  const childId = pickItem(appData.children)?.id ?? '';
  const subjectId = pickItem(appData.subjects)?.id ?? '';
  const childDay = { timetableId: timetable.id, childId, weekday: pickItem(timetable.weekdays) };
  const draft = createDraftAtMinute(appData, childDay, 480 + pickInteger(timetable.dayEndMin - 480), OPERATION_DATE);
  const values = createBlockFixture({
    ...draft,
    id: `block-${pickInteger(60)}`,
    subjectId,
    endMin: draft.endMin + pickItem([0, 0, 0, 0, 0, 0, -15, 30]),
    weekdays: pickInteger(4) === 0 ? timetable.weekdays : [draft.weekday],
    newChildName: childId ? null : pickItem(NAMES),
    newSubjectName: subjectId ? null : pickItem(NAMES),
    location: pickItem(NAMES),
    note: pickItem(NAMES),
    pickupPerson: pickItem(NAMES),
    reminderLeadMin: pickItem([null, 5, 60]),
    pickupLeadMin: pickItem([null, 15]),
  });
  return actions.saveBlockForm(values, { shouldWidenDayRange: pickInteger(2) === 0 });
}

function dragBlock(actions, { blocks, timetables }, { pickInteger, pickItem }) {
  const block = pickItem(blocks);
  const mode = pickItem(['move', 'resizeStart', 'resizeEnd']);
  const dayRange = getDayRange(getById(timetables, block.timetableId));
  return actions.setBlockRange(block.id, getDraggedRange(block, mode, pickInteger(180) - 90, dayRange));
}

function skipBlock(actions, { blocks }, { pickItem }) {
  const date = pickItem([OPERATION_DATE, '2027-01-17']);
  return actions.setBlocksSkipped({ blockIds: [pickItem(blocks).id], date, isSkipped: pickItem([true, false]) });
}

function duplicateTimetable(actions, { timetables }, { pickItem }) {
  return actions.duplicateTimetable({ sourceId: pickItem(timetables).id, nameSuffix: ' copy' });
}

function updateSettings(actions, _, { pickItem }) {
  return actions.updateSettings({ use24h: pickItem([true, false]), weekStart: pickItem([1, 6, 7]) });
}

function restoreBackup(actions, appData) {
  const earlierData = { ...appData, blocks: appData.blocks.slice(0, -1) };
  const json = serializeBackup({ appData: earlierData, exportedAt: '2027-01-10T12:00:00.000Z' });
  return actions.restoreBackup(parseBackup(new Uint8Array(Buffer.from(json))));
}

function createDeletion(actionName, collection, weight) {
  const run = (actions, appData, { pickItem }) => actions[actionName](pickItem(appData[collection]).id);
  return { run, weight, collection };
}

/** An operation with a `collection` needs a record in it. */
const WEIGHTED_OPERATIONS = [
  { run: saveChild, weight: 12 },
  { run: saveSubject, weight: 12 },
  { run: saveTimetable, weight: 50 },
  { run: saveBlockForm, weight: 140, collection: 'timetables' },
  { run: dragBlock, weight: 60, collection: 'blocks' },
  { run: skipBlock, weight: 20, collection: 'blocks' },
  { run: duplicateTimetable, weight: 2, collection: 'timetables' },
  { run: updateSettings, weight: 8 },
  { run: restoreBackup, weight: 6 },
  { run: (actions) => actions.deleteAllData(), weight: 1 },
  createDeletion('deleteBlock', 'blocks', 15),
  createDeletion('deleteTimetable', 'timetables', 6),
  createDeletion('deleteSubject', 'subjects', 3),
  createDeletion('deleteChild', 'children', 3),
].flatMap((operation) => Array(operation.weight).fill(operation));

/** Calls one store action with arguments that are usually, but not always, valid for `appData`. */
export function runRandomOperation(actions, appData, random) {
  const { run, collection } = random.pickItem(WEIGHTED_OPERATIONS);
  if (collection && appData[collection].length === 0) return runRandomOperation(actions, appData, random);
  return run(actions, appData, random);
}
