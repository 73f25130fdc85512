import { useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { findById } from '@/domain/collections';
import { addLocalDays, getWeekday, type LocalDate } from '@/domain/local-date';
import { ChildFilter } from '@/shared/components/ChildFilter';
import { useToday } from '@/shared/hooks/ClockProvider';
import { useFormatters } from '@/shared/i18n/FormattersProvider';
import type { TabScreenProps } from '@/shared/navigation';
import { MAX_CONTENT_WIDTH } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/theme-context';
import { Chip } from '@/shared/ui/Chip';
import { TabScreen } from '@/shared/ui/Screen';
import { useAppData } from '@/store/store-context';
import { DaySchedule } from './DaySchedule';
import { useReturnListener } from './use-return-listener';
import { WeekStrip } from './WeekStrip';
import { WelcomeCard } from './WelcomeCard';

function useDayHeading(date: LocalDate, today: LocalDate): { title: string; subtitle: string } {
  const { t } = useTranslation();
  const { formatDate, formatShortDate, formatWeekday } = useFormatters();
  if (date === today) return { title: t('today.today'), subtitle: formatDate(date, 'weekdayMonthDay') };
  const subtitle = formatShortDate(date, today);
  if (date === addLocalDays(today, 1)) return { title: t('today.tomorrow'), subtitle };
  if (date === addLocalDays(today, -1)) return { title: t('today.yesterday'), subtitle };
  return { title: formatWeekday(getWeekday(date), 'wide'), subtitle };
}

export function TodayScreen({ navigation, route }: TabScreenProps<'Today'>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const today = useToday();
  const children = useAppData((appData) => appData.children);
  const date = route.params?.date ?? today;
  const childId = findById(children, route.params?.childId)?.id ?? null;
  // The strip and the filter respond first; the list follows in an interruptible render.
  const listDate = useDeferredValue(date);
  const listChildId = useDeferredValue(childId);
  const highlight = useDeferredValue(route.params?.highlight);
  const heading = useDayHeading(children.length > 0 ? date : today, today);

  function selectDate(nextDate: LocalDate): void {
    navigation.setParams({ date: nextDate === today ? undefined : nextDate, highlight: undefined });
  }
  useReturnListener((leftAtMs) => {
    const isOpenedByNotification = (route.params?.highlight?.pressedAtMs ?? 0) > leftAtMs;
    if (!isOpenedByNotification) selectDate(today);
  });

  if (children.length === 0) {
    return (
      <TabScreen {...heading}>
        <WelcomeCard onAddChild={() => navigation.navigate('ChildForm')} />
      </TabScreen>
    );
  }

  const tint = { fill: colors.accentSurface, text: colors.accentText };
  return (
    <TabScreen
      {...heading}
      action={
        date !== today && <Chip role="button" label={t('today.today')} tint={tint} onPress={() => selectDate(today)} />
      }
    >
      <WeekStrip selectedDate={date} childId={childId} onSelect={selectDate} />
      <View style={styles.filter}>
        <ChildFilter
          options={children}
          selectedId={childId}
          onSelect={(id) => navigation.setParams({ childId: id ?? undefined })}
        />
      </View>
      <DaySchedule
        key={`${listDate}/${highlight?.pressedAtMs}`}
        date={listDate}
        childId={listChildId}
        highlightedBlockId={highlight?.blockId}
        onOpenBlock={(blockId) => navigation.navigate('BlockEditor', { blockId, date: listDate })}
        onOpenMenu={(blockId) => navigation.navigate('OccurrenceMenu', { blockId, date: listDate })}
        onOpenTimetables={() => navigation.navigate('Timetables')}
        onSelectDate={selectDate}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  filter: { alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH, paddingTop: 8, paddingBottom: 6 },
});
