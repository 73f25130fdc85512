import type { ChildColorKey, SubjectColorKey } from '@/domain/palette';
import { measureText, type FontSpec } from '@/domain/text-layout';
import { listSteps, MINUTES_PER_HOUR } from '@/domain/time';
import type { Weekday } from '@/domain/weekdays';
import { layOutBlocks, type BlockFormatters, type BlockLayout } from './block-layout';
import type { ExportContent } from './export-content';
import {
  getBaseline,
  PRINTABLE_WIDTH,
  roundToPixel,
  SHEET_HEIGHT,
  SHEET_MARGIN,
  type Frame,
  type TextRun,
} from './export-geometry';
import { layOutHeader } from './header-layout';
import { layOutLegend, type Legend } from './legend-layout';
import { createTimeScale } from './time-scale';

const DAY_HEADER_FONT: FontSpec = { size: 16, weight: 'bold' };
const DAY_HEADER_HEIGHT = 40;
const TIME_LABEL_FONT: FontSpec = { size: 13, weight: 'regular' };
const TIME_LABEL_GAP = 12;
const MIN_DIVIDED_HOUR_HEIGHT = 36;
const SUBJECT_LEGEND_GAP = 18;
const SUBJECT_LEGEND_STYLE = {
  font: { size: 13, weight: 'regular' },
  compactFont: { size: 11, weight: 'regular' },
  maxHeight: 90,
} as const;

interface ExportFormatters extends BlockFormatters {
  formatWeekday(weekday: Weekday, width: 'wide'): string;
}

export interface GridLayout {
  frame: Frame;
  columnLineXs: number[];
  hourLineYs: number[];
  halfHourLineYs: number[];
}

export interface ExportLayout {
  title: TextRun;
  childLegend: Legend<ChildColorKey>;
  dayHeaders: TextRun[];
  timeLabels: TextRun[];
  grid: GridLayout;
  blocks: BlockLayout[];
  subjectLegend: Legend<SubjectColorKey>;
}

/** Positions every shape and line of text on the sheet. The grid takes the space that the header and legend leave. */
export function layOutExportSheet(title: string, content: ExportContent, formatters: ExportFormatters): ExportLayout {
  const { weekdays, range } = content;
  const hourStarts = listSteps(range, MINUTES_PER_HOUR);
  const hourMarks = [...hourStarts, range.endMin].map((minute) => ({ minute, text: formatters.formatTime(minute) }));
  const labelWidth = Math.ceil(Math.max(...hourMarks.map(({ text }) => measureText(text, TIME_LABEL_FONT))));
  const x = SHEET_MARGIN + labelWidth + TIME_LABEL_GAP;
  const width = PRINTABLE_WIDTH - labelWidth - TIME_LABEL_GAP;

  const header = layOutHeader(title, content.children);
  const legend = layOutLegend(content.subjects, { ...SUBJECT_LEGEND_STYLE, maxWidth: width });
  const legendY = SHEET_HEIGHT - SHEET_MARGIN - legend.height;
  const y = header.bottomY + DAY_HEADER_HEIGHT;
  const frame = { x, y, width, height: legendY - SUBJECT_LEGEND_GAP - y };

  const getX = (columnOffset: number): number => roundToPixel(x + (columnOffset * width) / weekdays.length);
  const getY = createTimeScale(range, content.blocks, frame);
  return {
    title: header.title,
    childLegend: header.childLegend,
    dayHeaders: weekdays.map((weekday, columnIndex) => ({
      text: formatters.formatWeekday(weekday, 'wide'),
      font: DAY_HEADER_FONT,
      anchor: 'middle',
      x: getX(columnIndex + 0.5),
      y: getBaseline(y - DAY_HEADER_HEIGHT / 2, DAY_HEADER_FONT),
    })),
    timeLabels: hourMarks.map(({ minute, text }) => ({
      text,
      font: TIME_LABEL_FONT,
      anchor: 'end',
      x: x - TIME_LABEL_GAP,
      y: getBaseline(getY(minute), TIME_LABEL_FONT),
    })),
    grid: {
      frame,
      columnLineXs: Array.from({ length: weekdays.length + 1 }, (_, index) => getX(index)),
      hourLineYs: hourMarks.map(({ minute }) => getY(minute)),
      halfHourLineYs: hourStarts
        .filter((minute) => getY(minute + MINUTES_PER_HOUR) - getY(minute) >= MIN_DIVIDED_HOUR_HEIGHT)
        .map((minute) => getY(minute + MINUTES_PER_HOUR / 2)),
    },
    blocks: layOutBlocks(content, frame, getY, formatters),
    subjectLegend: { ...legend, x, y: legendY },
  };
}
