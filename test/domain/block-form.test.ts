import { getWidenedDayRange, saveBlockForm } from '@/domain/block-form';
import {
  createAppDataFixture,
  createBlockFixture,
  createTimetableFixture,
  parseTimeRange,
} from '@dev/fixtures/builders';
import { createContextFixture } from '@test/support/update-context';
import { catchValidationError } from '@test/support/validation';

function submitForm(overrides, { blocks = [], ...options } = {}) {
  const values = createBlockFixture({ weekdays: [2], newSubjectName: null, newChildName: null, ...overrides });
  return saveBlockForm(createAppDataFixture({ blocks }), values, createContextFixture(), options);
}

describe('saveBlockForm', () => {
  it('stores one block, without the fields that only the form has', () => {
    expect(submitForm().blocks).toEqual([createBlockFixture()]);
  });

  it('stores a block with its own id for each of three weekdays', () => {
    expect(submitForm({ weekdays: [1, 3, 5] }).blocks).toMatchObject([
      { id: 'block', weekday: 1 },
      { id: 'new-1', weekday: 3 },
      { id: 'new-2', weekday: 5 },
    ]);
  });

  it('moves a stored block to the chosen weekday', () => {
    const { blocks } = submitForm({ weekdays: [4] }, { blocks: [createBlockFixture()] });

    expect(blocks).toMatchObject([{ id: 'block', weekday: 4 }]);
  });

  it('throws OVERLAP with the weekday when only the last of three overlaps', () => {
    const blocks = [createBlockFixture({ id: 'friday', weekday: 5 })];

    const error = catchValidationError(() => submitForm({ weekdays: [1, 3, 5] }, { blocks }));

    expect(error).toMatchObject({ code: 'OVERLAP', params: { weekday: 5 } });
  });

  it.each([
    ['NO_WEEKDAY', 'weekdays', []],
    ['REQUIRED', 'newSubjectName', ' '],
    ['REQUIRED', 'newChildName', ''],
    ['TOO_LONG', 'newSubjectName', 'a'.repeat(41)],
    ['TOO_LONG', 'newChildName', 'a'.repeat(31)],
  ])('reports %s on %s for %j', (code, field, value) => {
    expect(catchValidationError(() => submitForm({ [field]: value })).issues).toMatchObject([{ code, field }]);
  });

  it('sets lastSubjectId to the saved subject', () => {
    expect(submitForm({ subjectId: 'art' }).settings.lastSubjectId).toBe('art');
  });

  it('creates the inline subject in the first unused color and assigns it', () => {
    const { subjects, blocks } = submitForm({ newSubjectName: ' Piano ' });

    expect(subjects[2]).toMatchObject({ id: 'new-1', name: 'Piano', colorKey: 'peach' });
    expect(blocks[0].subjectId).toBe('new-1');
  });

  it('selects the existing subject when the inline name is a duplicate', () => {
    const { subjects, blocks } = submitForm({ newSubjectName: 'ART' });

    expect(subjects).toMatchObject([{ name: 'Math' }, { name: 'Art' }]);
    expect(blocks[0].subjectId).toBe('art');
  });

  it('creates the inline child in the first unused color and assigns it', () => {
    const { children, blocks } = submitForm({ childId: '', newChildName: 'Jun' });

    expect(children[2]).toMatchObject({ id: 'new-1', name: 'Jun', colorKey: 'forest' });
    expect(blocks[0].childId).toBe('new-1');
  });

  it('throws OUT_OF_RANGE for 20:00-21:00 in a day that ends at 20:00', () => {
    expect(catchValidationError(() => submitForm({ time: '20:00-21:00' })).code).toBe('OUT_OF_RANGE');
  });

  it('widens the day to 21:00 and saves 20:00-21:00 with shouldWidenDayRange', () => {
    expect(submitForm({ time: '20:00-21:00' }, { shouldWidenDayRange: true })).toMatchObject({
      timetables: [{ dayStartMin: 480, dayEndMin: 1260, updatedAt: '2027-01-12T15:24:00.000Z' }],
      blocks: [{ startMin: 1200, endMin: 1260 }],
    });
  });
});

describe('getWidenedDayRange of 08:00-20:00', () => {
  it.each([
    ['07:45-08:30', '07:40-20:00'],
    ['19:30-20:01', '08:00-20:10'],
    ['09:00-10:00', '08:00-20:00'],
  ])('for %s is %s', (time, expectedRange) => {
    expect(getWidenedDayRange(createTimetableFixture(), parseTimeRange(time))).toEqual(parseTimeRange(expectedRange));
  });
});
