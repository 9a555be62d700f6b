import type { DataStore, Entity, Query, Row } from '@all-one/sync';

/** Shorter than a frame, so that input and drawing are never delayed by more than one. */
const TIME_SLICE_MS = 12;

let sliceStartTime = 0;

/** Yields to the event loop if the current time slice is used up. */
export async function yieldIfDue(): Promise<void> {
  if (!isYieldDue()) return;
  await new Promise((resolve) => setTimeout(resolve, 0));
  sliceStartTime = performance.now();
}

function isYieldDue(): boolean {
  return performance.now() - sliceStartTime >= TIME_SLICE_MS;
}

export async function forEachInSlices<Item>(
  items: Iterable<Item>,
  visit: (item: Item, index: number) => void,
): Promise<void> {
  let index = 0;
  for (const item of items) {
    visit(item, index++);
    if (isYieldDue()) await yieldIfDue();
  }
}

/** Omits the items for which `transform` returns undefined. */
export async function mapInSlices<Item, Result>(
  items: Iterable<Item>,
  transform: (item: Item, index: number) => Result | undefined,
): Promise<Result[]> {
  const results: Result[] = [];
  await forEachInSlices(items, (item, index) => {
    const result = transform(item, index);
    if (result !== undefined) results.push(result);
  });
  return results;
}

/** `readRows` for a query that can match years of history. */
export async function readRowsInSlices<E extends Entity>(
  store: DataStore,
  query: Query<E>,
): Promise<Row<E>[]> {
  await yieldIfDue();
  return mapInSlices(await store.scanRows(query), (row) => row);
}
