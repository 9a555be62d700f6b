import { once } from 'node:events';
import { budgetEntity } from '@all-one/domain/money';
import {
  createRecord,
  deleteRecord,
  MAX_RECORDS_PER_RESPONSE,
  memberEntity,
  PAGE_STREAM_MEDIA_TYPE,
  SYNC_PATH,
} from '@all-one/sync';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { openDevice, setUpServer } from '../support/backend.ts';
import { makeFriends, shareItem } from '../support/device.ts';
import { insertUser } from '../support/insert-user.ts';
import { buildSpending } from '../support/money-records.ts';
import {
  buildSyncRequest,
  commitTransactions,
  openAuthenticatedSocket,
  sendOverHttp,
} from '../support/sync-requests.ts';

let clockOffsetMs = 0;
const server = setUpServer({ getTime: () => Date.now() + clockOffsetMs });

/** Returns the first message that an up-to-date socket of `reader` gets once `makeChange` is called. */
async function receiveAnnouncement(reader, makeChange) {
  const { socket, sendMessage } = await openAuthenticatedSocket(server, reader.token);
  onTestFinished(() => socket.terminate());
  await sendMessage({ type: 'sync', request: buildSyncRequest() });
  const [[message]] = await Promise.all([once(socket, 'message'), makeChange()]);
  return JSON.parse(message);
}

const addSpending = (user) => commitTransactions(server, user, [[buildSpending(user.context)]]);

test('an announcement carries the response that the idle device would have asked for', async () => {
  const user = await insertUser(server);
  const { changes } = await receiveAnnouncement(user, () => addSpending(user));
  const { body } = await sendOverHttp(server, user.token, buildSyncRequest([], changes.since));
  expect(body.spaces.flatMap(({ records }) => records)).toHaveLength(1);
  expect(changes.body).toEqual(body);
});

test("the announcement of a member's removal has nothing of the item", async () => {
  const [owner, member] = [
    await openDevice(await insertUser(server)),
    await openDevice(await insertUser(server)),
  ];
  const budget = createRecord(owner.context, budgetEntity, { name: 'Household', currency: 'GBP' });
  await owner.transact(budget);
  await makeFriends(owner, member);
  await shareItem(owner, budget, member);
  const removal = deleteRecord(memberEntity, { spaceId: budget.spaceId, id: member.user.id });
  const { changes } = await receiveAnnouncement(member.user, () =>
    commitTransactions(server, owner.user, [[removal]]),
  );
  expect(changes.body.spaces.map(({ id }) => id)).not.toContain(budget.spaceId);
});

test('an announcement carries no records once the session is due for a check', async () => {
  const user = await insertUser(server);
  const announcement = await receiveAnnouncement(user, () => {
    clockOffsetMs += 61_000;
    return addSpending(user);
  });
  expect(announcement).toEqual({ type: 'changed' });
});

const LARGE_RECORD_COUNT = 6 * MAX_RECORDS_PER_RESPONSE;

async function insertUserWithLargeSpace() {
  const { database } = server.services;
  const user = await insertUser(server);
  await sql`
    insert into records (space_id, entity, id, version, fields, stamps)
    select ${user.id}, 'filler', n::text, 100 + n, '{}', '{}' from generate_series(1, ${LARGE_RECORD_COUNT}) as n
  `.execute(database);
  await sql`update spaces set version = ${100 + LARGE_RECORD_COUNT} where id = ${user.id}`.execute(database);
  return user;
}

test('a long download comes as one compressed response, with a line for each page', async () => {
  const { token } = await insertUserWithLargeSpace();
  const response = await fetch(server.url + SYNC_PATH, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${token}`,
      accept: PAGE_STREAM_MEDIA_TYPE,
      'content-type': 'application/json',
    },
    body: JSON.stringify(buildSyncRequest()),
  });
  const pages = (await response.text())
    .trimEnd()
    .split('\n')
    .map((line) => JSON.parse(line));
  const records = pages.flatMap(({ spaces }) => spaces).flatMap((space) => space.records);
  expect(response.headers.get('content-encoding')).toBe('gzip');
  expect(records.filter(([entity]) => entity === 'filler')).toHaveLength(LARGE_RECORD_COUNT);
});
