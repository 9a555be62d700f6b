import {
  exerciseEntity,
  workoutEntity,
  workoutExerciseEntity,
  workoutSetEntity,
} from '@all-one/domain/fitness';
import { beforeEach, expect, test } from 'vitest';
import { createTransferAccount, readFixture } from '../../../../test/support/transfer.ts';

const STRONG = readFixture('strong.csv');
let account;

beforeEach(async () => {
  account = await createTransferAccount();
});

test("a workout is done and unrated, and starts at the device's wall time", async () => {
  await account.importFile(STRONG);
  const startedAt = Date.parse('2026-07-04T17:00:30Z');
  expect(account.readAll(workoutEntity)).toMatchObject([
    {
      name: 'Push',
      note: 'Hot day',
      status: 'done',
      rating: null,
      startedAt,
      endedAt: startedAt + 65 * 60_000,
    },
  ]);
});

test("Strong's rest timers are not sets, and its zeros are not figures", async () => {
  await account.importFile(STRONG);
  expect(account.readAll(workoutSetEntity)).toMatchObject([
    { kind: 'warmup', reps: 10, weight: { value: 40, unit: 'kg' }, distance: null },
    { kind: 'normal', reps: 5, rpe: 8.5 },
    { reps: null, weight: null, durationSec: 45 },
  ]);
});

test('a unit that the file does not state can be changed', async () => {
  await account.importFile(STRONG, { answers: { weightUnit: 'lb' } });
  expect(account.readAll(workoutSetEntity)[0].weight).toEqual({ value: 40, unit: 'lb' });
});

test('a unit that the file states is not offered', async () => {
  expect((await account.importFile(readFixture('hevy.csv'))).options).toEqual([]);
  expect(account.readAll(workoutSetEntity)[0].weight).toEqual({ value: 30, unit: 'lb' });
});

test('an exercise with a common name joins that history', async () => {
  await account.importFile(STRONG);
  expect(account.readAll(exerciseEntity)).toMatchObject([
    { id: 'common-benchpress' },
    { name: 'Wall Hold', kind: 'other' },
  ]);
});

test('Strong is read in a language whose headings are unknown', async () => {
  await account.importFile(
    STRONG.replace(
      /.*/,
      'Fecha,Nombre,Duración,Ejercicio,Orden,Peso,Rep.,Distancia,Segundos,Notas,Otras,RPE',
    ),
  );
  expect(account.readAll(workoutSetEntity)).toHaveLength(3);
});

test("Hevy's supersets are kept", async () => {
  await account.importFile(readFixture('hevy.csv'));
  expect(account.readAll(workoutExerciseEntity).map(({ supersetId }) => supersetId)).toEqual([
    'superset-0',
    'superset-0',
  ]);
});

test("FitNotes' interleaved rows form one workout, with metres as kilometres", async () => {
  await account.importFile(readFixture('fitnotes.csv'));
  expect(account.readAll(workoutSetEntity)).toMatchObject([
    { reps: 5 },
    { reps: 3 },
    { distance: { value: 2, unit: 'km' }, durationSec: 510 },
  ]);
});

test('a copy whose seconds a spreadsheet has dropped adds nothing', async () => {
  await account.importFile(STRONG);
  expect((await account.planFile(STRONG.replaceAll('18:00:30', '18:00'))).changes).toEqual([]);
});

test('an impossible set is reported, and the rest of its workout kept', async () => {
  const plan = await account.importFile(STRONG.replace('62.5', '62500'));
  expect(plan.problems).toEqual([{ location: 'Row 4', message: expect.stringContaining('weight') }]);
  expect(account.readAll(workoutSetEntity)).toHaveLength(2);
});

test.each([
  ['"2,000",m', 2],
  ['2.000,m', 2],
  ['9.144,m', 0.009144],
  ['"2,500",km', 2.5],
])('the distance %s is %d km', async (cells, expectedKilometers) => {
  await account.importFile(readFixture('fitnotes.csv').replace('2000,m', cells));
  const { distance } = account.readAll(workoutSetEntity).find((set) => set.distance);
  expect(distance).toEqual({ value: expect.closeTo(expectedKilometers, 6), unit: 'km' });
});
