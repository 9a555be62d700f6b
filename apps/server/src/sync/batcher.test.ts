import { expect, test, vi } from 'vitest';
import { Batcher } from './batcher.ts';

const doubleAll = async (numbers) => numbers.map((number) => number * 2);

test('concurrent calls share one batch, and each gets its own output', async () => {
  const runBatch = vi.fn(doubleAll);
  const batcher = new Batcher(runBatch);
  expect(await Promise.all([1, 2, 3].map((number) => batcher.submitInput(number)))).toEqual([2, 4, 6]);
  expect(runBatch).toHaveBeenCalledOnce();
});

test('a burst is split into batches of a bounded size', async () => {
  const runBatch = vi.fn(doubleAll);
  const batcher = new Batcher(runBatch);
  await Promise.all(Array.from({ length: 350 }, (_, number) => batcher.submitInput(number)));
  expect(runBatch.mock.calls.map(([numbers]) => numbers.length)).toEqual([100, 100, 100, 50]);
});

test('an error reaches only the call that caused it', async () => {
  const error = new RangeError('Input is negative');
  const batcher = new Batcher((numbers) =>
    numbers.includes(-1) ? Promise.reject(error) : doubleAll(numbers),
  );
  expect(await Promise.allSettled([1, -1].map((number) => batcher.submitInput(number)))).toEqual([
    { status: 'fulfilled', value: 2 },
    { status: 'rejected', reason: error },
  ]);
});

test('batches that never end do not block a later call', async () => {
  const runBatch = vi.fn((numbers) => (numbers.includes(0) ? new Promise(() => {}) : doubleAll(numbers)));
  const batcher = new Batcher(runBatch);
  for (let callCount = 1; callCount <= 3; callCount += 1) {
    void batcher.submitInput(0);
    await expect.poll(() => runBatch).toHaveBeenCalledTimes(callCount);
  }
  expect(await batcher.submitInput(1)).toBe(2);
});
