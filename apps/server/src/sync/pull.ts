import { MAX_RECORDS_PER_RESPONSE, SPACE_ID_PATTERN, type SyncRequest } from '@all-one/sync';
import { sql } from 'kysely';
import type { Database } from '../db/database.ts';

interface SpaceChanges {
  readonly id: string;
  readonly cursor: number;
  readonly recordCount: number;
  /** Comma-separated `WireRecord` objects. */
  readonly recordsJson: string | null;
}

/**
 * Returns one page of the changes past `cursors`, as the JSON text of `SyncResponse['spaces']`:
 * parsing the records only to serialise them again would double the cost of a first sync.
 */
export async function pullChanges(
  database: Database,
  userId: string,
  cursors: SyncRequest['cursors'],
): Promise<{ spacesJson: string; hasMore: boolean }> {
  const validCursors = Object.fromEntries(
    Object.entries(cursors).filter(([spaceId]) => SPACE_ID_PATTERN.test(spaceId)),
  );
  // One statement, so that membership (the only read-access check) and records share a snapshot.
  const { rows } = await sql<SpaceChanges>`
    with accessible as (
      select space_id, owner_id = user_id as is_owner, coalesce((${JSON.stringify(validCursors)}::jsonb ->> space_id)::bigint, 0) as cursor
      from members join spaces on spaces.id = space_id
      where user_id = ${userId}
    ),
    page as (
      select changed.*, is_owner
      from accessible cross join lateral (
        select * from records
        where space_id = accessible.space_id and version > cursor
        order by version limit ${sql.lit(MAX_RECORDS_PER_RESPONSE)}
      ) as changed
      order by accessible.space_id, version limit ${sql.lit(MAX_RECORDS_PER_RESPONSE)}
    )
    select
      space_id as id,
      coalesce(max(version), min(cursor)) as cursor,
      count(version) as "recordCount",
      string_agg(row_to_json(wire)::text, ',') filter (where version is not null) as "recordsJson"
    from accessible left join page using (space_id, is_owner)
    cross join lateral (
      select entity, page.id, parent_id as "parentId", stamps, added_by as "addedBy", deletion_mark as "deletionMark",
        case when deletion_mark is null or is_owner then fields end as fields
    ) as wire
    group by space_id
  `.execute(database);

  const spaces = rows.map(
    ({ id, cursor, recordsJson }) =>
      `{"id":${JSON.stringify(id)},"cursor":${cursor},"records":[${recordsJson ?? ''}]}`,
  );
  const recordCount = rows.reduce((total, row) => total + row.recordCount, 0);
  return { spacesJson: `[${spaces.join(',')}]`, hasMore: recordCount === MAX_RECORDS_PER_RESPONSE };
}
