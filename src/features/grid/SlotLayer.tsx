import { useRef, type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { getDuration } from '@/domain/time';
import type { Weekday } from '@/domain/weekdays';
import { CONTENT_PADDING, MINUTE_HEIGHT, type GridGeometry } from './grid-geometry';

interface SlotLayerProps {
  geometry: GridGeometry;
  onPress: (weekday: Weekday, minute: number) => void;
}

/** Receives the taps on empty space. Screen readers skip it and use the add button. */
export function SlotLayer({ geometry: { columns, dayRange }, onPress }: SlotLayerProps): ReactNode {
  const pressedMinuteRef = useRef(dayRange.startMin);
  const height = getDuration(dayRange) * MINUTE_HEIGHT;
  return columns.map(({ weekday, left, width }) => (
    <Pressable
      key={weekday}
      testID={`day-column-${weekday}`}
      accessible={false}
      importantForAccessibility="no"
      tabIndex={-1}
      onPressIn={(event) =>
        (pressedMinuteRef.current = dayRange.startMin + event.nativeEvent.locationY / MINUTE_HEIGHT)
      }
      onPress={() => onPress(weekday, pressedMinuteRef.current)}
      style={[styles.column, { left, width, height }]}
    />
  ));
}

const styles = StyleSheet.create({
  column: { position: 'absolute', top: CONTENT_PADDING },
});
