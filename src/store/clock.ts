import type { LocalDate, LocalDateTime } from '@/domain/local-date';
import { toLocalDateTime } from '@/domain/zoned-time';
import type { DeviceLocale } from '@/services/device-services';

export function getLocalNow(deviceLocale: DeviceLocale): LocalDateTime {
  return toLocalDateTime(Date.now(), deviceLocale.getTimeZone());
}

/** The device's calendar date at `timestamp`, an ISO 8601 instant. */
export function getLocalDateAt(timestamp: string, deviceLocale: DeviceLocale): LocalDate {
  return toLocalDateTime(Date.parse(timestamp), deviceLocale.getTimeZone()).date;
}
