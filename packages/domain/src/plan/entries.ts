import { groupBy, type RecordRef } from '@all-one/sync';
import { sortByOrder } from '../common/index.ts';
import type { Deadline, PlanItem, PlanStep } from './entities.ts';

/** One line that can be ticked: an item, or one of its steps. The top-level fields are that line's own. */
export interface PlanEntry extends RecordRef {
  readonly title: string;
  readonly deadline: Deadline | null;
  /** Epoch milliseconds, or null while open. */
  readonly completedAt: number | null;
  readonly item: PlanItem;
  /** All the steps of `item`, in order. */
  readonly steps: readonly PlanStep[];
  /** Null when the entry is `item` itself. */
  readonly step: PlanStep | null;
}

export interface StepProgress {
  readonly doneCount: number;
  readonly stepCount: number;
  readonly percent: number;
}

export function isDone({ completedAt }: { completedAt: number | null }): boolean {
  return completedAt !== null;
}

function deriveCompletedAt(item: PlanItem, steps: readonly PlanStep[]): number | null {
  if (steps.length === 0) return item.completedAt;
  return steps.every(isDone) ? Math.max(...steps.map(({ completedAt }) => completedAt ?? 0)) : null;
}

export function buildItemEntry(item: PlanItem, steps: readonly PlanStep[]): PlanEntry {
  const { id, spaceId, title, deadline } = item;
  const completedAt = deriveCompletedAt(item, steps);
  return { id, spaceId, title, deadline, completedAt, item, steps: sortByOrder(steps), step: null };
}

/** `steps` must hold every step of each of `items`. */
export function buildItemEntries(items: readonly PlanItem[], steps: readonly PlanStep[]): PlanEntry[] {
  const stepsByItemId = groupBy(steps, ({ parentId }) => parentId);
  return items.map((item) => buildItemEntry(item, stepsByItemId.get(item.id) ?? []));
}

export function listStepEntries({ item, steps }: PlanEntry): PlanEntry[] {
  return steps.map((step) => {
    const { id, spaceId, title, deadline, completedAt } = step;
    return { id, spaceId, title, deadline, completedAt, item, steps, step };
  });
}

/** Null without steps. The percentage is the nearest one, but 100 only when every step is done. */
export function getStepProgress(steps: readonly Pick<PlanStep, 'completedAt'>[]): StepProgress | null {
  const stepCount = steps.length;
  if (stepCount === 0) return null;
  const doneCount = steps.filter(isDone).length;
  const maxPercent = doneCount === stepCount ? 100 : 99;
  return { doneCount, stepCount, percent: Math.min(maxPercent, Math.round((doneCount * 100) / stepCount)) };
}

/** Latest first. */
export function sortByCompletion(doneEntries: readonly PlanEntry[]): PlanEntry[] {
  return [...doneEntries].sort((left, right) => (right.completedAt ?? 0) - (left.completedAt ?? 0));
}
