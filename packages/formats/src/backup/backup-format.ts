import { lastImportEntity } from '@all-one/domain/imports';
import { schema } from '@all-one/domain/schema';
import { selectAll, type Entity, type Row } from '@all-one/sync';
import { type } from 'arktype';
import type { TransferEnvironment } from '../import/import-plan.ts';
import { filterInSlices, readRowsInSlices } from '../time-slices.ts';

export const BACKUP_FORMAT = 'all-one-backup';
export const BACKUP_VERSION = 1;

export const backupType = type({ ownerId: 'string > 0', records: { '[string]': 'unknown[]' } });
export const backupRecordType = type({
  spaceId: 'string',
  id: 'string',
  parentId: 'string | null',
  fields: 'Record<string, unknown>',
});
export type Backup = typeof backupType.infer;
export type BackupRecord = typeof backupRecordType.infer;

function getDepth({ parent }: Entity): number {
  return parent ? getDepth(parent) + 1 : 0;
}

/** Only the server can create friendships and memberships, and an undo log applies to one account alone. */
function isBackedUp(entity: Entity): boolean {
  return !entity.serverManaged && (entity.parent ?? entity) !== lastImportEntity;
}

/** Parents first. The roots of spaces lead, since confirming one replays all of a restore that is still queued. */
export const BACKUP_ENTITIES = schema.entities
  .filter(isBackedUp)
  .sort(
    (left, right) => Number(right.shareable) - Number(left.shareable) || getDepth(left) - getDepth(right),
  );

/** Compound ids join user ids, space ids and record ids with these separators. The result keeps them. */
export function splitCompoundId(id: string): string[] {
  return id.split(/([~:])/);
}

/** Leaves out a record keyed by the friend who added it, such as their rating, which would come back as the user's. */
export async function readOwnedRows({ store, context }: TransferEnvironment, entity: Entity): Promise<Row[]> {
  return filterInSlices(
    await readRowsInSlices(store, selectAll(entity)),
    ({ id, ownerId, addedBy }) =>
      ownerId === context.userId && (addedBy === ownerId || !splitCompoundId(id).includes(addedBy ?? '')),
  );
}
