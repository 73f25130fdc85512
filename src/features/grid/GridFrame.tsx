import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedScrollHandler } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { listSteps, MINUTES_PER_HOUR, STEP_MIN } from '@/domain/time';
import { useFormatters } from '@/shared/i18n/FormattersProvider';
import { useTheme } from '@/shared/theme/theme-context';
import { Text } from '@/shared/ui/Text';
import { CONTENT_PADDING, getMinuteY, GUTTER_WIDTH, type GridGeometry } from './grid-geometry';
import type { GridScroll } from './use-grid-scroll';

function GridLines({ geometry: { dayRange, columns, width } }: { geometry: GridGeometry }): ReactNode {
  const { colors } = useTheme();
  const bottomY = getMinuteY(dayRange.endMin, dayRange);
  const createRowPath = (minutes: number[]): string =>
    minutes.map((minute) => `M${GUTTER_WIDTH} ${getMinuteY(minute, dayRange)}H${width}`).join('');
  const hourPath = createRowPath([dayRange.startMin, ...listSteps(dayRange, MINUTES_PER_HOUR), dayRange.endMin]);
  const columnPath = columns.map((column) => `M${column.left} 0V${bottomY}`).join('');
  return (
    <Svg aria-hidden width={width} height={bottomY + 1}>
      <Path d={createRowPath(listSteps(dayRange, STEP_MIN))} stroke={colors.tick} />
      <Path d={hourPath + columnPath} stroke={colors.border} />
    </Svg>
  );
}

function HourLabels({ geometry: { dayRange } }: { geometry: GridGeometry }): ReactNode {
  const { use24h, formatHour, formatPeriod } = useFormatters();
  const hourMinutes = listSteps({ ...dayRange, endMin: dayRange.endMin + 1 }, MINUTES_PER_HOUR);
  return (
    <View aria-hidden style={styles.gutter}>
      {hourMinutes.map((minute, index) => {
        const startsPeriod = index === 0 || formatPeriod(minute) !== formatPeriod(minute - MINUTES_PER_HOUR);
        return (
          <Text
            key={minute}
            variant="hour"
            color="textSecondary"
            isScaleCapped
            style={[styles.hourLabel, { top: getMinuteY(minute, dayRange) }]}
          >
            {!use24h && startsPeriod ? `${formatHour(minute)}\n${formatPeriod(minute)}` : formatHour(minute)}
          </Text>
        );
      })}
    </View>
  );
}

interface GridFrameProps {
  geometry: GridGeometry;
  scroll: GridScroll;
  /** The time that the grid opens at. */
  initialMinute: number;
  /** Absolutely positioned layers, drawn over the lines. */
  children: ReactNode;
}

export function GridFrame({
  geometry,
  scroll: { scrollViewRef, offsetY, viewportHeight, contentHeight },
  initialMinute,
  children,
}: GridFrameProps): ReactNode {
  const hasScrolledRef = useRef(false);
  const handleScroll = useAnimatedScrollHandler((event) => offsetY.set(event.contentOffset.y));

  function scrollToInitialMinute(): void {
    if (hasScrolledRef.current) return;
    hasScrolledRef.current = true;
    scrollViewRef.current?.scrollTo({
      y: getMinuteY(initialMinute, geometry.dayRange) - CONTENT_PADDING,
      animated: false,
    });
  }

  return (
    <Animated.ScrollView
      ref={scrollViewRef}
      testID="grid-scroll-view"
      // Lets a hardware keyboard scroll a grid that has no blocks.
      tabIndex={0}
      onScroll={handleScroll}
      onLayout={(event) => viewportHeight.set(event.nativeEvent.layout.height)}
      onContentSizeChange={scrollToInitialMinute}
      contentContainerStyle={{ height: contentHeight }}
    >
      <GridLines geometry={geometry} />
      <HourLabels geometry={geometry} />
      {children}
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  gutter: { position: 'absolute', top: 0, bottom: 0, width: GUTTER_WIDTH },
  hourLabel: { position: 'absolute', right: 6, marginTop: -7, textAlign: 'right' },
});
