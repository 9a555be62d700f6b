import { expect, test, vi } from 'vitest';
import { Batcher } from './batcher.ts';

const doubleAll = async (numbers) => numbers.map((number) => number * 2);

/** Each call comes from a user of its own, unless one is named. */
function createBatcher(handleNumbers = doubleAll) {
  const runBatch = vi.fn(handleNumbers);
  const batcher = new Batcher((inputs) => runBatch(inputs.map(({ number }) => number)), { warn() {} });
  return {
    runBatch,
    submitNumber: (number, userId = crypto.randomUUID()) => batcher.runBatched({ userId, number }),
  };
}

test('concurrent calls share one batch, and each gets its own output', async () => {
  const { runBatch, submitNumber } = createBatcher();
  expect(await Promise.all([submitNumber(1), submitNumber(2)])).toEqual([2, 4]);
  expect(runBatch).toHaveBeenCalledOnce();
});

test('a burst is split into batches of a bounded size', async () => {
  const { runBatch, submitNumber } = createBatcher();
  await Promise.all(Array.from({ length: 350 }, () => submitNumber(1)));
  expect(runBatch.mock.calls.map(([numbers]) => numbers.length)).toEqual([100, 100, 100, 50]);
});

test("a user's second concurrent call runs alone", async () => {
  const { runBatch, submitNumber } = createBatcher();
  await Promise.all([submitNumber(1, 'a'), submitNumber(2, 'a'), submitNumber(3, 'b')]);
  expect(runBatch.mock.calls.flat()).toEqual([[2], [1, 3]]);
});

test('an error reaches only the call that caused it', async () => {
  const error = new RangeError('Input is negative');
  const { submitNumber } = createBatcher((numbers) =>
    numbers.includes(-1) ? Promise.reject(error) : doubleAll(numbers),
  );
  expect(await Promise.allSettled([submitNumber(1), submitNumber(-1)])).toEqual([
    { status: 'fulfilled', value: 2 },
    { status: 'rejected', reason: error },
  ]);
});

test('batches that never end do not block a later call', async () => {
  const { runBatch, submitNumber } = createBatcher((numbers) =>
    numbers.includes(0) ? new Promise(() => {}) : doubleAll(numbers),
  );
  for (let callCount = 1; callCount <= 3; callCount += 1) {
    void submitNumber(0);
    await expect.poll(() => runBatch).toHaveBeenCalledTimes(callCount);
  }
  expect(await submitNumber(1)).toBe(2);
});
