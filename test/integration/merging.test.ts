import { setTimeout as sleep } from 'node:timers/promises';
import { budgetEntity, transactionEntity } from '@all-one/domain/money';
import { deleteRecord, editRecord, restoreRecord, selectAll } from '@all-one/sync';
import { beforeEach, expect, test } from 'vitest';
import { openDevice, setUpServer } from '../support/backend.ts';
import { makeFriends, shareItem } from '../support/device.ts';
import { insertUser } from '../support/insert-user.ts';
import { buildSpending, getPersonalBudget } from '../support/money-records.ts';

const MS_PER_YEAR = 365 * 86_400_000;
const server = setUpServer();
let deviceA, deviceB, budget, record;

beforeEach(async () => {
  [deviceA, deviceB] = await Promise.all([
    insertUser(server, 'User A').then(openDevice),
    insertUser(server, 'User B').then(openDevice),
  ]);
  await makeFriends(deviceA, deviceB);
  budget = getPersonalBudget(deviceA.context);
  record = buildSpending(deviceA.context, { note: 'Original' });
  await deviceA.transact(record);
  await shareItem(deviceA, budget, deviceB);
  deviceA.isOnline = deviceB.isOnline = false;
});

const setNote = (device, note) => device.transact(editRecord(transactionEntity, record, { note }));

async function syncInOrder(firstDevice, secondDevice) {
  for (const device of [firstDevice, secondDevice, firstDevice]) await device.sync();
}

async function expectOnBothDevices(expectedRows) {
  expect(await deviceA.readAll(transactionEntity)).toMatchObject(expectedRows);
  expect(await deviceB.readAll(transactionEntity)).toMatchObject(expectedRows);
}

test('concurrent edits of different fields both hold', async () => {
  await setNote(deviceA, 'From A');
  await deviceB.transact(editRecord(transactionEntity, record, { date: '2027-03-01' }));
  await syncInOrder(deviceA, deviceB);
  await expectOnBothDevices([{ note: 'From A', date: '2027-03-01' }]);
});

test('the later edit of a field wins even when it arrives first', async () => {
  await setNote(deviceA, 'Earlier');
  // The device's clock advances two days before it sends that edit.
  deviceA.clockOffsetMs = 2 * 86_400_000;
  await sleep(5);
  await setNote(deviceB, 'Later');
  await syncInOrder(deviceB, deviceA);
  await expectOnBothDevices([{ note: 'Later' }]);
});

test('a clock a year fast does not block later edits', async () => {
  deviceB.clockOffsetMs = MS_PER_YEAR;
  await setNote(deviceB, '2');
  await syncInOrder(deviceB, deviceA);
  await setNote(deviceA, '3');
  await syncInOrder(deviceA, deviceB);
  await expectOnBothDevices([{ note: '3' }]);
});

test('a clock that goes from a year fast to a year slow needs no reset', async () => {
  deviceB.clockOffsetMs = MS_PER_YEAR;
  await setNote(deviceB, '2');
  await syncInOrder(deviceB, deviceA);
  await setNote(deviceA, '3');
  await syncInOrder(deviceA, deviceB);
  deviceB.clockOffsetMs = -MS_PER_YEAR;
  await setNote(deviceB, '4');
  await syncInOrder(deviceB, deviceA);
  await expectOnBothDevices([{ note: '4' }]);
});

test('an edit made on a clock a year slow beats the value that it replaced', async () => {
  await setNote(deviceA, '3');
  await syncInOrder(deviceA, deviceB);
  deviceB.isOnline = false;
  deviceB.clockOffsetMs = -MS_PER_YEAR;
  await setNote(deviceB, '4');
  deviceB.clockOffsetMs = 0;
  await syncInOrder(deviceB, deviceA);
  await expectOnBothDevices([{ note: '4' }]);
});

test.each(['delete', 'edit'])('a delete beats a concurrent edit when the %s arrives first', async (first) => {
  await deviceA.transact(deleteRecord(transactionEntity, record));
  await setNote(deviceB, 'Edited');
  await (first === 'delete' ? syncInOrder(deviceA, deviceB) : syncInOrder(deviceB, deviceA));
  await Promise.all([deviceA.restart(), deviceB.restart()]);
  await expectOnBothDevices([]);
});

test('a child that arrives after its parent was deleted is restored with it', async () => {
  const secondDevice = await openDevice(deviceA.user);
  secondDevice.isOnline = false;
  await secondDevice.transact(buildSpending(secondDevice.context, { note: 'Late' }));
  await deviceA.transact(deleteRecord(budgetEntity, budget));
  await syncInOrder(deviceA, secondDevice);
  expect(await secondDevice.readAll(transactionEntity)).toEqual([]);

  await deviceA.transact(restoreRecord(budgetEntity, budget));
  await syncInOrder(deviceA, secondDevice);
  expect(await secondDevice.readAll(transactionEntity)).toMatchObject([
    { note: 'Original' },
    { note: 'Late' },
  ]);
});

test('two people creating one derived id get one row and no rejection', async () => {
  for (const device of [deviceA, deviceB])
    await device.transact(
      buildSpending(device.context, { note: 'Twice' }, { parent: budget, id: 'derived' }),
    );
  await syncInOrder(deviceA, deviceB);
  await expectOnBothDevices([{ note: 'Original' }, { note: 'Twice' }]);
  expect(deviceB.rejections).toEqual([]);
});

test('a pending edit never reverts while other changes arrive', async () => {
  await syncInOrder(deviceA, deviceB);
  const liveQuery = deviceA.store.query(selectAll(transactionEntity));
  const observedValues = [];
  await setNote(deviceA, '0');
  liveQuery.subscribe(() => observedValues.push(Number(liveQuery.getSnapshot()[0].note)));
  for (let value = 1; value <= 20; value += 1) {
    await setNote(deviceA, String(value));
    await deviceB.transact(editRecord(transactionEntity, record, { date: `2027-03-${10 + value}` }));
    await sleep(2);
  }
  await syncInOrder(deviceA, deviceB);
  expect(observedValues.at(-1)).toBe(20);
  expect(observedValues).toEqual([...observedValues].sort((left, right) => left - right));
});

test("undo restores a record with a friend's concurrent edit, and the friend never loses it", async () => {
  const deferred = await deviceA.store.transactDeferred([deleteRecord(transactionEntity, record)]);
  await setNote(deviceB, 'Renamed');
  await syncInOrder(deviceB, deviceA);
  expect(await deviceB.readAll(transactionEntity)).toHaveLength(1);
  await deferred.cancel();
  await expectOnBothDevices([{ note: 'Renamed' }]);
});

test('killing the app during the undo period commits the delete', async () => {
  await deviceA.store.transactDeferred([deleteRecord(transactionEntity, record)]);
  await deviceA.restart();
  await syncInOrder(deviceA, deviceB);
  await expectOnBothDevices([]);
});
