import { dequal } from 'dequal/lite';
import { compareStrings } from './collections.ts';
import { convertToRow, type Row } from './entity.ts';
import { LazyResult } from './lazy-result.ts';
import { createMatcher, type Query } from './query.ts';
import { RecordMap } from './record-map.ts';
import type { LiveRecord, RecordKey, RecordRef, StoredRecord } from './record.ts';

export interface QuerySource {
  getRecord(key: RecordKey): StoredRecord | undefined;
  /** Returns a superset of the records that match, or a promise if they must be loaded first. */
  findCandidates(query: Query): readonly StoredRecord[] | Promise<void>;
}

export function compareRows(left: RecordRef, right: RecordRef): number {
  return compareStrings(left.id, right.id) || compareStrings(left.spaceId, right.spaceId);
}

/** The rows of one query, maintained incrementally. */
export class QueryResult extends LazyResult<Row> {
  private readonly query: Query;
  private readonly source: QuerySource;
  private readonly isMatch: (record: StoredRecord) => record is LiveRecord;
  private rowsByKey: RecordMap<Row> | undefined;
  private sortedRows: Row[] | undefined;

  constructor(query: Query, source: QuerySource) {
    super();
    this.query = query;
    this.source = source;
    this.isMatch = createMatcher(query);
  }

  protected getComputedItems(): readonly Row[] | undefined {
    if (!this.rowsByKey) return undefined;
    this.sortedRows ??= this.rowsByKey.listValues().sort(compareRows);
    return this.sortedRows;
  }

  protected computeItems(): boolean | Promise<void> {
    const candidates = this.source.findCandidates(this.query);
    if ('then' in candidates) return candidates;
    const previous = this.rowsByKey;
    const next = new RecordMap<Row>();
    let hasChanged = false;
    for (const record of candidates) {
      if (!this.isMatch(record)) continue;
      const previousRow = previous?.get(record);
      const row = this.buildRow(record, previousRow);
      hasChanged ||= row !== previousRow;
      next.set(record, row);
    }
    if (!hasChanged && next.listValues().length === previous?.listValues().length) return false;
    this.rowsByKey = next;
    this.sortedRows = undefined;
    return true;
  }

  /** Recomputes the rows with `keys`. Returns whether any changed. */
  updateRows(keys: readonly RecordKey[]): boolean {
    if (!this.rowsByKey) return false;
    let hasChanged = false;
    for (const key of keys) {
      const record = this.source.getRecord(key);
      const previousRow = this.rowsByKey.get(key);
      const row = record && this.isMatch(record) ? this.buildRow(record, previousRow) : undefined;
      if (row === previousRow) continue;
      hasChanged = true;
      if (row) this.rowsByKey.set(key, row);
      else this.rowsByKey.delete(key);
    }
    if (hasChanged) this.sortedRows = undefined;
    return hasChanged;
  }

  private buildRow(record: LiveRecord, previousRow: Row | undefined): Row {
    const row = convertToRow(this.query.entity, record);
    return previousRow && dequal(previousRow, row) ? previousRow : row;
  }
}
