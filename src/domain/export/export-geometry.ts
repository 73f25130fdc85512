// Lengths and font sizes are in sheet units. One unit is 0.25 mm on A4 paper.
import type { FontSpec } from '@/domain/text-layout';

export const SHEET_WIDTH = 1188;
export const SHEET_HEIGHT = 840;
/** 11 mm, which is outside the unprintable border of a home printer. */
export const SHEET_MARGIN = 44;
export const PRINTABLE_WIDTH = SHEET_WIDTH - 2 * SHEET_MARGIN;

export const EXPORT_SIZE_PX = { width: 2 * SHEET_WIDTH, height: 2 * SHEET_HEIGHT };

/** Half of Pretendard's cap height. */
const BASELINE_OFFSET_EM = 0.35;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Frame extends Point, Size {}

/** One line of text. `x` is the position of its `anchor`, and `y` is its baseline. */
export interface TextRun extends Point {
  text: string;
  font: FontSpec;
  anchor: 'start' | 'middle' | 'end';
}

/** The baseline that centers a line of `font` on `centerY`. */
export function getBaseline(centerY: number, font: FontSpec): number {
  return centerY + font.size * BASELINE_OFFSET_EM;
}

/** Rounds `length` to a pixel of the exported image, so that lines and edges are sharp. */
export function roundToPixel(length: number): number {
  return Math.round(length * 2) / 2;
}
