import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getBlockDetails } from '@/domain/block-details';
import { getDraggedRange } from '@/domain/drag';
import type { Block } from '@/domain/schemas';
import { STEP_MIN } from '@/domain/time';
import { useAppData } from '@/store/store-context';
import { LongPressSurface } from './DragSurfaces';
import type { GridGeometry, PositionedBlock } from './grid-geometry';
import { GridBlock } from './GridBlock';
import { useRangeChange } from './use-range-change';

/** A screen reader's equivalents of dragging. */
const STEP_ACTIONS = [
  { name: 'moveEarlier', mode: 'move', offsetMin: -STEP_MIN },
  { name: 'moveLater', mode: 'move', offsetMin: STEP_MIN },
  { name: 'shorten', mode: 'resizeEnd', offsetMin: -STEP_MIN },
  { name: 'lengthen', mode: 'resizeEnd', offsetMin: STEP_MIN },
] as const;

interface BlockLayerProps {
  geometry: GridGeometry;
  positionedBlocks: PositionedBlock[];
  selectedBlockId: string | null;
  onSelect: (blockId: string) => void;
  onEdit: (blockId: string) => void;
}

export function BlockLayer({
  geometry: { columns, dayRange },
  positionedBlocks,
  selectedBlockId,
  onSelect,
  onEdit,
}: BlockLayerProps): ReactNode {
  const { t } = useTranslation();
  const children = useAppData((appData) => appData.children);
  const subjects = useAppData((appData) => appData.subjects);
  const changeRange = useRangeChange();
  const accessibilityActions = STEP_ACTIONS.map(({ name }) => ({ name, label: t(`grid.${name}`) }));

  function applyStepAction(block: Block, actionName: string): void {
    const action = STEP_ACTIONS.find(({ name }) => name === actionName);
    if (action) void changeRange(block, getDraggedRange(block, action.mode, action.offsetMin, dayRange));
  }

  return (
    <LongPressSurface positionedBlocks={positionedBlocks}>
      {columns.map(({ weekday, left, width }) => (
        // A screen reader orders siblings by position. One native view for each day makes it finish a day first.
        <View key={weekday} collapsable={false} style={[styles.column, { left, width }]}>
          {positionedBlocks
            .filter(({ block }) => block.weekday === weekday)
            .map((positioned) => (
              <GridBlock
                key={positioned.block.id}
                {...positioned}
                {...getBlockDetails({ children, subjects }, positioned.block)}
                parentLeft={left}
                isSelected={positioned.block.id === selectedBlockId}
                accessibilityActions={accessibilityActions}
                onAccessibilityAction={applyStepAction}
                onPress={positioned.block.id === selectedBlockId ? onEdit : onSelect}
              />
            ))}
        </View>
      ))}
    </LongPressSurface>
  );
}

const styles = StyleSheet.create({
  column: { position: 'absolute', top: 0, bottom: 0, pointerEvents: 'box-none' },
});
