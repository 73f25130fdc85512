import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/find-chromium';

const PORT = Number(process.env.E2E_PORT ?? 5174);

export default defineConfig({
  testDir: 'e2e',
  outputDir: `test-results/${PORT}`,
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  projects: [
    { name: 'flows', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: '*.screenshots.ts', use: { deviceScaleFactor: 2 } },
  ],
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium() },
  },
  // A development build: it loads faster than the dev server's modules, and React's warnings still fail the flows.
  webServer: {
    command: `vite build --logLevel error --minify false --mode test-${PORT} && vite preview --mode test-${PORT} --port ${PORT} --strictPort`,
    env: { NODE_ENV: 'development' },
    port: PORT,
    timeout: 300_000,
  },
});
