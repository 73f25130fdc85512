import {
  findNextStart,
  getOccurrenceStatus,
  listDaysOff,
  listFinishTimes,
  listOccurrences,
} from '@/domain/occurrences';
import { duplicateTimetable } from '@/domain/timetables';
import { createAppDataFixture, createBlockFixture, createTimetableFixture, parseTime } from '@dev/fixtures/builders';
import { createContextFixture } from '@test/support/update-context';

const TUESDAY = '2027-01-12';
const VACATION_DATES = { startDate: '2027-02-02', endDate: '2027-02-09' };
const SCHOOL_YEAR = createAppDataFixture({
  timetables: [
    createTimetableFixture({ excludedDateRanges: [{ ...VACATION_DATES, label: 'Winter break' }] }),
    createTimetableFixture({ id: 'vacation', ...VACATION_DATES }),
  ],
  blocks: [createBlockFixture({ id: 'school' }), createBlockFixture({ id: 'camp', timetableId: 'vacation' })],
});

function listTuesday(blockOverrides, childId) {
  const blocks = blockOverrides.map((overrides, index) => createBlockFixture({ id: `block-${index}`, ...overrides }));
  return listOccurrences(createAppDataFixture({ blocks }), TUESDAY, childId);
}

describe('listOccurrences', () => {
  it('lists blocks entered as 14:00, 08:00, 10:00 in time order', () => {
    const occurrences = listTuesday([{ time: '14:00-15:00' }, { time: '08:00-09:00' }, { time: '10:00-11:00' }]);

    expect(occurrences.map(({ block }) => block.startMin)).toEqual([480, 600, 840]);
  });

  it('lists simultaneous blocks in the order of children', () => {
    const occurrences = listTuesday([{ childId: 'leo' }, { childId: 'mia' }]);

    expect(occurrences.map(({ child }) => child.name)).toEqual(['Mia', 'Leo']);
  });

  it('omits the blocks of other weekdays', () => {
    expect(listTuesday([{ weekday: 1 }, { weekday: 3 }])).toEqual([]);
  });

  it('lists only the blocks of childId', () => {
    const occurrences = listTuesday([{ childId: 'mia' }, { childId: 'leo', subjectId: 'art' }], 'leo');

    expect(occurrences).toMatchObject([{ child: { name: 'Leo' }, subject: { name: 'Art' } }]);
  });

  it.each([
    [TUESDAY, true],
    ['2027-01-19', false],
  ])('keeps a block that excludes %s, with isSkipped %s', (excludedDate, isSkipped) => {
    expect(listTuesday([{ excludedDates: [excludedDate] }])).toMatchObject([{ date: TUESDAY, isSkipped }]);
  });

  it('lists each block once after its timetable is duplicated twice', () => {
    const context = createContextFixture();
    const input = { sourceId: 'term', nameSuffix: ' copy' };
    const appData = duplicateTimetable(duplicateTimetable(SCHOOL_YEAR, input, context), input, context);

    expect(listOccurrences(appData, TUESDAY)).toMatchObject([{ block: { id: 'school' } }]);
  });

  it.each([
    ['2027-01-26', 'school'],
    ['2027-02-02', 'camp'],
    ['2027-02-09', 'camp'],
    ['2027-02-16', 'school'],
  ])('from term to vacation to term lists on %s only %s', (date, id) => {
    expect(listOccurrences(SCHOOL_YEAR, date)).toMatchObject([{ block: { id } }]);
  });
});

describe('getOccurrenceStatus', () => {
  function listStatuses(blockOverrides, time, date = TUESDAY) {
    const occurrences = listTuesday(blockOverrides);
    const now = { date, minute: parseTime(time) };
    return occurrences.map((occurrence) =>
      getOccurrenceStatus(occurrence, now, findNextStart(occurrences, now.minute)),
    );
  }

  it.each([
    ['08:59', { type: 'next', waitMin: 1 }],
    ['09:00', { type: 'running', remainingMin: 60, elapsedFraction: 0 }],
    ['09:45', { type: 'running', remainingMin: 15, elapsedFraction: 0.75 }],
    ['10:00', { type: 'finished' }],
  ])('of 09:00-10:00 at %s is %j', (time, expectedStatus) => {
    expect(listStatuses([{ time: '09:00-10:00' }], time)).toEqual([expectedStatus]);
  });

  it.each([
    ['08:00', ['next', 'next', 'scheduled']],
    ['09:00', ['running', 'running', 'next']],
  ])('of two blocks at 09:00 and one at 11:00 is at %s %j', (time, expectedTypes) => {
    const statuses = listStatuses([{ childId: 'mia' }, { childId: 'leo' }, { time: '11:00-12:00' }], time);

    expect(statuses.map(({ type }) => type)).toEqual(expectedTypes);
  });

  it('is next for the block after a skipped one', () => {
    const statuses = listStatuses([{ excludedDates: [TUESDAY] }, { time: '11:00-12:00' }], '08:00');

    expect(statuses).toEqual([{ type: 'skipped' }, { type: 'next', waitMin: 180 }]);
  });

  it('is scheduled for a block of tomorrow during the same minutes today', () => {
    expect(listStatuses([{ time: '09:00-10:00' }], '09:30', '2027-01-11')).toEqual([{ type: 'scheduled' }]);
  });
});

describe('listFinishTimes', () => {
  const [mia, leo] = SCHOOL_YEAR.children;

  it('gives the last end of each child', () => {
    const occurrences = listTuesday([{ childId: 'leo' }, { childId: 'mia' }, { time: '14:00-15:00' }]);

    expect(listFinishTimes([mia, leo], occurrences)).toEqual([
      { child: mia, endMin: 900 },
      { child: leo, endMin: 600 },
    ]);
  });

  it('omits a child whose only block is skipped', () => {
    expect(listFinishTimes([mia], listTuesday([{ excludedDates: [TUESDAY] }]))).toEqual([]);
  });
});

describe('listDaysOff', () => {
  it('names no day off for a child whose blocks are all in another timetable', () => {
    const blocks = [createBlockFixture({ timetableId: 'vacation' })];

    expect(listDaysOff({ ...SCHOOL_YEAR, blocks }, '2027-02-02', 'mia')).toEqual([]);
  });

  it.each([
    ['2027-02-02', null, ['Winter break']],
    ['2027-02-02', 'mia', ['Winter break']],
    ['2027-02-02', 'leo', []],
    ['2027-02-10', null, []],
  ])('on %s for childId %p names %j', (date, childId, expectedLabels) => {
    expect(listDaysOff(SCHOOL_YEAR, date, childId).map(({ label }) => label)).toEqual(expectedLabels);
  });
});
