import { eventEntity, savedEventEntity } from '@all-one/domain/calendar';
import { templateEntity, workoutEntity } from '@all-one/domain/fitness';
import { mealEntryEntity, savedMealEntity } from '@all-one/domain/meals';
import { billEntity, billTermsEntity, categoryEntity, transactionEntity } from '@all-one/domain/money';
import { planItemEntity, planStepEntity } from '@all-one/domain/plan';
import { shoppingItemEntity, shoppingListEntity } from '@all-one/domain/shopping';
import { watchItemEntity, watchListEntity } from '@all-one/domain/watch';
import { screen } from '@testing-library/react-native';
import { createFitnessDriver, SQUAT } from '../support/fitness-records.ts';
import { buildRecordUrl, createPhone, CREDENTIALS, renderApp, startServices } from './support/launch-app';
import { listPaths } from './support/route-files';

const NOT_FOUND_TITLE = 'Not here';

function linkToRecord(entity, isMatch = () => true) {
  return async (path, phone) => buildRecordUrl(path, (await phone.readAll(entity)).find(isMatch));
}

const linkToDoneWorkout = linkToRecord(workoutEntity, ({ status }) => status === 'done');

async function linkToActiveWorkout(path, phone) {
  const [template] = await phone.readAll(templateEntity);
  return buildRecordUrl(path, await createFitnessDriver(phone).startTemplate(template));
}

/** A route that needs parameters shows "Not here", and so fails, until it is listed. */
const URL_BUILDERS = {
  '/calendar/event': linkToRecord(eventEntity),
  '/calendar/saved-event': linkToRecord(savedEventEntity),
  '/fitness/add-exercise': linkToActiveWorkout,
  '/fitness/add-template-exercise': linkToRecord(templateEntity),
  '/fitness/exercise': (path, { context }) => buildRecordUrl(path, { spaceId: context.userId, id: SQUAT.id }),
  '/fitness/finish': linkToActiveWorkout,
  '/fitness/schedule-template': linkToRecord(templateEntity),
  '/fitness/schedule-workout': linkToDoneWorkout,
  '/fitness/session': linkToActiveWorkout,
  '/fitness/template': linkToRecord(templateEntity),
  '/fitness/workout': linkToDoneWorkout,
  '/fitness/workout-details': linkToDoneWorkout,
  '/meals/meal': linkToRecord(mealEntryEntity),
  '/meals/saved-meal': linkToRecord(savedMealEntity),
  '/money/bill': linkToRecord(billEntity),
  '/money/category': linkToRecord(categoryEntity),
  '/money/occurrence': async (path, phone) => {
    const [{ spaceId, parentId, startDate }] = await phone.readAll(billTermsEntity);
    return buildRecordUrl(path, { spaceId, id: parentId }, { date: startDate });
  },
  '/money/transaction': linkToRecord(transactionEntity),
  '/plan/edit-item': linkToRecord(planItemEntity),
  '/plan/item': linkToRecord(planItemEntity, ({ type }) => type === 'project'),
  '/plan/step': linkToRecord(planStepEntity),
  '/shopping/aisles': linkToRecord(shoppingListEntity),
  '/shopping/history': linkToRecord(shoppingListEntity),
  '/shopping/item': linkToRecord(shoppingItemEntity),
  '/shopping/list': linkToRecord(shoppingListEntity),
  '/watch/edit-title': linkToRecord(watchItemEntity),
  '/watch/item': linkToRecord(watchItemEntity),
  '/watch/list': linkToRecord(watchListEntity),
};

/** VoiceOver treats an accessible element as a leaf, so it cannot reach a control inside one. */
function listUnreachableControls() {
  return screen.container
    .queryAll(({ props }) => props.accessible)
    .flatMap((element) => element.queryAll(({ type, props }) => type === 'TextInput' || props.onClick))
    .map(({ props }) => props.accessibilityLabel ?? props.role);
}

function expectScreenAt(app, path) {
  expect(app.getPathname()).toBe(path);
  expect(screen.getAllByRole(/heading|button/)).not.toEqual([]);
  expect(screen.queryByText(NOT_FOUND_TITLE)).toBeNull();
  expect(listUnreachableControls()).toEqual([]);
}

test.each(listPaths('(app)'))('%s renders with sample data', async (path) => {
  const phone = await createPhone({ hasSampleData: true });
  expectScreenAt(await phone.openUrl((await URL_BUILDERS[path]?.(path, phone)) ?? path), path);
});

test.each(listPaths('(auth)'))('%s renders without an account', async (path) => {
  const services = await startServices(path === '/welcome' ? { ...CREDENTIALS, profile: null } : null);
  expectScreenAt(await renderApp(services, path), path);
});

test('an unknown link shows the not-found screen', async () => {
  await (await createPhone()).openUrl('/no-such-screen');
  expect(screen.getByRole('heading', { name: NOT_FOUND_TITLE })).toBeOnTheScreen();
});
