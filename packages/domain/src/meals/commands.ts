import {
  createRecord,
  deleteRecord,
  editRecord,
  type CommandContext,
  type InputOf,
  type Operation,
  type RecordRef,
} from '@all-one/sync';
import { addDays, normalizeText, pickFields, setLastUsed } from '../common/index.ts';
import {
  mealEntryEntity,
  mealPlanEntity,
  savedMealEntity,
  type MealDetails,
  type MealEntry,
  type MealEntryFields,
  type SavedMeal,
} from './entities.ts';

const DEFAULT_PLAN_ID = 'default';

/** Its id is fixed, so two offline devices create the same plan. */
export function createDefaultPlan(context: CommandContext): Operation {
  return createRecord(context, mealPlanEntity, { name: 'Meal plan' }, { id: DEFAULT_PLAN_ID });
}

/** Creates a further plan and makes it the current one. */
export function addMealPlan(context: CommandContext, name: string): Operation[] {
  const plan = createRecord(context, mealPlanEntity, { name });
  return [plan, ...setLastUsed(context, mealPlanEntity, plan)];
}

/** With no `plan`, creates the default one first. */
export function addMeal(
  context: CommandContext,
  plan: RecordRef | undefined,
  fields: InputOf<typeof mealEntryEntity>,
): Operation[] {
  const defaultPlan = createDefaultPlan(context);
  return [
    ...(plan ? setLastUsed(context, mealPlanEntity, plan) : [defaultPlan]),
    createRecord(context, mealEntryEntity, fields, { parent: plan ?? defaultPlan }),
  ];
}

export function pickMealDetails({ name, kcal, proteinG, ingredients, note }: MealDetails): MealDetails {
  return { name, kcal, proteinG, ingredients, note };
}

/** Creates a copy of `entry` with `changes`, in the same plan unless `plan` is given. */
export function copyMeal(
  context: CommandContext,
  entry: MealEntry,
  changes: Partial<MealEntryFields>,
  plan: RecordRef = { spaceId: entry.spaceId, id: entry.parentId! },
): Operation {
  const fields = { ...pickFields(mealEntryEntity, entry), ...changes };
  return createRecord(context, mealEntryEntity, fields, { parent: plan });
}

/** Applies `changes`, and moves the entry if `plan` is not its own. */
export function updateMeal(
  context: CommandContext,
  entry: MealEntry,
  changes: Partial<MealEntryFields>,
  plan?: RecordRef,
): Operation[] {
  if (!plan || plan.spaceId === entry.spaceId) return [editRecord(mealEntryEntity, entry, changes)];
  // It keeps its id, by which shopping items remember that its ingredients were added.
  const movedEntry = { ...copyMeal(context, entry, changes, plan), id: entry.id };
  return [movedEntry, deleteRecord(mealEntryEntity, entry, { purge: true })];
}

function buildDuplicateKey({ spaceId, slot, name, eaterIds }: MealEntry, date: string): string {
  return JSON.stringify([spaceId, date, slot, normalizeText(name), eaterIds]);
}

/** Copies `entries` by each of `dayOffsets`, skipping meals that `existingEntries` already has there. */
export function copyMeals(
  context: CommandContext,
  entries: readonly MealEntry[],
  dayOffsets: readonly number[],
  existingEntries: readonly MealEntry[],
): Operation[] {
  const existingKeys = new Set(existingEntries.map((entry) => buildDuplicateKey(entry, entry.date)));
  return dayOffsets.flatMap((dayOffset) =>
    entries.flatMap((entry) => {
      const date = addDays(entry.date, dayOffset);
      return existingKeys.has(buildDuplicateKey(entry, date)) ? [] : copyMeal(context, entry, { date });
    }),
  );
}

/** Copies one week's `entries` into each of the `weekCount` weeks after it. */
export function repeatWeek(
  context: CommandContext,
  entries: readonly MealEntry[],
  weekCount: number,
  existingEntries: readonly MealEntry[],
): Operation[] {
  const dayOffsets = Array.from({ length: weekCount }, (_, index) => 7 * (index + 1));
  return copyMeals(context, entries, dayOffsets, existingEntries);
}

export function findSavedMeal(savedMeals: readonly SavedMeal[], name: string): SavedMeal | undefined {
  const normalizedName = normalizeText(name);
  return savedMeals.find((savedMeal) => normalizeText(savedMeal.name) === normalizedName);
}

/** Replaces the details of the saved meal with the same name, if there is one. */
export function saveMeal(
  context: CommandContext,
  savedMeals: readonly SavedMeal[],
  meal: MealDetails,
): Operation[] {
  const details = pickMealDetails(meal);
  const savedMeal = findSavedMeal(savedMeals, meal.name);
  return [
    savedMeal
      ? editRecord(savedMealEntity, savedMeal, details)
      : createRecord(context, savedMealEntity, details),
  ];
}
