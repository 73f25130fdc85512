import { memoizeByKey } from '@/domain/reminders/memoize';
import { ellipsizeText, wrapAtWords, type FontSpec } from '@/domain/text-layout';
import type { LabeledChild } from './child-labels';
import type { Frame, Size, TextRun } from './export-geometry';
import { createLineWrapper, createSpan, type LineWrapper } from './line-wrapper';
import { appendSpan, areRowsWithin, LINE_HEIGHT_EM, positionRows, SPAN_GAP, type TextRow } from './text-rows';

/** `minWidth` limits the size by the width of a line, so that blocks in equal lanes look alike. */
const FONT_SIZES = [
  { minWidth: 110, subject: 15, detail: 12 },
  { minWidth: 76, subject: 13, detail: 10.5 },
  { minWidth: 50, subject: 11, detail: 9 },
  { minWidth: 36, subject: 9.5, detail: 8.5 },
  { minWidth: 0, subject: 8, detail: 7.5 },
  { minWidth: 0, subject: 7, detail: 7 },
];
const LARGE_FONT_SIZES = [{ minWidth: 160, subject: 20, detail: 14 }, ...FONT_SIZES];
/** The location is omitted when it would reduce the subject to less than this size. */
const MIN_SUBJECT_SIZE_WITH_LOCATION = 9.5;
const MAX_SHORTENED_SIZE = 9;
const MIN_FONT_SIZE = 6;
/** A narrower line holds too few letters to identify a subject. */
const MIN_SUBJECT_WIDTH = 20;
/** A narrower line would split the digits of a time. */
const MIN_SPLIT_DETAIL_WIDTH = 40;
const DETAIL_SEPARATOR = ' · ';

export interface BlockLabels {
  subject: string;
  timeRange: string;
  /** A function, because few blocks need it and a translation is slow. */
  getStartTime: () => string;
  location: string | null;
  pickup: string | null;
  /** `null` on a sheet with one child. */
  child: LabeledChild | null;
}

interface TypeScale {
  subject: LineWrapper;
  detail: LineWrapper;
  child: LineWrapper;
  canSplitDetailWords: boolean;
}

function createTypeScales(maxWidth: number, fontSizes: typeof FONT_SIZES): TypeScale[] {
  return fontSizes
    .filter((sizes) => sizes.minWidth <= maxWidth)
    .map((sizes) => ({
      subject: createLineWrapper(maxWidth, { size: sizes.subject, weight: 'bold' }),
      detail: createLineWrapper(maxWidth, { size: sizes.detail, weight: 'regular' }),
      child: createLineWrapper(maxWidth, { size: sizes.detail, weight: 'bold' }),
      canSplitDetailWords: maxWidth >= MIN_SPLIT_DETAIL_WIDTH && sizes.subject <= MIN_SUBJECT_SIZE_WITH_LOCATION,
    }));
}

/** The details go below the subject: on one line if they fit, or else each on its own. */
function arrangeStacked(subject: string, details: string[], scale: TypeScale): TextRow[] | undefined {
  const lines = [...scale.subject.wrapText(subject).lines];
  const joinedLine = details.length > 1 && scale.detail.fitLine(details.join(DETAIL_SEPARATOR));
  for (const detail of joinedLine ? [joinedLine.text] : details) {
    const wrappedDetail = scale.detail.wrapText(detail);
    if (wrappedDetail.hasSplitWord && !scale.canSplitDetailWords) return undefined;
    lines.push(...wrappedDetail.lines);
  }
  return lines.map((leading) => ({ leading }));
}

/** The subject and the details share one line. */
function arrangeInline(subject: string, details: string[], scale: TypeScale): TextRow[] | undefined {
  const leading = scale.subject.fitLine(subject);
  const inline = scale.detail.fitLine(details.join(DETAIL_SEPARATOR));
  return leading && inline && [{ leading, inline }];
}

