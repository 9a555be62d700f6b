import {
  listMealNames,
  setItemsChecked,
  shoppingItemEntity,
  type ShoppingItem,
} from '@all-one/domain/shopping';
import { deleteRecord } from '@all-one/sync';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../buttons';
import { playSelectionHaptic } from '../haptics';
import { ListRow } from '../list/list-row';
import { SwipeRow } from '../list/swipe-row';
import { openRecord } from '../navigation';
import { Checkbox } from '../selection-controls';
import { useMutations } from '../snackbar/snackbar';
import { Text } from '../text';

export function useDeleteShoppingItem(item: ShoppingItem): () => void {
  const { deleteWithUndo } = useMutations();
  return () => deleteWithUndo([deleteRecord(shoppingItemEntity, item)], `${item.name} deleted`);
}

export function QuantityText({ quantity, isMuted }: { quantity: string; isMuted: boolean }): ReactNode {
  if (quantity === '') return null;
  return (
    <Text variant="titleSmall" tone={isMuted ? 'mutedText' : 'accent'} style={styles.quantity}>
      {quantity}
    </Text>
  );
}

interface ShoppingItemRowProps {
  readonly item: ShoppingItem;
  /** Who added the item, on a shared list. */
  readonly authorName?: string;
  /** Adds the edit button and swipe to delete. */
  readonly isEditable?: boolean;
}

/** A press anywhere on the row ticks the item. Memoised, so that a tick renders one row of a long list. */
export const ShoppingItemRow = memo(function ShoppingItemRow({
  item,
  authorName,
  isEditable,
}: ShoppingItemRowProps): ReactNode {
  const { transact } = useMutations();
  const deleteItem = useDeleteShoppingItem(item);
  const { name, quantity, checked, note } = item;
  const mealNames = listMealNames(item).join(', ');
  const setChecked = (isChecked: boolean): void => void transact(setItemsChecked([item], isChecked));
  const openItem = (): void => openRecord('/shopping/item', item);

  function toggleChecked(): void {
    playSelectionHaptic();
    setChecked(!checked);
  }

  const row = (
    <ListRow
      title={name}
      subtitle={[note, mealNames && `For ${mealNames}`, authorName && `Added by ${authorName}`]
        .filter(Boolean)
        .join(' · ')}
      isCompleted={checked}
      startControl={<Checkbox label={name} isChecked={checked} onChange={setChecked} />}
      trailing={<QuantityText quantity={quantity} isMuted={checked} />}
      endControl={
        isEditable && <IconButton isMuted icon="pencil-outline" label={`Edit ${name}`} onPress={openItem} />
      }
      onPress={toggleChecked}
      onLongPress={openItem}
    />
  );
  return isEditable ? <SwipeRow onDelete={deleteItem}>{row}</SwipeRow> : row;
});

const styles = StyleSheet.create({ quantity: { maxWidth: '40%', textAlign: 'right' } });
