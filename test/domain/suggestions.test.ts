import { suggestDurations, suggestLocation, suggestPickupPersons } from '@/domain/suggestions';
import { createBlockFixture } from '@dev/fixtures/builders';

describe('suggestDurations', () => {
  it.each([
    [[], [30, 40, 50, 60, 90]],
    [
      [40, 45],
      [30, 40, 45, 50, 60],
    ],
    [
      [20, 45, 45, 120, 120, 180, 180],
      [40, 45, 60, 120, 180],
    ],
  ])('for blocks of %j minutes suggests %j', (durations, expectedDurations) => {
    const blocks = durations.map((durationMin) => createBlockFixture({ startMin: 540, endMin: 540 + durationMin }));

    expect(suggestDurations(blocks)).toEqual(expectedDurations);
  });
});

describe('suggestLocation', () => {
  const miaMath = { childId: 'mia', subjectId: 'math' };

  it('returns the last location that is set for the child and subject', () => {
    const blocks = ['Room 1', 'Room 2', null].map((location) => createBlockFixture({ location }));

    expect(suggestLocation(blocks, miaMath)).toBe('Room 2');
  });

  it.each([{ childId: 'leo' }, { subjectId: 'art' }])('ignores a block with %j', (overrides) => {
    expect(suggestLocation([createBlockFixture({ location: 'Room 1', ...overrides })], miaMath)).toBeNull();
  });
});

describe('suggestPickupPersons', () => {
  it('lists each name once, in its latest spelling', () => {
    const blocks = ['grandma', null, 'Dad', 'Grandma'].map((pickupPerson) => createBlockFixture({ pickupPerson }));

    expect(suggestPickupPersons(blocks)).toEqual(['Grandma', 'Dad']);
  });
});
