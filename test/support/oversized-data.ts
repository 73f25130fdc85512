import {
  createAppDataFixture,
  createBlockFixture,
  createChildFixture,
  createTimetableFixture,
} from '@dev/fixtures/builders';

const BLOCKS_PER_TIMETABLE = 70;

/** Valid data with `blockCount` blocks, `block-0` and up, in inactive timetables. The timetable `term` is empty. */
export function createDataWithBlocks(blockCount, blockOverrides = {}) {
  const archives = Array.from({ length: Math.ceil(blockCount / BLOCKS_PER_TIMETABLE) }, (_, index) =>
    createTimetableFixture({ id: `archive-${index}`, isActive: false }),
  );
  const blocks = Array.from({ length: blockCount }, (_, index) => {
    const timetableId = `archive-${Math.floor(index / BLOCKS_PER_TIMETABLE)}`;
    const startMin = 480 + (index % BLOCKS_PER_TIMETABLE) * 10;
    return createBlockFixture({
      id: `block-${index}`,
      timetableId,
      startMin,
      endMin: startMin + 10,
      ...blockOverrides,
    });
  });
  return createAppDataFixture({ timetables: [createTimetableFixture(), ...archives], blocks });
}

/** One child, whose id is padded until the collection's JSON has exactly `sizeBytes`. */
export function createChildrenOfSize(sizeBytes) {
  const paddingLength = sizeBytes - JSON.stringify([createChildFixture({ id: '' })]).length;
  return [createChildFixture({ id: 'x'.repeat(paddingLength) })];
}
