import { getParentKey } from './apply.ts';
import { isCreateOperation } from './prepare.ts';
import type { Operation } from './protocol.ts';
import type { RecordKey, StoredRecord } from './record.ts';
import type { Schema } from './schema.ts';

/** Fetches the records, tombstones included, whose `column` equals a key's `id`. */
export type RecordFetcher = (
  column: 'id' | 'parentId',
  keys: readonly RecordKey[],
) => Promise<StoredRecord[]>;

function listParentKeys(
  schema: Schema,
  children: readonly (RecordKey & Pick<StoredRecord, 'parentId'>)[],
): RecordKey[] {
  return children.flatMap((child) => {
    const entity = schema.findEntity(child.entity);
    return (entity && getParentKey(entity, child)) ?? [];
  });
}

async function fetchDescendants(
  schema: Schema,
  parents: readonly RecordKey[],
  fetchRecords: RecordFetcher,
): Promise<StoredRecord[]> {
  const keys = parents.flatMap(({ spaceId, entity, id }) =>
    schema.listChildEntities(entity).map((child) => ({ spaceId, entity: child.name, id })),
  );
  if (keys.length === 0) return [];
  const children = await fetchRecords('parentId', keys);
  return children.concat(await fetchDescendants(schema, children, fetchRecords));
}

/** Fetches every record that `applyTransaction` may read for `operations`, so that it can be synchronous. */
export async function fetchWorkingSet(
  schema: Schema,
  operations: readonly Operation[],
  fetchRecords: RecordFetcher,
): Promise<StoredRecord[]> {
  if (operations.length === 0) return [];
  const deletes = operations.filter((operation) => operation.type === 'delete');
  const restores = operations.filter(
    (operation) => operation.type === 'update' && operation.mode === 'restore',
  );

  const targets = await fetchRecords('id', [
    ...operations,
    ...listParentKeys(schema, operations.filter(isCreateOperation)),
  ]);
  const parents = restores.length > 0 ? await fetchRecords('id', listParentKeys(schema, targets)) : [];
  return targets.concat(parents, await fetchDescendants(schema, [...deletes, ...restores], fetchRecords));
}
