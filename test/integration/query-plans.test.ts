import { DownloadHandler } from '@all-one/server/sync/pull';
import { fetchRecords } from '@all-one/server/sync/record-table';
import { SpaceWriter } from '@all-one/server/sync/space-writer';
import { MAX_RECORDS_PER_RESPONSE } from '@all-one/sync';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { setUpServer } from '../support/backend.ts';
import { insertUser } from '../support/insert-user.ts';

const LARGE_RECORD_COUNT = 10 * MAX_RECORDS_PER_RESPONSE;
const OTHER_SPACE_COUNT = 1000;
/** PostgreSQL settles on a prepared statement's plan after five runs. */
const WARM_UP_RUN_COUNT = 7;

function pullChanges(database, userId, cursor) {
  return new DownloadHandler({ database }).pullChanges(userId, { cursors: { [userId]: cursor } });
}

const STATEMENTS = [
  {
    name: 'fetching a record by id',
    maxRowCount: 10,
    execute: (database, spaceId) => fetchRecords(database, 'id', [{ spaceId, entity: 'filler', id: '1' }]),
  },
  {
    name: 'fetching the children of a record',
    maxRowCount: 10,
    execute: (database, spaceId) =>
      fetchRecords(database, 'parentId', [{ spaceId, entity: 'filler', id: '1' }]),
  },
  {
    name: 'locking a space',
    maxRowCount: 10,
    execute: (database, userId) =>
      new SpaceWriter(database, new Date()).lockSpacesOfMembers([{ spaceId: userId, userId }]),
  },
  {
    name: 'downloading a page',
    maxRowCount: 3 * MAX_RECORDS_PER_RESPONSE,
    execute: (database, userId) => pullChanges(database, userId, 0),
  },
];

async function insertRecords(database, spaceId, count) {
  await sql`
    with space as (update spaces set version = version + ${count} where id = ${spaceId} returning version)
    insert into records (space_id, entity, id, parent_id, version, fields, stamps)
    select ${spaceId}, 'filler', number, number, version + 1 - number, '{}', '{}'
    from space, generate_series(1, ${count}) as number
  `.execute(database);
}

async function insertSpacesOfOneRecord(database, ownerId) {
  await sql`
    with created as (
      insert into spaces (id, owner_id, version)
      select gen_random_uuid(), ${ownerId}, 1 from generate_series(1, ${OTHER_SPACE_COUNT}) returning id
    ),
    joined as (insert into members select id, ${ownerId} from created)
    insert into records (space_id, entity, id, version, fields, stamps)
    select id, 'filler', id, 1, '{}', '{}' from created
  `.execute(database);
}

function analyzeTables(database) {
  return sql`analyze records, spaces, members`.execute(database);
}

async function countRowsRead(transaction) {
  const { rows } = await sql`
    select sum(seq_tup_read + idx_tup_fetch)::bigint as count from pg_stat_xact_user_tables
    where relname in ('records', 'spaces', 'members')
  `.execute(transaction);
  return rows[0].count;
}

describe.each([
  { statistics: 'no statistics', collectStatistics: async () => {} },
  { statistics: 'the statistics of nearly empty tables', collectStatistics: analyzeTables },
  {
    statistics: 'the statistics of many small spaces',
    async collectStatistics(database, ownerId) {
      await insertSpacesOfOneRecord(database, ownerId);
      await analyzeTables(database);
    },
  },
])('after tables have outgrown plans made with $statistics', ({ collectStatistics }) => {
  const server = setUpServer();
  // One transaction keeps to one connection's plans, and hides the growth from autovacuum.
  let transaction, user;

  beforeAll(async () => {
    user = await insertUser(server);
    const otherUser = await insertUser(server, 'User B');
    transaction = await server.services.database.startTransaction().execute();
    await collectStatistics(transaction, otherUser.id);
    for (const { execute } of STATEMENTS)
      for (let run = 0; run < WARM_UP_RUN_COUNT; run += 1) await execute(transaction, user.id);
    await insertRecords(transaction, user.id, LARGE_RECORD_COUNT);
    await insertSpacesOfOneRecord(transaction, otherUser.id);
  });

  afterAll(() => transaction.rollback().execute());

  test.each(STATEMENTS)('$name reads at most $maxRowCount rows', async ({ execute, maxRowCount }) => {
    const initialCount = await countRowsRead(transaction);
    await execute(transaction, user.id);
    expect((await countRowsRead(transaction)) - initialCount).toBeLessThanOrEqual(maxRowCount);
  });
});
