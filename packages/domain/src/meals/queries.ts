import { groupBy, selectRange, type Query } from '@all-one/sync';
import { listDates, type DateRange } from '../common/index.ts';
import { MEAL_SLOTS, mealEntryEntity, type MealEntry, type MealSlot } from './entities.ts';

export interface NutritionTotals {
  readonly kcal: number;
  readonly proteinG: number;
}

export interface MealDay {
  readonly date: string;
  /** Every entry that the person can see, in slot order. */
  readonly entries: readonly MealEntry[];
  /** Those of `entries` that the person eats. */
  readonly eatenEntries: readonly MealEntry[];
  /** The sum over `eatenEntries`. */
  readonly totals: NutritionTotals;
}

/** Entries in every plan that the user can see. */
export function selectMeals(range: Partial<DateRange>): Query<typeof mealEntryEntity> {
  return selectRange(mealEntryEntity, 'date', range);
}

/** Empty values count as 0. */
function sumNutrition(entries: readonly MealEntry[]): NutritionTotals {
  return {
    kcal: entries.reduce((total, { kcal }) => total + (kcal ?? 0), 0),
    proteinG: entries.reduce((total, { proteinG }) => total + (proteinG ?? 0), 0),
  };
}

/** One `MealDay` for each date of `range`, from the point of view of `userId`. */
export function summarizeMealDays(
  entries: readonly MealEntry[],
  range: DateRange,
  userId: string,
): MealDay[] {
  const sortedEntries = [...entries].sort(
    (left, right) => MEAL_SLOTS.indexOf(left.slot) - MEAL_SLOTS.indexOf(right.slot),
  );
  const entriesByDate = groupBy(sortedEntries, ({ date }) => date);
  return listDates(range).map((date) => {
    const dayEntries = entriesByDate.get(date) ?? [];
    const eatenEntries = dayEntries.filter(({ eaterIds }) => eaterIds?.includes(userId) ?? true);
    return { date, entries: dayEntries, eatenEntries, totals: sumNutrition(eatenEntries) };
  });
}

/** The slot to offer for a further meal on a day that has `entries`. */
export function findFreeSlot(entries: readonly MealEntry[]): MealSlot {
  return MEAL_SLOTS.find((slot) => entries.every((entry) => entry.slot !== slot)) ?? 'snack';
}

/** The first web address in a note, without the punctuation that follows it. */
export function findLink(note: string): string | undefined {
  return /https?:\/\/\S*[^\s.,;:!?)]/i.exec(note)?.[0];
}
