import type { ChildColorKey } from '@/domain/palette';
import type { Child } from '@/domain/schemas';
import { measureText, type FontSpec } from '@/domain/text-layout';
import { getBaseline, PRINTABLE_WIDTH, SHEET_MARGIN, type TextRun } from './export-geometry';
import { layOutLegend, type Legend, type LegendStyle } from './legend-layout';

const TITLE_HEIGHT = 36;
const MAX_TITLE_SIZE = 34;
/** The legend moves below a title that it would reduce to less than this size. */
const MIN_INLINE_TITLE_SIZE = 26;
const TITLE_LEGEND_GAP = 40;

const CHILD_LEGEND_STYLE: LegendStyle = {
  font: { size: 18, weight: 'bold' },
  compactFont: { size: 14, weight: 'bold' },
  maxWidth: PRINTABLE_WIDTH,
  maxHeight: 44,
};

export interface HeaderLayout {
  title: TextRun;
  childLegend: Legend<ChildColorKey>;
  bottomY: number;
}

/** The title is scaled down to fit, and never shortened. */
export function layOutHeader(title: string, children: Child[]): HeaderLayout {
  const legend = layOutLegend(children, CHILD_LEGEND_STYLE);
  const titleWidthEm = measureText(title, { size: 1, weight: 'bold' });
  const inlineTitleSize = (PRINTABLE_WIDTH - legend.width - TITLE_LEGEND_GAP) / titleWidthEm;
  const isLegendInline = legend.height <= TITLE_HEIGHT && inlineTitleSize >= MIN_INLINE_TITLE_SIZE;
  const font: FontSpec = {
    size: Math.min(MAX_TITLE_SIZE, Math.floor(isLegendInline ? inlineTitleSize : PRINTABLE_WIDTH / titleWidthEm)),
    weight: 'bold',
  };
  const titleBottomY = SHEET_MARGIN + TITLE_HEIGHT;
  const childLegend = isLegendInline
    ? { ...legend, x: SHEET_MARGIN + PRINTABLE_WIDTH - legend.width, y: titleBottomY - legend.height }
    : { ...legend, x: SHEET_MARGIN, y: titleBottomY + 8 };
  return {
    title: {
      text: title,
      font,
      anchor: 'start',
      x: SHEET_MARGIN,
      y: getBaseline(titleBottomY - TITLE_HEIGHT / 2, font),
    },
    childLegend,
    bottomY: isLegendInline ? titleBottomY + 16 : childLegend.y + legend.height,
  };
}
