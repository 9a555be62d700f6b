import { getOrInsert } from './collections.ts';
import {
  serializeKey,
  type RecordKey,
  type RecordReader,
  type RecordRef,
  type StoredRecord,
} from './record.ts';

/** A set of records that shadows those of an optional base, which it never modifies. */
export class RecordLayer implements RecordReader {
  private readonly base: RecordReader | undefined;
  private readonly recordsByKey = new Map<string, StoredRecord>();
  private readonly childrenByParent = new Map<string, Map<string, StoredRecord>>();

  constructor(base?: RecordReader) {
    this.base = base;
  }

  putRecord(record: StoredRecord): void {
    this.recordsByKey.set(serializeKey(record), record);
    if (record.parentId === null) return;
    this.getSiblings(record, record.parentId).set(record.id, record);
  }

  /** Lets the base's version of `record` show again. */
  removeRecord(record: StoredRecord): void {
    this.recordsByKey.delete(serializeKey(record));
    if (record.parentId !== null) this.getSiblings(record, record.parentId).delete(record.id);
  }

  putRecords(records: Iterable<StoredRecord>): void {
    for (const record of records) this.putRecord(record);
  }

  hasOwnRecord(key: RecordKey): boolean {
    return this.recordsByKey.size > 0 && this.recordsByKey.has(serializeKey(key));
  }

  listOwnRecords(): StoredRecord[] {
    return [...this.recordsByKey.values()];
  }

  getRecord(key: RecordKey): StoredRecord | undefined {
    return this.recordsByKey.get(serializeKey(key)) ?? this.base?.getRecord(key);
  }

  listChildren(parent: RecordRef, childEntity: string): StoredRecord[] {
    const baseChildren = this.base?.listChildren(parent, childEntity) ?? [];
    const ownChildren = this.childrenByParent.get(
      serializeKey({ spaceId: parent.spaceId, entity: childEntity, id: parent.id }),
    );
    if (!ownChildren) return baseChildren;
    return [...baseChildren.filter((child) => !ownChildren.has(child.id)), ...ownChildren.values()];
  }

  private getSiblings({ spaceId, entity }: RecordKey, parentId: string): Map<string, StoredRecord> {
    return getOrInsert(
      this.childrenByParent,
      serializeKey({ spaceId, entity, id: parentId }),
      () => new Map(),
    );
  }
}
