import { readAppData } from '@/store/persistence';
import { FakeDeviceLocale } from '@dev/fakes/fake-device-locale';
import { FakeStorage } from '@dev/fakes/fake-storage';
import { createAppDataFixture, createBlockFixture } from '@dev/fixtures/builders';
import { createSeededStorage, launchStore } from '@test/support/launch-store';

const JUN = { id: 'jun', name: 'Jun', colorKey: 'forest' };

describe('loadAppData', () => {
  it('writes nothing on a first launch', async () => {
    const storage = new FakeStorage();

    const { store } = await launchStore(storage);

    expect(store.getState().loadStatus).toBe('ready');
    expect(storage.writeCount).toBe(0);
  });

  it.each([
    ['US', false, 7],
    ['DE', true, 1],
    ['EG', false, 6],
  ])('in region %s defaults to use24h %s and weekStart %i', async (regionCode, use24h, weekStart) => {
    const deviceLocale = Object.assign(new FakeDeviceLocale(), { regionCode, is24HourClock: use24h });

    const { store } = await launchStore(new FakeStorage(), deviceLocale);

    expect(store.getState().appData.settings).toMatchObject({ use24h, weekStart, remindersEnabled: false });
  });

  it('reports unreadable when the read fails', async () => {
    const storage = createSeededStorage();
    storage.shouldFailReads = true;

    const { store } = await launchStore(storage);

    expect(store.getState().loadStatus).toBe('unreadable');
  });

  it('reports unreadable when one key is missing', async () => {
    const storage = createSeededStorage();
    storage.backend.removeItem('blocks');

    const { store } = await launchStore(storage);

    expect(store.getState().loadStatus).toBe('unreadable');
  });

  it('reports newerVersion when schemaVersion is 2', async () => {
    const storage = createSeededStorage();
    storage.backend.setItem('schemaVersion', '2');

    const { store } = await launchStore(storage);

    expect(store.getState().loadStatus).toBe('newerVersion');
  });

  it('reports unreadable and writes nothing when a reference dangles', async () => {
    const storage = createSeededStorage({ blocks: [createBlockFixture({ childId: 'deleted' })] });

    const { store } = await launchStore(storage);

    expect(store.getState().loadStatus).toBe('unreadable');
    expect(storage.writeCount).toBe(0);
  });

  it('loads the data on a retry after a failed read', async () => {
    const storage = Object.assign(createSeededStorage(), { shouldFailReads: true });
    const { store } = await launchStore(storage);
    storage.shouldFailReads = false;

    await store.loadAppData();

    expect(store.getState()).toMatchObject({ loadStatus: 'ready', appData: createAppDataFixture() });
  });

  it('does not read storage again once the data is loaded', async () => {
    const { store, storage } = await launchStore(createSeededStorage());
    storage.shouldFailReads = true;

    await store.loadAppData();

    expect(store.getState().loadStatus).toBe('ready');
  });
});

describe('commitUpdate', () => {
  it('stores every key on the first write', async () => {
    const storage = new FakeStorage();
    const { store, actions } = await launchStore(storage);

    await actions.saveChild(JUN);

    expect(await readAppData(storage)).toEqual(store.getState().appData);
  });

  it('writes only the changed collections, in one setMany', async () => {
    const storage = createSeededStorage({ blocks: [createBlockFixture()] });
    const { actions } = await launchStore(storage);
    const setMany = jest.spyOn(storage, 'setMany');

    await actions.deleteTimetable('term');

    expect(setMany.mock.calls).toEqual([[{ timetables: '[]', blocks: '[]' }]]);
  });

  it('does not write the collection of the previous update again', async () => {
    const { storage, actions } = await launchStore(createSeededStorage());
    await actions.saveChild(JUN);
    const setMany = jest.spyOn(storage, 'setMany');

    await actions.updateSettings({ use24h: false });

    expect(setMany.mock.calls).toEqual([[{ settings: expect.any(String) }]]);
  });

  it('rejects and keeps the previous state when the write fails', async () => {
    const storage = createSeededStorage();
    const { store, actions } = await launchStore(storage);
    storage.shouldFailWrites = true;

    await expect(actions.saveChild(JUN)).rejects.toThrow('setMany failed');

    expect(store.getState().appData).toEqual(createAppDataFixture());
  });

  it('validates a concurrent update against the result of the earlier one', async () => {
    const { actions } = await launchStore(createSeededStorage());

    const results = await Promise.allSettled([
      actions.saveBlock(createBlockFixture({ id: 'first' })),
      actions.saveBlock(createBlockFixture({ id: 'overlapping' })),
      actions.saveBlock(createBlockFixture({ id: 'later', time: '11:00-12:00' })),
    ]);

    expect(results.map((result) => result.status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  });

  it('refuses to overwrite data that failed to load', async () => {
    const storage = createSeededStorage();
    storage.backend.setItem('children', '[{"id":');
    const { actions } = await launchStore(storage);

    await expect(actions.saveChild(JUN)).rejects.toThrow('Cannot commit while loadStatus is unreadable');

    expect(storage.backend.getItem('children')).toBe('[{"id":');
  });

  it('writes nothing when the update returns its input', async () => {
    const { store, storage } = await launchStore(createSeededStorage());

    await store.commitUpdate((appData) => appData);

    expect(storage.writeCount).toBe(0);
  });

  it('increments editCount for an action', async () => {
    const { store, actions } = await launchStore(createSeededStorage());

    await actions.saveChild(JUN);

    expect(store.getState().editCount).toBe(1);
  });

  it('leaves editCount unchanged when isUserEdit is false', async () => {
    const { store } = await launchStore(createSeededStorage());

    await store.commitUpdate((appData) => ({ ...appData, blocks: [] }), { isUserEdit: false });

    expect(store.getState().editCount).toBe(0);
  });
});
