import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { getBlockDetails } from '@/domain/block-details';
import { listOccupyingBlocks } from '@/domain/overlap';
import { areRangesOverlapping, type TimeRange } from '@/domain/time';
import { useToday } from '@/shared/hooks/ClockProvider';
import { FLOATING_SHADOW, RADII } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/theme-context';
import { useAppData } from '@/store/store-context';
import { BlockContent } from './BlockContent';
import { DragLabel } from './DragLabel';
import { getVerticalFrame, type GridGeometry, type PositionedBlock } from './grid-geometry';
import { ResizeHandle } from './ResizeHandle';
import type { DragSession } from './use-block-drag';

interface SelectionOverlayProps {
  geometry: GridGeometry;
  positioned: PositionedBlock;
  session: SharedValue<DragSession | null>;
  previewRange: TimeRange | null;
}

/** The selected block's outline and handles. During a drag it draws a lifted copy; the block itself stays in place. */
export function SelectionOverlay({
  geometry: { dayRange, width: gridWidth },
  positioned,
  session,
  previewRange,
}: SelectionOverlayProps): ReactNode {
  const { colors, subjectFills } = useTheme();
  const today = useToday();
  const appData = useAppData((data) => data);
  const { block, top, left, width, height, sharesColumn } = positioned;
  const { child, subject } = getBlockDetails(appData, block);
  const blockId = block.id;
  const otherBlocks = listOccupyingBlocks(appData, block, today).filter((other) => other.id !== blockId);
  const isInvalid = previewRange !== null && otherBlocks.some((other) => areRangesOverlapping(other, previewRange));

  const liveFrame = useDerivedValue(() => {
    const current = session.get();
    return current?.origin.id === blockId ? getVerticalFrame(current.range, dayRange) : { top, height };
  });
  const liveStyle = useAnimatedStyle(() => ({
    height: liveFrame.get().height,
    transform: [{ translateY: liveFrame.get().top }],
  }));

  return (
    <>
      {previewRange && (
        <View style={[styles.originCover, { top, left, width, height, backgroundColor: colors.background }]} />
      )}
      <Animated.View aria-hidden style={[styles.selection, previewRange && styles.lifted, { left, width }, liveStyle]}>
        {previewRange && (
          <View
            style={[styles.copy, { backgroundColor: subjectFills[subject.colorKey] }, isInvalid && styles.invalidCopy]}
          >
            <BlockContent
              block={{ ...block, ...previewRange }}
              child={child}
              subject={subject}
              width={width}
              height={getVerticalFrame(previewRange, dayRange).height}
              sharesColumn={sharesColumn}
            />
          </View>
        )}
        <View style={[styles.outline, { borderColor: isInvalid ? colors.danger : colors.text }]} />
      </Animated.View>
      <ResizeHandle edge="start" positioned={positioned} liveFrame={liveFrame} gridWidth={gridWidth} />
      <ResizeHandle edge="end" positioned={positioned} liveFrame={liveFrame} gridWidth={gridWidth} />
      {previewRange && (
        <DragLabel
          range={previewRange}
          isInvalid={isInvalid}
          blockFrame={positioned}
          liveFrame={liveFrame}
          session={session}
          gridWidth={gridWidth}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  originCover: { position: 'absolute', opacity: 0.65, pointerEvents: 'none' },
  selection: { position: 'absolute', top: 0, borderRadius: RADII.block, pointerEvents: 'none' },
  lifted: { boxShadow: FLOATING_SHADOW },
  copy: { flex: 1, borderRadius: RADII.block, overflow: 'hidden' },
  invalidCopy: { opacity: 0.7 },
  outline: { position: 'absolute', inset: -1.5, borderWidth: 2, borderRadius: RADII.block + 1 },
});
