import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { enUS } from 'date-fns/locale/en-US';
import { ko } from 'date-fns/locale/ko';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';
import type { LocalDate } from '@/domain/local-date';
import type { Weekday } from '@/domain/weekdays';
import type { time } from './locales/en/common';

export interface DateFormatters {
  formatWeekday(weekday: Weekday, width: 'abbreviated' | 'wide'): string;
  formatDate(date: LocalDate, pattern: keyof typeof time.patterns): string;
  /** The month and day, with the year unless it is the year of `today`. */
  formatShortDate(date: LocalDate, today: LocalDate): string;
  formatDateRange(range: { startDate: LocalDate; endDate: LocalDate }, today: LocalDate): string;
}

export function createDateFormatters(t: TFunction, language: string): DateFormatters {
  const locale = language === 'ko' ? ko : enUS;
  const formatters: DateFormatters = {
    // date-fns numbers Sunday as 0.
    formatWeekday: (weekday, width) => locale.localize.day(weekday === 7 ? 0 : weekday, { width }),
    formatDate: (date, pattern) => format(parseISO(date), t(`time.patterns.${pattern}`), { locale }),
    formatShortDate: (date, today) =>
      formatters.formatDate(date, isSameYear(parseISO(date), parseISO(today)) ? 'monthDay' : 'yearMonthDay'),
    formatDateRange: ({ startDate, endDate }, today) => {
      const dates = startDate === endDate ? [startDate] : [startDate, endDate];
      return dates.map((date) => formatters.formatShortDate(date, today)).join(' – ');
    },
  };
  return formatters;
}
