import { getParentKey } from './apply.ts';
import { isCreateOperation } from './prepare.ts';
import { getOperationKind, type Operation, type OperationKind } from './protocol.ts';
import type { RecordKey, StoredRecord } from './record.ts';
import type { Schema } from './schema.ts';

const SUBTREE_KINDS: readonly OperationKind[] = ['delete', 'restore', 'erase'];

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

/** Whether the records that `operation` reads depend on what is stored, rather than on its own keys alone. */
export function hasVariableWorkingSet(operation: Operation): boolean {
  return 'revive' in operation || SUBTREE_KINDS.includes(getOperationKind(operation));
}

/** Fetches every record that `applyTransaction` may read for `operations`, so that it can be synchronous. */
export async function fetchWorkingSet(
  schema: Schema,
  operations: readonly Operation[],
  fetchRecords: RecordFetcher,
): Promise<StoredRecord[]> {
  if (operations.length === 0) return [];
  const subtreeRoots = operations.filter((operation) => SUBTREE_KINDS.includes(getOperationKind(operation)));
  // These keep the stored record's parent, whichever one the operation names.
  const needsStoredParents = operations.some(
    (operation) => getOperationKind(operation) === 'restore' || 'revive' in operation,
  );

  const targets = await fetchRecords('id', [
    ...operations,
    ...listParentKeys(schema, operations.filter(isCreateOperation)),
  ]);
  const parents = needsStoredParents ? await fetchRecords('id', listParentKeys(schema, targets)) : [];
  return targets.concat(parents, await fetchDescendants(schema, subtreeRoots, fetchRecords));
}
