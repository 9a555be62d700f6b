import { addMeal, mealEntryEntity, mealPlanEntity } from '@all-one/domain/meals';

export const MONDAY = '2027-01-11';

/** Adds a meal to the first plan of `client`, a `TestDevice` or a memory account, and returns its row. */
export async function planMeal(client, fields) {
  const [plan] = await client.readAll(mealPlanEntity);
  await client.transact(
    addMeal(client.context, plan, { name: 'Lasagne', date: MONDAY, slot: 'dinner', ...fields }),
  );
  return (await client.readAll(mealEntryEntity)).at(-1);
}
