import {
  buildBlocks,
  buildHistory,
  exerciseEntity,
  listPersonalRecords,
  readBestSets,
  readRecentHistory,
  selectDoneWorkouts,
  selectExerciseEntries,
  selectSets,
  WORKOUT_CONTENT,
  type BestSetsByExercise,
  type ExerciseBlock,
  type ExerciseHistory,
  type PersonalRecord,
  type Workout,
} from '@all-one/domain/fitness';
import { selectAll } from '@all-one/sync';
import { useFocusEffect } from 'expo-router';
import { startTransition, useCallback, useMemo, useState } from 'react';
import { useQuery, useSession } from '../../services';
import { runAfterPaint } from '../../ui/run-after-paint';

/** All that was logged for one exercise. Undefined while loading. */
export function useExerciseHistory(exerciseId: string): ExerciseHistory | undefined {
  const exercises = useQuery(selectAll(exerciseEntity));
  const workouts = useQuery(selectDoneWorkouts());
  const entries = useQuery(exercises && selectExerciseEntries(exercises, [exerciseId]));
  const sets = useQuery(entries && selectSets(WORKOUT_CONTENT, entries));
  return useMemo(
    () =>
      entries &&
      sets &&
      exercises &&
      workouts &&
      buildHistory(buildBlocks(entries, sets, exercises), workouts),
    [entries, sets, exercises, workouts],
  );
}

export interface WorkoutComparison {
  /** Of the latest workouts before this one. */
  readonly history: ExerciseHistory;
  /** Empty until all earlier workouts are read. */
  readonly records: readonly PersonalRecord[];
}

/**
 * Undefined while loading. Earlier workouts are read whenever the screen gains focus, because a live
 * query would evaluate years of sets inside a render.
 */
export function useWorkoutComparison(
  { id, date, startedAt, templateId }: Workout,
  blocks: readonly ExerciseBlock[],
): WorkoutComparison | undefined {
  const { store } = useSession();
  const [history, setHistory] = useState<ExerciseHistory>();
  const [earlierBests, setEarlierBests] = useState<BestSetsByExercise>();
  const [error, setError] = useState<unknown>();
  // A string compares by value, so a tick does not read again.
  const joinedExerciseIds = blocks.map(({ exerciseId }) => exerciseId).join();

  useFocusEffect(
    useCallback(() => {
      const controller = new AbortController();
      const { signal } = controller;
      async function loadEarlierWorkouts(): Promise<void> {
        const exerciseIds = joinedExerciseIds.split(',');
        const position = { id, date, startedAt };
        const recentHistory = await readRecentHistory(store, exerciseIds, templateId, position);
        if (signal.aborted) return;
        startTransition(() => setHistory(recentHistory));
        const bestSets = await readBestSets(store, exerciseIds, position, signal);
        if (!signal.aborted) setEarlierBests(bestSets);
      }
      const cancelLoading = runAfterPaint(() => loadEarlierWorkouts().catch(setError));
      return () => {
        cancelLoading();
        controller.abort();
      };
    }, [store, joinedExerciseIds, id, date, startedAt, templateId]),
  );

  if (error) throw error;
  return history && { history, records: earlierBests ? listPersonalRecords(blocks, earlierBests) : [] };
}
