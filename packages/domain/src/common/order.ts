import { compareStrings, editRecord, type Entity, type Operation, type RecordRef } from '@all-one/sync';
import { type } from 'arktype';
import { generateKeyBetween, generateNKeysBetween } from 'fractional-indexing';

export interface Ordered {
  readonly id: string;
  readonly order: string;
}

function isOrderKey(key: string): boolean {
  try {
    generateKeyBetween(key, null);
    return /^[0-9A-Za-z]+$/.test(key);
  } catch {
    return false;
  }
}

/** A fractional key: a move rewrites one record, so two people's moves both hold. */
export const orderType = type('1 <= string <= 1000').narrow(isOrderKey);

/** Two offline devices can produce the same key, so the id breaks ties. */
export function sortByOrder<Item extends Ordered>(items: readonly Item[]): Item[] {
  return [...items].sort(
    (left, right) => compareStrings(left.order, right.order) || compareStrings(left.id, right.id),
  );
}

/** Returns `count` ascending keys that sort after every one of `siblings`. */
export function generateOrdersAfter(siblings: readonly Ordered[], count: number): string[] {
  return generateNKeysBetween(sortByOrder(siblings).at(-1)?.order ?? null, null, count);
}

export function generateOrderAfter(siblings: readonly Ordered[]): string {
  return generateOrdersAfter(siblings, 1)[0]!;
}

/**
 * Returns the new keys that move an item of `sortedItems` from one index to another. That is one key,
 * unless the destination is between equal keys, where the later of those are rewritten too.
 */
export function planMove<Item extends Ordered>(
  sortedItems: readonly Item[],
  fromIndex: number,
  toIndex: number,
): { item: Item; order: string }[] {
  const movedItem = sortedItems[fromIndex];
  if (!movedItem || fromIndex === toIndex) return [];
  const otherItems = sortedItems.filter((item) => item !== movedItem);
  const lowerBound = otherItems[toIndex - 1]?.order ?? null;
  const tiedItems = otherItems.slice(toIndex).filter((item) => item.order === lowerBound);
  const upperBound = otherItems[toIndex + tiedItems.length]?.order ?? null;
  const orders = generateNKeysBetween(lowerBound, upperBound, tiedItems.length + 1);
  return [movedItem, ...tiedItems].map((item, index) => ({ item, order: orders[index]! }));
}

export function moveRecord(
  entity: Entity<{ order: string }>,
  sortedRows: readonly (Ordered & RecordRef)[],
  fromIndex: number,
  toIndex: number,
): Operation[] {
  return planMove(sortedRows, fromIndex, toIndex).map(({ item, order }) =>
    editRecord(entity, item, { order }),
  );
}
