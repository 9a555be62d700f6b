import { expect } from 'vitest';
import { buildLift, SQUAT, test } from '../../../../test/support/fitness-account.ts';
import { buildRule } from '../recurrence/index.ts';
import {
  deleteTemplate,
  deleteWorkout,
  listNextOccurrences,
  listWorkoutOccurrences,
  renameTemplate,
  scheduleTemplate,
  selectPlannedWorkouts,
  selectStartedOccurrences,
  selectWorkoutSkips,
  skipOccurrence,
  workoutEntity,
} from './index.ts';

const MONDAY_AND_THURSDAY = buildRule({ frequency: 'weekly', weekdays: [0, 3] });

function readRecords({ readQuery }) {
  return {
    plans: readQuery(selectPlannedWorkouts()),
    startedOccurrences: readQuery(selectStartedOccurrences({})),
    skips: readQuery(selectWorkoutSkips({})),
  };
}

const listOccurrences = (account) =>
  listWorkoutOccurrences(readRecords(account), { from: '2027-01-11', to: '2027-01-21' });
const listDates = (account) => listOccurrences(account).map(({ date }) => date);

async function scheduleLegs(account, repeatRule) {
  const template = await account.createTemplate([[SQUAT, buildLift(60, 5)]]);
  await account.transact(
    scheduleTemplate(account.context, template, { scheduledFor: '2027-01-13', repeatRule }),
  );
  return { template, occurrence: listOccurrences(account)[0] };
}

test('a planned workout turns active when started, with the sets of its template', async ({ account }) => {
  const { occurrence } = await scheduleLegs(account, null);
  const workout = await account.startWorkout({ type: 'planned', occurrence });
  expect(workout).toMatchObject({ id: occurrence.plan.id, status: 'active' });
  expect(await account.readSets(workout)).toMatchObject([buildLift(60, 5)]);
});

test('a series occurs on its weekdays from its start date', async ({ account }) => {
  await scheduleLegs(account, MONDAY_AND_THURSDAY);
  expect(listDates(account)).toEqual(['2027-01-14', '2027-01-18', '2027-01-21']);
});

test('starting an occurrence leaves the rest of its series', async ({ account }) => {
  const { occurrence } = await scheduleLegs(account, MONDAY_AND_THURSDAY);
  await account.startWorkout({ type: 'planned', occurrence });
  expect(listDates(account)).toEqual(['2027-01-18', '2027-01-21']);
});

test('discarding a started occurrence plans it again', async ({ account }) => {
  const { occurrence } = await scheduleLegs(account, MONDAY_AND_THURSDAY);
  await account.transact(deleteWorkout(await account.startWorkout({ type: 'planned', occurrence })));
  expect(listDates(account)).toContain('2027-01-14');
});

test('the next occurrence passes over a skipped date', async ({ account }) => {
  const { occurrence } = await scheduleLegs(account, MONDAY_AND_THURSDAY);
  await account.transact(skipOccurrence(account.context, occurrence));
  expect(listNextOccurrences(readRecords(account), '2027-01-14')).toMatchObject([{ date: '2027-01-18' }]);
});

test('a missed single workout stays while a series moves on', async ({ account }) => {
  await scheduleLegs(account, null);
  await scheduleLegs(account, MONDAY_AND_THURSDAY);
  expect(listNextOccurrences(readRecords(account), '2027-01-21')).toMatchObject([
    { date: '2027-01-13' },
    { date: '2027-01-21' },
  ]);
});

test('deleting a template deletes its plans and keeps its history', async ({ account }) => {
  const { template, occurrence } = await scheduleLegs(account, MONDAY_AND_THURSDAY);
  await account.logWorkout('2027-01-04', [], { templateId: template.id });
  await account.transact(deleteTemplate(template, [occurrence.plan]));
  expect(account.readAll(workoutEntity)).toMatchObject([{ status: 'done' }]);
});

test('renaming a template renames its plans', async ({ account }) => {
  const { template, occurrence } = await scheduleLegs(account, null);
  await account.transact(renameTemplate(template, [occurrence.plan], 'Lower body'));
  expect(listOccurrences(account)).toMatchObject([{ plan: { name: 'Lower body' } }]);
});
