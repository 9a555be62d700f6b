import { validateWith } from '@all-one/sync';
import { describe, expect } from 'vitest';
import {
  BENCH_PRESS,
  buildLift,
  buildRun,
  RUNNING,
  SQUAT,
  START_TIME,
  test,
} from '../../../../test/support/fitness-account.ts';
import {
  addSet,
  completeSet,
  editSet,
  fillLaterSuggestions,
  findIncompleteSetMessage,
  finishFormType,
  getWorkoutDurationSec,
  logPastRun,
  summarizeWorkout,
  summarizeWorkoutWeek,
  updateWorkoutDetails,
  WORKOUT_CONTENT,
  workoutEntity,
} from './index.ts';

const VALID_FINISH = { rating: 4, calories: null, name: 'Legs', note: '', durationSec: null };

async function startWith(account, content) {
  const workout = await account.startTemplate(await account.createTemplate(content));
  const [block] = await account.readBlocks(workout);
  return { workout, block };
}

describe('finishing', () => {
  test('turns an active workout done, with its rating, calories and end', async ({ account }) => {
    const workout = await account.startWorkout();
    account.clock.now += 60_000;
    expect(await account.finishWorkout(workout, { rating: 4, calories: 300 })).toMatchObject({
      status: 'done',
      rating: 4,
      calories: 300,
      endedAt: START_TIME + 60_000,
    });
  });

  test.for([[null], [0], [6], [2.5]])('refuses the rating %s', ([rating]) => {
    expect(validateWith(finishFormType, { ...VALID_FINISH, rating }).issues).toEqual([
      { field: 'rating', message: 'Choose a rating from 1 to 5' },
    ]);
  });

  test.for([
    [null, true],
    [0, true],
    [5000, true],
    [5001, false],
    [-1, false],
    [1.5, false],
  ])('with %s calories is allowed: %s', ([calories, expected]) => {
    expect(finishFormType.allows({ ...VALID_FINISH, calories })).toBe(expected);
  });

  test('with rating 0 changes nothing', async ({ account }) => {
    const { workout, block } = await startWith(account, [[SQUAT, buildLift(60, 5)]]);
    await expect(account.finishWorkout(workout, { rating: 0 })).rejects.toThrow('rating');
    expect([await account.readWorkout(workout), await account.readSets(workout)]).toEqual([
      workout,
      block.sets,
    ]);
  });

  test('takes a corrected length', async ({ account }) => {
    const workout = await account.startWorkout();
    account.clock.now += 86_400_000;
    expect(
      getWorkoutDurationSec(await account.finishWorkout(workout, { rating: 3, durationSec: 2700 })),
    ).toBe(2700);
  });

  test('keeps ticked, typed and added sets and drops untouched suggestions', async ({ account }) => {
    const { workout, block } = await startWith(account, [
      [SQUAT, ...[60, 70, 80, 90].map((kilograms) => buildLift(kilograms, 5))],
    ]);
    await account.transact([
      ...completeSet(account.context, block.entry, block.sets[0], 0),
      ...editSet(account.context, WORKOUT_CONTENT, block.sets[1], { reps: 3 }),
      ...addSet(account.context, WORKOUT_CONTENT, block),
    ]);
    await account.finishWorkout(workout);
    expect(await account.readSets(workout)).toMatchObject([
      buildLift(60, 5),
      buildLift(70, 3),
      buildLift(90, 5),
    ]);
  });

  test('never drops an exercise', async ({ account }) => {
    const { workout } = await startWith(account, [[SQUAT], [BENCH_PRESS], [SQUAT]]);
    await account.finishWorkout(workout);
    expect(await account.readBlocks(workout)).toMatchObject([{ sets: [] }, { sets: [] }, { sets: [] }]);
  });

  test('keeps an added cardio set that has neither time nor distance', async ({ account }) => {
    const { workout, block } = await startWith(account, [[RUNNING]]);
    await account.transact(addSet(account.context, WORKOUT_CONTENT, block));
    await account.finishWorkout(workout);
    expect(await account.readSets(workout)).toMatchObject([
      { distance: null, durationSec: null, isCompleted: true },
    ]);
  });

  test('names a strength set that has a weight but no reps', async ({ account }) => {
    const { workout, block } = await startWith(account, [[SQUAT]]);
    await account.transact(editSet(account.context, WORKOUT_CONTENT, block.sets[0], buildLift(60, null)));
    expect(findIncompleteSetMessage(await account.readBlocks(workout))).toBe(
      'A set of Squat needs at least 1 rep.',
    );
  });
});

