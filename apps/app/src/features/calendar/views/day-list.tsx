import { calendarEntity, type CalendarItem } from '@all-one/domain/calendar';
import { countDaysBetween } from '@all-one/domain/common';
import { selectAll } from '@all-one/sync';
import type { ReactNode } from 'react';
import { useQuery, useToday } from '../../../services';
import {
  IMPORT_ACTION,
  ItemList,
  ListRow,
  SectionHeader,
  useFormatter,
  type ListLayoutProps,
} from '../../../ui';
import { CalendarItemRow } from '../../../ui/calendar/calendar-item-row';
import { SwipeRow } from '../../../ui/list/swipe-row';
import { useViewActions } from './view-actions';

type ListEntry = { readonly id: string; readonly date: string } & (
  { readonly kind: 'header' | 'empty' } | { readonly kind: 'item'; readonly item: CalendarItem }
);

type DayItems = readonly [date: string, items: readonly CalendarItem[]];

function listEntries([date, items]: DayItems): ListEntry[] {
  const header = { id: date, date, kind: 'header' } as const;
  if (items.length === 0) return [header, { id: `${date}/empty`, date, kind: 'empty' }];
  return [header, ...items.map((item) => ({ id: `${date}/${item.key}`, date, kind: 'item', item }) as const)];
}

function DayHeader({ date }: { date: string }): ReactNode {
  const { formatDate, formatRelativeDate } = useFormatter();
  const today = useToday();
  const prefix = Math.abs(countDaysBetween(today, date)) <= 1 ? `${formatRelativeDate(date, today)} · ` : '';
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  return <SectionHeader title={prefix + formatDate(date, isThisYear ? 'long' : 'medium')} />;
}

function ItemRow({ item, date }: { item: CalendarItem; date: string }): ReactNode {
  const { openItem, deleteItem } = useViewActions();
  const row = <CalendarItemRow item={item} date={date} onPress={() => openItem(item)} />;
  return item.isReadOnly ? row : <SwipeRow onDelete={() => deleteItem(item)}>{row}</SwipeRow>;
}

function renderEntry(entry: ListEntry): ReactNode {
  if (entry.kind === 'item') return <ItemRow item={entry.item} date={entry.date} />;
  return entry.kind === 'header' ? (
    <DayHeader date={entry.date} />
  ) : (
    <ListRow tone="mutedText" title="Nothing planned yet." />
  );
}

interface DayListProps extends Omit<ListLayoutProps, 'empty'> {
  /** Undefined while loading. */
  readonly days: readonly DayItems[] | undefined;
}

/** Items under their dates. A swipe deletes one. */
export function DayList({ days, ...props }: DayListProps): ReactNode {
  const hasNoCalendar = useQuery(selectAll(calendarEntity))?.length === 0;
  return (
    <ItemList
      items={days?.flatMap(listEntries)}
      renderItem={renderEntry}
      empty={{
        icon: 'calendar-blank-outline',
        message: 'Nothing planned yet.',
        secondaryAction: hasNoCalendar ? IMPORT_ACTION : undefined,
      }}
      {...props}
    />
  );
}
