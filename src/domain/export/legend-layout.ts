import { ellipsizeText, measureText, type FontSpec } from '@/domain/text-layout';
import { getBaseline, type Frame, type Size, type TextRun } from './export-geometry';

const SWATCH_GAP = 7;
const ENTRY_GAP_EM = 1.3;
const ROW_HEIGHT_EM = 1.6;
const MIN_LABEL_WIDTH = 40;
const LABEL_SHRINK_FACTOR = 0.85;

interface LegendItem<ColorKey> {
  name: string;
  colorKey: ColorKey;
}

interface LegendEntry<ColorKey> {
  colorKey: ColorKey;
  swatch: Frame;
  label: TextRun;
}

interface LegendContent<ColorKey> extends Size {
  entries: LegendEntry<ColorKey>[];
}

/** The entries' coordinates are relative to `x` and `y`. */
export type Legend<ColorKey> = LegendContent<ColorKey> & Frame;

export interface LegendStyle {
  font: FontSpec;
  /** Replaces `font` when the legend would exceed `maxHeight`. */
  compactFont: FontSpec;
  maxWidth: number;
  maxHeight: number;
}

function wrapEntries<ColorKey>(
  items: LegendItem<ColorKey>[],
  font: FontSpec,
  maxWidth: number,
  maxLabelWidth: number,
): LegendContent<ColorKey> {
  const rowHeight = Math.round(font.size * ROW_HEIGHT_EM);
  const swatchSize = Math.min(font.size + 1, 14);
  const labelOffset = swatchSize + SWATCH_GAP;
  const legend: LegendContent<ColorKey> = { entries: [], width: 0, height: 0 };
  let x = Infinity;
  for (const { name, colorKey } of items) {
    const text = ellipsizeText(name, maxLabelWidth, font);
    const entryWidth = labelOffset + measureText(text, font);
    if (x + entryWidth > maxWidth) {
      x = 0;
      legend.height += rowHeight;
    }
    const centerY = legend.height - rowHeight / 2;
    legend.entries.push({
      colorKey,
      swatch: { x, y: centerY - swatchSize / 2, width: swatchSize, height: swatchSize },
      label: { text, font, anchor: 'start', x: x + labelOffset, y: getBaseline(centerY, font) },
    });
    legend.width = Math.max(legend.width, x + entryWidth);
    x += entryWidth + font.size * ENTRY_GAP_EM;
  }
  return legend;
}

/** Wraps `items` into rows. To stay within `maxHeight` it reduces the font, then shortens names, then omits rows. */
export function layOutLegend<ColorKey>(items: LegendItem<ColorKey>[], style: LegendStyle): LegendContent<ColorKey> {
  const { font, compactFont, maxWidth, maxHeight } = style;
  let legend = wrapEntries(items, font, maxWidth, Infinity);
  let maxLabelWidth = maxWidth / 2;
  while (legend.height > maxHeight && maxLabelWidth >= MIN_LABEL_WIDTH) {
    legend = wrapEntries(items, compactFont, maxWidth, maxLabelWidth);
    maxLabelWidth *= LABEL_SHRINK_FACTOR;
  }
  return {
    width: legend.width,
    height: Math.min(legend.height, maxHeight),
    entries: legend.entries.filter(({ swatch }) => swatch.y + swatch.height <= maxHeight),
  };
}
