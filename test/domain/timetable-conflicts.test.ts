import { reviewTimetable, saveTimetable } from '@/domain/timetables';
import { createAppDataFixture, createBlockFixture, createTimetableFixture } from '@dev/fixtures/builders';
import { createContextFixture } from '@test/support/update-context';
import { catchValidationError } from '@test/support/validation';

const CONTEXT = createContextFixture();
const CAMP = createTimetableFixture({ id: 'camp', name: 'Camp' });
const CAMP_DATES = { startDate: '2027-03-01', endDate: '2027-03-14' };
const HOLIDAY = { startDate: '2027-02-08', endDate: '2027-02-08', label: 'Holiday' };

/** The active `term` and the inactive `camp`, each with a block for Mia on Tuesday at 09:00-10:00. */
function createData({ term, camp, campBlock } = {}) {
  return createAppDataFixture({
    timetables: [createTimetableFixture(term), { ...CAMP, isActive: false, ...camp }],
    blocks: [createBlockFixture(), createBlockFixture({ id: 'camp-block', timetableId: 'camp', ...campBlock })],
  });
}

describe('activating a timetable that overlaps another', () => {
  it('throws CONFIRMATION_REQUIRED until it is confirmed', () => {
    expect(catchValidationError(() => saveTimetable(createData(), CAMP, CONTEXT)).code).toBe('CONFIRMATION_REQUIRED');
  });

  it.each([
    [
      'both dates adds them to the days off of',
      CAMP_DATES,
      { excludedDateRanges: [HOLIDAY, { ...CAMP_DATES, label: 'Camp' }] },
    ],
    ['only a start date sets the day before as the end of', { startDate: '2027-03-01' }, { endDate: '2027-02-28' }],
    ['only an end date deactivates', { endDate: '2027-03-14' }, { isActive: false }],
    ['no dates deactivates', {}, { isActive: false }],
  ])('with %s the other', (_, dates, expectedChanges) => {
    const appData = createData({ term: { excludedDateRanges: [HOLIDAY] } });

    const { timetables } = saveTimetable(appData, { ...CAMP, ...dates }, CONTEXT, { isConfirmed: true });

    expect(timetables[0]).toEqual({ ...appData.timetables[0], ...expectedChanges, updatedAt: CONTEXT.timestamp });
  });

  it.each(['2027-03-01', '2027-04-01'])('from March 1 offers to deactivate one that starts on %s', (startDate) => {
    const appData = createData({ term: { startDate } });

    const { conflicts } = reviewTimetable(appData, { ...CAMP, startDate: '2027-03-01' }, CONTEXT);

    expect(conflicts).toMatchObject([{ otherTimetable: { id: 'term' }, resolution: { type: 'deactivate' } }]);
  });

  it('from March 1 offers to end one that starts on February 28 on that day', () => {
    const appData = createData({ term: { startDate: '2027-02-28' } });

    const { conflicts } = reviewTimetable(appData, { ...CAMP, startDate: '2027-03-01' }, CONTEXT);

    expect(conflicts[0].resolution).toEqual({ type: 'setEndDate', endDate: '2027-02-28' });
  });

  it('resolves the conflict with each of two timetables', () => {
    const appData = createData();
    appData.timetables.push(createTimetableFixture({ id: 'academy' }));
    appData.blocks.push(createBlockFixture({ id: 'academy-block', timetableId: 'academy' }));

    const { timetables } = saveTimetable(appData, CAMP, CONTEXT, { isConfirmed: true });

    expect(timetables.filter(({ isActive }) => isActive)).toMatchObject([{ id: 'camp' }]);
  });
});

describe('reviewTimetable conflicts', () => {
  it.each([{ time: '10:00-11:00' }, { childId: 'leo' }, { weekday: 3 }])(
    'are empty when the blocks differ by %j',
    (campBlock) => {
      expect(reviewTimetable(createData({ campBlock }), CAMP, CONTEXT).conflicts).toEqual([]);
    },
  );

  it('are empty when the same save deletes the overlapping block', () => {
    expect(reviewTimetable(createData(), { ...CAMP, weekdays: [1] }, CONTEXT).conflicts).toEqual([]);
  });

  it('are empty on a rename, although restored data overlaps', () => {
    const appData = createData({ camp: { isActive: true } });

    expect(reviewTimetable(appData, { ...CAMP, name: 'Ski camp' }, CONTEXT).conflicts).toEqual([]);
  });

  it.each([
    ['camp', { startDate: '2027-02-23' }, 'term'],
    ['camp', { endDate: '2027-03-16' }, 'term'],
    ['term', { excludedDateRanges: [] }, 'camp'],
  ])('of a camp in the days off of a term, after %s changes to %j, name %s', (id, changes, expectedId) => {
    const term = { excludedDateRanges: [{ ...CAMP_DATES, label: 'Camp' }] };
    const appData = createData({ term, camp: { isActive: true, ...CAMP_DATES } });
    const input = { ...appData.timetables.find((timetable) => timetable.id === id), ...changes };

    expect(reviewTimetable(appData, input, CONTEXT).conflicts).toMatchObject([{ otherTimetable: { id: expectedId } }]);
  });
});

describe("when a timetable's endDate changes", () => {
  function shortenCamp(termRange) {
    const appData = createData({ term: { excludedDateRanges: [termRange] }, camp: CAMP_DATES });
    const input = { ...CAMP, ...CAMP_DATES, isActive: false, endDate: '2027-03-07' };
    return saveTimetable(appData, input, CONTEXT).timetables[0].excludedDateRanges;
  }

  it('shortens the days off that have its name and its previous dates', () => {
    expect(shortenCamp({ ...CAMP_DATES, label: 'Camp' })).toEqual([
      { startDate: '2027-03-01', endDate: '2027-03-07', label: 'Camp' },
    ]);
  });

  it('replaces its days off when a confirmed save extends it', () => {
    const appData = createData({ term: { excludedDateRanges: [{ ...CAMP_DATES, label: 'Camp' }] }, camp: CAMP_DATES });

    const { timetables } = saveTimetable(appData, { ...CAMP, ...CAMP_DATES, endDate: '2027-03-21' }, CONTEXT, {
      isConfirmed: true,
    });

    expect(timetables[0].excludedDateRanges).toEqual([
      { startDate: '2027-03-01', endDate: '2027-03-21', label: 'Camp' },
    ]);
  });

  it('keeps days off that have the same dates and another label', () => {
    expect(shortenCamp({ ...CAMP_DATES, label: 'School closed' })).toEqual([{ ...CAMP_DATES, label: 'School closed' }]);
  });
});
