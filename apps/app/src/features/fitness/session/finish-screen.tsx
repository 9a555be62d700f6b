import { finishFormType, finishWorkout } from '@all-one/domain/fitness';
import { validateWith } from '@all-one/sync';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCommandContext } from '../../../services';
import {
  FormScreen,
  MoreOptions,
  openRecord,
  SummaryPanel,
  TextField,
  useFieldValue,
  useMutations,
  useValidatedForm,
} from '../../../ui';
import { formatWorkoutDuration } from '../../../ui/fitness/use-fitness-formatter';
import { useWorkoutComparison } from '../history-hooks';
import { Stat, StatRow } from '../stat-row';
import { WorkoutLoader, type WorkoutProps } from '../workout-loader';
import { RecordList, WorkoutStats } from '../workout-stats';
import { DurationField, OutcomeFields } from '../workouts/workout-fields';
import { useElapsedSec } from './use-clock-value';

/** A longer workout was probably left running, so the field that corrects its length is shown. */
const MAX_PLAUSIBLE_DURATION_SEC = 4 * 3600;

function FinishForm({ workout, blocks }: WorkoutProps): ReactNode {
  const context = useCommandContext();
  const { transact } = useMutations();
  const comparison = useWorkoutComparison(workout, blocks);
  const elapsedSec = useElapsedSec(workout);
  const form = useValidatedForm({
    validate: (input) => validateWith(finishFormType, input),
    initialValues: {
      rating: null,
      calories: null,
      durationSec: null,
      name: workout.name,
      note: workout.note,
    },
    onSubmit: ({ rating }, changes) =>
      transact(finishWorkout(context, workout, blocks, { ...changes, rating })),
  });
  const durationSec = useFieldValue(form, 'durationSec') ?? elapsedSec;

  function openSummary(): void {
    router.dismissAll();
    openRecord('/fitness/workout', workout);
  }

  return (
    <FormScreen title={workout.name} submitLabel="Finish workout" form={form} onSaved={openSummary}>
      <SummaryPanel style={styles.summary}>
        <StatRow>
          <Stat label="Time" value={formatWorkoutDuration(durationSec)} />
          <WorkoutStats blocks={blocks} />
        </StatRow>
        <RecordList records={comparison?.records} />
      </SummaryPanel>
      <OutcomeFields form={form} />
      <MoreOptions isInitiallyOpen={elapsedSec > MAX_PLAUSIBLE_DURATION_SEC}>
        <DurationField
          form={form}
          name="durationSec"
          label="Duration"
          hint="In minutes, if the timer kept running."
        />
        <TextField form={form} name="name" label="Name" />
        <TextField form={form} name="note" label="Note" multiline />
      </MoreOptions>
    </FormScreen>
  );
}

export function FinishScreen(): ReactNode {
  // The form stays mounted while its own submit turns the workout done.
  return <WorkoutLoader views={{ active: FinishForm, done: FinishForm }} />;
}

const styles = StyleSheet.create({ summary: { marginHorizontal: 0 } });
