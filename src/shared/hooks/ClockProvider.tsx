import { millisecondsInMinute } from 'date-fns/constants';
import { createContext, useEffect, useState, type ReactNode } from 'react';
import type { LocalDate, LocalDateTime } from '@/domain/local-date';
import { useServices } from '@/services/services-context';
import { useRequiredContext } from '@/services/use-required-context';
import { getLocalNow } from '@/store/clock';
import { useAppStateListener } from './use-app-state-listener';

const NowContext = createContext<LocalDateTime | null>(null);
const TodayContext = createContext<LocalDate | null>(null);

/** Changes at the start of each minute and when the app returns to the foreground. */
export function useNow(): LocalDateTime {
  return useRequiredContext(NowContext, 'ClockProvider');
}

/** Changes only with the date. */
export function useToday(): LocalDate {
  return useRequiredContext(TodayContext, 'ClockProvider');
}

export function ClockProvider({ children }: { children: ReactNode }): ReactNode {
  const { deviceLocale } = useServices();
  const [now, setNow] = useState(() => getLocalNow(deviceLocale));

  useAppStateListener('active', () => setNow(getLocalNow(deviceLocale)));
  useEffect(() => {
    const delayMs = millisecondsInMinute - (Date.now() % millisecondsInMinute);
    const timer = setTimeout(() => setNow(getLocalNow(deviceLocale)), delayMs);
    return () => clearTimeout(timer);
  }, [deviceLocale, now]);

  return (
    <TodayContext value={now.date}>
      <NowContext value={now}>{children}</NowContext>
    </TodayContext>
  );
}
