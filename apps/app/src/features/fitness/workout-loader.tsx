import { WORKOUT_CONTENT, workoutEntity, type ExerciseBlock, type Workout } from '@all-one/domain/fitness';
import type { ComponentType, ReactNode } from 'react';
import { NotFoundScreen, RecordLoader, useRecordParams } from '../../ui';
import { useBlocks } from '../../ui/fitness/workout-hooks';

export interface WorkoutProps {
  readonly workout: Workout;
  readonly blocks: readonly ExerciseBlock[];
}

type ViewsByStatus = Partial<Record<Workout['status'], ComponentType<WorkoutProps>>>;

/** Loads the workout that the address names with its exercises, and renders the view for its status. */
export function WorkoutLoader({ views }: { views: ViewsByStatus }): ReactNode {
  const blocks = useBlocks(WORKOUT_CONTENT, useRecordParams());

  function renderView(workout: Workout): ReactNode {
    const View = views[workout.status];
    if (!View) return <NotFoundScreen />;
    return blocks && <View key={workout.id} workout={workout} blocks={blocks} />;
  }

  return <RecordLoader entity={workoutEntity}>{renderView}</RecordLoader>;
}
