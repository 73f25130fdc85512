import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getWeekday } from '@/domain/local-date';
import type { Weekday } from '@/domain/weekdays';
import { useToday } from '@/shared/hooks/ClockProvider';
import { useFormatters } from '@/shared/i18n/FormattersProvider';
import { MIN_TOUCH_SIZE } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/theme-context';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import { GUTTER_WIDTH, type Column } from './grid-geometry';

interface WeekdayHeaderProps {
  columns: Column[];
  widenedWeekday: Weekday | null;
  onWiden: (weekday: Weekday | null) => void;
}

export function WeekdayHeader({ columns, widenedWeekday, onWiden }: WeekdayHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatters();
  const { colors } = useTheme();
  const currentWeekday = getWeekday(useToday());
  return (
    <View style={[styles.header, { borderColor: colors.border }]}>
      {columns.map(({ weekday, width }) => {
        const isWidened = weekday === widenedWeekday;
        const isToday = weekday === currentWeekday;
        return (
          <Touchable
            key={weekday}
            aria-label={formatWeekday(weekday, 'wide')}
            aria-expanded={isWidened}
            accessibilityHint={t('grid.widenDayHint')}
            onPress={() => onWiden(isWidened ? null : weekday)}
            style={[styles.day, { width, borderColor: isWidened ? colors.text : colors.transparent }]}
          >
            <Text
              variant={isToday ? 'label' : 'caption'}
              color={isToday ? 'accentText' : 'textSecondary'}
              numberOfLines={1}
              isScaleCapped
            >
              {formatWeekday(weekday, isWidened ? 'wide' : 'abbreviated')}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', paddingLeft: GUTTER_WIDTH, borderBottomWidth: 1 },
  day: { height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center', paddingTop: 8, borderBottomWidth: 2 },
});
