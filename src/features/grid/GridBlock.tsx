import { memo, type ReactNode } from 'react';
import { StyleSheet, type AccessibilityActionInfo } from 'react-native';
import type { BlockDetails } from '@/domain/block-details';
import type { Block } from '@/domain/schemas';
import { useFormatters } from '@/shared/i18n/FormattersProvider';
import { joinParts } from '@/shared/i18n/join-parts';
import { RADII } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/theme-context';
import { Touchable } from '@/shared/ui/Touchable';
import { BlockContent } from './BlockContent';
import { MoveSurface } from './DragSurfaces';
import type { PositionedBlock } from './grid-geometry';

interface GridBlockProps extends PositionedBlock, BlockDetails {
  /** The left edge of the parent view in the grid. */
  parentLeft: number;
  isSelected: boolean;
  accessibilityActions: AccessibilityActionInfo[];
  onAccessibilityAction: (block: Block, actionName: string) => void;
  onPress: (blockId: string) => void;
}

export const GridBlock = memo(function GridBlock({
  block,
  child,
  subject,
  top,
  left,
  width,
  height,
  sharesColumn,
  parentLeft,
  isSelected,
  accessibilityActions,
  onAccessibilityAction,
  onPress,
}: GridBlockProps): ReactNode {
  const { formatSpokenRange, formatWeekday } = useFormatters();
  const { subjectFills } = useTheme();
  const labelParts = [
    subject.name,
    child.name,
    formatWeekday(block.weekday, 'wide'),
    formatSpokenRange(block),
    block.location,
  ];
  return (
    <Touchable
      testID={`block-${block.id}`}
      aria-label={joinParts(labelParts, ', ')}
      accessibilityState={{ selected: isSelected }}
      accessibilityActions={accessibilityActions}
      onAccessibilityAction={(event) => onAccessibilityAction(block, event.nativeEvent.actionName)}
      onPress={() => onPress(block.id)}
      style={[
        styles.block,
        { top, left: left - parentLeft, width, height, backgroundColor: subjectFills[subject.colorKey] },
      ]}
    >
      <BlockContent
        block={block}
        child={child}
        subject={subject}
        width={width}
        height={height}
        sharesColumn={sharesColumn}
      />
      {isSelected && <MoveSurface block={block} top={top} />}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  block: { position: 'absolute', borderRadius: RADII.block, overflow: 'hidden' },
});
