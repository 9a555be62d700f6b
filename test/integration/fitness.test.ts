import {
  addSet,
  deleteWorkout,
  editSet,
  exerciseEntity,
  listOwnExercises,
  mergeExercise,
  scheduleTemplate,
  WORKOUT_CONTENT,
  workoutEntity,
} from '@all-one/domain/fitness';
import { beforeEach, expect, test } from 'vitest';
import { openDevice, openNewUserDevice, setUpServer } from '../support/backend.ts';
import { BENCH_PRESS, buildLift, createFitnessDriver, SQUAT } from '../support/fitness-records.ts';

const server = setUpServer();
let deviceA, deviceB, driverA, driverB;

/** Syncs A before B, and leaves both offline. */
async function syncDevices() {
  for (const device of [deviceA, deviceB, deviceA]) await device.sync();
  deviceA.isOnline = deviceB.isOnline = false;
}

async function startSyncedWorkout() {
  const workout = await driverA.startTemplate(await driverA.createTemplate([[SQUAT, buildLift(60, 5)]]));
  await syncDevices();
  const [block] = await driverA.readBlocks(workout);
  return { workout, block };
}

beforeEach(async () => {
  deviceA = await openNewUserDevice(server, 'User A');
  deviceB = await openDevice(deviceA.user);
  [driverA, driverB] = [deviceA, deviceB].map(createFitnessDriver);
  await syncDevices();
});

test('workouts started offline on two devices are both kept', async () => {
  await driverA.startWorkout();
  await driverB.startWorkout();
  await syncDevices();
  expect(await deviceA.readAll(workoutEntity)).toMatchObject([{ status: 'active' }, { status: 'active' }]);
});

test('a planned workout started offline on two devices has each exercise and set once', async () => {
  const template = await driverA.createTemplate([[SQUAT, buildLift(60, 5), buildLift(70, 3)]]);
  const date = '2027-01-13';
  await deviceA.transact(
    scheduleTemplate(deviceA.context, template, { scheduledFor: date, repeatRule: null }),
  );
  await syncDevices();
  const [plan] = await deviceA.readAll(workoutEntity);
  for (const driver of [driverA, driverB])
    await driver.startWorkout({ type: 'planned', occurrence: { plan, date } });
  await syncDevices();
  expect(await driverB.readBlocks(plan)).toMatchObject([{ sets: [buildLift(60, 5), buildLift(70, 3)] }]);
});

test('a stale discard does not delete a workout that was finished elsewhere', async () => {
  const { workout } = await startSyncedWorkout();
  await driverA.finishWorkout(workout);
  await deviceB.transact(deleteWorkout(workout));
  await syncDevices();
  expect(await deviceB.readAll(workoutEntity)).toMatchObject([{ status: 'done' }]);
});

test('finishing does not drop a suggestion that another device has typed in', async () => {
  const { workout, block } = await startSyncedWorkout();
  await deviceA.transact(editSet(deviceA.context, WORKOUT_CONTENT, block.sets[0], { reps: 8 }));
  await driverB.finishWorkout(workout);
  await syncDevices();
  expect(await driverB.readSets(workout)).toMatchObject([buildLift(60, 8)]);
});

test('sets added on two devices are both kept', async () => {
  const { workout, block } = await startSyncedWorkout();
  for (const device of [deviceA, deviceB])
    await device.transact(addSet(device.context, WORKOUT_CONTENT, block));
  await syncDevices();
  expect(await driverA.readSets(workout)).toHaveLength(3);
});

test('a common exercise first used on two devices is one record', async () => {
  await driverA.logWorkout('2027-01-04', [[SQUAT]]);
  await driverB.logWorkout('2027-01-05', [[SQUAT]]);
  await syncDevices();
  expect(await deviceA.readAll(exerciseEntity)).toMatchObject([SQUAT]);
});

test('a set logged offline follows its exercise into a merge', async () => {
  await driverA.createTemplate([[BENCH_PRESS], [SQUAT]]);
  await syncDevices();
  const [benchPress, squat] = await deviceA.readAll(exerciseEntity);
  await deviceA.transact(mergeExercise(benchPress, squat));
  await driverB.logWorkout('2027-01-05', [[BENCH_PRESS, buildLift(50, 5)]]);
  await syncDevices();
  expect((await driverA.readHistory(SQUAT)).get(SQUAT.id)).toHaveLength(1);
});

test('opposite merges on two devices leave one exercise', async () => {
  await driverA.createTemplate([[BENCH_PRESS], [SQUAT]]);
  await syncDevices();
  const [benchPress, squat] = await deviceA.readAll(exerciseEntity);
  await deviceA.transact(mergeExercise(benchPress, squat));
  await deviceB.transact(mergeExercise(squat, benchPress));
  await syncDevices();
  expect(listOwnExercises(await deviceA.readAll(exerciseEntity))).toMatchObject([BENCH_PRESS]);
});
