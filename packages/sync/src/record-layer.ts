import { RecordMap } from './record-map.ts';
import type { RecordKey, RecordReader, RecordRef, StoredRecord } from './record.ts';

/** A set of records that shadows those of an optional base, which it never modifies. */
export class RecordLayer implements RecordReader {
  private readonly base: RecordReader | undefined;
  private readonly records = new RecordMap<StoredRecord>();
  /** Keyed by the children's entity and their parent's id. */
  private readonly childrenByParent = new RecordMap<Map<string, StoredRecord>>();

  constructor(base?: RecordReader) {
    this.base = base;
  }

  putRecord(record: StoredRecord): void {
    this.records.set(record, record);
    if (record.parentId !== null) this.getSiblings(record, record.parentId).set(record.id, record);
  }

  /** Lets the base's version of `record` show again. */
  removeRecord(record: StoredRecord): void {
    this.records.delete(record);
    if (record.parentId !== null) this.getSiblings(record, record.parentId).delete(record.id);
  }

  putRecords(records: Iterable<StoredRecord>): void {
    for (const record of records) this.putRecord(record);
  }

  hasOwnRecord(key: RecordKey): boolean {
    return this.records.get(key) !== undefined;
  }

  listOwnRecords(): StoredRecord[] {
    return this.records.listValues();
  }

  getRecord(key: RecordKey): StoredRecord | undefined {
    return this.records.get(key) ?? this.base?.getRecord(key);
  }

  listChildren(parent: RecordRef, childEntity: string): StoredRecord[] {
    const baseChildren = this.base?.listChildren(parent, childEntity) ?? [];
    const ownChildren = this.childrenByParent.get({
      spaceId: parent.spaceId,
      entity: childEntity,
      id: parent.id,
    });
    if (!ownChildren) return baseChildren;
    return [...baseChildren.filter((child) => !ownChildren.has(child.id)), ...ownChildren.values()];
  }

  private getSiblings({ spaceId, entity }: RecordKey, parentId: string): Map<string, StoredRecord> {
    const key = { spaceId, entity, id: parentId };
    let siblings = this.childrenByParent.get(key);
    if (!siblings) {
      siblings = new Map();
      this.childrenByParent.set(key, siblings);
    }
    return siblings;
  }
}
