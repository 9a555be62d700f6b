import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { openRecord } from '../../ui';
import { ShoppingItemRow } from '../../ui/shopping/shopping-item-row';
import { ModuleCard } from '../../ui/module-card';
import { takeOpenRows } from './card-rows';
import type { Day } from './use-day';

export function ShoppingCard({ day: { shopping } }: { day: Day }): ReactNode {
  const isFocused = useIsFocused();
  // An item that was on show stays after its tick, until the user leaves Home.
  const [shownIds, setShownIds] = useState<readonly string[]>([]);
  if (!shopping) return null;

  const { list, items } = shopping;
  const candidates = items.filter(({ id, checked }) => !checked || (isFocused && shownIds.includes(id)));
  const visibleItems = takeOpenRows(candidates, ({ checked }) => !checked);
  const visibleIds = visibleItems.map(({ id }) => id);
  if (visibleIds.join() !== shownIds.join()) setShownIds(visibleIds);

  const openCount = items.filter(({ checked }) => !checked).length;
  return (
    <ModuleCard
      module="shopping"
      title={list.name}
      caption={openCount === 0 ? 'All bought' : `${openCount} to buy`}
      onOpen={() => openRecord('/shopping/list', list)}
    >
      {visibleItems.map((item) => (
        <ShoppingItemRow key={item.id} item={item} />
      ))}
    </ModuleCard>
  );
}
