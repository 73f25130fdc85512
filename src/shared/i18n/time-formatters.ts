import type { TFunction } from 'i18next';
import { format24HourTime, MINUTES_PER_DAY, MINUTES_PER_HOUR, type TimeRange } from '@/domain/time';

const HOURS_PER_PERIOD = 12;

export interface TimeFormatters {
  use24h: boolean;
  /** "AM" or "PM". */
  formatPeriod(minute: number): string;
  /** The bare hour number: "15" or "3". */
  formatHour(minute: number): string;
  formatTime(minute: number): string;
  formatTimeRange(range: TimeRange): string;
  /** For screen readers, which do not pronounce a dash. */
  formatSpokenRange(range: TimeRange): string;
  formatDuration(durationMin: number): string;
}

export function createTimeFormatters(t: TFunction, use24h: boolean): TimeFormatters {
  const periodNames = { am: t('time.am'), pm: t('time.pm') };
  // A grid or a sheet formats hundreds of times, so these templates are looked up once.
  const periodTemplate = t('time.withPeriod', { time: '{{time}}', period: '{{period}}' });
  const spokenTemplate = t('time.spokenRange', { start: '{{start}}', end: '{{end}}' });

  function formatPeriod(minute: number): string {
    return minute % MINUTES_PER_DAY < MINUTES_PER_DAY / 2 ? periodNames.am : periodNames.pm;
  }

  function formatHour(minute: number): string {
    const hour = Math.floor(minute / MINUTES_PER_HOUR);
    return String(use24h ? hour : hour % HOURS_PER_PERIOD || HOURS_PER_PERIOD);
  }

  function formatDigits(minute: number): string {
    return `${formatHour(minute)}:${String(minute % MINUTES_PER_HOUR).padStart(2, '0')}`;
  }

  function addPeriod(digits: string, period: string): string {
    return periodTemplate.replace('{{time}}', digits).replace('{{period}}', period);
  }

  function formatTime(minute: number): string {
    if (use24h) return format24HourTime(minute);
    return addPeriod(formatDigits(minute), formatPeriod(minute));
  }

  function formatTimeRange({ startMin, endMin }: TimeRange): string {
    const period = formatPeriod(startMin);
    const sharesPeriod = !use24h && period === formatPeriod(endMin) && endMin < MINUTES_PER_DAY;
    if (!sharesPeriod) return `${formatTime(startMin)}–${formatTime(endMin)}`;
    return addPeriod(`${formatDigits(startMin)}–${formatDigits(endMin)}`, period);
  }

  function formatSpokenRange({ startMin, endMin }: TimeRange): string {
    return spokenTemplate.replace('{{start}}', formatTime(startMin)).replace('{{end}}', formatTime(endMin));
  }

  function formatDuration(durationMin: number): string {
    const hours = Math.floor(durationMin / MINUTES_PER_HOUR);
    const minutes = durationMin % MINUTES_PER_HOUR;
    if (hours === 0) return t('time.minutes', { minutes });
    return minutes === 0 ? t('time.hours', { hours }) : t('time.hoursAndMinutes', { hours, minutes });
  }

  return { use24h, formatPeriod, formatHour, formatTime, formatTimeRange, formatSpokenRange, formatDuration };
}
