import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  RepeatFrequency,
  TriggerType,
  type NotificationSettings,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { addLocalDays } from '@/domain/local-date';
import type { ReminderTrigger } from '@/domain/reminders/reminder-trigger';
import { DAYS_PER_WEEK } from '@/domain/weekdays';
import { toTimestampMs } from '@/domain/zoned-time';
import type { DeviceLocale } from '@/services/device-services';
import type { NotificationPermission, NotificationRequest, Notifier, ScheduledNotification } from '@/services/notifier';
import { registerEventHandlers } from './notifier-events';
import { decodePayload, encodePayload } from './notifier-payload';

const CHANNEL_ID = 'reminders';

async function toPermission({ authorizationStatus }: NotificationSettings): Promise<NotificationPermission> {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  if (authorizationStatus === AuthorizationStatus.DENIED) return 'denied';
  // Android can block the channel while the app itself stays authorized.
  return (await notifee.isChannelBlocked(CHANNEL_ID)) ? 'denied' : 'granted';
}

async function canScheduleExactAlarms(): Promise<boolean> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

async function createChannel(name: string): Promise<void> {
  await notifee.createChannel({ id: CHANNEL_ID, name, importance: AndroidImportance.HIGH, sound: 'default' });
}

/** Notifee throws for a timestamp at or before now, and the first firing can pass while a sync is running. */
function getNextTimestampMs({ date, minute, isWeekly }: ReminderTrigger, timeZone: string): number {
  const timestampMs = toTimestampMs({ date, minute }, timeZone);
  if (!isWeekly || timestampMs > Date.now()) return timestampMs;
  return toTimestampMs({ date: addLocalDays(date, DAYS_PER_WEEK), minute }, timeZone);
}

async function scheduleNotification(request: NotificationRequest, timeZone: string): Promise<string> {
  const { reminderId, requestKey, trigger, text, target, isExact } = request;
  const timestampMs = getNextTimestampMs(trigger, timeZone);
  return notifee.createTriggerNotification(
    // Without an id, Notifee generates one. Android re-arms a delivered id, so reusing it would race with that.
    {
      body: text,
      data: encodePayload({ reminderId, requestKey, trigger, target, timestampMs }),
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        pressAction: { id: 'default' },
        // Android 7 has no channels, and reads these two from the notification.
        importance: AndroidImportance.HIGH,
        sound: 'default',
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: timestampMs,
      repeatFrequency: trigger.isWeekly ? RepeatFrequency.WEEKLY : RepeatFrequency.NONE,
      // The default, WorkManager, is inexact. An exact alarm without its permission is dropped with no error.
      alarmManager: { type: isExact ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE : AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

async function listScheduled(): Promise<ScheduledNotification[]> {
  return (await notifee.getTriggerNotifications()).map(({ notification }) => {
    // Without a payload the keys are empty and match no request, so the sync cancels the notification.
    const { reminderId = '', requestKey = '', timestampMs = null } = decodePayload(notification) ?? {};
    const alarmTimestampMs = Platform.OS === 'android' ? timestampMs : null;
    return { id: notification.id ?? '', reminderId, requestKey, alarmTimestampMs };
  });
}

function openNotificationSettings(): Promise<void> {
  // Notifee's call does nothing on iOS.
  return Platform.OS === 'ios' ? Linking.openSettings() : notifee.openNotificationSettings();
}

/** Call once, at bundle load, because it registers the background event handler. */
export function createNativeNotifier(deviceLocale: DeviceLocale): Notifier {
  return {
    getPermission: async () => toPermission(await notifee.getNotificationSettings()),
    requestPermission: async () => toPermission(await notifee.requestPermission()),
    canScheduleExactAlarms,
    createChannel,
    schedule: (request) => scheduleNotification(request, deviceLocale.getTimeZone()),
    listScheduled,
    cancel: (notificationId) => notifee.cancelTriggerNotification(notificationId),
    removeAllDisplayed: () => notifee.cancelDisplayedNotifications(),
    setListener: registerEventHandlers(deviceLocale),
    openNotificationSettings,
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
  };
}
