import { deleteRecord, editRecord, groupBy, type Operation } from '@all-one/sync';
import { dequal } from 'dequal/lite';
import { shoppingItemEntity, type ShoppingItem } from './entities.ts';
import { getProductKey } from './product-key.ts';

/** Two rows for one product, as two offline devices leave when both add it. */
export interface DuplicatePair {
  readonly original: ShoppingItem;
  readonly duplicate: ShoppingItem;
}

type ItemDetails = Pick<ShoppingItem, 'quantity' | 'note' | 'sources'>;

function pickDetails({ quantity, note, sources }: ShoppingItem): ItemDetails {
  return { quantity, note, sources };
}

function hasDetails(item: ShoppingItem): boolean {
  return Object.values(pickDetails(item)).some(Boolean);
}

function canMerge({ original, duplicate }: DuplicatePair): boolean {
  return (
    !hasDetails(original) || !hasDetails(duplicate) || dequal(pickDetails(original), pickDetails(duplicate))
  );
}

/**
 * At most one pair of unchecked items for each product, and only a pair that can merge without loss. `items`
 * are in id order, so every device keeps the same one.
 */
export function listDuplicatePairs(items: readonly ShoppingItem[]): DuplicatePair[] {
  const uncheckedItems = items.filter(({ checked }) => !checked);
  return [...groupBy(uncheckedItems, ({ name }) => getProductKey(name)).values()].flatMap(
    ([original, ...others]) =>
      others.map((duplicate) => ({ original: original!, duplicate })).find(canMerge) ?? [],
  );
}

/** Spares a duplicate that someone has changed meanwhile. */
export function mergeDuplicatePair({ original, duplicate }: DuplicatePair): Operation[] {
  const details = pickDetails(duplicate);
  const condition = { ...details, name: duplicate.name };
  const deletion = deleteRecord(shoppingItemEntity, duplicate, { condition, purge: true });
  if (hasDetails(original) || !hasDetails(duplicate)) return [deletion];
  // Writing an empty field would beat what someone has typed there and not synced yet.
  const { note, ...amount } = details;
  const changes = { ...(amount.quantity || amount.sources ? amount : {}), ...(note ? { note } : {}) };
  return [editRecord(shoppingItemEntity, original, changes), deletion];
}
