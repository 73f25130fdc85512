import { ellipsizeText, measureText, wrapAtGraphemes, wrapAtWords } from '@/domain/text-layout';

// At this size a Hangul syllable is 87 wide and an emoji 135.
const FONT = { size: 100, weight: 'regular' };

describe('measureText', () => {
  it.each([
    ['', 100, 0],
    ['국어', 100, 174],
    ['국어', 50, 87],
    ['🎹', 100, 135],
  ])('measures %j at size %i as %i', (text, size, expectedWidth) => {
    expect(measureText(text, { ...FONT, size })).toBe(expectedWidth);
  });

  it('measures bold Latin text as wider than regular', () => {
    expect(measureText('Math', { ...FONT, weight: 'bold' })).toBeGreaterThan(measureText('Math', FONT));
  });
});

describe('wrapAtWords', () => {
  it('fills each line with the words that fit', () => {
    expect(wrapAtWords('국어 수학\n영어', 400, FONT)).toEqual(['국어 수학', '영어']);
  });

  it('gives a word that exceeds maxWidth its own line', () => {
    expect(wrapAtWords('방과후교실 국어', 200, FONT)).toEqual(['방과후교실', '국어']);
  });
});

describe('wrapAtGraphemes', () => {
  it('fills lines of exactly maxWidth', () => {
    expect(wrapAtGraphemes('방과후교실', 174, FONT)).toEqual(['방과', '후교', '실']);
  });

  it('keeps the code points of a flag together', () => {
    expect(wrapAtGraphemes('가🇰🇷', 230, FONT)).toEqual(['가', '🇰🇷']);
  });
});

describe('ellipsizeText', () => {
  it.each([
    ['방과후교실', 435, '방과후교실'],
    ['방과후교실', 300, '방과…'],
    ['국어 수학', 320, '국어…'],
    ['방과후교실', 100, ''],
  ])('fits %s into %i as %j', (text, maxWidth, expectedText) => {
    expect(ellipsizeText(text, maxWidth, FONT)).toBe(expectedText);
  });
});
