import { assertBlockFitsTimetable, hasReminder } from '@/domain/block-rules';
import { createBlockFixture, createTimetableFixture } from '@dev/fixtures/builders';
import { catchValidationError } from '@test/support/validation';

function getErrorCode(blockOverrides, timetableOverrides) {
  const timetable = createTimetableFixture(timetableOverrides);
  return catchValidationError(() => assertBlockFitsTimetable(createBlockFixture(blockOverrides), timetable))?.code;
}

describe('assertBlockFitsTimetable for Monday to Friday, 08:00-20:00', () => {
  it('accepts a block that fills the whole day', () => {
    expect(getErrorCode({ time: '08:00-20:00' })).toBeUndefined();
  });

  it.each([
    ['OUT_OF_RANGE', { time: '07:50-09:00' }],
    ['OUT_OF_RANGE', { time: '19:00-20:10' }],
    ['WEEKDAY_DISABLED', { weekday: 6 }],
    ['OFF_STEP', { time: '08:55-09:40' }],
    ['OFF_STEP', { time: '09:00-09:45' }],
  ])('throws %s for %j', (expectedCode, overrides) => {
    expect(getErrorCode(overrides)).toBe(expectedCode);
  });

  it('accepts 08:55-09:43 with allowExactTimes', () => {
    expect(getErrorCode({ time: '08:55-09:43' }, { allowExactTimes: true })).toBeUndefined();
  });
});

describe('hasReminder', () => {
  it.each([
    [false, {}],
    [true, { reminderLeadMin: 5 }],
    [true, { pickupLeadMin: 5 }],
  ])('is %s for a block with %j', (expectedResult, overrides) => {
    expect(hasReminder(createBlockFixture(overrides))).toBe(expectedResult);
  });
});
