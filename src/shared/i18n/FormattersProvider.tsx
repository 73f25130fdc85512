import type { TFunction } from 'i18next';
import { createContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TimeRange } from '@/domain/time';
import type { Weekday } from '@/domain/weekdays';
import { useRequiredContext } from '@/services/use-required-context';
import { useAppData } from '@/store/store-context';
import { createDateFormatters, type DateFormatters } from './date-formatters';
import { createTimeFormatters, type TimeFormatters } from './time-formatters';

export interface Formatters extends TimeFormatters, DateFormatters {
  /** For components that a list mounts many times. `useTranslation` copies the i18n instance on each mount. */
  t: TFunction;
  formatDayAndTime(slot: TimeRange & { weekday: Weekday }, weekdayWidth: 'abbreviated' | 'wide'): string;
}

const FormattersContext = createContext<Formatters | null>(null);

export function useFormatters(): Formatters {
  return useRequiredContext(FormattersContext, 'FormattersProvider');
}

export function FormattersProvider({ children }: { children: ReactNode }): ReactNode {
  const { t, i18n } = useTranslation();
  const use24h = useAppData((appData) => appData.settings.use24h);
  const timeFormatters = createTimeFormatters(t, use24h);
  const dateFormatters = createDateFormatters(t, i18n.language);
  const formatters: Formatters = {
    t,
    ...timeFormatters,
    ...dateFormatters,
    formatDayAndTime: (slot, weekdayWidth) =>
      `${dateFormatters.formatWeekday(slot.weekday, weekdayWidth)} ${timeFormatters.formatTimeRange(slot)}`,
  };
  return <FormattersContext value={formatters}>{children}</FormattersContext>;
}
