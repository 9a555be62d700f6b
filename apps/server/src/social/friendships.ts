import { friendshipEntity, type Friendship } from '@all-one/domain/social';
import {
  assertWithinLimit,
  isCreateOperation,
  memberEntity,
  RejectionError,
  type Operation,
  type StoredRecord,
} from '@all-one/sync';
import { findProfile } from '../accounts/profiles.ts';
import type { Database } from '../db/database.ts';
import type { Tables } from '../db/tables.ts';
import { recordFriendshipChange } from '../push/friendship-events.ts';
import type { SpaceWriter } from '../sync/space-writer.ts';
import { buildErasedCopy, buildProfileCopy } from './profile-copy.ts';

type FriendshipRow = Tables['friendships'];
type UserPair = readonly [string, string];

/** Counts accepted requests too. Incoming ones do not count, or strangers could use up the limit. */
export const MAX_SENT_FRIEND_REQUESTS = 1000;

export function findFriendship(database: Database, userIds: UserPair): Promise<FriendshipRow | undefined> {
  return database
    .selectFrom('friendships')
    .selectAll()
    .where('requester_id', 'in', userIds)
    .where('addressee_id', 'in', userIds)
    .executeTakeFirst();
}

/** The friendship's state machine. `operation.id` is the other user. */
function computeNextState(
  current: FriendshipRow | undefined,
  operation: Operation,
  userId: string,
  now: Date,
): FriendshipRow | undefined {
  const isAddressee = current?.addressee_id === userId;
  if (operation.type === 'delete') {
    return isAddressee && current.status !== 'accepted' ? { ...current, status: 'declined' } : undefined;
  }
  if (isCreateOperation(operation)) {
    // Two crossed requests make a friendship.
    if (isAddressee) return { ...current, status: 'accepted' };
    return (
      current ?? { requester_id: userId, addressee_id: operation.id, status: 'pending', created_at: now }
    );
  }
  const isAcceptance =
    operation.type === 'update' && operation.mode === 'edit' && operation.fields.status === 'accepted';
  if (!current) throw new RejectionError('not-found', 'No friend request exists between the users');
  if (!isAcceptance || !(isAddressee || current.status === 'accepted')) {
    throw new RejectionError('forbidden', 'A friendship can only be edited by its addressee, to accept it');
  }
  return { ...current, status: 'accepted' };
}

/** A decline hides the request from its addressee and changes nothing for its sender. */
function getVisibleStatus(
  { status, requester_id: requesterId }: FriendshipRow,
  viewerId: string,
): Friendship['status'] | null {
  if (status === 'accepted') return 'accepted';
  if (requesterId === viewerId) return 'outgoing';
  return status === 'pending' ? 'incoming' : null;
}

async function buildCopy(
  database: Database,
  row: FriendshipRow | undefined,
  [viewerId, otherId]: UserPair,
): Promise<StoredRecord> {
  const status = row && getVisibleStatus(row, viewerId);
  const profile = await findProfile(database, 'user_id', otherId);
  if (!status || !profile)
    return buildErasedCopy({ spaceId: viewerId, entity: friendshipEntity.name, id: otherId });
  return buildProfileCopy(friendshipEntity, viewerId, profile, {
    status,
    createdAt: row.created_at.getTime(),
  });
}

async function assertRequestLimit(database: Database, requesterId: string): Promise<void> {
  const { count } = await database
    .selectFrom('friendships')
    .select(database.fn.countAll<number>().as('count'))
    .where('requester_id', '=', requesterId)
    .executeTakeFirstOrThrow();
  assertWithinLimit('sent friend requests', count + 1, MAX_SENT_FRIEND_REQUESTS);
}

async function endSharesBetween(writer: SpaceWriter, userIds: UserPair): Promise<void> {
  const shares = await writer.database
    .selectFrom('members')
    .innerJoin('spaces', 'spaces.id', 'space_id')
    .select(['space_id as spaceId', 'user_id as id'])
    .where('owner_id', 'in', userIds)
    .where('user_id', 'in', userIds)
    .whereRef('user_id', '<>', 'owner_id')
    .execute();
  await writer.lockSpaces(shares.map(({ spaceId }) => spaceId));
  await writer.writeRecords(shares.map((share) => buildErasedCopy({ ...share, entity: memberEntity.name })));
}

async function writeFriendship(
  writer: SpaceWriter,
  userIds: UserPair,
  next: FriendshipRow | undefined,
): Promise<void> {
  const { database } = writer;
  const [actorId, otherId] = userIds;
  await database
    .deleteFrom('friendships')
    .where('requester_id', 'in', userIds)
    .where('addressee_id', 'in', userIds)
    .execute();
  if (next) await database.insertInto('friendships').values(next).execute();
  else await endSharesBetween(writer, userIds);
  if (next) await recordFriendshipChange(writer, next);

  await writer.writeRecords([await buildCopy(database, next, userIds)]);
  if (next?.status !== 'declined')
    await writer.writeRecords([await buildCopy(database, next, [otherId, actorId])]);
}

export async function applyFriendshipOperation(
  writer: SpaceWriter,
  userId: string,
  operation: Operation,
): Promise<void> {
  const { database } = writer;
  const userIds: UserPair = [userId, operation.id];
  await writer.lockSpaces(userIds);
  const otherUser =
    operation.id === userId ? undefined : await findProfile(database, 'user_id', operation.id);
  // A request must know the handle too: an id alone would bypass the handle search's rate limit.
  if (isCreateOperation(operation) && (!otherUser || otherUser.handle !== operation.fields.handle)) {
    throw new RejectionError('not-found', 'No other user has the given id and handle');
  }
  const current = await findFriendship(database, userIds);
  const next = computeNextState(current, operation, userId, writer.now);
  if (next === current) return;
  if (!current) await assertRequestLimit(database, userId);
  await writeFriendship(writer, userIds, next);
}

/** Makes two users friends without a request. The caller holds the locks of both private spaces. */
export async function establishFriendship(
  writer: SpaceWriter,
  requesterId: string,
  addresseeId: string,
): Promise<void> {
  const current = await findFriendship(writer.database, [requesterId, addresseeId]);
  if (current?.status === 'accepted') return;
  if (!current) await assertRequestLimit(writer.database, requesterId);
  const request = current ?? { requester_id: requesterId, addressee_id: addresseeId, created_at: writer.now };
  await writeFriendship(writer, [addresseeId, requesterId], { ...request, status: 'accepted' });
}
