import { MAX_NOTE_LENGTH } from '@all-one/domain/common';
import { addBudget, transactionEntity } from '@all-one/domain/money';
import { planItemEntity } from '@all-one/domain/plan';
import { schema } from '@all-one/domain/schema';
import { addMember, sendFriendRequest } from '@all-one/domain/social';
import { MAX_REQUESTS_PER_ADDRESS_PER_MINUTE } from '@all-one/server/http/create-app';
import { MAX_SENT_FRIEND_REQUESTS } from '@all-one/server/social/friendships';
import { MAX_OUTBOXES_PER_USER } from '@all-one/server/sync/outbox-table';
import {
  MAX_CONCURRENT_UPLOADS,
  MAX_OPERATIONS_PER_WINDOW,
  MAX_SOCKETS_PER_USER,
  RATE_WINDOW_MS,
} from '@all-one/server/sync/user-limiter';
import {
  createRecord,
  deleteRecord,
  editRecord,
  MAX_JOINED_SPACES,
  MAX_MEMBERS_PER_SPACE,
  MAX_OWNED_SPACES,
  MAX_RECORDS_PER_SPACE,
  MAX_REQUEST_BYTES,
  MAX_RESPONSE_CONTENT_BYTES,
  MAX_SPACE_CONTENT_LENGTH,
  PRIVATE_SPACE_LIMIT_FACTOR,
} from '@all-one/sync';
import { beforeEach, describe, expect, test } from 'vitest';
import { openDevice, setUpServer } from '../support/backend.ts';
import { insertUser } from '../support/insert-user.ts';
import { buildSpending, getPersonalBudget } from '../support/money-records.ts';
import {
  buildSyncRequest,
  commitTransactions,
  openAuthenticatedSocket,
  sendOverHttp,
  sendTransactions,
} from '../support/sync-requests.ts';

// Stopped, so that a rate window ends only when a test says so.
let serverTime = Date.now();
const server = setUpServer({ getTime: () => serverTime });
let user, budget;

beforeEach(async () => {
  user = await insertUser(server);
  budget = getPersonalBudget(user.context);
});

// Reaching these limits by real use would take minutes, so the tests insert the rows that count.
const runSql = (text, ...values) => server.services.pool.query(text, values);
const listFillerIds = (count) => Array.from({ length: count }, (_, index) => `${user.id}_${index}`);

async function insertProfiles(count) {
  const ids = listFillerIds(count);
  await runSql(
    `insert into "user" (id, name, email, "emailVerified") select id, '', id, true from unnest($1::text[]) id`,
    ids,
  );
  await runSql(
    `insert into profiles (user_id, handle, display_name) select id, id, id from unnest($1::text[]) id`,
    ids,
  );
  return ids;
}

async function insertSpaces(count) {
  const ids = listFillerIds(count);
  await runSql('insert into spaces (id, owner_id, version) select unnest($1::text[]), $2, 1', ids, user.id);
  return ids;
}

async function insertFriend() {
  const friend = await insertUser(server, 'User B');
  await commitTransactions(server, user, [sendFriendRequest(user.context, friend)]);
  await commitTransactions(server, friend, [sendFriendRequest(friend.context, user)]);
  return friend;
}

test('no field that a user types takes text longer than a note', () => {
  const longText = 'a'.repeat(MAX_NOTE_LENGTH + 1);
  const unboundedFields = schema.entities.flatMap(({ name, fieldsType }) =>
    fieldsType.props.filter(({ value }) => value.allows(longText)).map(({ key }) => `${name}.${key}`),
  );
  // The app writes this one, within the limit on a transaction.
  expect(unboundedFields).toEqual(['importUndoStep.operationsJson']);
});

