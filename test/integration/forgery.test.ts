import { budgetEntity, categoryEntity, transactionEntity } from '@all-one/domain/money';
import { schema } from '@all-one/domain/schema';
import { createRecord, deleteRecord, editRecord, generateId, linkRecord, restoreRecord } from '@all-one/sync';
import { beforeEach, describe, expect, test } from 'vitest';
import { openDevice, setUpServer } from '../support/backend.ts';
import { makeFriends, shareItem } from '../support/device.ts';
import { insertSession, insertUser } from '../support/insert-user.ts';
import { buildSpending, getPersonalBudget } from '../support/money-records.ts';
import { sendRequest, verifyAddress } from '../support/server.ts';
import {
  buildSyncRequest,
  commitTransactions,
  openAuthenticatedSocket,
  openSocket,
  sendOverHttp,
  sendTransactions,
} from '../support/sync-requests.ts';
import { buildRecordWithAncestors, buildValidFields } from '../support/valid-records.ts';

const server = setUpServer();
const userEntities = schema.entities.filter((entity) => !entity.serverManaged);
let userA, userB, deviceA, recordOfA;

beforeEach(async () => {
  [userA, userB] = await Promise.all([insertUser(server, 'User A'), insertUser(server, 'User B')]);
  recordOfA = buildSpending(userA.context, { note: 'Private to A' });
  deviceA = await openDevice(userA);
  await deviceA.transact(recordOfA);
  await deviceA.sync();
});

async function readNotesOfA() {
  await deviceA.sync();
  return (await deviceA.readAll(transactionEntity)).map(({ note }) => note);
}

test.each(['ownerId', 'addedBy', 'spaceId'])('a forged %s field is invalid on every entity', async (name) => {
  const transactions = userEntities.flatMap((entity) => {
    const operations = buildRecordWithAncestors(userB.context, entity);
    const record = operations.at(-1);
    return [
      operations.with(-1, { ...record, fields: { ...record.fields, [name]: userA.id } }),
      [...operations, editRecord(entity, record, { [name]: userA.id })],
    ];
  });
  expect(new Set(await sendTransactions(server, userB, transactions))).toEqual(new Set(['invalid']));
});

test('metadata forged beside the fields is ignored', async () => {
  const forgery = { ownerId: userB.id, addedBy: userB.id, deletionMark: 'forged', stamps: { note: 9e15 } };
  const record = buildSpending(userA.context);
  await commitTransactions(server, userA, [
    [{ ...record, ...forgery }],
    [editRecord(transactionEntity, record, { note: 'Edited' })],
  ]);
  await deviceA.sync();
  expect((await deviceA.readAll(transactionEntity)).at(-1)).toMatchObject({
    ownerId: userA.id,
    addedBy: userA.id,
    note: 'Edited',
  });
});

test("an id from someone else's space names a separate record", async () => {
  const twin = buildSpending(userB.context, { note: 'From B' }, { id: recordOfA.id });
  const edit = editRecord(transactionEntity, twin, { note: 'Edited by B' });
  const outcomes = await sendTransactions(server, userB, [
    [edit],
    [twin],
    [edit],
    [deleteRecord(transactionEntity, twin)],
  ]);
  expect(outcomes).toEqual(['not-found', 'applied', 'applied', 'applied']);
  expect(await readNotesOfA()).toEqual(['Private to A']);
});

test("a stranger's rejection does not reveal whether a space or a record exists", async () => {
  const targets = [
    recordOfA,
    { ...recordOfA, id: 'absent' },
    { ...recordOfA, spaceId: `${userA.id}~budget~absent` },
  ];
  const request = buildSyncRequest(
    targets.map((target) => [editRecord(transactionEntity, target, { note: '' })]),
  );
  const { rejections } = (await sendOverHttp(server, userB.token, request)).body;
  expect(rejections).toEqual([1, 2, 3].map((number) => ({ ...rejections[0], number })));
});

test("a link to a record in someone else's space brings none of its content", async () => {
  const fields = { ...buildValidFields(categoryEntity), name: 'Private to A' };
  const category = createRecord(userA.context, categoryEntity, fields, {
    parent: getPersonalBudget(userA.context),
  });
  await commitTransactions(server, userA, [[category]]);
  const record = buildSpending(userB.context);
  const request = buildSyncRequest([
    [record, linkRecord(transactionEntity, record, 'categoryId', category.id)],
  ]);
  const responseJson = JSON.stringify((await sendOverHttp(server, userB.token, request)).body);
  expect(responseJson).toContain(category.id);
  expect(responseJson).not.toContain('Private to A');
});

