import { createDevice, launchApp, waitForSync } from '@test/support/reminder-harness';

const NEVER_ASKED = { remindersEnabled: false, notificationPermissionRequested: false };

function launchWithPermissions(notifierSwitches, settings = {}) {
  const device = createDevice({ settings });
  Object.assign(device.notifier, notifierSwitches);
  return launchApp(device);
}

describe('enableReminders', () => {
  it('turns reminders on and records the request when permission is granted', async () => {
    const { controller, store } = await launchWithPermissions({}, NEVER_ASKED);

    await controller.enableReminders();

    const { settings } = store.getState().appData;
    expect(settings).toMatchObject({ remindersEnabled: true, notificationPermissionRequested: true });
  });

  it('leaves reminders off and records the request when permission is denied', async () => {
    const { controller, store } = await launchWithPermissions({ isPermissionDenied: true }, NEVER_ASKED);

    await controller.enableReminders();

    const { settings } = store.getState().appData;
    expect(settings).toMatchObject({ remindersEnabled: false, notificationPermissionRequested: true });
  });

  it('reports a denial before it resolves', async () => {
    const { controller } = await launchWithPermissions({ isPermissionDenied: true }, NEVER_ASKED);

    await controller.enableReminders();

    expect(controller.status.getState().isPermissionDenied).toBe(true);
  });

  it('schedules the existing reminders', async () => {
    const { controller, notifier } = await launchWithPermissions({}, { remindersEnabled: false });

    await controller.enableReminders();
    await waitForSync();

    expect(notifier.scheduledNotifications).toMatchObject([{ text: 'Math for Mia at 09:00' }]);
  });

  it('asks only once when permission is granted', async () => {
    const { controller, notifier } = await launchWithPermissions({}, NEVER_ASKED);

    await controller.enableReminders();
    await controller.enableReminders();

    expect(notifier.permissionRequestCount).toBe(1);
  });

  it('rejects when the write fails', async () => {
    const { controller, storage } = await launchWithPermissions({}, NEVER_ASKED);
    storage.shouldFailWrites = true;

    await expect(controller.enableReminders()).rejects.toThrow('setMany failed');
  });
});

describe('notification permission', () => {
  it('is not requested at launch', async () => {
    const { notifier } = await launchWithPermissions({}, { notificationPermissionRequested: false });

    expect(notifier.permissionRequestCount).toBe(0);
  });

  it('does not count as denied before the first request', async () => {
    const { controller } = await launchWithPermissions({ isPermissionDenied: true }, NEVER_ASKED);

    expect(controller.status.getState().isPermissionDenied).toBe(false);
  });

  it('is reported and cancels the notifications on the foreground after it is revoked', async () => {
    const { controller, notifier } = await launchApp();
    notifier.isPermissionDenied = true;

    await controller.handleForeground();

    expect(controller.status.getState().isPermissionDenied).toBe(true);
    expect(notifier.scheduledNotifications).toEqual([]);
  });

  it('recovers on the foreground after it is granted in the system settings', async () => {
    const { controller, notifier } = await launchWithPermissions({ isPermissionDenied: true });
    notifier.isPermissionDenied = false;

    await controller.handleForeground();

    expect(controller.status.getState().isPermissionDenied).toBe(false);
    expect(notifier.scheduledNotifications).toHaveLength(1);
  });
});

describe('with exact alarms denied', () => {
  it('still schedules the reminder', async () => {
    const { notifier } = await launchWithPermissions({ areExactAlarmsDenied: true });

    expect(notifier.scheduledNotifications).toHaveLength(1);
  });

  it('reports areExactAlarmsDenied', async () => {
    const { controller } = await launchWithPermissions({ areExactAlarmsDenied: true });

    expect(controller.status.getState()).toMatchObject({ isPermissionDenied: false, areExactAlarmsDenied: true });
  });

  it('reschedules with exact alarms once they are allowed', async () => {
    const { controller, notifier } = await launchWithPermissions({ areExactAlarmsDenied: true });
    notifier.areExactAlarmsDenied = false;
    const schedule = jest.spyOn(notifier, 'schedule');

    await controller.handleForeground();

    expect(schedule.mock.calls).toMatchObject([[{ isExact: true }]]);
  });
});
