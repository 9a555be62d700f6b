import { dequal } from 'dequal/lite';
import { getParentKey } from './apply.ts';
import { compareStrings } from './collections.ts';
import { convertToRow, type Entity, type Row } from './entity.ts';
import { getSpaceOwnerId } from './ids.ts';
import { LazyResult } from './lazy-result.ts';
import { TOMBSTONE_RETENTION_MS } from './limits.ts';
import type { QuerySource } from './query-result.ts';
import { DELETED_AT_INDEX, formatTimeKey, selectByKeys, selectRange, type Query } from './query.ts';
import { isLive, isRestorable, type RestorableRecord, type StoredRecord } from './record.ts';

/** The root of a deletion. Pass `entity` and `row` to `restoreRecord` or `eraseRecord`. */
export interface DeletedRecord {
  readonly entity: Entity;
  readonly row: Row;
  /** Epoch milliseconds. */
  readonly deletedAt: number;
}

export interface DeletedQuery {
  readonly entities: readonly Entity[];
  readonly userId: string;
  readonly getTime: () => number;
}

/** The result of a `DeletedQuery`. A change to a parent can alter it too, so it is recomputed whole. */
export class DeletedQueryResult extends LazyResult<DeletedRecord> {
  private readonly query: DeletedQuery;
  private readonly source: QuerySource;
  private records: DeletedRecord[] | undefined;

  constructor(query: DeletedQuery, source: QuerySource) {
    super();
    this.query = query;
    this.source = source;
  }

  protected getComputedItems(): readonly DeletedRecord[] | undefined {
    return this.records;
  }

  protected computeItems(): boolean | Promise<unknown> {
    const loads: Promise<void>[] = [];
    const records = this.query.entities
      .flatMap((entity) => this.listDeletionRoots(entity, loads))
      .sort((left, right) => right.deletedAt - left.deletedAt || compareStrings(left.row.id, right.row.id));
    if (loads.length > 0) return Promise.all(loads);
    if (dequal(records, this.records)) return false;
    this.records = records;
    return true;
  }

  /** Returns no records, and adds to `loads`, if `query` needs pages that are not in memory. */
  private findLoaded(query: Query, loads: Promise<void>[]): readonly StoredRecord[] {
    const candidates = this.source.findCandidates(query);
    if (!('then' in candidates)) return candidates.filter(({ entity }) => entity === query.entity.name);
    loads.push(candidates);
    return [];
  }

  private listDeletionRoots(entity: Entity, loads: Promise<void>[]): DeletedRecord[] {
    if (entity.serverManaged) return [];
    const minDeletedAt = this.query.getTime() - TOMBSTONE_RETENTION_MS;
    const recentQuery = selectRange(entity, DELETED_AT_INDEX, { from: formatTimeKey(minDeletedAt) });
    const tombstones = this.findLoaded(recentQuery, loads)
      .filter(isRestorable)
      .filter(({ deletedAt }) => deletedAt >= minDeletedAt)
      .filter(({ spaceId }) => getSpaceOwnerId(spaceId) === this.query.userId);

    const parentIds = [...new Set(tombstones.flatMap(({ parentId }) => parentId ?? []))];
    if (entity.parent) this.findLoaded(selectByKeys(entity.parent, 'id', parentIds), loads);
    if (loads.length > 0) return [];

    return tombstones
      .filter((record) => this.isDeletionRoot(entity, record))
      .map((record) => ({ entity, row: convertToRow(entity, record), deletedAt: record.deletedAt }));
  }

  private isDeletionRoot(entity: Entity, record: RestorableRecord): boolean {
    const parentKey = getParentKey(entity, record);
    return !parentKey || isLive(this.source.getRecord(parentKey));
  }
}
