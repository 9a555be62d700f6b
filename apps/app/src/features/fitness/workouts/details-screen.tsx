import { getLocalTime } from '@all-one/domain/common';
import { getWorkoutDurationSec, updateWorkoutDetails, workoutDetailsFormType } from '@all-one/domain/fitness';
import { validateWith } from '@all-one/sync';
import type { ReactNode } from 'react';
import { useTimeZone } from '../../../services';
import { FormScreen, TextField, useMutations, useValidatedForm } from '../../../ui';
import { WorkoutLoader, type WorkoutProps } from '../workout-loader';
import { OutcomeFields, TimingFields } from './workout-fields';

function DetailsForm({ workout }: WorkoutProps): ReactNode {
  const { transact } = useMutations();
  const timeZone = useTimeZone();
  const { name, note, rating, calories, date, startedAt } = workout;
  const time = startedAt === null ? '12:00' : getLocalTime(startedAt, timeZone).time;
  const form = useValidatedForm({
    validate: (input) => validateWith(workoutDetailsFormType, input),
    initialValues: { name, note, rating, calories, date, time, durationSec: getWorkoutDurationSec(workout) },
    onSubmit: (values, changes) => transact(updateWorkoutDetails(workout, values, changes, timeZone)),
  });
  return (
    <FormScreen title="Edit details" form={form}>
      <TextField form={form} name="name" label="Name" />
      <TimingFields form={form} />
      <OutcomeFields form={form} />
      <TextField form={form} name="note" label="Note" multiline />
    </FormScreen>
  );
}

export function WorkoutDetailsScreen(): ReactNode {
  return <WorkoutLoader views={{ done: DetailsForm }} />;
}
