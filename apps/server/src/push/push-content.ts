import {
  FRIEND_ITEM_TYPE,
  getSharedItemKind,
  type ChannelId,
  type PushData,
} from '@all-one/domain/notifications';
import type { Profile } from '@all-one/domain/social';
import { getSpaceRoot, isLive } from '@all-one/sync';
import { findProfile } from '../accounts/profiles.ts';
import type { Database } from '../db/database.ts';
import { findFriendship } from '../social/friendships.ts';
import { fetchRecords } from '../sync/record-table.ts';
import type { PushEvent } from './push-events.ts';

/** Keeps a message far below the push services' limit of 4,096 bytes. */
const MAX_TITLE_LENGTH = 80;

export interface PushContent {
  readonly title: string;
  readonly body: string;
  readonly data: PushData;
  readonly channelId: ChannelId;
}

function truncateTitle(title: string): string {
  const codePoints = [...title];
  return codePoints.length <= MAX_TITLE_LENGTH
    ? title
    : `${codePoints.slice(0, MAX_TITLE_LENGTH - 1).join('')}…`;
}

async function describeFriendRequest(
  database: Database,
  actor: Profile,
  addresseeId: string,
): Promise<PushContent | null> {
  const friendship = await findFriendship(database, [actor.id, addresseeId]);
  if (friendship?.status !== 'pending' || friendship.requester_id !== actor.id) return null;
  return {
    title: 'Friend request',
    body: `${actor.displayName} (@${actor.handle}) wants to be your friend`,
    data: { itemType: FRIEND_ITEM_TYPE, itemId: actor.id },
    channelId: 'friends',
  };
}

async function describeItemEvent(
  database: Database,
  actor: Profile,
  { type, spaceId }: PushEvent,
): Promise<PushContent | null> {
  const rootKey = getSpaceRoot(spaceId);
  const [root] = await fetchRecords(database, 'id', rootKey ? [rootKey] : []);
  if (!isLive(root)) return null;
  const { itemType, noun } = getSharedItemKind(spaceId);
  const item = { title: truncateTitle(String(root.fields.name)), data: { itemType, itemId: spaceId } };
  return type === 'share'
    ? { ...item, body: `${actor.displayName} shared this ${noun} with you`, channelId: 'friends' }
    : { ...item, body: `${actor.displayName} updated this ${noun}`, channelId: 'changes' };
}

/** Returns null if the actor, the request or the item has gone since the event. */
export async function describeEvent(database: Database, event: PushEvent): Promise<PushContent | null> {
  const actor = await findProfile(database, 'user_id', event.actorId);
  if (!actor) return null;
  return event.type === 'friend-request'
    ? describeFriendRequest(database, actor, event.spaceId)
    : describeItemEvent(database, actor, event);
}
