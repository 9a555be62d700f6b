import { defineEntity, type FieldsOf, type Row } from '@all-one/sync';
import { type } from 'arktype';
import { createIntegerType, createNameType, dateType, noteType, recordIdType } from '../common/index.ts';

export const MEAL_SLOTS = ['breakfast', 'lunch', 'dinner', 'snack'] as const;
export type MealSlot = (typeof MEAL_SLOTS)[number];
export const mealSlotType = type.enumerated(...MEAL_SLOTS);

export const mealPlanEntity = defineEntity({
  name: 'mealPlan',
  shareable: true,
  fields: () => type({ name: createNameType('Enter a name') }),
});

/** What a meal is, apart from when it is eaten. The figures are for one person. */
const mealDetailsType = type({
  name: createNameType('Enter a meal'),
  kcal: createIntegerType(0, 20_000).or('null').default(null),
  proteinG: createIntegerType(0, 1000).or('null').default(null),
  /** As typed, one to a line. */
  ingredients: noteType.default(''),
  note: noteType.default(''),
});

/** Holds its own copy of a saved meal's details, because collaborators cannot read saved meals. */
export const mealEntryEntity = defineEntity({
  name: 'mealEntry',
  parent: mealPlanEntity,
  fields: () =>
    mealDetailsType.merge({
      date: dateType,
      slot: mealSlotType,
      /** User ids, chosen as a whole. Null means every member of the plan. */
      eaterIds: recordIdType.array().atLeastLength(1).or('null').default(null),
    }),
  indexes: { date: ({ date }) => date },
});

export const savedMealEntity = defineEntity({ name: 'savedMeal', fields: () => mealDetailsType });

export const mealEntities = [mealPlanEntity, mealEntryEntity, savedMealEntity];

export type MealPlan = Row<typeof mealPlanEntity>;
export type MealEntry = Row<typeof mealEntryEntity>;
export type MealEntryFields = FieldsOf<typeof mealEntryEntity>;
export type SavedMeal = Row<typeof savedMealEntity>;
export type MealDetails = FieldsOf<typeof savedMealEntity>;
