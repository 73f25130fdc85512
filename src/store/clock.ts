import type { LocalDateTime } from '@/domain/local-date';
import { toLocalDateTime } from '@/domain/zoned-time';
import type { DeviceLocale } from '@/services/device-services';

export function getLocalNow(deviceLocale: DeviceLocale): LocalDateTime {
  return toLocalDateTime(Date.now(), deviceLocale.getTimeZone());
}
