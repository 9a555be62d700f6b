import { workoutSetEntity } from '@all-one/domain/fitness';
import { transactionEntity } from '@all-one/domain/money';
import { buildLift, createFitnessDriver, SQUAT } from '../support/fitness-records.ts';
import { buildPounds, buildSpending } from '../support/money-records.ts';
import { expect, test, TODAY } from './support/fixtures.ts';
import { installFontScale, listClippedFigures, scaleText } from './support/font-scale.ts';
import { chooseOption, getButton, getField, tapButton } from './support/interactions.ts';
import { seedSampleLife, showScreen } from './support/screens.ts';

const KEYBOARD_HEIGHT = 300;

test("a transaction's note is typed and saved with one tap above a keyboard", async ({ page, device }) => {
  await page.setViewportSize({ width: 360, height: 640 - KEYBOARD_HEIGHT });
  await page.goto('/money/new-transaction');
  await getField(page, 'Amount').fill('4.50');
  await chooseOption(page, 'Food');

  await getField(page, 'Note').fill('Lunch');
  for (const control of [getField(page, 'Note'), getButton(page, 'Save')])
    await expect(control).toBeInViewport({ ratio: 1 });
  await tapButton(page, 'Save');

  await expect(page.locator('input:focus')).toHaveCount(0);
  await expect.poll(() => device.readAll(transactionEntity)).toMatchObject([{ note: 'Lunch' }]);
});

test('the twelfth set is typed and logged with one tap above a keyboard', async ({ page, device }) => {
  const driver = createFitnessDriver(device);
  const template = await driver.createTemplate([[SQUAT, ...Array(12).fill(buildLift(60, 5))]]);
  const { spaceId, id } = await driver.startTemplate(template);
  await device.sync();
  await page.setViewportSize({ width: 360, height: 640 - KEYBOARD_HEIGHT });
  await page.goto(`/fitness/session?${new URLSearchParams({ spaceId, id })}`);
  const weightField = getField(page, 'Squat set 12 weight');
  const checkbox = page.getByRole('checkbox', { name: 'Log Squat set 12' });

  await weightField.fill('62.5');
  for (const control of [weightField, checkbox, getButton(page, 'Finish')])
    await expect(control).toBeInViewport({ ratio: 1 });
  await checkbox.tap();

  await expect(weightField).not.toBeFocused();
  await expect
    .poll(async () => (await device.readAll(workoutSetEntity)).filter((set) => set.isCompleted))
    .toMatchObject([buildLift(62.5, 5)]);
});

test('text at 200% clips no figure and leaves every tab on screen', async ({ page, device }) => {
  await device.transact(buildSpending(device.context, { amount: buildPounds(1_234_567), date: TODAY }));
  await seedSampleLife(device);
  await installFontScale(page);
  await page.setViewportSize({ width: 360, height: 640 });
  await page.goto('/');
  await expect(page.getByRole('tablist')).toBeVisible();

  for (const [url, figure] of [
    ['/', /£1\d,\d{3}/],
    ['/money', /£1\d,\d{3}/],
    ['/calendar?view=month', /^31$/],
    ['/meals', /kcal/],
  ]) {
    await showScreen(page, url);
    await expect(page.getByRole('main').getByText(figure).first()).toBeVisible();
    await scaleText(page, 2);

    expect(await listClippedFigures(page), url).toEqual([]);
    await expect(page.getByRole('tab')).toHaveCount(5);
    for (const tab of await page.getByRole('tab').all()) await expect(tab).toBeInViewport({ ratio: 0.99 });
  }
});
