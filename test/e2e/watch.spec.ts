import { listUpNext, watchItemEntity } from '@all-one/domain/watch';
import { upsertTitles } from '@all-one/server/titles/title-table';
import { STARTER_TITLES } from '../../dev/titles/starter-titles.ts';
import { buildTitleInput } from '../support/title-sources.ts';
import { seedWatchList } from '../support/watch-records.ts';
import { expect, setOffline, test } from './support/fixtures.ts';
import {
  chooseOption,
  dragHandleTo,
  getButton,
  getField,
  getRow,
  getVisibleText,
  swipeRow,
  tapButton,
} from './support/interactions.ts';
import { keepSnackbarsOpen } from './support/timers.ts';

const SEARCH_URL_PATTERN = /\/api\/titles\?/;

const getSearchField = (page) => getField(page, 'Search films and series');
const tapCheckbox = (page, name) => page.getByRole('checkbox', { name, exact: true }).tap();

async function openList(page, device, names) {
  const { spaceId, id } = await seedWatchList(device, names);
  await device.sync();
  await page.goto(`/watch/list?spaceId=${spaceId}&id=${id}`);
}

async function searchAndAdd(page, title) {
  await tapButton(page, 'Add');
  await getSearchField(page).fill(title);
  await getRow(page, title).first().tap();
  await tapButton(page, 'Add to list');
}

async function expectLoadedPoster(row, externalId) {
  const poster = row.getByRole('img', { name: 'Poster' });
  await expect(poster).toHaveAttribute('src', new RegExp(`/api/posters/${externalId}$`));
  await expect.poll(() => poster.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
}

async function readUpNext(device) {
  return listUpNext(await device.readAll(watchItemEntity)).map(({ title }) => title);
}

test('acceptance 9: a searched film is added with its poster, runtime and rating, and only once', async ({
  page,
}) => {
  await page.goto('/more');
  await getRow(page, 'Watch').tap();
  await tapButton(page, 'New list');
  await getField(page, 'Name').fill('Film night');
  await tapButton(page, 'Save');

  await searchAndAdd(page, 'Harbour Lights');
  const row = getRow(page, 'Harbour Lights');
  await expect(row).toContainText('104 min');
  await expect(row).toContainText('7.1');
  await expect(row).toContainText('Sample data');
  await expectLoadedPoster(row, 'tt0000001');

  await searchAndAdd(page, 'Harbour Lights');
  await expect(getVisibleText(page, 'Already in this list')).toBeVisible();
});

test('a film and a series with the same number are separate rows', async ({ page, device, server }) => {
  await upsertTitles(server.services.database, [
    buildTitleInput({ externalId: 'omdb-movie-42', title: 'Quayside Story' }),
    buildTitleInput({
      externalId: 'tvmaze-series-42',
      title: 'Quayside Patrol',
      type: 'series',
      source: 'TVmaze',
    }),
  ]);
  await openList(page, device);
  await searchAndAdd(page, 'Quayside Story');
  await searchAndAdd(page, 'Quayside Patrol');
  await expectLoadedPoster(getRow(page, 'Quayside Story'), 'omdb-movie-42');
  await tapCheckbox(page, 'Watched Quayside Story');
  await expect(getRow(page, 'Quayside Story')).toBeHidden();
  await expectLoadedPoster(getRow(page, 'Quayside Patrol'), 'tvmaze-series-42');

  await searchAndAdd(page, 'Quayside Story');
  await expect(getVisibleText(page, 'Already in this list')).toBeVisible();
});

test('search needs 2 characters and waits 400 ms after typing stops', async ({ page }) => {
  const queries = [];
  page.on('request', (request) => {
    if (SEARCH_URL_PATTERN.test(request.url()))
      queries.push(new URL(request.url()).searchParams.get('query'));
  });
  await page.goto('/watch/search');
  await expect(getSearchField(page)).toBeEditable();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);

  for (const [text, pauseMs] of [
    ['z', 1000],
    ['zq', 399],
    ['zqx', 400],
  ]) {
    await getSearchField(page).fill(text);
    await page.clock.runFor(pauseMs);
  }
  await page.clock.resume();
  await expect(getVisibleText(page, 'No results')).toBeVisible();
  expect(queries).toEqual(['zqx']);
});

