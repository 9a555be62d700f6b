import { createRecord, deleteRecord, editRecord, type CommandContext, type Operation } from '@all-one/sync';
import { generateOrderAfter } from '../common/index.ts';
import { storeCompletion, type UndoableChange } from './completion.ts';
import { hasDeadlinePassed, type WallClock } from './deadlines.ts';
import { planItemEntity, planStepEntity, type Deadline, type PlanStep } from './entities.ts';
import { buildItemEntry, type PlanEntry } from './entries.ts';
import { buildStepId } from './ids.ts';

/** Finishing a repeating item takes two operations a step, in one transaction. */
export const MAX_STEP_COUNT = 300;

/** A new step reopens a finished item. */
export function addStep(
  context: CommandContext,
  parent: PlanEntry,
  fields: Pick<PlanStep, 'title' | 'deadline'>,
  today: string,
): Operation[] {
  const { item, steps } = parent;
  return [
    createRecord(
      context,
      planStepEntity,
      { ...fields, order: generateOrderAfter(steps) },
      { parent: item, id: buildStepId(item.id, context.generateId()) },
    ),
    ...storeCompletion(context, { ...parent, completedAt: null }, today),
  ];
}

/** Deleting the only open step finishes an item whose other steps are done. */
export function deleteEntry(
  context: CommandContext,
  { item, steps, step }: PlanEntry,
  today: string,
): Operation[] {
  if (!step) return [deleteRecord(planItemEntity, item)];
  const otherSteps = steps.filter(({ id }) => id !== step.id);
  return [
    deleteRecord(planStepEntity, step),
    ...storeCompletion(context, buildItemEntry(item, otherSteps), today),
  ];
}

function setDeadline(entry: PlanEntry, deadline: Deadline | null): Operation {
  return editRecord(entry.step ? planStepEntity : planItemEntity, entry, { deadline });
}

/** Keeps the time, unless it has passed today and would leave the entry overdue. */
function moveDeadline(deadline: Deadline | null, date: string, now: WallClock): Deadline {
  const moved = { date, time: deadline?.time ?? null };
  return date === now.date && hasDeadlinePassed(moved, now) ? { date, time: null } : moved;
}

/** Moves each of `entries` to `date`, or removes its deadline when `date` is null. */
export function rescheduleEntries(
  entries: readonly PlanEntry[],
  date: string | null,
  now: WallClock,
): UndoableChange {
  return {
    operations: entries.map((entry) =>
      setDeadline(entry, date === null ? null : moveDeadline(entry.deadline, date, now)),
    ),
    undoOperations: entries.map((entry) => setDeadline(entry, entry.deadline)),
  };
}
