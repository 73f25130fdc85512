import { findNextReminder, planReminders } from '@/domain/reminders/reminder-plan';
import {
  createFullWeekTimetable,
  createReminderBlock,
  createReminderBlocks,
  createReminderData,
  formatDateTime,
  parseDateTime,
} from '@test/support/reminder-fixtures';

const MONDAY_MORNING = '2027-01-11 07:00';

function createPlan(dataOverrides = {}, time = MONDAY_MORNING) {
  return planReminders(createReminderData(dataOverrides), parseDateTime(time));
}

function listTriggers(plan) {
  return plan.notifications.map(({ trigger, message }) => {
    const repetition = trigger.isWeekly ? 'weekly' : 'once';
    return `${message.type} ${repetition} ${formatDateTime(trigger)}`;
  });
}

describe('planReminders', () => {
  it('plans a weekly trigger at startMin minus reminderLeadMin', () => {
    expect(createPlan().notifications).toMatchObject([
      {
        trigger: { date: '2027-01-12', minute: 530, isWeekly: true },
        message: { type: 'class', subjectName: 'Math', childName: 'Mia', minute: 540 },
        target: { blockId: 'block', date: '2027-01-12' },
      },
    ]);
  });

  it('plans a pickup trigger at endMin minus pickupLeadMin', () => {
    const plan = createPlan({ blocks: [createReminderBlock({ reminderLeadMin: null, pickupLeadMin: 15 })] });

    expect(plan.notifications).toMatchObject([{ trigger: { minute: 585 }, message: { type: 'pickup', minute: 600 } }]);
  });

  it('fires on Sunday 23:30 for Monday 00:30 with a lead of 60', () => {
    const blocks = [createReminderBlock({ weekday: 1, time: '00:30-01:30', reminderLeadMin: 60 })];

    expect(listTriggers(createPlan({ blocks }))).toEqual(['class weekly 2027-01-17 23:30']);
  });

  it('starts next week when the lead crosses midnight and has passed', () => {
    const blocks = [createReminderBlock({ weekday: 1, time: '00:30-01:30', reminderLeadMin: 60 })];

    expect(listTriggers(createPlan({ blocks }, '2027-01-17 23:45'))).toEqual(['class weekly 2027-01-24 23:30']);
  });

  it.each([
    ['2027-01-12 08:49', 'class weekly 2027-01-12 08:50'],
    ['2027-01-12 08:50', 'class weekly 2027-01-19 08:50'],
  ])('at %s plans %s', (time, expectedTrigger) => {
    expect(listTriggers(createPlan({}, time))).toEqual([expectedTrigger]);
  });

  it.each([
    ['the block has no lead', { blocks: [createReminderBlock({ reminderLeadMin: null })] }],
    ['remindersEnabled is false', { settings: { remindersEnabled: false } }],
    ['the timetable is inactive', { term: { isActive: false } }],
    ['the timetable ends before the next occurrence', { term: { endDate: '2027-01-11' } }],
  ])('plans nothing when %s', (_, dataOverrides) => {
    expect(createPlan(dataOverrides)).toEqual({ notifications: [], requestedCount: 0, scheduledCount: 0 });
  });

  it('starts a due reminder at its last firing', () => {
    const [{ reminderId }] = createPlan().notifications;

    const plan = planReminders(createReminderData(), parseDateTime('2027-01-12 08:55'), [reminderId]);

    expect(listTriggers(plan)).toEqual(['class weekly 2027-01-12 08:50']);
  });
});

