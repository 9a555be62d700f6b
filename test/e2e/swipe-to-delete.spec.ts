import { calendarEntity, eventEntity, savedEventEntity } from '@all-one/domain/calendar';
import {
  exerciseEntity,
  templateEntity,
  workoutEntity,
  workoutExerciseEntity,
  workoutSetEntity,
} from '@all-one/domain/fitness';
import { mealEntryEntity, mealPlanEntity, savedMealEntity } from '@all-one/domain/meals';
import { budgetEntity, categoryEntity } from '@all-one/domain/money';
import { planItemEntity, planStepEntity } from '@all-one/domain/plan';
import { schema } from '@all-one/domain/schema';
import { productEntity, shoppingItemEntity, shoppingListEntity } from '@all-one/domain/shopping';
import { sendFriendRequest } from '@all-one/domain/social';
import { watchItemEntity, watchListEntity } from '@all-one/domain/watch';
import { createRecord, readRows, selectById } from '@all-one/sync';
import { buildSpending, getPersonalBudget } from '../support/money-records.ts';
import { signUpUser } from '../support/server.ts';
import { expect, test, TODAY, waitForStoredEdits } from './support/fixtures.ts';
import { getButton, swipeRow } from './support/interactions.ts';

const buildPath = (pathname, { spaceId, id }) => `${pathname}?${new URLSearchParams({ spaceId, id })}`;

/** Returns `[path, rowText, creation]` for each kind of row, with each parent before its children. */
function buildRows(context) {
  const create = (entity, fields, parent) => createRecord(context, entity, fields, { parent });
  const createNamed = (path, name, entity, fields, parent) => [
    path,
    name,
    create(entity, { [entity.fieldNames.has('name') ? 'name' : 'title']: name, ...fields }, parent),
  ];
  const order = 'a0';

  const project = createNamed('/plan', 'Move house', planItemEntity);
  const calendar = createNamed('/calendar/calendars', 'Family', calendarEntity, { color: 'blue' });
  const mealPlan = createNamed('/meals/plans', 'Weeknights', mealPlanEntity);
  const shoppingList = createNamed('/shopping', 'Hardware', shoppingListEntity);
  const watchList = createNamed('/watch', 'Film night', watchListEntity);
  const workout = createNamed('/fitness', 'Monday lifts', workoutEntity, {
    status: 'done',
    date: TODAY,
    startedAt: 0,
    endedAt: 60_000,
    rating: 3,
  });
  const exercise = createNamed('/fitness/progress', 'Zercher squat', exerciseEntity, { kind: 'strength' });
  const session = create(workoutEntity, {
    name: 'Session',
    status: 'active',
    date: TODAY,
    startedAt: Date.parse(TODAY),
  });
  const sessionPath = buildPath('/fitness/session', session);
  const entry = createNamed(
    sessionPath,
    'Zercher squat',
    workoutExerciseEntity,
    { exerciseId: exercise[2].id, kind: 'strength', order },
    session,
  );

  return {
    session,
    rows: [
      createNamed('/money/budgets', 'Holiday', budgetEntity, { currency: 'GBP' }),
      createNamed(
        '/money/limits',
        'Pets',
        categoryEntity,
        { color: 'red', icon: 'paw', order },
        getPersonalBudget(context),
      ),
      ['/money', 'Stamps', buildSpending(context, { note: 'Stamps' })],
      project,
      createNamed(buildPath('/plan/item', project[2]), 'Pack books', planStepEntity, { order }, project[2]),
      calendar,
      createNamed(
        '/calendar?view=agenda',
        'Dentist',
        eventEntity,
        { timing: { startDate: TODAY, endDate: TODAY, time: null } },
        calendar[2],
      ),
      createNamed('/calendar/saved-events', 'Late shift', savedEventEntity, { durationMin: 60 }),
      workout,
      createNamed('/fitness', 'Pull day', templateEntity),
      createNamed('/fitness', 'Long run', workoutEntity, { status: 'planned', scheduledFor: TODAY }),
      exercise,
      entry,
      [sessionPath, 'Zercher squat set 1 options', create(workoutSetEntity, { order, reps: 5 }, entry[2])],
      mealPlan,
      createNamed('/meals', 'Cake', mealEntryEntity, { date: TODAY, slot: 'dinner' }, mealPlan[2]),
      createNamed('/meals/saved', 'Dal', savedMealEntity),
      shoppingList,
      createNamed(
        buildPath('/shopping/list', shoppingList[2]),
        'Nails',
        shoppingItemEntity,
        {},
        shoppingList[2],
      ),
      createNamed(buildPath('/shopping/history', shoppingList[2]), 'Glue', productEntity, { useCount: 1 }),
      watchList,
      createNamed(
        buildPath('/watch/list', watchList[2]),
        'Harbour Lights',
        watchItemEntity,
        { externalId: 'tt0000001', type: 'movie', order },
        watchList[2],
      ),
    ],
  };
}

test('a swipe deletes every kind of row', async ({ page, server, user, device }) => {
  test.slow();
  const { session, rows } = buildRows(device.context);
  const [friendRequest] = sendFriendRequest(device.context, await signUpUser(server, 'User B'));
  await device.transact([session, ...rows.map(([, , creation]) => creation)]);
  await device.transact(friendRequest);
  await device.sync();
  const childrenFirst = [...rows, ['/friends', 'User B', friendRequest]].reverse();

  for (const [path, rowText] of childrenFirst) {
    await test.step(rowText, async () => {
      if (!page.url().endsWith(path)) await page.goto(path);
      const row = page
        .getByText(rowText, { exact: true })
        .or(getButton(page, rowText))
        .filter({ visible: true })
        .last();
      await swipeRow(row);
      await expect(row).toBeHidden();
      await expect(getButton(page, 'Undo')).toBeVisible();
      await waitForStoredEdits(page, user);
    });
  }

  const readRemainingRows = async () =>
    (
      await Promise.all(
        childrenFirst.map(([, , creation]) =>
          readRows(device.store, selectById(schema.findEntity(creation.entity), creation)),
        ),
      )
    ).flat();
  await expect.poll(readRemainingRows).toEqual([]);
});
