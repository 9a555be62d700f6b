import {
  createRecord,
  deleteRecord,
  editRecord,
  linkRecord,
  type CommandContext,
  type Operation,
} from '@all-one/sync';
import type { ExerciseBlock } from './blocks.ts';
import { copyBlock, createBlocks } from './drafts.ts';
import {
  TEMPLATE_CONTENT,
  templateEntity,
  templateExerciseEntity,
  workoutEntity,
  type Workout,
  type WorkoutTemplate,
} from './entities.ts';
import { deleteWorkout } from './workouts.ts';

/** Stores a workout's exercises, with its sets as targets. The first operation is the template's `RecordRef`. */
export function saveAsTemplate(
  context: CommandContext,
  workout: Workout,
  blocks: readonly ExerciseBlock[],
  name: string,
): [Operation, ...Operation[]] {
  const template = createRecord(context, templateEntity, { name });
  // A workout that had no template becomes the new one's "last time".
  const links =
    workout.templateId === null ? [linkRecord(workoutEntity, workout, 'templateId', template.id)] : [];
  return [template, ...createBlocks(context, TEMPLATE_CONTENT, template, blocks.map(copyBlock)), ...links];
}

export function replaceTemplateContent(
  context: CommandContext,
  template: WorkoutTemplate,
  templateBlocks: readonly ExerciseBlock[],
  workoutBlocks: readonly ExerciseBlock[],
): Operation[] {
  return [
    ...templateBlocks.map(({ entry }) => deleteRecord(templateExerciseEntity, entry, { purge: true })),
    ...createBlocks(context, TEMPLATE_CONTENT, template, workoutBlocks.map(copyBlock)),
  ];
}

export function hasSameExercises(left: readonly ExerciseBlock[], right: readonly ExerciseBlock[]): boolean {
  return (
    left.length === right.length &&
    left.every((block, index) => block.exerciseId === right[index]?.exerciseId)
  );
}

function listTemplatePlans(template: WorkoutTemplate, plans: readonly Workout[]): Workout[] {
  return plans.filter(({ templateId }) => templateId === template.id);
}

/** Its planned workouts take the new name. Done ones keep theirs. */
export function renameTemplate(
  template: WorkoutTemplate,
  plans: readonly Workout[],
  name: string,
): Operation[] {
  return [
    editRecord(templateEntity, template, { name }),
    ...listTemplatePlans(template, plans).map((plan) => editRecord(workoutEntity, plan, { name })),
  ];
}

/** Its planned workouts go with it. Done ones stay. */
export function deleteTemplate(template: WorkoutTemplate, plans: readonly Workout[]): Operation[] {
  return [
    deleteRecord(templateEntity, template),
    ...listTemplatePlans(template, plans).flatMap(deleteWorkout),
  ];
}
