import {
  compareStrings,
  readRows,
  selectAll,
  type DataStore,
  type LiveQuery,
  type Row,
  type Unsubscribe,
} from '@all-one/sync';
import { eventExceptionEntity } from '../calendar/entities.ts';
import { normalizeText, type NumberSeparators } from '../common/index.ts';
import { templateExerciseEntity, workoutExerciseEntity, type ExerciseEntry } from '../fitness/entities.ts';
import type { ModuleName } from '../modules/index.ts';
import {
  categoryEntity,
  transactionEntity,
  type Category,
  type MoneyTransaction,
} from '../money/entities.ts';
import { createSearchByTransaction } from '../money/search.ts';
import { listPartitions } from './partitions.ts';
import {
  defineKind,
  describeRecord,
  RECORD_KINDS,
  type DescribedRecord,
  type RecordDescription,
  type RecordKind,
} from './record-kinds.ts';

function describeExerciseNote({ name, note }: ExerciseEntry): RecordDescription | null {
  return note === '' ? null : { title: name, details: [note] };
}

export const SEARCH_KINDS: readonly RecordKind[] = [
  ...RECORD_KINDS,
  defineKind(
    'calendar',
    'Event',
    eventExceptionEntity,
    ({ isCancelled, title, place, notes, timing, date }) =>
      isCancelled
        ? null
        : { title: title ?? '', details: [place ?? '', notes ?? ''], date: timing?.startDate ?? date },
  ),
  defineKind('fitness', 'Template note', templateExerciseEntity, describeExerciseNote),
  defineKind('fitness', 'Workout note', workoutExerciseEntity, describeExerciseNote),
];

type RecordSearch = (query: string) => DescribedRecord[];

export interface SearchIndex {
  readonly segments: readonly { readonly module: ModuleName; readonly findRecords: RecordSearch }[];
  /** False while more records are loading. */
  readonly isComplete: boolean;
}

interface IndexingOptions {
  readonly modules: readonly ModuleName[];
  readonly today: string;
  readonly separators: NumberSeparators;
  readonly onChange: (index: SearchIndex) => void;
  readonly onError: (error: unknown) => void;
}

/** Those with no status, such as "Done", first; then the undated; then the newest. */
function compareRecords(
  { description: left }: DescribedRecord,
  { description: right }: DescribedRecord,
): number {
  return (
    Number(Boolean(left.status)) - Number(Boolean(right.status)) ||
    compareStrings(right.date ?? '~', left.date ?? '~')
  );
}

function createTextSearch(records: readonly DescribedRecord[]): RecordSearch {
  const texts = records.map(({ description: { title, details = [] } }) =>
    normalizeText([title, ...details].join(' ')),
  );
  return (query) => {
    const words = normalizeText(query).split(' ');
    return records.filter((_, index) => words.every((word) => texts[index]!.includes(word)));
  };
}

function createRecordSearch(
  kind: RecordKind,
  rows: readonly Row[],
  categories: readonly Category[],
  separators: NumberSeparators,
): RecordSearch {
  const records = rows.flatMap((row) => describeRecord(kind, row) ?? []).sort(compareRecords);
  if (kind.entity !== transactionEntity) return createTextSearch(records);
  return createSearchByTransaction(records, ({ row }) => row as MoneyTransaction, categories, separators);
}

/** Indexes one partition per event-loop task, so that input is never blocked for long, then follows changes. */
export function startIndexing(
  store: DataStore,
  { modules, today, separators, onChange, onError }: IndexingOptions,
): Unsubscribe {
  const segments = new Map<LiveQuery, { kind: RecordKind; module: ModuleName; findRecords: RecordSearch }>();
  const categories = store.query(selectAll(categoryEntity));
  const subscriptions = [categories.subscribe(reindexTransactions)];
  let isComplete = false;
  let isStopped = false;

  function publishIndex(): void {
    onChange({ segments: [...segments.values()], isComplete });
  }

  function indexPartition(kind: RecordKind, partition: LiveQuery): void {
    const findRecords = createRecordSearch(
      kind,
      partition.getSnapshot() ?? [],
      categories.getSnapshot() ?? [],
      separators,
    );
    segments.set(partition, { kind, module: kind.module, findRecords });
  }

  function reindexTransactions(): void {
    for (const [partition, { kind }] of segments)
      if (kind.entity === transactionEntity) indexPartition(kind, partition);
    publishIndex();
  }

  function followPartition(kind: RecordKind, partition: LiveQuery): void {
    subscriptions.push(
      partition.subscribe(() => {
        if (!segments.has(partition)) return;
        indexPartition(kind, partition);
        publishIndex();
      }),
    );
  }

  async function indexAllKinds(): Promise<void> {
    for (const kind of SEARCH_KINDS.filter(({ module }) => modules.includes(module))) {
      for (const query of listPartitions(kind.entity, today)) {
        const partition = store.query(query);
        followPartition(kind, partition);
        const rows = await readRows(store, query);
        if (rows.length > 0) await new Promise((resolve) => setTimeout(resolve, 0));
        if (isStopped) return;
        indexPartition(kind, partition);
      }
      publishIndex();
    }
    isComplete = true;
    publishIndex();
  }

  indexAllKinds().catch(onError);
  return () => {
    isStopped = true;
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}

/** The records of `module` that match every word of `query`. */
export function searchModule(
  { segments }: SearchIndex,
  module: ModuleName,
  query: string,
): DescribedRecord[] {
  if (normalizeText(query) === '') return [];
  const results = segments
    .filter((segment) => segment.module === module)
    .map(({ findRecords }) => findRecords(query));
  // Over tens of thousands of records, `flat` is many times slower.
  return ([] as DescribedRecord[]).concat(...results);
}
