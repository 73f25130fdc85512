import type { ReminderTarget, ReminderTrigger } from '@/domain/reminders/reminder-trigger';

/** Before the first request, iOS reports `undetermined` and Android 13+ reports `denied`. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface NotificationRequest {
  reminderId: string;
  /** Equal for two requests exactly when one pending notification satisfies both. */
  requestKey: string;
  trigger: ReminderTrigger;
  text: string;
  /** The occurrence of the first firing; `null` when a press only opens the app. */
  target: ReminderTarget | null;
  /** Must be false while `canScheduleExactAlarms` resolves to false. */
  isExact: boolean;
}

export interface ScheduledNotification extends Pick<NotificationRequest, 'reminderId' | 'requestKey'> {
  id: string;
  /** On Android, the instant of the first firing. `null` on iOS, which fires by local time and is never late. */
  alarmTimestampMs: number | null;
}

export interface NotifierListener {
  /** A background task stays alive until the promise settles. iOS reports deliveries in the foreground only. */
  onDelivered(notificationId: string): Promise<void>;
  /** Called once for each press on a notification that has a target. */
  onPressed(target: ReminderTarget): void;
}

export interface Notifier {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt, if the system still allows one. */
  requestPermission(): Promise<NotificationPermission>;
  canScheduleExactAlarms(): Promise<boolean>;
  /** Creates or renames the Android channel, which `schedule` requires. */
  createChannel(name: string): Promise<void>;
  /** Resolves to a new notification id. */
  schedule(request: NotificationRequest): Promise<string>;
  listScheduled(): Promise<ScheduledNotification[]>;
  /** Cancels future firings. A notification that is already displayed stays. */
  cancel(notificationId: string): Promise<void>;
  removeAllDisplayed(): Promise<void>;
  /** Replaces the previous listener. */
  setListener(listener: NotifierListener): void;
  openNotificationSettings(): Promise<void>;
  openExactAlarmSettings(): Promise<void>;
}
