import fc from 'fast-check';
import { addLocalDays, getWeekday } from '@/domain/local-date';
import { planReminders } from '@/domain/reminders/reminder-plan';
import { getLocalNow } from '@/store/clock';
import { createChildFixture } from '@dev/fixtures/builders';
import { createFullWeekTimetable, createReminderBlock, createReminderBlocks } from '@test/support/reminder-fixtures';
import { createDevice, formatMessage, launchApp, waitForSync } from '@test/support/reminder-harness';

const blockIdArbitrary = fc.nat(9).map((index) => `term-${index}`);
const dateArbitrary = fc.nat(28).map((dayCount) => addLocalDays('2027-01-11', dayCount));
const leadArbitrary = fc.constantFrom(null, 5, 60);
const blockArbitrary = fc
  .record({
    id: blockIdArbitrary,
    childId: fc.constantFrom('mia', 'leo'),
    weekday: fc.integer({ min: 1, max: 7 }),
    time: fc.constantFrom('00:00-00:30', '14:00-15:00', '23:00-24:00'),
    reminderLeadMin: leadArbitrary,
    pickupLeadMin: leadArbitrary,
  })
  .map(createReminderBlock);
const timetableArbitrary = fc
  .oneof(
    fc.record({ isActive: fc.boolean() }),
    fc.record({ startDate: dateArbitrary }),
    fc.record({ endDate: dateArbitrary }),
    dateArbitrary.map((date) => ({
      excludedDateRanges: [{ startDate: date, endDate: addLocalDays(date, 9), label: '' }],
    })),
  )
  .map(createFullWeekTimetable);

function createOperationArbitrary(type, valueArbitrary = fc.constant(null)) {
  return fc.record({ type: fc.constant(type), value: valueArbitrary });
}

const operationArbitrary = fc.oneof(
  createOperationArbitrary('saveBlock', blockArbitrary),
  createOperationArbitrary('deleteBlock', blockIdArbitrary),
  createOperationArbitrary('deleteChild', fc.constant('leo')),
  createOperationArbitrary('saveChild', fc.record({ name: fc.constantFrom('Mia', 'Amelia') }).map(createChildFixture)),
  createOperationArbitrary('saveTimetable', timetableArbitrary),
  createOperationArbitrary('updateSettings', fc.record({ remindersEnabled: fc.boolean(), use24h: fc.boolean() })),
  createOperationArbitrary(
    'setBlocksSkipped',
    fc.record({ blockIds: fc.array(blockIdArbitrary), date: dateArbitrary, isSkipped: fc.boolean() }),
  ),
  createOperationArbitrary('setWriteFailure', fc.boolean()),
  createOperationArbitrary('setSchedulingFailure', fc.boolean()),
  createOperationArbitrary('advanceHours', fc.nat(200)),
  createOperationArbitrary('relaunch'),
);

/** Resolves to the current process. An edit does not wait for its sync, so later operations overlap that sync. */
async function applyOperation(app, { type, value }) {
  if (type === 'relaunch') return waitForSync().then(() => launchApp(app));
  if (type === 'setWriteFailure') app.storage.shouldFailWrites = value;
  else if (type === 'setSchedulingFailure') app.notifier.shouldFailScheduling = value;
  else if (type === 'advanceHours') jest.advanceTimersByTime(value * 3_600_000);
  // An edit can be refused, by validation or by a failed write.
  else await Promise.allSettled([app.actions[type](value)]);
  return app;
}

/** Returns an array that receives the pending count after each `schedule` call. */
function recordPendingCounts(notifier) {
  const pendingCounts = [];
  const schedule = notifier.schedule.bind(notifier);
  notifier.schedule = async (request) => {
    const [id, scheduled] = await Promise.all([schedule(request), notifier.listScheduled()]);
    pendingCounts.push(scheduled.length);
    return id;
  };
  return pendingCounts;
}

/** Applies `operations`, and then syncs once with no failure. */
async function runOperations(blockCount, operations) {
  const device = createDevice({ blocks: createReminderBlocks(blockCount) });
  const pendingCounts = recordPendingCounts(device.notifier);
  let app = await launchApp(device);
  for (const operation of operations) app = await applyOperation(app, operation);
  await waitForSync();
  device.storage.shouldFailWrites = false;
  device.notifier.shouldFailScheduling = false;
  await app.controller.handleForeground();
  return { ...app, pendingCounts };
}

function listSortedKeys(notifications) {
  return notifications.map(({ weekday, minute, text, date }) => [weekday, minute, text, date].join()).sort();
}

function listExpectedNotifications(appData, now) {
  return planReminders(appData, now).notifications.map(({ trigger, message }) => ({
    weekday: getWeekday(trigger.date),
    minute: trigger.minute,
    text: formatMessage(message, appData.settings.use24h),
    date: trigger.isWeekly ? undefined : trigger.date,
  }));
}

it('converges to the plan, never above 60, after random edits, relaunches and failures', async () => {
  const operationsArbitrary = fc.array(operationArbitrary, { maxLength: 30, size: 'max' });
  const property = fc.asyncProperty(fc.constantFrom(3, 59, 70), operationsArbitrary, async (blockCount, operations) => {
    const { deviceLocale, notifier, store, pendingCounts } = await runOperations(blockCount, operations);

    const { appData } = store.getState();
    const pending = notifier.scheduledNotifications;
    const pendingReminderIds = pending.filter(({ text }) => text !== 'Open Weeknest').map(({ id }) => id);
    const expectedNotifications = listExpectedNotifications(appData, getLocalNow(deviceLocale));
    expect(listSortedKeys(pending)).toEqual(listSortedKeys(expectedNotifications));
    expect(appData.blocks.flatMap((block) => block.notificationIds).sort()).toEqual(pendingReminderIds.sort());
    expect(Math.max(...pendingCounts)).toBeLessThanOrEqual(60);
  });

  await fc.assert(property, { seed: 20270111, numRuns: 100 });
});
