import { getBaseline, type Frame, type Size, type TextRun } from './export-geometry';
import type { Span } from './line-wrapper';

export const LINE_HEIGHT_EM = 1.2;
export const SPAN_GAP = 4;
const MAX_TOP_PADDING = 4.5;
const MAX_ROW_GAP = 2;

/** One line of a block. `leading` has the largest font and sets the height. */
export interface TextRow {
  leading: Span;
  /** Follows `leading`. */
  inline?: Span;
  /** Aligned to the right edge. */
  trailing?: Span;
}

function measureRowWidth({ leading, inline }: TextRow): number {
  return inline ? leading.width + 2 * SPAN_GAP + inline.width : leading.width;
}

function measureRowsHeight(rows: TextRow[]): number {
  return rows.reduce((height, row) => height + row.leading.font.size * LINE_HEIGHT_EM, 0);
}

export function areRowsWithin(rows: TextRow[], size: Size): boolean {
  return measureRowsHeight(rows) <= size.height && rows.every((row) => measureRowWidth(row) <= size.width);
}

/** Adds `span` at the right of the first or last row, or else as a new row. `undefined` when it exceeds `size`. */
export function appendSpan(rows: TextRow[], span: Span, size: Size): TextRow[] | undefined {
  const targetRow = [rows[0], rows[rows.length - 1]].find(
    (row) => row && measureRowWidth(row) + SPAN_GAP + span.width <= size.width,
  );
  if (targetRow) return rows.map((row) => (row === targetRow ? { ...row, trailing: span } : row));
  const extendedRows = [...rows, { leading: { text: '', font: span.font, width: 0 }, trailing: span }];
  return span.width <= size.width && areRowsWithin(extendedRows, size) ? extendedRows : undefined;
}

/** Stacks `rows` from the top of `frame`, or centers them when it has little spare height. */
export function positionRows(rows: TextRow[], frame: Frame): TextRun[] {
  const spareHeight = frame.height - measureRowsHeight(rows);
  const rowGap = Math.min(MAX_ROW_GAP, spareHeight / (rows.length + 3));
  let rowY = frame.y + Math.min(MAX_TOP_PADDING, (spareHeight - rowGap * (rows.length - 1)) / 2);
  const runs: TextRun[] = [];
  for (const { leading, inline, trailing } of rows) {
    const rowHeight = leading.font.size * LINE_HEIGHT_EM;
    const y = getBaseline(rowY + rowHeight / 2, leading.font);
    const addRun = (span: Span | undefined, anchor: TextRun['anchor'], x: number): void => {
      if (span?.text) runs.push({ text: span.text, font: span.font, anchor, x, y });
    };
    addRun(leading, 'start', frame.x);
    addRun(inline, 'start', frame.x + leading.width + 2 * SPAN_GAP);
    addRun(trailing, 'end', frame.x + frame.width);
    rowY += rowHeight + rowGap;
  }
  return runs;
}
