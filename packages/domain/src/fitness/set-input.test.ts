import { expect } from 'vitest';
import { buildRun, RUNNING, SQUAT, test } from '../../../../test/support/fitness-account.ts';
import { editSet, formatFigure, parseFigure, WORKOUT_CONTENT } from './index.ts';

const separators = { decimal: '.', group: ',' };
const POUNDS_AND_KILOMETERS = { separators, weightUnit: 'lb', distanceUnit: 'km' };
const KILOGRAMS_AND_MILES = { separators, weightUnit: 'kg', distanceUnit: 'mi' };

test.for([
  ['reps', '1', 1],
  ['weight', '0', { value: 0, unit: 'kg' }],
  ['weight', ' 62,5 ', { value: 62.5, unit: 'kg' }],
  ['distance', '3.1', { value: 3.1, unit: 'mi' }],
  ['distance', '', null],
  ['durationSec', '25', 1500],
  ['durationSec', '1,5', 90],
  ['durationSec', ':45', 45],
  ['durationSec', '25:30', 1530],
  ['durationSec', '1:05:00', 3900],
])('%s typed as "%s" is %j', ([name, text, expected]) => {
  expect(parseFigure(name, text, KILOGRAMS_AND_MILES)).toEqual({ [name]: expected });
});

test.for([
  ['reps', '0'],
  ['reps', '2.5'],
  ['weight', '-5'],
  ['weight', '5001'],
  ['distance', 'far'],
  ['durationSec', '25:75'],
])('%s typed as "%s" is refused', ([name, text]) => {
  expect(parseFigure(name, text, KILOGRAMS_AND_MILES)).toBeNull();
});

test('225 lb and 5 km are exact after ten edits of the reps in other units', async ({ account }) => {
  const workout = await account.logWorkout('2027-01-10', [
    [SQUAT, { reps: 5, weight: { value: 225, unit: 'lb' } }],
    [RUNNING, buildRun(5)],
  ]);
  async function readTexts(format) {
    const [lift, run] = await account.readSets(workout);
    return [formatFigure('weight', lift, format), formatFigure('distance', run, format)];
  }

  for (let reps = 1; reps <= 10; reps += 1) {
    expect(await readTexts(KILOGRAMS_AND_MILES)).toEqual(['102.06', '3.11']);
    const [lift] = await account.readSets(workout);
    await account.transact(
      editSet(account.context, WORKOUT_CONTENT, lift, parseFigure('reps', String(reps), KILOGRAMS_AND_MILES)),
    );
    expect(await readTexts(POUNDS_AND_KILOMETERS)).toEqual(['225', '5']);
  }
});
