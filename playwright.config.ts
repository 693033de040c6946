import { defineConfig } from '@playwright/test';

import { getChromiumOptions } from './scripts/browser/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/global-setup.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: '100%',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: getChromiumOptions(),
    viewport: { width: 360, height: 740 },
    timezoneId: 'Asia/Dhaka',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
  },
});
