import { defineConfig } from '@playwright/test';

import { chromiumPath, PHONE } from './e2e/support/browser';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/build.ts',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    ...PHONE,
    launchOptions: { executablePath: chromiumPath() },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
