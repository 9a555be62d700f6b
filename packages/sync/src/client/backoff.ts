const BASE_DELAY_MS = 500;
const MAX_DELAY_MS = 15_000;

/** Exponential, and jittered so that clients do not all return to a restarted server at once. */
export function computeBackoffMs(failureCount: number): number {
  const ceilingMs = Math.min(MAX_DELAY_MS, BASE_DELAY_MS * 2 ** failureCount);
  return ceilingMs * (0.5 + Math.random() / 2);
}
