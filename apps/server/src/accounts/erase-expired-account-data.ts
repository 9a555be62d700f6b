import type { Database } from '../db/database.ts';

const RATE_LIMIT_RETENTION_MS = 10 * 60_000;
const UNFINISHED_SIGN_UP_RETENTION_MS = 7 * 86_400_000;

/** Erases the rows that name an e-mail or client address and are of no further use. */
export async function eraseExpiredAccountData(database: Database, nowMs: number): Promise<void> {
  const now = new Date(nowMs);
  await database.deleteFrom('throttles').where('expires_at', '<', now).execute();
  await database.deleteFrom('verification').where('expiresAt', '<', now).execute();
  await database.deleteFrom('session').where('expiresAt', '<', now).execute();
  await database
    .deleteFrom('rateLimit')
    .where('lastRequest', '<', nowMs - RATE_LIMIT_RETENTION_MS)
    .execute();

  const cutoff = new Date(nowMs - UNFINISHED_SIGN_UP_RETENTION_MS);
  await database
    .deleteFrom('user')
    .where('createdAt', '<', cutoff)
    .where(({ not, exists, selectFrom }) =>
      not(exists(selectFrom('profiles').whereRef('user_id', '=', 'user.id'))),
    )
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('session').whereRef('userId', '=', 'user.id').where('session.updatedAt', '>=', cutoff),
        ),
      ),
    )
    .execute();
}
