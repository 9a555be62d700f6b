import {
  clearCheckedItems,
  setItemsChecked,
  shoppingItemEntity,
  shoppingListEntity,
} from '@all-one/domain/shopping';
import { createRecord, deleteRecord, editRecord, memberEntity } from '@all-one/sync';
import { beforeEach, expect, test } from 'vitest';
import { openNewUserDevice, setUpServer } from '../support/backend.ts';
import { makeFriends, shareItem, waitUntil } from '../support/device.ts';
import { PASSWORD, sendRequest } from '../support/server.ts';
import { addItems, mergeDuplicates, readShoppingTarget } from '../support/shopping-records.ts';

const server = setUpServer();
let deviceA, deviceB, list, items;

beforeEach(async () => {
  deviceA = await openNewUserDevice(server, 'User A');
  deviceB = await openNewUserDevice(server, 'User B');
  ({ list, items } = await addItems(deviceA, 'milk, eggs'));
  await makeFriends(deviceA, deviceB);
  await shareItem(deviceA, list, deviceB);
});

async function expectAfterSync(devices, expectedItems) {
  for (const device of [...devices, devices[0]]) await device.sync();
  for (const device of devices) {
    await device.restart();
    expect(await device.readAll(shoppingItemEntity)).toMatchObject(expectedItems);
    expect(device.rejections).toEqual([]);
  }
}

test.each(['delete', 'edit'])('a delete beats a concurrent edit when the %s arrives first', async (first) => {
  deviceA.isOnline = deviceB.isOnline = false;
  await deviceA.transact(items.map((item) => deleteRecord(shoppingItemEntity, item)));
  await deviceB.transact(editRecord(shoppingItemEntity, items[0], { quantity: '2' }));
  await expectAfterSync(first === 'delete' ? [deviceA, deviceB] : [deviceB, deviceA], []);
});

test('a retry after a lost response adds one item', async () => {
  deviceA.isDroppingResponses = true;
  await addItems(deviceA, 'bread');
  await waitUntil(
    async () => (await deviceB.readAll(shoppingItemEntity)).length === 3,
    'the item is committed',
  );
  await expectAfterSync([deviceA, deviceB], [{ name: 'Milk' }, { name: 'Eggs' }, { name: 'Bread' }]);
});

test('an item that both members add offline, and both merge offline, ends as one row', async () => {
  const devices = [deviceA, deviceB];
  deviceA.isOnline = deviceB.isOnline = false;
  for (const device of devices) await addItems(device, 'bread');
  for (const device of [...devices, deviceA]) await device.sync();
  deviceA.isOnline = deviceB.isOnline = false;
  for (const device of devices) await mergeDuplicates(device);
  await expectAfterSync(devices, [{ name: 'Milk' }, { name: 'Eggs' }, { name: 'Bread' }]);
});

test("merging a duplicate's quantity keeps a note that a friend typed offline", async () => {
  deviceB.isOnline = false;
  await deviceB.transact(editRecord(shoppingItemEntity, items[0], { note: 'Oat' }));
  await deviceA.transact(
    createRecord(deviceA.context, shoppingItemEntity, { name: 'Milk', quantity: '2' }, { parent: list }),
  );
  await mergeDuplicates(deviceA);
  await expectAfterSync([deviceA, deviceB], [{ name: 'Milk', quantity: '2', note: 'Oat' }, { name: 'Eggs' }]);
});

test('an offline clear spares an item that a friend has added again', async () => {
  await deviceA.transact(setItemsChecked(items, true));
  await deviceA.sync();
  await deviceB.sync();
  deviceA.isOnline = false;
  await deviceA.transact(clearCheckedItems(deviceA.context, await readShoppingTarget(deviceA)));
  await addItems(deviceB, 'milk');
  await expectAfterSync([deviceB, deviceA], [{ name: 'Milk', checked: false }]);
});

test('adding after the default list was deleted starts an empty, unshared one', async () => {
  await deviceA.transact(deleteRecord(shoppingListEntity, list));
  await deviceA.sync();
  await addItems(deviceA, 'bread');
  await expectAfterSync([deviceA], [{ name: 'Bread' }]);
  await expectAfterSync([deviceB], []);
});

test('what a deleted account added stays, unnamed', async () => {
  await addItems(deviceB, 'tea, jam, rice');
  await deviceB.sync();
  await sendRequest(server, 'DELETE', '/api/account', {
    token: deviceB.user.token,
    body: { password: PASSWORD },
  });
  const unnamedItems = ['Tea', 'Jam', 'Rice'].map((name) => ({ name, addedBy: null }));
  await expectAfterSync([deviceA], [...items, ...unnamedItems]);
  expect(JSON.stringify(await deviceA.readAll(memberEntity))).not.toContain('User B');
});
