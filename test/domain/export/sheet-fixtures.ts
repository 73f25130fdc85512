import { selectExportContent } from '@/domain/export/export-content';
import { layOutExportSheet } from '@/domain/export/export-layout';
import { format24HourTime } from '@/domain/time';
import { createAppDataFixture } from '@dev/fixtures/builders';

const WEEKDAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

const FORMATTERS = {
  formatWeekday: (weekday) => WEEKDAY_NAMES[weekday - 1],
  formatTime: format24HourTime,
  formatTimeRange: ({ startMin, endMin }) => `${format24HourTime(startMin)}–${format24HourTime(endMin)}`,
  formatPickup: (name) => `Pickup: ${name}`,
};

/** The sheet of every timetable in `createAppDataFixture(data)`, titled after the first. */
export function layOutFixture(data) {
  const appData = createAppDataFixture(data);
  const content = selectExportContent(appData, appData.timetables, null);
  return layOutExportSheet(appData.timetables[0].name, content, FORMATTERS);
}

export function listTexts(textRuns) {
  return textRuns.map((run) => run.text);
}
