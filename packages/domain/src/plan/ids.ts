const OCCURRENCE_ID_PATTERN = /^repeat:(.+):(\d+)$/;

/**
 * Derived from `itemId` alone, so two offline devices create the same record even when they tick on
 * different days. The prefix keeps occurrences out of the replica pages of finished one-off items.
 */
export function getNextOccurrenceId(itemId: string): string {
  const [, seriesId = itemId, sequenceNumber = '0'] = OCCURRENCE_ID_PATTERN.exec(itemId) ?? [];
  return `repeat:${seriesId}:${String(Number(sequenceNumber) + 1).padStart(5, '0')}`;
}

/** The id of a repeating item's first occurrence. For any other item, its own id. */
export function getSeriesId(itemId: string): string {
  return OCCURRENCE_ID_PATTERN.exec(itemId)?.[1] ?? itemId;
}

/** Starts with `itemId`, which keeps an item's steps together in the replica's pages. */
export function buildStepId(itemId: string, stepKey: string): string {
  return `${itemId}~${stepKey}`;
}

/** The part of a step's id that is the same in every occurrence of its item. */
export function getStepKey(itemId: string, stepId: string): string {
  return stepId.replace(buildStepId(itemId, ''), '');
}
