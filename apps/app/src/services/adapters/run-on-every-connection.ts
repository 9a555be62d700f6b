import { computeBackoffMs } from '@all-one/sync/client';
import { subscribeToConnectivity } from './connectivity';

/**
 * Runs a background `task` now, whenever a connection may have come back, and with back-off after a
 * failure. Returns a function that runs it at once.
 */
export function runOnEveryConnection(task: () => Promise<void>): () => void {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function attemptTask(failureCount: number): void {
    task().catch(() => {
      clearTimeout(retryTimer);
      retryTimer = setTimeout(() => attemptTask(failureCount + 1), computeBackoffMs(failureCount));
    });
  }

  const runTask = (): void => attemptTask(0);
  subscribeToConnectivity(runTask);
  runTask();
  return runTask;
}
