import { selectAll, selectRange, type Entity, type Query } from '@all-one/sync';
import { eventEntity } from '../calendar/entities.ts';
import { addDays, convertDateToUtcMs, type DateRange } from '../common/index.ts';
import { workoutEntity, workoutExerciseEntity } from '../fitness/entities.ts';
import { mealEntryEntity } from '../meals/entities.ts';
import { transactionEntity } from '../money/entities.ts';
import { getCompletionKey, planItemEntity, planStepEntity } from '../plan/entities.ts';

const PARTITION_DAY_COUNT = 180;
const BOUNDARY_COUNT = 22;

interface HistoryIndex {
  readonly index: string;
  /** Holds every row that `index` leaves out. */
  readonly complementIndex?: string;
  /** For an index whose keys are not dates. */
  readonly convertRange?: (range: Partial<DateRange>) => { from?: string; to?: string };
}

// The key of an open row sorts after every time, so the newest partition holds those too.
const COMPLETION_INDEX: HistoryIndex = {
  index: 'completion',
  convertRange: ({ from, to }) => ({
    from: from && getCompletionKey({ completedAt: convertDateToUtcMs(from) }),
    to: to && getCompletionKey({ completedAt: convertDateToUtcMs(addDays(to, 1)) - 1 }),
  }),
};

const HISTORY_INDEXES = new Map<Entity, HistoryIndex>([
  [planItemEntity, COMPLETION_INDEX],
  [planStepEntity, COMPLETION_INDEX],
  [eventEntity, { index: 'shortStartDate', complementIndex: 'longRunningStartDate' }],
  [transactionEntity, { index: 'date' }],
  [workoutEntity, { index: 'doneDate', complementIndex: 'openStatus' }],
  [mealEntryEntity, { index: 'date' }],
]);

/** Disjoint queries that cover every searchable row of `entity`, newest first, each small enough to load within a frame or two. */
export function listPartitions(entity: Entity, today: string): Query[] {
  if (entity === workoutExerciseEntity) return [selectRange(workoutExerciseEntity, 'hasNote', {})];
  const historyIndex = HISTORY_INDEXES.get(entity);
  if (!historyIndex) return [selectAll(entity)];
  const { index, complementIndex, convertRange } = historyIndex;
  const partitions = Array.from({ length: BOUNDARY_COUNT + 1 }, (_, position) => {
    const range = {
      from: position < BOUNDARY_COUNT ? addDays(today, -PARTITION_DAY_COUNT * (position + 1)) : undefined,
      to: position > 0 ? addDays(today, -PARTITION_DAY_COUNT * position - 1) : undefined,
    };
    return selectRange(entity, index, convertRange?.(range) ?? range);
  });
  return complementIndex ? [selectRange(entity, complementIndex, {}), ...partitions] : partitions;
}
