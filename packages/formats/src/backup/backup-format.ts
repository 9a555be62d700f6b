import { schema } from '@all-one/domain/schema';
import { readRows, selectAll, type Entity, type Row } from '@all-one/sync';
import { type } from 'arktype';
import type { TransferEnvironment } from '../import/import-plan.ts';

export const BACKUP_FORMAT = 'all-one-backup';
export const BACKUP_VERSION = 1;

export const backupType = type({ ownerId: 'string > 0', records: { '[string]': 'unknown[]' } });
export const backupRecordType = type({
  spaceId: 'string',
  id: 'string',
  parentId: 'string | null',
  fields: 'Record<string, unknown>',
});
export type BackupRecord = typeof backupRecordType.infer;

function getDepth({ parent }: Entity): number {
  return parent ? getDepth(parent) + 1 : 0;
}

/** Parents first. Friendships and memberships involve other people, so only the server can create them. */
export const BACKUP_ENTITIES = schema.entities
  .filter(({ serverManaged }) => !serverManaged)
  .sort((left, right) => getDepth(left) - getDepth(right));

/** Compound ids join user ids, space ids and record ids with these separators. The result keeps them. */
export function splitCompoundId(id: string): string[] {
  return id.split(/([~:])/);
}

/** Leaves out a record keyed by the friend who added it, such as their rating, which would come back as the user's. */
export async function readOwnedRows({ store, context }: TransferEnvironment, entity: Entity): Promise<Row[]> {
  return (await readRows(store, selectAll(entity))).filter(
    ({ id, ownerId, addedBy }) =>
      ownerId === context.userId && (addedBy === ownerId || !splitCompoundId(id).includes(addedBy ?? '')),
  );
}
