import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getWeekday } from '@/domain/local-date';
import { useNow } from '@/shared/hooks/ClockProvider';
import { useTheme } from '@/shared/theme/theme-context';
import { getMinuteY, type GridGeometry } from './grid-geometry';

export function CurrentTimeLine({ geometry: { columns, dayRange } }: { geometry: GridGeometry }): ReactNode {
  const { colors } = useTheme();
  const { date, minute } = useNow();
  const column = columns.find(({ weekday }) => weekday === getWeekday(date));
  if (!column || minute < dayRange.startMin || minute > dayRange.endMin) return null;

  const frame = { top: getMinuteY(minute, dayRange), left: column.left, width: column.width };
  return (
    <View testID="current-time-line" style={[styles.marker, frame]}>
      <View style={[styles.line, { backgroundColor: colors.accentText }]} />
      <View style={[styles.dot, { backgroundColor: colors.accentText }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute', marginTop: -1, pointerEvents: 'none' },
  // Translucent, so that the text under it stays readable.
  line: { height: 2, opacity: 0.45 },
  dot: { position: 'absolute', top: -3, left: -4, width: 8, height: 8, borderRadius: 4 },
});
