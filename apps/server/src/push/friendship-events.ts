import type { Tables } from '../db/tables.ts';
import type { SpaceWriter } from '../sync/space-writer.ts';
import { DECLINE_COOLDOWN_MS, extendCooldowns } from './cooldowns.ts';

/** A new request notifies its addressee. A decline silences its sender, even if they withdraw and resend. */
export async function recordFriendshipChange(
  writer: SpaceWriter,
  friendship: Tables['friendships'],
): Promise<void> {
  const { requester_id: actorId, addressee_id: spaceId, status } = friendship;
  if (status === 'pending') writer.pushEvents.push({ type: 'friend-request', actorId, spaceId });
  if (status === 'declined') {
    const expiresAt = writer.now.getTime() + DECLINE_COOLDOWN_MS;
    await extendCooldowns(writer.database, { actorId, spaceId, recipientIds: [spaceId] }, expiresAt);
  }
}
