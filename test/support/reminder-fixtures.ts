import { format24HourTime } from '@/domain/time';
import {
  createAppDataFixture,
  createBlockFixture,
  createSettingsFixture,
  createTimetableFixture,
  parseTime,
} from '@dev/fixtures/builders';

/** Converts `YYYY-MM-DD HH:mm` to `{ date, minute }`. */
export function parseDateTime(text) {
  return { date: text.slice(0, 10), minute: parseTime(text.slice(11)) };
}

export function formatDateTime({ date, minute }) {
  return `${date} ${format24HourTime(minute)}`;
}

/** Math for Mia on Tuesday, 09:00-10:00, with a reminder at 08:50. */
export function createReminderBlock(overrides = {}) {
  return createBlockFixture({ reminderLeadMin: 10, ...overrides });
}

/** 10-minute blocks from 09:00, spread evenly over Monday to Friday. Each day's reminders start at 08:50. */
export function createReminderBlocks(count, timetableId = 'term') {
  return Array.from({ length: count }, (_, index) => {
    const startMin = parseTime('09:00') + Math.floor(index / 5) * 10;
    const id = `${timetableId}-${index}`;
    return createReminderBlock({ id, timetableId, weekday: (index % 5) + 1, startMin, endMin: startMin + 10 });
  });
}

/** A timetable that covers every hour of the week. */
export function createFullWeekTimetable(overrides = {}) {
  return createTimetableFixture({ weekdays: [1, 2, 3, 4, 5, 6, 7], dayStartMin: 0, dayEndMin: 1440, ...overrides });
}

/** Data with reminders on. `term` and `settings` override fields of the default timetable and of the settings. */
export function createReminderData({ term = {}, settings = {}, ...overrides } = {}) {
  return createAppDataFixture({
    timetables: [createFullWeekTimetable(term)],
    blocks: [createReminderBlock()],
    settings: createSettingsFixture({ remindersEnabled: true, notificationPermissionRequested: true, ...settings }),
    ...overrides,
  });
}
