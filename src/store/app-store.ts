import { v4 as createId } from 'uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createEmptyAppData } from '@/domain/app-data';
import type { AppData } from '@/domain/schemas';
import { createDefaultSettings } from '@/domain/settings';
import type { UpdateContext } from '@/domain/update-context';
import { hasValidationCode } from '@/domain/validation-error';
import type { DeviceLocale, KeyValueStorage } from '@/services/device-services';
import { getLocalNow } from './clock';
import { readAppData, writeAppData } from './persistence';
import { createTaskQueue } from './task-queue';

export type LoadStatus = 'loading' | 'ready' | 'unreadable' | 'newerVersion';

interface AppState {
  loadStatus: LoadStatus;
  /** Equal to storage while `loadStatus` is `ready`, and empty otherwise. */
  appData: AppData;
  /** The number of updates that the user has made since launch. */
  editCount: number;
}

type DataUpdate = (appData: AppData, context: UpdateContext) => AppData;

interface CommitOptions {
  /** False for the app's own bookkeeping, which does not count in `editCount`. */
  isUserEdit?: boolean;
  /** True for an update that replaces everything. No other update may overwrite data that failed to load. */
  isReplacement?: boolean;
}

export interface AppStore extends Pick<StoreApi<AppState>, 'getState' | 'getInitialState' | 'subscribe'> {
  /** Reads storage unless the data is loaded already. A failure is reported in `loadStatus`. */
  loadAppData(): Promise<void>;
  /** The only write path: applies `update` after all earlier ones, writes the result, and then publishes it. */
  commitUpdate(update: DataUpdate, options?: CommitOptions): Promise<void>;
}

export interface StoreServices {
  storage: KeyValueStorage;
  deviceLocale: DeviceLocale;
}

export function createFirstLaunchData(deviceLocale: DeviceLocale): AppData {
  return createEmptyAppData(createDefaultSettings(deviceLocale.getRegionCode(), deviceLocale.uses24HourClock()));
}

export function createUpdateContext(deviceLocale: DeviceLocale): UpdateContext {
  return { timestamp: new Date().toISOString(), today: getLocalNow(deviceLocale).date, createId };
}

export function createAppStore({ storage, deviceLocale }: StoreServices): AppStore {
  const { getState, getInitialState, setState, subscribe } = createStore<AppState>(() => ({
    loadStatus: 'loading',
    appData: createFirstLaunchData(deviceLocale),
    editCount: 0,
  }));
  const enqueueTask = createTaskQueue();
  // Null until storage holds valid data, so that the first write stores every key.
  let storedData: AppData | null = null;

  async function loadAppData(): Promise<void> {
    if (getState().loadStatus === 'ready') return;
    try {
      storedData = await readAppData(storage);
    } catch (error) {
      setState({ loadStatus: hasValidationCode(error, 'NEWER_VERSION') ? 'newerVersion' : 'unreadable' });
      return;
    }
    setState({ loadStatus: 'ready', appData: storedData ?? getState().appData });
  }

  async function commitUpdate(
    update: DataUpdate,
    { isUserEdit = true, isReplacement = false }: CommitOptions = {},
  ): Promise<void> {
    const { loadStatus, appData, editCount } = getState();
    if (loadStatus !== 'ready' && !isReplacement) throw new Error(`Cannot commit while loadStatus is ${loadStatus}`);
    const nextData = update(appData, createUpdateContext(deviceLocale));
    if (nextData === appData) return;
    await writeAppData(storage, nextData, storedData);
    storedData = nextData;
    setState({ loadStatus: 'ready', appData: nextData, editCount: isUserEdit ? editCount + 1 : editCount });
  }

  return {
    getState,
    getInitialState,
    subscribe,
    loadAppData: () => enqueueTask(loadAppData),
    commitUpdate: (update, options) => enqueueTask(() => commitUpdate(update, options)),
  };
}
