import { countUtf8Bytes, findNameDuplicate, getInitial, getNameKey, sortByName, truncateText } from '@/domain/text';

describe('countUtf8Bytes', () => {
  it('counts 8 bytes for a letter, a Hangul syllable and an emoji', () => {
    expect(countUtf8Bytes('a가🎹')).toBe(8);
  });
});

describe('truncateText', () => {
  it.each([
    ['Math', 4, 'Math'],
    ['Math', 3, 'Mat'],
    ['🎹🎹🎹', 2, '🎹🎹'],
    ['a🇰🇷', 2, 'a'],
  ])('shortens %s to %i code points as %s', (text, maxLength, expectedText) => {
    expect(truncateText(text, maxLength)).toBe(expectedText);
  });
});

describe('getInitial', () => {
  it.each([
    [' mia', 'M'],
    ['서준', '서'],
    ['🇰🇷 Jun', '🇰🇷'],
    ['', ''],
  ])('of %j is %j', (name, expectedInitial) => {
    expect(getInitial(name)).toBe(expectedInitial);
  });
});

describe('getNameKey', () => {
  it('ignores case, spacing and Unicode composition', () => {
    expect(getNameKey(' E\u0301tude \u00a0Class ')).toBe('\u00e9tude class');
  });
});

describe('findNameDuplicate', () => {
  const mia = { id: 'mia', name: 'Mia' };

  it('finds another record with the same name in another case', () => {
    expect(findNameDuplicate([mia], { id: 'other', name: 'MIA' })).toBe(mia);
  });

  it('ignores the record with the id of the candidate', () => {
    expect(findNameDuplicate([mia], mia)).toBeUndefined();
  });
});

describe('sortByName', () => {
  it('ignores case and orders numbers by value', () => {
    const items = ['Math 10', 'Math 2', 'art'].map((name) => ({ name }));

    expect(sortByName(items).map(({ name }) => name)).toEqual(['art', 'Math 2', 'Math 10']);
  });
});