describe('a space', () => {
  test('takes records up to its limit, and more after a delete', async () => {
    await runSql(
      'update spaces set record_count = $1 where id = $2',
      MAX_RECORDS_PER_SPACE - 1,
      budget.spaceId,
    );
    const [last, excess] = [buildSpending(user.context), buildSpending(user.context)];
    expect(
      await sendTransactions(server, user, [
        [last],
        [excess],
        [deleteRecord(transactionEntity, last)],
        [excess],
      ]),
    ).toEqual(['applied', 'limit-exceeded', 'applied', 'applied']);
  });

  test('that is private has a higher limit on records', async () => {
    const recordCount = PRIVATE_SPACE_LIMIT_FACTOR * MAX_RECORDS_PER_SPACE - 1;
    await runSql('update spaces set record_count = $1 where id = $2', recordCount, user.id);
    const tasks = ['Last', 'Excess'].map((title) => [createRecord(user.context, planItemEntity, { title })]);
    expect(await sendTransactions(server, user, tasks)).toEqual(['applied', 'limit-exceeded']);
  });

  test('past its content limit can shrink but not grow', async () => {
    const record = buildSpending(user.context, { note: 'Lunch' });
    await commitTransactions(server, user, [[record]]);
    await runSql(
      'update spaces set content_length = $1 where id = $2',
      MAX_SPACE_CONTENT_LENGTH + 100,
      budget.spaceId,
    );
    const edits = ['Long lunch', 'Tea'].map((note) => [editRecord(transactionEntity, record, { note })]);
    expect(await sendTransactions(server, user, edits)).toEqual(['limit-exceeded', 'applied']);
  });

  test('takes members up to its limit', async () => {
    const memberIds = await insertProfiles(MAX_MEMBERS_PER_SPACE - 2);
    await runSql(
      'insert into members (space_id, user_id) select $1, unnest($2::text[])',
      budget.spaceId,
      memberIds,
    );
    const friends = [await insertFriend(), await insertFriend()];
    const shares = friends.map((friend) => addMember(user.context, budget, friend));
    expect(await sendTransactions(server, user, shares)).toEqual(['applied', 'limit-exceeded']);
  });

  test.each([
    ['category', MAX_RECORDS_PER_SPACE, () => buildSpending(user.context)],
    ['member', MAX_MEMBERS_PER_SPACE, () => addMember(user.context, budget, { ...user, id: 'other' })],
  ])(
    'with %s records at the limit is refused on the device, offline',
    async (entity, liveCount, buildExcess) => {
      await commitTransactions(server, user, [addMember(user.context, budget, await insertFriend())]);
      const device = await openDevice(user);
      device.isOnline = false;
      const headers = (await device.storage.scanValues('header/')).map((json) => JSON.parse(json));
      const header = headers.find((candidate) => candidate.entity === entity);
      await device.storage.writeValues(
        new Map([[`header/${header.pageId}`, JSON.stringify({ ...header, liveCount })]]),
      );
      await device.restart();
      await expect(device.transact(buildExcess())).rejects.toMatchObject({ reason: 'limit-exceeded' });
    },
  );
});

