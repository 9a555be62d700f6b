import {
  addShoppingItems,
  listDuplicatePairs,
  mergeDuplicatePair,
  parseItemPhrase,
  productEntity,
  selectListItems,
  shoppingListEntity,
} from '@all-one/domain/shopping';
import { readRows } from '@all-one/sync';

// `client` is a `TestDevice` or the result of `createMemoryAccount`.

/** The `ShoppingTarget` of the client's first list. */
export async function readShoppingTarget(client) {
  const [list] = await client.readAll(shoppingListEntity);
  const items = list ? await readRows(client.store, selectListItems(list)) : [];
  return { list, items, products: await client.readAll(productEntity) };
}

/** Adds the comma-separated items of `phrase`, and returns the updated target. */
export async function addItems(client, phrase) {
  const target = await readShoppingTarget(client);
  await client.transact(addShoppingItems(client.context, target, parseItemPhrase(phrase)));
  return readShoppingTarget(client);
}

/** Does what the list's screen does on seeing duplicates. */
export async function mergeDuplicates(client) {
  const { items } = await readShoppingTarget(client);
  await client.transact(listDuplicatePairs(items).flatMap(mergeDuplicatePair));
}
