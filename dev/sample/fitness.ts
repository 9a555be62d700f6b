import { addDays, getWeekdayIndex } from '@all-one/domain/common';
import {
  buildCommonExercise,
  createBlocks,
  createExercise,
  logPastRun,
  logPastWorkout,
  scheduleTemplate,
  TEMPLATE_CONTENT,
  templateEntity,
  type BlockDraft,
  type SetDraft,
} from '@all-one/domain/fitness';
import { buildRule } from '@all-one/domain/recurrence';
import { createRecord, type Operation } from '@all-one/sync';
import type { SampleBuilder, SampleOptions } from './sample-options.ts';

interface Lift {
  readonly name: string;
  /** The working weight at the end of the history. Null for a bodyweight exercise. */
  readonly kilograms: number | null;
  readonly reps: number;
  readonly note?: string;
  readonly supersetId?: string;
}

interface Routine {
  readonly id: string;
  readonly name: string;
  /** Days after today's weekday, so that the demo has a workout planned on any day. */
  readonly dayOffset: number;
  readonly lifts: readonly Lift[];
}

const ROUTINES: readonly Routine[] = [
  {
    id: 'sample-push',
    name: 'Push',
    dayOffset: 0,
    lifts: [
      { name: 'Bench Press', kilograms: 80, reps: 5, note: 'Pause on the chest' },
      { name: 'Overhead Press', kilograms: 47.5, reps: 6 },
      { name: 'Incline Dumbbell Press', kilograms: 27.5, reps: 10 },
      { name: 'Lateral Raise', kilograms: 10, reps: 14, supersetId: 'finisher' },
      { name: 'Triceps Pushdown', kilograms: 30, reps: 12, supersetId: 'finisher' },
    ],
  },
  {
    id: 'sample-pull',
    name: 'Pull',
    dayOffset: 2,
    lifts: [
      { name: 'Deadlift', kilograms: 140, reps: 4 },
      { name: 'Pull-Up', kilograms: null, reps: 11 },
      { name: 'Seated Cable Row', kilograms: 62.5, reps: 10 },
      { name: 'Face Pull', kilograms: 22.5, reps: 15 },
      { name: 'Hammer Curl', kilograms: 15, reps: 10 },
    ],
  },
  {
    id: 'sample-legs',
    name: 'Legs',
    dayOffset: 5,
    lifts: [
      { name: 'Squat', kilograms: 110, reps: 5 },
      { name: 'Romanian Deadlift', kilograms: 90, reps: 8 },
      { name: 'Leg Press', kilograms: 170, reps: 10, note: 'Seat on 4' },
      { name: 'Lying Leg Curl', kilograms: 45, reps: 12 },
      { name: 'Standing Calf Raise', kilograms: 70, reps: 15 },
    ],
  },
];
const RUN_DAY_OFFSET = 6;
const PLATE_STEP_KG = 2.5;

function buildSet({ kilograms, reps }: Lift, strength: number): SetDraft & { reps: number } {
  if (kilograms === null) return { reps: Math.round(reps * strength) };
  return {
    reps,
    weight: { value: Math.round((kilograms * strength) / PLATE_STEP_KG) * PLATE_STEP_KG, unit: 'kg' },
  };
}

/** The first lift begins with a warm-up. `strength` is the fraction of the final working weights. */
function buildDrafts({ density }: SampleOptions, { lifts }: Routine, strength: number): BlockDraft[] {
  return lifts.map((lift, index) => {
    const { name, note, supersetId } = lift;
    const warmups: SetDraft[] =
      index === 0 ? [{ ...buildSet(lift, strength / 2), reps: 8, kind: 'warmup' }] : [];
    const workingSetCount = density === 'heavy' ? 4 - warmups.length : 3;
    const sets = [...warmups, ...Array.from({ length: workingSetCount }, () => buildSet(lift, strength))];
    return {
      exerciseId: buildCommonExercise(name, 'strength').id,
      name,
      kind: 'strength',
      note,
      supersetId,
      sets,
    };
  });
}

function buildTemplate(options: SampleOptions, routine: Routine): Operation[] {
  const { context, today } = options;
  const template = createRecord(context, templateEntity, { name: routine.name }, { id: routine.id });
  const repeatRule = buildRule({
    frequency: 'weekly',
    weekdays: [getWeekdayIndex(addDays(today, routine.dayOffset))],
  });
  return [
    ...routine.lifts.map(({ name }) => createExercise(context, buildCommonExercise(name, 'strength'))),
    template,
    ...createBlocks(context, TEMPLATE_CONTENT, template, buildDrafts(options, routine, 1)),
    ...scheduleTemplate(context, routine, { scheduledFor: today, repeatRule }),
  ];
}

function buildWorkout(options: SampleOptions, routine: Routine, date: string, strength: number): Operation[] {
  const { context, random, timeZone } = options;
  const drafts = buildDrafts(options, routine, strength).map((draft) => ({
    ...draft,
    sets: draft.sets.map((set) => ({
      ...set,
      reps: set.reps! - random.pickItem([0, 0, 0, 1]),
      isCompleted: true,
    })),
  }));
  const values = {
    name: routine.name,
    templateId: routine.id,
    date,
    time: random.pickItem(['07:10', '17:45', '18:20']),
    durationSec: random.pickInteger(48, 72) * 60,
    calories: random.pickInteger(28, 46) * 10,
    rating: random.pickItem([3, 4, 4, 4, 5]),
    note: random.pickItem(['', '', '', '', 'Slept badly, kept it steady', 'Felt strong']),
  };
  return logPastWorkout(context, values, drafts, timeZone);
}

function buildRun({ context, random, timeZone }: SampleOptions, date: string, strength: number): Operation[] {
  const kilometers = Math.round(random.pickInteger(50, 85) * strength) / 10;
  const values = {
    name: 'Run',
    date,
    time: '08:00',
    distance: { value: kilometers, unit: 'km' as const },
    durationSec: Math.round((kilometers * random.pickInteger(305, 325)) / Math.sqrt(strength)),
    calories: Math.round(kilometers * 68),
    rating: random.pickInteger(3, 5),
    note: '',
  };
  return logPastRun(context, values, [], timeZone);
}

/** Three lifting days and a run each week. "heavy" lifts on all four: about 2,000 workouts of 20 sets. */
export const buildFitnessSample: SampleBuilder = (options) => {
  const { today, dayCount, density, random } = options;
  const totalGain = Math.min(0.5, 0.1 + dayCount / 2000);
  const history = Array.from({ length: dayCount }, (_, index) => dayCount - index).flatMap((daysAgo) => {
    const date = addDays(today, -daysAgo);
    const dayOffset = (7 - (daysAgo % 7)) % 7;
    const strength = 1 - totalGain * (daysAgo / dayCount) ** 1.4 - random.pickInteger(0, 2) / 100;
    const routine = ROUTINES.find((candidate) => candidate.dayOffset === dayOffset);
    if (routine) return buildWorkout(options, routine, date, strength);
    if (dayOffset !== RUN_DAY_OFFSET) return [];
    return density === 'heavy'
      ? buildWorkout(options, random.pickItem(ROUTINES), date, strength)
      : buildRun(options, date, strength);
  });
  return [...ROUTINES.flatMap((routine) => buildTemplate(options, routine)), ...history];
};
