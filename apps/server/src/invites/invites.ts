import { createHash, randomBytes, randomUUID } from 'node:crypto';
import {
  INVITE_LIFETIME_DAYS,
  MAX_OPEN_INVITES,
  type InvitePreview,
  type OpenInvite,
} from '@all-one/domain/invites';
import { getSpaceOwnerId, getSpaceRoot, isLive, RejectionError } from '@all-one/sync';
import { findProfile } from '../accounts/profiles.ts';
import type { Database } from '../db/database.ts';
import { createNoProfileError, HttpError } from '../http/http-error.ts';
import { establishFriendship } from '../social/friendships.ts';
import { grantAccess } from '../social/shares.ts';
import { fetchRecords } from '../sync/record-table.ts';
import { runWrite, type SpaceWriter, type WriteServices } from '../sync/space-writer.ts';

const INVITE_LIFETIME_MS = INVITE_LIFETIME_DAYS * 86_400_000;

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

async function findLiveItem(database: Database, spaceId: string | null): Promise<InvitePreview['item']> {
  const rootKey = spaceId && getSpaceRoot(spaceId);
  if (!rootKey) return null;
  const [root] = await fetchRecords(database, 'id', [rootKey]);
  return isLive(root) ? { spaceId: root.spaceId, name: String(root.fields.name) } : null;
}

async function lockUserSpaces(
  writer: SpaceWriter,
  userId: string,
  otherSpaceIds: readonly string[] = [],
): Promise<void> {
  await writer.lockSpaces([userId, ...otherSpaceIds]);
  if (!writer.getMemberIds(userId).has(userId)) throw createNoProfileError();
}

/** Newest first. */
export async function listOpenInvites(database: Database, userId: string, now: Date): Promise<OpenInvite[]> {
  const rows = await database
    .selectFrom('invites')
    .selectAll()
    .where('inviter_id', '=', userId)
    .where('expires_at', '>', now)
    .orderBy('created_at', 'desc')
    .execute();
  return rows.map((row) => ({
    id: row.id,
    spaceId: row.space_id,
    createdAt: row.created_at.getTime(),
    expiresAt: row.expires_at.getTime(),
  }));
}

/** Only the token's hash is stored, so it cannot be shown again. */
export function createInvite(
  services: WriteServices,
  userId: string,
  spaceId: string | null,
): Promise<{ id: string; token: string }> {
  return runWrite(services, async (writer) => {
    const { database, now } = writer;
    await lockUserSpaces(writer, userId);
    if (spaceId && (getSpaceOwnerId(spaceId) !== userId || !(await findLiveItem(database, spaceId))))
      throw new HttpError(404, 'ITEM_NOT_FOUND', 'spaceId is not that of a live item which the user owns');
    if ((await listOpenInvites(database, userId, now)).length >= MAX_OPEN_INVITES)
      throw new HttpError(409, 'TOO_MANY_INVITES', `A user is limited to ${MAX_OPEN_INVITES} open invites`);

    const id = randomUUID();
    const token = randomBytes(16).toString('hex');
    await database
      .insertInto('invites')
      .values({
        id,
        token_hash: hashToken(token),
        inviter_id: userId,
        space_id: spaceId,
        created_at: now,
        expires_at: new Date(now.getTime() + INVITE_LIFETIME_MS),
      })
      .execute();
    return { id, token };
  });
}

function createInviteNotFoundError(): HttpError {
  return new HttpError(404, 'INVITE_NOT_FOUND', 'Token is unknown, used, withdrawn or expired');
}

export async function previewInvite(
  database: Database,
  userId: string,
  token: string,
  now: Date,
): Promise<InvitePreview> {
  const invite = await database
    .selectFrom('invites')
    .selectAll()
    .where('token_hash', '=', hashToken(token))
    .where('expires_at', '>', now)
    .executeTakeFirst();
  const inviter = invite && (await findProfile(database, 'user_id', invite.inviter_id));
  if (!inviter) throw createInviteNotFoundError();
  if (inviter.id === userId) throw new HttpError(409, 'OWN_INVITE', 'Invite was created by the same user');
  return { inviter, item: await findLiveItem(database, invite.space_id) };
}

async function redeemInvite(writer: SpaceWriter, userId: string, token: string): Promise<InvitePreview> {
  const { database, now } = writer;
  const { inviter, item: offeredItem } = await previewInvite(database, userId, token, now);
  await lockUserSpaces(writer, userId, offeredItem ? [inviter.id, offeredItem.spaceId] : [inviter.id]);
  // Of concurrent requests, only one deletes the row.
  const { numDeletedRows } = await database
    .deleteFrom('invites')
    .where('token_hash', '=', hashToken(token))
    .executeTakeFirst();
  if (Number(numDeletedRows) === 0) throw createInviteNotFoundError();

  await establishFriendship(writer, inviter.id, userId);
  // The item may have been deleted while this waited for its lock.
  const item = offeredItem && (await findLiveItem(database, offeredItem.spaceId));
  if (item && !writer.getMemberIds(item.spaceId).has(userId))
    await grantAccess(writer, item.spaceId, inviter.id, userId);
  return { inviter, item };
}

/** Uses up the invite, and makes the friendship and the share. If any part fails, nothing changes. */
export async function acceptInvite(
  services: WriteServices,
  userId: string,
  token: string,
): Promise<InvitePreview> {
  try {
    return await runWrite(services, (writer) => redeemInvite(writer, userId, token));
  } catch (error) {
    throw error instanceof RejectionError ? new HttpError(409, 'LIMIT_REACHED', error.message) : error;
  }
}
