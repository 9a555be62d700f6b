import { deleteRecord } from '@all-one/sync';
import { beforeEach, describe, expect, test } from 'vitest';
import { createMemoryAccount } from '../../../../test/support/memory-account.ts';
import { addItems, readShoppingTarget } from '../../../../test/support/shopping-records.ts';
import {
  addShoppingList,
  aislePositionEntity,
  clearCheckedItems,
  formatListAsText,
  getAisleId,
  groupItemsByAisle,
  moveAisle,
  moveItemToList,
  setItemsChecked,
  shoppingItemEntity,
  shoppingListEntity,
  sortAisles,
  suggestProducts,
  updateShoppingItem,
} from './index.ts';

let account;
beforeEach(async () => void (account = await createMemoryAccount()));

const listNames = (rows) => rows.map(({ name }) => name);
const readItems = () => account.readAll(shoppingItemEntity);

async function buyAllItems() {
  await account.transact(setItemsChecked(readItems(), true));
  await account.transact(clearCheckedItems(account.context, await readShoppingTarget(account)));
}

async function listSuggestions(typedName) {
  const { products, items } = await readShoppingTarget(account);
  return listNames(suggestProducts(products, items, typedName));
}

describe('adding', () => {
  test('the first item creates a list', async () => {
    expect(await addItems(account, '2 l milk')).toMatchObject({
      list: { name: 'Groceries' },
      items: [{ name: 'Milk', quantity: '2 l', checked: false }],
    });
  });

  test.each([
    ['Crème fraîche', 'CREME  FRAICHE'],
    ['Tomatoes', 'tomato'],
    ['Berries', 'berry'],
    ['Cookies', 'cookie'],
    ['Quiches', 'quiche'],
  ])('%s is not doubled by "%s"', async (name, variant) => {
    await addItems(account, name);
    expect(listNames((await addItems(account, variant)).items)).toEqual([name]);
  });

  test('a new quantity replaces the old one', async () => {
    await addItems(account, '1 l milk');
    expect((await addItems(account, '2 l milk')).items).toMatchObject([{ quantity: '2 l' }]);
  });

  test('a checked item is unchecked and keeps its quantity', async () => {
    await account.transact(setItemsChecked((await addItems(account, '2 l milk')).items, true));
    expect((await addItems(account, 'milk')).items).toMatchObject([{ checked: false, quantity: '2 l' }]);
  });

  test('repeats within one paste add up', async () => {
    expect((await addItems(account, '2 eggs, 1 egg')).items).toMatchObject([{ name: 'Eggs', quantity: '3' }]);
  });
});

describe('suggestions', () => {
  test('the most frequent product comes first', async () => {
    for (const phrase of ['mango, oat milk, ham', 'oat milk']) {
      await addItems(account, phrase);
      await buyAllItems();
    }
    expect(await listSuggestions('M')).toEqual(['Oat milk', 'Mango']);
  });

  test('what is still to buy is left out', async () => {
    const { items } = await addItems(account, 'milk, mango');
    await account.transact(setItemsChecked([items[1]], true));
    expect(await listSuggestions('m')).toEqual(['Mango']);
  });

  test('a corrected name replaces the misspelt one', async () => {
    const { items, products } = await addItems(account, 'mlik');
    await account.transact(updateShoppingItem(account.context, products, items[0], { name: 'Milk' }));
    await buyAllItems();
    expect(await listSuggestions('m')).toEqual(['Milk']);
  });
});

describe('aisles', () => {
  test('a correction is remembered after the item is cleared', async () => {
    const { items, products } = await addItems(account, 'eggs');
    await account.transact(updateShoppingItem(account.context, products, items[0], { aisleId: 'pantry' }));
    await buyAllItems();
    expect((await addItems(account, 'Egg')).items.map(getAisleId)).toEqual(['pantry']);
  });

  test('groups follow the order set for the list', async () => {
    const { list, items } = await addItems(account, 'milk, apples, bread');
    await account.transact(moveAisle(account.context, list, sortAisles([]), 0, 2));
    const groups = groupItemsByAisle(list, account.readAll(aislePositionEntity), items);
    expect(groups.map(({ aisle }) => aisle.id)).toEqual(['bakery', 'produce', 'dairy']);
  });

  test('with aisles off, items stay in the order added', async () => {
    const { list, items } = await addItems(account, 'milk, apples');
    expect(groupItemsByAisle({ ...list, groupsByAisle: false }, [], items)).toEqual([{ aisle: null, items }]);
  });
});

test('clearing keeps unchecked items', async () => {
  const { items } = await addItems(account, 'milk, eggs');
  await account.transact(setItemsChecked([items[0]], true));
  await account.transact(clearCheckedItems(account.context, await readShoppingTarget(account)));
  expect(listNames(readItems())).toEqual(['Eggs']);
});

test('deleting a list deletes its items', async () => {
  const { list } = await addItems(account, 'milk');
  await account.transact(deleteRecord(shoppingListEntity, list));
  expect(readItems()).toEqual([]);
});

test('a moved item is on the other list only', async () => {
  const { items } = await addItems(account, '4 batteries');
  const [otherList] = addShoppingList(account.context, 'Hardware');
  await account.transact([otherList, ...moveItemToList(account.context, items[0], otherList)]);
  expect(readItems()).toMatchObject([{ name: 'Batteries', quantity: '4', spaceId: otherList.spaceId }]);
});

test('the plain text has what is still to buy, by aisle', async () => {
  const { list, items } = await addItems(account, '2 l milk, apples, bread');
  await account.transact(setItemsChecked([items[2]], true));
  expect(formatListAsText(list, [], readItems())).toBe(
    'Groceries:\n\nFruit & veg:\n- Apples\n\nDairy & chilled:\n- Milk (2 l)',
  );
});
