import { createAppDataFixture, createBlockFixture, createTimetableFixture } from '@dev/fixtures/builders';
import { tapButton, tapControl } from '../support/app';
import { appendTaps, createDatedFamily, fillField, openTab, WINTER_BREAK } from './steps';

const DATED_FAMILY = createDatedFamily(
  { endDate: '2027-06-25', excludedDateRanges: [WINTER_BREAK] },
  { isActive: true, startDate: '2027-07-01' },
);

async function openMenu(page) {
  await openTab(page, 'timetables');
  await page.getByRole('button', { name: 'More options' }).first().tap();
}

const openTimetables = (page) => openTab(page, 'timetables');
const openSettings = appendTaps(openMenu, 'Timetable settings');

async function selectDaysOff(page, firstDay, lastDay) {
  await appendTaps(openMenu, 'Timetable settings', /^Dates/, 'Add days off')(page);
  await tapControl(page, 'radio', `January ${firstDay}, 2027`);
  await tapControl(page, 'radio', `January ${lastDay}, 2027`);
}

/** Returns a step that toggles one control in the first timetable's settings, and saves. */
function createSaveStep(role, name) {
  return async (page) => {
    await openSettings(page);
    await tapControl(page, role, name);
    await tapButton(page, 'Save');
  };
}

export const TIMETABLE_SCENES = {
  timetables: { reach: openTimetables },
  'timetables-empty': { fixture: null, reach: openTimetables },
  'timetables-dated': { data: DATED_FAMILY, reach: openTimetables },
  'timetables-longest': { fixture: 'extreme', reach: openMenu },
  'timetables-rename': { reach: appendTaps(openMenu, 'Rename') },
  'timetables-duplicated-toast': { reach: appendTaps(openMenu, 'Duplicate') },
  'timetables-delete-dialog': { reach: appendTaps(openMenu, 'Delete') },
  'timetables-limit-error': { fixture: 'large', reach: appendTaps(openMenu, 'Duplicate') },
  'timetable-settings': { data: DATED_FAMILY, reach: openSettings },
  'timetable-settings-errors': {
    async reach(page) {
      await openSettings(page);
      await fillField(page, 'Name', '');
      await tapButton(page, 'Day ends, 20:00');
      await tapControl(page, 'radio', 'Hour 8');
      await tapButton(page, 'Save');
    },
  },
  'timetable-out-of-range-dialog': { reach: createSaveStep('checkbox', 'Fri') },
  'timetable-conflict-dialog': {
    data: createDatedFamily({ isActive: false }, { isActive: true }),
    reach: createSaveStep('switch', 'In use'),
  },
  'timetable-exact-times-dialog': {
    data: createAppDataFixture({
      timetables: [createTimetableFixture({ allowExactTimes: true })],
      blocks: [createBlockFixture({ time: '08:55-09:40' })],
    }),
    reach: createSaveStep('switch', 'Exact bell times'),
  },
  dates: { data: DATED_FAMILY, reach: appendTaps(openMenu, 'Timetable settings', /^Dates/) },
  'dates-calendar': { data: DATED_FAMILY, reach: appendTaps(openMenu, 'Timetable settings', /^Dates/, /^End date/) },
  'days-off': { reach: (page) => selectDaysOff(page, 18, 29) },
  'days-off-reversed': {
    async reach(page) {
      await selectDaysOff(page, 20, 14);
      await tapButton(page, 'Done');
    },
  },
};
