import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue, type SharedValue } from 'react-native-reanimated';
import { measureText } from '@/domain/text-layout';
import { clampValue, type TimeRange } from '@/domain/time';
import { useFormatters } from '@/shared/i18n/FormattersProvider';
import { useTheme } from '@/shared/theme/theme-context';
import { TEXT_STYLES } from '@/shared/theme/typography';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import type { Frame, VerticalFrame } from './grid-geometry';
import type { DragSession } from './use-block-drag';

const HEIGHT = 28;
const ICON_WIDTH = 20;
const MARGIN = 12;
/** How far above and beside its center a fingertip hides the screen. */
const FINGER_RADIUS = 32;

interface DragLabelProps {
  range: TimeRange;
  isInvalid: boolean;
  blockFrame: Frame;
  liveFrame: DerivedValue<VerticalFrame>;
  session: SharedValue<DragSession | null>;
  gridWidth: number;
}

/** The live times. It stays above the finger and the block, and moves beside them at the top of the viewport. */
export function DragLabel({
  range,
  isInvalid,
  blockFrame: { left, width: blockWidth },
  liveFrame,
  session,
  gridWidth,
}: DragLabelProps): ReactNode {
  const { colors } = useTheme();
  const text = useFormatters().formatTimeRange(range);
  const width =
    measureText(text, { size: TEXT_STYLES.label.fontSize, weight: 'bold' }) + 2 * MARGIN + (isInvalid ? ICON_WIDTH : 0);
  const centerX = left + blockWidth / 2;
  const sideX = centerX > gridWidth / 2 ? left - FINGER_RADIUS - width : left + blockWidth + FINGER_RADIUS;

  const positionStyle = useAnimatedStyle(() => {
    const current = session.get();
    if (!current) return { opacity: 0 };
    const pointerY = current.contentY + current.travelY + current.offsetY - current.initialOffsetY;
    const highestY = current.offsetY + MARGIN / 2;
    const aboveFingerY = pointerY - FINGER_RADIUS - HEIGHT;
    const y = Math.max(highestY, Math.min(aboveFingerY, liveFrame.get().top - MARGIN - HEIGHT));
    const x = clampValue(aboveFingerY < highestY ? sideX : centerX - width / 2, 0, gridWidth - width);
    return { opacity: 1, transform: [{ translateX: x }, { translateY: y }] };
  });

  const contentColor = isInvalid ? 'onDanger' : 'background';
  return (
    <Animated.View
      testID="drag-label"
      style={[styles.label, { width, backgroundColor: isInvalid ? colors.danger : colors.text }, positionStyle]}
    >
      {isInvalid && <Icon name="error" size={16} color={contentColor} />}
      <Text variant="label" color={contentColor} allowFontScaling={false}>
        {text}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    top: 0,
    left: 0,
    height: HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    borderRadius: 8,
    pointerEvents: 'none',
  },
});
