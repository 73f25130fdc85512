import { getById } from '@/domain/collections';
import { getWeekday, type LocalDateTime } from '@/domain/local-date';
import type { AppData } from '@/domain/schemas';
import { MINUTES_PER_DAY } from '@/domain/time';
import { countDaysUntil, DAYS_PER_WEEK } from '@/domain/weekdays';
import { memoizeByKey } from './memoize';
import { createOccurrenceSearch } from './occurrence-search';
import type { RelativeCalendar } from './relative-calendar';
import { listReminders, type Reminder } from './reminder-list';

/** Any sync in the week before one of these occurrences replaces them with a weekly trigger, so a few are enough. */
const MAX_ONE_TIME_TRIGGERS_PER_REMINDER = 4;

export interface TriggerCandidate {
  reminder: Reminder;
  isWeekly: boolean;
  /** Day offset of the first occurrence that the trigger is about. */
  occurrenceDay: number;
  /** Minute offset of the first firing. */
  firingOffset: number;
}

interface TriggerCandidates {
  /** In order of `firingOffset`. */
  candidates: TriggerCandidate[];
  /** Minute offset of the first missing or wrong firing if every candidate is scheduled; `Infinity` without one. */
  expiryOffset: number;
}

function getFiringOffset(reminder: Reminder, occurrenceDay: number): number {
  return occurrenceDay * MINUTES_PER_DAY + reminder.firingMin;
}

/** The triggers that the reminders of `appData` need, before the limit on pending notifications is applied. */
export function listTriggerCandidates(
  appData: AppData,
  now: LocalDateTime,
  calendar: RelativeCalendar,
  dueReminderIds: string[],
): TriggerCandidates {
  const currentWeekday = getWeekday(now.date);
  const getSearch = memoizeByKey((id: string) => createOccurrenceSearch(getById(appData.timetables, id), calendar));

  /** Day offset of the occurrence that a weekly trigger would fire for next. */
  function getNextWeeklyDay(reminder: Reminder): number {
    let day = countDaysUntil(currentWeekday, reminder.block.weekday);
    while (getFiringOffset(reminder, day) <= now.minute) day += DAYS_PER_WEEK;
    return dueReminderIds.includes(reminder.id) ? day - DAYS_PER_WEEK : day;
  }

  const candidates: TriggerCandidate[] = [];
  let expiryOffset = Infinity;
  for (const reminder of listReminders(appData)) {
    const { block } = reminder;
    const search = getSearch(block.timetableId);
    const nextDay = getNextWeeklyDay(reminder);
    // A weekly trigger can neither start in a later week nor skip a week.
    const isWeekly = search.isOccurring(block, nextDay);
    const days = isWeekly
      ? [nextDay]
      : search.listOccurrenceDays(block, nextDay, MAX_ONE_TIME_TRIGGERS_PER_REMINDER + 1);
    const expiryDay = isWeekly ? search.findFirstExcludedDay(block, nextDay) : days[MAX_ONE_TIME_TRIGGERS_PER_REMINDER];

    for (const occurrenceDay of days.slice(0, MAX_ONE_TIME_TRIGGERS_PER_REMINDER)) {
      candidates.push({ reminder, isWeekly, occurrenceDay, firingOffset: getFiringOffset(reminder, occurrenceDay) });
    }
    if (expiryDay !== undefined) expiryOffset = Math.min(expiryOffset, getFiringOffset(reminder, expiryDay));
  }
  return { candidates: candidates.sort((first, second) => first.firingOffset - second.firingOffset), expiryOffset };
}
