import { getById, groupByKey } from '@/domain/collections';
import { assignLanes } from '@/domain/lanes';
import type { ChildColorKey, SubjectColorKey } from '@/domain/palette';
import { memoizeByKey } from '@/domain/reminders/memoize';
import type { Block } from '@/domain/schemas';
import type { TimeRange } from '@/domain/time';
import { createBlockTextLayout, type BlockLabels } from './block-text';
import type { ExportContent } from './export-content';
import { roundToPixel, type Frame, type TextRun } from './export-geometry';

const COLUMN_PADDING = 3;
const LANE_GAP = 1.5;
const ROW_GAP = 1;
/** A lower block needs the height of the gap for its text. */
const MIN_HEIGHT_WITH_GAP = 10;

const BLOCK_INSETS = [
  { minWidth: 130, stripeWidth: 5, textPadding: 7 },
  { minWidth: 90, stripeWidth: 5, textPadding: 4.5 },
  { minWidth: 60, stripeWidth: 4, textPadding: 3 },
];
const NARROW_BLOCK_INSETS = { stripeWidth: 3, textPadding: 1.5 };
/** A lower block gives all of its height to one line of text. */
const MIN_PADDED_HEIGHT = 16;
const VERTICAL_PADDING = 1.5;
/** A sheet has large text when every block is at least this high. */
const MIN_LARGE_TEXT_HEIGHT = 54;

export interface BlockFormatters {
  formatTime(minute: number): string;
  formatTimeRange(range: TimeRange): string;
  formatPickup(name: string): string;
}

export interface BlockLayout {
  id: string;
  frame: Frame;
  stripeWidth: number;
  subjectColorKey: SubjectColorKey;
  childColorKey: ChildColorKey;
  textRuns: TextRun[];
}

function getBlockMetrics({ x, y, width, height }: Frame): { stripeWidth: number; textFrame: Frame } {
  const { stripeWidth, textPadding } = BLOCK_INSETS.find(({ minWidth }) => width >= minWidth) ?? NARROW_BLOCK_INSETS;
  const verticalPadding = height >= MIN_PADDED_HEIGHT ? VERTICAL_PADDING : 0;
  return {
    stripeWidth,
    textFrame: {
      x: x + stripeWidth + textPadding,
      y: y + verticalPadding,
      width: width - stripeWidth - 2 * textPadding,
      height: height - 2 * verticalPadding,
    },
  };
}

/** The blocks of `content` in day order, then time order. `getY` maps a minute to its y coordinate in `gridFrame`. */
export function layOutBlocks(
  { weekdays, blocks, children, subjects }: ExportContent,
  gridFrame: Frame,
  getY: (minute: number) => number,
  formatters: BlockFormatters,
): BlockLayout[] {
  const isLargeText = blocks.every((block) => getY(block.endMin) - getY(block.startMin) >= MIN_LARGE_TEXT_HEIGHT);
  const layOutText = createBlockTextLayout(isLargeText);
  const getChild = memoizeByKey((childId: string) => getById(children, childId));
  const getSubject = memoizeByKey((subjectId: string) => getById(subjects, subjectId));
  // A translation costs more than the layout of a block, and most times repeat on each day.
  const formatTime = memoizeByKey(formatters.formatTime);
  const formatPickup = memoizeByKey(formatters.formatPickup);
  const getRangeFormatter = memoizeByKey((startMin: number) =>
    memoizeByKey((endMin: number) => formatters.formatTimeRange({ startMin, endMin })),
  );

  function layOutBlock(block: Block, frame: Frame): BlockLayout {
    const child = getChild(block.childId);
    const subject = getSubject(block.subjectId);
    const { stripeWidth, textFrame } = getBlockMetrics(frame);
    const labels: BlockLabels = {
      subject: subject.name,
      timeRange: getRangeFormatter(block.startMin)(block.endMin),
      getStartTime: () => formatTime(block.startMin),
      location: block.location,
      pickup: block.pickupPerson && formatPickup(block.pickupPerson),
      child: children.length > 1 ? child : null,
    };
    return {
      id: block.id,
      frame,
      stripeWidth,
      subjectColorKey: subject.colorKey,
      childColorKey: child.colorKey,
      textRuns: layOutText(labels, textFrame),
    };
  }

  const childIds = children.map((child) => child.id);
  const blocksByWeekday = groupByKey(blocks, (block) => block.weekday);
  const columnWidth = gridFrame.width / weekdays.length;
  return weekdays.flatMap((weekday, columnIndex) =>
    assignLanes(blocksByWeekday.get(weekday) ?? [], childIds).map(({ block, laneIndex, laneCount }) => {
      const laneWidth = (columnWidth - 2 * COLUMN_PADDING + LANE_GAP) / laneCount;
      const startY = getY(block.startMin);
      const slotHeight = getY(block.endMin) - startY;
      const rowGap = slotHeight >= MIN_HEIGHT_WITH_GAP ? ROW_GAP : 0;
      return layOutBlock(block, {
        x: roundToPixel(gridFrame.x + columnIndex * columnWidth + COLUMN_PADDING + laneIndex * laneWidth),
        y: startY + rowGap / 2,
        width: roundToPixel(laneWidth - LANE_GAP),
        height: slotHeight - rowGap,
      });
    }),
  );
}
