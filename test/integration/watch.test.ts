import {
  addTitles,
  buildManualTitle,
  getNextEpisode,
  markWatched,
  setLastEpisode,
  setStars,
  watchItemEntity,
  watchRatingEntity,
} from '@all-one/domain/watch';
import { beforeEach, expect, test } from 'vitest';
import { openNewUserDevice, setUpServer } from '../support/backend.ts';
import { makeFriends, shareItem } from '../support/device.ts';
import { getStarterDetail, seedWatchList } from '../support/watch-records.ts';

const server = setUpServer();
let deviceA, deviceB, list;

beforeEach(async () => {
  [deviceA, deviceB] = await Promise.all(['User A', 'User B'].map((name) => openNewUserDevice(server, name)));
  list = await seedWatchList(deviceA);
  await makeFriends(deviceA, deviceB);
  await shareItem(deviceA, list, deviceB);
});

async function syncBoth() {
  for (const device of [deviceA, deviceB, deviceA]) await device.sync();
}

/** Runs a command on both devices before either syncs. */
async function transactConcurrently(buildOperations) {
  for (const device of [deviceA, deviceB]) device.isOnline = false;
  for (const device of [deviceA, deviceB]) await device.transact(buildOperations(device.context));
  await syncBoth();
}

async function addSharedTitle(name) {
  const [item] = addTitles(deviceA.context, list, [], [getStarterDetail(name)]);
  await deviceA.transact(item);
  await syncBoth();
  return item;
}

test('two people who add the same film before syncing get one row, with no rejection', async () => {
  await transactConcurrently((context) => addTitles(context, list, [], [getStarterDetail('Jaws')]));
  for (const device of [deviceA, deviceB]) {
    expect(await device.readAll(watchItemEntity)).toMatchObject([{ title: 'Jaws' }]);
    expect([device.getStatus().pendingCount, device.rejections]).toEqual([0, []]);
  }
});

test('two people who type the same title by hand get one row', async () => {
  const names = ['Café Nights', 'cafe  nights'];
  await transactConcurrently((context) => {
    const values = { title: names.shift(), type: 'movie', year: 2020, runtimeMinutes: null, note: '' };
    return addTitles(context, list, [], [buildManualTitle([], values)]);
  });
  expect(await deviceB.readAll(watchItemEntity)).toMatchObject([{ title: 'Café Nights' }]);
});

test('a late duplicate does not undo "watched"', async () => {
  deviceB.isOnline = false;
  await deviceB.transact(addTitles(deviceB.context, list, [], [getStarterDetail('Jaws')]));
  const [item] = addTitles(deviceA.context, list, [], [getStarterDetail('Jaws')]);
  await deviceA.transact([item, ...markWatched(item, '2027-01-08')]);
  await syncBoth();
  expect(await deviceB.readAll(watchItemEntity)).toMatchObject([{ watched: true, watchedOn: '2027-01-08' }]);
});

test('each member keeps their own stars', async () => {
  const item = await addSharedTitle('Jaws');
  const expectedStars = { [deviceA.user.id]: 4.5, [deviceB.user.id]: 2 };
  await transactConcurrently((context) => setStars(context, item, expectedStars[context.userId]));
  const ratings = await deviceA.readAll(watchRatingEntity);
  expect(Object.fromEntries(ratings.map(({ addedBy, stars }) => [addedBy, stars]))).toEqual(expectedStars);
});

test('two people who log the same episode advance the series by one', async () => {
  const item = await addSharedTitle('The Bear');
  await transactConcurrently(() => setLastEpisode(item, getNextEpisode(null)));
  expect(await deviceA.readAll(watchItemEntity)).toMatchObject([{ lastEpisode: { season: 1, episode: 1 } }]);
});
