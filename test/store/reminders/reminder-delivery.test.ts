import { createReminderBlock, createReminderBlocks } from '@test/support/reminder-fixtures';
import { createDevice, launchApp, listFiringTimes, setLocalTime, waitForSync } from '@test/support/reminder-harness';

describe('while the app stays closed', () => {
  it('is silent on a skipped day and fires the week after', async () => {
    const app = await launchApp();
    await app.actions.setBlocksSkipped({ blockIds: ['block'], date: '2027-01-12', isSkipped: true });
    await waitForSync();

    setLocalTime(app, '2027-01-20 00:00');

    expect(listFiringTimes(app)).toEqual(['2027-01-19 08:50']);
  });

  it('fires on a day whose skip was restored', async () => {
    const app = await launchApp(createDevice({ blocks: [createReminderBlock({ excludedDates: ['2027-01-12'] })] }));
    await app.actions.setBlocksSkipped({ blockIds: ['block'], date: '2027-01-12', isSkipped: false });
    await waitForSync();

    setLocalTime(app, '2027-01-20 00:00');

    expect(listFiringTimes(app)).toEqual(['2027-01-12 08:50', '2027-01-19 08:50']);
  });

  it('fires nothing before a timetable that starts in three weeks', async () => {
    const app = await launchApp(createDevice({ term: { startDate: '2027-02-01' } }));

    setLocalTime(app, '2027-02-03 00:00');

    expect(listFiringTimes(app)).toEqual(['2027-02-02 08:50']);
  });

  it('fires the notice before any wrong reminder when the term ends in a month', async () => {
    const app = await launchApp(createDevice({ blocks: createReminderBlocks(40), term: { endDate: '2027-02-12' } }));

    setLocalTime(app, '2027-02-16 00:00');

    const firstAfterTerm = app.notifier.listFiredNotifications().find(({ date }) => date > '2027-02-12');
    expect(firstAfterTerm).toEqual({ date: '2027-02-14', minute: 1200, text: 'Open Weeknest' });
  });
});

describe('with 40 reminders and the app last opened on the eve of a two-week break', () => {
  function launchBeforeBreak() {
    const term = { excludedDateRanges: [{ startDate: '2027-02-15', endDate: '2027-02-28', label: 'Break' }] };
    return launchApp(createDevice({ time: '2027-02-14 19:00', blocks: createReminderBlocks(40), term }));
  }

  it('is silent through the break', async () => {
    const app = await launchBeforeBreak();

    setLocalTime(app, '2027-02-28 23:59');

    expect(listFiringTimes(app)).toEqual([]);
  });

  it('delivers the whole next week', async () => {
    const app = await launchBeforeBreak();

    setLocalTime(app, '2027-03-07 23:59');

    expect(app.notifier.listFiredNotifications().filter(({ text }) => text.startsWith('Math'))).toHaveLength(40);
  });
});

describe('when the app is opened every day', () => {
  it('fires on school days only, and never fires the notice', async () => {
    const excludedDateRanges = [{ startDate: '2027-01-18', endDate: '2027-01-31', label: 'Break' }];
    const app = await launchApp(createDevice({ term: { endDate: '2027-02-12', excludedDateRanges } }));

    for (let dayIndex = 0; dayIndex < 50; dayIndex += 1) {
      jest.advanceTimersByTime(24 * 3_600_000);
      await app.controller.handleForeground();
    }

    expect(listFiringTimes(app)).toEqual(['2027-01-12 08:50', '2027-02-02 08:50', '2027-02-09 08:50']);
  });
});

describe('a Monday 16:00 class with a lead of 10', () => {
  describe.each([
    // Time zone, launch on a Monday, the next Monday, and the instant of 15:50 on it.
    ['Europe/Berlin', '2027-03-22 00:10', '2027-03-29', '2027-03-29T13:50:00Z'],
    ['Europe/Berlin', '2027-10-25 00:10', '2027-11-01', '2027-11-01T14:50:00Z'],
    ['Europe/Berlin', '2027-12-27 00:10', '2028-01-03', '2028-01-03T14:50:00Z'],
    ['America/Los_Angeles', '2027-03-08 15:40', '2027-03-15', '2027-03-15T22:50:00Z'],
    ['America/Los_Angeles', '2027-11-01 15:40', '2027-11-08', '2027-11-08T23:50:00Z'],
    ['America/Los_Angeles', '2027-12-27 15:40', '2028-01-03', '2028-01-03T23:50:00Z'],
    ['Asia/Seoul', '2027-03-22 00:10', '2027-03-29', '2027-03-29T06:50:00Z'],
    ['Asia/Seoul', '2027-12-27 00:10', '2028-01-03', '2028-01-03T06:50:00Z'],
  ])('in %s, with the app last opened at %s', (timeZone, time, nextDate, nextInstant) => {
    const launchDate = time.slice(0, 10);

    function launchWithSkippedDates(excludedDates) {
      const blocks = [createReminderBlock({ weekday: 1, time: '16:00-17:00', excludedDates })];
      return launchApp(createDevice({ timeZone, time, blocks }));
    }

    it(`fires a weekly trigger that day and on ${nextDate}`, async () => {
      const app = await launchWithSkippedDates([]);

      jest.setSystemTime(new Date(nextInstant));

      expect(listFiringTimes(app)).toEqual([`${launchDate} 15:50`, `${nextDate} 15:50`]);
    });

    it(`fires a one-time trigger on ${nextDate} when that day is skipped`, async () => {
      const app = await launchWithSkippedDates([launchDate]);

      jest.setSystemTime(new Date(nextInstant));

      expect(listFiringTimes(app)).toEqual([`${nextDate} 15:50`]);
    });
  });
});
