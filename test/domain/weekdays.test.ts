import { sortWeekdays } from '@/domain/weekdays';

describe('sortWeekdays', () => {
  it.each([
    [1, [1, 3, 6, 7]],
    [6, [6, 7, 1, 3]],
    [7, [7, 1, 3, 6]],
  ])('with weekStart %i gives %j', (weekStart, expectedWeekdays) => {
    expect(sortWeekdays([3, 7, 1, 6], weekStart)).toEqual(expectedWeekdays);
  });
});
