import {
  listMealNames,
  setItemsChecked,
  shoppingItemEntity,
  type ShoppingItem,
} from '@all-one/domain/shopping';
import { deleteRecord } from '@all-one/sync';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../buttons';
import { playSelectionHaptic } from '../haptics';
import { ListRow } from '../list/list-row';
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
  readonly hasEditButton?: boolean;
}

/** A press anywhere on the row ticks the item. */
export function ShoppingItemRow({ item, authorName, hasEditButton }: ShoppingItemRowProps): ReactNode {
  const { transact } = useMutations();
  const { name, quantity, checked, note } = item;
  const mealNames = listMealNames(item).join(', ');
  const setChecked = (isChecked: boolean): void => void transact(setItemsChecked([item], isChecked));
  const openItem = (): void => openRecord('/shopping/item', item);

  function toggleChecked(): void {
    playSelectionHaptic();
    setChecked(!checked);
  }

  return (
    <ListRow
      title={name}
      subtitle={[note, mealNames && `For ${mealNames}`, authorName && `Added by ${authorName}`]
        .filter(Boolean)
        .join(' · ')}
      isCompleted={checked}
      startControl={<Checkbox label={name} isChecked={checked} onChange={setChecked} />}
      trailing={<QuantityText quantity={quantity} isMuted={checked} />}
      endControl={
        hasEditButton && (
          <IconButton isMuted icon="pencil-outline" label={`Edit ${name}`} onPress={openItem} />
        )
      }
      onPress={toggleChecked}
      onLongPress={openItem}
    />
  );
}

const styles = StyleSheet.create({ quantity: { maxWidth: '40%', textAlign: 'right' } });
