/** Tuesday, 2027-01-12, with the ids `new-1`, `new-2`, and so on. */
export function createContextFixture(overrides = {}) {
  let idCount = 0;
  return {
    timestamp: '2027-01-12T15:24:00.000Z',
    today: '2027-01-12',
    createId: () => `new-${++idCount}`,
    ...overrides,
  };
}
