import { memoizeByKey } from '@/domain/reminders/memoize';
import { measureText, wrapAtGraphemes, wrapAtWords, type FontSpec } from '@/domain/text-layout';

/** Latin, Greek or Cyrillic. */
const ENDS_IN_LETTER = /[A-Za-zÀ-ɏΆ-џ]$/;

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

/** Splits a range such as "11:30 AM–12:10 PM" into its two times. */
function splitAtRangeDash(text: string): string[] {
  const endIndex = text.indexOf('–') + 1;
  return [text.slice(0, endIndex), text.slice(endIndex).trimStart()].filter(Boolean);
}

/** Splits after each hyphen and slash. */
function splitAtPunctuation(text: string): string[] {
  return text.replace(/[-/](?=.)/g, '$&\n').split('\n');
}

/** Splits `word` into parts of similar width. A part that ends in a letter of an alphabet gets a hyphen. */
function splitWord(word: string, maxWidth: number, font: FontSpec): string[] {
  const maxPartWidth = maxWidth - measureText('-', font);
  const wordWidth = measureText(word, font);
  const averageWidth = wordWidth / Math.ceil(wordWidth / maxPartWidth);
  const parts = wrapAtGraphemes(word, Math.min(maxPartWidth, averageWidth + font.size / 2), font);
  return parts.map((part, index) => (index < parts.length - 1 && ENDS_IN_LETTER.test(part) ? `${part}-` : part));
}

/** In order of preference. */
const LINE_SPLITTERS = [splitAtRangeDash, wrapAtWords, splitAtPunctuation, splitWord];

/** Applies `LINE_SPLITTERS` from `splitterIndex` on, until every line fits. */
function wrapSpan(span: Span, maxWidth: number, splitterIndex = 0): WrappedText {
  const splitText = LINE_SPLITTERS[splitterIndex];
  if (span.width <= maxWidth || !splitText) return { lines: [span], hasSplitWord: false };
  const wrappedText: WrappedText = { lines: [], hasSplitWord: splitText === splitWord };
  for (const part of splitText(span.text, maxWidth, span.font)) {
    const partSpan = part === span.text ? span : createSpan(part, span.font);
    const { lines, hasSplitWord } = wrapSpan(partSpan, maxWidth, splitterIndex + 1);
    wrappedText.lines.push(...lines);
    wrappedText.hasSplitWord ||= hasSplitWord;
  }
  return wrappedText;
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
