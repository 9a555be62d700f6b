import { createRecord, deleteRecord, editRecord, type CommandContext, type Operation } from '@all-one/sync';
import { addDays, countDaysBetween, formatCount } from '../common/index.ts';
import {
  buildRule,
  describeRule,
  findNextOccurrence,
  FREQUENCY_NAMES,
  parseRule,
} from '../recurrence/index.ts';
import { planItemEntity, planStepEntity, type PlanItem, type PlanRepeat } from './entities.ts';
import type { PlanEntry } from './entries.ts';
import { buildStepId, getNextOccurrenceId, getStepKey } from './ids.ts';

interface NextRepeat {
  readonly date: string;
  readonly repeat: PlanRepeat;
}

/** Skips the occurrences that were missed, but not today's. */
function findNextOnSchedule(repeat: PlanRepeat, dueDate: string, today: string): NextRepeat | null {
  const date = findNextOccurrence(
    repeat.rule,
    repeat.startDate,
    dueDate < today ? addDays(today, -1) : dueDate,
  );
  return date === null ? null : { date, repeat };
}

/** Only the rule's interval and end apply. It restarts each time, so COUNT is what remains. */
function findNextFromCompletion(repeat: PlanRepeat, today: string): NextRepeat | null {
  const options = parseRule(repeat.rule);
  if (!options) return null;
  const { frequency, interval, endDate, count } = options;
  const date = findNextOccurrence(buildRule({ frequency, interval, endDate, count }), today, today);
  const rule = buildRule({ frequency, interval, endDate, count: count && count - 1 });
  return date === null ? null : { date, repeat: { ...repeat, rule, startDate: date } };
}

/** When `item` is next due if it is finished on `today`. Null when it does not repeat again. */
export function findNextRepeat({ repeat, deadline }: PlanItem, today: string): NextRepeat | null {
  if (!repeat) return null;
  return repeat.anchor === 'schedule'
    ? findNextOnSchedule(repeat, deadline?.date ?? today, today)
    : findNextFromCompletion(repeat, today);
}

/** Steps come back open, with their deadlines moved as far as the item's. */
export function createNextOccurrence(
  context: CommandContext,
  { item, steps, completedAt }: PlanEntry,
  today: string,
): Operation[] {
  const next = findNextRepeat(item, today);
  if (!next) return [];
  const { type, title, notes, priority } = item;
  const deadline = { date: next.date, time: item.deadline?.time ?? null };
  const nextItem = createRecord(
    context,
    planItemEntity,
    { type, title, notes, priority, deadline, repeat: next.repeat },
    { id: getNextOccurrenceId(item.id) },
  );
  const dayOffset = countDaysBetween(item.deadline?.date ?? today, next.date);
  const nextSteps = steps.map((step) =>
    createRecord(
      context,
      planStepEntity,
      {
        title: step.title,
        notes: step.notes,
        order: step.order,
        deadline: step.deadline && { ...step.deadline, date: addDays(step.deadline.date, dayOffset) },
      },
      { parent: nextItem, id: buildStepId(nextItem.id, getStepKey(item.id, step.id)) },
    ),
  );
  // An edit, so that of two concurrent ticks the same one wins here as in `item.completedAt`.
  return [nextItem, editRecord(planItemEntity, nextItem, { previousCompletedAt: completedAt }), ...nextSteps];
}

/** Keeps an occurrence that has since been finished or reworded, or that another device's tick brought. */
export function deleteNextOccurrence({
  id,
  spaceId,
  title,
  notes,
  repeat,
  completedAt,
}: PlanItem): Operation[] {
  if (!repeat) return [];
  const condition = { completedAt: null, title, notes, previousCompletedAt: completedAt };
  // Not purged: the user may have added steps to it.
  return [deleteRecord(planItemEntity, { spaceId, id: getNextOccurrenceId(id) }, { condition })];
}

/** "Weekly on Monday" or "3 days after it's done". */
export function describeRepeat(
  { rule, startDate, anchor }: PlanRepeat,
  formatDate: (date: string) => string,
): string {
  const options = parseRule(rule);
  if (anchor === 'schedule' || !options) return describeRule(rule, startDate, formatDate);
  return `${formatCount(options.interval, FREQUENCY_NAMES[options.frequency].unit)} after it's done`;
}

/** "Weekly" or "Every 3 days", for a row. */
export function summarizeRepeat({ rule }: PlanRepeat): string {
  const { frequency = 'daily', interval = 1 } = parseRule(rule) ?? {};
  const { label, unit } = FREQUENCY_NAMES[frequency];
  return interval === 1 ? label : `Every ${formatCount(interval, unit)}`;
}
