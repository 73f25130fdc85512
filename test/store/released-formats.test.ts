// These fixtures are what version 1 wrote on users' phones. Never edit them: a new format gets new fixtures.
import { parseBackup } from '@/domain/backup';
import { FakeStorage } from '@dev/fakes/fake-storage';
import BACKUP_V1 from '@test/fixtures/backup-v1.json';
import STORAGE_V1 from '@test/fixtures/storage-v1.json';
import { launchStore } from '@test/support/launch-store';

describe.each(['children', 'subjects', 'timetables', 'blocks', 'settings'])('version 1 %s', (key) => {
  it('load from storage with every field', async () => {
    const storage = new FakeStorage();
    await storage.setMany(STORAGE_V1);

    const { store } = await launchStore(storage);

    expect(store.getState().appData[key]).toMatchObject(JSON.parse(STORAGE_V1[key]));
  });

  it('load from a backup with every field', () => {
    const { appData } = parseBackup(new Uint8Array(Buffer.from(JSON.stringify(BACKUP_V1))));

    expect(appData[key]).toMatchObject(BACKUP_V1[key]);
  });
});
