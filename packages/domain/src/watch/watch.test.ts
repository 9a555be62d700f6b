import { deleteRecord, validateWith } from '@all-one/sync';
import { beforeEach, describe, expect, test } from 'vitest';
import { createMemoryAccount } from '../../../../test/support/memory-account.ts';
import { getStarterDetail, seedWatchList } from '../../../../test/support/watch-records.ts';
import {
  addTitles,
  buildManualTitle,
  containsTitle,
  cycleStars,
  editTitle,
  filterItems,
  getNextEpisode,
  getNextSeasonStart,
  groupWatchedByMonth,
  listUpNext,
  markUnwatched,
  markWatched,
  moveToTop,
  NO_WATCH_FILTER,
  selectListItems,
  selectWatchedBetween,
  setStars,
  titleFormType,
  watchItemEntity,
  watchListEntity,
  watchRatingEntity,
} from './index.ts';

const MANUAL_VALUES = { title: 'Home Movie', type: 'movie', year: 2020, runtimeMinutes: null, note: '' };

let account, list;

beforeEach(async () => {
  account = await createMemoryAccount();
  list = await seedWatchList(account, ['Jaws', 'Shrek', 'Rocky', 'The Bear']);
});

const readItems = () => account.readQuery(selectListItems(list));
const findItem = (name) => readItems().find(({ title }) => title === name);
const listNames = (items) => items.map(({ title }) => title);
const add = (...titles) => account.transact(addTitles(account.context, list, readItems(), titles));
const isDuplicate = (values) =>
  containsTitle(readItems(), buildManualTitle(readItems(), { ...MANUAL_VALUES, ...values }).externalId);

describe('adding a title', () => {
  test('puts it last in "Up next"', async () => {
    await add(getStarterDetail('Alien'));
    expect(listNames(listUpNext(readItems()))).toEqual(['Jaws', 'Shrek', 'Rocky', 'The Bear', 'Alien']);
  });

  test('writes nothing if its externalId is in the list, watched or not', async () => {
    await account.transact(markWatched(findItem('Jaws'), '2027-01-08'));
    expect(addTitles(account.context, list, readItems(), ['Jaws', 'Shrek'].map(getStarterDetail))).toEqual(
      [],
    );
  });

  test('is independent of other lists', async () => {
    await seedWatchList(account, ['Jaws']);
    expect(listNames(account.readAll(watchItemEntity)).filter((name) => name === 'Jaws')).toHaveLength(2);
  });

  test('starts afresh after it was deleted', async () => {
    const item = findItem('Jaws');
    await account.transact([...markWatched(item, '2027-01-08'), ...setStars(account.context, item, 4)]);
    await account.transact(deleteRecord(watchItemEntity, item));
    await add(getStarterDetail('Jaws'));
    expect([findItem('Jaws').watched, account.readAll(watchRatingEntity)]).toEqual([false, []]);
  });

  test('can bring its watched date and stars', async () => {
    await add({ ...getStarterDetail('Alien'), watched: true, watchedOn: '2020-05-01', stars: 3.5 });
    expect(findItem('Alien')).toMatchObject({ watched: true, watchedOn: '2020-05-01' });
    expect(account.readAll(watchRatingEntity)).toMatchObject([
      { parentId: findItem('Alien').id, stars: 3.5 },
    ]);
  });

  test.each(['https://posters.invalid/p.jpg', '//posters.invalid/p.jpg', '@posters.invalid/p.jpg'])(
    'rejects the poster address %s',
    async (posterUrl) => {
      await expect(add({ ...getStarterDetail('Alien'), posterUrl })).rejects.toMatchObject({
        reason: 'invalid',
      });
    },
  );
});

