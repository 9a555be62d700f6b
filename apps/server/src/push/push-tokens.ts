import type { Database } from '../db/database.ts';
import type { PushEvent } from './push-events.ts';

export interface PushDevice {
  readonly userId: string;
  readonly token: string;
}

/** A session has one token and a token one session, so a phone's token moves to whoever signs in on it. */
export async function storeToken(database: Database, sessionId: string, token: string): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    // Also drops the token's old tickets, whose receipts may date from before a reinstallation.
    await transaction
      .deleteFrom('push_tokens')
      .where((builder) => builder.or({ token, session_id: sessionId }))
      .execute();
    await transaction
      .insertInto('push_tokens')
      .values({ token, session_id: sessionId })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
}

export async function deleteTokens(database: Database, tokens: readonly string[]): Promise<void> {
  if (tokens.length > 0) await database.deleteFrom('push_tokens').where('token', 'in', tokens).execute();
}

/** Returns the signed-in devices of those who have access to the event's space now, except the actor's. */
export function listRecipientDevices(
  database: Database,
  { actorId, spaceId, recipientId }: PushEvent,
  now: number,
): Promise<PushDevice[]> {
  const query = database
    .selectFrom('members')
    .innerJoin('session', 'session.userId', 'members.user_id')
    .innerJoin('push_tokens', 'push_tokens.session_id', 'session.id')
    .select(['members.user_id as userId', 'push_tokens.token'])
    .where('members.space_id', '=', spaceId)
    .where('members.user_id', '<>', actorId)
    .where('session.expiresAt', '>', new Date(now));
  return (recipientId ? query.where('members.user_id', '=', recipientId) : query).execute();
}
