import type { ReminderMessage } from '@/domain/reminders/reminder-message';
import { EMPTY_PLAN, planReminders, type ReminderPlan } from '@/domain/reminders/reminder-plan';
import type { AppData } from '@/domain/schemas';
import { toLocalDateTime } from '@/domain/zoned-time';
import type { DeviceLocale } from '@/services/device-services';
import type { NotificationRequest, Notifier } from '@/services/notifier';
import { diffNotifications, hasTimedOut, isDue, type FulfilledRequest } from './notification-diff';

export interface SyncServices {
  notifier: Notifier;
  deviceLocale: DeviceLocale;
  /** Returns a formatter in the current language. */
  createMessageFormatter(use24h: boolean): (message: ReminderMessage) => string;
  getChannelName(): string;
}

interface SyncInput {
  appData: AppData;
  isPermissionGranted: boolean;
  isExact: boolean;
  /** Notifications to replace under a new id even when they match the plan. */
  staleIds: ReadonlySet<string>;
}

interface SyncResult {
  plan: ReminderPlan;
  idsByBlockId: Map<string, string[]>;
  hasSchedulingError: boolean;
}

function createRequests(
  services: SyncServices,
  { appData, isExact }: SyncInput,
  plan: ReminderPlan,
): NotificationRequest[] {
  const timeZone = services.deviceLocale.getTimeZone();
  const formatMessage = services.createMessageFormatter(appData.settings.use24h);
  return plan.notifications.map(({ reminderId, trigger, message, target }) => {
    const text = formatMessage(message);
    const requestKey = [reminderId, trigger.isWeekly ? 'weekly' : trigger.date, timeZone, isExact, text].join('|');
    return { reminderId, requestKey, trigger, text, target, isExact };
  });
}

/** Resolves to those of `requests` that were scheduled. Rejects only when the channel cannot be created. */
async function scheduleRequests(services: SyncServices, requests: NotificationRequest[]): Promise<FulfilledRequest[]> {
  if (requests.length === 0) return [];
  await services.notifier.createChannel(services.getChannelName());
  const results = await Promise.allSettled(
    requests.map(async (request) => ({ id: await services.notifier.schedule(request), request })),
  );
  return results.flatMap((result) => (result.status === 'fulfilled' ? [result.value] : []));
}

function groupIdsByBlockId(fulfilledRequests: FulfilledRequest[]): Map<string, string[]> {
  const idsByBlockId = new Map<string, string[]>();
  for (const { id, request } of fulfilledRequests) {
    const blockId = request.target?.blockId;
    if (blockId !== undefined) idsByBlockId.set(blockId, [...(idsByBlockId.get(blockId) ?? []), id]);
  }
  return idsByBlockId;
}

/** Applies the plan to the pending notifications. Calls must not overlap. Rejects when listing or canceling fails. */
export async function syncReminders(services: SyncServices, input: SyncInput): Promise<SyncResult> {
  const { notifier, deviceLocale } = services;
  const scheduled = await notifier.listScheduled();
  const nowMs = Date.now();
  const reusable = scheduled.filter((entry) => !input.staleIds.has(entry.id) && !hasTimedOut(entry, nowMs));
  const dueReminderIds = reusable.filter((entry) => isDue(entry, nowMs)).map((entry) => entry.reminderId);

  const now = toLocalDateTime(nowMs, deviceLocale.getTimeZone());
  const plan = input.isPermissionGranted ? planReminders(input.appData, now, dueReminderIds) : EMPTY_PLAN;
  const requests = createRequests(services, input, plan);
  const { fulfilledRequests, missingRequests } = diffNotifications(requests, reusable, nowMs);

  // Canceling first keeps the pending count within the limit throughout.
  const keptIds = new Set(fulfilledRequests.map(({ id }) => id));
  await Promise.all(scheduled.filter(({ id }) => !keptIds.has(id)).map(({ id }) => notifier.cancel(id)));
  // Displayed notifications contain children's names, so they must not outlast "Delete all data".
  if (input.appData.children.length === 0) await notifier.removeAllDisplayed();
  const newRequests = await scheduleRequests(services, missingRequests).catch(() => []);

  return {
    plan,
    idsByBlockId: groupIdsByBlockId([...fulfilledRequests, ...newRequests]),
    hasSchedulingError: newRequests.length < missingRequests.length,
  };
}
