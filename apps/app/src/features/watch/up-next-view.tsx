import { moveRecord } from '@all-one/domain/common';
import { watchItemEntity, type WatchItem } from '@all-one/domain/watch';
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

/** `items` are in their manual order. */
export function UpNextView({ items }: { items: readonly WatchItem[] }): ReactNode {
  const { transact } = useMutations();
  return (
    <LongReorderableList
      items={items}
      getLabel={({ title }) => title}
      renderItem={renderRow}
      onMove={(fromIndex, toIndex) => transact(moveRecord(watchItemEntity, items, fromIndex, toIndex))}
    />
  );
}
