// The only module that converts between instants and local times. It takes timeZone as a parameter because Hermes
// caches the device's UTC offset until the process restarts, so Date's local fields are wrong after travel.
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { toZonedTime } from 'date-fns-tz/toZonedTime';
import { toLocalDate, type LocalDateTime } from './local-date';
import { format24HourTime, MINUTES_PER_HOUR } from './time';

export function toLocalDateTime(timestampMs: number, timeZone: string): LocalDateTime {
  const zonedDate = toZonedTime(timestampMs, timeZone);
  return { date: toLocalDate(zonedDate), minute: zonedDate.getHours() * MINUTES_PER_HOUR + zonedDate.getMinutes() };
}

export function toTimestampMs({ date, minute }: LocalDateTime, timeZone: string): number {
  return fromZonedTime(`${date}T${format24HourTime(minute)}:00`, timeZone).getTime();
}
