import {
  createRecord,
  defineEntity,
  deleteRecord,
  editRecord,
  memberEntity,
  type CommandContext,
  type Operation,
  type RecordRef,
  type Row,
} from '@all-one/sync';
import { type, type Type } from 'arktype';
import { timestampType } from '../common/index.ts';

export const handleType: Type<string> = type(/^[a-z0-9_.]{3,30}$/).configure({
  message: 'Use 3 to 30 letters, digits, dots or underscores',
});

/** Handles are typed in any case, with or without "@". */
export function normalizeHandle(input: string): string {
  return input.trim().replace(/^@/, '').toLowerCase();
}

/** All that one user can learn about another. */
export const profileType = type({ id: 'string', displayName: 'string', handle: 'string' });
export type Profile = typeof profileType.infer;

/** One side's copy of a friendship, in their private space. Its id is the other user's id. */
export const friendshipEntity = defineEntity({
  name: 'friendship',
  serverManaged: true,
  fields: () =>
    type({
      // A declined request stays "outgoing" for its sender, because a decline is silent.
      status: "'outgoing' | 'incoming' | 'accepted'",
      displayName: 'string <= 200',
      handle: handleType,
      createdAt: timestampType,
    }),
  indexes: { status: ({ status }) => status },
});

export type Friendship = Row<typeof friendshipEntity>;

export function sendFriendRequest(
  context: CommandContext,
  { id, displayName, handle }: Profile,
): Operation[] {
  return [
    createRecord(
      context,
      friendshipEntity,
      { status: 'outgoing', displayName, handle, createdAt: context.getTime() },
      { id },
    ),
  ];
}

export function acceptFriendRequest(friendship: RecordRef): Operation[] {
  return [editRecord(friendshipEntity, friendship, { status: 'accepted' })];
}

/** Removes a friend, declines an incoming request or withdraws an outgoing one. */
export function removeFriendship(friendship: RecordRef): Operation[] {
  return [deleteRecord(friendshipEntity, friendship)];
}

export function addMember(
  context: CommandContext,
  item: RecordRef,
  { id, displayName, handle }: Profile,
): Operation[] {
  return [
    createRecord(
      context,
      memberEntity,
      { displayName, handle, addedAt: context.getTime() },
      { parent: item, id },
    ),
  ];
}

/** With the user's own id, leaves an item that was shared with them. */
export function removeMember({ spaceId }: Pick<RecordRef, 'spaceId'>, userId: string): Operation[] {
  return [deleteRecord(memberEntity, { spaceId, id: userId })];
}
