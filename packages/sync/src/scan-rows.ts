import { convertToRow, type Entity, type Row } from './entity.ts';
import { compareRows, type QuerySource } from './query-result.ts';
import { createMatcher, type Query } from './query.ts';
import type { StoredRecord } from './record.ts';

function* convertMatches(query: Query, records: readonly StoredRecord[]): Generator<Row> {
  const isMatch = createMatcher(query);
  for (const record of records) if (isMatch(record)) yield convertToRow(query.entity, record);
}

/** Implements `DataStore.scanRows`. Records are immutable, so a copy of the list is a snapshot. */
export async function scanRows<E extends Entity>(
  source: QuerySource,
  query: Query<E>,
): Promise<Iterable<Row<E>>> {
  const candidates = source.findCandidates(query);
  if ('then' in candidates) return candidates.then(() => scanRows(source, query));
  return convertMatches(query, candidates.slice().sort(compareRows)) as Iterable<Row<E>>;
}
