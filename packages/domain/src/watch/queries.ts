import { compareStrings, groupBy, selectAll, selectRange, type Query, type RecordRef } from '@all-one/sync';
import { getMonth, normalizeText, sortByOrder, type DateRange } from '../common/index.ts';
import { parseRuntime, type TitleKind } from '../titles/catalog.ts';
import { watchItemEntity, type WatchItem } from './entities.ts';

export function selectListItems({ spaceId }: RecordRef): Query<typeof watchItemEntity> {
  return selectAll(watchItemEntity, spaceId);
}

/** Across every list that the user can see. */
export function selectWatchedBetween(range: DateRange): Query<typeof watchItemEntity> {
  return selectRange(watchItemEntity, 'watchedOn', range);
}

export function getRatingId(item: RecordRef, userId: string): string {
  return `${item.id}:${userId}`;
}

export function listUpNext(items: readonly WatchItem[]): WatchItem[] {
  return sortByOrder(items.filter(({ watched }) => !watched));
}

export interface WatchedMonth {
  /** Null for titles whose date is unknown. */
  readonly month: string | null;
  readonly items: readonly WatchItem[];
}

/** The watched titles, newest first, and those without a date last. */
export function groupWatchedByMonth(items: readonly WatchItem[]): WatchedMonth[] {
  const watchedItems = items
    .filter(({ watched }) => watched)
    .sort((left, right) => compareStrings(right.watchedOn ?? '', left.watchedOn ?? ''));
  return [...groupBy(watchedItems, ({ watchedOn }) => watchedOn && getMonth(watchedOn))].map(
    ([month, group]) => ({ month, items: group }),
  );
}

export interface WatchFilter {
  readonly text: string;
  readonly type: TitleKind | null;
  /** A series fits if one episode does. An unknown runtime never fits. */
  readonly maxMinutes: number | null;
}

export const NO_WATCH_FILTER: WatchFilter = { text: '', type: null, maxMinutes: null };

export function filterItems(
  items: readonly WatchItem[],
  { text, type, maxMinutes }: WatchFilter,
): WatchItem[] {
  const normalizedText = normalizeText(text);
  return items.filter(
    (item) =>
      (type === null || item.type === type) &&
      (maxMinutes === null || (parseRuntime(item.runtime) ?? Infinity) <= maxMinutes) &&
      (normalizedText === '' || normalizeText(item.title).includes(normalizedText)),
  );
}
