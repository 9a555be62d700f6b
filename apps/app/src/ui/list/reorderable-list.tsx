import { AnimatedLegendList } from '@legendapp/list/reanimated';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef, type AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { IconButton } from '../buttons';
import { playSelectionHaptic } from '../haptics';
import { KEYBOARD_SCROLL_PROPS } from '../keyboard';
import { ActionSheet } from '../sheet/action-sheet';
import { FAB_CLEARANCE } from '../theme/tokens';
import { getItemKey, type ListItem } from './item-list';

/** How many of a long list's first rows can be dragged. */
const MAX_DRAGGABLE_COUNT = 30;
/** About one screen of them is rendered first, and the others in the background. */
const INITIAL_DRAGGABLE_COUNT = 7;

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
function MoveHandle({
  label,
  index,
  itemCount,
  isDraggable,
  onMove,
}: {
  label: string;
  index: number;
  itemCount: number;
  isDraggable?: boolean;
  onMove: MoveHandler;
}): ReactNode {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const lastIndex = itemCount - 1;
  const button = (
    <IconButton
      icon={isDraggable ? 'drag-horizontal-variant' : 'swap-vertical'}
      label={`Reorder ${label}`}
      disabled={itemCount < 2}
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

/** Renders the first `rowCount` of `items`, or all of them. */
function DraggableRows<Item extends ListItem>({
  items,
  getLabel,
  renderItem,
  onMove,
  rowCount,
  scrollRef,
}: ReorderableListProps<Item> & {
  rowCount?: number;
  scrollRef: AnimatedRef<Animated.ScrollView>;
}): ReactNode {
  return (
    <Sortable.Grid
      customHandle
      data={items.slice(0, rowCount)}
      keyExtractor={getItemKey}
      renderItem={({ item, index }) =>
        renderItem(
          item,
          <MoveHandle
            isDraggable
            label={getLabel(item)}
            index={index}
            itemCount={items.length}
            onMove={onMove}
          />,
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
  );
}

/** A screen's body whose rows are dragged by a handle. It renders every row, so keep it to a few dozen. */
export function ReorderableList<Item extends ListItem>({
  header,
  footer,
  followsEnd,
  ...props
}: ReorderableListProps<Item>): ReactNode {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  return (
    <Animated.ScrollView
      ref={scrollRef}
      {...KEYBOARD_SCROLL_PROPS}
      contentContainerStyle={styles.content}
      onContentSizeChange={() => {
        if (followsEnd) scrollRef.current?.scrollToEnd();
      }}
    >
      {header}
      <DraggableRows {...props} scrollRef={scrollRef} />
      {footer}
    </Animated.ScrollView>
  );
}

/** For any length: the first rows are dragged, and the rest are virtualised and move by their menu. */
export function LongReorderableList<Item extends ListItem>(
  props: Pick<ReorderableListProps<Item>, 'items' | 'getLabel' | 'renderItem' | 'onMove'>,
): ReactNode {
  const { items, getLabel, renderItem, onMove } = props;
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const draggableCount = useDeferredValue(MAX_DRAGGABLE_COUNT, INITIAL_DRAGGABLE_COUNT);

  function renderLaterRow({ item, index }: { item: Item; index: number }): ReactNode {
    return renderItem(
      item,
      <MoveHandle
        label={getLabel(item)}
        index={draggableCount + index}
        itemCount={items.length}
        onMove={onMove}
      />,
    );
  }

  return (
    <AnimatedLegendList
      refScrollView={scrollRef}
      ListHeaderComponent={<DraggableRows {...props} rowCount={draggableCount} scrollRef={scrollRef} />}
      data={items.slice(draggableCount)}
      keyExtractor={getItemKey}
      renderItem={renderLaterRow}
      extraData={renderLaterRow}
      recycleItems={false}
      {...KEYBOARD_SCROLL_PROPS}
      style={styles.longList}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // In a browser, a finger that moves before the drag activates would otherwise scroll the list.
  handle: { touchAction: 'none' },

  longList: { flex: 1 },
  content: { flexGrow: 1, paddingBottom: FAB_CLEARANCE },
});
