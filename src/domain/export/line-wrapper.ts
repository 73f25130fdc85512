import { memoizeByKey } from '@/domain/reminders/memoize';
import { measureText, wrapAtGraphemes, wrapAtWords, type FontSpec } from '@/domain/text-layout';

export interface Span {
  text: string;
  font: FontSpec;
  width: number;
}

interface WrappedText {
  lines: Span[];
  hasSplitWord: boolean;
}

/** Wraps text in one font at one width. */
export interface LineWrapper {
  font: FontSpec;
  /** `undefined` when `text` is wider than one line. */
  fitLine(text: string): Span | undefined;
  wrapText(text: string): WrappedText;
}

export function createSpan(text: string, font: FontSpec): Span {
  return { text, font, width: measureText(text, font) };
}

/** Splits after each hyphen and slash. */
function splitAtPunctuation(text: string): string[] {
  return text.replace(/[-/](?=.)/g, '$&\n').split('\n');
}

function wrapSpan(span: Span, maxWidth: number): WrappedText {
  if (span.width <= maxWidth) return { lines: [span], hasSplitWord: false };
  const { font } = span;
  const splitWideLines = (lines: Span[], splitText: (text: string) => string[]): Span[] =>
    lines.flatMap((line) =>
      line.width > maxWidth ? splitText(line.text).map((part) => createSpan(part, font)) : line,
    );

  // A time range such as "11:30 AM–12:10 PM" breaks at its dash before it breaks at a space.
  const rangeLines = splitWideLines([span], (line) => line.replace(/–(?=\S)/, '–\n').split('\n'));
  const wordLines = splitWideLines(rangeLines, (line) => wrapAtWords(line, maxWidth, font));
  const unsplitLines = splitWideLines(wordLines, splitAtPunctuation);
  const lines = splitWideLines(unsplitLines, (line) => wrapAtGraphemes(line, maxWidth, font));
  return { lines, hasSplitWord: unsplitLines.some((line) => line.width > maxWidth) };
}

/** The results are cached, because the blocks of a sheet repeat a few texts. */
export function createLineWrapper(maxWidth: number, font: FontSpec): LineWrapper {
  const getSpan = memoizeByKey((text: string) => createSpan(text, font));
  return {
    font,
    fitLine(text) {
      const span = getSpan(text);
      return span.width <= maxWidth ? span : undefined;
    },
    wrapText: memoizeByKey((text: string) => wrapSpan(getSpan(text), maxWidth)),
  };
}
