import { useDeferredValue, useState, type ReactNode } from 'react';
import { getDayRange } from '@/domain/block-rules';
import type { Block, Timetable } from '@/domain/schemas';
import { sortWeekdays, type Weekday } from '@/domain/weekdays';
import { useSafeAreaWidth } from '@/shared/hooks/use-safe-area-width';
import { useAppData } from '@/store/store-context';
import { BlockLayer } from './BlockLayer';
import { CurrentTimeLine } from './CurrentTimeLine';
import { DraftLayer } from './DraftLayer';
import { DragLayer } from './DragLayer';
import { layOutBlocks, layOutColumns, type GridGeometry, type PositionedBlock } from './grid-geometry';
import { GridFrame } from './GridFrame';
import { SlotLayer } from './SlotLayer';
import { useGridScroll } from './use-grid-scroll';
import { WeekdayHeader } from './WeekdayHeader';

interface TimetableGridProps {
  timetable: Timetable;
  blocks: Block[];
  selectedBlockId: string | null;
  onSelectBlock: (blockId: string) => void;
  onEditBlock: (blockId: string) => void;
  onPressSlot: (weekday: Weekday, minute: number) => void;
}

function useGridGeometry(timetable: Timetable, widenedWeekday: Weekday | null): GridGeometry {
  const width = useSafeAreaWidth();
  const weekStart = useAppData((appData) => appData.settings.weekStart);
  const columns = layOutColumns(sortWeekdays(timetable.weekdays, weekStart), width, widenedWeekday);
  return { dayRange: getDayRange(timetable), columns, width };
}

function usePositionedBlocks(blocks: Block[], geometry: GridGeometry): PositionedBlock[] {
  const children = useAppData((appData) => appData.children);
  // The first render has no blocks, so that the screen's transition starts without waiting for them.
  const isFirstRender = useDeferredValue(false, true);
  const childIds = children.map((child) => child.id);
  return isFirstRender ? [] : layOutBlocks(blocks, childIds, geometry);
}

export function TimetableGrid({
  timetable,
  blocks,
  selectedBlockId,
  onSelectBlock,
  onEditBlock,
  onPressSlot,
}: TimetableGridProps): ReactNode {
  const [widenedWeekday, setWidenedWeekday] = useState<Weekday | null>(null);
  const geometry = useGridGeometry(timetable, widenedWeekday);
  const scroll = useGridScroll(geometry.dayRange);
  const positionedBlocks = usePositionedBlocks(blocks, geometry);

  const selection = positionedBlocks.find(({ block }) => block.id === selectedBlockId);
  const firstStartMin = blocks.length > 0 ? Math.min(...blocks.map((block) => block.startMin)) : timetable.dayStartMin;

  return (
    <>
      <WeekdayHeader columns={geometry.columns} widenedWeekday={widenedWeekday} onWiden={setWidenedWeekday} />
      <GridFrame geometry={geometry} scroll={scroll} initialMinute={firstStartMin}>
        <SlotLayer geometry={geometry} onPress={onPressSlot} />
        <DragLayer geometry={geometry} scroll={scroll} selection={selection} onSelect={onSelectBlock}>
          <BlockLayer
            geometry={geometry}
            positionedBlocks={positionedBlocks}
            selectedBlockId={selectedBlockId}
            onSelect={onSelectBlock}
            onEdit={onEditBlock}
          />
          <CurrentTimeLine geometry={geometry} />
        </DragLayer>
        <DraftLayer geometry={geometry} />
      </GridFrame>
    </>
  );
}
