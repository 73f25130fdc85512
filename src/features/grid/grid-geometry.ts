import { groupByKey } from '@/domain/collections';
import { assignLanes } from '@/domain/lanes';
import type { Block } from '@/domain/schemas';
import { getDuration, type TimeRange } from '@/domain/time';
import type { Weekday } from '@/domain/weekdays';
import { MIN_TOUCH_SIZE } from '@/shared/theme/metrics';

export const GUTTER_WIDTH = 34;
export const MINUTE_HEIGHT = 72 / 60;
/** Room above the day's start and below its end, so that a handle's whole touch target is inside the content. */
export const CONTENT_PADDING = MIN_TOUCH_SIZE;
/** The height that the add button and the selection bar cover, above the bottom safe area. */
export const BOTTOM_CONTROLS_HEIGHT = 84;
const RIGHT_MARGIN = 4;
const BLOCK_GAP = 1;
/** Keeps the days apart where three or more lanes would look like one run of strips. */
const CROWDED_COLUMN_MARGIN = 2;
const WIDENED_COLUMN_WEIGHT = 4;

export interface Column {
  weekday: Weekday;
  left: number;
  width: number;
}

export interface GridGeometry {
  dayRange: TimeRange;
  columns: Column[];
  width: number;
}

export interface VerticalFrame {
  top: number;
  height: number;
}

export interface Frame extends VerticalFrame {
  left: number;
  width: number;
}

export interface PositionedBlock extends Frame {
  block: Block;
  sharesColumn: boolean;
}

export function layOutColumns(weekdays: Weekday[], gridWidth: number, widenedWeekday: Weekday | null): Column[] {
  const getWeight = (weekday: Weekday): number => (weekday === widenedWeekday ? WIDENED_COLUMN_WEIGHT : 1);
  const totalWeight = weekdays.reduce((sum, weekday) => sum + getWeight(weekday), 0);
  const unitWidth = (gridWidth - GUTTER_WIDTH - RIGHT_MARGIN) / totalWeight;
  let nextLeft = GUTTER_WIDTH;
  return weekdays.map((weekday) => {
    const column = { weekday, left: nextLeft, width: getWeight(weekday) * unitWidth };
    nextLeft += column.width;
    return column;
  });
}

/** The offset of `minute` from the top of the scrolling content. */
export function getMinuteY(minute: number, dayRange: TimeRange): number {
  'worklet';
  return CONTENT_PADDING + (minute - dayRange.startMin) * MINUTE_HEIGHT;
}

export function getVerticalFrame(range: TimeRange, dayRange: TimeRange): VerticalFrame {
  'worklet';
  return {
    top: getMinuteY(range.startMin, dayRange) + BLOCK_GAP / 2,
    height: getDuration(range) * MINUTE_HEIGHT - BLOCK_GAP,
  };
}

/** In column order and then time order, which is also the order that a screen reader follows. */
export function layOutBlocks(
  blocks: Block[],
  childIds: string[],
  { columns, dayRange }: GridGeometry,
): PositionedBlock[] {
  const blocksByWeekday = groupByKey(blocks, (block) => block.weekday);
  return columns.flatMap((column) =>
    assignLanes(blocksByWeekday.get(column.weekday) ?? [], childIds).map(({ block, laneIndex, laneCount }) => {
      const sharesColumn = laneCount > 1;
      const margin = laneCount > 2 ? CROWDED_COLUMN_MARGIN : 0;
      const laneWidth = (column.width - 2 * margin) / laneCount;
      const left = column.left + margin + laneIndex * laneWidth + BLOCK_GAP / 2;
      return { block, ...getVerticalFrame(block, dayRange), left, width: laneWidth - BLOCK_GAP, sharesColumn };
    }),
  );
}

export function containsPoint(frame: Frame, x: number, y: number): boolean {
  'worklet';
  return x >= frame.left && x <= frame.left + frame.width && y >= frame.top && y <= frame.top + frame.height;
}
