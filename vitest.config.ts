import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // The default leaves one core free, which on two cores means a single worker.
    maxWorkers: 3,
    // These detect a hang, so they are many times the longest test. Speed is measured in bench/.
    testTimeout: 240_000,
    hookTimeout: 240_000,
    // Below the sync heartbeat of 30 s, which would hide a lost notification.
    expect: { poll: { timeout: 25_000, interval: 10 } },
    setupFiles: ['test/support/configure-fast-check.ts'],
    projects: [
      { extends: true, test: { name: 'unit', include: ['{apps,packages,dev}/**/*.test.ts'] } },
      {
        extends: true,
        test: {
          name: 'database',
          include: ['test/**/*.test.ts'],
          globalSetup: 'test/support/global-setup.ts',
        },
      },
    ],
  },
});
