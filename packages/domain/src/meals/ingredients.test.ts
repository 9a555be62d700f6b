import { beforeEach, expect, test } from 'vitest';
import { planMeal } from '../../../../test/support/meal-records.ts';
import { createMemoryAccount } from '../../../../test/support/memory-account.ts';
import { addItems, readShoppingTarget } from '../../../../test/support/shopping-records.ts';
import { addIngredients, listMealNames, setItemsChecked, shoppingItemEntity } from '../shopping/index.ts';
import { gatherIngredients, mealEntryEntity, updateMeal } from './index.ts';

let account;
beforeEach(async () => void (account = await createMemoryAccount()));

const readIngredients = () => gatherIngredients(account.readAll(mealEntryEntity));

async function addAllIngredients() {
  const target = await readShoppingTarget(account);
  await account.transact(addIngredients(account.context, target, readIngredients()).operations);
  return account.readAll(shoppingItemEntity);
}

test('quantities add up within a unit and are joined across units', async () => {
  await planMeal(account, { ingredients: '200 g mince\n2 tomatoes' });
  await planMeal(account, { ingredients: '300g Mince\n500 g tomato' });
  expect(readIngredients()).toMatchObject([
    { name: 'Mince', quantity: '500 g' },
    { name: 'Tomatoes', quantity: '2 + 500 g' },
  ]);
});

test('a recipe’s preparation is not part of the product', async () => {
  await planMeal(account, { ingredients: '1 onion, finely chopped\n2 onions\nsalt to taste' });
  expect(readIngredients()).toMatchObject([{ name: 'Onion', quantity: '3' }, { name: 'Salt' }]);
});

test('text after a comma that is not a preparation stays in the name', async () => {
  await planMeal(account, { ingredients: '2 boneless, skinless thighs\nsalt, pepper' });
  expect(readIngredients()).toMatchObject([{ name: 'Boneless, skinless thighs' }, { name: 'Salt, pepper' }]);
});

test('an ingredient adds to the quantity on the list', async () => {
  await addItems(account, '6 eggs');
  await planMeal(account, { ingredients: '2 eggs' });
  expect(await addAllIngredients()).toMatchObject([{ name: 'Eggs', quantity: '8' }]);
});

test('adding the same meals twice changes nothing', async () => {
  await addItems(account, '6 eggs');
  await planMeal(account, { ingredients: '2 eggs\n1 leek' });
  const expected = await addAllIngredients();
  expect(await addAllIngredients()).toEqual(expected);
});

test('a further meal adds only its own quantity', async () => {
  await planMeal(account, { ingredients: '2 eggs' });
  await addAllIngredients();
  await planMeal(account, { ingredients: '3 eggs' });
  expect(await addAllIngredients()).toMatchObject([{ quantity: '5' }]);
});

test('a changed recipe replaces its earlier quantity', async () => {
  await addItems(account, '6 eggs');
  const entry = await planMeal(account, { ingredients: '2 eggs' });
  await addAllIngredients();
  await account.transact(updateMeal(account.context, entry, { ingredients: '3 eggs' }));
  expect(await addAllIngredients()).toMatchObject([{ quantity: '9' }]);
});

test('what was bought for a meal stays checked', async () => {
  await planMeal(account, { ingredients: '2 eggs' });
  await account.transact(setItemsChecked(await addAllIngredients(), true));
  expect(await addAllIngredients()).toMatchObject([{ checked: true }]);
});

test('a checked item comes back for a new meal alone', async () => {
  await planMeal(account, { name: 'Omelette', ingredients: '2 eggs' });
  await account.transact(setItemsChecked(await addAllIngredients(), true));
  await planMeal(account, { name: 'Cake', ingredients: '3 eggs' });
  const [item] = await addAllIngredients();
  expect(item).toMatchObject({ checked: false, quantity: '3' });
  expect(listMealNames(item)).toEqual(['Cake']);
});
