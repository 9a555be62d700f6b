export function countWhere<Item>(
  items: readonly Item[],
  predicate: (item: Item, index: number) => unknown,
): number {
  return items.reduce((count, item, index) => (predicate(item, index) ? count + 1 : count), 0);
}

/** From 0 to 1. Zero for no items. */
export function getFraction<Item>(
  items: readonly Item[],
  predicate: (item: Item, index: number) => unknown,
): number {
  return countWhere(items, predicate) / (items.length || 1);
}

/** The first of the items with the highest score. */
export function findMaxBy<Item>(items: readonly Item[], getScore: (item: Item) => number): Item | undefined {
  const scores = items.map(getScore);
  return items[scores.indexOf(scores.reduce((max, score) => Math.max(max, score), -Infinity))];
}
