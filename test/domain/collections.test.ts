import { getById, groupByKey, sortByFrequency, upsertById } from '@/domain/collections';

const ITEMS = Object.freeze([{ id: 'a' }, { id: 'b' }]);

describe('getById', () => {
  it('throws with the id when no item has it', () => {
    expect(() => getById(ITEMS, 'c')).toThrow('Unknown id: c');
  });
});

describe('upsertById', () => {
  it('appends an item with a new id', () => {
    expect(upsertById(ITEMS, { id: 'c' })).toEqual([{ id: 'a' }, { id: 'b' }, { id: 'c' }]);
  });

  it('replaces an item with a known id at its index', () => {
    expect(upsertById(ITEMS, { id: 'a', count: 1 })).toEqual([{ id: 'a', count: 1 }, { id: 'b' }]);
  });
});

describe('groupByKey', () => {
  it('keeps the input order within each group', () => {
    expect(Object.fromEntries(groupByKey([3, 2, 1], (value) => value % 2))).toEqual({ 0: [2], 1: [3, 1] });
  });
});

describe('sortByFrequency', () => {
  it('puts the most frequent value first and ties in ascending order', () => {
    expect(sortByFrequency([100, 45, 20, 45])).toEqual([45, 20, 100]);
  });
});
