import notifee, { AlarmType, AndroidNotificationSetting, EventType, RepeatFrequency } from '@notifee/react-native';

const WEEK_MS = 168 * 3_600_000;

/** Gives the mocked Notifee module the behavior of its Android core. The test file must mock the module. */
export function simulateAndroidAlarms() {
  const alarmsById = new Map();
  let createdCount = 0;

  notifee.getTriggerNotifications.mockImplementation(async () => [...alarmsById.values()]);
  notifee.cancelTriggerNotification.mockImplementation(async (id) => alarmsById.delete(id));
  notifee.createTriggerNotification.mockImplementation(async (notification, trigger) => {
    const id = notification.id ?? `alarm-${++createdCount}`;
    const { android } = await notifee.getNotificationSettings();
    const isExact = trigger.alarmManager.type === AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
    const isDropped = isExact && android.alarm === AndroidNotificationSetting.DISABLED;
    if (!isDropped) alarmsById.set(id, { notification: { ...notification, id }, trigger: { ...trigger } });
    return id;
  });

  /** Displays the notification, and re-arms a weekly trigger under the same id. */
  function fireAlarm(id) {
    const { notification, trigger } = alarmsById.get(id);
    if (trigger.repeatFrequency === RepeatFrequency.WEEKLY) trigger.timestamp += WEEK_MS;
    else alarmsById.delete(id);
    return notification;
  }

  /** Fires the alarm and waits for the background handler of the latest process. */
  function deliverAlarm(id) {
    const [handleEvent] = notifee.onBackgroundEvent.mock.lastCall;
    return handleEvent({ type: EventType.DELIVERED, detail: { notification: fireAlarm(id) } });
  }

  function listAlarms() {
    return [...alarmsById].map(([id, { trigger }]) => `${id} ${new Date(trigger.timestamp).toISOString()}`);
  }

  return { fireAlarm, deliverAlarm, listAlarms };
}
