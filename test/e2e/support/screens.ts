import { globSync } from 'node:fs';
import { eventEntity, savedEventEntity } from '@all-one/domain/calendar';
import { exerciseEntity, templateEntity, workoutEntity } from '@all-one/domain/fitness';
import { mealEntryEntity, savedMealEntity } from '@all-one/domain/meals';
import { billEntity, billTermsEntity, categoryEntity, transactionEntity } from '@all-one/domain/money';
import { planItemEntity, planStepEntity } from '@all-one/domain/plan';
import { shoppingItemEntity, shoppingListEntity } from '@all-one/domain/shopping';
import { watchItemEntity, watchListEntity } from '@all-one/domain/watch';
import { expect } from '@playwright/test';
import { buildSampleLife } from '../../../dev/sample/sample-life.ts';
import { createRandom } from '../../../dev/sample/sample-options.ts';
import { storeSample } from '../../../dev/sample/store-sample.ts';
import { TODAY } from './fixtures.ts';

const ROUTES_DIRECTORY = new URL('../../../apps/app/src/routes', import.meta.url);

/** The entity of each screen that shows one record. `showScreen` fails for a screen that is missing here. */
const RECORD_ENTITIES = {
  '/calendar/event': eventEntity,
  '/calendar/saved-event': savedEventEntity,
  '/calendar/stamp': savedEventEntity,
  '/fitness/add-exercise': workoutEntity,
  '/fitness/add-template-exercise': templateEntity,
  '/fitness/exercise': exerciseEntity,
  '/fitness/finish': workoutEntity,
  '/fitness/schedule-template': templateEntity,
  '/fitness/schedule-workout': workoutEntity,
  '/fitness/session': workoutEntity,
  '/fitness/template': templateEntity,
  '/fitness/workout': workoutEntity,
  '/fitness/workout-details': workoutEntity,
  '/meals/meal': mealEntryEntity,
  '/meals/saved-meal': savedMealEntity,
  '/money/bill': billEntity,
  '/money/category': categoryEntity,
  '/money/occurrence': billTermsEntity,
  '/money/transaction': transactionEntity,
  '/plan/edit-item': planItemEntity,
  '/plan/item': planItemEntity,
  '/plan/step': planStepEntity,
  '/shopping/aisles': shoppingListEntity,
  '/shopping/history': shoppingListEntity,
  '/shopping/item': shoppingItemEntity,
  '/shopping/list': shoppingListEntity,
  '/watch/edit-title': watchItemEntity,
  '/watch/item': watchItemEntity,
  '/watch/list': watchListEntity,
};

/** The path of every route file in `group`, such as "(app)", so that a new screen is tested unasked. */
export function listScreenPaths(group) {
  return globSync('**/*.tsx', { cwd: ROUTES_DIRECTORY })
    .filter((file) => file.startsWith(group) && !file.endsWith('_layout.tsx'))
    .map((file) => `/${file.replace(/\(\w+\)\//g, '').replace(/(\/?index)?\.tsx$/, '')}`)
    .sort();
}

function isRecordScreen(path) {
  return path in RECORD_ENTITIES;
}

export async function seedSampleLife(device) {
  const options = { today: TODAY, timeZone: 'Europe/London', dayCount: 45, density: 'typical' };
  await storeSample(
    device.store,
    buildSampleLife({ ...options, context: device.context, random: createRandom(1) }),
  );
  await device.sync();
}

/** Every workout screen accepts a done workout, and Groceries is the sample's longest list. */
function isPreferredRecord({ status, name }) {
  return status === 'done' || name === 'Groceries';
}

/** Adds the parameters of one of the device's records, where the screen needs one. */
export async function buildScreenUrl(device, path) {
  if (!isRecordScreen(path)) return path;
  const rows = await device.readAll(RECORD_ENTITIES[path]);
  const { spaceId, id, parentId, startDate } = rows.find(isPreferredRecord) ?? rows[0];
  const specialParams = {
    '/calendar/stamp': { savedId: id },
    '/money/occurrence': { spaceId, id: parentId, date: startDate },
  };
  return `${path}?${new URLSearchParams(specialParams[path] ?? { spaceId, id })}`;
}

/** Navigates the running app through the browser's history, which is far quicker than a page load. */
export async function showScreen(page, url) {
  await page.evaluate(async (target) => {
    history.pushState(null, '', target);
    dispatchEvent(new PopStateEvent('popstate'));
    await new Promise(requestAnimationFrame);
  }, url);
  await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
  await waitUntilStill(page);
}

/** Resolves once the document has not changed for several frames: data has loaded and animations have ended. */
export function waitUntilStill(page) {
  return page.evaluate(async () => {
    let stillFrameCount = 0;
    const observer = new MutationObserver(() => (stillFrameCount = 0));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    for (let frame = 0; frame < 120 && stillFrameCount < 5; frame += 1, stillFrameCount += 1)
      await new Promise(requestAnimationFrame);
    observer.disconnect();
  });
}
