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

interface JobOptions {
  readonly maxAttempts: number;
  /** A waiting job with the same key is replaced. */
  readonly key?: string;
  /** A job that replaces another keeps the other's due time, so that a stream of them cannot postpone it. */
  readonly delaySeconds?: number;
}

/** With a transaction as `database`, the job exists only if that commits. */
export async function enqueueJob<Name extends keyof JobPayloads>(
  database: Database,
  name: Name,
  payload: JobPayloads[Name],
  { maxAttempts, key, delaySeconds = 0 }: JobOptions,
): Promise<void> {
  await sql`select graphile_worker.add_job(
    ${name}, ${JSON.stringify(payload)}::json, max_attempts => ${maxAttempts}, job_key => ${key ?? null},
    run_at => now() + make_interval(secs => ${delaySeconds}), job_key_mode => 'preserve_run_at'
  )`.execute(database);
}
