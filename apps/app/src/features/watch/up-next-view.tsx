import { moveRecord } from '@all-one/domain/common';
import { listUpNext, watchItemEntity, type WatchFilter, type WatchItem } from '@all-one/domain/watch';
import type { ReactNode } from 'react';
import { useMutations } from '../../ui';
import { LongReorderableList } from '../../ui/list/reorderable-list';
import { NextEpisodeButton } from './episode-controls';
import { CatalogRating, ItemRow } from './item-row';

function renderRow(item: WatchItem, dragHandle: ReactNode): ReactNode {
  return (
    <ItemRow
      item={item}
      dragHandle={dragHandle}
      secondaryControl={item.type === 'series' && <NextEpisodeButton item={item} />}
    >
      <CatalogRating item={item} />
    </ItemRow>
  );
}

/** The titles that match `filter`, in their manual order. */
export function UpNextView({
  matchingItems,
  filter,
}: {
  matchingItems: readonly WatchItem[];
  filter: WatchFilter;
}): ReactNode {
  const { transact } = useMutations();
  const items = listUpNext(matchingItems);
  return (
    <LongReorderableList
      items={items}
      scrollResetKey={filter}
      getLabel={({ title }) => title}
      renderItem={renderRow}
      onMove={(fromIndex, toIndex) => transact(moveRecord(watchItemEntity, items, fromIndex, toIndex))}
    />
  );
}
