import {
  collectCursors,
  groupBy,
  MAX_RECORDS_PER_RESPONSE,
  MAX_RESPONSE_CONTENT_BYTES,
  SPACE_ID_PATTERN,
  type DownloadPosition,
  type SyncConflictCode,
} from '@all-one/sync';
import { sql } from 'kysely';
import type { Database } from '../db/database.ts';
import { PREPARED } from '../db/prepared-statements.ts';
import { createNoProfileError, HttpError } from '../http/http-error.ts';
import type { CoreServices } from '../services.ts';
import { Batcher } from './batcher.ts';

interface Download {
  readonly userId: string;
  readonly cursors: DownloadPosition['cursors'];
}

interface SpaceChanges {
  readonly downloadIndex: number;
  readonly id: string;
  readonly cursor: number;
  readonly spaceVersion: number;
  readonly epoch: string;
  readonly recordCount: number;
  readonly contentBytes: number;
  /** Comma-separated `WireRecord` values. */
  readonly recordsJson: string;
}

export interface ChangePage {
  /** Where the device is once it has stored this page. */
  readonly position: DownloadPosition;
  /** `SyncResponse['spaces']`. Parsing the records only to serialise them again would double a first sync. */
  readonly spacesJson: string;
  readonly hasMore: boolean;
}

// With a plain number, PostgreSQL expects an average space to fit, and sorts all of a large one for each page.
const PAGE_LIMIT = `limit (select ${MAX_RECORDS_PER_RESPONSE})`;

/** The collation selects `records_version_idx`. */
const IS_PAST_CURSOR = 'space_id = accessible.space_id collate "POSIX" and version > cursor';

/** One page for `download`. Membership, the only read-access check, and the records share a snapshot. */
const SELECT_PAGE = sql.raw(`
  with accessible as (
    select space_id, row_number() over (order by space_id) as space_index, spaces.version as space_version,
      owner_id = user_id as is_owner, coalesce((download.cursors ->> space_id)::bigint, 0) as cursor
    from members cross join lateral (select * from spaces where id = space_id offset 0) as spaces
    where user_id = download."userId"
  ),
  candidates as (
    select space_index, version, content_bytes,
      sum(content_bytes) over (order by space_index, version rows unbounded preceding) as running_bytes
    -- Sorted here, so that the spaces after those that fill the page are not read.
    from (select * from accessible where space_version > cursor order by space_index) as accessible
    cross join lateral (
      select version, content_bytes from records
      where ${IS_PAST_CURSOR}
      order by version ${PAGE_LIMIT}
    ) as changed
    order by space_index, version ${PAGE_LIMIT}
  ),
  page as (
    select space_index, max(version) as last_version, count(*) as record_count, sum(content_bytes) as byte_count
    from candidates where running_bytes - content_bytes < ${MAX_RESPONSE_CONTENT_BYTES}
    group by space_index
  )
  select space_id as id, space_version as "spaceVersion", coalesce(last_version, cursor) as cursor,
    coalesce(record_count, 0) as "recordCount", coalesce(byte_count, 0) as "contentBytes",
    (
      select coalesce(string_agg(json_build_array(
        entity, id, parent_id, case when deletion_mark is null or is_owner then fields end,
        stamps, added_by, deletion_mark, deleted_at
      )::text, ','), '')
      from records where ${IS_PAST_CURSOR} and version <= last_version
    ) as "recordsJson"
  from accessible left join page using (space_index)
`);

async function fetchPages(database: Database, downloads: readonly Download[]): Promise<SpaceChanges[][]> {
  const downloadsJson = JSON.stringify(downloads.map((download, index) => ({ index, ...download })));
  const { rows } = await sql<SpaceChanges>`${PREPARED}
    select download.index as "downloadIndex", (select id from sync_epoch) as epoch, changes.*
    from json_to_recordset(${downloadsJson}) as download (index integer, "userId" text, cursors jsonb)
    cross join lateral (${SELECT_PAGE}) as changes
  `.execute(database);
  const rowsByIndex = groupBy(rows, (row) => row.downloadIndex);
  return downloads.map((_download, index) => rowsByIndex.get(index) ?? []);
}

/** Returns the database's epoch, or throws a 409 if the device's cursors come from another history. */
function requireSameEpoch(spaces: readonly SpaceChanges[], deviceEpoch: DownloadPosition['epoch']): string {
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

function buildPage(spaces: readonly SpaceChanges[], epoch: string): ChangePage {
  const spaceJsons = spaces.map(
    ({ id, cursor, recordsJson }) =>
      `{"id":${JSON.stringify(id)},"cursor":${cursor},"records":[${recordsJson}]}`,
  );
  const recordCount = spaces.reduce((total, space) => total + space.recordCount, 0);
  const contentBytes = spaces.reduce((total, space) => total + space.contentBytes, 0);
  return {
    position: { epoch, cursors: collectCursors(spaces) },
    spacesJson: `[${spaceJsons.join(',')}]`,
    hasMore: recordCount === MAX_RECORDS_PER_RESPONSE || contentBytes >= MAX_RESPONSE_CONTENT_BYTES,
  };
}

/** Reads what devices download. Under load, many users' downloads share a statement. */
export class DownloadHandler {
  private readonly batcher: Batcher<Download, SpaceChanges[]>;

  constructor({ database, logger }: Pick<CoreServices, 'database' | 'logger'>) {
    this.batcher = new Batcher((downloads) => fetchPages(database, downloads), logger);
  }

  /** Returns one page of the changes past the given position. `isLarge` if the page is likely to be full. */
  async pullChanges(
    userId: string,
    { cursors, epoch }: DownloadPosition,
    { isLarge = false } = {},
  ): Promise<ChangePage> {
    const validCursors = Object.fromEntries(
      Object.entries(cursors).filter(([spaceId]) => SPACE_ID_PATTERN.test(spaceId)),
    );
    const download = { userId, cursors: validCursors };
    const spaces = await (isLarge ? this.batcher.runAlone(download) : this.batcher.runBatched(download));
    return buildPage(spaces, requireSameEpoch(spaces, epoch));
  }
}
