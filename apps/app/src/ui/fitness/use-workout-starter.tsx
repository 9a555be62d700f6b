import {
  deleteWorkout,
  readSourceDrafts,
  selectActiveWorkouts,
  sortNewestFirst,
  startWorkout,
  type Workout,
  type WorkoutSource,
} from '@all-one/domain/fitness';
import { readRows } from '@all-one/sync';
import { useState, type ReactNode } from 'react';
import { useCommandContext, useServices, useSession, useToday } from '../../services';
import { openRecord } from '../navigation';
import { ConfirmSheet } from '../sheet/action-sheet';
import { useMutations } from '../snackbar/snackbar';
import { useExclusiveAction } from '../use-exclusive-action';
import { usePlannedWorkouts } from './workout-hooks';

export interface WorkoutStarter {
  /** Starts a session and opens it. If one is active, it first offers to resume or discard that. */
  readonly requestStart: (source: WorkoutSource) => void;
  /** Calls `onContinue` at once if no workout is active, or else after the user discards it. */
  readonly confirmNoActiveWorkout: (onContinue: () => void) => void;
  /** The question. The calling component must render it. */
  readonly sheet: ReactNode;
}

export function useWorkoutStarter(): WorkoutStarter {
  const context = useCommandContext();
  const { store } = useSession();
  const { clock } = useServices();
  const { transact, deleteWithUndo } = useMutations();
  const today = useToday();
  const todaysOccurrences = usePlannedWorkouts({ from: today, to: today });
  const [conflict, setConflict] = useState<{ workout: Workout; onContinue: () => void } | null>(null);

  /** Starting a template on a day for which it is planned fulfils the plan. */
  function resolveSource(source: WorkoutSource): WorkoutSource {
    if (source.type !== 'template') return source;
    const occurrence = todaysOccurrences?.find(({ plan }) => plan.templateId === source.template.id);
    return occurrence ? { type: 'planned', occurrence } : source;
  }

  const startSession = useExclusiveAction(async (source: WorkoutSource) => {
    const drafts = await readSourceDrafts(store, source);
    const operations = startWorkout(context, source, drafts, clock.localTime.getSnapshot());
    if (await transact(operations)) openRecord('/fitness/session', operations[0]);
  });

  async function confirmNoActiveWorkout(onContinue: () => void): Promise<void> {
    // A live query would render the calling screen again on every tick of the session above it.
    const [workout] = sortNewestFirst(await readRows(store, selectActiveWorkouts()));
    if (workout) setConflict({ workout, onContinue });
    else onContinue();
  }

  const sheet = conflict && (
    <ConfirmSheet
      title="A workout is in progress"
      message={`Resume ${conflict.workout.name}, or discard it to start a new one.`}
      actions={[
        { label: 'Resume', onPress: () => openRecord('/fitness/session', conflict.workout) },
        {
          label: 'Discard',
          isDestructive: true,
          onPress() {
            deleteWithUndo(deleteWorkout(conflict.workout), 'Workout discarded');
            conflict.onContinue();
          },
        },
      ]}
      onDismiss={() => setConflict(null)}
    />
  );

  return {
    requestStart: (source) => confirmNoActiveWorkout(() => startSession(resolveSource(source))),
    confirmNoActiveWorkout,
    sheet,
  };
}
