import { workoutEntity, workoutSetEntity } from '@all-one/domain/fitness';
import { updateSettings } from '@all-one/domain/settings';
import {
  BENCH_PRESS,
  buildLift,
  buildRun,
  createFitnessDriver,
  RUNNING,
  SQUAT,
} from '../support/fitness-records.ts';
import { test as base, expect, setOffline, TODAY } from './support/fixtures.ts';
import {
  chooseOption,
  countTaps,
  dragHandleTo,
  dragTouch,
  getButton,
  getField,
  getRow,
  getVisibleText,
  openTab,
  swipeRow,
  tapButton,
} from './support/interactions.ts';
import { keepSnackbarsOpen } from './support/timers.ts';

const test = base.extend({ driver: ({ device }, provide) => provide(createFitnessDriver(device)) });

const getGroup = (page, name) => page.getByRole('group', { name, exact: true });
const getTick = (page, setLabel) => page.getByRole('checkbox', { name: `Log ${setLabel}` });

async function startTemplate(page, driver, content) {
  await driver.createTemplate(content, 'Full body');
  await page.goto('/fitness');
  await tapButton(page, 'Start Full body');
}

async function addExercise(page, name) {
  await tapButton(page, 'Add exercise');
  await getField(page, 'Search or create').fill(name);
  await page.getByRole('checkbox', { name, exact: true }).tap();
  await tapButton(page, 'Add 1 exercise');
}

test('acceptance 3: a workout edited during its session is done with 3 exercises', async ({
  page,
  device,
  driver,
}) => {
  await driver.createTemplate([[SQUAT], [BENCH_PRESS]], 'Full body');
  await page.goto('/fitness');
  await tapButton(page, 'Start workout');
  await getRow(page.getByRole('dialog'), 'Full body').tap();
  await addExercise(page, 'Running');
  await getField(page, 'Running set 1 distance').fill('5');
  await tapButton(page, 'Finish');
  await chooseOption(page, '4 of 5');
  await getField(page, 'Calories').fill('300');
  await tapButton(page, 'Finish workout');

  for (const name of ['Exercises: 3', 'Rating: 4 of 5', 'Calories: 300 kcal'])
    await expect(getGroup(page, name)).toBeVisible();
  await tapButton(page, 'Back');
  await expect(getRow(page, '3 exercises')).toContainText('300 kcal');
  await expect
    .poll(() => device.readAll(workoutEntity))
    .toMatchObject([{ status: 'done', rating: 4, calories: 300 }]);
  expect(await device.readAll(workoutSetEntity)).toMatchObject([
    { distance: { value: 5 }, durationSec: null },
  ]);
});

test('acceptance 4: finishing is blocked until a rating from 1 to 5 is given', async ({ page, driver }) => {
  const workout = await driver.startWorkout();
  await page.goto('/');
  await page.getByRole('button', { name: `Resume ${workout.name}` }).tap();
  await tapButton(page, 'Finish');
  await tapButton(page, 'Finish workout');
  await expect(getVisibleText(page, 'Choose a rating from 1 to 5')).toBeVisible();
  await expect(page.getByRole('radio').first()).toHaveAccessibleName('1 of 5');
  expect(await driver.readWorkout(workout)).toEqual(workout);

  await chooseOption(page, '1 of 5');
  await tapButton(page, 'Finish workout');
  await expect.poll(() => driver.readWorkout(workout)).toMatchObject({ status: 'done', rating: 1 });
});

test('one tap logs a set that repeats last time', async ({ page, device, driver }) => {
  await driver.logWorkout('2027-01-11', [[SQUAT, buildLift(62.5, 5)]]);
  await startTemplate(page, driver, [[SQUAT]]);
  await expect(getGroup(page, 'Squat')).toContainText('62.5 kg × 5');

  const tapCount = await countTaps(page, () => getTick(page, 'Squat set 1').tap());
  const loggedSet = buildLift(62.5, 5, { isCompleted: true });
  await expect.poll(() => device.readAll(workoutSetEntity)).toMatchObject([loggedSet, loggedSet]);
  expect(tapCount).toBe(1);
});

test.describe('with the app cached', () => {
  test.use({ serviceWorkers: 'allow' });

  test('an offline session survives the app being killed', async ({ page, driver }) => {
    await driver.createTemplate([[SQUAT], [BENCH_PRESS]], 'Full body');
    await page.goto('/fitness');
    await expect(getButton(page, 'Start Full body')).toBeVisible();
    await setOffline(page, true);
    await page.clock.setSystemTime(`${TODAY}T18:00:00Z`);
    await tapButton(page, 'Start Full body');
    await addExercise(page, 'Deadlift');
    await tapButton(page, 'Deadlift actions');
    await tapButton(page, 'Reorder exercises');
    await dragHandleTo(getButton(page, 'Reorder Deadlift'), getButton(page, 'Reorder Squat'));
    await tapButton(page, 'Done reordering');
    await getField(page, 'Deadlift set 1 weight').fill('60');
    await getField(page, 'Deadlift set 1 reps').fill('5');
    await expect(page.getByText('5 edits waiting')).toBeVisible();

    await page.clock.setSystemTime(`${TODAY}T18:20:20Z`);
    await page.goto('/fitness');
    await tapButton(page, 'Start workout');
    await expect(getButton(page, 'Discard')).toBeVisible();
    await tapButton(page, 'Resume');
    await expect(page.getByRole('group', { name: /^Time: 20:/ })).toBeVisible();
    await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Deadlift', 'Squat', 'Bench Press']);
    await expect(getField(page, 'Deadlift set 1 weight')).toHaveValue('60');
    await expect(getField(page, 'Deadlift set 1 reps')).toHaveValue('5');
  });
});

