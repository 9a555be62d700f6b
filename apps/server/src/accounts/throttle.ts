import { createHmac } from 'node:crypto';
import { sql } from 'kysely';
import { HttpError } from '../http/http-error.ts';
import type { CoreServices } from '../services.ts';

const THROTTLES = {
  'send-code': { maxAttempts: 5, windowMinutes: 60 },
  password: { maxAttempts: 10, windowMinutes: 15 },
  'handle-search': { maxAttempts: 30, windowMinutes: 10 },
} as const;

/** Counts one attempt against `subject`, an e-mail address or user id, and throws a 429 past the limit. */
export async function consumeAttempt(
  { database, settings, getTime }: CoreServices,
  action: keyof typeof THROTTLES,
  subject: string,
): Promise<void> {
  const { maxAttempts, windowMinutes } = THROTTLES[action];
  const hasExpired = sql`throttles.expires_at <= ${new Date(getTime())}`;
  const { attempt_count: attemptCount } = await database
    .insertInto('throttles')
    .values({
      key_hash: createHmac('sha256', settings.authSecret).update(`${action}:${subject}`).digest('base64url'),
      attempt_count: 1,
      expires_at: new Date(getTime() + windowMinutes * 60_000),
    })
    .onConflict((conflict) =>
      conflict.column('key_hash').doUpdateSet({
        attempt_count: sql`case when ${hasExpired} then 1 else throttles.attempt_count + 1 end`,
        expires_at: sql`case when ${hasExpired} then excluded.expires_at else throttles.expires_at end`,
      }),
    )
    .returning('attempt_count')
    .executeTakeFirstOrThrow();
  if (attemptCount > maxAttempts) {
    throw new HttpError(
      429,
      'TOO_MANY_ATTEMPTS',
      `"${action}" is limited to ${maxAttempts} attempts in ${windowMinutes} minutes`,
    );
  }
}
