import { RecordMap } from '../record-map.ts';
import type { RecordKey, RecordReader, StoredRecord } from '../record.ts';

interface LogEntry {
  readonly id: string;
  /** Undefined if the transaction did not apply. */
  writtenRecords?: readonly StoredRecord[];
}

/** Stands for every record of an entity in a space. No record has an empty id. */
function buildTableKey({ spaceId, entity }: Omit<RecordKey, 'id'>): RecordKey {
  return { spaceId, entity, id: '' };
}

/**
 * What each pending transaction read and wrote. Without it, each response to a long queue would
 * replay the rest of the queue.
 */
export class ReplayLog {
  private entries: LogEntry[] = [];
  /** The position of `entries[0]` among all the transactions ever logged. */
  private firstPosition = 0;
  private readonly lastReadPositions = new RecordMap<number>();

  /** Logs a transaction. `apply` must read only through the reader that it is given. */
  logTransaction(
    id: string,
    reader: RecordReader,
    apply: (reader: RecordReader) => StoredRecord[],
  ): StoredRecord[] {
    const position = this.firstPosition + this.entries.length;
    const entry: LogEntry = { id };
    this.entries.push(entry);
    const records = apply({
      getRecord: (key) => {
        this.lastReadPositions.set(key, position);
        return reader.getRecord(key);
      },
      listChildren: (parent, entity) => {
        this.lastReadPositions.set(buildTableKey({ spaceId: parent.spaceId, entity }), position);
        return reader.listChildren(parent, entity);
      },
    });
    entry.writtenRecords = records;
    return records;
  }

  /**
   * Drops the transactions before `pendingIds` and returns what they wrote. Returns undefined instead
   * if a replay is needed: the rest may depend on the dropped ones or on `changedKeys`.
   */
  dropSettled(pendingIds: readonly string[], changedKeys: readonly RecordKey[]): StoredRecord[] | undefined {
    const settledCount = this.entries.length - pendingIds.length;
    if (settledCount < 0) return undefined;
    const remaining = this.entries.slice(settledCount);
    if (!remaining.every(({ id, writtenRecords }, index) => writtenRecords && id === pendingIds[index]))
      return undefined;

    const firstPosition = this.firstPosition + settledCount;
    const isReadByRemaining = (key: RecordKey): boolean =>
      (this.lastReadPositions.get(key) ?? -1) >= firstPosition;
    const settledRecords = this.entries
      .slice(0, settledCount)
      .flatMap(({ writtenRecords }) => writtenRecords ?? []);
    const hasDependency = [...settledRecords, ...changedKeys].some(
      (key) => isReadByRemaining(key) || isReadByRemaining(buildTableKey(key)),
    );
    if (hasDependency) return undefined;

    this.entries = remaining;
    this.firstPosition = firstPosition;
    return settledRecords;
  }
}
