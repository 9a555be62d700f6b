import { compareStrings, groupBy, type Query } from '@all-one/sync';
import { addDays, normalizeText } from '../common/index.ts';
import { pickMealDetails } from './commands.ts';
import type { MealDetails, MealEntry, mealEntryEntity, MealSlot, SavedMeal } from './entities.ts';
import { selectMeals } from './queries.ts';

const HISTORY_DAY_COUNT = 400;

/** A meal that was saved or planned before. */
export interface KnownMeal {
  readonly normalizedName: string;
  readonly details: MealDetails;
  /** The slot of each time that it was planned. */
  readonly slots: readonly MealSlot[];
}

export function selectMealHistory(today: string): Query<typeof mealEntryEntity> {
  return selectMeals({ from: addDays(today, -HISTORY_DAY_COUNT) });
}

function hasDetails({ kcal, proteinG, ingredients, note }: MealDetails): boolean {
  return kcal !== null || proteinG !== null || ingredients !== '' || note !== '';
}

/** One for each name, with the saved meal's details or else those of the latest entry that has any. */
export function listKnownMeals(savedMeals: readonly SavedMeal[], entries: readonly MealEntry[]): KnownMeal[] {
  const latestFirst = [...entries].sort((left, right) => compareStrings(left.date, right.date)).reverse();
  const meals: (SavedMeal | MealEntry)[] = [...savedMeals, ...latestFirst];
  return [...groupBy(meals, ({ name }) => normalizeText(name))].map(([normalizedName, group]) => ({
    normalizedName,
    details: pickMealDetails(group.find(hasDetails) ?? group[0]!),
    slots: group.flatMap((meal) => ('slot' in meal ? meal.slot : [])),
  }));
}

/** Meals with a word that starts with `typedName`, those planned most often for `slot` first. */
export function suggestMeals(
  knownMeals: readonly KnownMeal[],
  typedName: string,
  slot: MealSlot,
): MealDetails[] {
  const wordPrefix = ` ${normalizeText(typedName)}`;
  return knownMeals
    .filter(({ normalizedName }) => ` ${normalizedName}`.includes(wordPrefix))
    .map((meal) => ({ ...meal, slotCount: meal.slots.filter((usedSlot) => usedSlot === slot).length }))
    .sort((left, right) => right.slotCount - left.slotCount || right.slots.length - left.slots.length)
    .map(({ details }) => details);
}

/** Completes the name, and fills the fields that are empty or were filled by `previousSuggestion`. */
export function applySuggestion(
  typed: { readonly [Name in keyof MealDetails]?: MealDetails[Name] | null },
  suggestion: MealDetails,
  previousSuggestion: MealDetails | null,
): MealDetails {
  function pickValue<Name extends keyof MealDetails>(name: Name): MealDetails[Name] {
    const value: MealDetails[Name] | null | undefined = typed[name];
    return value === '' || value === previousSuggestion?.[name]
      ? suggestion[name]
      : (value ?? suggestion[name]);
  }
  return {
    name: suggestion.name,
    kcal: pickValue('kcal'),
    proteinG: pickValue('proteinG'),
    ingredients: pickValue('ingredients'),
    note: pickValue('note'),
  };
}
