import { sortByFrequency } from './collections';
import type { Block } from './schemas';
import { getNameKey } from './text';
import { getDuration } from './time';

/** In order of priority. */
const DEFAULT_DURATIONS_MIN = [60, 40, 50, 30, 90];
const MAX_LEARNED_DURATION_COUNT = 3;

/** Five durations in ascending order: the timetable's most used ones, completed with common ones. */
export function suggestDurations(timetableBlocks: Block[]): number[] {
  const learnedDurations = sortByFrequency(timetableBlocks.map(getDuration)).slice(0, MAX_LEARNED_DURATION_COUNT);
  return [...new Set([...learnedDurations, ...DEFAULT_DURATIONS_MIN])]
    .slice(0, DEFAULT_DURATIONS_MIN.length)
    .sort((first, second) => first - second);
}

/** The location of the child's most recently added block of that subject that has one. */
export function suggestLocation(
  blocks: Block[],
  { childId, subjectId }: Pick<Block, 'childId' | 'subjectId'>,
): string | null {
  const matches = blocks.filter(
    (block) => block.childId === childId && block.subjectId === subjectId && block.location !== null,
  );
  return matches.at(-1)?.location ?? null;
}

/** Every `pickupPerson` in use, once. */
export function suggestPickupPersons(blocks: Block[]): string[] {
  const names = blocks.flatMap((block) => block.pickupPerson ?? []);
  return [...new Map(names.map((name) => [getNameKey(name), name])).values()];
}
