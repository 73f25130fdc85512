import { parseTimeRange } from '@dev/fixtures/builders';
import { createReminderBlock, createReminderBlocks } from '@test/support/reminder-fixtures';
import { createDevice, launchApp, setLocalTime, waitForSync } from '@test/support/reminder-harness';

describe('handleForeground', () => {
  it('recreates every trigger on the first call of a process', async () => {
    const firstLaunch = await launchApp();

    const { notifier } = await launchApp(firstLaunch);

    expect(notifier.scheduledNotifications).toMatchObject([{ id: 'notification-2' }]);
  });

  it('keeps an unchanged weekly trigger on a call three weeks later', async () => {
    const app = await launchApp();
    setLocalTime(app, '2027-02-01 07:00');

    await app.controller.handleForeground();

    expect(app.notifier.scheduledNotifications).toMatchObject([{ id: 'notification-1' }]);
  });

  it('replaces the trigger after a change of time zone', async () => {
    const { controller, deviceLocale, notifier } = await launchApp();
    deviceLocale.timeZone = 'Asia/Seoul';

    await controller.handleForeground();

    expect(notifier.scheduledNotifications).toMatchObject([{ id: 'notification-2', weekday: 2, minute: 530 }]);
  });

  it('leaves the notifications alone when the data is unreadable', async () => {
    const firstLaunch = await launchApp();
    firstLaunch.storage.shouldFailReads = true;

    const { notifier } = await launchApp(firstLaunch);

    expect(notifier.scheduledNotifications).toMatchObject([{ id: 'notification-1' }]);
  });

  it('recreates every trigger once a retry has loaded the data', async () => {
    const firstLaunch = await launchApp();
    firstLaunch.storage.shouldFailReads = true;
    const { notifier, storage, store } = await launchApp(firstLaunch);
    storage.shouldFailReads = false;

    await store.loadAppData();
    await waitForSync();

    expect(notifier.scheduledNotifications).toMatchObject([{ id: 'notification-2' }]);
  });

  it('names the channel with getChannelName', async () => {
    const { notifier } = await launchApp();

    expect(notifier.channelName).toBe('Reminders');
  });
});

describe('with 101 reminders after two relaunches', () => {
  async function launchThreeTimes() {
    const device = createDevice({ blocks: createReminderBlocks(101) });
    await launchApp(device);
    await launchApp(device);
    return launchApp(device);
  }

  it('has 60 pending notifications', async () => {
    const { notifier } = await launchThreeTimes();

    expect(notifier.scheduledNotifications).toHaveLength(60);
  });

  it('keeps the soonest, up to Wednesday 11:40', async () => {
    const { notifier } = await launchThreeTimes();

    expect(notifier.scheduledNotifications.at(-1)).toMatchObject({ weekday: 3, minute: 700 });
  });

  it('reports both counts', async () => {
    const { controller } = await launchThreeTimes();

    expect(controller.status.getState()).toMatchObject({ requestedCount: 101, scheduledCount: 59 });
  });

  it('schedules the omitted reminders on a later foreground', async () => {
    const app = await launchThreeTimes();
    setLocalTime(app, '2027-01-13 11:45');

    await app.controller.handleForeground();

    expect(app.notifier.scheduledNotifications[0]).toMatchObject({ weekday: 3, minute: 710 });
  });
});

describe('after a scheduling error', () => {
  async function moveBlockWithError(methodName) {
    const app = await launchApp();
    const failingMethod = jest.spyOn(app.notifier, methodName).mockRejectedValue(new Error(`${methodName} failed`));
    await app.actions.setBlockRange('block', parseTimeRange('11:00-12:00'));
    await waitForSync();
    return { ...app, failingMethod };
  }

  it.each(['schedule', 'createChannel'])('in %s leaves the block saved with empty ids', async (methodName) => {
    const { store } = await moveBlockWithError(methodName);

    expect(store.getState().appData.blocks).toMatchObject([{ startMin: 660, notificationIds: [] }]);
  });

  it.each(['schedule', 'createChannel', 'cancel', 'listScheduled', 'getPermission'])(
    'in %s sets hasSchedulingError',
    async (methodName) => {
      const { controller } = await moveBlockWithError(methodName);

      expect(controller.status.getState().hasSchedulingError).toBe(true);
    },
  );

  it.each(['schedule', 'cancel'])('in %s retries at the next sync', async (methodName) => {
    const { controller, failingMethod, notifier } = await moveBlockWithError(methodName);
    failingMethod.mockRestore();

    await controller.handleForeground();

    expect(notifier.scheduledNotifications).toMatchObject([{ minute: 650 }]);
  });

  it('resets hasSchedulingError after a clean sync', async () => {
    const { controller, failingMethod } = await moveBlockWithError('schedule');
    failingMethod.mockRestore();

    await controller.handleForeground();

    expect(controller.status.getState().hasSchedulingError).toBe(false);
  });

  it('still schedules the other reminders', async () => {
    const device = createDevice({ blocks: createReminderBlocks(3) });
    jest.spyOn(device.notifier, 'schedule').mockRejectedValueOnce(new Error('schedule failed'));

    await launchApp(device);

    expect(device.notifier.scheduledNotifications).toMatchObject([{ weekday: 2 }, { weekday: 3 }]);
  });
});

describe('pressedReminder', () => {
  it('has the date of the class when the lead crosses midnight', async () => {
    const blocks = [createReminderBlock({ weekday: 1, time: '00:30-01:30', reminderLeadMin: 60 })];
    const { controller, notifier } = await launchApp(createDevice({ blocks }));

    notifier.pressNotification(notifier.fireNextNotification());

    expect(controller.status.getState().pressedReminder).toEqual({ blockId: 'block', date: '2027-01-18' });
  });

  it('has the date of the second week for the second firing', async () => {
    const { controller, notifier } = await launchApp();
    notifier.fireNextNotification();

    notifier.pressNotification(notifier.fireNextNotification());

    expect(controller.status.getState().pressedReminder).toEqual({ blockId: 'block', date: '2027-01-19' });
  });

  it('is null after clearPressedReminder', async () => {
    const { controller, notifier } = await launchApp();
    notifier.pressNotification(notifier.fireNextNotification());

    controller.clearPressedReminder();

    expect(controller.status.getState().pressedReminder).toBeNull();
  });
});
