import type { NotificationRequest, ScheduledNotification } from '@/services/notifier';

/** Android delivers an inexact alarm within an hour of its time. */
const DELIVERY_TIMEOUT_MS = 60 * 60 * 1000;

/** A pending notification and the request that it satisfies. */
export interface FulfilledRequest {
  id: string;
  request: NotificationRequest;
}

interface NotificationDiff {
  fulfilledRequests: FulfilledRequest[];
  missingRequests: NotificationRequest[];
}

/** True when the alarm's time has passed. */
export function isDue({ alarmTimestampMs }: ScheduledNotification, nowMs: number): boolean {
  return alarmTimestampMs !== null && alarmTimestampMs <= nowMs;
}

/** True when the alarm has been due for so long that it, or its delivery event, was lost. */
export function hasTimedOut(notification: ScheduledNotification, nowMs: number): boolean {
  return isDue(notification, nowMs - DELIVERY_TIMEOUT_MS);
}

/** Pairs each of `requests` with at most one of `notifications`. */
export function diffNotifications(
  requests: NotificationRequest[],
  notifications: ScheduledNotification[],
  nowMs: number,
): NotificationDiff {
  const idsByRequestKey = new Map(notifications.map(({ requestKey, id }) => [requestKey, id]));
  // A firing in the past cannot be scheduled again, so a due notification is kept even when its requestKey differs.
  const dueNotifications = notifications.filter((notification) => isDue(notification, nowMs));
  const dueIdsByReminderId = new Map(dueNotifications.map(({ reminderId, id }) => [reminderId, id]));

  const diff: NotificationDiff = { fulfilledRequests: [], missingRequests: [] };
  for (const request of requests) {
    const dueId = request.trigger.isWeekly ? dueIdsByReminderId.get(request.reminderId) : undefined;
    const id = dueId ?? idsByRequestKey.get(request.requestKey);
    if (id === undefined) diff.missingRequests.push(request);
    else diff.fulfilledRequests.push({ id, request });
  }
  return diff;
}
