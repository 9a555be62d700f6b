import { formatCount } from '@all-one/domain/common';
import {
  aislePositionEntity,
  clearCheckedItems,
  describeProgress,
  formatListAsText,
  setItemsChecked,
  shoppingListEntity,
  type AislePosition,
  type ShoppingList,
  type ShoppingTarget,
} from '@all-one/domain/shopping';
import { selectAll } from '@all-one/sync';
import { router } from 'expo-router';
import { useRef, useState, type ComponentRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { useCommandContext, useQuery, useVisibleModules } from '../../services';
import {
  navigateBack,
  Notice,
  openRecord,
  RecordLoader,
  Screen,
  ShareButton,
  useMutations,
  useSharingLabel,
  type Action,
} from '../../ui';
import { sendText } from '../../ui/send-text';
import { ShareableItemMenu } from '../../ui/sharing/shareable-item-row';
import { useShoppingTarget } from '../../ui/shopping/list-hooks';
import { AddItemBar } from './add-item-bar';
import { ListBody } from './list-body';
import { useDuplicateMerging } from './use-duplicate-merging';

interface ListViewProps {
  readonly list: ShoppingList;
  readonly target: ShoppingTarget;
  readonly positions: readonly AislePosition[];
}

function ListView({ list, target, positions }: ListViewProps): ReactNode {
  const context = useCommandContext();
  const { transactInChunks, deleteWithUndo, showMessage } = useMutations();
  const sharingLabel = useSharingLabel(list.spaceId);
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const isMoneyVisible = useVisibleModules()?.includes('money');
  const [hasCleared, setHasCleared] = useState(false);
  const { items } = target;
  const checkedItems = items.filter(({ checked }) => checked);
  const checkedCount = checkedItems.length;
  useDuplicateMerging(items);

  function clearChecked(): void {
    deleteWithUndo(
      clearCheckedItems(context, target),
      `${formatCount(checkedCount, 'item')} cleared`,
      checkedCount,
    );
    setHasCleared(true);
  }

  async function uncheckAll(): Promise<void> {
    if (!(await transactInChunks(setItemsChecked(checkedItems, false)))) return;
    showMessage(`${formatCount(checkedCount, 'item')} unticked`, {
      label: 'Undo',
      onPress: () => transactInChunks(setItemsChecked(checkedItems, true)),
    });
  }

  function recordSpending(): void {
    setHasCleared(false);
    router.navigate({ pathname: '/money/new-transaction', params: { note: list.name, categoryId: 'food' } });
  }

  function sendList(): void {
    sendText(formatListAsText(list, positions, items)).then(
      (outcome) => outcome === 'copied' && showMessage('List copied. Paste it into a message.'),
      () => showMessage("Couldn't send the list. Try again."),
    );
  }

  const menuActions: (Action | false)[] = [
    checkedCount > 0 && { label: 'Clear ticked items', icon: 'broom', onPress: clearChecked },
    checkedCount > 0 && { label: 'Untick all items', icon: 'restore', onPress: uncheckAll },
    { label: 'Bought before', icon: 'history', onPress: () => openRecord('/shopping/history', list) },
    { label: 'Aisles', icon: 'sort', onPress: () => openRecord('/shopping/aisles', list) },
    items.length > checkedCount && { label: 'Send as text', icon: 'send-outline', onPress: sendList },
  ];

  return (
    <Screen
      title={list.name}
      subtitle={[describeProgress(items), sharingLabel].filter(Boolean).join(' · ')}
      headerActions={
        <>
          <ShareButton item={list} />
          <ShareableItemMenu
            entity={shoppingListEntity}
            item={list}
            actions={menuActions}
            onRemoved={navigateBack}
          />
        </>
      }
      footer={
        <>
          {hasCleared && isMoneyVisible && checkedCount === 0 && (
            <Notice message="Shop done?" action={{ label: 'Record spending', onPress: recordSpending }} />
          )}
          <AddItemBar target={target} inputRef={inputRef} onAdded={() => setHasCleared(false)} />
        </>
      }
    >
      <ListBody
        list={list}
        positions={positions}
        items={items}
        addAction={{ label: 'Add item', icon: 'plus', onPress: () => inputRef.current?.focus() }}
        onUncheckAll={uncheckAll}
        onClearChecked={clearChecked}
      />
    </Screen>
  );
}

function ListContentLoader({ list }: { list: ShoppingList }): ReactNode {
  const target = useShoppingTarget(list);
  const positions = useQuery(selectAll(aislePositionEntity, list.spaceId));
  return target && positions && <ListView list={list} target={target} positions={positions} />;
}

export function ShoppingListScreen(): ReactNode {
  return (
    <RecordLoader entity={shoppingListEntity}>
      {(list) => <ListContentLoader key={list.spaceId} list={list} />}
    </RecordLoader>
  );
}
