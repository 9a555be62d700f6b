import { defineConfig } from '@playwright/test';
import testConfig from '../../playwright.config.ts';

export default defineConfig(testConfig, {
  testDir: '.',
  testMatch: 'take-screenshots.ts',
  globalSetup: '../../test/support/global-setup.ts',
  use: { deviceScaleFactor: 1.5 },
});
