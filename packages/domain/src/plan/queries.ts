import { selectByKeys, selectRange, type Query } from '@all-one/sync';
import {
  getCompletionKey,
  planItemEntity,
  planStepEntity,
  type PlanItem,
  type PlanStep,
} from './entities.ts';
import { listStepEntries, type PlanEntry } from './entries.ts';

/**
 * Selects entries by when they were completed, in epoch milliseconds and inclusive. Null stands for
 * "not yet", which is later than every time: `{ from: time, to: null }` is all that is open or was
 * done since `time`.
 */
export interface CompletionRange {
  readonly from: number | null;
  readonly to: number | null;
}

export const OPEN_RANGE: CompletionRange = { from: null, to: null };

function getKeyRange({ from, to }: CompletionRange): { from: string; to: string } {
  return { from: getCompletionKey({ completedAt: from }), to: getCompletionKey({ completedAt: to }) };
}

export function isInCompletionRange({ completedAt }: PlanEntry, { from, to }: CompletionRange): boolean {
  const time = completedAt ?? Infinity;
  return time >= (from ?? Infinity) && time <= (to ?? Infinity);
}

export function selectItemsInRange(range: CompletionRange): Query<typeof planItemEntity> {
  return selectRange(planItemEntity, 'completion', getKeyRange(range));
}

export function selectStepsInRange(range: CompletionRange): Query<typeof planStepEntity> {
  return selectRange(planStepEntity, 'completion', getKeyRange(range));
}

/**
 * Selects the rest of what `buildItemEntries` needs after the two range queries: the parents of
 * `steps` that are not among `items`, and all the steps of both sets of items.
 */
export function selectRelatedRecords(
  items: readonly PlanItem[],
  steps: readonly PlanStep[],
): { otherItems: Query<typeof planItemEntity>; allSteps: Query<typeof planStepEntity> } {
  const itemIds = new Set(items.map(({ id }) => id));
  const parentIds = new Set(steps.flatMap(({ parentId }) => parentId ?? []));
  const otherItemIds = [...parentIds].filter((id) => !itemIds.has(id));
  return {
    otherItems: selectByKeys(planItemEntity, 'id', otherItemIds),
    allSteps: selectByKeys(planStepEntity, 'parentId', [...itemIds, ...otherItemIds]),
  };
}

/** Adds an entry for each step in `range` that has a deadline of its own. */
export function includeDatedSteps(itemEntries: readonly PlanEntry[], range: CompletionRange): PlanEntry[] {
  return itemEntries.flatMap((entry) => [
    entry,
    ...listStepEntries(entry).filter((step) => step.deadline && isInCompletionRange(step, range)),
  ]);
}
