import {
  MAX_OPERATIONS_PER_TRANSACTION,
  MAX_TRANSACTION_LENGTH,
  splitIntoChunks,
  type Operation,
} from '@all-one/sync';

// These leave room for an undo step in the same transaction, whose JSON can double when it is escaped.
const MAX_OPERATION_COUNT = MAX_OPERATIONS_PER_TRANSACTION * 0.9;
const MAX_JSON_LENGTH = MAX_TRANSACTION_LENGTH * 0.45;

/** Halves `items` until the operations of each part fit in a transaction, or the part is a single item. */
export function splitToFitTransaction<Item>(
  items: readonly Item[],
  listOperations: (item: Item) => readonly Operation[],
): (readonly Item[])[] {
  if (items.length === 0) return [];
  const operations = items.flatMap(listOperations);
  if (
    items.length === 1 ||
    (operations.length <= MAX_OPERATION_COUNT && JSON.stringify(operations).length <= MAX_JSON_LENGTH)
  )
    return [items];
  return splitIntoChunks(items, Math.ceil(items.length / 2)).flatMap((half) =>
    splitToFitTransaction(half, listOperations),
  );
}
