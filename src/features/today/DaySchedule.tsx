import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { hasReminder } from '@/domain/block-rules';
import { addLocalDays, getWeekday, type LocalDate } from '@/domain/local-date';
import {
  findNextStart,
  getOccurrenceStatus,
  listDaysOff,
  listFinishTimes,
  listOccurrences,
} from '@/domain/occurrences';
import { ChildLabel } from '@/shared/components/ChildLabel';
import { useNow } from '@/shared/hooks/ClockProvider';
import { useFormatters } from '@/shared/i18n/FormattersProvider';
import { Banner } from '@/shared/ui/Banner';
import { Button } from '@/shared/ui/Button';
import { EmptyState } from '@/shared/ui/EmptyState';
import { ScreenScrollView } from '@/shared/ui/Screen';
import { useAppData, useReminderStatus } from '@/store/store-context';
import { OccurrenceRow, useTimeColumnWidth } from './OccurrenceRow';

/** Keeps the previous row partly visible above the row that the list opens at. */
const SCROLL_MARGIN = 64;

interface DayScheduleProps {
  date: LocalDate;
  childId: string | null;
  highlightedBlockId: string | undefined;
  onOpenBlock: (blockId: string) => void;
  onOpenMenu: (blockId: string) => void;
  onOpenTimetables: () => void;
  onSelectDate: (date: LocalDate) => void;
}

/** One day's list. On mount it scrolls to the highlighted class, or else to the current or next one. */
export function DaySchedule({
  date,
  childId,
  highlightedBlockId,
  onOpenBlock,
  onOpenMenu,
  onOpenTimetables,
  onSelectDate,
}: DayScheduleProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const now = useNow();
  const appData = useAppData((data) => data);
  const isPermissionDenied = useReminderStatus((status) => status.isPermissionDenied);
  const timeColumnWidth = useTimeColumnWidth();
  const scrollViewRef = useRef<ScrollView>(null);
  const hasScrolledRef = useRef(false);

  const areRemindersOn = appData.settings.remindersEnabled && !isPermissionDenied;
  const isToday = date === now.date;
  const tomorrow = addLocalDays(now.date, 1);
  const isTomorrowOffStrip = isToday && getWeekday(tomorrow) === appData.settings.weekStart;
  const occurrences = listOccurrences(appData, date, childId);
  const nextStartMin = findNextStart(occurrences, now.minute);
  const currentOccurrence = occurrences.find(
    ({ block, isSkipped }) => isToday && !isSkipped && block.endMin > now.minute,
  );
  const scrollTargetId = highlightedBlockId ?? currentOccurrence?.block.id;

  function scrollToRow(event: LayoutChangeEvent): void {
    if (hasScrolledRef.current) return;
    hasScrolledRef.current = true;
    scrollViewRef.current?.scrollTo({ y: Math.max(0, event.nativeEvent.layout.y - SCROLL_MARGIN), animated: false });
  }

  const tomorrowButton = isTomorrowOffStrip && (
    <Button variant="text" size="small" label={t('today.seeTomorrow')} onPress={() => onSelectDate(tomorrow)} />
  );
  return (
    <ScreenScrollView ref={scrollViewRef}>
      {listDaysOff(appData, date, childId).map(({ timetable, label }) => (
        <Banner
          key={timetable.id}
          variant="dayOff"
          text={label || t('dates.dayOff')}
          detail={t('today.dayOffDetail', { timetableName: timetable.name })}
        />
      ))}
      {occurrences.length === 0 && (
        <EmptyState illustration="sleeping" title={t(isToday ? 'today.emptyToday' : 'today.emptyOtherDay')}>
          <Button variant="secondary" label={t('today.openTimetables')} onPress={onOpenTimetables} />
          {tomorrowButton}
        </EmptyState>
      )}
      {occurrences.map((occurrence) => (
        <OccurrenceRow
          key={occurrence.block.id}
          {...occurrence}
          status={getOccurrenceStatus(occurrence, now, nextStartMin)}
          hasBell={areRemindersOn && hasReminder(occurrence.block)}
          isHighlighted={occurrence.block.id === highlightedBlockId}
          onLayout={occurrence.block.id === scrollTargetId ? scrollToRow : undefined}
          onPress={onOpenBlock}
          onLongPress={onOpenMenu}
        />
      ))}
      <View style={[styles.finishTimes, { marginLeft: timeColumnWidth }]}>
        {listFinishTimes(appData.children, occurrences).map(({ child, endMin }) => (
          <ChildLabel
            key={child.id}
            child={child}
            caption={t('today.childFinishes', { name: child.name, time: formatTime(endMin) })}
          />
        ))}
      </View>
      {occurrences.length > 0 && tomorrowButton}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  finishTimes: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 16, rowGap: 4, marginTop: 2 },
});
