import { findFirstRunDate, getRunStatus } from '@/domain/run-dates';
import { createTimetableFixture } from '@dev/fixtures/builders';

const WINTER_BREAK = { startDate: '2027-01-11', endDate: '2027-01-19', label: 'Winter break' };
const SKI_WEEK = { startDate: '2027-01-25', endDate: '2027-02-01', label: 'Ski week' };

describe('getRunStatus', () => {
  const term = createTimetableFixture({
    startDate: '2027-01-04',
    endDate: '2027-06-25',
    excludedDateRanges: [WINTER_BREAK],
  });

  it.each([
    ['2027-01-03', { type: 'notStarted', startDate: '2027-01-04' }],
    ['2027-01-04', { type: 'running' }],
    ['2027-01-10', { type: 'running' }],
    ['2027-01-11', { type: 'excluded', range: WINTER_BREAK }],
    ['2027-01-19', { type: 'excluded', range: WINTER_BREAK }],
    ['2027-01-20', { type: 'running' }],
    ['2027-06-25', { type: 'running' }],
    ['2027-06-26', { type: 'ended' }],
  ])('of a term from January 4 to June 25 on %s is %j', (date, expectedStatus) => {
    expect(getRunStatus(term, date)).toEqual(expectedStatus);
  });

  it('is inactive within the dates when isActive is false', () => {
    expect(getRunStatus({ ...term, isActive: false }, '2027-03-01')).toEqual({ type: 'inactive' });
  });
});

describe('findFirstRunDate for Tuesdays from 2027-01-12', () => {
  it.each([
    ['2027-01-12', 'no dates', [{}]],
    ['2030-03-05', 'a start three years away', [{ startDate: '2030-03-01' }]],
    ['2027-01-26', 'days off that end on a Tuesday', [{ excludedDateRanges: [WINTER_BREAK] }]],
    ['2027-02-02', 'two unsorted ranges of days off', [{ excludedDateRanges: [SKI_WEEK, WINTER_BREAK] }]],
    [
      '2027-02-02',
      'a start in the days off of another',
      [{ excludedDateRanges: [SKI_WEEK] }, { startDate: '2027-01-25' }],
    ],
    [undefined, 'an inactive timetable', [{ isActive: false }]],
    [undefined, 'dates that contain no Tuesday', [{ startDate: '2027-01-13', endDate: '2027-01-18' }]],
    [undefined, 'two consecutive terms', [{ endDate: '2027-02-28' }, { startDate: '2027-03-01' }]],
  ])('is %s with %s', (expectedDate, _, overrides) => {
    expect(findFirstRunDate(overrides.map(createTimetableFixture), 2, '2027-01-12')).toBe(expectedDate);
  });
});
