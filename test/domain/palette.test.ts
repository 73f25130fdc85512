import { findLeastUsedColor } from '@/domain/palette';

describe('findLeastUsedColor among coral, ocean and forest', () => {
  it.each([
    [[], 'coral'],
    [['coral', 'forest'], 'ocean'],
    [['coral', 'ocean', 'forest'], 'coral'],
    [['coral', 'coral', 'ocean', 'ocean', 'forest'], 'forest'],
  ])('with %j in use is %s', (usedKeys, expectedKey) => {
    const records = usedKeys.map((colorKey) => ({ colorKey }));

    expect(findLeastUsedColor(['coral', 'ocean', 'forest'], records)).toBe(expectedKey);
  });
});
