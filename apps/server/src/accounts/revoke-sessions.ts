import { removeTokenSignature } from '@all-one/domain/account';
import type { Database } from '../db/database.ts';
import type { CoreServices } from '../services.ts';
import type { Session } from './session.ts';

/** `token` may lack its signature, which is how a device that signed out offline has kept it. */
export async function revokeSessionByToken({ database, bus }: CoreServices, token: string): Promise<void> {
  const session = await database
    .deleteFrom('session')
    .where('token', '=', removeTokenSignature(token))
    .returning('userId')
    .executeTakeFirst();
  if (session) bus.publish('sessions-revoked', [session.userId]);
}

export async function revokeSessionById(
  { database, bus }: CoreServices,
  userId: string,
  sessionId: string,
): Promise<void> {
  await database.deleteFrom('session').where('userId', '=', userId).where('id', '=', sessionId).execute();
  bus.publish('sessions-revoked', [userId]);
}

/** Ends all of the user's sessions but the given one, in one transaction with `accompanyingWrite`. */
export async function revokeOtherSessions(
  { database, bus }: CoreServices,
  { userId, sessionId }: Session,
  accompanyingWrite?: (transaction: Database) => Promise<void>,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await accompanyingWrite?.(transaction);
    await transaction
      .deleteFrom('session')
      .where('userId', '=', userId)
      .where('id', '<>', sessionId)
      .execute();
  });
  bus.publish('sessions-revoked', [userId]);
}
