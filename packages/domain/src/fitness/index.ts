export * from './blocks.ts';
export * from './drafts.ts';
export * from './entities.ts';
export * from './exercises.ts';
export * from './history.ts';
export * from './measures.ts';
export * from './metrics.ts';
export * from './progress.ts';
export * from './queries.ts';
export * from './readers.ts';
export * from './records.ts';
export * from './rest.ts';
export * from './schedule.ts';
export * from './set-input.ts';
export * from './sets.ts';
export * from './start-workout.ts';
export * from './summaries.ts';
export * from './templates.ts';

// By name, so that their arktype types are built on first use. `export *` builds them at once.
export {
  deleteWorkout,
  finishFormType,
  finishWorkout,
  getWorkoutDurationSec,
  logFormType,
  logPastRun,
  logPastWorkout,
  updateWorkoutDetails,
  workoutDetailsFormType,
} from './workouts.ts';
export type * from './workouts.ts';
