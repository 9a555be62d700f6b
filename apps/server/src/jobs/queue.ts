import { sql } from 'kysely';
import type { Database } from '../db/database.ts';

export interface JobPayloads {
  /** The job reads the code when it runs, so that the queue never holds one. */
  'send-code': { email: string };
  'erase-expired-data': object;
}

interface JobOptions {
  readonly maxAttempts: number;
  /** A waiting job with the same key is replaced. */
  readonly key?: string;
}

/** With a transaction as `database`, the job exists only if that commits. */
export async function enqueueJob<Name extends keyof JobPayloads>(
  database: Database,
  name: Name,
  payload: JobPayloads[Name],
  { maxAttempts, key }: JobOptions,
): Promise<void> {
  await sql`select graphile_worker.add_job(
    ${name}, ${JSON.stringify(payload)}::json, max_attempts => ${maxAttempts}, job_key => ${key ?? null}
  )`.execute(database);
}
