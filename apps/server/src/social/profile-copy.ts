import type { Profile } from '@all-one/domain/social';
import {
  generateId,
  getSpaceRoot,
  type Entity,
  type FieldsOf,
  type RecordKey,
  type StoredRecord,
} from '@all-one/sync';

// `friendship` and `member` records are read-only copies of a public profile, keyed by its user id.

export function buildProfileCopy<E extends Entity>(
  entity: E,
  spaceId: string,
  { id, displayName, handle }: Profile,
  fields: Omit<FieldsOf<E>, keyof Profile>,
): StoredRecord {
  return {
    ...buildErasedCopy({ spaceId, entity: entity.name, id }),
    fields: { ...fields, displayName, handle },
    deletionMark: null,
    deletedAt: null,
  };
}

/** A tombstone that keeps no name. */
export function buildErasedCopy({ spaceId, entity, id }: RecordKey): StoredRecord {
  return {
    spaceId,
    entity,
    id,
    parentId: getSpaceRoot(spaceId)?.id ?? null,
    fields: null,
    stamps: {},
    addedBy: null,
    deletionMark: generateId(),
    // With no content there is nothing to restore or expire, so it need not reveal a time.
    deletedAt: 0,
  };
}
