import {
  MAX_OPERATIONS_PER_TRANSACTION,
  MAX_TRANSACTION_LENGTH,
  splitIntoChunks,
  type Operation,
} from '@all-one/sync';

// These leave room for the operations to be stored as an undo step, whose JSON can double when it is escaped.
const MAX_OPERATION_COUNT = MAX_OPERATIONS_PER_TRANSACTION * 0.9;
const MAX_JSON_LENGTH = MAX_TRANSACTION_LENGTH * 0.45;

export function splitInHalf<Item>(items: readonly Item[]): Item[][] {
  return splitIntoChunks(items, Math.ceil(items.length / 2));
}

/** Halves `operations` until each part fits in a transaction or is a single operation. */
export function splitIntoTransactions(operations: readonly Operation[]): (readonly Operation[])[] {
  if (operations.length === 0) return [];
  const isWithinLimits =
    operations.length <= MAX_OPERATION_COUNT && JSON.stringify(operations).length <= MAX_JSON_LENGTH;
  return isWithinLimits || operations.length === 1
    ? [operations]
    : splitInHalf(operations).flatMap(splitIntoTransactions);
}
