export type Fields = Readonly<Record<string, unknown>>;

/** Identifies a record whose entity is known from context. Every row and operation is one. */
export interface RecordRef {
  readonly spaceId: string;
  readonly id: string;
}

export interface RecordKey extends RecordRef {
  readonly entity: string;
}

export interface StoredRecord extends RecordKey {
  /** Immutable. Null for a top-level record. */
  readonly parentId: string | null;
  /** Null in a tombstone whose content was erased, or is withheld from a collaborator. */
  readonly fields: Fields | null;
  /** Last-write-wins stamp of each field edited since creation, in server epoch milliseconds. */
  readonly stamps: Readonly<Record<string, number>>;
  /** Null once that user has deleted their account. */
  readonly addedBy: string | null;
  /** Id of the transaction that deleted the record. Null while it is live. */
  readonly deletionMark: string | null;
  /** When the server received the delete, in epoch milliseconds. Null while the record is live. */
  readonly deletedAt: number | null;
}

export interface LiveRecord extends StoredRecord {
  readonly fields: Fields;
}

/** A tombstone that still has its content. */
export interface RestorableRecord extends StoredRecord {
  readonly fields: Fields;
  readonly deletedAt: number;
}

/** Synchronous access to the records that a transaction needs, tombstones included. */
export interface RecordReader {
  getRecord(key: RecordKey): StoredRecord | undefined;
  listChildren(parent: RecordRef, childEntity: string): StoredRecord[];
}

export function serializeKey({ spaceId, entity, id }: RecordKey): string {
  return `${spaceId}/${entity}/${id}`;
}

export function isLive(record: StoredRecord | undefined): record is LiveRecord {
  return record?.deletionMark === null;
}

export function isRestorable(record: StoredRecord): record is RestorableRecord {
  return record.deletedAt !== null && record.fields !== null;
}