describe('planReminders with dates', () => {
  it('plans four one-time triggers and a notice before the fifth when the next date is skipped', () => {
    const plan = createPlan({ blocks: [createReminderBlock({ excludedDates: ['2027-01-12', '2027-01-26'] })] });

    expect(listTriggers(plan)).toEqual([
      'class once 2027-01-19 08:50',
      'class once 2027-02-02 08:50',
      'class once 2027-02-09 08:50',
      'class once 2027-02-16 08:50',
      'openApp once 2027-02-22 20:00',
    ]);
  });

  it('plans no notice when one-time triggers cover every occurrence, however far off', () => {
    const plan = createPlan({ term: { startDate: '2030-03-01', endDate: '2030-03-12' } });

    expect(listTriggers(plan)).toEqual(['class once 2030-03-05 08:50', 'class once 2030-03-12 08:50']);
  });

  it('applies the dates to the day of the class when the lead crosses midnight', () => {
    const blocks = [createReminderBlock({ weekday: 1, time: '00:30-01:30', reminderLeadMin: 60 })];

    const plan = createPlan({ blocks, term: { startDate: '2027-02-01', endDate: '2027-02-01' } });

    expect(listTriggers(plan)).toEqual(['class once 2027-01-31 23:30']);
  });

  it.each([
    ['the end date', { term: { endDate: '2027-02-01' } }],
    ['a day off', { term: { excludedDateRanges: [{ startDate: '2027-02-02', endDate: '2027-02-02', label: '' }] } }],
    ['a skipped date', { blocks: [createReminderBlock({ excludedDates: ['2027-02-02'] })] }],
  ])('keeps the weekly trigger and plans a notice before %s makes it wrong', (_, dataOverrides) => {
    expect(listTriggers(createPlan(dataOverrides))).toEqual([
      'class weekly 2027-01-12 08:50',
      'openApp once 2027-02-01 20:00',
    ]);
  });

  it.each([
    ['days off', { term: { excludedDateRanges: [{ startDate: '2027-01-20', endDate: '2027-01-25', label: '' }] } }],
    ['skipped dates', { blocks: [createReminderBlock({ excludedDates: ['2027-01-20'] })] }],
  ])('plans no notice for %s on other weekdays', (_, dataOverrides) => {
    expect(listTriggers(createPlan(dataOverrides))).toEqual(['class weekly 2027-01-12 08:50']);
  });

  it('counts a reminder once however many one-time triggers it has', () => {
    const plan = createPlan({ blocks: createReminderBlocks(40), term: { startDate: '2027-02-01' } });

    expect(plan).toMatchObject({ requestedCount: 40, scheduledCount: 40 });
  });
});

describe('planReminders at the limit', () => {
  it.each([
    [60, 60],
    [61, 59],
  ])('for %i reminders schedules %i', (requestedCount, scheduledCount) => {
    const plan = createPlan({ blocks: createReminderBlocks(requestedCount) });

    expect(plan).toMatchObject({ requestedCount, scheduledCount });
  });

  it('ends with the 59th soonest reminder and a notice an hour before the 60th', () => {
    const plan = createPlan({ blocks: createReminderBlocks(100) });

    expect(listTriggers(plan).slice(58)).toEqual(['class weekly 2027-01-13 11:50', 'openApp once 2027-01-13 11:00']);
  });

  it('omits the last of 60 reminders when the end date needs a notice', () => {
    const plan = createPlan({ blocks: createReminderBlocks(60), term: { endDate: '2027-06-30' } });

    expect(listTriggers(plan).slice(58)).toEqual(['class weekly 2027-01-15 10:30', 'openApp once 2027-01-15 09:40']);
  });

  it("never displaces next week's reminders with next term's", () => {
    const timetables = [
      createFullWeekTimetable({ id: 'next', startDate: '2027-03-01' }),
      createFullWeekTimetable({ endDate: '2027-02-28' }),
    ];

    const plan = createPlan({ timetables, blocks: [...createReminderBlocks(50, 'next'), ...createReminderBlocks(50)] });

    expect(plan.notifications.filter(({ target }) => target?.blockId.startsWith('term'))).toHaveLength(50);
  });
});

describe('findNextReminder', () => {
  it('returns the pickup reminder once the class reminder has fired', () => {
    const appData = createReminderData({ blocks: [createReminderBlock({ pickupLeadMin: 5 })] });

    expect(findNextReminder(appData, parseDateTime('2027-01-12 09:00'))).toEqual({
      date: '2027-01-12',
      minute: 595,
      message: { type: 'pickup', subjectName: 'Math', childName: 'Mia', minute: 600 },
    });
  });

  it('passes over a skipped date', () => {
    const appData = createReminderData({ blocks: [createReminderBlock({ excludedDates: ['2027-01-12'] })] });

    expect(findNextReminder(appData, parseDateTime(MONDAY_MORNING)).date).toBe('2027-01-19');
  });

  it('returns undefined when remindersEnabled is false', () => {
    const appData = createReminderData({ settings: { remindersEnabled: false } });

    expect(findNextReminder(appData, parseDateTime(MONDAY_MORNING))).toBeUndefined();
  });
});
