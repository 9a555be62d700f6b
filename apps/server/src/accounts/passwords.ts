import { randomUUID } from 'node:crypto';
import { hashPassword } from 'better-auth/crypto';
import type { Database } from '../db/database.ts';
import type { CoreServices } from '../services.ts';
import { revokeOtherSessions } from './revoke-sessions.ts';
import type { Session } from './session.ts';

/** better-auth stores a password as an identity of this provider. */
export const PASSWORD_PROVIDER_ID = 'credential';

/** better-auth's `setPassword` can neither replace a password nor join a transaction of ours. */
export async function storePasswordHash(
  database: Database,
  userId: string,
  passwordHash: string,
): Promise<void> {
  const changes = { password: passwordHash, updatedAt: new Date() };
  await database
    .insertInto('account')
    .values({ id: randomUUID(), providerId: PASSWORD_PROVIDER_ID, accountId: userId, userId, ...changes })
    .onConflict((conflict) => conflict.columns(['providerId', 'accountId']).doUpdateSet(changes))
    .execute();
}

/** Sets or replaces the password, and signs out every device but that of `session`. */
export async function changePassword(
  services: CoreServices,
  session: Session,
  password: string,
): Promise<void> {
  const passwordHash = await hashPassword(password);
  await revokeOtherSessions(services, session, (transaction) =>
    storePasswordHash(transaction, session.userId, passwordHash),
  );
}
