import { setLastUsed, sortByName } from '@all-one/domain/common';
import {
  addShoppingList,
  DEFAULT_LIST_NAME,
  describeProgress,
  selectListItems,
  shoppingListEntity,
  type ShoppingList,
} from '@all-one/domain/shopping';
import { useState, type ReactNode } from 'react';
import { useCommandContext, useCurrentItem, useQuery } from '../../services';
import { IconTile, ItemList, NameSheet, openRecord, Screen, useMutations } from '../../ui';
import { ShareableItemRow } from '../../ui/sharing/shareable-item-row';

function ShoppingListRow({ list, isCurrent }: { list: ShoppingList; isCurrent: boolean }): ReactNode {
  const context = useCommandContext();
  const { transact } = useMutations();
  const items = useQuery(selectListItems(list));

  function openList(): void {
    if (!isCurrent) void transact(setLastUsed(context, shoppingListEntity, list));
    openRecord('/shopping/list', list);
  }

  return (
    <ShareableItemRow
      entity={shoppingListEntity}
      item={list}
      summary={items && describeProgress(items)}
      leading={<IconTile name="cart-outline" size={48} />}
      onPress={openList}
    />
  );
}

export function ShoppingListsScreen(): ReactNode {
  const context = useCommandContext();
  const { transact } = useMutations();
  const { items: lists, currentItem: currentList } = useCurrentItem(shoppingListEntity) ?? {};
  const [isAdding, setIsAdding] = useState(false);

  async function addList(name: string): Promise<boolean> {
    const operations = addShoppingList(context, name);
    const isStored = await transact(operations);
    if (isStored) openRecord('/shopping/list', operations[0]);
    return isStored;
  }

  return (
    <Screen title="Shopping">
      <ItemList
        items={lists && sortByName(lists)}
        renderItem={(list) => <ShoppingListRow list={list} isCurrent={list === currentList} />}
        empty={{ icon: 'cart-outline', message: 'Start a list, for yourself or to share.' }}
        addAction={{ label: 'New list', onPress: () => setIsAdding(true) }}
      />
      {isAdding && (
        <NameSheet
          title="New list"
          initialName={lists?.length === 0 ? DEFAULT_LIST_NAME : ''}
          onSubmit={addList}
          onDismiss={() => setIsAdding(false)}
        />
      )}
    </Screen>
  );
}
