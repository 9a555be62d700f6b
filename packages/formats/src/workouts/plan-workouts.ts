import { formatCount, normalizeText } from '@all-one/domain/common';
import {
  createBlocks,
  createExercise,
  exerciseEntity,
  findExerciseByName,
  listCommonExercises,
  resolveExercise,
  selectDoneWorkouts,
  WORKOUT_CONTENT,
  workoutEntity,
  type ExerciseChoice,
  type ExerciseKind,
  type SetDraft,
  type Workout,
} from '@all-one/domain/fitness';
import {
  createRecord,
  getOrInsert,
  readRows,
  selectAll,
  type CommandContext,
  type Operation,
} from '@all-one/sync';
import { createIdDeriver, hashValues } from '../import/derived-ids.ts';
import type { PlanBuilder } from '../import/plan-builder.ts';
import { groupInSlices, mapInSlices, readRowsInSlices } from '../time-slices.ts';

export interface LoggedBlock {
  readonly name: string;
  /** Only our own export states it. */
  readonly kind: ExerciseKind | undefined;
  readonly supersetNumber: number | null;
  readonly notes: Set<string>;
  readonly sets: SetDraft[];
}

export interface LoggedWorkout {
  /** Of its first row. */
  readonly number: number;
  /** HH:MM:SS as written, which unlike `startedAt` is the same on a device in any zone. */
  readonly time: string | null;
  readonly fields: Pick<Workout, 'name' | 'note' | 'startedAt' | 'endedAt' | 'rating' | 'calories'> & {
    date: string;
  };
  readonly blocksByKey: Map<string, LoggedBlock>;
}

type ExerciseResolver = (block: LoggedBlock) => ExerciseChoice;

function inferKind(blocks: readonly LoggedBlock[]): ExerciseKind {
  const sets = blocks.flatMap((block) => block.sets);
  if (sets.some(({ distance }) => distance)) return 'cardio';
  return sets.some(({ reps }) => reps) ? 'strength' : 'other';
}

/** Uses the user's own or a common exercise of that name if its sets take the same figures. */
async function createExerciseResolver(
  plan: PlanBuilder,
  workouts: readonly LoggedWorkout[],
): Promise<ExerciseResolver> {
  const { store, context } = plan.environment;
  const exercises = await readRows(store, selectAll(exerciseEntity));
  const knownChoices = [...exercises, ...listCommonExercises(exercises)];
  const blocks = await mapInSlices(workouts, ({ blocksByKey }) => [...blocksByKey.values()]);
  const blocksByName = await groupInSlices(blocks.flat(), ({ name }) => name);
  const choicesByKey = new Map<string, ExerciseChoice>();

  return ({ name, kind: statedKind }) =>
    getOrInsert(choicesByKey, `${statedKind} ${name}`, () => {
      const kind = statedKind ?? inferKind(blocksByName.get(name) ?? []);
      const compatibleChoices = knownChoices.filter(
        (choice) => (choice.kind === 'strength') === (kind === 'strength'),
      );
      const choice = findExerciseByName(compatibleChoices, name) ?? {
        id: `imported-${hashValues(normalizeText(name), kind)}`,
        name,
        kind,
      };
      const stored = resolveExercise(exercises, choice.id);
      if (!stored) plan.addSetup(createExercise(context, choice));
      return stored ?? choice;
    });
}

function createWorkout(
  context: CommandContext,
  id: string,
  { fields, blocksByKey }: LoggedWorkout,
  resolve: ExerciseResolver,
): Operation[] {
  const drafts = [...blocksByKey.values()].map((block, index) => {
    const { id: exerciseId, name, kind } = resolve(block);
    const supersetId = block.supersetNumber === null ? null : `superset-${block.supersetNumber}`;
    const note = [...block.notes].join('\n');
    // Derived ids stop two devices that import one file from doubling every set.
    return { id: `${id}~${index}`, exerciseId, name, kind, supersetId, note, sets: block.sets };
  });
  const workout = createRecord(context, workoutEntity, { ...fields, status: 'done' }, { id });
  return [workout, ...createBlocks(context, WORKOUT_CONTENT, workout, drafts)];
}

function getStartKey({ date, startedAt }: Pick<Workout, 'date' | 'startedAt'>): string {
  return startedAt === null ? String(date) : String(Math.floor(startedAt / 60_000));
}

export async function planWorkouts(plan: PlanBuilder, workouts: readonly LoggedWorkout[]): Promise<void> {
  const { store, context } = plan.environment;
  const deriveId = createIdDeriver();
  // Without seconds, which a spreadsheet drops when it saves the file.
  const ids = await mapInSlices(workouts, ({ fields, time }) =>
    deriveId(fields.date, time?.slice(0, 5) ?? null),
  );
  const fileIds = new Set(ids);
  const storedWorkouts = await readRowsInSlices(store, selectDoneWorkouts());
  const storedIds = new Set(storedWorkouts.map(({ id }) => id));
  const otherWorkoutsByStart = await groupInSlices(
    storedWorkouts.filter(({ id }) => !fileIds.has(id)),
    getStartKey,
  );
  const resolve = await createExerciseResolver(plan, workouts);

  await plan.readRows(workouts, (workout, index) => {
    const { fields, blocksByKey } = workout;
    const id = ids[index]!;
    const summary = {
      title: fields.name,
      date: fields.date,
      detail: formatCount(blocksByKey.size, 'exercise'),
    };
    if (storedIds.has(id) || otherWorkoutsByStart.get(getStartKey(fields))?.pop()) plan.addExisting(summary);
    else plan.addItem(summary, createWorkout(context, id, workout, resolve));
  });
}
