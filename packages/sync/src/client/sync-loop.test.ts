import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { SyncLoop } from './sync-loop.ts';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

/** Returns the times of a client's attempts to reach a server that is down. */
function startFailingClient() {
  const attemptTimes = [];
  const exchange = {
    hasWork: () => true,
    async runOnce() {
      attemptTimes.push(Date.now());
      throw new Error('Simulated network failure');
    },
  };
  new SyncLoop(exchange, { onConnectionState() {} }).requestExchange();
  return attemptTimes;
}

test('the delay between attempts doubles up to 15 s', async () => {
  const attemptTimes = startFailingClient();
  await vi.advanceTimersByTimeAsync(60_000);
  for (const [index, maxDelayMs] of [500, 1000, 2000, 4000, 8000, 15_000, 15_000].entries()) {
    const delayMs = attemptTimes[index + 1] - attemptTimes[index];
    expect(delayMs).toBeGreaterThanOrEqual(maxDelayMs / 2);
    expect(delayMs).toBeLessThanOrEqual(maxDelayMs);
  }
});

test('clients that fail together retry at different times', async () => {
  const clients = Array.from({ length: 100 }, startFailingClient);
  await vi.advanceTimersByTimeAsync(500);
  expect(new Set(clients.map((attemptTimes) => attemptTimes[1])).size).toBeGreaterThan(30);
});
