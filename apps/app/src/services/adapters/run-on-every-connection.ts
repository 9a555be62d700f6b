import { subscribeToConnectivity } from './synced-store';

const RETRY_DELAY_MS = 30_000;

/**
 * Runs a background `task` now, whenever a connection may have come back, and again after a failure.
 * Returns a function that runs it at once.
 */
export function runOnEveryConnection(task: () => Promise<void>): () => void {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function runTask(): void {
    task().catch(() => {
      clearTimeout(retryTimer);
      retryTimer = setTimeout(runTask, RETRY_DELAY_MS);
    });
  }

  subscribeToConnectivity(runTask);
  runTask();
  return runTask;
}
