import notifee from '@notifee/react-native';
import { createNativeNotifier } from '@/services/native/notifier';
import { createDevice } from './reminder-harness';

/** The adapter on Monday, 2027-01-11, in Europe/Berlin. The test file must mock the Notifee module. */
export function createBerlinNotifier() {
  jest.clearAllMocks();
  return createNativeNotifier(createDevice({ timeZone: 'Europe/Berlin' }).deviceLocale);
}

/** Schedules a weekly request for Tuesday 08:50, and resolves to what Notifee would store for it. */
export async function scheduleRequest(notifier, overrides = {}) {
  await notifier.schedule({
    reminderId: 'reminder',
    requestKey: 'key',
    trigger: { date: '2027-01-12', minute: 530, isWeekly: true },
    text: 'Math for Mia at 09:00',
    target: { blockId: 'block', date: '2027-01-12' },
    isExact: true,
    ...overrides,
  });
  const [notification, trigger] = notifee.createTriggerNotification.mock.lastCall;
  return { notification: { id: 'notification', ...notification }, trigger };
}
