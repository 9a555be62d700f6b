import { defineConfig } from '@playwright/test';
import { getTestBrowserOptions, PHONE_CONTEXT } from './dev/browser.ts';

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  globalSetup: './test/support/global-setup.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // These detect a hang, so they are many times the longest test. Speed is measured in bench/.
  timeout: 240_000,
  // Below the sync heartbeat of 30 s, which would hide a lost notification.
  expect: { timeout: 25_000 },
  use: {
    ...PHONE_CONTEXT,
    launchOptions: getTestBrowserOptions(),
    // Installing it takes a third of a short test's CPU time, so the tests that depend on it allow it.
    serviceWorkers: 'block',
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
  },
});
