import { transactionEntity } from '@all-one/domain/money';
import { editRecord } from '@all-one/sync';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { openDevice } from '../support/backend.ts';
import { TestDevice } from '../support/device.ts';
import { insertUser } from '../support/insert-user.ts';
import { buildSpending } from '../support/money-records.ts';
import { dropDatabase } from '../../dev/database.ts';
import {
  dumpDatabase,
  generateDatabaseUrl,
  restoreDatabase,
  runSqlScript,
} from '../support/database-dumps.ts';
import { startTestServer } from '../support/server.ts';
import { findStablePort } from '../support/stable-port.ts';
import { buildSyncRequest, commitTransactions, sendOverHttp } from '../support/sync-requests.ts';

/** The step that docs/sync.md gives. */
const NEW_EPOCH_SQL = 'update sync_epoch set id = default';

const databaseUrl = generateDatabaseUrl();
let server, user, editingDevice, idleDevice;

const readNotes = async (device) => (await device.readAll(transactionEntity)).map(({ note }) => note);

async function readPreviousNotes({ store }) {
  const { copies } = JSON.parse(await store.recovery.exportPreviousCopy());
  const records = copies.flatMap((copy) => copy.records);
  return records.filter(({ entity }) => entity === transactionEntity.name).map(({ fields }) => fields.note);
}

beforeAll(async () => {
  const environment = { DATABASE_URL: databaseUrl, PORT: String(await findStablePort()) };
  server = await startTestServer({ environment });
  user = await insertUser(server);
  [editingDevice, idleDevice] = [await TestDevice.open(user), await TestDevice.open(user)];
  await editingDevice.transact(buildSpending(user.context, { note: 'In the backup' }));
  await editingDevice.sync();
  const backupSql = await dumpDatabase(databaseUrl);

  const lostRecord = buildSpending(user.context, { note: 'After the backup' });
  await editingDevice.transact(lostRecord);
  for (const device of [editingDevice, idleDevice]) {
    await device.sync();
    device.isOnline = false;
  }
  await editingDevice.transact(
    editRecord(transactionEntity, lostRecord, { note: 'After the backup, edited' }),
  );
  await editingDevice.transact(buildSpending(user.context, { note: 'Queued' }));

  await server.stop();
  await restoreDatabase(databaseUrl, backupSql);
  await runSqlScript(databaseUrl, NEW_EPOCH_SQL);
  server = await startTestServer({ environment });
  // This takes the version of the lost record, so that only the epoch can reveal the restore.
  await commitTransactions(server, user, [[buildSpending(user.context, { note: 'After the restore' })]]);
  for (const device of [editingDevice, idleDevice]) await device.sync();
});

afterAll(async () => {
  await Promise.all([editingDevice.close(), idleDevice.close()]);
  await server.stop();
  await dropDatabase(databaseUrl);
});

test('every device ends with the restored records and the queued edits', async () => {
  for (const device of [editingDevice, idleDevice, await openDevice(user)])
    expect(await readNotes(device)).toEqual(['In the backup', 'Queued', 'After the restore']);
});

test('a queued edit of a record that the backup lacks is rejected with a reason', () => {
  expect(editingDevice.rejections).toMatchObject([{ reason: 'not-found' }]);
});

test('a device offers its old copy, queued edits included, also after a restart', async () => {
  await editingDevice.restart();
  expect(editingDevice.store.recovery.notices.getSnapshot()).toEqual(['server-restored']);
  expect(await readPreviousNotes(editingDevice)).toEqual([
    'In the backup',
    'After the backup, edited',
    'Queued',
  ]);
});

test('dismissing the notice deletes the old copy', async () => {
  await idleDevice.store.recovery.dismissNotice('server-restored');
  expect(idleDevice.store.recovery.notices.getSnapshot()).toEqual([]);
  expect(await readPreviousNotes(idleDevice)).toEqual([]);
});

test('a cursor ahead of the server reveals a restore even with no new epoch', async () => {
  const request = buildSyncRequest([], { cursors: { [user.id]: 1000 } });
  expect(await sendOverHttp(server, user.token, request)).toMatchObject({
    status: 409,
    body: { code: 'EPOCH_CHANGED' },
  });
});
