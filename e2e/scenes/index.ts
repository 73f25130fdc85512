import { openApp } from '../support/app';
import { GRID_SCENES } from './grid-scenes';
import { SETTINGS_SCENES } from './settings-scenes';
import { TIMETABLE_SCENES } from './timetable-scenes';
import { TODAY_SCENES } from './today-scenes';

/**
 * Every screen and state, by name. A scene starts from `data` or a named `fixture` (by default `family`; `null` is a
 * first launch), sets `fakeSwitch`, runs `reach`, and waits for `awaitedRole`. `isPrimary` marks the main screens.
 */
export const SCENES = { ...TODAY_SCENES, ...TIMETABLE_SCENES, ...GRID_SCENES, ...SETTINGS_SCENES };

/** Sets a switch of a fake, and returns the app to the foreground so that it re-reads permissions. */
function enableFakeSwitch(page, serviceName, switchName) {
  return page.evaluate(
    (names) => {
      window.devServices[names.serviceName][names.switchName] = true;
      document.dispatchEvent(new Event('visibilitychange'));
    },
    { serviceName, switchName },
  );
}

/** Resolves once the fonts are loaded and no animation has changed the page for five frames. */
function waitUntilStable(page) {
  return page.evaluate(async () => {
    await document.fonts.ready;
    // A deferred render keeps the thread busy until it has committed.
    await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 3000 }));
    let stableFrameCount = 0;
    const observer = new MutationObserver(() => (stableFrameCount = 0));
    observer.observe(document.body, { attributes: true, childList: true, subtree: true });
    for (; stableFrameCount < 5; stableFrameCount += 1) await new Promise(requestAnimationFrame);
    observer.disconnect();
  });
}

export async function showScene(page, { data, fixture = 'family', now, fakeSwitch, reach, awaitedRole }) {
  await openApp(page, data ? { data, now } : { fixture, now });
  if (fakeSwitch) await enableFakeSwitch(page, ...fakeSwitch);
  await reach?.(page);
  if (awaitedRole) await page.getByRole(awaitedRole).waitFor();
  await waitUntilStable(page);
}
