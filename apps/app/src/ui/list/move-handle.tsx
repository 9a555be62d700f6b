import { createContext, use, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { IconButton } from '../buttons';
import { ActionSheet } from '../sheet/action-sheet';
import { getItemKey, type ListItem } from './item-list';

export type MoveHandler = (fromIndex: number, toIndex: number) => void;

/** Only an open menu reads it, so a row does not render again when the rows around it change. */
export const MoveContext = createContext<{ items: readonly ListItem[]; onMove: MoveHandler } | null>(null);

interface MoveHandleProps {
  readonly itemKey: string;
  readonly label: string;
  readonly isDraggable: boolean;
  readonly disabled: boolean;
}

function MoveMenu({
  itemKey,
  label,
  onDismiss,
}: Pick<MoveHandleProps, 'itemKey' | 'label'> & { onDismiss: () => void }): ReactNode {
  const list = use(MoveContext);
  if (!list) throw new Error('MoveMenu was rendered outside MoveContext');
  const index = list.items.findIndex((item) => getItemKey(item) === itemKey);
  const lastIndex = list.items.length - 1;
  const moveTo = (toIndex: number): void => list.onMove(index, toIndex);
  return (
    <ActionSheet
      title={label}
      onDismiss={onDismiss}
      actions={[
        index > 1 && { label: 'Move to top', icon: 'arrow-collapse-up', onPress: () => moveTo(0) },
        index > 0 && { label: 'Move up', icon: 'arrow-up', onPress: () => moveTo(index - 1) },
        index < lastIndex && { label: 'Move down', icon: 'arrow-down', onPress: () => moveTo(index + 1) },
        index < lastIndex - 1 && {
          label: 'Move to bottom',
          icon: 'arrow-collapse-down',
          onPress: () => moveTo(lastIndex),
        },
      ]}
    />
  );
}

/** Pressing the handle opens a menu that does the same as dragging, for keyboards and screen readers. */
export function MoveHandle({ itemKey, label, isDraggable, disabled }: MoveHandleProps): ReactNode {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const button = (
    <IconButton
      icon={isDraggable ? 'drag-horizontal-variant' : 'swap-vertical'}
      label={`Reorder ${label}`}
      disabled={disabled}
      onPress={() => setIsMenuOpen(true)}
    />
  );
  return (
    <>
      {isDraggable ? (
        <Sortable.Handle>
          <View style={styles.handle}>{button}</View>
        </Sortable.Handle>
      ) : (
        button
      )}
      {isMenuOpen && <MoveMenu itemKey={itemKey} label={label} onDismiss={() => setIsMenuOpen(false)} />}
    </>
  );
}

// In a browser, a finger that moves before the drag activates would otherwise scroll the list.
const styles = StyleSheet.create({ handle: { touchAction: 'none' } });