test('the rest timer follows the clock and alerts once', async ({ page, driver }) => {
  await page.addInitScript(() => {
    window.alertCount = 0;
    // A tick's haptic is a single pulse.
    navigator.vibrate = (pattern) => (window.alertCount += Number(pattern.length > 1));
  });
  await startTemplate(page, driver, [[SQUAT, buildLift(60, 5)]]);
  await expect(getTick(page, 'Squat set 1')).toBeVisible();
  await page.clock.setFixedTime(`${TODAY}T18:00:00Z`);
  await getTick(page, 'Squat set 1').tap();
  await expect(page.getByRole('timer')).toHaveText('1:30');
  await page.clock.setFixedTime(`${TODAY}T18:01:00Z`);
  await expect(page.getByRole('timer')).toHaveText('0:30');
  await page.clock.setFixedTime(`${TODAY}T18:01:30Z`);
  await page.waitForFunction(() => window.alertCount > 0);

  await page.clock.setFixedTime(`${TODAY}T18:02:00Z`);
  await tapButton(page, 'Back');
  await openTab(page, 'Money');
  await page.getByRole('button', { name: 'Resume Full body' }).tap();
  await expect(getVisibleText(page, 'Rest finished')).toBeVisible();
  expect(await page.evaluate(() => window.alertCount)).toBe(1);
});

test('editing the reps of a done workout in other units keeps what was entered', async ({
  page,
  device,
  driver,
}) => {
  const weight = { value: 225, unit: 'lb' };
  const workout = await driver.logWorkout('2027-01-11', [
    [SQUAT, { weight, reps: 5 }],
    [RUNNING, buildRun(5)],
  ]);
  await device.transact(updateSettings(device.context, { weightUnit: 'kg', distanceUnit: 'mi' }));
  await page.goto('/fitness');
  await getRow(page, '2 exercises').tap();
  await tapButton(page, 'Edit exercises');
  await expect(getField(page, 'Squat set 1 weight')).toHaveValue('102.06');
  await expect(getField(page, 'Running set 1 distance')).toHaveValue('3.11');
  await getField(page, 'Squat set 1 weight').tap();
  await getField(page, 'Squat set 1 reps').fill('6');
  await tapButton(page, 'Done');
  await expect.poll(() => driver.readSets(workout)).toMatchObject([{ weight, reps: 6 }, buildRun(5)]);
});

test('the chart spaces points by date and its cursor reads the nearest one', async ({ page, driver }) => {
  await driver.logWorkout('2027-03-02', [[SQUAT, buildLift(70, 5)]]);
  await driver.logWorkout('2027-01-01', [[SQUAT, buildLift(60, 5)]]);
  await driver.logWorkout('2027-01-02', [[SQUAT, buildLift(62.5, 5)]]);
  await page.goto('/fitness');
  await tapButton(page, 'Progress');
  await tapButton(page, 'Squat');

  const chart = page.getByRole('img', { name: 'Best weight: 60 kg on 1 Jan 2027 to 70 kg on 2 Mar 2027' });
  await expect(chart.locator('circle')).toHaveCount(3);
  const [first, second, last] = await chart
    .locator('circle')
    .evaluateAll((dots) => dots.map((dot) => dot.cx.baseVal.value));
  expect((second - first) / (last - first)).toBeCloseTo(1 / 60, 4);

  const { x, y, width } = await chart.boundingBox();
  await dragTouch(
    page,
    { x: x + width * 0.9, y: y + 80 },
    { x: x + width * 0.15, y: y + 80 },
    { holdMs: 100 },
  );
  await expect(page.getByRole('status').filter({ hasText: '2 Jan 2027' })).toContainText('62.5 kg');
});

test('a swiped set is deleted, and undo brings it back', async ({ page, driver }) => {
  await startTemplate(page, driver, [[SQUAT, buildLift(60, 5), buildLift(70, 3)]]);
  await keepSnackbarsOpen(page);
  await swipeRow(getButton(page, 'Squat set 1 options'));
  await expect(getField(page, 'Squat set 1 weight')).toHaveValue('70');
  await tapButton(page, 'Undo');
  await expect(getField(page, 'Squat set 1 weight')).toHaveValue('60');
});

test('a past run can be logged and then scheduled on chosen weekdays', async ({ page }) => {
  await page.goto('/fitness');
  await tapButton(page, 'Start workout');
  await getRow(page, 'Log a past workout').tap();
  await chooseOption(page, 'Run');
  await getField(page, 'Distance').fill('5');
  await getField(page, 'Duration').fill('25:30');
  await chooseOption(page, '4 of 5');
  await tapButton(page, 'Save');

  await tapButton(page, 'Schedule');
  await tapButton(page, 'Repeat: None');
  await chooseOption(page, 'Custom');
  await page.getByRole('checkbox', { name: 'Mon' }).tap();
  await tapButton(page, 'Done');
  await tapButton(page, 'Save');
  await tapButton(page, 'Back');
  await expect(getRow(page, 'Tomorrow')).toContainText('Mon, Thu');
});

test('two active workouts raise a question about the older', async ({ page, device, driver }) => {
  await driver.startTemplate(await driver.createTemplate([], 'Older'));
  await driver.startTemplate(await driver.createTemplate([], 'Newer'));
  await page.goto('/fitness');
  await tapButton(page, 'Finish it');
  await chooseOption(page, '3 of 5');
  await tapButton(page, 'Finish workout');
  await expect
    .poll(() => device.readAll(workoutEntity))
    .toMatchObject([
      { name: 'Older', status: 'done' },
      { name: 'Newer', status: 'active' },
    ]);
});
