import { createRecord } from '@all-one/sync';
import { expect, test } from 'vitest';
import { createMemoryAccount } from '../../../../test/support/memory-account.ts';
import { mergeDuplicates } from '../../../../test/support/shopping-records.ts';
import { shoppingItemEntity, shoppingListEntity } from './index.ts';

async function mergeItems(...itemFields) {
  const account = await createMemoryAccount();
  const list = createRecord(account.context, shoppingListEntity, { name: 'Groceries' });
  const items = itemFields.map((fields) =>
    createRecord(account.context, shoppingItemEntity, { name: 'Eggs', ...fields }, { parent: list }),
  );
  await account.transact([list, ...items]);
  await mergeDuplicates(account);
  return account.readAll(shoppingItemEntity);
}

test('two spellings of one product become the first', async () => {
  expect(await mergeItems({}, { name: 'egg' })).toMatchObject([{ name: 'Eggs' }]);
});

test("the remaining item takes the duplicate's quantity", async () => {
  expect(await mergeItems({}, { quantity: '12' })).toMatchObject([{ quantity: '12' }]);
});

test('items with different quantities both stay', async () => {
  expect(await mergeItems({ quantity: '6' }, { quantity: '12' })).toHaveLength(2);
});

test('an item that is still to buy does not merge into a checked one', async () => {
  expect(await mergeItems({ checked: true }, {})).toHaveLength(2);
});
