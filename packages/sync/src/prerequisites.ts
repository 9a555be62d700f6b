import { isCreateOperation } from './prepare.ts';
import { getOperationKind, type Operation } from './protocol.ts';
import { serializeKey, type RecordReader } from './record.ts';

interface DeferredOperations {
  readonly id: string;
  readonly operations: readonly Operation[];
}

function actsOnTombstone(operation: Operation): boolean {
  return 'revive' in operation || ['restore', 'erase'].includes(getOperationKind(operation));
}

function listEditedFields(operation: Operation): string[] {
  if (operation.type === 'link') return [operation.field];
  return operation.type === 'update' && operation.mode === 'edit' ? Object.keys(operation.fields) : [];
}

/** Whether `operations` need the record that `earlier` creates, or edit a field that it edits. */
function buildsOn(operations: readonly Operation[], earlier: Operation): boolean {
  const onSameRecord = operations.filter(
    (operation) => operation.id === earlier.id && serializeKey(operation) === serializeKey(earlier),
  );
  if (!isCreateOperation(earlier))
    return onSameRecord.flatMap(listEditedFields).some((name) => listEditedFields(earlier).includes(name));

  const addsChild = operations
    .filter(isCreateOperation)
    .some(({ spaceId, parentId }) => spaceId === earlier.spaceId && parentId === earlier.id);
  return (addsChild || onSameRecord.length > 0) && !onSameRecord.some(isCreateOperation);
}

/**
 * Returns those of `deferredTransactions` that must be committed before `next` is stored: queued
 * after it, they would overwrite it or make it fail. Two deferred transactions keep their order anyway.
 */
export function findPrerequisites<Deferred extends DeferredOperations>(
  next: { readonly operations: readonly Operation[]; readonly isDeferred: boolean },
  deferredTransactions: readonly Deferred[],
  view: RecordReader,
): Deferred[] {
  const undoneIds = new Set(
    next.operations.filter(actsOnTombstone).map((operation) => view.getRecord(operation)?.deletionMark),
  );
  const queuedOperations = next.isDeferred ? [] : [...next.operations];
  const prerequisites: Deferred[] = [];
  for (const deferred of [...deferredTransactions].reverse()) {
    const isNeeded = deferred.operations.some((earlier) => buildsOn(queuedOperations, earlier));
    if (!isNeeded && !undoneIds.has(deferred.id)) continue;
    prerequisites.unshift(deferred);
    queuedOperations.push(...deferred.operations);
  }
  return prerequisites;
}
