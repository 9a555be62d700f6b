import { signUpUser } from '../support/server.ts';
import { openSettings, signIn } from './support/account-steps.ts';
import { expect, test } from './support/fixtures.ts';
import {
  chooseOption,
  getButton,
  getField,
  getRow,
  getVisibleText,
  openTab,
  tapButton,
} from './support/interactions.ts';

const MARKER = 'typedmarker';

test.use({ serviceWorkers: 'allow', serverOptions: { optionalServices: ['sentry'] } });

async function openFromMore(page, name) {
  await openTab(page, 'More');
  await page.getByRole('button', { name: new RegExp(`^${name}`) }).tap();
}

async function submitMarker(page, buttonName, fieldLabel, fillOtherFields) {
  await page.getByRole('button', { name: buttonName }).first().tap();
  await fillOtherFields?.();
  await getField(page, fieldLabel).fill(MARKER);
  await page.keyboard.press('Enter');
  await expect(getField(page, fieldLabel)).toBeHidden();
}

async function typeMarkerIntoFitness(page) {
  await openTab(page, 'Fitness');
  await tapButton(page, 'Start workout');
  await getRow(page.getByRole('dialog'), 'Empty').tap();
  await tapButton(page, 'Add exercise');
  await getField(page, 'Search or create').fill(MARKER);
  await page.goBack();
  await expect(getField(page, 'Search or create')).toBeHidden();
  await page.goBack();
}

async function typeMarkerIntoEveryModule(page) {
  await openTab(page, 'Money');
  await submitMarker(page, 'Add transaction', 'Note', async () => {
    await getField(page, 'Amount').fill('5');
    await chooseOption(page, 'Food');
  });
  await openTab(page, 'Plan');
  await submitMarker(page, 'Add task', 'Title');
  await typeMarkerIntoFitness(page);
  await openFromMore(page, 'Calendar');
  await submitMarker(page, 'New event', 'Title');
  await openFromMore(page, 'Meals');
  await submitMarker(page, /^Add .*lunch/i, 'Meal name', () => getField(page, 'Calories').fill('500'));
  for (const moduleName of ['Shopping', 'Watch']) {
    await openFromMore(page, moduleName);
    await submitMarker(page, 'New list', 'Name');
  }
}

function blockMainThread(page) {
  return page.evaluate(() => {
    const deadline = performance.now() + 1500;
    while (performance.now() < deadline);
  });
}

/** Makes the next screen that shows an amount throw while it renders. */
function breakNumberFormatting(page, message) {
  return page.evaluate((message) => {
    console.error(message);
    Object.defineProperty(Intl.NumberFormat.prototype, 'format', {
      get() {
        throw new RangeError(message);
      },
    });
  }, message);
}

test('crashes and slow screens are reported with the user id and no typed text', async ({
  browser,
  server,
}) => {
  const { listEvents, requests } = server.sentryReceiver;
  const findCrash = (type) => listEvents().find(({ exception }) => exception?.values[0].type === type);
  const user = await signUpUser(server, MARKER);
  // The simulated clock of `openPage` hides how late a timer runs.
  await using page = await browser.newPage({ baseURL: server.url });
  await page.goto(`/?query=${MARKER}`);
  await page.waitForFunction(() => window.__SENTRY__);
  await signIn(page, user.email);
  await typeMarkerIntoEveryModule(page);

  await openSettings(page);
  await expect(getRow(page, 'Currency')).toBeVisible();
  await blockMainThread(page);
  await expect
    .poll(() => listEvents().find(({ tags }) => tags.route === '/(app)/settings'))
    .toMatchObject({ message: 'Slow screen', user: { id: user.id } });

  await openTab(page, 'Money');
  const moneyScreen = page.getByRole('main').filter({ hasText: 'Add transaction' });
  await getButton(moneyScreen, 'Previous month').hover({ trial: true });
  await breakNumberFormatting(page, `Cannot format ${user.email}\n    at ${MARKER} (${MARKER}.js:1:1)`);
  await tapButton(moneyScreen, 'Previous month');
  await expect(getVisibleText(page, 'Something went wrong')).toBeVisible();
  await expect.poll(() => findCrash('RangeError')).toMatchObject({ user: { id: user.id } });

  await page.evaluate((message) => void Promise.reject(new TypeError(message)), MARKER);
  await expect.poll(() => findCrash('TypeError')).toMatchObject({ user: { id: user.id } });

  expect(JSON.stringify(requests)).not.toContain(MARKER);
});
