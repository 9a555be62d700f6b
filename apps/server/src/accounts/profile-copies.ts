import { friendshipEntity } from '@all-one/domain/social';
import { memberEntity, type StoredRecord } from '@all-one/sync';
import { selectRecords } from '../sync/record-table.ts';
import type { SpaceWriter } from '../sync/space-writer.ts';

/** Locks the spaces that hold a `friendship` or `member` record of the user, and returns those records. */
export async function lockProfileCopies(writer: SpaceWriter, userId: string): Promise<StoredRecord[]> {
  const copiesQuery = selectRecords(writer.database)
    .where('entity', 'in', [memberEntity.name, friendshipEntity.name])
    .where('id', '=', userId);
  // Every new friendship or share of the user takes this lock, so no further copy can appear.
  await writer.lockSpaces([userId]);
  await writer.lockSpaces((await copiesQuery.execute()).map(({ spaceId }) => spaceId));
  // Read again: deleting a shared item ends its memberships under that item's lock alone.
  return copiesQuery.execute();
}
