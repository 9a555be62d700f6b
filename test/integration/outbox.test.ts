import { once } from 'node:events';
import { createServer } from 'node:net';
import { addDays } from '@all-one/domain/common';
import { workoutEntity, workoutExerciseEntity, workoutSetEntity } from '@all-one/domain/fitness';
import { transactionEntity } from '@all-one/domain/money';
import { createRecord, deleteRecord, editRecord, readRows, selectRange } from '@all-one/sync';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { openDevice, openNewUserDevice, setUpServer } from '../support/backend.ts';
import { buildSpending } from '../support/money-records.ts';
import { PASSWORD, sendRequest } from '../support/server.ts';
import { commitTransactions, openAuthenticatedSocket } from '../support/sync-requests.ts';
import { buildValidFields } from '../support/valid-records.ts';

const server = setUpServer();
let device;
beforeEach(async () => {
  device = await openNewUserDevice(server);
});

async function readServerNotes() {
  return (await (await openDevice(device.user)).readAll(transactionEntity)).map(({ note }) => note);
}

async function addDailyHistory(dayCount) {
  const dates = Array.from({ length: dayCount }, (_, index) => addDays('2010-01-01', index));
  await Promise.all(dates.map((date) => device.transact(buildSpending(device.context, { date }))));
  await device.sync();
}

test('an offline edit survives a restart and is sent on reconnection', async () => {
  device.isOnline = false;
  await device.transact(buildSpending(device.context, { note: 'Lunch' }));
  await device.restart();
  expect(await device.readAll(transactionEntity)).toMatchObject([{ note: 'Lunch' }]);
  device.isOnline = true;
  await expect.poll(() => device.getStatus().pendingCount).toBe(0);
  expect(await readServerNotes()).toEqual(['Lunch']);
});

test('a transaction whose response was lost is not applied again', async () => {
  const record = buildSpending(device.context, { note: 'Bread' });
  const secondDevice = await openDevice(device.user);
  device.isDroppingResponses = true;
  await device.transact([record, editRecord(transactionEntity, record, { note: 'First' })]);
  await expect.poll(() => secondDevice.readAll(transactionEntity)).toHaveLength(1);
  await secondDevice.transact(editRecord(transactionEntity, record, { note: 'Second' }));
  await secondDevice.sync();
  // With this clock a second application would be stamped at its arrival, and so would win.
  device.clockOffsetMs = -86_400_000;
  await device.sync();
  expect(await readServerNotes()).toEqual(['Second']);
});

test('a server that never answers is reported as offline and rolls nothing back', async () => {
  const silentServer = createServer((socket) => socket.unref().on('error', () => {})).listen(0, '127.0.0.1');
  onTestFinished(() => void silentServer.close());
  await once(silentServer, 'listening');
  device.user.serverUrl = `http://127.0.0.1:${silentServer.address().port}`;
  await device.restart();
  await device.transact(buildSpending(device.context, { note: 'Queued' }));

  await expect.poll(() => device.getStatus()).toMatchObject({ connection: 'offline', pendingCount: 1 });
  expect(await device.readAll(transactionEntity)).toHaveLength(1);
  device.user.serverUrl = server.url;
  await device.restart();
  await device.sync();
  expect(await readServerNotes()).toEqual(['Queued']);
});

test('an ended session keeps the queue until the user signs in again', async () => {
  const { user } = device;
  device.isOnline = false;
  await device.transact(buildSpending(device.context, { note: 'Queued' }));
  await sendRequest(server, 'POST', '/api/auth/sign-out', { token: user.token });
  device.isOnline = true;
  device.store.reconnect();
  await expect.poll(() => device.getStatus()).toMatchObject({ connection: 'unauthorized', pendingCount: 1 });

  user.token = (
    await sendRequest(server, 'POST', '/api/auth/sign-in/email', {
      body: { email: user.email, password: PASSWORD },
    })
  ).token;
  await device.sync();
  expect(await readServerNotes()).toEqual(['Queued']);
});

test('an edit that cannot be stored is rolled back and leaves no gap in the queue', async () => {
  vi.spyOn(device.storage, 'writeValues').mockRejectedValueOnce(new Error('Disk full'));
  await expect(device.transact(buildSpending(device.context, { note: 'Unsaved' }))).rejects.toMatchObject({
    name: 'StorageError',
  });
  expect(await device.readAll(transactionEntity)).toEqual([]);

  await device.transact(buildSpending(device.context, { note: 'Saved' }));
  await device.sync();
  expect(await readServerNotes()).toEqual(['Saved']);
});

test('a queue and a history longer than one request arrive whole', async () => {
  await addDailyHistory(6000);
  expect(await readServerNotes()).toHaveLength(6000);
});

test('opening one month after a restart reads only its pages', async () => {
  await addDailyHistory(3000);
  await device.restart();
  const readValues = vi.spyOn(device.storage, 'readValues');
  const rows = await readRows(
    device.store,
    selectRange(transactionEntity, 'date', { from: '2015-03-01', to: '2015-03-31' }),
  );
  const pageKeys = readValues.mock.calls.flat(2).filter((key) => key.startsWith('page/'));
  expect(rows).toHaveLength(31);
  expect(pageKeys.length).toBeOneOf([1, 2]);
});

test('a record on an unloaded page is found after another device moves it to a new month', async () => {
  await addDailyHistory(1000);
  const secondDevice = await openDevice(device.user);
  await device.restart();
  const [oldestRecord] = await secondDevice.readAll(transactionEntity);
  await secondDevice.transact(editRecord(transactionEntity, oldestRecord, { date: '2030-01-01' }));
  await secondDevice.sync();
  await device.sync();
  await device.restart();
  expect(
    await readRows(device.store, selectRange(transactionEntity, 'date', { from: '2030-01-01' })),
  ).toMatchObject([{ id: oldestRecord.id }]);
});

test("a parent with an unsent child can be deleted while its grandchildren's page is not loaded", async () => {
  const { context } = device;
  const createWorkout = (id) => createRecord(context, workoutEntity, buildValidFields(workoutEntity), { id });
  const createChild = (entity, parent) =>
    createRecord(context, entity, buildValidFields(entity), { parent, id: parent.id });
  // The stored sets' range of parent ids then covers "b".
  for (const workout of ['a', 'c'].map(createWorkout)) {
    const exercise = createChild(workoutExerciseEntity, workout);
    await device.transact([workout, exercise, createChild(workoutSetEntity, exercise)]);
  }
  await device.sync();
  device.isOnline = false;
  await device.restart();

  const workout = createWorkout('b');
  await device.transact([workout, createChild(workoutExerciseEntity, workout)]);
  await device.transact(deleteRecord(workoutEntity, workout));
  expect(await device.readAll(workoutExerciseEntity)).toMatchObject([{ id: 'a' }, { id: 'c' }]);
});

test('a socket is told of every change, also when its device downloads over HTTP', async () => {
  const { socket } = await openAuthenticatedSocket(server, device.user.token);
  onTestFinished(() => socket.terminate());
  const messageTypes = [];
  socket.on('message', (data) => messageTypes.push(JSON.parse(data).type));
  for (let count = 0; count < 2; count += 1)
    await commitTransactions(server, device.user, [[buildSpending(device.context)]]);
  await expect.poll(() => messageTypes).toEqual(['changed', 'changed']);
});
