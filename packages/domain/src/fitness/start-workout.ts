import { createRecord, editRecord, type CommandContext, type DataStore, type Operation } from '@all-one/sync';
import type { LocalTime } from '../common/index.ts';
import { copyBlock, createBlocks, type BlockDraft } from './drafts.ts';
import {
  startedOccurrenceEntity,
  WORKOUT_CONTENT,
  workoutEntity,
  type Workout,
  type WorkoutTemplate,
} from './entities.ts';
import { readBlocks, readTemplateDrafts } from './readers.ts';
import type { WorkoutOccurrence } from './schedule.ts';

export type WorkoutSource =
  | { readonly type: 'empty' }
  | { readonly type: 'template'; readonly template: WorkoutTemplate }
  | { readonly type: 'repeat'; readonly workout: Workout }
  | { readonly type: 'planned'; readonly occurrence: WorkoutOccurrence };

/** Leaves room in a record id for the workout's id and two indexes. */
const MAX_EXERCISE_KEY_LENGTH = 100;

/** `time` is HH:MM. */
export function getDefaultWorkoutName(time: string): string {
  if (time < '12:00') return 'Morning workout';
  return time < '17:00' ? 'Afternoon workout' : 'Evening workout';
}

/** Reads the exercises and suggested sets with which a workout from `source` begins. */
export async function readSourceDrafts(store: DataStore, source: WorkoutSource): Promise<BlockDraft[]> {
  switch (source.type) {
    case 'empty':
      return [];
    case 'template':
      return readTemplateDrafts(store, source.template);
    case 'repeat':
      return (await readBlocks(store, WORKOUT_CONTENT, source.workout)).map(copyBlock);
    case 'planned': {
      const { spaceId, templateId } = source.occurrence.plan;
      return templateId === null ? [] : readTemplateDrafts(store, { spaceId, id: templateId });
    }
  }
}

function activateWorkout(
  context: CommandContext,
  source: WorkoutSource,
  localTime: LocalTime,
): [Operation, ...Operation[]] {
  const fields = { status: 'active', date: localTime.date, startedAt: context.getTime() } as const;
  const createWorkout = (name: string, templateId: string | null): Operation =>
    createRecord(context, workoutEntity, { ...fields, name, templateId });
  switch (source.type) {
    case 'empty':
      return [createWorkout(getDefaultWorkoutName(localTime.time), null)];
    case 'template':
      return [createWorkout(source.template.name, source.template.id)];
    case 'repeat':
      return [createWorkout(source.workout.name, source.workout.templateId)];
    case 'planned': {
      const { plan, date } = source.occurrence;
      if (plan.repeatRule === null) return [editRecord(workoutEntity, plan, fields)];
      const parent = createWorkout(plan.name, plan.templateId);
      return [parent, createRecord(context, startedOccurrenceEntity, { planId: plan.id, date }, { parent })];
    }
  }
}

/** The first operation is also the active workout's `RecordRef`. */
export function startWorkout(
  context: CommandContext,
  source: WorkoutSource,
  drafts: readonly BlockDraft[],
  localTime: LocalTime,
): [Operation, ...Operation[]] {
  const operations = activateWorkout(context, source, localTime);
  const [workout] = operations;
  // Two offline devices can start the same planned workout. Derived ids give it each exercise once.
  const identifiedDrafts = drafts.map((draft, index) => ({
    ...draft,
    id: `${workout.id}~${index}~${draft.exerciseId.slice(0, MAX_EXERCISE_KEY_LENGTH)}`,
  }));
  return [
    ...operations,
    ...createBlocks(context, WORKOUT_CONTENT, workout, source.type === 'planned' ? identifiedDrafts : drafts),
  ];
}
