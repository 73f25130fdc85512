import type { Notification } from '@notifee/react-native';
import * as z from 'zod';

const payloadSchema = z.object({
  reminderId: z.string(),
  requestKey: z.string(),
  trigger: z.object({ date: z.iso.date(), minute: z.int(), isWeekly: z.boolean() }),
  target: z.object({ blockId: z.string(), date: z.iso.date() }).nullable(),
  timestampMs: z.number(),
});

/** What a notification carries in `data`, so that a later process can identify it. */
type NotificationPayload = z.output<typeof payloadSchema>;

export function encodePayload(payload: NotificationPayload): Notification['data'] {
  return { payload: JSON.stringify(payload) };
}

/** Returns `undefined` when `data` has another format: a pending notification survives an app update. */
export function decodePayload({ data }: Notification): NotificationPayload | undefined {
  try {
    return payloadSchema.parse(JSON.parse(String(data?.payload)));
  } catch {
    return undefined;
  }
}
