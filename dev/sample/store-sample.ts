import { splitIntoChunks, type DataStore, type Operation } from '@all-one/sync';

const OPERATIONS_PER_TRANSACTION = 500;

export async function storeSample(store: DataStore, operations: readonly Operation[]): Promise<void> {
  for (const chunk of splitIntoChunks(operations, OPERATIONS_PER_TRANSACTION)) await store.transact(chunk);
}
