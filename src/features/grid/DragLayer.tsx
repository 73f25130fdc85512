import type { ReactNode } from 'react';
import { AutoScroller } from './AutoScroller';
import type { GridGeometry, PositionedBlock } from './grid-geometry';
import { SelectionOverlay } from './SelectionOverlay';
import { DragControlsContext, useBlockDrag } from './use-block-drag';
import type { GridScroll } from './use-grid-scroll';

interface DragLayerProps {
  geometry: GridGeometry;
  scroll: GridScroll;
  selection: PositionedBlock | undefined;
  onSelect: (blockId: string) => void;
  /** The blocks. They are passed in so that the drag state, which lives here, does not render them again. */
  children: ReactNode;
}

export function DragLayer({ geometry, scroll, selection, onSelect, children }: DragLayerProps): ReactNode {
  const { controls, session, previewRange } = useBlockDrag(geometry.dayRange, scroll.offsetY, onSelect);
  return (
    <DragControlsContext value={controls}>
      {children}
      {previewRange && <AutoScroller scroll={scroll} session={session} />}
      {selection && (
        <SelectionOverlay
          key={selection.block.id}
          geometry={geometry}
          positioned={selection}
          session={session}
          previewRange={previewRange}
        />
      )}
    </DragControlsContext>
  );
}
