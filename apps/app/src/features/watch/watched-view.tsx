import { formatCount } from '@all-one/domain/common';
import { groupWatchedByMonth, type WatchedMonth, type WatchItem } from '@all-one/domain/watch';
import type { ReactNode } from 'react';
import { HStack, ItemList, SectionHeader, Text, useFormatter, type EmptyStateProps } from '../../ui';
import { ItemRow } from './item-row';
import { Stars, useOwnStars } from './stars';

export const WATCHED_EMPTY_STATE: EmptyStateProps = {
  icon: 'movie-open-check-outline',
  message: 'Titles that you tick off appear here.',
};

function MonthHeader({ group: { month, items } }: { group: WatchedMonth }): ReactNode {
  const { formatDate } = useFormatter();
  return (
    <SectionHeader title={month ? formatDate(`${month}-01`, 'monthYear') : 'No date'}>
      <Text tone="mutedText">{formatCount(items.length, 'title')}</Text>
    </SectionHeader>
  );
}

function WatchedRow({ item }: { item: WatchItem }): ReactNode {
  const { formatDate } = useFormatter();
  const stars = useOwnStars(item);
  return (
    <ItemRow item={item}>
      <HStack wrap gap="sm">
        {stars !== null && <Stars stars={stars} />}
        {item.watchedOn && <Text tone="mutedText">{formatDate(item.watchedOn, 'short')}</Text>}
      </HStack>
    </ItemRow>
  );
}

/** A diary of `items`, by month. */
export function WatchedView({ items }: { items: readonly WatchItem[] }): ReactNode {
  const rows = groupWatchedByMonth(items).flatMap((group) => [
    { id: String(group.month), group },
    ...group.items,
  ]);
  return (
    <ItemList
      items={rows}
      renderItem={(row) => ('group' in row ? <MonthHeader group={row.group} /> : <WatchedRow item={row} />)}
      empty={WATCHED_EMPTY_STATE}
    />
  );
}
