import notifee, { AndroidNotificationSetting, AuthorizationStatus } from '@notifee/react-native';
import { Platform } from 'react-native';
import { createNativeNotifier } from '@/services/native/notifier';
import { simulateAndroidAlarms } from '@test/support/reminder-android-alarms';
import { createReminderBlock, createReminderBlocks } from '@test/support/reminder-fixtures';
import { createDevice, setLocalTime, startProcess, waitForSync } from '@test/support/reminder-harness';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const SIBLING_BLOCKS = [createReminderBlock(), createReminderBlock({ id: 'sibling', childId: 'leo' })];

let alarms;

function setAlarmSetting(alarm) {
  const settings = { authorizationStatus: AuthorizationStatus.AUTHORIZED, android: { alarm } };
  notifee.getNotificationSettings.mockResolvedValue(settings);
}

function startNativeProcess(device) {
  return startProcess({ ...device, notifier: createNativeNotifier(device.deviceLocale) });
}

/** Shows the app once, and then starts a process at `time` that renders nothing. */
async function startHeadlessProcess(device, time) {
  await startNativeProcess(device).controller.handleForeground();
  setLocalTime(device, time);
  return startNativeProcess(device);
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  notifee.getInitialNotification.mockResolvedValue(null);
  setAlarmSetting(AndroidNotificationSetting.ENABLED);
  alarms = simulateAndroidAlarms();
});

describe('a delivery in the background', () => {
  it('keeps Monday 15:50 in Europe/Berlin across 2027-03-28, under a new id', async () => {
    const blocks = [createReminderBlock({ weekday: 1, time: '16:00-17:00' })];
    const device = createDevice({ timeZone: 'Europe/Berlin', time: '2027-03-20 12:00', blocks });
    await startHeadlessProcess(device, '2027-03-22 15:50');

    await alarms.deliverAlarm('alarm-1');

    expect(alarms.listAlarms()).toEqual(['alarm-2 2027-03-29T13:50:00.000Z']);
  });

  it('stores the new id', async () => {
    const { store } = await startHeadlessProcess(createDevice(), '2027-01-12 08:50');

    await alarms.deliverAlarm('alarm-1');

    expect(store.getState().appData.blocks[0].notificationIds).toEqual(['alarm-2']);
  });

  it('does not recreate the other triggers', async () => {
    await startHeadlessProcess(createDevice({ blocks: createReminderBlocks(2) }), '2027-01-11 08:50');

    await alarms.deliverAlarm('alarm-1');

    expect(alarms.listAlarms()).toEqual(['alarm-2 2027-01-12T08:50:00.000Z', 'alarm-3 2027-01-18T08:50:00.000Z']);
  });

  it('cancels the weekly trigger and the notice after the last class of the term', async () => {
    await startHeadlessProcess(createDevice({ term: { endDate: '2027-01-15' } }), '2027-01-12 08:50');

    await alarms.deliverAlarm('alarm-1');

    expect(alarms.listAlarms()).toEqual([]);
  });

  it('leaves the re-armed trigger when the data is unreadable', async () => {
    const { storage } = await startHeadlessProcess(createDevice(), '2027-01-12 08:50');
    storage.shouldFailReads = true;

    await alarms.deliverAlarm('alarm-1');

    expect(alarms.listAlarms()).toEqual(['alarm-1 2027-01-19T08:50:00.000Z']);
  });
});

describe("a sibling's trigger that is due but not delivered", () => {
  it.each([
    ['it is weekly', {}],
    ['it is the last of the term', { term: { endDate: '2027-01-12' } }],
    ['it is a one-time trigger', { time: '2027-01-01 12:00', term: { startDate: '2027-01-11' } }],
    [
      'there are more than 60 reminders',
      {
        time: '2027-01-12 07:00',
        blocks: [...SIBLING_BLOCKS, ...createReminderBlocks(100).filter(({ weekday }) => weekday !== 2)],
      },
    ],
  ])('survives the sync when %s', async (_, deviceOptions) => {
    await startHeadlessProcess(createDevice({ blocks: SIBLING_BLOCKS, ...deviceOptions }), '2027-01-12 08:52');

    await alarms.deliverAlarm('alarm-1');

    expect(alarms.listAlarms()).toContain('alarm-2 2027-01-12T08:50:00.000Z');
  });

  it('gets no second trigger before its own delivery', async () => {
    await startHeadlessProcess(createDevice({ blocks: SIBLING_BLOCKS }), '2027-01-12 08:52');

    await alarms.deliverAlarm('alarm-1');

    expect(alarms.listAlarms()).toEqual(['alarm-2 2027-01-12T08:50:00.000Z', 'alarm-3 2027-01-19T08:50:00.000Z']);
  });

  it('is replaced when it is delivered during the sync', async () => {
    await startHeadlessProcess(createDevice({ blocks: SIBLING_BLOCKS }), '2027-01-12 08:52');
    notifee.createChannel.mockImplementationOnce(async () => void alarms.deliverAlarm('alarm-2'));

    await alarms.deliverAlarm('alarm-1');
    await waitForSync();

    expect(alarms.listAlarms()).toEqual(['alarm-3 2027-01-19T08:50:00.000Z', 'alarm-4 2027-01-19T08:50:00.000Z']);
  });

  it('is canceled when its class is skipped', async () => {
    const { actions } = await startHeadlessProcess(createDevice({ blocks: SIBLING_BLOCKS }), '2027-01-12 08:52');
    await alarms.deliverAlarm('alarm-1');

    await actions.setBlocksSkipped({ blockIds: ['sibling'], date: '2027-01-12', isSkipped: true });
    await waitForSync();

    expect(alarms.listAlarms()).not.toContain('alarm-2 2027-01-12T08:50:00.000Z');
  });

  it('is canceled when its block is deleted', async () => {
    const { actions } = await startHeadlessProcess(createDevice({ blocks: SIBLING_BLOCKS }), '2027-01-12 08:52');
    await alarms.deliverAlarm('alarm-1');

    await actions.deleteBlock('sibling');
    await waitForSync();

    expect(alarms.listAlarms()).toEqual(['alarm-3 2027-01-19T08:50:00.000Z']);
  });
});

describe('showing the app', () => {
  it('recreates every trigger in a process that a delivery started', async () => {
    const device = createDevice({ blocks: createReminderBlocks(2) });
    const { controller } = await startHeadlessProcess(device, '2027-01-11 08:50');
    await alarms.deliverAlarm('alarm-1');

    await controller.handleForeground();

    expect(alarms.listAlarms()).toEqual(['alarm-4 2027-01-12T08:50:00.000Z', 'alarm-5 2027-01-18T08:50:00.000Z']);
  });

  it('replaces a trigger whose delivery was not reported within an hour', async () => {
    const app = startNativeProcess(createDevice());
    await app.controller.handleForeground();
    alarms.fireAlarm('alarm-1');
    setLocalTime(app, '2027-01-12 09:50');

    await app.controller.handleForeground();

    expect(alarms.listAlarms()).toEqual(['alarm-2 2027-01-19T08:50:00.000Z']);
  });

  it('sets an alarm when exact alarms are denied', async () => {
    setAlarmSetting(AndroidNotificationSetting.DISABLED);

    await startNativeProcess(createDevice()).controller.handleForeground();

    expect(alarms.listAlarms()).toEqual(['alarm-1 2027-01-12T08:50:00.000Z']);
  });
});
