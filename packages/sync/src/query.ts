import type { Entity, IndexNameOf } from './entity.ts';
import {
  isLive,
  isRestorable,
  type Fields,
  type LiveRecord,
  type RecordRef,
  type StoredRecord,
} from './record.ts';

/** Matches index keys that are among `keys`, or from `from` to `to` inclusive. */
export type KeyFilter =
  | { readonly index: string; readonly keys: readonly string[] }
  | { readonly index: string; readonly from: string; readonly to: string };

/** Selects live records of one entity, in every accessible space unless `spaceId` is given. */
export interface Query<E extends Entity = Entity> {
  readonly entity: E;
  readonly spaceId?: string;
  readonly filter?: KeyFilter;
}

/** Indexes that every entity has. They cover tombstones too. */
export const BUILT_IN_INDEXES = ['id', 'parentId'] as const;

/** The index of tombstones that still have their content, by `formatTimeKey` of their deletion time. */
export const DELETED_AT_INDEX = 'deletedAt';

export function formatTimeKey(epochMs: number): string {
  return String(Math.max(0, Math.floor(epochMs))).padStart(16, '0');
}

type QueryIndexName<E extends Entity> = IndexNameOf<E> | (typeof BUILT_IN_INDEXES)[number];

export function selectAll<E extends Entity>(entity: E, spaceId?: string): Query<E> {
  return { entity, spaceId };
}

export function selectByKeys<E extends Entity>(
  entity: E,
  index: QueryIndexName<E>,
  keys: readonly string[],
  spaceId?: string,
): Query<E> {
  return { entity, spaceId, filter: { index, keys } };
}

/** Both bounds are inclusive, and an omitted one is open. */
export function selectRange<E extends Entity>(
  entity: E,
  index: QueryIndexName<E>,
  { from = '', to = '\uFFFF' }: { readonly from?: string; readonly to?: string },
  spaceId?: string,
): Query<E> {
  return { entity, spaceId, filter: { index, from, to } };
}

export function selectById<E extends Entity>(entity: E, ref: RecordRef): Query<E> {
  return selectByKeys(entity, 'id', [ref.id], ref.spaceId);
}

export function selectChildren<E extends Entity>(entity: E, parent: RecordRef): Query<E> {
  return selectByKeys(entity, 'parentId', [parent.id], parent.spaceId);
}

/** Copies `fields` only if a default is missing, as in a record from before that field existed. */
function applyDefaults({ defaults }: Entity, fields: Fields): Fields {
  for (const name in defaults) if (!(name in fields)) return { ...defaults, ...fields };
  return fields;
}

export function getIndexKey(entity: Entity | undefined, index: string, record: StoredRecord): string | null {
  if (index === 'id' || index === 'parentId') return record[index];
  if (index === DELETED_AT_INDEX) return isRestorable(record) ? formatTimeKey(record.deletedAt) : null;
  if (!entity || !isLive(record)) return null;
  return entity.indexes[index]?.(applyDefaults(entity, record.fields)) ?? null;
}

export function createMatcher({
  entity,
  spaceId,
  filter,
}: Query): (record: StoredRecord) => record is LiveRecord {
  const keySet = new Set(filter && 'keys' in filter ? filter.keys : []);
  return (record): record is LiveRecord => {
    if (!isLive(record) || record.entity !== entity.name) return false;
    if (spaceId !== undefined && record.spaceId !== spaceId) return false;
    if (!filter) return true;
    const key = getIndexKey(entity, filter.index, record);
    if (key === null) return false;
    return 'keys' in filter ? keySet.has(key) : key >= filter.from && key <= filter.to;
  };
}
