import {
  MAX_RECORDS_PER_RESPONSE,
  MAX_RESPONSE_CONTENT_BYTES,
  SPACE_ID_PATTERN,
  type SyncConflictCode,
  type SyncRequest,
} from '@all-one/sync';
import { sql } from 'kysely';
import type { Database } from '../db/database.ts';
import { PREPARED } from '../db/prepared-statements.ts';
import { createNoProfileError, HttpError } from '../http/http-error.ts';

interface SpaceChanges {
  readonly id: string;
  readonly cursor: number;
  readonly spaceVersion: number;
  readonly epoch: string;
  readonly recordCount: number;
  readonly contentBytes: number;
  /** Comma-separated `WireRecord` objects. */
  readonly recordsJson: string | null;
}

/** Returns the database's epoch, or throws a 409 if the device's cursors come from another history. */
function requireSameEpoch(spaces: readonly SpaceChanges[], deviceEpoch: SyncRequest['epoch']): string {
  const epoch = spaces[0]?.epoch;
  if (!epoch) throw createNoProfileError();
  // A cursor ahead of its space reveals a restore after which no new epoch was set.
  const isDeviceAhead = spaces.some(({ cursor, spaceVersion }) => cursor > spaceVersion);
  if ((deviceEpoch ?? epoch) !== epoch || isDeviceAhead)
    throw new HttpError(
      409,
      'EPOCH_CHANGED' satisfies SyncConflictCode,
      'Database was restored from a backup',
    );
  return epoch;
}

/**
 * Returns one page of the changes past `cursors`, as the JSON text of `SyncResponse['spaces']`:
 * parsing the records only to serialise them again would double the cost of a first sync.
 */
export async function pullChanges(
  database: Database,
  userId: string,
  { cursors, epoch: deviceEpoch }: SyncRequest,
): Promise<{ epoch: string; spacesJson: string; hasMore: boolean }> {
  const validCursors = Object.fromEntries(
    Object.entries(cursors).filter(([spaceId]) => SPACE_ID_PATTERN.test(spaceId)),
  );
  // One statement, so that membership (the only read-access check) and records share a snapshot.
  const { rows } = await sql<SpaceChanges>`${PREPARED}
    with accessible as (
      select space_id, spaces.version as space_version, owner_id = user_id as is_owner,
        coalesce((${JSON.stringify(validCursors)}::jsonb ->> space_id)::bigint, 0) as cursor
      from members join spaces on spaces.id = space_id
      where user_id = ${userId}
    ),
    candidates as (
      select changed.*, is_owner
      from accessible cross join lateral (
        select * from records
        where space_id = accessible.space_id and version > cursor
        order by version limit ${sql.lit(MAX_RECORDS_PER_RESPONSE)}
      ) as changed
      order by accessible.space_id, version limit ${sql.lit(MAX_RECORDS_PER_RESPONSE)}
    ),
    page as (
      select * from (
        select *, sum(content_bytes) over (order by space_id, version) - content_bytes as preceding_bytes
        from candidates
      ) as measured
      where preceding_bytes < ${sql.lit(MAX_RESPONSE_CONTENT_BYTES)}
    )
    select
      space_id as id,
      min(space_version) as "spaceVersion",
      (select id from sync_epoch) as epoch,
      coalesce(sum(content_bytes), 0) as "contentBytes",
      coalesce(max(version), min(cursor)) as cursor,
      count(version) as "recordCount",
      string_agg(row_to_json(wire)::text, ',') filter (where version is not null) as "recordsJson"
    from accessible left join page using (space_id, is_owner)
    cross join lateral (
      select entity, page.id, parent_id as "parentId", stamps, added_by as "addedBy", deletion_mark as "deletionMark",
        deleted_at as "deletedAt", case when deletion_mark is null or is_owner then fields end as fields
    ) as wire
    group by space_id
  `.execute(database);

  const epoch = requireSameEpoch(rows, deviceEpoch);
  const spaces = rows.map(
    ({ id, cursor, recordsJson }) =>
      `{"id":${JSON.stringify(id)},"cursor":${cursor},"records":[${recordsJson ?? ''}]}`,
  );
  const recordCount = rows.reduce((total, row) => total + row.recordCount, 0);
  const contentBytes = rows.reduce((total, row) => total + row.contentBytes, 0);
  const hasMore = recordCount === MAX_RECORDS_PER_RESPONSE || contentBytes >= MAX_RESPONSE_CONTENT_BYTES;
  return { epoch, spacesJson: `[${spaces.join(',')}]`, hasMore };
}
