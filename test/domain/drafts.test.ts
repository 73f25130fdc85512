import { createDraftAtMinute, createDraftInFreeHour, createNextDraft } from '@/domain/drafts';
import {
  createAppDataFixture,
  createBlockFixture,
  createTimetableFixture,
  parseTime,
  parseTimeRange,
} from '@dev/fixtures/builders';

const TODAY = '2027-01-12';
const CHILD_DAY = { timetableId: 'term', childId: 'mia', weekday: 2 };

function createBlocks(times, overrides) {
  return times.map((time) => createBlockFixture({ time, ...overrides }));
}

function createData(blocks, termOverrides) {
  const academy = createTimetableFixture({ id: 'academy', allowExactTimes: true });
  return createAppDataFixture({ timetables: [createTimetableFixture(termOverrides), academy], blocks });
}

function createDraft(time) {
  return { ...CHILD_DAY, ...parseTimeRange(time) };
}

describe('createDraftAtMinute', () => {
  function tapSlot(time, blocks = [], termOverrides = {}) {
    return createDraftAtMinute(createData(blocks, termOverrides), CHILD_DAY, parseTime(time), TODAY);
  }

  it.each([
    ['09:07', '09:00-10:00'],
    ['09:10', '09:10-10:10'],
    ['07:55', '08:00-09:00'],
    ['19:35', '19:30-20:00'],
    ['20:00', '19:50-20:00'],
  ])('turns a tap at %s in an empty day of 08:00-20:00 into %s', (time, expectedTime) => {
    expect(tapSlot(time)).toEqual(createDraft(expectedTime));
  });

  it('turns a tap at 23:35 into 23:30-24:00 when the day ends at 24:00', () => {
    expect(tapSlot('23:35', [], { dayEndMin: 1440 })).toEqual(createDraft('23:30-24:00'));
  });

  it('gives Tuesday 00:00-01:00 although Monday has 23:00-24:00', () => {
    const blocks = createBlocks(['23:00-24:00'], { weekday: 1 });

    expect(tapSlot('00:05', blocks, { dayStartMin: 0, dayEndMin: 1440 })).toEqual(createDraft('00:00-01:00'));
  });

  it('ends where the next block of the child starts', () => {
    expect(tapSlot('09:07', createBlocks(['09:50-10:30', '09:30-09:50']))).toEqual(createDraft('09:00-09:30'));
  });

  it('ignores the block of a sibling', () => {
    expect(tapSlot('09:07', createBlocks(['09:30-10:30'], { childId: 'leo' }))).toEqual(createDraft('09:00-10:00'));
  });

  it.each([
    ['08:45', '08:45-09:35'],
    ['08:47', '08:45-09:35'],
    ['09:33', '09:25-09:35'],
  ])('with exact times fits a tap at %s into the gap 08:45-09:35 as %s', (time, expectedTime) => {
    const blocks = createBlocks(['08:00-08:45', '09:35-10:20']);

    expect(tapSlot(time, blocks, { allowExactTimes: true })).toEqual(createDraft(expectedTime));
  });

  it('stays on steps between the exact times of another timetable', () => {
    const blocks = createBlocks(['08:00-08:45', '09:35-10:20'], { timetableId: 'academy' });

    expect(tapSlot('08:47', blocks)).toEqual(createDraft('08:50-09:30'));
  });
});

describe('createDraftInFreeHour', () => {
  it.each([
    ['the first hour of an empty day', [], '08:00-09:00'],
    ['the first whole hour, not a shorter gap', ['08:00-09:00', '09:30-10:30'], '10:30-11:30'],
    ['the last hour of the day when only it is free', ['08:30-19:00'], '19:00-20:00'],
    ['the first gap when no hour is free', ['08:00-12:00', '12:30-20:00'], '12:00-12:30'],
  ])('takes %s', (_, times, expectedTime) => {
    expect(createDraftInFreeHour(createData(createBlocks(times)), CHILD_DAY, TODAY)).toEqual(createDraft(expectedTime));
  });
});

describe('createNextDraft', () => {
  /** The draft after the first of `tuesdayTimes`. */
  function getNextDraft(tuesdayTimes, otherBlocks = [], termOverrides = {}) {
    const blocks = [...createBlocks(tuesdayTimes), ...otherBlocks];
    return createNextDraft(createData(blocks, termOverrides), blocks[0], TODAY);
  }

  it.each([
    ['repeats the duration after 10 minutes when no break is known', ['09:00-09:40'], '09:50-10:30'],
    ['repeats a break of 20 minutes', ['10:00-10:40', '09:00-09:40'], '11:00-11:40'],
    ['repeats a break of 60 minutes', ['11:00-12:00', '09:00-10:00'], '13:00-14:00'],
    ['fills the gap before a later block of the same day', ['09:00-09:40', '16:00-17:00'], '09:50-10:30'],
    ['adds no break after adjacent periods', ['09:40-10:20', '09:00-09:40'], '10:20-11:00'],
    ['repeats the short break, not lunch', ['13:00-13:40', '11:30-12:10', '10:40-11:20'], '13:50-14:30'],
    ['does not repeat a gap of several hours', ['16:00-17:00', '09:00-13:00'], '17:10-18:10'],
    ['skips a period that is taken', ['09:00-09:40', '09:50-10:30'], '10:40-11:20'],
    ['continues past the day end, which the editor offers to widen', ['19:00-20:00'], '20:10-21:10'],
  ])('%s', (_, tuesdayTimes, expectedTime) => {
    expect(getNextDraft(tuesdayTimes)).toEqual(createDraft(expectedTime));
  });

  it('takes the period that follows the same end time on Monday', () => {
    const mondayBlocks = createBlocks(['10:40-11:20', '11:30-12:10', '13:30-14:20'], { weekday: 1 });

    expect(getNextDraft(['11:30-12:10'], mondayBlocks)).toEqual(createDraft('13:30-14:20'));
  });

  it.each([{ childId: 'leo' }, { timetableId: 'academy' }])('ignores Monday periods with %j', (overrides) => {
    const mondayBlocks = createBlocks(['11:30-12:10', '13:00-13:50'], { weekday: 1, ...overrides });

    expect(getNextDraft(['11:30-12:10'], mondayBlocks)).toEqual(createDraft('12:20-13:00'));
  });

  it('repeats 45-minute periods and 5-minute breaks with exact times', () => {
    const draft = getNextDraft(['08:55-09:40', '08:05-08:50'], [], { allowExactTimes: true });

    expect(draft).toEqual(createDraft('09:45-10:30'));
  });

  it('takes the earliest period when two other days continue differently', () => {
    const mondayBlocks = createBlocks(['11:30-12:10', '16:00-17:00'], { weekday: 1 });
    const fridayBlocks = createBlocks(['11:30-12:10', '13:30-14:10'], { weekday: 5 });

    expect(getNextDraft(['11:30-12:10'], [...mondayBlocks, ...fridayBlocks])).toEqual(createDraft('13:30-14:10'));
  });

  it('stays on steps after a block of another timetable that ends at 10:25', () => {
    const academyBlocks = createBlocks(['09:45-10:25'], { timetableId: 'academy' });

    expect(getNextDraft(['09:00-09:40'], academyBlocks)).toEqual(createDraft('10:40-11:20'));
  });

  it('clips the draft at 24:00', () => {
    expect(getNextDraft(['22:40-23:40'], [], { dayEndMin: 1440 })).toEqual(createDraft('23:50-24:00'));
  });

  it('returns null when less than 10 minutes remain before 24:00', () => {
    expect(getNextDraft(['22:50-23:50'], [], { dayEndMin: 1440 })).toBeNull();
  });
});
