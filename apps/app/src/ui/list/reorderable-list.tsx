import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { IconButton } from '../buttons';
import { playSelectionHaptic } from '../haptics';
import { ActionSheet } from '../sheet/action-sheet';
import { FAB_CLEARANCE } from '../theme/tokens';
import { getItemKey, type ListItem } from './item-list';

type MoveHandler = (fromIndex: number, toIndex: number) => void;

interface ReorderableListProps<Item> {
  readonly items: readonly Item[];
  readonly getLabel: (item: Item) => string;
  /** `dragHandle` usually goes in the row's `endControl`. */
  readonly renderItem: (item: Item, dragHandle: ReactNode) => ReactNode;
  /** Pair it with `moveRecord`. */
  readonly onMove: MoveHandler;
  readonly header?: ReactNode;
  readonly footer?: ReactNode;
  /** Keeps the end in view as the list grows, for a screen that adds rows with the keyboard up. */
  readonly followsEnd?: boolean;
}

/** Pressing the handle opens a menu that does the same as dragging, for keyboards and screen readers. */
function DragHandle({
  label,
  index,
  itemCount,
  onMove,
}: {
  label: string;
  index: number;
  itemCount: number;
  onMove: MoveHandler;
}): ReactNode {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const lastIndex = itemCount - 1;
  return (
    <>
      <Sortable.Handle>
        <IconButton
          icon="drag-horizontal-variant"
          label={`Reorder ${label}`}
          disabled={itemCount < 2}
          onPress={() => setIsMenuOpen(true)}
        />
      </Sortable.Handle>
      {isMenuOpen && (
        <ActionSheet
          title={label}
          onDismiss={() => setIsMenuOpen(false)}
          actions={[
            index > 1 && { label: 'Move to top', icon: 'arrow-collapse-up', onPress: () => onMove(index, 0) },
            index > 0 && { label: 'Move up', icon: 'arrow-up', onPress: () => onMove(index, index - 1) },
            index < lastIndex && {
              label: 'Move down',
              icon: 'arrow-down',
              onPress: () => onMove(index, index + 1),
            },
            index < lastIndex - 1 && {
              label: 'Move to bottom',
              icon: 'arrow-collapse-down',
              onPress: () => onMove(index, lastIndex),
            },
          ]}
        />
      )}
    </>
  );
}

/** A screen's body whose rows are dragged by a handle. It renders every row, so keep it to a few dozen. */
export function ReorderableList<Item extends ListItem>({
  items,
  getLabel,
  renderItem,
  onMove,
  header,
  footer,
  followsEnd,
}: ReorderableListProps<Item>): ReactNode {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  return (
    <Animated.ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      onContentSizeChange={() => {
        if (followsEnd) scrollRef.current?.scrollToEnd();
      }}
    >
      {header}
      <Sortable.Grid
        customHandle
        data={[...items]}
        keyExtractor={getItemKey}
        renderItem={({ item, index }) =>
          renderItem(
            item,
            <DragHandle label={getLabel(item)} index={index} itemCount={items.length} onMove={onMove} />,
          )
        }
        scrollableRef={scrollRef}
        overDrag="vertical"
        dragActivationDelay={120}
        dragActivationFailOffset={200}
        activeItemScale={1.02}
        inactiveItemOpacity={1}
        itemEntering={null}
        itemExiting={null}
        onDragStart={playSelectionHaptic}
        onDragEnd={({ fromIndex, toIndex }) => onMove(fromIndex, toIndex)}
      />
      {footer}
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingBottom: FAB_CLEARANCE } });
