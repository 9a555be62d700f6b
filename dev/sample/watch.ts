import { addDays } from '@all-one/domain/common';
import { convertToDetail } from '@all-one/domain/titles';
import { addTitles, addWatchList, type NewWatchItem } from '@all-one/domain/watch';
import type { Operation } from '@all-one/sync';
import { STARTER_TITLES } from '../titles/starter-titles.ts';
import type { SampleBuilder, SampleOptions } from './sample-options.ts';

/** 2,000 titles in ten years. */
const HEAVY_TITLES_PER_DAY = 2000 / 3650;
const HEAVY_UP_NEXT_SHARE = 0.3;
const TYPICAL_DAYS_PER_WATCHED_TITLE = 6;
const TYPICAL_UP_NEXT_COUNT = 9;

const FIRST_TITLES = ['Past Lives', 'Severance', 'Dune: Part Two', 'The Bear', 'Before Sunset'];
const FAMILY_TITLES = ['Paddington 2', 'My Neighbor Totoro', 'Fantastic Mr. Fox', 'Bluey', 'Coco'];

// Without a `posterUrl` the app draws the poster, so the sample needs no server.
const DETAILS = STARTER_TITLES.map((record) => convertToDetail(record, null));

function findTitles(names: readonly string[]): NewWatchItem[] {
  return names.map((name) => DETAILS.find(({ title }) => title === name)!);
}

/** Once the starter titles run out, they repeat as numbered sequels. */
function pickTitles({ random }: SampleOptions, count: number): NewWatchItem[] {
  const shuffledTitles = DETAILS.filter(({ title }) => !FIRST_TITLES.includes(title))
    .map((detail) => ({ detail, sortKey: random.pickInteger(0, 1_000_000) }))
    .sort((left, right) => left.sortKey - right.sortKey)
    .map(({ detail }) => detail);
  const titles = [...findTitles(FIRST_TITLES), ...shuffledTitles];
  return Array.from({ length: count }, (_, index) => {
    const title = titles[index % titles.length]!;
    const partNumber = Math.floor(index / titles.length) + 1;
    return partNumber === 1
      ? title
      : { ...title, externalId: `sample-sequel-${index}`, title: `${title.title} ${partNumber}` };
  });
}

function countTitles({ density, dayCount }: SampleOptions): { upNextCount: number; totalCount: number } {
  if (density === 'typical') {
    const watchedCount = Math.ceil(dayCount / TYPICAL_DAYS_PER_WATCHED_TITLE);
    return { upNextCount: TYPICAL_UP_NEXT_COUNT, totalCount: TYPICAL_UP_NEXT_COUNT + watchedCount };
  }
  const totalCount = Math.max(1, Math.round(dayCount * HEAVY_TITLES_PER_DAY) - FAMILY_TITLES.length);
  return { upNextCount: Math.ceil(totalCount * HEAVY_UP_NEXT_SHARE), totalCount };
}

function buildMainTitles(options: SampleOptions): NewWatchItem[] {
  const { random, today, dayCount } = options;
  const { upNextCount, totalCount } = countTitles(options);
  const titles = pickTitles(options, totalCount);
  const upNext = titles.slice(0, upNextCount).map((title) => {
    const isStarted = title.type === 'series' && FIRST_TITLES.includes(title.title);
    return { ...title, lastEpisode: isStarted ? { season: 2, episode: random.pickInteger(1, 8) } : null };
  });
  const watched = titles.slice(upNextCount).map((title, index, { length }) => ({
    ...title,
    watched: true,
    watchedOn: addDays(today, -Math.floor((index * dayCount) / length)),
    stars: random.pickInteger(5, 10) / 2,
  }));
  return [...upNext, ...watched];
}

function buildList({ context }: SampleOptions, name: string, titles: readonly NewWatchItem[]): Operation[] {
  const listOperations = addWatchList(context, name);
  return [...listOperations, ...addTitles(context, listOperations[0], [], titles)];
}

export const buildWatchSample: SampleBuilder = (options) => [
  ...buildList(options, 'To watch', buildMainTitles(options)),
  ...buildList(options, 'Family film night', findTitles(FAMILY_TITLES)),
];
