import { splitGraphemes } from 'unicode-segmenter/grapheme';
import FONT_METRICS from './font-metrics.json';

export interface FontSpec {
  size: number;
  /** SemiBold is never wider than `bold`. */
  weight: 'regular' | 'bold';
}

// Widths are in hundredths of an em.
const ADVANCE_WIDTHS: Record<FontSpec['weight'], Record<string, number>> = FONT_METRICS;
const HANGUL_WIDTH = 87;
/** An upper bound for emoji and for the other characters that a system font draws. */
const UNMEASURED_WIDTH = 135;
const ELLIPSIS = '…';
const ZERO_WIDTH_JOINER = '\u200D';

export function isHangulSyllable(character: string): boolean {
  return character >= '가' && character <= '힣';
}

/** An upper bound for the width of `text` in Pretendard. */
export function measureText(text: string, font: FontSpec): number {
  const advanceWidths = ADVANCE_WIDTHS[font.weight];
  let width = 0;
  // Splitting graphemes is slow, and only a joined emoji sequence needs it.
  for (const character of text.includes(ZERO_WIDTH_JOINER) ? splitGraphemes(text) : text) {
    width += advanceWidths[character] ?? (isHangulSyllable(character) ? HANGUL_WIDTH : UNMEASURED_WIDTH);
  }
  return (width * font.size) / 100;
}

/** Joins `parts` with `separator` into the fewest lines of at most `maxWidth`. A wider part gets its own line. */
function fillLines(parts: Iterable<string>, separator: string, maxWidth: number, font: FontSpec): string[] {
  const separatorWidth = measureText(separator, font);
  const lines: string[] = [];
  let lineWidth = Infinity;
  for (const part of parts) {
    const partWidth = measureText(part, font);
    const fitsLine = lineWidth + separatorWidth + partWidth <= maxWidth;
    lines.push(fitsLine ? lines.pop() + separator + part : part);
    lineWidth = fitsLine ? lineWidth + separatorWidth + partWidth : partWidth;
  }
  return lines;
}

/** Wraps at spaces only, so a line with one long word can be wider than `maxWidth`. */
export function wrapAtWords(text: string, maxWidth: number, font: FontSpec): string[] {
  return fillLines(text.split(/\s+/), ' ', maxWidth, font);
}

export function wrapAtGraphemes(text: string, maxWidth: number, font: FontSpec): string[] {
  return fillLines(splitGraphemes(text), '', maxWidth, font);
}

/** `text`, or its longest prefix that fits with an ellipsis. Empty when not even one grapheme fits. */
export function ellipsizeText(text: string, maxWidth: number, font: FontSpec): string {
  if (measureText(text, font) <= maxWidth) return text;
  let remainingWidth = maxWidth - measureText(ELLIPSIS, font);
  let prefix = '';
  for (const grapheme of splitGraphemes(text)) {
    remainingWidth -= measureText(grapheme, font);
    if (remainingWidth < 0) break;
    prefix += grapheme;
  }
  return prefix === '' ? '' : prefix.trimEnd() + ELLIPSIS;
}
