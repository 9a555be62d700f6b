import { createRecord, editRecord, type CommandContext, type Operation, type RecordRef } from '@all-one/sync';
import { ensureList, indexItems, listCurrentSources, type ShoppingTarget } from './commands.ts';
import { shoppingItemEntity, type ItemSource, type ShoppingItem } from './entities.ts';
import { findProduct } from './products.ts';
import { sumQuantities } from './quantity.ts';

/** Bounds the record of an item that is reused every week and never cleared. */
const MAX_EARLIER_SOURCE_COUNT = 60;

/** One product that planned meals need. */
export interface Ingredient {
  /** The product key. */
  readonly id: string;
  readonly name: string;
  /** The sum over `sources`. */
  readonly quantity: string;
  readonly sources: ItemSource[];
}

/** The ingredient's sources that `item` lacks, or has with another quantity. */
export function listMissingSources({ sources }: Ingredient, item: ShoppingItem | undefined): ItemSource[] {
  return sources.filter(
    ({ mealId, quantity }) =>
      !item?.sources?.some((source) => source.mealId === mealId && source.quantity === quantity),
  );
}

function mergeIngredient(ingredient: Ingredient, item: ShoppingItem): Operation[] {
  const missingSources = listMissingSources(ingredient, item);
  if (missingSources.length === 0) return [];

  const missingIds = new Set(missingSources.map(({ mealId }) => mealId));
  const currentSources = listCurrentSources(item);
  const keptSources = currentSources.filter(({ mealId }) => !missingIds.has(mealId));
  const outdatedSources = currentSources.filter(
    ({ mealId, isBought }) => missingIds.has(mealId) && !isBought,
  );
  const quantity = sumQuantities(
    [item.checked ? '' : item.quantity, ...missingSources.map((source) => source.quantity)],
    outdatedSources.map((source) => source.quantity),
  );
  const sources = [...keptSources.slice(-MAX_EARLIER_SOURCE_COUNT), ...missingSources];
  return [editRecord(shoppingItemEntity, item, { checked: false, quantity, sources })];
}

/** Merges `ingredients` into the list. A meal's quantity is added to an item once, however often this runs. */
export function addIngredients(
  context: CommandContext,
  target: ShoppingTarget,
  ingredients: readonly Ingredient[],
): { list: RecordRef; operations: Operation[] } {
  const { list, operations } = ensureList(context, target.list);
  const itemsByKey = indexItems(target.items);
  const itemOperations = ingredients.flatMap((ingredient) => {
    const { id, ...fields } = ingredient;
    const item = itemsByKey.get(id);
    if (item) return mergeIngredient(ingredient, item);
    const aisleId = findProduct(target.products, fields.name)?.aisleId;
    return createRecord(context, shoppingItemEntity, { ...fields, aisleId }, { parent: list });
  });
  return { list, operations: [...operations, ...itemOperations] };
}

/** The names of the meals that the item is needed for. */
export function listMealNames({ sources }: Pick<ShoppingItem, 'sources'>): string[] {
  return [...new Set(sources?.filter(({ isBought }) => !isBought).map(({ mealName }) => mealName))];
}
