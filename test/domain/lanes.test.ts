import { assignLanes } from '@/domain/lanes';
import { createBlockFixture } from '@dev/fixtures/builders';

/** Takes entries such as `mia 09:00-10:00`, and appends `<lane number>/<laneCount>` to each. */
function formatLanes(...entries) {
  const blocks = entries.map((id) => createBlockFixture({ id, childId: id.slice(0, 3), time: id.slice(4) }));
  return assignLanes(blocks, ['mia', 'leo', 'jun']).map(
    ({ block, laneIndex, laneCount }) => `${block.id} ${laneIndex + 1}/${laneCount}`,
  );
}

describe('assignLanes', () => {
  it('returns no assignment for an empty day', () => {
    expect(formatLanes()).toEqual([]);
  });

  it('uses two lanes for a long block beside the consecutive blocks of two siblings', () => {
    const lanes = formatLanes('mia 09:00-12:00', 'leo 09:00-10:00', 'jun 10:00-11:00');

    expect(lanes).toEqual(['mia 09:00-12:00 1/2', 'leo 09:00-10:00 2/2', 'jun 10:00-11:00 2/2']);
  });

  it('returns three unsorted disjoint blocks in time order at full width', () => {
    const lanes = formatLanes('mia 14:00-15:00', 'jun 08:00-09:00', 'leo 10:00-11:00');

    expect(lanes).toEqual(['jun 08:00-09:00 1/1', 'leo 10:00-11:00 1/1', 'mia 14:00-15:00 1/1']);
  });

  it('keeps the full width for a block that starts where a cluster ends', () => {
    expect(formatLanes('mia 09:00-10:00', 'leo 09:00-10:00', 'leo 10:00-11:00')).toContain('leo 10:00-11:00 1/1');
  });

  it('puts the first child on the left when the second starts earlier', () => {
    expect(formatLanes('leo 09:00-10:00', 'mia 09:30-10:30')).toEqual(['leo 09:00-10:00 2/2', 'mia 09:30-10:30 1/2']);
  });

  it('uses three lanes for three simultaneous children', () => {
    const lanes = formatLanes('jun 09:00-10:00', 'leo 09:10-10:00', 'mia 09:20-10:00');

    expect(lanes).toEqual(['jun 09:00-10:00 3/3', 'leo 09:10-10:00 2/3', 'mia 09:20-10:00 1/3']);
  });

  it('reserves no lane for a child who has no block in the cluster', () => {
    expect(formatLanes('mia 09:00-10:00', 'jun 09:00-10:00')).toEqual(['mia 09:00-10:00 1/2', 'jun 09:00-10:00 2/2']);
  });

  it('keeps a child in one lane throughout a cluster', () => {
    const lanes = formatLanes('mia 09:00-12:00', 'leo 09:00-10:00', 'jun 09:00-10:00', 'jun 10:00-11:00');

    expect(lanes.slice(2)).toEqual(['jun 09:00-10:00 3/3', 'jun 10:00-11:00 3/3']);
  });

  it('gives overlapping blocks of one child a lane each, to the left of the next child', () => {
    const lanes = formatLanes('leo 08:30-11:00', 'mia 09:00-10:00', 'mia 09:30-10:30');

    expect(lanes).toEqual(['leo 08:30-11:00 3/3', 'mia 09:00-10:00 1/3', 'mia 09:30-10:30 2/3']);
  });
});