describe('a title typed by hand', () => {
  beforeEach(() => add(buildManualTitle(readItems(), MANUAL_VALUES)));

  test.each([
    [{ title: 'hóme  MOVIE' }, true],
    [{ title: 'jaws', year: 1975 }, true],
    [{ year: 2021 }, false],
    [{ type: 'series' }, false],
  ])('with %j is a duplicate: %s', (values, expected) => {
    expect(isDuplicate(values)).toBe(expected);
  });

  test('frees its name when it is renamed', async () => {
    await account.transact(editTitle(findItem('Home Movie'), { title: 'Holiday Movie' }));
    expect(isDuplicate({})).toBe(false);
  });

  test('is edited by writing only the changed fields', () => {
    expect(editTitle(findItem('Home Movie'), { runtimeMinutes: 88 })[0].fields).toEqual({
      runtime: '88 min',
    });
  });

  test.each([
    [{ title: ' ' }, 'Enter a title'],
    [{ year: 99 }, 'Enter a year, such as 1999'],
    [{ runtimeMinutes: 1.5 }, 'Enter whole minutes, such as 104'],
  ])('with %j gets the message "%s"', (values, message) => {
    expect(validateWith(titleFormType, { ...MANUAL_VALUES, ...values }).issues).toMatchObject([{ message }]);
  });
});

describe('watched titles', () => {
  beforeEach(() =>
    account.transact([
      ...markWatched(findItem('Jaws'), null),
      ...markWatched(findItem('Shrek'), '2027-01-08'),
      ...markWatched(findItem('Rocky'), '2026-12-31'),
    ]),
  );

  test('leave "Up next"', () => {
    expect(listNames(listUpNext(readItems()))).toEqual(['The Bear']);
  });

  test('are grouped by month, newest first and undated last', () => {
    expect(groupWatchedByMonth(readItems()).map(({ month, items }) => [month, ...listNames(items)])).toEqual([
      ['2027-01', 'Shrek'],
      ['2026-12', 'Rocky'],
      [null, 'Jaws'],
    ]);
  });

  test('can be selected by date', () => {
    expect(
      listNames(account.readQuery(selectWatchedBetween({ from: '2027-01-04', to: '2027-01-10' }))),
    ).toEqual(['Shrek']);
  });

  test('return to their position when unmarked', async () => {
    await account.transact(markUnwatched(findItem('Shrek')));
    expect(listNames(listUpNext(readItems()))).toEqual(['Shrek', 'The Bear']);
  });
});

test('a title can be moved to the top', async () => {
  await account.transact(moveToTop(readItems(), findItem('Rocky')));
  expect(listNames(listUpNext(readItems()))).toEqual(['Rocky', 'Jaws', 'Shrek', 'The Bear']);
});

test.each([
  [{ type: 'series' }, ['The Bear']],
  [{ maxMinutes: 90 }, ['Shrek', 'The Bear']],
  [{ type: 'movie', maxMinutes: 120 }, ['Shrek', 'Rocky']],
  [{ text: ' RÓCK' }, ['Rocky']],
])('the filter %j keeps %j', async (filter, expected) => {
  await add(buildManualTitle(readItems(), MANUAL_VALUES));
  expect(listNames(filterItems(listUpNext(readItems()), { ...NO_WATCH_FILTER, ...filter }))).toEqual(
    expected,
  );
});

test.each([
  [null, 4],
  [2, 4],
  [4, 3.5],
  [3.5, null],
])('pressing the fourth star turns %s into %s', (currentStars, expected) => {
  expect(cycleStars(currentStars, 4)).toBe(expected);
});

test.each([0, 3.3, 5.5])('%s stars are rejected', async (stars) => {
  await expect(account.transact(setStars(account.context, findItem('Jaws'), stars))).rejects.toMatchObject({
    reason: 'invalid',
  });
});

test('the next episode stays in its season', () => {
  expect(getNextEpisode({ season: 2, episode: 9 })).toEqual({ season: 2, episode: 10 });
});

test('the next season starts at episode 1', () => {
  expect(getNextSeasonStart({ season: 2, episode: 9 })).toEqual({ season: 3, episode: 1 });
});

test('deleting a list deletes its titles and their stars', async () => {
  await account.transact(setStars(account.context, findItem('Jaws'), 4));
  await account.transact(deleteRecord(watchListEntity, list));
  expect([account.readAll(watchItemEntity), account.readAll(watchRatingEntity)]).toEqual([[], []]);
});
