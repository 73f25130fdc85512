import notifee, { EventType, type Event, type Notification } from '@notifee/react-native';
import { getLatestTarget } from '@/domain/reminders/reminder-trigger';
import { toLocalDateTime } from '@/domain/zoned-time';
import type { DeviceLocale } from '@/services/device-services';
import type { Notifier, NotifierListener } from '@/services/notifier';
import { decodePayload } from './notifier-payload';

/** Registers Notifee's event handlers, and returns the function that sets their listener. */
export function registerEventHandlers(deviceLocale: DeviceLocale): Notifier['setListener'] {
  let listener: NotifierListener | undefined;
  let lastPressKey: string | undefined;

  function handlePress(notification: Notification): void {
    const payload = decodePayload(notification);
    if (!listener || !payload?.target) return;
    const now = toLocalDateTime(Date.now(), deviceLocale.getTimeZone());
    const target = getLatestTarget(payload.trigger, payload.target, now);
    // A cold start reports one press both as an event and as the initial notification. The date is part of the key
    // because a weekly trigger keeps its id on iOS.
    const pressKey = `${notification.id}/${target.date}`;
    if (pressKey === lastPressKey) return;
    lastPressKey = pressKey;
    listener.onPressed(target);
  }

  async function handleEvent({ type, detail: { notification } }: Event): Promise<void> {
    if (!notification?.id) return;
    if (type === EventType.PRESS) handlePress(notification);
    if (type === EventType.DELIVERED) await listener?.onDelivered(notification.id);
  }

  async function reportInitialPress(): Promise<void> {
    const initialNotification = await notifee.getInitialNotification();
    if (initialNotification) handlePress(initialNotification.notification);
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);

  return (nextListener) => {
    listener = nextListener;
    void reportInitialPress();
  };
}
