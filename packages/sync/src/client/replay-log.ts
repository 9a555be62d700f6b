import { dequal } from 'dequal/lite';
import { RecordLayer } from '../record-layer.ts';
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

/** Stamps may differ, because a pending edit wins against any. */
function isAsPredicted(confirmed: StoredRecord | undefined, predicted: StoredRecord | undefined): boolean {
  return predicted !== undefined && dequal({ ...confirmed, stamps: predicted.stamps }, predicted);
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
   * Drops the transactions before `pendingIds` and returns the last version of each record that they wrote.
   * Returns undefined instead if a replay is needed: the rest read a record that now differs in `replica`.
   */
  dropSettled(
    pendingIds: readonly string[],
    changedKeys: readonly RecordKey[],
    replica: RecordReader,
  ): StoredRecord[] | undefined {
    const settledCount = this.entries.length - pendingIds.length;
    if (settledCount < 0) return undefined;
    const remaining = this.entries.slice(settledCount);
    if (!remaining.every(({ id, writtenRecords }, index) => writtenRecords && id === pendingIds[index]))
      return undefined;

    const settled = new RecordLayer();
    for (const { writtenRecords = [] } of this.entries.slice(0, settledCount))
      settled.putRecords(writtenRecords);
    const settledRecords = settled.listOwnRecords();
    const firstPosition = this.firstPosition + settledCount;
    const hasStaleRead = [...settledRecords, ...changedKeys].some(
      (key) =>
        this.isReadFrom(firstPosition, key) && !isAsPredicted(replica.getRecord(key), settled.getRecord(key)),
    );
    if (hasStaleRead) return undefined;

    this.entries = remaining;
    this.firstPosition = firstPosition;
    return settledRecords;
  }

  /** Whether the transaction at `position`, or a later one, may have read the record with `key`. */
  private isReadFrom(position: number, key: RecordKey): boolean {
    return [key, buildTableKey(key)].some(
      (readKey) => (this.lastReadPositions.get(readKey) ?? -1) >= position,
    );
  }
}
