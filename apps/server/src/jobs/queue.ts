import { sql } from 'kysely';
import type { Database } from '../db/database.ts';
import type { CodePurpose } from '../mail/code-message.ts';
import type { PushEvent } from '../push/push-events.ts';

export interface JobPayloads {
  /** The job reads the code when it runs, so that the queue never holds one. */
  'send-code': { email: string; purpose: CodePurpose };
  'send-push': PushEvent;
  'erase-expired-data': object;
  'refresh-titles': object;
}

interface Job<Name extends keyof JobPayloads> {
  readonly payload: JobPayloads[Name];
  readonly maxAttempts: number;
  /** A waiting job with the same key is replaced. */
  readonly key?: string;
  /** A job that replaces another keeps the other's due time, so that a stream of them cannot postpone it. */
  readonly delaySeconds?: number;
}

/** With a transaction as `database`, the jobs exist only if that commits. */
export async function enqueueJobs<Name extends keyof JobPayloads>(
  database: Database,
  name: Name,
  jobs: readonly Job<Name>[],
): Promise<void> {
  // The order keeps two processes that replace the same jobs from deadlocking.
  await sql`
    select graphile_worker.add_job(
      ${name}, payload, max_attempts => "maxAttempts", job_key => key, job_key_mode => 'preserve_run_at',
      run_at => now() + make_interval(secs => coalesce("delaySeconds", 0))
    )
    from json_to_recordset(${JSON.stringify(jobs)}) as jobs (
      payload json, "maxAttempts" integer, key text, "delaySeconds" integer
    )
    order by key
  `.execute(database);
}
