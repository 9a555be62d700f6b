import { LegendList } from '@legendapp/list/react-native';
import { dequal } from 'dequal/lite';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FloatingButton, type Action } from '../buttons';
import { EmptyState, type EmptyStateProps } from '../empty-state';
import { KEYBOARD_SCROLL_PROPS } from '../keyboard';
import { ScrollBody } from '../screen';
import { FAB_CLEARANCE } from '../theme/tokens';
import { useScrollReset } from './use-scroll-reset';

/** A row, or anything else with a stable id, such as a section header. */
export interface ListItem {
  readonly id: string;
  readonly spaceId?: string;
}

export interface ListLayoutProps {
  readonly header?: ReactElement;
  /** Spares the first render the rows that a tall header pushes out of view. */
  readonly estimatedHeaderSize?: number;
  /** A change scrolls back to the top. */
  readonly scrollResetKey?: string;
  readonly footer?: ReactElement;
  readonly empty: EmptyStateProps;
  /** The empty state's button, and the floating button once there are rows. */
  readonly addAction?: Action;
}

interface ItemListProps<Item> extends ListLayoutProps {
  /** Undefined while loading, which shows neither rows nor the empty state. */
  readonly items: readonly Item[] | undefined;
  /** Called again for the items whose value has changed, or for all when it changes itself. */
  readonly renderItem: (item: Item) => ReactNode;
}

/** Ids are unique only within a space. */
export function getItemKey({ spaceId = '', id }: ListItem): string {
  return `${spaceId}/${id}`;
}

/** A screen's body for a list of any length: only the visible rows are rendered. */
export function ItemList<Item extends ListItem>({
  items,
  renderItem,
  header,
  estimatedHeaderSize,
  scrollResetKey,
  footer,
  empty,
  addAction,
}: ItemListProps<Item>): ReactNode {
  const listRef = useScrollReset(scrollResetKey);
  if (items?.length === 0) {
    return (
      <ScrollBody>
        {header}
        <EmptyState action={addAction && { icon: 'plus', ...addAction }} {...empty} />
        {footer}
      </ScrollBody>
    );
  }
  return (
    <>
      <LegendList
        ref={listRef}
        data={items ?? []}
        itemsAreEqual={dequal}
        keyExtractor={getItemKey}
        renderItem={({ item }) => renderItem(item)}
        extraData={renderItem}
        // A recycled row would keep its swipe state.
        recycleItems={false}
        estimatedItemSize={58}
        estimatedHeaderSize={estimatedHeaderSize}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        {...KEYBOARD_SCROLL_PROPS}
        style={styles.list}
        contentContainerStyle={styles.content}
      />
      {items && addAction && <FloatingButton {...addAction} />}
    </>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 }, content: { paddingBottom: FAB_CLEARANCE } });
