import { useDeferredValue, useState } from 'react';
import type { Block } from '@/domain/schemas';

interface ChildFilterState {
  filterChildId: string | null;
  setFilterChildId(childId: string | null): void;
  visibleBlocks: Block[];
}

/** Filters `blocks` by child. The filter resets when it would hide a block that has just been saved for another child. */
export function useChildFilter(blocks: Block[]): ChildFilterState {
  const [filter, setFilter] = useState<{ childId: string; hiddenCount: number } | null>(null);
  const countHiddenBlocks = (childId: string): number => blocks.filter((block) => block.childId !== childId).length;
  if (filter && countHiddenBlocks(filter.childId) > filter.hiddenCount) setFilter(null);

  const filterChildId = filter?.childId ?? null;
  // The chip responds first; the blocks follow in an interruptible render.
  const visibleChildId = useDeferredValue(filterChildId);
  return {
    filterChildId,
    setFilterChildId: (childId) =>
      setFilter(childId === null ? null : { childId, hiddenCount: countHiddenBlocks(childId) }),
    visibleBlocks: visibleChildId === null ? blocks : blocks.filter((block) => block.childId === visibleChildId),
  };
}
