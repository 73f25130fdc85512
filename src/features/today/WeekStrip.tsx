import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  addLocalDays,
  countDaysBetween,
  getDayOfMonth,
  getWeekday,
  getWeekStartDate,
  listWeekDates,
  type LocalDate,
} from '@/domain/local-date';
import { listBlocksOnDate } from '@/domain/occurrences';
import { DAYS_PER_WEEK } from '@/domain/weekdays';
import { useToday } from '@/shared/hooks/ClockProvider';
import { useFormatters } from '@/shared/i18n/FormattersProvider';
import { useTheme } from '@/shared/theme/theme-context';
import { NumberCell, type NumberCellVariant } from '@/shared/ui/NumberCell';
import { useAppData } from '@/store/store-context';
import { SwipePager } from './SwipePager';

interface WeekStripProps {
  selectedDate: LocalDate;
  /** Days on which this child has no class are muted. */
  childId: string | null;
  onSelect: (date: LocalDate) => void;
}

interface WeekProps extends WeekStripProps {
  firstDate: LocalDate;
  onShiftWeek: (weekOffset: number) => void;
}

function Week({ firstDate, selectedDate, childId, onSelect, onShiftWeek }: WeekProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatWeekday } = useFormatters();
  const today = useToday();
  const appData = useAppData((data) => data);
  const accessibilityActions = [
    { name: 'nextWeek', label: t('today.nextWeek') },
    { name: 'previousWeek', label: t('today.previousWeek') },
  ];

  function getVariant(date: LocalDate): NumberCellVariant {
    if (date === today) return 'highlighted';
    return listBlocksOnDate(appData, date, childId).length > 0 ? 'normal' : 'muted';
  }

  return (
    <View role="radiogroup" style={styles.week}>
      {listWeekDates(firstDate).map((date) => (
        <NumberCell
          key={date}
          text={String(getDayOfMonth(date))}
          caption={formatWeekday(getWeekday(date), 'abbreviated')}
          variant={getVariant(date)}
          isSelected={date === selectedDate}
          aria-label={formatDate(date, 'weekdayMonthDay')}
          accessibilityActions={accessibilityActions}
          onAccessibilityAction={(event) => onShiftWeek(event.nativeEvent.actionName === 'nextWeek' ? 1 : -1)}
          onPress={() => onSelect(date)}
          style={styles.day}
        />
      ))}
    </View>
  );
}

export function WeekStrip(props: WeekStripProps): ReactNode {
  const { colors } = useTheme();
  const today = useToday();
  const weekStart = useAppData((appData) => appData.settings.weekStart);
  // Week 0 is the current week.
  const currentWeekDate = getWeekStartDate(today, weekStart);
  const selectedDayIndex = countDaysBetween(currentWeekDate, props.selectedDate);
  const selectedWeekIndex = Math.floor(selectedDayIndex / DAYS_PER_WEEK);
  const getFirstDate = (weekIndex: number): LocalDate => addLocalDays(currentWeekDate, weekIndex * DAYS_PER_WEEK);
  const selectWeek = (weekIndex: number): void => props.onSelect(weekIndex === 0 ? today : getFirstDate(weekIndex));

  return (
    <View style={[styles.strip, { borderColor: colors.border }]}>
      <SwipePager
        pageIndex={selectedWeekIndex}
        onChange={selectWeek}
        renderPage={(weekIndex) => (
          <Week
            {...props}
            firstDate={getFirstDate(weekIndex)}
            onShiftWeek={(weekOffset) => selectWeek(weekIndex + weekOffset)}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { paddingBottom: 10, borderBottomWidth: 1 },
  week: { flexDirection: 'row', paddingHorizontal: '2%' },
  day: { flex: 1 },
});
