import { editRecord, type CommandContext, type Operation } from '@all-one/sync';
import { planItemEntity, planStepEntity, type PlanStep } from './entities.ts';
import { buildItemEntry, isDone, type PlanEntry } from './entries.ts';
import { createNextOccurrence, deleteNextOccurrence, findNextRepeat } from './repeats.ts';

export interface UndoableChange {
  readonly operations: readonly Operation[];
  readonly undoOperations: readonly Operation[];
}

export interface CompletionChange extends UndoableChange {
  /** The deadline of the occurrence that the change creates, if any. */
  readonly nextDate: string | null;
}

function isReopening(entry: PlanEntry): boolean {
  return !isDone(entry) && entry.item.repeat !== null;
}

/** Writes `entry`'s derived state to its item if that differs, which creates or deletes the next occurrence. */
export function storeCompletion(context: CommandContext, entry: PlanEntry, today: string): Operation[] {
  const { item, completedAt } = entry;
  const isStored = isDone(entry) ? isDone(item) && !item.isReopened : !isDone(item);
  if (isStored) return [];
  const isReopened = isReopening(entry);
  return [
    editRecord(planItemEntity, item, { completedAt, ...(isReopened !== item.isReopened && { isReopened }) }),
    ...(isDone(entry) ? createNextOccurrence(context, entry, today) : deleteNextOccurrence(item)),
  ];
}

function storeStepCompletion(step: PlanStep, completedAt: number | null): Operation {
  return editRecord(planStepEntity, step, { completedAt });
}

/** Ticks or unticks `entry`. For an item that is all of its steps; for the last open step, its item too. */
export function toggleEntry(context: CommandContext, entry: PlanEntry, today: string): CompletionChange {
  const { item, steps, step } = entry;
  const completedAt = isDone(entry) ? null : context.getTime();
  const toggledSteps = step ? [step] : steps.filter((candidate) => isDone(candidate) === isDone(entry));
  const newSteps = steps.map((current) =>
    toggledSteps.includes(current) ? { ...current, completedAt } : current,
  );

  const after = { ...buildItemEntry({ ...item, completedAt }, newSteps), item };
  const itemAfter = { ...item, completedAt: after.completedAt, isReopened: isReopening(after) };
  const afterUndo = { ...buildItemEntry(item, steps), item: itemAfter };
  return {
    operations: [
      ...toggledSteps.map((toggled) => storeStepCompletion(toggled, completedAt)),
      ...storeCompletion(context, after, today),
    ],
    undoOperations: [
      ...toggledSteps.map((toggled) => storeStepCompletion(toggled, toggled.completedAt)),
      ...storeCompletion(context, afterUndo, today),
    ],
    nextDate: isDone(after) ? (findNextRepeat(item, today)?.date ?? null) : null,
  };
}
