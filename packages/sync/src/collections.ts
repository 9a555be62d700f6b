/** Returns `map`'s value for `key`, first storing `createValue()` if it has none. */
export function getOrInsert<Key, Value>(
  map: Map<Key, Value>,
  key: Key,
  createValue: () => NoInfer<Value>,
): Value {
  let value = map.get(key);
  if (value === undefined) {
    value = createValue();
    map.set(key, value);
  }
  return value;
}

/** `Map.groupBy`, which not every supported runtime has. */
export function groupBy<Item, Key>(items: Iterable<Item>, getKey: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) getOrInsert(groups, getKey(item), () => []).push(item);
  return groups;
}

/** Orders by UTF-16 code unit, as ids, index keys and fractional keys require. */
export function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

export function splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

/** Binary search for the last of `sortedItems` whose key is at most `maxKey`. */
export function findLastUpTo<Item>(
  sortedItems: readonly Item[],
  maxKey: string,
  getKey: (item: Item) => string,
): Item | undefined {
  let low = 0;
  let high = sortedItems.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (getKey(sortedItems[middle]!) <= maxKey) low = middle + 1;
    else high = middle;
  }
  return sortedItems[low - 1];
}
