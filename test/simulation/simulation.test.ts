import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { expect, test, vi } from 'vitest';

const QUICK_SEED_COUNT = 16;

vi.setConfig({ testTimeout: 180_000 });

function runSimulation(...parameters) {
  return new Promise((resolve) =>
    execFile(
      process.execPath,
      [join(import.meta.dirname, 'main.ts'), ...parameters],
      (_error, stdout, stderr) => resolve(stdout + stderr),
    ),
  );
}

test('devices, server and model agree after a quick set of seeds', async () => {
  expect(await runSimulation('--seeds', QUICK_SEED_COUNT)).toContain(`seeds=${QUICK_SEED_COUNT} failed=0 `);
});

test.each([
  ['retry-counter', /A repeated transaction was applied again/],
  ['tombstone-rule', /(Server|Outcome) differs from the model/],
  ['membership-check', /(Server|Outcome) differs from the model/],
])('a broken %s fails the simulation', async (mutation, expectedFailure) => {
  expect(await runSimulation('--mutation', mutation)).toMatch(expectedFailure);
});
