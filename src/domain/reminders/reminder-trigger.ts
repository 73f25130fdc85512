import { addLocalDays, type LocalDate, type LocalDateTime } from '@/domain/local-date';
import { DAYS_PER_WEEK } from '@/domain/weekdays';
import { countDaysBetween } from './relative-calendar';

/** `date` and `minute` are the first firing. */
export interface ReminderTrigger extends LocalDateTime {
  isWeekly: boolean;
}

/** The occurrence that a notification is about. `date` is the day after the firing when the lead crosses midnight. */
export interface ReminderTarget {
  blockId: string;
  date: LocalDate;
}

/** The target of the last firing of `trigger` at or before `now`, given the target of its first firing. */
export function getLatestTarget(
  trigger: ReminderTrigger,
  firstTarget: ReminderTarget,
  now: LocalDateTime,
): ReminderTarget {
  if (!trigger.isWeekly) return firstTarget;
  const elapsedDayCount = countDaysBetween(trigger.date, now.date) - (now.minute < trigger.minute ? 1 : 0);
  const repeatCount = Math.max(0, Math.floor(elapsedDayCount / DAYS_PER_WEEK));
  return { ...firstTarget, date: addLocalDays(firstTarget.date, repeatCount * DAYS_PER_WEEK) };
}
