import { createFirstLaunchData } from '@/store/app-store';
import { createChildFixture, createSubjectFixture, parseTimeRange } from '@dev/fixtures/builders';
import {
  createFullWeekTimetable,
  createReminderBlock,
  createReminderBlocks,
  createReminderData,
} from '@test/support/reminder-fixtures';
import { createDevice, launchApp, setLocalTime, waitForSync } from '@test/support/reminder-harness';

function listScheduledIds({ notifier }) {
  return notifier.scheduledNotifications.map(({ id }) => id);
}

function replaceData({ store }, appData) {
  return store.commitUpdate(() => appData, { isReplacement: true });
}

describe('acceptance checks', () => {
  it('fires 10 minutes before a block that is saved 20 minutes ahead', async () => {
    const { actions, notifier } = await launchApp(createDevice({ time: '2027-01-12 08:40', blocks: [] }));
    await actions.saveBlock(createReminderBlock());

    await jest.advanceTimersByTimeAsync(10 * 60_000);

    expect(notifier.listFiredNotifications()).toEqual([
      { date: '2027-01-12', minute: 530, text: 'Math for Mia at 09:00' },
    ]);
  });

  it('does not fire after the block is deleted', async () => {
    const { actions, notifier } = await launchApp(createDevice({ time: '2027-01-12 08:40' }));
    await actions.deleteBlock('block');

    await jest.advanceTimersByTimeAsync(20 * 60_000);

    expect(notifier.listFiredNotifications()).toEqual([]);
  });
});

describe('after a change of the data', () => {
  it.each([
    ['a new lead', (actions) => actions.saveBlock(createReminderBlock({ reminderLeadMin: 30 })), { minute: 510 }],
    ['a new weekday', (actions) => actions.saveBlock(createReminderBlock({ weekday: 4 })), { weekday: 4 }],
    ['a drag', (actions) => actions.setBlockRange('block', parseTimeRange('11:00-12:00')), { minute: 650 }],
    [
      'a renamed child',
      (actions) => actions.saveChild(createChildFixture({ name: 'Amelia' })),
      { text: 'Math for Amelia at 09:00' },
    ],
    [
      'a renamed subject',
      (actions) => actions.saveSubject(createSubjectFixture({ name: 'Algebra' })),
      { text: 'Algebra for Mia at 09:00' },
    ],
    [
      'a new time format',
      (actions) => actions.updateSettings({ use24h: false }),
      { text: 'Math for Mia at 09:00 (12-hour)' },
    ],
  ])('reschedules for %s', async (_, applyChange, expectedNotification) => {
    const { actions, notifier } = await launchApp();

    await applyChange(actions);
    await waitForSync();

    expect(notifier.scheduledNotifications).toMatchObject([expectedNotification]);
  });

  it.each([
    ['the reminder is turned off', (actions) => actions.saveBlock(createReminderBlock({ reminderLeadMin: null }))],
    ['the child is deleted', (actions) => actions.deleteChild('mia')],
    ['the subject is deleted', (actions) => actions.deleteSubject('math')],
    ['the timetable is deleted', (actions) => actions.deleteTimetable('term')],
    ['the timetable is deactivated', (actions) => actions.saveTimetable(createFullWeekTimetable({ isActive: false }))],
    ['the master switch is turned off', (actions) => actions.updateSettings({ remindersEnabled: false })],
  ])('cancels the notification when %s', async (_, applyChange) => {
    const { actions, notifier } = await launchApp();

    await applyChange(actions);
    await waitForSync();

    expect(notifier.scheduledNotifications).toEqual([]);
  });

  it('schedules when the timetable is activated', async () => {
    const { actions, notifier } = await launchApp(createDevice({ term: { isActive: false } }));

    await actions.saveTimetable(createFullWeekTimetable());
    await waitForSync();

    expect(notifier.scheduledNotifications).toEqual([
      { id: 'notification-1', weekday: 2, minute: 530, text: 'Math for Mia at 09:00' },
    ]);
  });

  it('schedules again when a deletion is undone', async () => {
    const app = await launchApp();
    const [deletedBlock] = app.store.getState().appData.blocks;
    await app.actions.deleteBlock('block');
    await waitForSync();

    await app.actions.saveBlock(deletedBlock);
    await waitForSync();

    expect(listScheduledIds(app)).toEqual(['notification-2']);
  });

  it('schedules a pickup reminder beside the class reminder', async () => {
    const { actions, notifier } = await launchApp();

    await actions.saveBlock(createReminderBlock({ pickupLeadMin: 15 }));
    await waitForSync();

    expect(notifier.scheduledNotifications).toMatchObject([
      { minute: 530, text: 'Math for Mia at 09:00' },
      { minute: 585, text: 'Pick up Mia from Math at 10:00' },
    ]);
  });

  it('leaves one notification, at the last position, after ten moves that are quicker than scheduling', async () => {
    const { actions, notifier } = await launchApp();
    jest.spyOn(notifier, 'createChannel').mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 50)));

    for (let startMin = 550; startMin <= 640; startMin += 10) {
      await actions.setBlockRange('block', { startMin, endMin: startMin + 60 });
      await jest.advanceTimersByTimeAsync(20);
    }
    await jest.runAllTimersAsync();

    expect(notifier.scheduledNotifications).toMatchObject([{ minute: 630, text: 'Math for Mia at 10:40' }]);
  });

  it('replaces only the trigger that changed', async () => {
    const app = await launchApp(createDevice({ blocks: createReminderBlocks(3) }));

    await app.actions.setBlockRange('term-1', parseTimeRange('11:00-12:00'));
    await waitForSync();

    expect(listScheduledIds(app)).toEqual(['notification-1', 'notification-4', 'notification-3']);
  });

  it("rebuilds the notifications of a restored backup that has another phone's ids", async () => {
    const app = await launchApp();
    const blocks = [createReminderBlock({ id: 'restored', weekday: 5, notificationIds: ['other-phone'] })];

    await replaceData(app, createReminderData({ blocks }));
    await waitForSync();

    expect(app.notifier.scheduledNotifications).toMatchObject([{ id: 'notification-2', weekday: 5 }]);
    expect(app.store.getState().appData.blocks[0].notificationIds).toEqual(['notification-2']);
  });

  it('leaves no pending or displayed notification after all data is deleted', async () => {
    const app = await launchApp();
    setLocalTime(app, '2027-01-12 09:00');

    await replaceData(app, createFirstLaunchData(app.deviceLocale));
    await waitForSync();

    expect(app.notifier.scheduledNotifications).toEqual([]);
    expect(app.notifier.listDisplayedNotifications()).toEqual([]);
  });

  it('keeps a displayed notification when the master switch is turned off', async () => {
    const app = await launchApp();
    setLocalTime(app, '2027-01-12 09:00');

    await app.actions.updateSettings({ remindersEnabled: false });
    await waitForSync();

    expect(app.notifier.listDisplayedNotifications()).toHaveLength(1);
  });
});
