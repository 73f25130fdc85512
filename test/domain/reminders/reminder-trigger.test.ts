import { getLatestTarget } from '@/domain/reminders/reminder-trigger';
import { parseDateTime } from '@test/support/reminder-fixtures';

const SUNDAY_NIGHT = parseDateTime('2027-01-17 23:30');
const MONDAY_TARGET = { blockId: 'block', date: '2027-01-18' };

describe('getLatestTarget', () => {
  it.each([
    ['2027-01-17 22:00', '2027-01-18'],
    ['2027-01-17 23:30', '2027-01-18'],
    ['2027-01-24 23:29', '2027-01-18'],
    ['2027-01-24 23:30', '2027-01-25'],
    ['2027-04-06 07:00', '2027-04-05'],
  ])('for a weekly trigger at %s has the date %s', (time, expectedDate) => {
    const target = getLatestTarget({ ...SUNDAY_NIGHT, isWeekly: true }, MONDAY_TARGET, parseDateTime(time));

    expect(target.date).toBe(expectedDate);
  });

  it('keeps the date of a one-time trigger', () => {
    const now = parseDateTime('2027-04-06 07:00');

    expect(getLatestTarget({ ...SUNDAY_NIGHT, isWeekly: false }, MONDAY_TARGET, now).date).toBe('2027-01-18');
  });
});
