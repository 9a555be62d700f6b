import { compareStrings, createRecord, type CommandContext, type Operation } from '@all-one/sync';
import { type } from 'arktype';
import { addDays, dateType, type DateRange } from '../common/index.ts';
import { findNextOccurrence, listOccurrenceDates, repeatRuleType } from '../recurrence/index.ts';
import {
  workoutEntity,
  workoutSkipEntity,
  type StartedOccurrence,
  type Workout,
  type WorkoutSkip,
  type WorkoutTemplate,
} from './entities.ts';
import { deleteWorkout } from './workouts.ts';

export const scheduleFormType = type({ scheduledFor: dateType, repeatRule: repeatRuleType.or('null') });
export type ScheduleValues = typeof scheduleFormType.infer;

/** A planned workout on one date. Those of a series are computed, not stored. */
export interface WorkoutOccurrence {
  readonly id: string;
  readonly plan: Workout;
  readonly date: string;
}

/** The rows of `selectPlannedWorkouts`, `selectStartedOccurrences` and `selectWorkoutSkips`. */
export interface ScheduleRecords {
  readonly plans: readonly Workout[];
  readonly startedOccurrences: readonly StartedOccurrence[];
  readonly skips: readonly WorkoutSkip[];
}

function buildOccurrence(plan: Workout, date: string): WorkoutOccurrence {
  return { id: `${date}:${plan.id}`, plan, date };
}

function isPending({ startedOccurrences, skips }: ScheduleRecords, plan: Workout, date: string): boolean {
  return (
    !startedOccurrences.some((started) => started.planId === plan.id && started.date === date) &&
    !skips.some((skip) => skip.parentId === plan.id && skip.date === date)
  );
}

function listPlanDates({ scheduledFor, repeatRule }: Workout, range: DateRange): readonly string[] {
  if (scheduledFor === null) return [];
  if (repeatRule !== null) return listOccurrenceDates(repeatRule, scheduledFor, range);
  return scheduledFor >= range.from && scheduledFor <= range.to ? [scheduledFor] : [];
}

/** The occurrences in `range` that were neither started nor skipped, by date. */
export function listWorkoutOccurrences(records: ScheduleRecords, range: DateRange): WorkoutOccurrence[] {
  return records.plans
    .flatMap((plan) => listPlanDates(plan, range).map((date) => buildOccurrence(plan, date)))
    .filter(({ plan, date }) => isPending(records, plan, date))
    .sort((left, right) => compareStrings(left.id, right.id));
}

function findNextDate(records: ScheduleRecords, plan: Workout, today: string): string | null {
  const { scheduledFor, repeatRule } = plan;
  if (scheduledFor === null || repeatRule === null) return scheduledFor;
  let date = findNextOccurrence(repeatRule, scheduledFor, addDays(today, -1));
  while (date && !isPending(records, plan, date)) date = findNextOccurrence(repeatRule, scheduledFor, date);
  return date;
}

/** Each plan's next occurrence, by date. A missed single workout stays; a series moves on. */
export function listNextOccurrences(records: ScheduleRecords, today: string): WorkoutOccurrence[] {
  return records.plans
    .flatMap((plan) => {
      const date = findNextDate(records, plan, today);
      return date ? buildOccurrence(plan, date) : [];
    })
    .sort((left, right) => compareStrings(left.id, right.id));
}

export function scheduleTemplate(
  context: CommandContext,
  { id, name }: Pick<WorkoutTemplate, 'id' | 'name'>,
  values: ScheduleValues,
): Operation[] {
  return [createRecord(context, workoutEntity, { ...values, name, templateId: id, status: 'planned' })];
}

/** Removes one date of a series, or the whole of a single planned workout. */
export function skipOccurrence(context: CommandContext, { id, plan, date }: WorkoutOccurrence): Operation[] {
  if (plan.repeatRule === null) return deleteWorkout(plan);
  return [createRecord(context, workoutSkipEntity, { date }, { parent: plan, id })];
}
