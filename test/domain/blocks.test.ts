import { deleteBlock, saveBlock, setBlockRange, setBlocksSkipped } from '@/domain/blocks';
import {
  createAppDataFixture,
  createBlockFixture,
  createTimetableFixture,
  parseTimeRange,
} from '@dev/fixtures/builders';
import { createContextFixture } from '@test/support/update-context';
import { catchValidationError } from '@test/support/validation';

const MORNING = createBlockFixture({ id: 'morning', notificationIds: ['pending'], excludedDates: ['2027-01-19'] });
const NOON = createBlockFixture({ id: 'noon', time: '12:00-13:00' });
const APP_DATA = createAppDataFixture({ blocks: [MORNING, NOON] });
const CONTEXT = createContextFixture();

describe('saveBlock', () => {
  it('keeps one record when the same input is saved twice', () => {
    const input = createBlockFixture({ time: '10:00-11:00' });

    const { blocks } = saveBlock(saveBlock(APP_DATA, input, CONTEXT), input, CONTEXT);

    expect(blocks).toEqual([MORNING, NOON, input]);
  });

  it('keeps the stored notificationIds when the input has stale ones', () => {
    const { blocks } = saveBlock(APP_DATA, { ...MORNING, notificationIds: ['stale'] }, CONTEXT);

    expect(blocks[0].notificationIds).toEqual(['pending']);
  });

  it('keeps the stored excludedDates when the input has none', () => {
    const input = { ...MORNING };
    delete input.excludedDates;

    expect(saveBlock(APP_DATA, input, CONTEXT).blocks[0].excludedDates).toEqual(['2027-01-19']);
  });

  it('restores a deleted block with everything but its notificationIds', () => {
    expect(saveBlock(createAppDataFixture(), MORNING, CONTEXT).blocks).toEqual([{ ...MORNING, notificationIds: [] }]);
  });

  it('accepts Tuesday 00:00-01:00 after Monday 23:00-24:00', () => {
    const appData = createAppDataFixture({
      timetables: [createTimetableFixture({ dayStartMin: 0, dayEndMin: 1440 })],
      blocks: [createBlockFixture({ id: 'monday', weekday: 1, time: '23:00-24:00' })],
    });

    expect(saveBlock(appData, createBlockFixture({ time: '00:00-01:00' }), CONTEXT).blocks).toHaveLength(2);
  });

  it.each([
    ['UNKNOWN_TIMETABLE', { timetableId: 'deleted' }],
    ['UNKNOWN_SUBJECT', { subjectId: 'deleted' }],
    ['UNKNOWN_CHILD', { childId: 'deleted' }],
    ['OVERLAP', { time: '09:30-10:30' }],
    ['OFF_STEP', { time: '10:05-11:00' }],
    ['DURATION_TOO_SHORT', { time: '11:00-11:00' }],
  ])('throws %s for %j', (expectedCode, overrides) => {
    const error = catchValidationError(() => saveBlock(APP_DATA, createBlockFixture(overrides), CONTEXT));

    expect(error.code).toBe(expectedCode);
  });

  it('reports OVERLAP before OUT_OF_RANGE, since a wider day would not help', () => {
    const input = createBlockFixture({ time: '07:00-09:30' });

    expect(catchValidationError(() => saveBlock(APP_DATA, input, CONTEXT)).code).toBe('OVERLAP');
  });
});

describe('setBlockRange', () => {
  it('changes only the times of that block', () => {
    const { blocks } = setBlockRange(APP_DATA, 'morning', parseTimeRange('09:00-10:30'), CONTEXT);

    expect(blocks).toEqual([{ ...MORNING, endMin: 630 }, NOON]);
  });

  it('throws OVERLAP for a drop on a block of the same child', () => {
    const range = parseTimeRange('11:30-12:30');

    expect(catchValidationError(() => setBlockRange(APP_DATA, 'morning', range, CONTEXT)).code).toBe('OVERLAP');
  });
});

describe('deleteBlock', () => {
  it('removes only that block', () => {
    expect(deleteBlock(APP_DATA, 'morning')).toEqual({ ...APP_DATA, blocks: [NOON] });
  });
});

describe('setBlocksSkipped', () => {
  it.each([
    ['2027-01-12', true, ['2027-01-12', '2027-01-19']],
    ['2027-01-19', true, ['2027-01-19']],
    ['2027-01-19', false, []],
    ['2027-01-12', false, ['2027-01-19']],
  ])('with date %s and isSkipped %s changes only excludedDates, to %j', (date, isSkipped, excludedDates) => {
    const { blocks } = setBlocksSkipped(APP_DATA, { blockIds: ['morning'], date, isSkipped });

    expect(blocks).toEqual([{ ...MORNING, excludedDates }, NOON]);
  });

  it('skips every block in blockIds', () => {
    const input = { blockIds: ['morning', 'noon'], date: '2027-01-19', isSkipped: true };

    const { blocks } = setBlocksSkipped(APP_DATA, input);

    expect(blocks.map((block) => block.excludedDates)).toEqual([['2027-01-19'], ['2027-01-19']]);
  });

  it('throws INVALID_VALUE for a date that would fail to load', () => {
    const input = { blockIds: ['noon'], date: '2027-02-30', isSkipped: true };

    expect(catchValidationError(() => setBlocksSkipped(APP_DATA, input)).code).toBe('INVALID_VALUE');
  });
});
