import { groupBy } from '@all-one/sync';
import {
  getProductKey,
  parseItemLines,
  sumQuantities,
  type Ingredient,
  type ItemDraft,
} from '../shopping/index.ts';
import type { MealEntry } from './entities.ts';
import type { MealDay } from './queries.ts';

/** What a recipe says after the product: "onion, finely chopped", "salt to taste". */
const PREPARATION_SUFFIX =
  /(.)(?:, (?:\w+ly )?(?:(?:chopp|dic|slic|minc|grat|crush|peel|drain|rins|melt|soften|halv|quarter|trimm|shredd|cub|cook|divid)ed|beaten|cut|torn|optional|plus|for|to|at)\b.*| to (?:taste|serve))$/i;

function sumDrafts(drafts: readonly ItemDraft[]): string {
  return sumQuantities(drafts.map(({ quantity }) => quantity));
}

/** The ingredients of `entries`, one for each product, with quantities added up. */
export function gatherIngredients(entries: readonly MealEntry[]): Ingredient[] {
  const lines = entries.flatMap((entry) =>
    parseItemLines(entry.ingredients).map(({ name, quantity }) => ({
      entry,
      name: name.replace(PREPARATION_SUFFIX, '$1'),
      quantity,
    })),
  );
  return [...groupBy(lines, ({ name }) => getProductKey(name))].map(([id, productLines]) => ({
    id,
    name: productLines[0]!.name,
    quantity: sumDrafts(productLines),
    sources: [...groupBy(productLines, ({ entry }) => entry)].map(([entry, entryLines]) => ({
      mealId: entry.id,
      mealName: entry.name,
      quantity: sumDrafts(entryLines),
      isBought: false,
    })),
  }));
}

/** The dates from `today` on that have ingredients or, if there are none, the earlier ones that do. */
export function listDatesToShopFor(days: readonly MealDay[], today: string): string[] {
  const dates = days
    .filter(({ entries }) => entries.some(({ ingredients }) => ingredients !== ''))
    .map(({ date }) => date);
  const upcomingDates = dates.filter((date) => date >= today);
  return upcomingDates.length > 0 ? upcomingDates : dates;
}
