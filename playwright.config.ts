import { defineConfig } from '@playwright/test';
import { launchOptions } from './e2e/support/chromium.ts';
import { DESKTOP, PHONE } from './e2e/support/sizes.ts';

export default defineConfig({
  testDir: 'e2e',
  outputDir: process.env.KEEPSAKE_TEST_RESULTS ?? 'test-results',
  fullyParallel: true,
  workers: process.env.CI ? 2 : 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // Only guards against a hang: no test depends on how long anything takes.
  timeout: 180_000,
  expect: { timeout: 60_000 },
  use: { launchOptions, actionTimeout: 60_000, screenshot: 'only-on-failure' },
  projects: [
    { name: 'desktop', use: DESKTOP, grepInvert: /@phone/ },
    { name: 'phone', use: PHONE, grep: /@phone|@both/ },
  ],
});
