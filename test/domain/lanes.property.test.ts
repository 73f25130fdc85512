import * as fc from 'fast-check';
import { assignLanes } from '@/domain/lanes';
import { areRangesOverlapping } from '@/domain/time';

const CHILD_IDS = ['mia', 'leo', 'jun', 'ava'];

const blockArbitrary = fc
  .tuple(fc.constantFrom(...CHILD_IDS), fc.nat(80), fc.integer({ min: 2, max: 24 }))
  .map(([childId, start, duration]) => ({ childId, startMin: start * 5, endMin: (start + duration) * 5 }));

function assertForEveryDay(assertDay) {
  const property = fc.property(fc.array(blockArbitrary, { maxLength: 20, size: 'max' }), (blocks) => {
    assertDay(assignLanes(Object.freeze(blocks), CHILD_IDS), blocks);
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
}

/** Each pair of simultaneous assignments, in both orders. */
function listOverlappingPairs(assignments) {
  return assignments
    .flatMap((first) => assignments.map((second) => [first, second]))
    .filter(([first, second]) => first !== second && areRangesOverlapping(first.block, second.block));
}

describe('assignLanes with random blocks', () => {
  it('returns each block once', () => {
    assertForEveryDay((assignments, blocks) => {
      const indexes = assignments.map(({ block }) => blocks.indexOf(block));

      expect(indexes.sort((first, second) => first - second)).toEqual([...blocks.keys()]);
    });
  });

  it('keeps every lane inside the column', () => {
    assertForEveryDay((assignments) => {
      expect(assignments.filter(({ laneIndex, laneCount }) => laneIndex < 0 || laneIndex >= laneCount)).toEqual([]);
    });
  });

  it('lets no block cover another', () => {
    assertForEveryDay((assignments) => {
      const coveringPairs = listOverlappingPairs(assignments).filter(
        ([first, second]) => first.laneCount !== second.laneCount || first.laneIndex === second.laneIndex,
      );

      expect(coveringPairs).toEqual([]);
    });
  });

  it('orders simultaneous blocks by childIds', () => {
    assertForEveryDay((assignments) => {
      const swappedPairs = listOverlappingPairs(assignments)
        .filter(([first, second]) => CHILD_IDS.indexOf(first.block.childId) < CHILD_IDS.indexOf(second.block.childId))
        .filter(([first, second]) => first.laneIndex > second.laneIndex);

      expect(swappedPairs).toEqual([]);
    });
  });

  it('gives the full width to every block that overlaps none', () => {
    assertForEveryDay((assignments) => {
      const overlapping = new Set(listOverlappingPairs(assignments).flat());

      expect(assignments.filter((assignment) => !overlapping.has(assignment) && assignment.laneCount > 1)).toEqual([]);
    });
  });
});
