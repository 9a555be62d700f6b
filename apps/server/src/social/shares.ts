import {
  assertWithinLimit,
  authorizeOperation,
  getSpaceOwnerId,
  getSpaceRoot,
  isCreateOperation,
  isLive,
  MAX_JOINED_SPACES,
  MAX_MEMBERS_PER_SPACE,
  memberEntity,
  RejectionError,
  type Operation,
} from '@all-one/sync';
import { findProfile } from '../accounts/profiles.ts';
import { fetchRecords } from '../sync/record-table.ts';
import type { SpaceWriter } from '../sync/space-writer.ts';
import { findFriendship } from './friendships.ts';
import { buildErasedCopy, buildProfileCopy } from './profile-copy.ts';

async function assertMemberLimits(writer: SpaceWriter, spaceId: string, memberId: string): Promise<void> {
  assertWithinLimit('members of a space', writer.getMemberIds(spaceId).size + 1, MAX_MEMBERS_PER_SPACE);
  const { count } = await writer.database
    .selectFrom('members')
    .innerJoin('spaces', 'spaces.id', 'space_id')
    .select(writer.database.fn.countAll<number>().as('count'))
    .where('user_id', '=', memberId)
    .where('owner_id', '<>', memberId)
    .executeTakeFirstOrThrow();
  assertWithinLimit('items shared with a user', count + 1, MAX_JOINED_SPACES);
}

/** The caller holds the locks of the item and of both users' private spaces. */
export async function grantAccess(
  writer: SpaceWriter,
  spaceId: string,
  ownerId: string,
  memberId: string,
): Promise<void> {
  const rootKey = getSpaceRoot(spaceId);
  const [root] = await fetchRecords(writer.database, 'id', rootKey ? [rootKey] : []);
  if (!isLive(root)) throw new RejectionError('not-found', 'Item to share does not exist');
  const friendship = await findFriendship(writer.database, [ownerId, memberId]);
  if (friendship?.status !== 'accepted')
    throw new RejectionError('forbidden', 'Only an accepted friend can be added as a member');
  await assertMemberLimits(writer, spaceId, memberId);

  for (const userId of [ownerId, memberId]) {
    const profile = await findProfile(writer.database, 'user_id', userId);
    if (profile)
      await writer.writeRecords([
        buildProfileCopy(memberEntity, spaceId, profile, { addedAt: writer.now.getTime() }),
      ]);
  }
}

export async function applyMemberOperation(
  writer: SpaceWriter,
  userId: string,
  operation: Operation,
): Promise<void> {
  const { spaceId, id: memberId } = operation;
  const ownerId = getSpaceOwnerId(spaceId);
  // The two private spaces' locks order this against the end of the friendship.
  await writer.lockSpaces([userId, memberId, spaceId]);
  const memberIds = writer.getMemberIds(spaceId);
  const isRemoval = operation.type === 'delete';
  // Leaving an item to which access has already ended is not an error.
  if (isRemoval && memberId === userId && !memberIds.has(userId)) return;

  authorizeOperation(memberEntity, operation, { userId, isMemberOf: () => memberIds.has(userId) });
  if (memberId === ownerId || !(isRemoval || isCreateOperation(operation))) {
    throw new RejectionError(
      'forbidden',
      'Only members other than the owner can be added or removed, and none edited',
    );
  }
  if (isRemoval && memberIds.has(memberId)) await writer.writeRecords([buildErasedCopy(operation)]);
  if (!isRemoval && !memberIds.has(memberId)) {
    await grantAccess(writer, spaceId, ownerId, memberId);
    writer.pushEvents.push({ type: 'share', actorId: ownerId, spaceId, recipientId: memberId });
  }
}
