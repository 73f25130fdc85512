import { floorToHour, listSteps, MINUTES_PER_HOUR, type TimeRange } from '@/domain/time';
import { roundToPixel, type Frame } from './export-geometry';

/** Gives a 10-minute block one line of text. */
const PREFERRED_HOUR_HEIGHT = 66;
/** Keeps two time labels apart. */
const MIN_HOUR_HEIGHT = 16;

/**
 * Returns a function that maps a minute of `range` to a y coordinate in `frame`. Every hour that has one of `blocks`
 * has the same height. Empty hours shrink as far as needed to bring that height to `PREFERRED_HOUR_HEIGHT`.
 */
export function createTimeScale(range: TimeRange, blocks: TimeRange[], frame: Frame): (minute: number) => number {
  const usedHours = new Set<number>();
  for (const { startMin, endMin } of blocks) {
    for (let hourMin = floorToHour(startMin); hourMin < endMin; hourMin += MINUTES_PER_HOUR) usedHours.add(hourMin);
  }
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
