import { parseBackup, serializeBackup } from '@/domain/backup';
import { readRawData, writeAppData } from '@/store/persistence';
import { FakeStorage } from '@dev/fakes/fake-storage';
import { createAppDataFixture, createBlockFixture } from '@dev/fixtures/builders';
import { createSeededStorage, launchStore } from '@test/support/launch-store';
import { createChildrenOfSize, createDataWithBlocks } from '@test/support/oversized-data';

function launchWithBlocks(blockCount, blockOverrides) {
  return launchStore(createSeededStorage(createDataWithBlocks(blockCount, blockOverrides)));
}

describe('the block limit', () => {
  it('accepts block 2,000', async () => {
    const { store, actions } = await launchWithBlocks(1999);

    await actions.saveBlock(createBlockFixture());

    expect(store.getState().appData.blocks).toHaveLength(2000);
  });

  it('rejects block 2,001 with BLOCK_LIMIT', async () => {
    const { actions } = await launchWithBlocks(2000);

    await expect(actions.saveBlock(createBlockFixture())).rejects.toMatchObject({ code: 'BLOCK_LIMIT' });
  });

  it('writes no part of a duplicated timetable that exceeds it', async () => {
    const { storage, actions } = await launchWithBlocks(1990);

    await expect(actions.duplicateTimetable({ sourceId: 'archive-0', nameSuffix: ' 2' })).rejects.toThrow(
      'BLOCK_LIMIT',
    );

    expect(storage.writeCount).toBe(0);
  });
});

describe('the size limit of a key', () => {
  it('accepts 1,500,000 bytes', async () => {
    const storage = new FakeStorage();

    await writeAppData(storage, createAppDataFixture({ children: createChildrenOfSize(1_500_000) }), null);

    expect(storage.backend.getItem('children')).toHaveLength(1_500_000);
  });

  it.each([
    ['1,500,001 bytes', createAppDataFixture({ children: createChildrenOfSize(1_500_001) })],
    ['1.7 MB of UTF-8 in 0.9 million characters', createDataWithBlocks(2000, { note: '가'.repeat(200) })],
  ])('rejects %s with STORAGE_LIMIT and writes no key', async (_, appData) => {
    const storage = new FakeStorage();

    await expect(writeAppData(storage, appData, null)).rejects.toMatchObject({ code: 'STORAGE_LIMIT' });

    expect(storage.writeCount).toBe(0);
  });

  it('admits the backup of 2,000 blocks that nearly reach it', async () => {
    const appData = createDataWithBlocks(2000, { note: '가'.repeat(160) });
    const json = serializeBackup({ appData, exportedAt: '2027-01-10T12:00:00.000Z' });
    const { store, actions } = await launchStore(new FakeStorage());

    await actions.restoreBackup(parseBackup(new Uint8Array(Buffer.from(json))));

    expect(store.getState().appData.blocks).toHaveLength(2000);
  });
});

describe('stored data above both limits', () => {
  it.each([
    ['deleteBlock', 'block-0', 2199],
    ['deleteTimetable', 'archive-0', 2130],
    ['deleteChild', 'leo', 2200],
    ['deleteSubject', 'art', 2200],
    ['deleteAllData', undefined, 0],
  ])('allows %s(%p), which leaves %i blocks', async (actionName, id, expectedCount) => {
    const { store, actions } = await launchWithBlocks(2200, { note: '가'.repeat(200) });

    await actions[actionName](id);

    expect(store.getState().appData.blocks).toHaveLength(expectedCount);
  });
});

describe('readRawData', () => {
  it('keeps a value that is not JSON as its stored string', async () => {
    const storage = createSeededStorage();
    storage.backend.setItem('children', '[{"id":');

    expect(JSON.parse(await readRawData(storage))).toMatchObject({ schemaVersion: '1', children: '[{"id":' });
  });

  it('returns the other keys when the first read fails', async () => {
    const storage = createSeededStorage();
    jest.spyOn(storage, 'getMany').mockRejectedValueOnce(new Error('Row too big to fit into CursorWindow'));

    const rawData = JSON.parse(await readRawData(storage));

    expect(Object.keys(rawData)).toEqual(['children', 'subjects', 'timetables', 'blocks', 'settings']);
  });

  it('rejects when every read fails', async () => {
    const storage = Object.assign(createSeededStorage(), { shouldFailReads: true });

    await expect(readRawData(storage)).rejects.toThrow('No readable key');
  });
});
