import type { LocalDateTime } from '@/domain/local-date';
import type { AppData } from '@/domain/schemas';
import { getNoticeOffset } from './notice-time';
import { createRelativeCalendar, type RelativeCalendar } from './relative-calendar';
import type { ReminderMessage } from './reminder-message';
import type { ReminderTarget, ReminderTrigger } from './reminder-trigger';
import { listTriggerCandidates, type TriggerCandidate } from './trigger-candidates';

/** iOS keeps at most 64 pending notifications. */
const MAX_NOTIFICATION_COUNT = 60;

interface PlannedNotification {
  reminderId: string;
  trigger: ReminderTrigger;
  message: ReminderMessage;
  /** The occurrence of the first firing; `null` for the `openApp` notice. */
  target: ReminderTarget | null;
}

export interface ReminderPlan {
  /** The reminders in order of first firing, followed by the `openApp` notice if one is needed. */
  notifications: PlannedNotification[];
  /** The number of class and pickup reminders that have a future occurrence. */
  requestedCount: number;
  /** The number of those that have a trigger in `notifications`. */
  scheduledCount: number;
}

export const EMPTY_PLAN: ReminderPlan = { notifications: [], requestedCount: 0, scheduledCount: 0 };

function countReminders(candidates: TriggerCandidate[]): number {
  return new Set(candidates.map((candidate) => candidate.reminder)).size;
}

function createNotification(candidate: TriggerCandidate, calendar: RelativeCalendar): PlannedNotification {
  const { reminder, isWeekly, occurrenceDay, firingOffset } = candidate;
  return {
    reminderId: reminder.id,
    trigger: { ...calendar.toDateTime(firingOffset), isWeekly },
    message: reminder.message,
    target: { blockId: reminder.block.id, date: calendar.toDate(occurrenceDay) },
  };
}

function createNotice(time: LocalDateTime): PlannedNotification {
  return {
    reminderId: `openApp/${time.date}/${time.minute}`,
    trigger: { ...time, isWeekly: false },
    message: { type: 'openApp' },
    target: null,
  };
}

/**
 * The notifications that should be pending at `now`. `dueReminderIds` names the reminders whose last firing time has
 * passed without a delivery; their plan starts at that firing instead of the next one.
 */
export function planReminders(appData: AppData, now: LocalDateTime, dueReminderIds: string[] = []): ReminderPlan {
  if (!appData.settings.remindersEnabled) return EMPTY_PLAN;
  const calendar = createRelativeCalendar(now.date);
  const { candidates, expiryOffset } = listTriggerCandidates(appData, now, calendar, dueReminderIds);

  const needsNotice = expiryOffset < Infinity || candidates.length > MAX_NOTIFICATION_COUNT;
  const keptCandidates = needsNotice ? candidates.slice(0, MAX_NOTIFICATION_COUNT - 1) : candidates;
  const notifications = keptCandidates.map((candidate) => createNotification(candidate, calendar));
  if (needsNotice) {
    const firstOmittedOffset = candidates[keptCandidates.length]?.firingOffset ?? Infinity;
    const noticeOffset = getNoticeOffset(Math.min(expiryOffset, firstOmittedOffset), now.minute);
    notifications.push(createNotice(calendar.toDateTime(noticeOffset)));
  }
  return { notifications, requestedCount: countReminders(candidates), scheduledCount: countReminders(keptCandidates) };
}

/** The firing time and the message of the next class or pickup reminder. */
export function findNextReminder(
  appData: AppData,
  now: LocalDateTime,
): (LocalDateTime & { message: ReminderMessage }) | undefined {
  const [first] = planReminders(appData, now).notifications;
  return first && { date: first.trigger.date, minute: first.trigger.minute, message: first.message };
}
