import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  addLocalDays,
  getDayOfMonth,
  getMonthStartDate,
  getWeekStartDate,
  listWeekDates,
  type LocalDate,
} from '@/domain/local-date';
import { DAYS_PER_WEEK, sortWeekdays, WEEKDAYS } from '@/domain/weekdays';
import { useToday } from '@/shared/hooks/ClockProvider';
import { useFormatters } from '@/shared/i18n/FormattersProvider';
import { MIN_TOUCH_SIZE } from '@/shared/theme/metrics';
import { IconButton } from '@/shared/ui/IconButton';
import { NumberCell, type NumberCellVariant } from '@/shared/ui/NumberCell';
import { Text } from '@/shared/ui/Text';
import { useAppData } from '@/store/store-context';

/** The most weeks that a month can span. A constant height keeps the month buttons under the finger. */
const WEEK_COUNT = 6;

export const DATE_FIELDS = ['startDate', 'endDate'] as const;
export type DateField = (typeof DATE_FIELDS)[number];

interface MonthCalendarProps {
  range: Record<DateField, LocalDate | null>;
  /** The end of `range` whose month is shown first. */
  field: DateField;
  onSelect: (date: LocalDate) => void;
}

export function MonthCalendar({ range, field, onSelect }: MonthCalendarProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatWeekday } = useFormatters();
  const today = useToday();
  const weekStart = useAppData((appData) => appData.settings.weekStart);
  const { startDate, endDate } = range;
  const [monthDate, setMonthDate] = useState(() => getMonthStartDate(range[field] ?? startDate ?? today));
  const firstDate = getWeekStartDate(monthDate, weekStart);
  const weeks = Array.from({ length: WEEK_COUNT }, (_, index) =>
    listWeekDates(addLocalDays(firstDate, index * DAYS_PER_WEEK)),
  );

  function getVariant(date: LocalDate): NumberCellVariant {
    if (date === startDate || date === endDate) return 'highlighted';
    if (startDate !== null && endDate !== null && startDate < date && date < endDate) return 'highlighted';
    return date === today ? 'accent' : 'normal';
  }

  return (
    <View style={styles.calendar}>
      <View style={styles.row}>
        <IconButton
          icon="chevronLeft"
          label={t('dates.previousMonth')}
          onPress={() => setMonthDate(getMonthStartDate(monthDate, -1))}
        />
        <Text role="heading" aria-live="polite" variant="button" style={styles.centered}>
          {formatDate(monthDate, 'yearMonth')}
        </Text>
        <IconButton
          icon="chevronRight"
          label={t('dates.nextMonth')}
          onPress={() => setMonthDate(getMonthStartDate(monthDate, 1))}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {sortWeekdays(WEEKDAYS, weekStart).map((weekday) => (
          <Text key={weekday} variant="caption" color="textSecondary" isScaleCapped style={styles.centered}>
            {formatWeekday(weekday, 'abbreviated')}
          </Text>
        ))}
      </View>
      {weeks.map((dates, weekIndex) => (
        <View key={weekIndex} style={styles.row}>
          {dates.map((date) =>
            getMonthStartDate(date) === monthDate ? (
              <NumberCell
                key={date}
                text={String(getDayOfMonth(date))}
                aria-label={formatDate(date, 'yearMonthDay')}
                variant={getVariant(date)}
                isSelected={range[field] !== null && (date === startDate || date === endDate)}
                onPress={() => onSelect(date)}
                style={styles.cell}
              />
            ) : (
              <View key={date} style={styles.cell} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { marginHorizontal: -14 },
  row: { flexDirection: 'row', alignItems: 'center' },
  centered: { flex: 1, textAlign: 'center' },
  cell: { flex: 1, minHeight: MIN_TOUCH_SIZE },
});
