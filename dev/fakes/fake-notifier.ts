import { addLocalDays, getWeekday, type LocalDate, type LocalDateTime } from '@/domain/local-date';
import { getLatestTarget, type ReminderTarget } from '@/domain/reminders/reminder-trigger';
import { DAYS_PER_WEEK, type Weekday } from '@/domain/weekdays';
import type { DeviceLocale } from '@/services/device-services';
import type {
  NotificationPermission,
  NotificationRequest,
  Notifier,
  NotifierListener,
  ScheduledNotification,
} from '@/services/notifier';
import { getLocalNow } from '@/store/clock';

interface NotificationSummary {
  id: string;
  weekday: Weekday;
  minute: number;
  text: string;
  /** Present for a one-time trigger only. */
  date?: LocalDate;
}

export interface FiredNotification extends LocalDateTime {
  text: string;
}

/** `date` and `minute` are the next firing. */
interface PendingNotification extends LocalDateTime {
  id: string;
  request: NotificationRequest;
}

function compareByTime(first: LocalDateTime, second: LocalDateTime): number {
  return first.date.localeCompare(second.date) || first.minute - second.minute;
}

/**
 * Behaves as iOS does while the app is closed: it fires by local time and reports no delivery. It sets no timer;
 * each call first fires whatever is due at `Date.now()`.
 */
export class FakeNotifier implements Notifier {
  isPermissionDenied = false;
  areExactAlarmsDenied = false;
  shouldFailScheduling = false;
  permissionRequestCount = 0;
  openedSettings: ('notifications' | 'exactAlarms')[] = [];
  channelName: string | null = null;

  private readonly deviceLocale: DeviceLocale;
  private readonly pendingById = new Map<string, PendingNotification>();
  /** Every fired notification, in firing order, with its target. */
  private readonly firedTargets = new Map<FiredNotification, ReminderTarget | null>();
  private removedCount = 0;
  private createdCount = 0;
  private listener: NotifierListener | undefined;

  constructor(deviceLocale: DeviceLocale) {
    this.deviceLocale = deviceLocale;
  }

  /** In order of next firing. */
  get scheduledNotifications(): NotificationSummary[] {
    this.fireDueNotifications();
    return this.listPending().map(({ id, date, minute, request: { trigger, text } }) => ({
      id,
      weekday: getWeekday(date),
      minute,
      text,
      ...(trigger.isWeekly ? {} : { date }),
    }));
  }

  async getPermission(): Promise<NotificationPermission> {
    return this.isPermissionDenied ? 'denied' : 'granted';
  }

  requestPermission(): Promise<NotificationPermission> {
    this.permissionRequestCount += 1;
    return this.getPermission();
  }

  async canScheduleExactAlarms(): Promise<boolean> {
    return !this.areExactAlarmsDenied;
  }

  async createChannel(name: string): Promise<void> {
    this.channelName = name;
  }

  async schedule(request: NotificationRequest): Promise<string> {
    if (this.shouldFailScheduling) throw new Error('schedule failed: shouldFailScheduling is true');
    this.createdCount += 1;
    const id = `notification-${this.createdCount}`;
    this.pendingById.set(id, { id, request, date: request.trigger.date, minute: request.trigger.minute });
    return id;
  }

  async listScheduled(): Promise<ScheduledNotification[]> {
    this.fireDueNotifications();
    return this.listPending().map(({ id, request: { reminderId, requestKey } }) => ({
      id,
      reminderId,
      requestKey,
      alarmTimestampMs: null,
    }));
  }

  async cancel(notificationId: string): Promise<void> {
    this.fireDueNotifications();
    this.pendingById.delete(notificationId);
  }

  async removeAllDisplayed(): Promise<void> {
    this.removedCount = this.listFiredNotifications().length;
  }

  setListener(listener: NotifierListener): void {
    this.listener = listener;
  }

  async openNotificationSettings(): Promise<void> {
    this.openedSettings.push('notifications');
  }

  async openExactAlarmSettings(): Promise<void> {
    this.openedSettings.push('exactAlarms');
  }

  listFiredNotifications(): FiredNotification[] {
    this.fireDueNotifications();
    return [...this.firedTargets.keys()];
  }

  listDisplayedNotifications(): FiredNotification[] {
    return this.listFiredNotifications().slice(this.removedCount);
  }

  /** Fires the next notification ahead of its time. Returns `undefined` when none is pending. */
  fireNextNotification(): FiredNotification | undefined {
    this.fireDueNotifications();
    const [next] = this.listPending();
    return next && this.fireNotification(next);
  }

  /** `notification` must be an object that `fireNextNotification` or `listFiredNotifications` returned. */
  pressNotification(notification: FiredNotification): void {
    const target = this.firedTargets.get(notification);
    if (target === undefined) throw new Error(`Notification was not fired by this notifier: ${notification.text}`);
    if (target !== null) this.listener?.onPressed({ ...target });
  }

  private listPending(): PendingNotification[] {
    return [...this.pendingById.values()].sort(compareByTime);
  }

  private fireDueNotifications(): void {
    const now = getLocalNow(this.deviceLocale);
    let [next] = this.listPending();
    while (next && compareByTime(next, now) <= 0) {
      this.fireNotification(next);
      [next] = this.listPending();
    }
  }

  private fireNotification(pending: PendingNotification): FiredNotification {
    const { trigger, target, text } = pending.request;
    const fired = { date: pending.date, minute: pending.minute, text };
    this.firedTargets.set(fired, target && getLatestTarget(trigger, target, fired));
    if (trigger.isWeekly) pending.date = addLocalDays(pending.date, DAYS_PER_WEEK);
    else this.pendingById.delete(pending.id);
    return fired;
  }
}
