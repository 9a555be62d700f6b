import {
  COLOR_NAMES,
  generateOrderAfter,
  normalizeText,
  sortByOrder,
  type Ordered,
} from '@all-one/domain/common';
import { categoryEntity, type Budget, type MoneyTransaction } from '@all-one/domain/money';
import { createRecord, getOrInsert, readRows, selectAll } from '@all-one/sync';
import { hashValues } from '../import/derived-ids.ts';
import type { PlanBuilder } from '../import/plan-builder.ts';
import { forEachInSlices } from '../time-slices.ts';
import { NOTE_SEPARATOR, type StatementEntry } from './statement.ts';

type CategoryChoice = Ordered & { readonly name: string };

const NO_CATEGORY_NAME = /^(?:uncategori[sz]ed|none|-)?$/;

/** The whole note, and then the payee alone, since the detail after it differs from payment to payment. */
function listNoteKeys(note: string): string[] {
  const key = normalizeText(note);
  return key ? [key, key.split(NOTE_SEPARATOR)[0]!] : [];
}

/** The returned function gives the file's category, which it creates if needed, or else that of the same note in `history`. */
export async function createCategoryResolver(
  plan: PlanBuilder,
  budget: Budget,
  history: readonly MoneyTransaction[],
): Promise<(entry: Pick<StatementEntry, 'note' | 'categoryName'>) => CategoryChoice | undefined> {
  const { store, context } = plan.environment;
  const categories: CategoryChoice[] = sortByOrder(
    await readRows(store, selectAll(categoryEntity, budget.spaceId)),
  );
  const categoriesById = new Map(categories.map((category) => [category.id, category]));
  const categoriesByName = new Map(categories.map((category) => [normalizeText(category.name), category]));

  const latestUsesByNote = new Map<string, { date: string; category: CategoryChoice }>();
  await forEachInSlices(history, ({ note, date, categoryId }) => {
    const category = categoriesById.get(categoryId ?? '');
    if (!category) return;
    for (const key of listNoteKeys(note)) {
      if (date >= (latestUsesByNote.get(key)?.date ?? '')) latestUsesByNote.set(key, { date, category });
    }
  });

  function createCategory(id: string, name: string): CategoryChoice {
    const order = generateOrderAfter(categories.slice(-1));
    const color = COLOR_NAMES[categories.length % COLOR_NAMES.length]!;
    plan.addSetup(
      createRecord(
        context,
        categoryEntity,
        { name, order, color, icon: 'tag-outline' },
        { parent: budget, id },
      ),
    );
    categories.push({ id, name, order });
    return { id, name, order };
  }

  return ({ note, categoryName = '' }) => {
    const nameKey = categoryName && normalizeText(categoryName);
    if (NO_CATEGORY_NAME.test(nameKey)) {
      const keys = latestUsesByNote.size > 0 ? listNoteKeys(note) : [];
      return keys.map((key) => latestUsesByNote.get(key)).find(Boolean)?.category;
    }
    return getOrInsert(categoriesByName, nameKey, () => {
      // The id finds a category from an earlier import even after the user has renamed it.
      const id = `imported-${hashValues(nameKey)}`;
      return categoriesById.get(id) ?? createCategory(id, categoryName);
    });
  };
}
