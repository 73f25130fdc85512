import type { ReactNode } from 'react';
import Svg, { Rect } from 'react-native-svg';
import { getById } from '@/domain/collections';
import { assignLanes } from '@/domain/lanes';
import type { Block, Timetable } from '@/domain/schemas';
import { MINUTES_PER_HOUR } from '@/domain/time';
import { sortWeekdays } from '@/domain/weekdays';
import { RADII } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/theme-context';
import { useAppData } from '@/store/store-context';

const SIZE = 84;
const PADDING = 6;
const GAP = 1;
const CONTENT_SIZE = SIZE - 2 * PADDING + GAP;
/** Keeps a timetable with one class from drawing it at full height. */
const MIN_SPAN_MIN = 4 * MINUTES_PER_HOUR;

export function TimetableThumbnail({ timetable, blocks }: { timetable: Timetable; blocks: Block[] }): ReactNode {
  const { colors, subjectFills } = useTheme();
  const children = useAppData((appData) => appData.children);
  const subjects = useAppData((appData) => appData.subjects);
  const weekStart = useAppData((appData) => appData.settings.weekStart);

  const childIds = children.map((child) => child.id);
  const startMin = Math.min(...blocks.map((block) => block.startMin));
  const minuteHeight = CONTENT_SIZE / Math.max(MIN_SPAN_MIN, ...blocks.map((block) => block.endMin - startMin));
  const columnWidth = CONTENT_SIZE / timetable.weekdays.length;

  return (
    <Svg aria-hidden width={SIZE} height={SIZE}>
      <Rect width={SIZE} height={SIZE} rx={RADII.field} fill={colors.background} />
      {sortWeekdays(timetable.weekdays, weekStart).flatMap((weekday, columnIndex) => {
        const columnX = PADDING + columnIndex * columnWidth;
        if (blocks.length === 0) {
          return (
            <Rect
              key={weekday}
              x={columnX}
              y={PADDING}
              width={columnWidth - GAP}
              height={CONTENT_SIZE - GAP}
              rx={3}
              fill={colors.cardSurface}
            />
          );
        }
        const dayBlocks = blocks.filter((block) => block.weekday === weekday);
        return assignLanes(dayBlocks, childIds).map(({ block, laneIndex, laneCount }) => (
          <Rect
            key={block.id}
            x={columnX + (laneIndex * columnWidth) / laneCount}
            y={PADDING + (block.startMin - startMin) * minuteHeight}
            width={Math.max(GAP, columnWidth / laneCount - GAP)}
            height={Math.max(GAP, (block.endMin - block.startMin) * minuteHeight - GAP)}
            rx={1.5}
            fill={subjectFills[getById(subjects, block.subjectId).colorKey]}
          />
        ));
      })}
    </Svg>
  );
}
