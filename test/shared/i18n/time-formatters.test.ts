import { createI18n } from '@/shared/i18n/i18n';
import { createTimeFormatters } from '@/shared/i18n/time-formatters';
import { parseTimeRange } from '@dev/fixtures/builders';

function createFormatters(language, use24h) {
  return createTimeFormatters(createI18n([language]).t, use24h);
}

it.each([
  [0, false, '12:00 AM'],
  [720, false, '12:00 PM'],
  [1440, false, '12:00 AM'],
  [535, true, '08:55'],
  [1440, true, '24:00'],
])('formats minute %i with use24h %s as %s', (minute, use24h, expectedText) => {
  expect(createFormatters('en', use24h).formatTime(minute)).toBe(expectedText);
});

it.each([
  ['en', '09:00-09:40', '9:00–9:40 AM'],
  ['en', '11:30-12:10', '11:30 AM–12:10 PM'],
  ['en', '08:00-24:00', '8:00 AM–12:00 AM'],
  ['ko', '15:30-16:20', '오후 3:30–4:20'],
])('in %s formats the 12-hour range %s as %s', (language, time, expectedText) => {
  expect(createFormatters(language, false).formatTimeRange(parseTimeRange(time))).toBe(expectedText);
});
