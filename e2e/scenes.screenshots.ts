import { createFamilyFixture } from '@dev/fixtures/family';
import { SCENES, showScene } from './scenes';
import { test } from './support/app';

const SCHEME_VARIANTS = { light: {}, dark: { colorScheme: 'dark' } };
const PRIMARY_SCENE_VARIANTS = {
  korean: { locale: 'ko-KR' },
  '12-hour': {},
  small: { viewport: { width: 320, height: 568 } },
  landscape: { viewport: { width: 844, height: 390 } },
  tablet: { viewport: { width: 820, height: 1180 } },
};
const TWELVE_HOUR_VARIANT_NAMES = ['korean', '12-hour'];

function createTwelveHourFamily() {
  const appData = createFamilyFixture();
  return { ...appData, settings: { ...appData.settings, use24h: false } };
}

for (const [variantName, options] of Object.entries({ ...SCHEME_VARIANTS, ...PRIMARY_SCENE_VARIANTS })) {
  test.describe(variantName, () => {
    test.use(options);
    const overrides = TWELVE_HOUR_VARIANT_NAMES.includes(variantName) ? { data: createTwelveHourFamily() } : {};
    const scenes = Object.entries(SCENES).filter(([, scene]) => scene.isPrimary || variantName in SCHEME_VARIANTS);

    for (const [sceneName, scene] of scenes) {
      test(sceneName, async ({ page }) => {
        await showScene(page, { ...scene, ...overrides });
        await page.screenshot({ path: `screenshots/${variantName}/${sceneName}.png` });
      });
    }
  });
}
