import {
  groupItemsByAisle,
  type AislePosition,
  type ShoppingItem,
  type ShoppingList,
} from '@all-one/domain/shopping';
import { memo, type ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';
import { Button, HStack, ItemList, SectionHeader, useOtherMembers, VStack, type Action } from '../../ui';
import { SwipeRow } from '../../ui/list/swipe-row';
import { ShoppingItemRow, useDeleteShoppingItem } from '../../ui/shopping/shopping-item-row';
import { useDebouncedCheckedIds } from './use-debounced-checked-ids';

const CHECKED_HEADER_ID = 'header/checked';

interface Header {
  readonly id: string;
  readonly title: string;
}

interface ListBodyProps {
  readonly list: ShoppingList;
  readonly positions: readonly AislePosition[];
  readonly items: readonly ShoppingItem[];
  readonly addAction: Action;
  readonly onUncheckAll: () => void;
  readonly onClearChecked: () => void;
}

function buildRows(
  { list, positions, items }: ListBodyProps,
  checkedIds: ReadonlySet<string>,
): (Header | ShoppingItem)[] {
  const checkedItems = items.filter(({ id }) => checkedIds.has(id));
  const otherItems = items.filter(({ id }) => !checkedIds.has(id));
  const aisleRows = groupItemsByAisle(list, positions, otherItems).flatMap((group) => [
    ...(group.aisle ? [{ id: `header/${group.aisle.id}`, title: group.aisle.name }] : []),
    ...group.items,
  ]);
  if (checkedItems.length === 0) return aisleRows;
  return [...aisleRows, { id: CHECKED_HEADER_ID, title: `Ticked (${checkedItems.length})` }, ...checkedItems];
}

/** Memoised, so that a tick renders one row of a long list. */
const EditableItemRow = memo(function EditableItemRow(props: {
  item: ShoppingItem;
  authorName?: string;
}): ReactNode {
  return (
    <SwipeRow onDelete={useDeleteShoppingItem(props.item)}>
      <ShoppingItemRow hasEditButton {...props} />
    </SwipeRow>
  );
});

export function ListBody(props: ListBodyProps): ReactNode {
  const { list, items, addAction } = props;
  // These change with every tick, which would render every row again.
  const onUncheckAll = useLatestCallback(props.onUncheckAll);
  const onClearChecked = useLatestCallback(props.onClearChecked);
  const members = useOtherMembers(list.spaceId);
  const { checkedIds, setIsTouching } = useDebouncedCheckedIds(items);

  function renderRow(row: Header | ShoppingItem): ReactNode {
    if ('title' in row) {
      return (
        <SectionHeader title={row.title}>
          {row.id === CHECKED_HEADER_ID && (
            <HStack gap="sm">
              <Button compact label="Untick all" onPress={onUncheckAll} />
              <Button compact label="Clear" onPress={onClearChecked} />
            </HStack>
          )}
        </SectionHeader>
      );
    }
    const author = members.find(({ id }) => id === row.addedBy);
    return <EditableItemRow item={row} authorName={author?.displayName} />;
  }

  return (
    <VStack
      fill
      onTouchStart={() => setIsTouching(true)}
      onTouchEnd={() => setIsTouching(false)}
      onTouchCancel={() => setIsTouching(false)}
    >
      <ItemList
        items={buildRows(props, checkedIds)}
        renderItem={renderRow}
        empty={{ icon: 'basket-outline', message: 'Type an item, or paste a whole list.', action: addAction }}
      />
    </VStack>
  );
}