function appendChild(rows: TextRow[], child: LabeledChild, scale: TypeScale, size: Size): TextRow[] | undefined {
  const appendLabel = (label: string): TextRow[] | undefined => {
    const span = scale.child.fitLine(label);
    return span && appendSpan(rows, span, size);
  };
  return appendLabel(child.name) ?? appendLabel(child.abbreviation);
}

/** The subject, `details` and the child, unshortened and at the largest of `scales` that fits `size`. */
function fitRows(
  { subject, child }: BlockLabels,
  details: (string | null)[],
  scales: TypeScale[],
  size: Size,
): TextRow[] | undefined {
  const presentDetails = details.filter((detail) => detail !== null);
  for (const arrangeRows of [arrangeStacked, arrangeInline]) {
    for (const scale of scales) {
      const rows = arrangeRows(subject, presentDetails, scale);
      if (!rows || !areRowsWithin(rows, size)) continue;
      const completeRows = child ? appendChild(rows, child, scale, size) : rows;
      if (completeRows) return completeRows;
    }
  }
  return undefined;
}

/** As much of the subject as fits beside the child's abbreviation. */
function shortenRows({ subject, child }: BlockLabels, size: Size): TextRow[] {
  const fontSize = Math.min(MAX_SHORTENED_SIZE, Math.floor((2 * size.height) / LINE_HEIGHT_EM) / 2, size.width);
  if (fontSize < MIN_FONT_SIZE) return [];
  const font: FontSpec = { size: fontSize, weight: 'bold' };
  const childSpan = child && createSpan(child.abbreviation, font);
  const lines = size.width < MIN_SUBJECT_WIDTH ? [] : wrapAtWords(subject, size.width, font);
  const maxRowCount = Math.floor(size.height / (fontSize * LINE_HEIGHT_EM));
  const rows = lines.slice(0, maxRowCount).map((line, index) => {
    const isLastRow = index === maxRowCount - 1;
    const text = isLastRow ? lines.slice(index).join(' ') : line;
    const maxWidth = isLastRow && childSpan ? size.width - SPAN_GAP - childSpan.width : size.width;
    return { leading: createSpan(ellipsizeText(text, maxWidth, font), font) };
  });
  return (childSpan && appendSpan(rows, childSpan, size)) ?? rows;
}

function selectRows(labels: BlockLabels, allScales: TypeScale[], size: Size): TextRow[] {
  const { subject, timeRange, getStartTime, location, pickup } = labels;
  if (size.width < MIN_SUBJECT_WIDTH) return shortenRows(labels, size);
  // A word is split only when it is too wide at every font size.
  const unsplitScales = allScales.filter((scale) => !scale.subject.wrapText(subject).hasSplitWord);
  const scales = unsplitScales.length > 0 ? unsplitScales : allScales.slice(-2);
  const locationScales = scales.filter(
    (scale, index) => index === 0 || scale.subject.font.size >= MIN_SUBJECT_SIZE_WITH_LOCATION,
  );
  return (
    (location && fitRows(labels, [timeRange, location, pickup], locationScales, size)) ||
    (pickup && fitRows(labels, [timeRange, pickup], scales, size)) ||
    fitRows(labels, [timeRange], scales, size) ||
    fitRows(labels, [getStartTime()], scales, size) ||
    fitRows(labels, [], scales, size) ||
    shortenRows(labels, size)
  );
}

/**
 * Returns a function that lays out a block's text within `frame`. As space runs out, the font shrinks; then the
 * location, the pickup, the end time and the start time are omitted in that order; then the subject is shortened.
 */
export function createBlockTextLayout(isLargeText: boolean): (labels: BlockLabels, frame: Frame) => TextRun[] {
  const fontSizes = isLargeText ? LARGE_FONT_SIZES : FONT_SIZES;
  const getTypeScales = memoizeByKey((width: number) => createTypeScales(width, fontSizes));
  return (labels, frame) => positionRows(selectRows(labels, getTypeScales(frame.width), frame), frame);
}
