import { friendshipEntity } from '@all-one/domain/social';
import { authorizeOperation, memberEntity, type Rejection } from '@all-one/sync';
import { convertToRejection, type NumberedTransaction } from '../sync/commit-transactions.ts';
import type { SpaceWriter } from '../sync/space-writer.ts';
import { applyFriendshipOperation } from './friendships.ts';
import { applyMemberOperation } from './shares.ts';

/** Handles a transaction of one `friendship` or `member` operation. Both handlers reject before they write. */
export async function commitSocialTransaction(
  writer: SpaceWriter,
  userId: string,
  { number, operations }: NumberedTransaction,
): Promise<Rejection[]> {
  const operation = operations[0]!;
  try {
    if (operation.entity === memberEntity.name) {
      await applyMemberOperation(writer, userId, operation);
    } else {
      authorizeOperation(friendshipEntity, operation, { userId, isMemberOf: () => false });
      await applyFriendshipOperation(writer, userId, operation);
    }
    return [];
  } catch (error) {
    return [convertToRejection(error, number)];
  }
}
