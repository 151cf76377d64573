import { defineConfig } from '@playwright/test';

import { CHROMIUM_LAUNCH_OPTIONS } from './test/support/chromium.ts';

export default defineConfig({
  globalSetup: ['./test/support/serveApp.ts', './test/support/serveBackend.ts'],
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    // Far from UTC, so that a local time in place of a UTC time fails a test.
    timezoneId: 'Pacific/Auckland',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'behaviour', testDir: 'test/browser' },
    { name: 'screens', testDir: 'test/screens', timeout: 300_000, use: { deviceScaleFactor: 2 } },
  ],
});
