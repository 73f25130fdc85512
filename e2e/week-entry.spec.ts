import { expect } from '@playwright/test';
import { format24HourTime } from '@/domain/time';
import { getControl, openApp, readStored, tapButton, tapControl, test } from './support/app';
import { tapSlot } from './support/touch';

const PERIODS = ['09:00-09:40', '09:50-10:30', '10:40-11:20', '11:30-12:10', '13:00-13:40', '13:50-14:30'];
const SCHOOL_DAYS = [
  ['Math', 'Reading', 'Science', 'Art', 'Music', 'Gym'],
  ['Reading', 'Math', 'History', 'English', 'Ethics', 'Art'],
  ['Science', 'English', 'Math', 'Reading', 'Gym', 'Music'],
  ['History', 'Math', 'Reading', 'Ethics', 'Science', 'English'],
  ['Math', 'Art', 'English', 'History', 'Reading', 'Gym'],
];

async function countTaps(page) {
  await page.evaluate(() => {
    window.tapCount = 0;
    document.addEventListener('touchstart', () => (window.tapCount += 1), { capture: true });
  });
}

async function chooseSubject(page, name) {
  if (await getControl(page, 'radio', name).isVisible()) return tapControl(page, 'radio', name);
  if (await getControl(page, 'button', 'New subject').isVisible()) await tapButton(page, 'New subject');
  await expect(getControl(page, 'textbox', 'New subject')).toBeFocused();
  await page.keyboard.type(`${name}\n`);
}

async function saveAndClose(page) {
  await tapButton(page, 'Save');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

async function enterSchoolDay(page, weekday, subjectNames) {
  await tapSlot(page, weekday, '09:03');
  for (const [periodIndex, subjectName] of subjectNames.entries()) {
    await chooseSubject(page, subjectName);
    if (periodIndex === 0) await tapControl(page, 'radio', '40 min');
    if (weekday === 1 && periodIndex === 4) {
      await tapButton(page, 'Start, 12:20');
      await tapControl(page, 'radio', 'Hour 13');
      await tapControl(page, 'radio', 'Minute 00');
    }
    if (periodIndex === PERIODS.length - 1) return saveAndClose(page);
    await tapButton(page, 'Save and add next');
    await getControl(page, 'button', `Start, ${PERIODS[periodIndex].slice(0, 5)}`).waitFor({ state: 'detached' });
  }
}

async function enterAcademy(page, subjectName, firstWeekday, otherDayNames) {
  await tapSlot(page, firstWeekday, '15:03');
  await chooseSubject(page, subjectName);
  for (const dayName of otherDayNames) await tapControl(page, 'checkbox', dayName);
  await saveAndClose(page);
}

async function listStoredClasses(page) {
  const subjects = await readStored(page, 'subjects');
  return (await readStored(page, 'blocks')).map(({ weekday, startMin, endMin, subjectId }) => {
    const { name } = subjects.find((subject) => subject.id === subjectId);
    return `${weekday} ${format24HourTime(startMin)}-${format24HourTime(endMin)} ${name}`;
  });
}

test('30 school periods and two academies take at most 120 taps from first launch', async ({ page }) => {
  await openApp(page);
  await countTaps(page);

  await tapButton(page, 'Add child');
  await expect(getControl(page, 'textbox', 'Name')).toBeFocused();
  await page.keyboard.type('Mia');
  await tapButton(page, 'Save');
  await getControl(page, 'dialog', 'New timetable').waitFor();
  await saveAndClose(page);
  for (const [dayIndex, subjectNames] of SCHOOL_DAYS.entries()) await enterSchoolDay(page, dayIndex + 1, subjectNames);
  await enterAcademy(page, 'Piano', 1, ['Wed', 'Fri']);
  await enterAcademy(page, 'Swim', 2, ['Thu']);

  expect(await listStoredClasses(page)).toEqual([
    ...SCHOOL_DAYS.flatMap((names, dayIndex) =>
      names.map((name, index) => `${dayIndex + 1} ${PERIODS[index]} ${name}`),
    ),
    ...['1', '3', '5'].map((weekday) => `${weekday} 15:00-16:00 Piano`),
    ...['2', '4'].map((weekday) => `${weekday} 15:00-16:00 Swim`),
  ]);
  const tapCount = await page.evaluate(() => window.tapCount);
  console.log(`tapCount: ${tapCount}`);
  expect(tapCount).toBeLessThanOrEqual(120);
});
