import { budgetEntity, transactionEntity } from '@all-one/domain/money';
import { eraseExpiredData } from '@all-one/server/jobs/erase-expired-data';
import { deleteRecord, eraseRecord, restoreRecord, TOMBSTONE_RETENTION_MS } from '@all-one/sync';
import { beforeEach, expect, test, vi } from 'vitest';
import { openDevice, setUpServer } from '../support/backend.ts';
import { insertUser } from '../support/insert-user.ts';
import { buildSpending, getPersonalBudget } from '../support/money-records.ts';
import { commitTransactions } from '../support/sync-requests.ts';

const NOTE = 'Deleted content';
let clockOffsetMs = 0;
const server = setUpServer({ getTime: () => Date.now() + clockOffsetMs });
let device, record;

beforeEach(async () => {
  clockOffsetMs = 0;
  device = await openDevice(await insertUser(server));
  record = buildSpending(device.context, { note: NOTE });
  await device.transact([record, deleteRecord(transactionEntity, record)]);
  await device.sync();
});

async function findContent() {
  await device.sync();
  const { rows } = await server.services.pool.query('select fields from records where space_id = $1', [
    record.spaceId,
  ]);
  const pages = await device.storage.scanValues('page/');
  return { isOnServer: JSON.stringify(rows).includes(NOTE), isOnDevice: pages.join().includes(NOTE) };
}

test.each([
  { age: 'under 30 days', elapsedMs: TOMBSTONE_RETENTION_MS - 3_600_000, isKept: true },
  { age: 'over 30 days', elapsedMs: TOMBSTONE_RETENTION_MS + 3_600_000, isKept: false },
])('after $age, server and device keep deleted content: $isKept', async ({ elapsedMs, isKept }) => {
  clockOffsetMs = elapsedMs;
  await eraseExpiredData(server.services);
  expect(await findContent()).toEqual({ isOnServer: isKept, isOnDevice: isKept });
});

test('an erase removes the content from server and device', async () => {
  await device.transact(eraseRecord(transactionEntity, record));
  expect(await findContent()).toEqual({ isOnServer: false, isOnDevice: false });
});

test('a queued erase spares a record that another device has restored', async () => {
  device.isOnline = false;
  await device.transact(eraseRecord(transactionEntity, record));
  await commitTransactions(server, device.user, [[restoreRecord(transactionEntity, record)]]);
  await device.sync();
  expect(await device.readAll(transactionEntity)).toMatchObject([{ note: NOTE }]);
});

test('a child that arrives after its parent was erased keeps no content', async () => {
  device.isOnline = false;
  await device.transact(buildSpending(device.context, { note: NOTE }));
  const purge = deleteRecord(budgetEntity, getPersonalBudget(device.context), { purge: true });
  await commitTransactions(server, device.user, [[purge]]);
  expect(await findContent()).toEqual({ isOnServer: false, isOnDevice: false });
});

test('recently deleted records are listed newest first', async () => {
  clockOffsetMs = 60_000;
  const laterRecord = buildSpending(device.context, { note: 'Later' });
  await device.transact([laterRecord, deleteRecord(transactionEntity, laterRecord)]);
  await device.sync();
  const deletedRecords = device.store.queryDeleted([transactionEntity]).getSnapshot();
  expect(deletedRecords.map(({ row }) => row.note)).toEqual(['Later', NOTE]);
});

test("listing recently deleted records reads only their pages and their parents'", async () => {
  await device.transact(Array.from({ length: 1000 }, () => buildSpending(device.context)));
  await device.sync();
  await device.restart();
  const readValues = vi.spyOn(device.storage, 'readValues');
  const deletedQuery = device.store.queryDeleted([transactionEntity]);
  await expect.poll(() => deletedQuery.getSnapshot()).toHaveLength(1);
  expect(readValues.mock.calls.flat(2).filter((key) => key.startsWith('page/'))).toHaveLength(2);
});
