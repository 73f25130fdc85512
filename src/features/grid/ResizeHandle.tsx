import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { clampValue } from '@/domain/time';
import { MIN_TOUCH_SIZE, RADII } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/theme-context';
import { ACTIVATION_OFFSET, toBlockRange } from './DragSurfaces';
import type { PositionedBlock, VerticalFrame } from './grid-geometry';
import { useDragConfig } from './use-drag-config';

const KNOB_SIZE = 14;
/** How far the touch target reaches into a tall block. The rest extends outward, so the body stays draggable. */
const MAX_INWARD_REACH = 12;

interface ResizeHandleProps {
  edge: 'start' | 'end';
  positioned: PositionedBlock;
  /** The block's frame, following a drag. */
  liveFrame: DerivedValue<VerticalFrame>;
  gridWidth: number;
}

export function ResizeHandle({
  edge,
  positioned: { block, top, left, width, height },
  liveFrame,
  gridWidth,
}: ResizeHandleProps): ReactNode {
  const { colors } = useTheme();
  const isStart = edge === 'start';
  const inwardReach = Math.min(MAX_INWARD_REACH, height / 6);
  const knobY = isStart ? MIN_TOUCH_SIZE - inwardReach : inwardReach;
  const knobGridX = left + width * (isStart ? 0.25 : 0.75);
  const targetLeft = clampValue(knobGridX - MIN_TOUCH_SIZE / 2, 0, gridWidth - MIN_TOUCH_SIZE);
  const origin = toBlockRange(block);

  const getTargetTop = (frame: VerticalFrame): number => {
    'worklet';
    return (isStart ? frame.top : frame.top + frame.height) - knobY;
  };
  const positionStyle = useAnimatedStyle(() => ({ top: getTargetTop(liveFrame.get()) }));
  const gestureConfig = useDragConfig(
    { testID: `${edge}-handle-gesture`, activeOffsetY: ACTIVATION_OFFSET },
    (_x, y) => {
      'worklet';
      return { origin, mode: isStart ? 'resizeStart' : 'resizeEnd', contentY: getTargetTop({ top, height }) + y };
    },
  );
  const gesture = usePanGesture(gestureConfig);

  const knobPosition = { top: knobY - KNOB_SIZE / 2, left: knobGridX - targetLeft - KNOB_SIZE / 2 };
  return (
    <GestureDetector gesture={gesture}>
      <Animated.View testID={`${edge}-handle`} style={[styles.target, { left: targetLeft }, positionStyle]}>
        <View style={[styles.knob, knobPosition, { backgroundColor: colors.background, borderColor: colors.text }]} />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  knob: {
    position: 'absolute',
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    borderWidth: 2,
    borderRadius: RADII.pill,
    pointerEvents: 'none',
  },
});
