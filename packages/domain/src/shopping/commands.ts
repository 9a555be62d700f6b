import {
  createRecord,
  deleteRecord,
  editRecord,
  groupBy,
  type CommandContext,
  type FieldsOf,
  type Operation,
  type RecordRef,
} from '@all-one/sync';
import { pickFields, setLastUsed } from '../common/index.ts';
import {
  shoppingItemEntity,
  shoppingListEntity,
  type ItemSource,
  type Product,
  type ShoppingItem,
} from './entities.ts';
import type { ItemDraft } from './parse-item.ts';
import { getProductKey } from './product-key.ts';
import { findProduct, recordProductUse, rememberAisle, renameProduct } from './products.ts';
import { sumQuantities } from './quantity.ts';

export const DEFAULT_LIST_NAME = 'Groceries';
const DEFAULT_LIST_ID = 'default';

/** The list that items are added to, with all that is needed to merge them into it. */
export interface ShoppingTarget {
  /** Undefined when the user has no list yet. */
  readonly list: RecordRef | undefined;
  readonly items: readonly ShoppingItem[];
  readonly products: readonly Product[];
}

/** The first operation is the new list's `RecordRef`. */
export function addShoppingList(context: CommandContext, name: string): [Operation, ...Operation[]] {
  const list = createRecord(context, shoppingListEntity, { name });
  return [list, ...setLastUsed(context, shoppingListEntity, list)];
}

/** Makes `list` the one in use, first creating the default list if there is none. */
export function ensureList(
  context: CommandContext,
  list: RecordRef | undefined,
): { list: RecordRef; operations: Operation[] } {
  if (list) return { list, operations: setLastUsed(context, shoppingListEntity, list) };
  const creation = createRecord(
    context,
    shoppingListEntity,
    { name: DEFAULT_LIST_NAME },
    { id: DEFAULT_LIST_ID },
  );
  return { list: creation, operations: [creation] };
}

/** By product key. Of two items that were added concurrently, the unchecked one is kept. */
export function indexItems(items: readonly ShoppingItem[]): Map<string, ShoppingItem> {
  const checkedFirst = [...items].sort((left, right) => Number(right.checked) - Number(left.checked));
  return new Map(checkedFirst.map((item) => [getProductKey(item.name), item]));
}

/** The item's sources as they stand once it is needed again: those of a checked item were bought. */
export function listCurrentSources({ sources, checked }: ShoppingItem): ItemSource[] {
  return (sources ?? []).map((source) => (checked ? { ...source, isBought: true } : source));
}

function renewItem(item: ShoppingItem, quantity: string): Operation {
  return editRecord(shoppingItemEntity, item, {
    checked: false,
    ...(quantity !== '' && { quantity }),
    ...(item.checked && item.sources && { quantity, sources: listCurrentSources(item) }),
  });
}

/** An item that is already on the list is unchecked, and takes the draft's quantity if it has one. */
export function addShoppingItems(
  context: CommandContext,
  target: ShoppingTarget,
  drafts: readonly ItemDraft[],
): Operation[] {
  const { list, operations } = ensureList(context, target.list);
  const itemsByKey = indexItems(target.items);
  for (const [key, duplicates] of groupBy(drafts, ({ name }) => getProductKey(name))) {
    const item = itemsByKey.get(key);
    const { name } = item ?? duplicates[0]!;
    const quantity = sumQuantities(duplicates.map((draft) => draft.quantity));
    const aisleId = findProduct(target.products, name)?.aisleId;
    operations.push(
      item
        ? renewItem(item, quantity)
        : createRecord(context, shoppingItemEntity, { name, quantity, aisleId }, { parent: list }),
      ...(item?.checked === false ? [] : recordProductUse(context, target.products, name)),
    );
  }
  return operations;
}

export function setItemsChecked(items: readonly RecordRef[], checked: boolean): Operation[] {
  return items.map((item) => editRecord(shoppingItemEntity, item, { checked }));
}

/** A change of aisle is remembered for the next time that the user adds the product. */
export function updateShoppingItem(
  context: CommandContext,
  products: readonly Product[],
  item: ShoppingItem,
  changes: Partial<FieldsOf<typeof shoppingItemEntity>>,
): Operation[] {
  const { name = item.name, aisleId } = changes;
  return [
    editRecord(shoppingItemEntity, item, changes),
    ...renameProduct(context, products, item.name, name),
    ...(aisleId === undefined ? [] : rememberAisle(context, name, aisleId)),
  ];
}

export function moveItemToList(context: CommandContext, item: ShoppingItem, list: RecordRef): Operation[] {
  const fields = pickFields(shoppingItemEntity, item);
  return [
    createRecord(context, shoppingItemEntity, fields, { parent: list }),
    deleteRecord(shoppingItemEntity, item, { purge: true }),
  ];
}

/** Deletes the checked items, sparing any that someone has unchecked meanwhile. */
export function clearCheckedItems(context: CommandContext, { items, products }: ShoppingTarget): Operation[] {
  return items
    .filter(({ checked }) => checked)
    .flatMap((item) => {
      const wasCountedWhenAdded = item.addedBy === context.userId && !item.sources;
      return [
        deleteRecord(shoppingItemEntity, item, { condition: { checked: true } }),
        ...(wasCountedWhenAdded ? [] : recordProductUse(context, products, item.name)),
      ];
    });
}
