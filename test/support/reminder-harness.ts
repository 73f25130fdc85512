import { format24HourTime } from '@/domain/time';
import { toTimestampMs } from '@/domain/zoned-time';
import { createActions } from '@/store/actions';
import { createAppStore } from '@/store/app-store';
import { createReminderController } from '@/store/reminders/reminder-controller';
import { FakeDeviceLocale } from '@dev/fakes/fake-device-locale';
import { FakeNotifier } from '@dev/fakes/fake-notifier';
import { FakeStorage } from '@dev/fakes/fake-storage';
import { createReminderData, formatDateTime, parseDateTime } from './reminder-fixtures';

export function formatMessage(message, use24h) {
  if (message.type === 'openApp') return 'Open Weeknest';
  const { type, subjectName, childName, minute } = message;
  const time = format24HourTime(minute) + (use24h ? '' : ' (12-hour)');
  return type === 'class'
    ? `${subjectName} for ${childName} at ${time}`
    : `Pick up ${childName} from ${subjectName} at ${time}`;
}

/** Sets the clock to `YYYY-MM-DD HH:mm` in the device's time zone. */
export function setLocalTime({ deviceLocale }, time) {
  jest.setSystemTime(toTimestampMs(parseDateTime(time), deviceLocale.timeZone));
}

/** Turns on fake timers and returns the services that outlast a process. The default `time` is a Monday. */
export function createDevice({ time = '2027-01-11 07:00', timeZone = 'UTC', ...dataOverrides } = {}) {
  const deviceLocale = Object.assign(new FakeDeviceLocale(), { timeZone });
  const device = { deviceLocale, storage: new FakeStorage(), notifier: new FakeNotifier(deviceLocale) };
  device.storage.seedAppData(createReminderData(dataOverrides));
  jest.useFakeTimers();
  setLocalTime(device, time);
  return device;
}

/** Does what the entry file does at bundle load. Nothing is loaded or shown yet. */
export function startProcess({ deviceLocale, storage, notifier }) {
  const store = createAppStore({ storage, deviceLocale });
  const getChannelName = () => 'Reminders';
  const createMessageFormatter = (use24h) => (message) => formatMessage(message, use24h);
  const controller = createReminderController({
    store,
    notifier,
    deviceLocale,
    createMessageFormatter,
    getChannelName,
  });
  return { deviceLocale, storage, notifier, store, controller, actions: createActions(store, deviceLocale) };
}

/** Starts a process and shows the app. `device` can be an earlier result, for a relaunch. */
export async function launchApp(device = createDevice()) {
  const app = startProcess(device);
  await app.controller.handleForeground();
  return app;
}

/** The fakes use no timers, so every sync has finished once the pending promises have settled. */
export function waitForSync() {
  return jest.advanceTimersByTimeAsync(0);
}

export function listFiringTimes({ notifier }) {
  return notifier.listFiredNotifications().map(formatDateTime);
}
