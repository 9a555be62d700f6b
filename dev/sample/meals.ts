import { addDays, listDates, getWeekRange } from '@all-one/domain/common';
import {
  createDefaultPlan,
  MEAL_SLOTS,
  mealEntryEntity,
  savedMealEntity,
  type MealDetails,
  type MealSlot,
} from '@all-one/domain/meals';
import { updateSettings } from '@all-one/domain/settings';
import { createRecord } from '@all-one/sync';
import type { SampleBuilder } from './sample-options.ts';

function buildMeal(name: string, kcal: number, proteinG: number, ingredients = '', note = ''): MealDetails {
  return { name, kcal, proteinG, ingredients: ingredients.replaceAll(', ', '\n'), note };
}

/** The nutrition figures are model-labelled estimates. */
const MEALS_BY_SLOT: Readonly<Record<MealSlot, readonly MealDetails[]>> = {
  breakfast: [
    buildMeal('Porridge', 420, 16, '60 g porridge oats, 250 ml milk, 1 banana'),
    buildMeal('Eggs on toast', 450, 26, '3 eggs, sourdough, butter'),
    buildMeal('Yoghurt and berries', 360, 24, '200 g Greek yoghurt, 100 g blueberries, honey'),
  ],
  lunch: [
    buildMeal('Chicken wrap', 620, 42, '1 tortilla, 150 g chicken breast, lettuce'),
    buildMeal('Lentil soup', 520, 26, '200 g red lentils, 2 carrots, 1 onion, 1 l vegetable stock'),
    buildMeal('Tuna salad', 480, 38, '1 tin tuna, 1 cucumber, 2 tomatoes, olive oil'),
    buildMeal('Leftovers', 600, 32),
  ],
  dinner: [
    buildMeal(
      'Lasagne',
      880,
      48,
      '500 g beef mince, 1 onion, 2 cloves garlic, 2 tins chopped tomatoes, lasagne sheets, 500 ml milk, 100 g parmesan',
      'Bake for 40 minutes at 190 °C.',
    ),
    buildMeal('Salmon and rice', 720, 44, '2 salmon fillets, 150 g basmati rice, 1 head broccoli, soy sauce'),
    buildMeal(
      'Chickpea curry',
      690,
      24,
      '2 tins chickpeas, 1 tin coconut milk, 1 onion, spinach, 150 g basmati rice',
    ),
    buildMeal('Chicken fajitas', 780, 52, '400 g chicken breast, 2 peppers, 1 onion, 6 tortillas, salsa'),
    buildMeal('Mushroom risotto', 740, 22, '300 g risotto rice, 250 g mushrooms, 1 onion, 50 g parmesan'),
    buildMeal('Pizza night', 1050, 40),
  ],
  snack: [buildMeal('Apple', 80, 0), buildMeal('Protein shake', 220, 30), buildMeal('Almonds', 180, 6)],
};

/** The percentage of days on which each slot is filled. They give about 10,000 meals in ten years. */
const FILL_PERCENTAGES: Readonly<Record<MealSlot, number>> = {
  breakfast: 75,
  lunch: 75,
  dinner: 95,
  snack: 30,
};

export const buildMealsSample: SampleBuilder = ({ context, today, dayCount, random }) => {
  const plan = createDefaultPlan(context);
  const entries = listDates({ from: addDays(today, -dayCount), to: getWeekRange(today).to }).flatMap((date) =>
    MEAL_SLOTS.filter((slot) => date === today || random.pickInteger(1, 100) <= FILL_PERCENTAGES[slot]).map(
      (slot) =>
        createRecord(
          context,
          mealEntryEntity,
          { ...random.pickItem(MEALS_BY_SLOT[slot]), date, slot },
          { parent: plan },
        ),
    ),
  );
  const savedMeals = MEALS_BY_SLOT.dinner
    .filter(({ ingredients }) => ingredients !== '')
    .map((meal) => createRecord(context, savedMealEntity, meal));
  return [
    ...updateSettings(context, { kcalTarget: 2100, proteinTarget: 110 }),
    ...savedMeals,
    plan,
    ...entries,
  ];
};
