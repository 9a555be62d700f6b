import { groupBy, selectAll, type Query, type RecordRef } from '@all-one/sync';
import { getAisleId, sortAisles, type Aisle } from './aisles.ts';
import { shoppingItemEntity, type AislePosition, type ShoppingItem, type ShoppingList } from './entities.ts';

export function selectListItems(list: RecordRef): Query<typeof shoppingItemEntity> {
  return selectAll(shoppingItemEntity, list.spaceId);
}

export interface AisleGroup {
  /** Null when the list does not group by aisle. */
  readonly aisle: Aisle | null;
  readonly items: readonly ShoppingItem[];
}

/** The non-empty groups of `items`, in the list's aisle order. */
export function groupItemsByAisle(
  list: ShoppingList,
  positions: readonly AislePosition[],
  items: readonly ShoppingItem[],
): AisleGroup[] {
  if (!list.groupsByAisle) return items.length > 0 ? [{ aisle: null, items }] : [];
  const itemsByAisleId = groupBy(items, getAisleId);
  return sortAisles(positions)
    .map((aisle) => ({ aisle, items: itemsByAisleId.get(aisle.id) ?? [] }))
    .filter((group) => group.items.length > 0);
}

export function describeProgress(items: readonly ShoppingItem[]): string {
  if (items.length === 0) return 'Empty';
  const uncheckedCount = items.filter(({ checked }) => !checked).length;
  return uncheckedCount === 0 ? 'All ticked' : `${uncheckedCount} to buy`;
}

function formatItemLine({ name, quantity, note }: ShoppingItem): string {
  return ['-', name, quantity && `(${quantity})`, note && `– ${note.replace(/\s+/g, ' ')}`]
    .filter(Boolean)
    .join(' ');
}

/** What is still to buy, as plain text for a message. */
export function formatListAsText(
  list: ShoppingList,
  positions: readonly AislePosition[],
  items: readonly ShoppingItem[],
): string {
  const uncheckedItems = items.filter(({ checked }) => !checked);
  const paragraphs = groupItemsByAisle(list, positions, uncheckedItems).map((group) =>
    [...(group.aisle ? [`${group.aisle.name}:`] : []), ...group.items.map(formatItemLine)].join('\n'),
  );
  return [`${list.name}:`, ...paragraphs].join('\n\n');
}