test('typing a distance over a suggested run does not log the suggested time', async ({ account }) => {
  const { workout, block } = await startWith(account, [[RUNNING, buildRun(5, 1500)]]);
  await account.transact(
    editSet(account.context, WORKOUT_CONTENT, block.sets[0], { distance: buildRun(3).distance }),
  );
  expect(await account.readSets(workout)).toMatchObject([buildRun(3)]);
});

test('a set fills the blanks of later suggestions without logging them', async ({ account }) => {
  const { workout, block } = await startWith(account, [[SQUAT, buildLift(60, 5), {}, { reps: 8 }]]);
  await account.transact(fillLaterSuggestions(block.sets, block.sets[0]));
  expect((await account.readSets(workout)).slice(1)).toMatchObject([
    buildLift(60, 5, { editedAt: null }),
    buildLift(60, 8, { editedAt: null }),
  ]);
});

test('the sets of a done workout can be edited', async ({ account }) => {
  const workout = await account.logWorkout('2027-01-10', [[SQUAT, buildLift(60, 5)]]);
  const [set] = await account.readSets(workout);
  await account.transact(editSet(account.context, WORKOUT_CONTENT, set, { reps: 6 }));
  expect(summarizeWorkout(await account.readBlocks(workout)).volumeKg).toBe(360);
});

test('moving a done workout across a clock change keeps its local time and length', async ({ account }) => {
  const workout = await account.logWorkout('2027-01-10', []);
  const values = { date: '2026-07-01', time: '09:00', durationSec: 3600 };
  await account.transact(updateWorkoutDetails(workout, values, { date: values.date }, 'Europe/London'));
  expect(await account.readWorkout(workout)).toMatchObject({
    date: '2026-07-01',
    startedAt: Date.parse('2026-07-01T08:00Z'),
    endedAt: Date.parse('2026-07-01T09:00Z'),
  });
});

test('a past run is a done workout of one running set', async ({ account }) => {
  const values = { ...VALID_FINISH, date: '2027-01-02', time: '08:00', ...buildRun(5, 1500) };
  const operations = logPastRun(account.context, values, [], 'Europe/London');
  await account.transact(operations);
  expect((await account.readHistory(RUNNING)).get(RUNNING.id)).toMatchObject([
    { workout: { status: 'done', date: '2027-01-02' }, block: { sets: [buildRun(5, 1500)] } },
  ]);
});

test('volume leaves out warm-ups', async ({ account }) => {
  const workout = await account.logWorkout('2027-01-10', [
    [SQUAT, buildLift(40, 10, { kind: 'warmup' }), buildLift(60, 5)],
  ]);
  expect(summarizeWorkout(await account.readBlocks(workout))).toMatchObject({ volumeKg: 300, setCount: 2 });
});

test('a week sums Monday to Sunday and averages only the ratings that exist', async ({ account }) => {
  await account.logWorkout('2027-01-03', [], { calories: 900, rating: 1 });
  await account.logWorkout('2027-01-04', [], { calories: 300, rating: 4 });
  await account.logWorkout('2027-01-06', [], { rating: null });
  await account.logWorkout('2027-01-10', [], { calories: 200, rating: 5 });
  expect(summarizeWorkoutWeek(account.readAll(workoutEntity), '2027-01-04')).toMatchObject({
    calories: 500,
    durationSec: 3 * 3600,
    averageRating: 4.5,
  });
});
