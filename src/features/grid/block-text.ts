import { getInitial } from '@/domain/text';
import {
  ellipsizeText,
  isHangulSyllable,
  measureText,
  wrapAtGraphemes,
  wrapAtWords,
  type FontSpec,
} from '@/domain/text-layout';

/** Below either size, a block uses the compact metrics. */
const COMPACT_WIDTH = 52;
const COMPACT_HEIGHT = 20;
const RIGHT_PADDING = 1;
const MAX_TOP_PADDING = 4;

const REGULAR_METRICS = { stripeWidth: 4, leftPadding: 4, titleSize: 12, detailSize: 11, lineHeight: 14 };
const COMPACT_METRICS = { stripeWidth: 3, leftPadding: 1.5, titleSize: 10, detailSize: 10, lineHeight: 12 };

export interface BlockTextInput {
  subjectName: string;
  startTime: string;
  /** Given only when the block is beside a sibling's. */
  childName: string | null;
  location: string | null;
  width: number;
  height: number;
  fontScale: number;
}

export type BlockTextLayout = typeof REGULAR_METRICS & {
  topPadding: number;
  titleLines: string[];
  detailLines: string[];
};

/** Hangul may break between syllables. In other scripts a broken word is harder to read than a shortened one. */
function fitLines(text: string, maxWidth: number, maxLineCount: number, font: FontSpec): string[] {
  const lines = wrapAtWords(text, maxWidth, font).flatMap((line) =>
    isHangulSyllable(line.charAt(0)) && measureText(line, font) > maxWidth
      ? wrapAtGraphemes(line, maxWidth, font)
      : line,
  );
  return lines
    .slice(0, maxLineCount)
    .map((line, index) => (index === maxLineCount - 1 ? lines.slice(index).join(' ') : line))
    .map((line) => ellipsizeText(line, maxWidth, font) || getInitial(line))
    .filter((line) => measureText(line, font) <= maxWidth);
}

function getMetrics({ width, height, fontScale }: BlockTextInput): typeof REGULAR_METRICS {
  if (width < COMPACT_WIDTH) return { ...COMPACT_METRICS, lineHeight: Math.min(COMPACT_METRICS.lineHeight, height) };
  if (height < COMPACT_HEIGHT) return { ...REGULAR_METRICS, titleSize: COMPACT_METRICS.titleSize, lineHeight: height };
  const { titleSize, detailSize, lineHeight } = REGULAR_METRICS;
  return {
    ...REGULAR_METRICS,
    titleSize: titleSize * fontScale,
    detailSize: detailSize * fontScale,
    lineHeight: lineHeight * fontScale,
  };
}

/** Fits whole lines into a block. A small block drops the location first, then the time, then shortens the subject. */
export function layoutBlockText(input: BlockTextInput): BlockTextLayout {
  const { subjectName, startTime, childName, location, width, height } = input;
  const metrics = getMetrics(input);
  const maxWidth = width - metrics.stripeWidth - metrics.leftPadding - RIGHT_PADDING;
  const topPadding = Math.min(MAX_TOP_PADDING, (height - metrics.lineHeight) / 2);
  const lineCount = Math.max(1, Math.floor((height - topPadding) / metrics.lineHeight));
  const detailFont: FontSpec = { size: metrics.detailSize, weight: 'regular' };

  const titleLines = fitLines(subjectName, maxWidth, lineCount, { size: metrics.titleSize, weight: 'bold' });
  const detailLines = measureText(startTime, detailFont) <= maxWidth ? [startTime] : [];
  const detailLineCount = lineCount - titleLines.length;
  if (childName !== null) detailLines.push(...fitLines(childName, maxWidth, 1, detailFont));
  if (location !== null && width >= COMPACT_WIDTH && detailLines.length < detailLineCount) {
    detailLines.push(...fitLines(location, maxWidth, detailLineCount - detailLines.length, detailFont));
  }
  return { ...metrics, topPadding, titleLines, detailLines: detailLines.slice(0, detailLineCount) };
}
