import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { SCENES, showScene } from './scenes';
import { test } from './support/app';

async function listSevereViolations(page) {
  const { violations } = await new AxeBuilder({ page }).options({ resultTypes: ['violations'] }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

for (const [sceneName, scene] of Object.entries(SCENES)) {
  test(`${sceneName} has no serious or critical axe violation in light or dark`, async ({ page }) => {
    await showScene(page, scene);

    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      expect(await listSevereViolations(page), colorScheme).toEqual([]);
    }
  });
}
