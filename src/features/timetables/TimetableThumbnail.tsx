import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { getById, groupByKey } from '@/domain/collections';
import { assignLanes } from '@/domain/lanes';
import type { Block, Timetable } from '@/domain/schemas';
import { getDuration, MINUTES_PER_HOUR } from '@/domain/time';
import { sortWeekdays } from '@/domain/weekdays';
import { RADII } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/theme-context';
import { useAppData } from '@/store/store-context';

const SIZE = 84;
const PADDING = 6;
const CONTENT_SIZE = SIZE - 2 * PADDING;
const GAP = 1;
/** A stroke with round joins gives each rectangle its rounded corners. */
const STROKE_WIDTH = 2;
/** Keeps a timetable with one class from drawing it at full height. */
const MIN_SPAN_MIN = 4 * MINUTES_PER_HOUR;

function createRectanglePath(x: number, y: number, width: number, height: number): string {
  const inset = (STROKE_WIDTH + GAP) / 2;
  const innerWidth = Math.max(0, width - 2 * inset);
  const innerHeight = Math.max(0, height - 2 * inset);
  return `M${PADDING + x + inset} ${PADDING + y + inset}h${innerWidth}v${innerHeight}h${-innerWidth}z`;
}

export function TimetableThumbnail({ timetable, blocks }: { timetable: Timetable; blocks: Block[] }): ReactNode {
  const { colors, subjectFills } = useTheme();
  const children = useAppData((appData) => appData.children);
  const subjects = useAppData((appData) => appData.subjects);
  const weekStart = useAppData((appData) => appData.settings.weekStart);

  const childIds = children.map((child) => child.id);
  const startMin = Math.min(...blocks.map((block) => block.startMin));
  const minuteHeight = CONTENT_SIZE / Math.max(MIN_SPAN_MIN, ...blocks.map((block) => block.endMin - startMin));
  const columnWidth = CONTENT_SIZE / timetable.weekdays.length;

  const shapes = sortWeekdays(timetable.weekdays, weekStart).flatMap((weekday, columnIndex) => {
    const columnX = columnIndex * columnWidth;
    if (blocks.length === 0)
      return { fill: colors.cardSurface, path: createRectanglePath(columnX, 0, columnWidth, CONTENT_SIZE) };
    const dayBlocks = blocks.filter((block) => block.weekday === weekday);
    return assignLanes(dayBlocks, childIds).map(({ block, laneIndex, laneCount }) => {
      const width = columnWidth / laneCount;
      const y = (block.startMin - startMin) * minuteHeight;
      const path = createRectanglePath(columnX + laneIndex * width, y, width, getDuration(block) * minuteHeight);
      return { fill: subjectFills[getById(subjects, block.subjectId).colorKey], path };
    });
  });

  // Each SVG element is a native view, so the rectangles of one color share one.
  return (
    <Svg aria-hidden width={SIZE} height={SIZE}>
      <Rect width={SIZE} height={SIZE} rx={RADII.field} fill={colors.background} />
      {[...groupByKey(shapes, (shape) => shape.fill)].map(([fill, group]) => (
        <Path
          key={fill}
          d={group.map((shape) => shape.path).join('')}
          fill={fill}
          stroke={fill}
          strokeWidth={STROKE_WIDTH}
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
}