test("a child cannot take a parent from someone else's space", async () => {
  const budget = createRecord(userA.context, budgetEntity, buildValidFields(budgetEntity));
  await commitTransactions(server, userA, [[budget]]);
  const child = { ...buildSpending(userB.context), parentId: budget.id };
  expect(await sendTransactions(server, userB, [[child]])).toEqual(['not-found']);
});

test("using another user's outbox id does not advance their counter", async () => {
  const selectOutboxOfA = server.services.database
    .selectFrom('outboxes')
    .selectAll()
    .where('user_id', '=', userA.id);
  const outboxOfA = await selectOutboxOfA.executeTakeFirstOrThrow();
  const request = buildSyncRequest([[], [], []], { outboxId: outboxOfA.id });
  expect((await sendOverHttp(server, userB.token, request)).status).toBe(200);
  expect(await selectOutboxOfA.execute()).toEqual([outboxOfA]);
});

test('a session that has not finished signing up cannot sync', async () => {
  const token = await verifyAddress(server, `${generateId()}@example.com`);
  expect(await sendTransactions(server, { token }, [[]])).toEqual([401]);
});

describe('a collaborator', () => {
  let deviceB;
  beforeEach(async () => {
    deviceB = await openDevice(userB);
    await makeFriends(deviceA, deviceB);
    await shareItem(deviceA, getPersonalBudget(userA.context), deviceB);
  });

  test('cannot put a record of any top-level entity into the shared space', async () => {
    const transactions = userEntities
      .filter((entity) => !entity.parent)
      .map((entity) => [
        { ...buildRecordWithAncestors(userB.context, entity)[0], spaceId: recordOfA.spaceId },
      ]);
    expect(new Set(await sendTransactions(server, userB, transactions))).toEqual(new Set(['invalid']));
  });

  test('cannot make a delete permanent, by a purge or by backdating it', async () => {
    const purge = deleteRecord(transactionEntity, recordOfA, { purge: true });
    await sendOverHttp(server, userB.token, buildSyncRequest([[purge]], { sentAt: Date.now() }));
    await deviceA.sync();
    const [{ entity, row }] = deviceA.store.queryDeleted([transactionEntity]).getSnapshot();
    await deviceA.transact(restoreRecord(entity, row));
    expect(await readNotesOfA()).toEqual(['Private to A']);
  });

  test("does not have the owner's record among their recently deleted", async () => {
    deviceB.isOnline = false;
    await deviceB.transact(deleteRecord(transactionEntity, recordOfA));
    expect(deviceB.store.queryDeleted([transactionEntity]).getSnapshot()).toEqual([]);
  });
});

describe('a socket', () => {
  test('from another origin is refused', async () => {
    await expect(openSocket(server, { origin: 'https://other.example' })).rejects.toThrow('403');
  });

  test('cannot sync before it authenticates', async () => {
    const { sendMessage } = await openSocket(server);
    expect(await sendMessage({ type: 'sync', request: buildSyncRequest() })).toEqual({
      type: 'closed',
      status: 401,
    });
  });

  test('cannot change its user', async () => {
    const { sendMessage } = await openAuthenticatedSocket(server, userA.token);
    expect(await sendMessage({ type: 'authenticate', token: userB.token })).toEqual({
      type: 'closed',
      status: 400,
    });
  });

  test('cannot write after sign-out by ignoring the close frame', async () => {
    const token = await insertSession(server.services, userA.id);
    const { socket, closeCode } = await openAuthenticatedSocket(server, token);
    // `ws` answers a close frame by calling this method.
    const finishClosing = socket.close.bind(socket);
    socket.close = (code) => {
      socket.close = finishClosing;
      const request = buildSyncRequest([[buildSpending(userA.context, { note: 'After sign-out' })]]);
      socket.send(JSON.stringify({ type: 'sync', request }), () => finishClosing(code));
    };
    await sendRequest(server, 'POST', '/api/auth/sign-out', { token });
    expect(await closeCode).toBe(4401);
    await deviceA.transact(buildSpending(userA.context, { note: 'Later' }));
    expect(await readNotesOfA()).toEqual(['Private to A', 'Later']);
  });
});

test("responses with a user's data are never cached", async () => {
  const response = await fetch(`${server.url}/api/account`, {
    headers: { authorization: `Bearer ${userA.token}` },
  });
  expect([response.status, response.headers.get('cache-control')]).toEqual([200, 'no-store']);
});
