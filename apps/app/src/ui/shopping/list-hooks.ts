import {
  productEntity,
  selectListItems,
  shoppingListEntity,
  type ShoppingItem,
  type ShoppingList,
  type ShoppingTarget,
} from '@all-one/domain/shopping';
import { selectAll } from '@all-one/sync';
import { useCurrentItem, useQuery } from '../../services';

/** The list used last, with its items. Null if the user has no list; undefined while loading. */
export function useCurrentShoppingList():
  { list: ShoppingList; items: readonly ShoppingItem[] } | null | undefined {
  const lists = useCurrentItem(shoppingListEntity);
  const list = lists?.currentItem;
  const items = useQuery(list && selectListItems(list));
  if (!list) return lists && null;
  return items && { list, items };
}

/** What the commands that add to `list` need. Without `list` they create one. Undefined while loading. */
export function useShoppingTarget(list: ShoppingList | undefined): ShoppingTarget | undefined {
  const listItems = useQuery(list && selectListItems(list));
  const products = useQuery(selectAll(productEntity));
  const items = list ? listItems : [];
  return items && products && { list, items, products };
}
