import { parseTimeRange } from '@dev/fixtures/builders';
import { createReminderBlock } from '@test/support/reminder-fixtures';
import { createDevice, launchApp, waitForSync } from '@test/support/reminder-harness';

describe('notificationIds', () => {
  it("are the ids of the block's pending notifications", async () => {
    const { store } = await launchApp(createDevice({ blocks: [createReminderBlock({ pickupLeadMin: 5 })] }));

    expect(store.getState().appData.blocks[0].notificationIds).toEqual(['notification-1', 'notification-2']);
  });

  it('are not counted as an edit', async () => {
    const { store } = await launchApp();

    expect(store.getState().editCount).toBe(0);
  });

  it('are not written by a sync that changes nothing', async () => {
    const { controller, storage } = await launchApp();
    storage.writeCount = 0;

    await controller.handleForeground();

    expect(storage.writeCount).toBe(0);
  });

  it('do not start another sync when they are written', async () => {
    const { actions, notifier } = await launchApp();
    const listScheduled = jest.spyOn(notifier, 'listScheduled');

    await actions.setBlockRange('block', parseTimeRange('11:00-12:00'));
    await waitForSync();

    expect(listScheduled).toHaveBeenCalledTimes(1);
  });

  it('do not undo an edit that is saved during the sync', async () => {
    const { actions, notifier, store } = await launchApp(createDevice({ blocks: [] }));
    const saveNote = () => actions.saveBlock(createReminderBlock({ note: 'Bring a ruler' }));
    jest.spyOn(notifier, 'createChannel').mockImplementationOnce(saveNote);

    await actions.saveBlock(createReminderBlock());
    await waitForSync();

    expect(store.getState().appData.blocks).toMatchObject([
      { note: 'Bring a ruler', notificationIds: ['notification-1'] },
    ]);
  });

  it('are written by the next sync after a failed write', async () => {
    const device = createDevice();
    device.storage.shouldFailWrites = true;
    const { controller, store } = await launchApp(device);
    device.storage.shouldFailWrites = false;

    await controller.handleForeground();

    expect(store.getState().appData.blocks[0].notificationIds).toEqual(['notification-1']);
  });
});
