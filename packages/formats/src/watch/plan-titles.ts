import { generateOrderAfter, normalizeText } from '@all-one/domain/common';
import {
  buildManualTitle,
  DEFAULT_WATCH_LIST_NAME,
  getRatingId,
  markWatched,
  selectListItems,
  setStars,
  watchItemEntity,
  watchListEntity,
  watchRatingEntity,
  type NewWatchItem,
  type TitleFormValues,
  type WatchItem,
} from '@all-one/domain/watch';
import {
  createRecord,
  editRecord,
  readRows,
  selectAll,
  type CommandContext,
  type RecordRef,
} from '@all-one/sync';
import { chooseDestination } from '../import/destination.ts';
import type { ItemSummary, Writes } from '../import/import-plan.ts';
import { undoCreation, type PlanBuilder } from '../import/plan-builder.ts';
import { groupInSlices, indexInSlices, mapInSlices, readRowsInSlices } from '../time-slices.ts';
import { createCatalogMatcher } from './catalog-matcher.ts';

export interface SourceTitle {
  /** Of its row. */
  readonly number: number;
  readonly imdbId: string | null;
  readonly values: TitleFormValues;
  readonly isWatched: boolean;
  readonly watchedOn: string | null;
  /** Only a diary gives the day of watching. Other files give the day of logging or rating. */
  readonly isDiaryEntry: boolean;
  readonly stars: number | null;
}

function getNameKey({
  title,
  year,
  type,
}: Pick<TitleFormValues | WatchItem, 'title' | 'year' | 'type'>): string {
  return `${type} ${year ?? ''} ${normalizeText(title)}`;
}

/** Keeps a rewatched film's latest date and latest rating. */
async function mergeRewatches(titles: readonly SourceTitle[]): Promise<SourceTitle[]> {
  const entriesByFilm = await groupInSlices(titles, ({ imdbId, values }) => imdbId ?? getNameKey(values));
  return mapInSlices(entriesByFilm.values(), (entries) =>
    entries.reduce((left, right) => {
      const [earlier, later] =
        (left.watchedOn ?? '') > (right.watchedOn ?? '') ? [right, left] : [left, right];
      return { ...later, stars: later.stars ?? earlier.stars };
    }),
  );
}

function summarizeTitle({ values, isWatched, stars }: SourceTitle): ItemSummary {
  return {
    title: values.title,
    detail: [values.year, isWatched && 'Watched', stars && `${stars} ★`].filter(Boolean).join(' · '),
  };
}

/** Adds what a stored title lacks, since one export is several files about the same films. */
function planUpdate(plan: PlanBuilder, item: WatchItem, title: SourceTitle, isRated: boolean): void {
  const { context } = plan.environment;
  const { watched, watchedOn, note } = item;
  const hasNewDate = title.isWatched && (!watched || (title.isDiaryEntry && title.watchedOn !== watchedOn));
  const hasNewStars = title.stars !== null && !isRated;
  const hasNewNote = title.values.note !== '' && note === '';
  const operations = [
    ...(hasNewDate ? markWatched(item, title.watchedOn) : []),
    ...(hasNewStars ? setStars(context, item, title.stars) : []),
    ...(hasNewNote ? [editRecord(watchItemEntity, item, { note: title.values.note })] : []),
  ];
  if (operations.length === 0) return plan.addExisting(summarizeTitle(title));
  const undoOperations = [
    editRecord(watchItemEntity, item, {
      ...(hasNewDate && { watched, watchedOn }),
      ...(hasNewNote && { note }),
    }),
    ...(hasNewStars ? setStars(context, item, null) : []),
  ];
  plan.addChange({ kind: 'update', summary: summarizeTitle(title), operations, undoOperations });
}

function buildWrites(
  context: CommandContext,
  list: RecordRef,
  { stars, ...fields }: NewWatchItem,
  order: string,
): Writes {
  const item = createRecord(
    context,
    watchItemEntity,
    { ...fields, order },
    { parent: list, id: fields.externalId },
  );
  return {
    operations: [item, ...(stars ? setStars(context, item, stars) : [])],
    undoOperations: [undoCreation(item)],
  };
}

export async function planTitles(plan: PlanBuilder, entries: readonly SourceTitle[]): Promise<void> {
  const { store, context, titleCatalog } = plan.environment;
  const lists = await readRows(store, selectAll(watchListEntity));
  const list = chooseDestination(
    plan,
    'List',
    lists,
    createRecord(context, watchListEntity, { name: DEFAULT_WATCH_LIST_NAME }),
  );
  const items = await readRowsInSlices(store, selectListItems(list));
  const ratings = await readRowsInSlices(store, selectAll(watchRatingEntity, list.spaceId));
  const ratingIds = new Set(ratings.flatMap(({ id, stars }) => (stars === null ? [] : id)));
  const itemsByName = await indexInSlices(items, getNameKey);
  const itemsById = await indexInSlices(items, ({ id }) => id);
  const claimedIds = new Set<string>();

  const titles = await mergeRewatches(entries);
  let nextOrder = generateOrderAfter(items);
  const findInCatalog = titleCatalog && createCatalogMatcher(titleCatalog, titles.length);
  if (!findInCatalog) plan.notices.push("You're offline, so titles are added as written, without posters.");

  await plan.readRows(titles, (title) => {
    const { values, imdbId, isWatched, watchedOn, stars } = title;
    const typed = { ...buildManualTitle([], values), watched: isWatched, watchedOn, stars };
    const stored = itemsByName.get(getNameKey(values)) ?? itemsById.get(typed.externalId);
    if (stored) return planUpdate(plan, stored, title, ratingIds.has(getRatingId(stored, context.userId)));
    // IMDb can list two titles with one name and year.
    if (claimedIds.has(typed.externalId)) typed.externalId += `-${imdbId}`;
    claimedIds.add(typed.externalId);
    const order = nextOrder;
    nextOrder = generateOrderAfter([{ id: typed.externalId, order }]);
    const typedWrites = buildWrites(context, list, typed, order);

    async function resolveWrites(): Promise<Writes> {
      const detail = await findInCatalog?.({ ...values, imdbId });
      if (!detail || claimedIds.has(detail.externalId)) return typedWrites;
      if (itemsById.has(detail.externalId)) return { operations: [], undoOperations: [] };
      claimedIds.add(detail.externalId);
      // The file's own name and year are kept, because they identify the title in the next import.
      const matched = {
        ...detail,
        ...typed,
        externalId: detail.externalId,
        runtime: detail.runtime ?? typed.runtime,
      };
      return buildWrites(context, list, matched, order);
    }
    plan.addChange({
      kind: 'add',
      summary: summarizeTitle(title),
      ...typedWrites,
      resolveWrites: findInCatalog && resolveWrites,
    });
  });
}
