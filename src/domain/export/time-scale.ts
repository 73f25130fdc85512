import { floorToHour, getDuration, listSteps, MINUTES_PER_HOUR, type TimeRange } from '@/domain/time';
import { roundToPixel, type Frame } from './export-geometry';

/** Gives a 10-minute block one line of text. */
const PREFERRED_HOUR_HEIGHT = 60;
/** Keeps two time labels apart. */
const MIN_HOUR_HEIGHT = 16;

/** A block of this duration has enough height for its text even when only its first hour is at full height. */
const LONG_DURATION_MIN = 180;

/** The start minutes of the hours that hold the text of `blocks`. */
function collectUsedHours(blocks: TimeRange[]): Set<number> {
  const usedHours = new Set<number>();
  for (const block of blocks) {
    const { startMin } = block;
    const endMin = getDuration(block) >= LONG_DURATION_MIN ? startMin + MINUTES_PER_HOUR : block.endMin;
    for (let hourMin = floorToHour(startMin); hourMin < endMin; hourMin += MINUTES_PER_HOUR) usedHours.add(hourMin);
  }
  return usedHours;
}

/**
 * Returns a function that maps a minute of `range` to a y coordinate in `frame`. The scale is linear unless an hour
 * would be lower than `PREFERRED_HOUR_HEIGHT`. Then the hours without text shrink to give the others that height.
 */
export function createTimeScale(range: TimeRange, blocks: TimeRange[], frame: Frame): (minute: number) => number {
  const usedHours = collectUsedHours(blocks);
  const hours = listSteps(range, MINUTES_PER_HOUR);
  const emptyHourCount = hours.length - usedHours.size;
  const maxUsedHeight = (frame.height - emptyHourCount * MIN_HOUR_HEIGHT) / usedHours.size;
  const usedHeight = Math.max(frame.height / hours.length, Math.min(PREFERRED_HOUR_HEIGHT, maxUsedHeight));
  const emptyHeight = (frame.height - usedHours.size * usedHeight) / emptyHourCount;

  const rows = new Map<number, { y: number; height: number }>();
  let y = frame.y;
  for (const hourMin of hours) {
    const height = usedHours.has(hourMin) ? usedHeight : emptyHeight;
    rows.set(hourMin, { y, height });
    y += height;
  }

  return (minute) => {
    const offsetMin = minute % MINUTES_PER_HOUR;
    // Only range.endMin has no row.
    const row = rows.get(minute - offsetMin);
    return row ? roundToPixel(row.y + (row.height * offsetMin) / MINUTES_PER_HOUR) : frame.y + frame.height;
  };
}
