import {
  createRecord,
  editRecord,
  upsertRecord,
  type CommandContext,
  type InputOf,
  type Operation,
  type RecordRef,
} from '@all-one/sync';
import { generateOrdersAfter, moveRecord, setLastUsed } from '../common/index.ts';
import { watchItemEntity, watchListEntity, watchRatingEntity, type WatchItem } from './entities.ts';
import { getRatingId, listUpNext } from './queries.ts';

export const DEFAULT_WATCH_LIST_NAME = 'To watch';

/** A `TitleDetail`, with any history that the user already has with it. */
export type NewWatchItem = Omit<InputOf<typeof watchItemEntity>, 'order'> & {
  readonly stars?: number | null;
};

/** The first operation is the new list's `RecordRef`. */
export function addWatchList(context: CommandContext, name: string): [Operation, ...Operation[]] {
  const list = createRecord(context, watchListEntity, { name });
  return [list, ...setLastUsed(context, watchListEntity, list)];
}

export function containsTitle(items: readonly WatchItem[], externalId: string): boolean {
  return items.some((item) => item.externalId === externalId);
}

/** Appends those of `titles` that are not among the list's `items`, each once. */
export function addTitles(
  context: CommandContext,
  list: RecordRef,
  items: readonly WatchItem[],
  titles: readonly NewWatchItem[],
): Operation[] {
  const externalIds = new Set(items.map(({ externalId }) => externalId));
  const orders = generateOrdersAfter(items, titles.length);
  return titles.flatMap(({ stars, ...title }, index) => {
    if (externalIds.has(title.externalId)) return [];
    externalIds.add(title.externalId);
    const fields = { ...title, order: orders[index]! };
    // The derived id makes two devices that add one title create one record.
    const item = createRecord(context, watchItemEntity, fields, { parent: list, id: title.externalId });
    return stars ? [item, ...setStars(context, item, stars)] : [item];
  });
}

/** `watchedOn` is null when the date is unknown. */
export function markWatched(item: RecordRef, watchedOn: string | null): Operation[] {
  return [editRecord(watchItemEntity, item, { watched: true, watchedOn })];
}

/** The title returns to the position that it had in "Up next". */
export function markUnwatched(item: RecordRef): Operation[] {
  return [editRecord(watchItemEntity, item, { watched: false, watchedOn: null })];
}

export function setStars(context: CommandContext, item: RecordRef, stars: number | null): Operation[] {
  const id = getRatingId(item, context.userId);
  return upsertRecord(context, watchRatingEntity, { stars }, { parent: item, id });
}

/** Pressing one star repeatedly gives the whole star, then half of it, then no rating. */
export function cycleStars(currentStars: number | null, pressedStar: number): number | null {
  if (currentStars === pressedStar) return pressedStar - 0.5;
  return currentStars === pressedStar - 0.5 ? null : pressedStar;
}

export function moveToTop(items: readonly WatchItem[], item: RecordRef): Operation[] {
  const upNext = listUpNext(items);
  const index = upNext.findIndex(({ id }) => id === item.id);
  return moveRecord(watchItemEntity, upNext, index, 0);
}