describe('a user', () => {
  test('owns items up to the limit', async () => {
    await insertSpaces(MAX_OWNED_SPACES - 2);
    const creations = ['Last', 'Excess'].map((name) => addBudget(user.context, { name, currency: 'GBP' }));
    expect(await sendTransactions(server, user, creations)).toEqual(['applied', 'limit-exceeded']);
  });

  test('cannot be added to more items than the limit', async () => {
    const friend = await insertFriend();
    const spaceIds = await insertSpaces(MAX_JOINED_SPACES);
    await runSql(
      'insert into members (space_id, user_id) select unnest($1::text[]), $2',
      spaceIds,
      friend.id,
    );
    expect(await sendTransactions(server, user, [addMember(user.context, budget, friend)])).toEqual([
      'limit-exceeded',
    ]);
  });

  test('cannot send more friend requests than the limit', async () => {
    const addresseeIds = await insertProfiles(MAX_SENT_FRIEND_REQUESTS);
    await runSql(
      `insert into friendships select $1, unnest($2::text[]), 'pending', now()`,
      user.id,
      addresseeIds,
    );
    const request = sendFriendRequest(user.context, await insertUser(server));
    expect(await sendTransactions(server, user, [request])).toEqual(['limit-exceeded']);
  });

  test('cannot open more sockets than the limit', async () => {
    const connections = await Promise.all(
      Array.from({ length: MAX_SOCKETS_PER_USER + 1 }, () => openAuthenticatedSocket(server, user.token)),
    );
    for (const { socket } of connections) socket.terminate();
    expect(connections.map(({ greeting }) => greeting).filter(({ type }) => type !== 'ready')).toEqual([
      { type: 'closed', status: 429 },
    ]);
  });

  test('cannot hold more database connections with uploads than the limit', async () => {
    const lockHolder = await server.services.pool.connect();
    await lockHolder.query('begin');
    await lockHolder.query('select from spaces where id = $1 for update', [budget.spaceId]);
    const uploads = Array.from({ length: MAX_CONCURRENT_UPLOADS + 1 }, () =>
      sendTransactions(server, user, [[buildSpending(user.context)]]),
    );
    await Promise.race(uploads);
    lockHolder.release(true);
    expect((await Promise.all(uploads)).flat().sort()).toEqual([
      429,
      ...Array(MAX_CONCURRENT_UPLOADS).fill('applied'),
    ]);
  });

  test('whose oldest outbox is evicted loses no edit on that device', async () => {
    const device = await openDevice(user);
    await device.transact(buildSpending(user.context, { note: 'Before' }));
    await device.sync();
    await runSql(
      'insert into outboxes (user_id, id) select $1, unnest($2::text[])',
      user.id,
      listFillerIds(MAX_OUTBOXES_PER_USER),
    );
    await commitTransactions(server, user, [[]]);
    await device.transact(buildSpending(user.context, { note: 'After' }));
    await device.sync();
    expect((await runSql('select from outboxes where user_id = $1', user.id)).rowCount).toBe(
      MAX_OUTBOXES_PER_USER,
    );
    expect(await device.readAll(transactionEntity)).toMatchObject([{ note: 'Before' }, { note: 'After' }]);
  });
});

test('a device with 10,000 queued edits, past its rate limit, stays online and loses none', async () => {
  const device = await openDevice(user);
  device.isOnline = false;
  await Promise.all(Array.from({ length: 10_000 }, () => device.transact(buildSpending(user.context))));
  await expect.poll(() => device.getStatus().connection).toBe('offline');
  await sendTransactions(server, user, [Array(MAX_OPERATIONS_PER_WINDOW).fill(0)]);
  expect(await sendTransactions(server, user, [[]])).toEqual([429]);

  device.isOnline = true;
  await device.store.syncNow();
  expect(device.getStatus()).toMatchObject({ connection: 'online', pendingCount: 10_000 });

  serverTime += RATE_WINDOW_MS;
  await expect.poll(() => device.getStatus().pendingCount, { timeout: 150_000 }).toBe(0);
  expect((await device.readAll(transactionEntity)).length).toBe(10_000);
});

test('requests are counted per client address', async () => {
  const readRemainingCount = async (address) => {
    const { headers } = await fetch(`${server.url}/api/account`, { headers: { 'x-forwarded-for': address } });
    return Number(headers.get('x-ratelimit-remaining'));
  };
  const remainingCounts = [];
  for (const address of ['127.255.0.1', '127.255.0.1', '127.255.0.2'])
    remainingCounts.push(await readRemainingCount(address));
  expect(remainingCounts.map((count) => MAX_REQUESTS_PER_ADDRESS_PER_MINUTE - count)).toEqual([1, 2, 1]);
});

test('a socket message over the size limit closes the socket', async () => {
  const { socket, closeCode } = await openAuthenticatedSocket(server, user.token);
  socket.send(' '.repeat(MAX_REQUEST_BYTES + 1));
  expect(await closeCode).toBe(1009);
});

test('large records come in responses that are bounded in bytes, and all arrive', async () => {
  const note = '千'.repeat(20_000);
  await commitTransactions(
    server,
    user,
    Array.from({ length: 40 }, () => [buildSpending(user.context, { note })]),
  );
  const { body } = await sendOverHttp(server, user.token, buildSyncRequest());
  expect(body.hasMore).toBe(true);
  expect(Buffer.byteLength(JSON.stringify(body))).toBeLessThan(MAX_RESPONSE_CONTENT_BYTES * 1.1);
  expect((await (await openDevice(user)).readAll(transactionEntity)).length).toBe(40);
});
