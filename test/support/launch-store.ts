import { createActions } from '@/store/actions';
import { createAppStore } from '@/store/app-store';
import { FakeDeviceLocale } from '@dev/fakes/fake-device-locale';
import { FakeStorage } from '@dev/fakes/fake-storage';
import { createAppDataFixture } from '@dev/fixtures/builders';

export function createSeededStorage(overrides = {}) {
  const storage = new FakeStorage();
  storage.seedAppData(createAppDataFixture(overrides));
  return storage;
}

/** Creates a store over `storage` and loads it, as a launch does. */
export async function launchStore(storage, deviceLocale = new FakeDeviceLocale()) {
  const store = createAppStore({ storage, deviceLocale });
  await store.loadAppData();
  return { store, storage, actions: createActions(store, deviceLocale) };
}
