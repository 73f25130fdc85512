import { createStore, type StoreApi } from 'zustand/vanilla';
import { setNotificationIds } from '@/domain/reminders/notification-ids';
import type { ReminderTarget } from '@/domain/reminders/reminder-trigger';
import type { AppData } from '@/domain/schemas';
import { updateSettings } from '@/domain/settings';
import type { AppStore } from '@/store/app-store';
import { createTaskQueue } from '@/store/task-queue';
import { syncReminders, type SyncServices } from './reminder-sync';

export interface ReminderStatus {
  /** False until the app has asked for permission. */
  isPermissionDenied: boolean;
  areExactAlarmsDenied: boolean;
  /** Greater than `scheduledCount` exactly when the limit on pending notifications leaves reminders out. */
  requestedCount: number;
  scheduledCount: number;
  /** Whether the last sync failed to schedule a notification. */
  hasSchedulingError: boolean;
  /** The occurrence of the last pressed notification. Its block may have been deleted. */
  pressedReminder: ReminderTarget | null;
}

export interface ReminderController {
  status: StoreApi<ReminderStatus>;
  /** Re-reads the permissions and syncs. The first call recreates every trigger once the data is loaded. */
  handleForeground(): Promise<void>;
  /** Asks for permission if needed, and turns reminders on when it is granted. Rejects when the write fails. */
  enableReminders(): Promise<void>;
  clearPressedReminder(): void;
}

interface ReminderControllerOptions extends SyncServices {
  store: AppStore;
}

const INITIAL_STATUS: ReminderStatus = {
  isPermissionDenied: false,
  areExactAlarmsDenied: false,
  requestedCount: 0,
  scheduledCount: 0,
  hasSchedulingError: false,
  pressedReminder: null,
};

/** Call once, at bundle load: a background event renders nothing. */
export function createReminderController({ store, ...services }: ReminderControllerOptions): ReminderController {
  const { notifier } = services;
  const status = createStore(() => INITIAL_STATUS);
  const enqueueTask = createTaskQueue();
  const staleIds = new Set<string>();
  let hasBeenShown = false;
  let hasInvalidatedTriggers = false;
  let queuedSync: Promise<void> | null = null;
  let lastWrittenData: AppData | null = null;

  /** Android lists triggers from a database, which keeps them after a force stop has removed their alarms. */
  async function invalidateTriggers(): Promise<void> {
    for (const { id } of await notifier.listScheduled()) staleIds.add(id);
    hasInvalidatedTriggers = true;
  }

  async function writeNotificationIds(idsByBlockId: Map<string, string[]>): Promise<void> {
    const applyIds = (appData: AppData): AppData => {
      lastWrittenData = setNotificationIds(appData, idsByBlockId);
      return lastWrittenData;
    };
    try {
      await store.commitUpdate(applyIds, { isUserEdit: false });
    } catch {
      // The notifications are correct. The next sync reads their ids from the notifier and repeats this write.
    }
  }

  /** Resolves to false when a notification could not be scheduled. */
  async function applyPlan(): Promise<boolean> {
    const [permission, isExact] = await Promise.all([notifier.getPermission(), notifier.canScheduleExactAlarms()]);
    if (hasBeenShown && !hasInvalidatedTriggers) await invalidateTriggers();
    const { appData } = store.getState();
    const isPermissionDenied = permission === 'denied' && appData.settings.notificationPermissionRequested;
    status.setState({ isPermissionDenied, areExactAlarmsDenied: !isExact });

    const input = { appData, isPermissionGranted: permission === 'granted', isExact, staleIds };
    const { plan, idsByBlockId, hasSchedulingError } = await syncReminders(services, input);
    status.setState({ requestedCount: plan.requestedCount, scheduledCount: plan.scheduledCount });
    await writeNotificationIds(idsByBlockId);
    return !hasSchedulingError;
  }

  async function runSync(): Promise<void> {
    if (store.getState().loadStatus === 'loading') await store.loadAppData();
    queuedSync = null;
    if (store.getState().loadStatus !== 'ready') return;
    const hasSucceeded = await applyPlan().catch(() => false);
    status.setState({ hasSchedulingError: !hasSucceeded });
  }

  /** Syncs run one at a time. Requests that arrive before a sync has started share it. */
  function requestSync(): Promise<void> {
    queuedSync ??= enqueueTask(runSync);
    return queuedSync;
  }

  function handleForeground(): Promise<void> {
    hasBeenShown = true;
    return requestSync();
  }

  function handleDelivery(notificationId: string): Promise<void> {
    // Android repeats a weekly trigger every 168 hours, which is an hour off after a daylight-saving change.
    staleIds.add(notificationId);
    return requestSync();
  }

  async function enableReminders(): Promise<void> {
    const { notificationPermissionRequested } = store.getState().appData.settings;
    const isGranted = notificationPermissionRequested && (await notifier.getPermission()) === 'granted';
    const permission = isGranted ? 'granted' : await notifier.requestPermission();
    const changes = permission === 'granted' ? { remindersEnabled: true } : {};
    await store.commitUpdate((data) => updateSettings(data, { ...changes, notificationPermissionRequested: true }));
    status.setState({ isPermissionDenied: permission === 'denied' });
  }

  store.subscribe(({ appData }) => {
    if (appData !== lastWrittenData) void requestSync();
  });
  notifier.setListener({
    onDelivered: handleDelivery,
    onPressed: (pressedReminder) => status.setState({ pressedReminder }),
  });

  return {
    status,
    handleForeground,
    enableReminders,
    clearPressedReminder: () => status.setState({ pressedReminder: null }),
  };
}
