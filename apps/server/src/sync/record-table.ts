import { RecordMap, type RecordKey, type SpaceUsage, type StoredRecord } from '@all-one/sync';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../db/database.ts';
import { bindTextArray, PREPARED } from '../db/prepared-statements.ts';
import type { Tables } from '../db/tables.ts';

export interface VersionedRecord extends StoredRecord {
  readonly version: number;
}

export interface SpaceState extends SpaceUsage {
  readonly id: string;
  readonly version: number;
}

export function selectRecords(database: Database): SelectQueryBuilder<Tables, 'records', StoredRecord> {
  return database
    .selectFrom('records')
    .select([
      'space_id as spaceId',
      'entity',
      'id',
      'parent_id as parentId',
      'fields',
      'stamps',
      'added_by as addedBy',
      'deletion_mark as deletionMark',
      'deleted_at as deletedAt',
    ]);
}

function removeDuplicates(keys: readonly RecordKey[]): RecordKey[] {
  const distinctKeys = new RecordMap<RecordKey>();
  for (const key of keys) distinctKeys.set(key, key);
  return distinctKeys.listValues();
}

const KEY_CONDITIONS = {
  id: sql<boolean>`space_id = key_space_id and entity = key_entity and id = key_id`,
  // The collation selects `records_parent_idx`.
  parentId: sql<boolean>`space_id = key_space_id collate ucs_basic and entity = key_entity and parent_id = key_id`,
};

/** Fetches the records whose `column` equals a key's `id`. */
export async function fetchRecords(
  database: Database,
  column: 'id' | 'parentId',
  keys: readonly RecordKey[],
): Promise<StoredRecord[]> {
  if (keys.length === 0) return [];
  const distinctKeys = removeDuplicates(keys);
  const matches = selectRecords(database)
    .where(KEY_CONDITIONS[column])
    // Keeps this one index lookup per key; stale statistics would otherwise turn it into a scan.
    .offset(0);
  const { rows } = await sql<StoredRecord>`${PREPARED}
    select matches.*
    from unnest(
      ${bindTextArray(distinctKeys.map((key) => key.spaceId))},
      ${bindTextArray(distinctKeys.map((key) => key.entity))},
      ${bindTextArray(distinctKeys.map((key) => key.id))}
    ) as keys (key_space_id, key_entity, key_id)
    cross join lateral ${matches} as matches
  `.execute(database);
  return rows;
}

/** Upserts `records` and stores the new state of their `spaces`, in one statement. */
export async function upsertRecords(
  database: Database,
  records: readonly VersionedRecord[],
  spaces: readonly SpaceState[],
): Promise<void> {
  await sql`${PREPARED}
    with written as (
      insert into records (space_id, entity, id, parent_id, version, fields, stamps, added_by, deletion_mark, deleted_at)
      select * from json_to_recordset(${JSON.stringify(records)}) as input (
        "spaceId" text, entity text, id text, "parentId" text, version bigint,
        fields json, stamps json, "addedBy" text, "deletionMark" text, "deletedAt" numeric
      )
      on conflict (space_id, entity, id) do update set
        version = excluded.version, fields = excluded.fields, stamps = excluded.stamps,
        added_by = excluded.added_by, deletion_mark = excluded.deletion_mark, deleted_at = excluded.deleted_at
    )
    update spaces set version = input.version, record_count = "recordCount", content_length = "contentLength"
    from json_to_recordset(${JSON.stringify(spaces)}) as input (
      id text, version bigint, "recordCount" integer, "contentLength" bigint
    )
    where spaces.id = input.id and spaces.id = any(${bindTextArray(spaces.map(({ id }) => id))})
  `.execute(database);
}
