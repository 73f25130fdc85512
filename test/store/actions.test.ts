import { readAppData } from '@/store/persistence';
import {
  createAppDataFixture,
  createBlockFixture,
  createSettingsFixture,
  createTimetableFixture,
} from '@dev/fixtures/builders';
import { createSeededStorage, launchStore } from '@test/support/launch-store';

const BLOCKS = [createBlockFixture()];
const BACKUP = { appData: createAppDataFixture({ blocks: BLOCKS }), exportedAt: '2027-01-10T12:00:00.000Z' };

function launchWithValue(key, json) {
  const storage = createSeededStorage();
  storage.backend.setItem(key, json);
  return launchStore(storage);
}

describe('saveBlockForm', () => {
  it('stores the wider day with shouldWidenDayRange', async () => {
    const { storage, actions } = await launchStore(createSeededStorage());
    const values = createBlockFixture({ time: '07:00-08:00', weekdays: [2], newSubjectName: null, newChildName: null });

    await actions.saveBlockForm(values, { shouldWidenDayRange: true });

    expect((await readAppData(storage)).timetables[0].dayStartMin).toBe(420);
  });

  it('stores neither the inline subject nor Monday when Tuesday overlaps', async () => {
    const { storage, actions } = await launchStore(createSeededStorage({ blocks: BLOCKS }));
    const values = createBlockFixture({ id: 'piano', weekdays: [1, 2], newSubjectName: 'Piano', newChildName: null });

    await expect(actions.saveBlockForm(values)).rejects.toMatchObject({ code: 'OVERLAP' });

    expect(await readAppData(storage)).toEqual(createAppDataFixture({ blocks: BLOCKS }));
  });
});

describe('saveTimetable', () => {
  it('deletes the blocks of a removed weekday with isConfirmed', async () => {
    const { storage, actions } = await launchStore(createSeededStorage({ blocks: BLOCKS }));

    await actions.saveTimetable(createTimetableFixture({ weekdays: [1] }), { isConfirmed: true });

    expect((await readAppData(storage)).blocks).toEqual([]);
  });
});

describe('setBlockRange', () => {
  it('stores one block at the last position after ten concurrent moves', async () => {
    const { storage, actions } = await launchStore(createSeededStorage({ blocks: BLOCKS }));
    const ranges = Array.from({ length: 10 }, (_, index) => ({ startMin: 550 + index * 10, endMin: 610 + index * 10 }));

    await Promise.all(ranges.map((range) => actions.setBlockRange('block', range)));

    expect((await readAppData(storage)).blocks).toEqual([createBlockFixture({ time: '10:40-11:40' })]);
  });
});

describe('restoreBackup', () => {
  it('writes every collection in one transaction', async () => {
    const { storage, actions } = await launchStore(createSeededStorage());

    await actions.restoreBackup(BACKUP);

    expect(storage.writeCount).toBe(1);
  });

  it.each([
    ['blocks', '[{"id":'],
    ['schemaVersion', '2'],
  ])('replaces data that failed to load because %s is %s', async (key, json) => {
    const { store, storage, actions } = await launchWithValue(key, json);

    await actions.restoreBackup(BACKUP);

    expect(store.getState().loadStatus).toBe('ready');
    expect((await readAppData(storage)).blocks).toEqual(BLOCKS);
  });
});

describe('deleteAllData', () => {
  it('resets everything but notificationPermissionRequested', async () => {
    const settings = createSettingsFixture({
      remindersEnabled: true,
      notificationPermissionRequested: true,
      weekStart: 7,
    });
    const { storage, actions } = await launchStore(createSeededStorage({ blocks: BLOCKS, settings }));

    await actions.deleteAllData();

    expect(await readAppData(storage)).toEqual({
      children: [],
      subjects: [],
      timetables: [],
      blocks: [],
      settings: createSettingsFixture({ onboarded: false, notificationPermissionRequested: true }),
    });
  });

  it('replaces data that failed to load', async () => {
    const { storage, actions } = await launchWithValue('children', '[{"id":');

    await actions.deleteAllData();

    expect((await readAppData(storage)).children).toEqual([]);
  });
});
