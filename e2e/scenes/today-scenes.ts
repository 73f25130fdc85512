import { tapButton, tapControl } from '../support/app';
import { startTouch } from '../support/touch';
import { createDatedFamily, WINTER_BREAK } from './steps';

async function openRowMenu(page) {
  const touch = await startTouch(page.getByTestId('today-row-term-2-15:00'));
  await page.getByRole('dialog').waitFor();
  await touch.endTouch();
}

export const TODAY_SCENES = {
  welcome: { fixture: null },
  today: { isPrimary: true },
  'today-empty': { now: '2027-01-17T19:00:00Z' },
  'today-crowded': { fixture: 'crowded', now: '2027-01-12T10:24:00Z' },
  'today-longest': { fixture: 'extreme' },
  'today-day-off': { data: createDatedFamily({ excludedDateRanges: [WINTER_BREAK] }) },
  'today-tomorrow': { reach: (page) => tapControl(page, 'radio', 'Wednesday, January 13') },
  'today-row-menu': { reach: openRowMenu },
  'today-skipped': {
    async reach(page) {
      await openRowMenu(page);
      await tapButton(page, /^Skip all/);
      await page.getByRole('dialog').waitFor({ state: 'detached' });
    },
  },
  'today-highlighted': {
    reach: (page) =>
      page.evaluate(() => {
        const { notifier } = window.devServices;
        notifier.pressNotification(notifier.fireNextNotification());
      }),
  },
};
