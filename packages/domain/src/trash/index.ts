import {
  eraseRecord,
  restoreRecord,
  splitIntoChunks,
  type DeletedRecord,
  type Operation,
} from '@all-one/sync';
import { formatCount } from '../common/index.ts';
import {
  exerciseEntity,
  templateExerciseEntity,
  workoutExerciseEntity,
  workoutSetEntity,
  type Exercise,
} from '../fitness/entities.ts';
import { listAliasIds } from '../fitness/exercises.ts';
import {
  defineKind,
  describeByName,
  describeRecord,
  RECORD_KINDS,
  type DescribedRecord,
} from '../search/record-kinds.ts';

const ERASURES_PER_TRANSACTION = 200;

const TRASH_KINDS = [
  ...RECORD_KINDS,
  defineKind('fitness', 'Exercise in a workout', workoutExerciseEntity, describeByName),
  defineKind('fitness', 'Exercise in a template', templateExerciseEntity, describeByName),
  // Finishing a workout deletes its incomplete sets without the user asking.
  defineKind('fitness', 'Set', workoutSetEntity, ({ isCompleted, reps, weight, distance }) => {
    const measure = weight ?? distance;
    const figures = [measure && `${measure.value} ${measure.unit}`, reps && formatCount(reps, 'rep')];
    return isCompleted ? { title: figures.filter(Boolean).join(' × ') } : null;
  }),
];

export interface TrashEntry extends DescribedRecord {
  /** Epoch milliseconds. */
  readonly deletedAt: number;
}

/** Leaves out the records that mean nothing to the user. */
export function listTrashEntries(deletedRecords: readonly DeletedRecord[]): TrashEntry[] {
  return deletedRecords.flatMap(({ entity, row, deletedAt }) => {
    const kind = TRASH_KINDS.find((candidate) => candidate.entity === entity);
    const record = kind && describeRecord(kind, row);
    return record ? { ...record, deletedAt } : [];
  });
}

export function restoreEntry(
  { kind: { entity }, row }: TrashEntry,
  deletedRecords: readonly DeletedRecord[],
): Operation[] {
  if (entity !== exerciseEntity) return [restoreRecord(entity, row)];
  // The exercises that were merged into it were deleted with it, but are not its children.
  const exercises = deletedRecords
    .filter((record) => record.entity === entity)
    .map((record) => record.row as Exercise);
  return listAliasIds(exercises, [row.id]).map((id) => restoreRecord(entity, { spaceId: row.spaceId, id }));
}

/** Returns the transactions that erase `deletedRecords`, listed or not, for good. */
export function emptyTrash(deletedRecords: readonly DeletedRecord[]): Operation[][] {
  return splitIntoChunks(
    deletedRecords.map(({ entity, row }) => eraseRecord(entity, row)),
    ERASURES_PER_TRANSACTION,
  );
}
