import { makeWorkerUtils } from 'graphile-worker';
import type pg from 'pg';

/** The queue would keep a job that has no attempts left for ever, with the address or user id in its payload. */
export async function deleteFailedJobs(pgPool: pg.Pool): Promise<void> {
  const queue = await makeWorkerUtils({ pgPool });
  await queue.cleanup({ tasks: ['DELETE_PERMAFAILED_JOBS'] }).finally(() => queue.release());
}
