import { transactionEntity } from '@all-one/domain/money';
import { createSyncServices, handleSyncRequest, serializeResponse } from '@all-one/server/sync/exchange';
import { decodeWireRecord } from '@all-one/sync';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { setUpServer } from '../support/backend.ts';
import { insertUser } from '../support/insert-user.ts';
import { buildSpending } from '../support/money-records.ts';
import { buildSyncRequest } from '../support/sync-requests.ts';

// Requests that sockets carry in one turn of the event loop share a batch.
const SOCKET = {};

const server = setUpServer();
let syncServices, userA, userB;

beforeEach(async () => {
  syncServices = createSyncServices(server.services);
  [userA, userB] = [await insertUser(server), await insertUser(server)];
});

const buildUpload = ({ context }, note) => buildSyncRequest([[buildSpending(context, { note })]]);

async function sendRequest(user, request) {
  const result = await handleSyncRequest(syncServices, user.id, request, SOCKET);
  const { spaces, rejections } = JSON.parse(serializeResponse(result));
  const spending = spaces
    .flatMap(({ id, records }) => records.map((record) => decodeWireRecord(id, record)))
    .filter(({ entity }) => entity === transactionEntity.name)
    .map(({ fields, addedBy }) => ({ note: fields.note, addedBy }));
  return { spending, reasons: rejections.map(({ reason }) => reason) };
}

test('concurrent uploads share one database transaction', async () => {
  const startTransaction = vi.spyOn(server.services.database, 'transaction');
  onTestFinished(() => startTransaction.mockRestore());
  await Promise.all([userA, userB].map((user) => sendRequest(user, buildUpload(user, 'Lunch'))));
  expect(startTransaction).toHaveBeenCalledOnce();
});

test('each user of a batch gets their own records only', async () => {
  const results = [sendRequest(userA, buildUpload(userA, 'A')), sendRequest(userB, buildUpload(userB, 'B'))];
  expect(await Promise.all(results)).toEqual([
    { spending: [{ note: 'A', addedBy: userA.id }], reasons: [] },
    { spending: [{ note: 'B', addedBy: userB.id }], reasons: [] },
  ]);
});

test('a user cannot write to a space that another user of the batch has locked', async () => {
  const results = [
    sendRequest(userB, buildUpload(userA, 'Forged')),
    sendRequest(userA, buildUpload(userA, 'A')),
  ];
  expect(await Promise.all(results)).toEqual([
    { spending: [], reasons: ['forbidden'] },
    { spending: [{ note: 'A', addedBy: userA.id }], reasons: [] },
  ]);
});

test('a refused request does not fail the rest of its batch', async () => {
  const skippingRequest = buildUpload(userB, 'B');
  skippingRequest.transactions[0].number = 5;
  const results = [sendRequest(userA, buildUpload(userA, 'A')), sendRequest(userB, skippingRequest)];
  expect(await Promise.allSettled(results)).toMatchObject([
    { value: { spending: [{ note: 'A' }] } },
    { reason: { code: 'OUTBOX_MISMATCH' } },
  ]);
});

test('a request and its repeat in one batch both succeed', async () => {
  const request = buildUpload(userA, 'A');
  const expected = { spending: [{ note: 'A', addedBy: userA.id }], reasons: [] };
  expect(await Promise.all([sendRequest(userA, request), sendRequest(userA, request)])).toEqual([
    expected,
    expected,
  ]);
});

test("one user's locked space does not block the rest of the batch", async () => {
  const lockHolder = await server.services.pool.connect();
  onTestFinished(() => lockHolder.release(true));
  await lockHolder.query('begin');
  await lockHolder.query('select from spaces where owner_id = $1 for update', [userA.id]);

  const blockedResult = sendRequest(userA, buildUpload(userA, 'A'));
  expect(await sendRequest(userB, buildUpload(userB, 'B'))).toMatchObject({ spending: [{ note: 'B' }] });
  await lockHolder.query('commit');
  expect(await blockedResult).toMatchObject({ spending: [{ note: 'A' }] });
});
