import { getDraggedRange } from '@/domain/drag';
import { parseTimeRange } from '@dev/fixtures/builders';

const DAY_RANGE = parseTimeRange('08:00-20:00');

const CASES_BY_RULE = {
  'snaps to the nearest step': [
    ['resizeEnd', '09:00-10:00', 34, '09:00-10:30'],
    ['resizeEnd', '09:00-10:00', 35, '09:00-10:40'],
    ['resizeStart', '09:00-10:00', -16, '08:40-10:00'],
    ['move', '09:00-10:00', -5, '09:00-10:00'],
    ['move', '09:00-10:00', 26, '09:30-10:30'],
  ],
  'clamps to the day 08:00-20:00': [
    ['move', '17:00-18:30', 300, '18:30-20:00'],
    ['move', '09:00-10:30', -300, '08:00-09:30'],
    ['resizeStart', '09:00-10:00', -300, '08:00-10:00'],
    ['resizeEnd', '18:00-19:00', 300, '18:00-20:00'],
  ],
  'keeps a duration of 10 minutes': [
    ['resizeStart', '09:00-10:00', 120, '09:50-10:00'],
    ['resizeEnd', '09:00-10:00', -120, '09:00-09:10'],
    ['resizeEnd', '08:55-09:40', -120, '08:55-09:05'],
  ],
  'counts steps from exact times': [
    ['move', '08:55-09:40', 12, '09:05-09:50'],
    ['resizeStart', '08:55-09:40', -8, '08:45-09:40'],
    ['resizeEnd', '08:00-08:45', 10, '08:00-08:55'],
  ],
};

describe.each(Object.entries(CASES_BY_RULE))('getDraggedRange %s', (_, cases) => {
  it.each(cases)('%s of %s by %i minutes gives %s', (mode, time, offsetMin, expectedTime) => {
    expect(getDraggedRange(parseTimeRange(time), mode, offsetMin, DAY_RANGE)).toEqual(parseTimeRange(expectedTime));
  });
});
