import {
  addLocalDays,
  advanceToWeekday,
  countDaysBetween,
  getDayOfMonth,
  getMonthStartDate,
  getWeekday,
  getWeekStartDate,
  listWeekDates,
} from '@/domain/local-date';

describe.each([
  ['the start of daylight saving in Los Angeles', '2027-03-14', '2027-03-15'],
  ['the start of daylight saving in Berlin', '2027-03-28', '2027-03-29'],
  ['the end of daylight saving in Berlin', '2027-10-31', '2027-11-01'],
  ['the end of daylight saving in Los Angeles', '2027-11-07', '2027-11-08'],
  ['the new year', '2027-12-31', '2028-01-01'],
  ['a leap day', '2028-02-28', '2028-02-29'],
])('across %s', (_, date, nextDate) => {
  it(`${date} plus one day is ${nextDate}`, () => {
    expect(addLocalDays(date, 1)).toBe(nextDate);
  });

  it(`${nextDate} minus one day is ${date}`, () => {
    expect(addLocalDays(nextDate, -1)).toBe(date);
  });

  it(`counts one day from ${date} to ${nextDate}`, () => {
    expect(countDaysBetween(date, nextDate)).toBe(1);
  });
});

describe('getWeekday', () => {
  it.each([
    ['2027-03-28', 7],
    ['2027-03-29', 1],
    ['2028-01-01', 6],
  ])('of %s is %i', (date, expectedWeekday) => {
    expect(getWeekday(date)).toBe(expectedWeekday);
  });
});

describe('advanceToWeekday from Tuesday, 2027-01-12', () => {
  it.each([
    [2, '2027-01-12'],
    [7, '2027-01-17'],
    [1, '2027-01-18'],
  ])('to weekday %i gives %s', (weekday, expectedDate) => {
    expect(advanceToWeekday('2027-01-12', weekday)).toBe(expectedDate);
  });
});

describe('getWeekStartDate of Sunday, 2027-01-03', () => {
  it.each([
    [1, '2026-12-28'],
    [6, '2027-01-02'],
    [7, '2027-01-03'],
  ])('with weekStart %i is %s', (weekStart, expectedDate) => {
    expect(getWeekStartDate('2027-01-03', weekStart)).toBe(expectedDate);
  });
});

describe('listWeekDates', () => {
  it('lists seven consecutive days across the new year', () => {
    expect(listWeekDates('2026-12-28').map(getDayOfMonth)).toEqual([28, 29, 30, 31, 1, 2, 3]);
  });
});

describe('getMonthStartDate of 2027-01-31', () => {
  it.each([
    [undefined, '2027-01-01'],
    [1, '2027-02-01'],
    [-1, '2026-12-01'],
  ])('with monthOffset %p is %s', (monthOffset, expectedDate) => {
    expect(getMonthStartDate('2027-01-31', monthOffset)).toBe(expectedDate);
  });
});
