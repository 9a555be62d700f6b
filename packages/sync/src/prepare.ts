import { getOperationKind, type CreateOperation, type Operation, type Transaction } from './protocol.ts';
import { serializeKey, type RecordReader } from './record.ts';

export function isCreateOperation(operation: Operation): operation is CreateOperation {
  return operation.type === 'update' && operation.mode === 'create';
}

/** Flags each create of an id that is deleted in `view`, or earlier in `operations`, as a revival. */
export function markRevivals(operations: readonly Operation[], view: RecordReader): Operation[] {
  const deletedKeys = new Set<string>();
  return operations.map((operation) => {
    if (operation.type === 'delete') deletedKeys.add(serializeKey(operation));
    if (!isCreateOperation(operation) || operation.automatic) return operation;
    const isDeleted =
      Boolean(view.getRecord(operation)?.deletionMark) || deletedKeys.has(serializeKey(operation));
    return isDeleted ? { ...operation, revive: true } : operation;
  });
}

function actsOnTombstone(operation: Operation): boolean {
  return 'revive' in operation || ['restore', 'erase'].includes(getOperationKind(operation));
}

function buildsOn(operation: Operation, earlier: Operation): boolean {
  if (earlier.type === 'delete' || earlier.spaceId !== operation.spaceId) return false;
  return isCreateOperation(operation)
    ? isCreateOperation(earlier) && earlier.id === operation.parentId
    : earlier.entity === operation.entity && earlier.id === operation.id;
}

/**
 * Whether `operations` undo a delete of `deferred`, or build on one of its writes. If so it must be
 * committed first: queued after them, it would overwrite them or make them fail.
 */
export function dependsOnDeferred(
  operations: readonly Operation[],
  deferred: Pick<Transaction, 'id'> & { readonly operations: readonly Operation[] },
  view: RecordReader,
): boolean {
  return operations.some(
    (operation) =>
      (actsOnTombstone(operation) && view.getRecord(operation)?.deletionMark === deferred.id) ||
      deferred.operations.some((earlier) => buildsOn(operation, earlier)),
  );
}

/** Returns the highest stamp in the `confirmed` records that `operations` name. */
export function findHighestStamp(operations: readonly Operation[], confirmed: RecordReader): number {
  return operations.reduce(
    (highest, operation) => Math.max(highest, ...Object.values(confirmed.getRecord(operation)?.stamps ?? {})),
    0,
  );
}
