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
    const parentKey = serializeKey({ spaceId: record.spaceId, entity: record.entity, id: record.parentId });
    getOrInsert(this.childrenByParent, parentKey, () => new Map()).set(record.id, record);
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
}
