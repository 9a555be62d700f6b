import { getOrInsert, type DataStore, type Entity, type Query, type Row } from '@all-one/sync';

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

export function filterInSlices<Item>(
  items: Iterable<Item>,
  predicate: (item: Item) => boolean,
): Promise<Item[]> {
  return mapInSlices(items, (item) => (predicate(item) ? item : undefined));
}

export async function groupInSlices<Item, Key>(
  items: Iterable<Item>,
  getKey: (item: Item) => Key,
): Promise<Map<Key, Item[]>> {
  const groups = new Map<Key, Item[]>();
  await forEachInSlices(items, (item) => getOrInsert(groups, getKey(item), () => []).push(item));
  return groups;
}

/** Of several items with one key, the last is kept. */
export async function indexInSlices<Item, Key>(
  items: Iterable<Item>,
  getKey: (item: Item) => Key,
): Promise<Map<Key, Item>> {
  const itemsByKey = new Map<Key, Item>();
  await forEachInSlices(items, (item) => itemsByKey.set(getKey(item), item));
  return itemsByKey;
}

/** `readRows` for a query that can match years of history. */
export async function readRowsInSlices<E extends Entity>(
  store: DataStore,
  query: Query<E>,
): Promise<Row<E>[]> {
  await yieldIfDue();
  return mapInSlices(await store.scanRows(query), (row) => row);
}
