import type { ReactNode } from 'react';
import Svg, { G, Path, Rect, Text } from 'react-native-svg';
import type { BlockLayout } from '@/domain/export/block-layout';
import { SHEET_HEIGHT, SHEET_WIDTH, type TextRun } from '@/domain/export/export-geometry';
import type { ExportLayout, GridLayout } from '@/domain/export/export-layout';
import type { Legend } from '@/domain/export/legend-layout';
import { LIGHT_THEME } from '@/shared/theme/colors';
import { FONTS } from '@/shared/theme/typography';

const { colors, childColors, subjectFills, subjectTexts } = LIGHT_THEME;

/** Unlike native text, SVG text needs `fontWeight`: on iOS its default of "normal" selects the family's regular face. */
const FONT_PROPS = {
  regular: { fontFamily: FONTS.regular, fontWeight: 'normal' },
  bold: { fontFamily: FONTS.bold, fontWeight: 'bold' },
} as const;

/** The theme's `border` color is too faint on paper for the hour and day lines. */
const HOUR_LINE_OPACITY = 0.25;
const DAY_LINE_OPACITY = 0.45;

function TextRuns({ runs, color }: { runs: TextRun[]; color: string }): ReactNode {
  return runs.map(({ text, font, anchor, x, y }, index) => (
    <Text key={index} x={x} y={y} textAnchor={anchor} fill={color} fontSize={font.size} {...FONT_PROPS[font.weight]}>
      {text}
    </Text>
  ));
}

function GridLines({ grid }: { grid: GridLayout }): ReactNode {
  const { frame, columnLineXs, hourLineYs, halfHourLineYs } = grid;
  const createRowPath = (lineYs: number[]): string => lineYs.map((y) => `M${frame.x} ${y}h${frame.width}`).join('');
  const columnPath = columnLineXs.map((x) => `M${x} ${frame.y}v${frame.height}`).join('');
  return (
    <G fill="none">
      <Path d={createRowPath(halfHourLineYs)} stroke={colors.border} />
      <Path d={createRowPath(hourLineYs)} stroke={colors.textSecondary} strokeOpacity={HOUR_LINE_OPACITY} />
      <Path d={columnPath} stroke={colors.textSecondary} strokeOpacity={DAY_LINE_OPACITY} />
    </G>
  );
}

function BlockShape({ block }: { block: BlockLayout }): ReactNode {
  const { frame, stripeWidth, subjectColorKey, childColorKey, textRuns } = block;
  const { x, y, height } = frame;
  const radius = Math.min(stripeWidth, height / 2);
  const arc = `a${radius} ${radius} 0 0 0`;
  // The stripe has its own rounded outline, because Android does not antialias a clip path.
  const stripePath = [
    `M${x + stripeWidth} ${y}H${x + radius}`,
    `${arc} ${-radius} ${radius}V${y + height - radius}`,
    `${arc} ${radius} ${radius}H${x + stripeWidth}Z`,
  ].join('');
  return (
    <>
      <Rect {...frame} rx={radius} fill={subjectFills[subjectColorKey]} />
      <Path d={stripePath} fill={childColors[childColorKey]} />
      <TextRuns runs={textRuns} color={subjectTexts[subjectColorKey]} />
    </>
  );
}

interface LegendGroupProps<ColorKey extends string> {
  legend: Legend<ColorKey>;
  palette: Record<ColorKey, string>;
  swatchRadius: number;
}

function LegendGroup<ColorKey extends string>({
  legend,
  palette,
  swatchRadius,
}: LegendGroupProps<ColorKey>): ReactNode {
  return (
    <G transform={`translate(${legend.x} ${legend.y})`}>
      {legend.entries.map(({ swatch, colorKey }, index) => (
        <Rect key={index} {...swatch} rx={swatchRadius} fill={palette[colorKey]} />
      ))}
      <TextRuns runs={legend.entries.map((entry) => entry.label)} color={colors.text} />
    </G>
  );
}

/** The A4 page, scaled to fill its parent. It ignores the app's theme and the device's font scale. */
export function ExportSheet({ layout }: { layout: ExportLayout }): ReactNode {
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${SHEET_WIDTH} ${SHEET_HEIGHT}`}>
      <Rect width={SHEET_WIDTH} height={SHEET_HEIGHT} fill={colors.background} />
      <TextRuns runs={[layout.title]} color={colors.text} />
      <LegendGroup legend={layout.childLegend} palette={childColors} swatchRadius={7} />
      <TextRuns runs={layout.dayHeaders} color={colors.text} />
      <TextRuns runs={layout.timeLabels} color={colors.textSecondary} />
      <GridLines grid={layout.grid} />
      {layout.blocks.map((block) => (
        <BlockShape key={block.id} block={block} />
      ))}
      <LegendGroup legend={layout.subjectLegend} palette={subjectFills} swatchRadius={4} />
    </Svg>
  );
}