test('a timeout, an error and a malformed response each offer another try', async ({ page }) => {
  const responders = [
    () => page.clock.fastForward(8000),
    (route) => route.fulfill({ status: 500, json: {} }),
    (route) => route.fulfill({ json: { titles: [{ title: 7 }] } }),
    (route) => route.continue(),
  ];
  await page.route(SEARCH_URL_PATTERN, (route) => responders.shift()(route));
  await page.goto('/watch/search?query=jaws');

  for (const remainingCount of [3, 2, 1]) {
    await expect.poll(() => responders.length).toBe(remainingCount);
    await expect(getVisibleText(page, 'Search unavailable, try again')).toBeVisible();
    await tapButton(page, 'Try again');
  }
  await expect(getRow(page, 'Jaws')).toContainText('1975');
});

test('titles added from a search with no list go to one new list', async ({ page }) => {
  await page.goto('/watch/search?query=godfather');
  await tapButton(page, 'Add The Godfather');
  await getRow(page, 'Part II').tap();
  await tapButton(page, 'Add to list');
  await expect(page.getByRole('heading', { name: 'To watch' })).toBeVisible();
  await expect(getRow(page, 'The Godfather')).toHaveCount(2);
});

test.describe('with the app cached', () => {
  test.use({ serviceWorkers: 'allow' });

  test('offline, posters stay visible and a title can be added by hand', async ({ page, device }) => {
    await openList(page, device, ['Harbour Lights']);
    await expectLoadedPoster(getRow(page, 'Harbour Lights'), 'tt0000001');
    await setOffline(page, true);
    await page.reload();
    await expectLoadedPoster(getRow(page, 'Harbour Lights'), 'tt0000001');

    await tapButton(page, 'Add');
    await expect(getVisibleText(page, 'Search needs a connection')).toBeVisible();
    await expect(getSearchField(page)).not.toBeEditable();
    await tapButton(page, 'Add by hand');
    await getField(page, 'Title').fill('Wedding video');
    await getField(page, 'Runtime in minutes').fill('45');
    await tapButton(page, 'Add to list');
    await expect(getRow(page, 'Wedding video')).toContainText('45 min');
  });
});

test('a watched title keeps its date and stars, and a swipe deletes it', async ({ page, device }) => {
  await openList(page, device, ['Jaws']);
  await keepSnackbarsOpen(page);
  await tapCheckbox(page, 'Watched Jaws');
  await tapButton(page, 'Rate it');
  await chooseOption(page, '4 stars');
  await tapButton(page, 'Back');
  await chooseOption(page, 'Watched');
  const row = getRow(page, 'Jaws');
  await expect(row).toContainText('13 Jan');
  await expect(row.getByRole('img', { name: '4 stars' })).toBeVisible();

  await swipeRow(row);
  await expect(row).toBeHidden();
});

test('one tap advances a series by an episode', async ({ page, device }) => {
  await openList(page, device, ['The Bear']);
  await tapButton(page, 'Start: mark S1 E1 of The Bear watched');
  await tapButton(page, 'S1 E1: mark S1 E2 of The Bear watched');
  await expect(getVisibleText(page, 'S1 E2')).toBeVisible();
});

test('a long list is reordered by dragging at its top and by the menu further down', async ({
  page,
  device,
}) => {
  const names = STARTER_TITLES.slice(0, 80).map(({ title }) => title);
  const getHandle = (index) => getButton(page, `Reorder ${names[index]}`);
  await openList(page, device, names);
  // A draggable row is off screen until it has been measured.
  await expect(async () => {
    await getHandle(29).scrollIntoViewIfNeeded();
    await expect(getHandle(29)).toBeInViewport({ timeout: 1000 });
    await expect(getHandle(31)).toBeAttached({ timeout: 1000 });
  }).toPass();
  await expect(getHandle(79)).not.toBeAttached();
  await getHandle(31).tap();
  await tapButton(page, 'Move to top');
  await expect.poll(async () => (await readUpNext(device))[0]).toBe(names[31]);

  await getRow(page, names[31]).first().scrollIntoViewIfNeeded();
  await dragHandleTo(getHandle(1), getHandle(31));
  await expect.poll(async () => (await readUpNext(device))[0]).toBe(names[1]);
});
