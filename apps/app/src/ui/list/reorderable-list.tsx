import { AnimatedLegendList } from '@legendapp/list/reanimated';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef, type AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import useLatestCallback from 'use-latest-callback';
import { playSelectionHaptic } from '../haptics';
import { KEYBOARD_SCROLL_PROPS } from '../keyboard';
import { FAB_CLEARANCE } from '../theme/tokens';
import { getItemKey, type ListItem } from './item-list';
import { MoveContext, MoveHandle, type MoveHandler } from './move-handle';
import { useGrowingCount } from './use-growing-count';
import { useScrollReset } from './use-scroll-reset';

/** How many of a long list's first rows can be dragged. */
const MAX_DRAGGABLE_COUNT = 30;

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

type RowsProps<Item> = Pick<ReorderableListProps<Item>, 'items' | 'getLabel' | 'renderItem' | 'onMove'>;

function MovableRow<Item extends ListItem>({
  item,
  getLabel,
  renderItem,
  isDraggable,
  isOnlyRow,
}: Pick<RowsProps<Item>, 'getLabel' | 'renderItem'> & {
  item: Item;
  isDraggable: boolean;
  isOnlyRow: boolean;
}): ReactNode {
  return renderItem(
    item,
    <MoveHandle
      itemKey={getItemKey(item)}
      label={getLabel(item)}
      isDraggable={isDraggable}
      disabled={isOnlyRow}
    />,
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
}: RowsProps<Item> & { rowCount?: number; scrollRef: AnimatedRef<Animated.ScrollView> }): ReactNode {
  const rowProps = { getLabel, renderItem, isDraggable: true, isOnlyRow: items.length === 1 };
  const moveItem = useLatestCallback(onMove);
  return (
    <Sortable.Grid
      customHandle
      data={items.slice(0, rowCount)}
      keyExtractor={getItemKey}
      renderItem={({ item }) => <MovableRow item={item} {...rowProps} />}
      scrollableRef={scrollRef}
      overDrag="vertical"
      dragActivationDelay={120}
      dragActivationFailOffset={200}
      activeItemScale={1.02}
      inactiveItemOpacity={1}
      itemEntering={null}
      itemExiting={null}
      onDragStart={playSelectionHaptic}
      onDragEnd={({ fromIndex, toIndex }) => moveItem(fromIndex, toIndex)}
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
      <MoveContext value={props}>
        <DraggableRows {...props} scrollRef={scrollRef} />
      </MoveContext>
      {footer}
    </Animated.ScrollView>
  );
}

/** For any length: the first rows are dragged, and the rest are virtualised and move by their menu. */
export function LongReorderableList<Item extends ListItem>({
  scrollResetKey,
  ...props
}: RowsProps<Item> & { scrollResetKey: unknown }): ReactNode {
  const { items, getLabel, renderItem } = props;
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const listRef = useScrollReset(scrollResetKey);
  // Sortable mounts its rows in one synchronous render, which a transition cannot split.
  const draggableCount = useGrowingCount(MAX_DRAGGABLE_COUNT, scrollResetKey);

  function renderLaterRow({ item }: { item: Item }): ReactNode {
    return (
      <MovableRow
        item={item}
        getLabel={getLabel}
        renderItem={renderItem}
        isDraggable={false}
        isOnlyRow={false}
      />
    );
  }

  return (
    <MoveContext value={props}>
      <AnimatedLegendList
        ref={listRef}
        refScrollView={scrollRef}
        ListHeaderComponent={<DraggableRows {...props} rowCount={draggableCount} scrollRef={scrollRef} />}
        data={draggableCount === MAX_DRAGGABLE_COUNT ? items.slice(draggableCount) : []}
        keyExtractor={getItemKey}
        renderItem={renderLaterRow}
        extraData={renderLaterRow}
        recycleItems={false}
        {...KEYBOARD_SCROLL_PROPS}
        style={styles.longList}
        contentContainerStyle={styles.content}
      />
    </MoveContext>
  );
}

const styles = StyleSheet.create({
  longList: { flex: 1 },
  content: { flexGrow: 1, paddingBottom: FAB_CLEARANCE },
});
