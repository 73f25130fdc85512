import fc from 'fast-check';
import { addLocalDays } from '@/domain/local-date';
import { planReminders } from '@/domain/reminders/reminder-plan';
import { isTimetableRunning } from '@/domain/run-dates';
import { createReminderBlock, createReminderData } from '@test/support/reminder-fixtures';

/** Forty weeks from a Monday. A time in this file is in minutes from the first midnight. */
const DATES = Array.from({ length: 280 }, (_, dayIndex) => addLocalDays('2027-01-11', dayIndex));
const END_TIME = 270 * 1440;

const dateArbitrary = fc.constantFrom(...DATES.slice(0, 70));
const dateRangeArbitrary = fc.tuple(dateArbitrary, dateArbitrary).map((dates) => {
  const [startDate, endDate] = [...dates].sort();
  return { startDate, endDate, label: '' };
});
const termArbitrary = fc.record({
  startDate: fc.option(dateArbitrary, { freq: 2 }),
  endDate: fc.option(fc.constantFrom(...DATES.slice(70, 140)), { freq: 2 }),
  excludedDateRanges: fc.array(dateRangeArbitrary, { maxLength: 3 }),
});
const blockFieldsArbitrary = fc.record({
  weekday: fc.integer({ min: 1, max: 7 }),
  startMin: fc.nat(143).map((step) => step * 10),
  reminderLeadMin: fc.constantFrom(5, 60),
  excludedDates: fc.array(dateArbitrary, { maxLength: 4 }),
});
const blocksArbitrary = fc
  .array(blockFieldsArbitrary, { maxLength: 80, size: 'max' })
  .map((blocks) => blocks.map((fields, index) => createReminderBlock({ id: `${index}`, endMin: 1440, ...fields })));

function toTime({ date, minute }) {
  return DATES.indexOf(date) * 1440 + minute;
}

/** Checks every date, with no search. */
function listExpectedFirings({ blocks, timetables: [timetable] }) {
  return blocks.flatMap((block) =>
    DATES.filter((date, dayIndex) => (dayIndex % 7) + 1 === block.weekday)
      .filter((date) => isTimetableRunning(timetable, date) && !block.excludedDates.includes(date))
      .map((date) => ({ blockId: block.id, time: toTime({ date, minute: block.startMin - block.reminderLeadMin }) })),
  );
}

function listPlannedFirings({ notifications }) {
  return notifications
    .filter(({ target }) => target !== null)
    .flatMap(({ trigger, target }) =>
      Array.from({ length: trigger.isWeekly ? 40 : 1 }, (_, weekIndex) => ({
        blockId: target.blockId,
        time: toTime(trigger) + weekIndex * 7 * 1440,
      })),
    );
}

function listKeysBetween(firings, afterTime, beforeTime) {
  return firings
    .filter(({ time }) => afterTime < time && time < beforeTime)
    .map(({ blockId, time }) => `${blockId}/${time}`)
    .sort();
}

it('fires exactly the reminders of the occurrences until the notice, if the app stays closed', () => {
  const property = fc.property(
    termArbitrary,
    blocksArbitrary,
    dateArbitrary,
    fc.nat(1439),
    (term, blocks, date, minute) => {
      const appData = createReminderData({ term, blocks });
      const nowTime = toTime({ date, minute });

      const plan = planReminders(appData, { date, minute });

      const notice = plan.notifications.find(({ message }) => message.type === 'openApp');
      const endTime = notice ? toTime(notice.trigger) : END_TIME;
      const expectedKeys = listKeysBetween(listExpectedFirings(appData), nowTime, endTime);
      expect(listKeysBetween(listPlannedFirings(plan), nowTime, endTime)).toEqual(expectedKeys);
    },
  );

  fc.assert(property, { seed: 20270111, numRuns: 300 });
});
