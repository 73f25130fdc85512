import {
  deleteTimetable,
  duplicateTimetable,
  reviewTimetable,
  saveTimetable,
  TIMETABLE_DEFAULTS,
} from '@/domain/timetables';
import { createAppDataFixture, createBlockFixture, createTimetableFixture } from '@dev/fixtures/builders';
import { createContextFixture } from '@test/support/update-context';
import { catchValidationError } from '@test/support/validation';

const TERM = createTimetableFixture();
const ACADEMY = createTimetableFixture({ id: 'academy', allowExactTimes: true });
const TERM_BLOCK = createBlockFixture({ reminderLeadMin: 10, notificationIds: ['pending'] });
const ACADEMY_BLOCK = createBlockFixture({ id: 'exact', timetableId: 'academy', time: '16:05-16:50' });
const APP_DATA = createAppDataFixture({ timetables: [TERM, ACADEMY], blocks: [TERM_BLOCK, ACADEMY_BLOCK] });
const CONTEXT = createContextFixture();

describe('reviewTimetable', () => {
  it.each([{ dayStartMin: 550 }, { dayEndMin: 590 }, { weekdays: [1, 3] }])(
    'lists Tuesday 09:00-10:00 as out of range for %j',
    (changes) => {
      expect(reviewTimetable(APP_DATA, { ...TERM, ...changes }, CONTEXT).outOfRangeBlocks).toEqual([TERM_BLOCK]);
    },
  );

  it('lists no block when the range narrows to exactly 09:00-10:00', () => {
    const input = { ...TERM, dayStartMin: 540, dayEndMin: 600 };

    expect(reviewTimetable(APP_DATA, input, CONTEXT).outOfRangeBlocks).toEqual([]);
  });

  it('lists the blocks between steps when allowExactTimes is turned off', () => {
    const input = { ...ACADEMY, allowExactTimes: false };

    expect(reviewTimetable(APP_DATA, input, CONTEXT).offStepBlocks).toEqual([ACADEMY_BLOCK]);
  });

  it('does not list an out-of-range block as between steps too', () => {
    const input = { ...ACADEMY, allowExactTimes: false, dayEndMin: 900 };

    expect(reviewTimetable(APP_DATA, input, CONTEXT).offStepBlocks).toEqual([]);
  });
});

describe('saveTimetable', () => {
  it('creates an active timetable for Monday to Friday, 08:00-20:00, from the defaults', () => {
    const { timetables } = saveTimetable(APP_DATA, { ...TIMETABLE_DEFAULTS, id: 'summer', name: 'Summer' }, CONTEXT);

    expect(timetables[2]).toMatchObject({
      isActive: true,
      weekdays: [1, 2, 3, 4, 5],
      dayStartMin: 480,
      dayEndMin: 1200,
    });
  });

  it('sets updatedAt and keeps createdAt on a rename', () => {
    const { timetables } = saveTimetable(APP_DATA, { ...TERM, name: 'Fall term' }, CONTEXT);

    expect(timetables[0]).toEqual({ ...TERM, name: 'Fall term', updatedAt: '2027-01-12T15:24:00.000Z' });
  });

  it.each([
    ['UNKNOWN_CHILD', 'defaultChildId is unknown', { ...TERM, defaultChildId: 'deleted' }],
    ['CONFIRMATION_REQUIRED', 'a block falls out of range', { ...TERM, dayStartMin: 570 }],
  ])('throws %s when %s', (expectedCode, _, input) => {
    expect(catchValidationError(() => saveTimetable(APP_DATA, input, CONTEXT)).code).toBe(expectedCode);
  });

  it('deletes, and does not trim, a block that a confirmed range cuts through', () => {
    const { blocks } = saveTimetable(APP_DATA, { ...TERM, dayStartMin: 570 }, CONTEXT, { isConfirmed: true });

    expect(blocks).toEqual([ACADEMY_BLOCK]);
  });

  it('throws EXACT_TIMES_IN_USE for a block between steps, even when confirmed', () => {
    const input = { ...ACADEMY, allowExactTimes: false };

    const error = catchValidationError(() => saveTimetable(APP_DATA, input, CONTEXT, { isConfirmed: true }));

    expect(error).toMatchObject({ code: 'EXACT_TIMES_IN_USE', params: { blockCount: 1 } });
  });
});

describe('duplicateTimetable', () => {
  function duplicateTerm(appData) {
    return duplicateTimetable(appData, { sourceId: 'term', nameSuffix: ' copy' }, createContextFixture());
  }

  it('appends an inactive copy with a new id and timestamp', () => {
    expect(duplicateTerm(APP_DATA).timetables).toMatchObject([
      TERM,
      ACADEMY,
      { id: 'new-1', name: 'Spring term copy', isActive: false, createdAt: '2027-01-12T15:24:00.000Z' },
    ]);
  });

  it('copies its blocks with new ids and no notificationIds', () => {
    const expectedCopy = { ...TERM_BLOCK, id: 'new-2', timetableId: 'new-1', notificationIds: [] };

    expect(duplicateTerm(APP_DATA).blocks).toEqual([TERM_BLOCK, ACADEMY_BLOCK, expectedCopy]);
  });

  it('drops a space at the end of the shortened name', () => {
    const appData = createAppDataFixture({ timetables: [{ ...TERM, name: `${'a'.repeat(34)} term` }] });

    expect(duplicateTerm(appData).timetables[1].name).toBe(`${'a'.repeat(34)} copy`);
  });

  it('shortens a name of 40 code points to make room for the suffix', () => {
    const appData = createAppDataFixture({ timetables: [{ ...TERM, name: '🎹'.repeat(40) }] });

    expect(duplicateTerm(appData).timetables[1].name).toBe(`${'🎹'.repeat(35)} copy`);
  });
});

describe('deleteTimetable', () => {
  it('removes the timetable and only its blocks', () => {
    expect(deleteTimetable(APP_DATA, 'term')).toEqual({ ...APP_DATA, timetables: [ACADEMY], blocks: [ACADEMY_BLOCK] });
  });
});
