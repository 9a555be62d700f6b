import { mealEntryEntity } from '@all-one/domain/meals';
import { seedWatchList } from '../support/watch-records.ts';
import { expect, setOffline, test } from './support/fixtures.ts';
import { getField, getRow, getVisibleText, openTab, tapButton } from './support/interactions.ts';

test.use({ serviceWorkers: 'allow' });

test('acceptance 10: a meal added offline survives a reload and syncs, and title search says that it needs a connection', async ({
  page,
  device,
}) => {
  await seedWatchList(device);
  await device.sync();
  await page.goto('/more');
  await getRow(page, 'Meals').tap();
  await setOffline(page, true);
  await tapButton(page, 'Add lunch on Monday');
  await getField(page, 'Meal name').fill('Lentil soup');
  await getField(page, 'Calories').fill('600');
  await tapButton(page, 'Save');
  await expect(page).toHaveURL('/meals');

  await page.reload();
  await expect(getRow(page, 'Lentil soup')).toBeVisible();
  await expect(page.getByText("You're offline · 1 edit waiting")).toBeVisible();
  await openTab(page, 'More');
  await getRow(page, 'Watch').tap();
  await getVisibleText(page, 'Films').tap();
  await tapButton(page, 'Add');
  await expect(getVisibleText(page, 'Search needs a connection')).toBeVisible();
  expect(await device.readAll(mealEntryEntity)).toEqual([]);

  await setOffline(page, false);
  await expect
    .poll(() => device.readAll(mealEntryEntity))
    .toMatchObject([{ name: 'Lentil soup', kcal: 600 }]);
});
