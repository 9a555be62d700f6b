import type { CreateOperation, Operation } from './protocol.ts';
import { RecordMap } from './record-map.ts';
import type { RecordReader } from './record.ts';

export function isCreateOperation(operation: Operation): operation is CreateOperation {
  return operation.type === 'update' && operation.mode === 'create';
}

/** Flags each create of an id that is deleted in `view`, or earlier in `operations`, as a revival. */
export function markRevivals(operations: readonly Operation[], view: RecordReader): Operation[] {
  const deletions = new RecordMap<Operation>();
  // Records that `operations` delete and create again. The delete took their children too.
  const replacedIds = new Set<string>();
  return operations.map((operation) => {
    if (operation.type === 'delete') deletions.set(operation, operation);
    if (!isCreateOperation(operation) || operation.automatic) return operation;
    const existing = view.getRecord(operation);
    const isReplaced =
      deletions.get(operation) !== undefined ||
      (existing !== undefined && replacedIds.has(`${existing.spaceId}/${existing.parentId}`));
    if (isReplaced) replacedIds.add(`${operation.spaceId}/${operation.id}`);
    return isReplaced || existing?.deletionMark ? { ...operation, revive: true } : operation;
  });
}

/** Returns the highest stamp in the `confirmed` records that `operations` name. */
export function findHighestStamp(operations: readonly Operation[], confirmed: RecordReader): number {
  return operations.reduce(
    (highest, operation) => Math.max(highest, ...Object.values(confirmed.getRecord(operation)?.stamps ?? {})),
    0,
  );
}
