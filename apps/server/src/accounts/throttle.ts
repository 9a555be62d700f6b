import { createHmac } from 'node:crypto';
import { sql } from 'kysely';
import { HttpError } from '../http/http-error.ts';
import type { CoreServices } from '../services.ts';

const MINUTES_PER_DAY = 1440;

interface Limit {
  readonly maxAttempts: number;
  readonly windowMinutes: number;
  /** Counts each client's attempts on the subject separately. */
  readonly isPerClient?: boolean;
}

// An attempt that one limit refuses does not count against the next. One client therefore cannot
// exhaust an address's overall limit, which would lock its owner out.
const LIMITS = {
  'send-code': [
    { maxAttempts: 5, windowMinutes: 15, isPerClient: true },
    { maxAttempts: 10, windowMinutes: MINUTES_PER_DAY, isPerClient: true },
    { maxAttempts: 25, windowMinutes: MINUTES_PER_DAY },
  ],
  'check-code': [{ maxAttempts: 10, windowMinutes: 60, isPerClient: true }],
  password: [
    { maxAttempts: 10, windowMinutes: 15, isPerClient: true },
    { maxAttempts: 25, windowMinutes: 15 },
  ],
  'send-confirmation-code': [
    { maxAttempts: 5, windowMinutes: 15 },
    { maxAttempts: 10, windowMinutes: MINUTES_PER_DAY },
  ],
  'prove-identity': [{ maxAttempts: 10, windowMinutes: 15 }],
  'claim-handle': [{ maxAttempts: 20, windowMinutes: 10 }],
  'handle-search': [{ maxAttempts: 30, windowMinutes: 10 }],
} satisfies Record<string, Limit[]>;

type ThrottledAction = keyof typeof LIMITS;

interface Counter extends Limit {
  readonly keyHash: string;
}

function listCounters(
  { settings }: CoreServices,
  action: ThrottledAction,
  subject: string,
  clientAddress?: string,
): Counter[] {
  return LIMITS[action].map((limit: Limit, index) => {
    const key = JSON.stringify([action, index, subject, limit.isPerClient && clientAddress]);
    return { ...limit, keyHash: createHmac('sha256', settings.authSecret).update(key).digest('base64url') };
  });
}

async function incrementCounter(
  { database, getTime }: CoreServices,
  { keyHash, windowMinutes }: Counter,
): Promise<number> {
  const hasExpired = sql`throttles.expires_at <= ${new Date(getTime())}`;
  const { attempt_count: attemptCount } = await database
    .insertInto('throttles')
    .values({ key_hash: keyHash, attempt_count: 1, expires_at: new Date(getTime() + windowMinutes * 60_000) })
    .onConflict((conflict) =>
      conflict.column('key_hash').doUpdateSet({
        attempt_count: sql`case when ${hasExpired} then 1 else throttles.attempt_count + 1 end`,
        expires_at: sql`case when ${hasExpired} then excluded.expires_at else throttles.expires_at end`,
      }),
    )
    .returning('attempt_count')
    .executeTakeFirstOrThrow();
  return attemptCount;
}

/** Counts one attempt against `subject`, an e-mail address or user id, and throws a 429 past a limit. */
export async function consumeAttempt(
  services: CoreServices,
  action: ThrottledAction,
  subject: string,
  clientAddress?: string,
): Promise<void> {
  for (const counter of listCounters(services, action, subject, clientAddress)) {
    if ((await incrementCounter(services, counter)) > counter.maxAttempts) {
      throw new HttpError(
        429,
        'TOO_MANY_ATTEMPTS',
        `"${action}" is limited to ${counter.maxAttempts} attempts in ${counter.windowMinutes} minutes`,
      );
    }
  }
}

/** Call after a success, so that the client's earlier mistakes no longer count against it. */
export async function resetClientAttempts(
  services: CoreServices,
  action: 'password',
  subject: string,
  clientAddress: string,
): Promise<void> {
  const keyHashes = listCounters(services, action, subject, clientAddress)
    .filter(({ isPerClient }) => isPerClient)
    .map(({ keyHash }) => keyHash);
  await services.database.deleteFrom('throttles').where('key_hash', 'in', keyHashes).execute();
}
