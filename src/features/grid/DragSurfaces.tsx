import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import type { Block } from '@/domain/schemas';
import { containsPoint, type PositionedBlock } from './grid-geometry';
import { useDragConfig } from './use-drag-config';
import type { BlockRange } from './use-range-change';

export const LONG_PRESS_DURATION_MS = 300;
/** Smaller than a scroll view's own threshold, so that the drag wins. */
export const ACTIVATION_OFFSET: [number, number] = [-5, 5];

/** Only these fields are copied to the UI thread. */
export function toBlockRange({ id, startMin, endMin }: Block): BlockRange {
  return { id, startMin, endMin };
}

/** Covers the selected block, whose top is at `top` in the grid, and moves it without a long press. */
export function MoveSurface({ block, top }: { block: Block; top: number }): ReactNode {
  const origin = toBlockRange(block);
  const gestureConfig = useDragConfig({ testID: 'move-gesture', activeOffsetY: ACTIVATION_OFFSET }, (_x, y) => {
    'worklet';
    return { origin, mode: 'move', contentY: top + y };
  });
  const gesture = usePanGesture(gestureConfig);
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}

interface LongPressSurfaceProps {
  positionedBlocks: PositionedBlock[];
  children: ReactNode;
}

/** One gesture for all of the blocks in `children`. A native handler for each would slow down opening the grid. */
export function LongPressSurface({ positionedBlocks, children }: LongPressSurfaceProps): ReactNode {
  const hitAreas = positionedBlocks.map(({ block, top, left, width, height }) => ({
    origin: toBlockRange(block),
    top,
    left,
    width,
    height,
  }));
  const gestureConfig = useDragConfig(
    { testID: 'long-press-gesture', activateAfterLongPress: LONG_PRESS_DURATION_MS },
    (x, y) => {
      'worklet';
      const hitArea = hitAreas.find((area) => containsPoint(area, x, y));
      return hitArea ? { origin: hitArea.origin, mode: 'move', contentY: y } : null;
    },
  );
  const gesture = usePanGesture(gestureConfig);
  return (
    <GestureDetector gesture={gesture}>
      <View testID="long-press-surface" collapsable={false} style={styles.layer}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});
