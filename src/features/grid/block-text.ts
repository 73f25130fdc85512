import { getInitial } from '@/domain/text';
import {
  ellipsizeText,
  isHangulSyllable,
  measureText,
  wrapAtGraphemes,
  wrapAtWords,
  type FontSpec,
} from '@/domain/text-layout';

/** Below either size, a block uses the compact font. */
const COMPACT_WIDTH = 52;
const COMPACT_HEIGHT = 20;
/** Below this width, a subject that would be shortened runs down the block instead. */
const OPTIONAL_ROTATION_WIDTH = 40;
/** Below this width, a line holds about two letters, so every subject does. */
const FORCED_ROTATION_WIDTH = 30;
const RIGHT_PADDING = 1;
const MAX_TOP_PADDING = 4;

const REGULAR_METRICS = { stripeWidth: 4, leftPadding: 4, titleSize: 12, detailSize: 11, lineHeight: 14 };
const COMPACT_FONT = { titleSize: 10, detailSize: 10, lineHeight: 12 };
const COMPACT_METRICS = { stripeWidth: 3, leftPadding: 1.5, ...COMPACT_FONT };
type Metrics = typeof REGULAR_METRICS;

interface BlockTextInput {
  subjectName: string;
  startTime: string;
  /** Given only when the block is beside a sibling's. */
  childName: string | null;
  location: string | null;
  width: number;
  height: number;
  fontScale: number;
}

interface TextLines {
  titleLines: string[];
  detailLines: string[];
}

export interface BlockTextLayout extends Metrics, TextLines {
  /** The text is turned a quarter clockwise. */
  isRotated: boolean;
  topPadding: number;
}

/** The lines of `text` before any is shortened. Only Hangul breaks within a word; other scripts read badly so. */
function wrapText(text: string, maxWidth: number, font: FontSpec): string[] {
  if (measureText(text, font) <= maxWidth) return [text];
  return wrapAtWords(text, maxWidth, font).flatMap((line) =>
    isHangulSyllable(line.charAt(0)) ? wrapAtGraphemes(line, maxWidth, font) : line,
  );
}

function fitsWithoutShortening(text: string, maxWidth: number, font: FontSpec): boolean {
  return wrapText(text, maxWidth, font).every((line) => measureText(line, font) <= maxWidth);
}

function fitLines(text: string, maxWidth: number, maxLineCount: number, font: FontSpec): string[] {
  const lines = wrapText(text, maxWidth, font);
  return lines
    .slice(0, maxLineCount)
    .map((line, index) => (index === maxLineCount - 1 ? lines.slice(index).join(' ') : line))
    .map((line) => ellipsizeText(line, maxWidth, font) || getInitial(line))
    .filter((line) => measureText(line, font) <= maxWidth);
}

/** A small block drops the location first, then the child and the time, and then shortens the subject. */
function fillTextArea(input: BlockTextInput, metrics: Metrics, maxWidth: number, lineCount: number): TextLines {
  const { subjectName, startTime, childName, location, width } = input;
  const detailFont: FontSpec = { size: metrics.detailSize, weight: 'regular' };
  const titleLines = fitLines(subjectName, maxWidth, lineCount, { size: metrics.titleSize, weight: 'bold' });
  const detailLineCount = lineCount - titleLines.length;
  const fitsLine = (line: string): boolean => line !== '' && measureText(line, detailFont) <= maxWidth;
  const timeLine = fitsLine(startTime) ? startTime : startTime.replace(/[^\d:]/g, '');
  const detailLines = [timeLine, childName ?? ''].filter(fitsLine);
  if (location !== null && width >= COMPACT_WIDTH && detailLines.length < detailLineCount) {
    detailLines.push(...fitLines(location, maxWidth, detailLineCount - detailLines.length, detailFont));
  }
  return { titleLines, detailLines: detailLines.slice(0, detailLineCount) };
}

function getLineWidth(blockWidth: number, metrics: Metrics): number {
  return blockWidth - metrics.stripeWidth - metrics.leftPadding - RIGHT_PADDING;
}

function fitsSubject({ subjectName, width }: BlockTextInput, metrics: Metrics): boolean {
  return fitsWithoutShortening(subjectName, getLineWidth(width, metrics), { size: metrics.titleSize, weight: 'bold' });
}

function getMetrics(input: BlockTextInput): Metrics {
  const { width, height, fontScale } = input;
  if (width < COMPACT_WIDTH) return { ...COMPACT_METRICS, lineHeight: Math.min(COMPACT_METRICS.lineHeight, height) };
  if (height < COMPACT_HEIGHT) return { ...REGULAR_METRICS, titleSize: COMPACT_METRICS.titleSize, lineHeight: height };
  const { titleSize, detailSize, lineHeight } = REGULAR_METRICS;
  const metrics = {
    ...REGULAR_METRICS,
    titleSize: titleSize * fontScale,
    detailSize: detailSize * fontScale,
    lineHeight: lineHeight * fontScale,
  };
  return fitsSubject(input, metrics) ? metrics : { ...metrics, ...COMPACT_FONT };
}

function shouldRotate(input: BlockTextInput): boolean {
  const { subjectName, width, height } = input;
  if (width >= OPTIONAL_ROTATION_WIDTH || height <= width || isHangulSyllable(subjectName.charAt(0))) return false;
  return width < FORCED_ROTATION_WIDTH || !fitsSubject(input, COMPACT_METRICS);
}

function layOutRotatedText({ subjectName, width, height }: BlockTextInput): BlockTextLayout {
  const { stripeWidth, titleSize, lineHeight } = COMPACT_METRICS;
  const lineCount = Math.floor((width - stripeWidth) / lineHeight);
  const titleLines = fitLines(subjectName, height - MAX_TOP_PADDING, lineCount, { size: titleSize, weight: 'bold' });
  return { ...COMPACT_METRICS, titleLines, detailLines: [], isRotated: true, topPadding: MAX_TOP_PADDING - 1 };
}

export function layOutBlockText(input: BlockTextInput): BlockTextLayout {
  if (shouldRotate(input)) return layOutRotatedText(input);
  const metrics = getMetrics(input);
  const topPadding = Math.min(MAX_TOP_PADDING, (input.height - metrics.lineHeight) / 2);
  const lineCount = Math.max(1, Math.floor((input.height - topPadding) / metrics.lineHeight));
  const lines = fillTextArea(input, metrics, getLineWidth(input.width, metrics), lineCount);
  return { ...metrics, ...lines, isRotated: false, topPadding };
}
