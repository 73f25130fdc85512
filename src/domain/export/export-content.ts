import { listChildrenOfBlocks } from '@/domain/block-details';
import { getDayRange } from '@/domain/block-rules';
import { getById } from '@/domain/collections';
import type { LocalDate } from '@/domain/local-date';
import { isTimetableRunning } from '@/domain/run-dates';
import type { AppData, Block, Subject, Timetable } from '@/domain/schemas';
import { sortByName } from '@/domain/text';
import { floorToHour, MINUTES_PER_HOUR, type TimeRange } from '@/domain/time';
import { sortWeekdays, type Weekday } from '@/domain/weekdays';
import { labelChildren, type LabeledChild } from './child-labels';

export interface ExportContent {
  weekdays: Weekday[];
  /** Starts and ends on a full hour. */
  range: TimeRange;
  blocks: Block[];
  children: LabeledChild[];
  subjects: Subject[];
}

/** The timetables of a whole-family sheet. Empty unless `timetable` and at least one other run on `today`. */
export function listFamilyTimetables(timetables: Timetable[], timetable: Timetable, today: LocalDate): Timetable[] {
  const runningTimetables = timetables.filter((candidate) => isTimetableRunning(candidate, today));
  return isTimetableRunning(timetable, today) && runningTimetables.length > 1 ? runningTimetables : [];
}

export function listBlocksOfTimetables(blocks: Block[], timetables: Timetable[]): Block[] {
  const timetableIds = new Set(timetables.map((timetable) => timetable.id));
  return blocks.filter((block) => timetableIds.has(block.timetableId));
}

function getEnclosingHours(ranges: TimeRange[]): TimeRange {
  const startMin = Math.min(...ranges.map((range) => range.startMin));
  const endMin = Math.max(...ranges.map((range) => range.endMin));
  return { startMin: floorToHour(startMin), endMin: Math.ceil(endMin / MINUTES_PER_HOUR) * MINUTES_PER_HOUR };
}

/** The records on one sheet. A `childId` of `null` selects every child. Without blocks, the range is the full day. */
export function selectExportContent(appData: AppData, timetables: Timetable[], childId: string | null): ExportContent {
  const blocks = listBlocksOfTimetables(appData.blocks, timetables).filter(
    (block) => childId === null || block.childId === childId,
  );
  const children =
    childId === null ? listChildrenOfBlocks(appData.children, blocks) : [getById(appData.children, childId)];
  const weekdays = new Set(timetables.flatMap((timetable) => timetable.weekdays));
  const subjectIds = new Set(blocks.map((block) => block.subjectId));
  return {
    weekdays: sortWeekdays([...weekdays], appData.settings.weekStart),
    range: getEnclosingHours(blocks.length > 0 ? blocks : timetables.map(getDayRange)),
    blocks,
    children: labelChildren(children),
    subjects: sortByName(appData.subjects.filter((subject) => subjectIds.has(subject.id))),
  };
}
