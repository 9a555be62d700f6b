import { workoutSetEntity } from '@all-one/domain/fitness';
import { budgetEntity, transactionEntity } from '@all-one/domain/money';
import { setStars, watchItemEntity, watchListEntity } from '@all-one/domain/watch';
import { exportBackup } from '@all-one/formats';
import { beforeEach, expect, test } from 'vitest';
import { openDevice, openNewUserDevice, setUpServer } from '../support/backend.ts';
import { makeFriends, shareItem } from '../support/device.ts';
import { createTransferDriver, readFixture } from '../support/transfer.ts';

const server = setUpServer();
let device;

beforeEach(async () => {
  device = await openNewUserDevice(server, 'User A');
});

test('two offline devices that import one file store it once', async () => {
  const secondDevice = await openDevice(device.user);
  for (const current of [device, secondDevice]) {
    current.isOnline = false;
    await createTransferDriver(current).importFile(readFixture('strong.csv'));
  }
  for (const current of [device, secondDevice, device]) await current.sync();

  expect(await device.readAll(workoutSetEntity)).toHaveLength(3);
});

test('an import of many transactions can be undone on another device', async () => {
  await createTransferDriver(device).importFile(
    `Date,Payee,Amount\n${'2027-01-05,Bus,-2.80\n'.repeat(1200)}`,
  );
  await device.sync();
  const secondDevice = await openDevice(device.user);
  expect(await secondDevice.readAll(transactionEntity)).toHaveLength(1200);

  await createTransferDriver(secondDevice).undoLastImport();
  for (const current of [secondDevice, device]) await current.sync();

  expect(await device.readAll(transactionEntity)).toEqual([]);
});

test("a backup holds neither a friend's items nor their ratings", async () => {
  const friend = await openNewUserDevice(server, 'User B');
  const transfer = createTransferDriver(device);
  await transfer.importFile(readFixture('imdb.csv'));
  await makeFriends(device, friend);
  await shareItem(friend, (await friend.readAll(budgetEntity))[0], device);
  await shareItem(device, (await device.readAll(watchListEntity))[0], friend);
  await friend.transact(setStars(friend.context, (await friend.readAll(watchItemEntity))[0], 1));
  for (const current of [friend, device]) await current.sync();

  const text = (await exportBackup(transfer.environment)).parts.join('');

  expect(JSON.parse(text).records.watchRating).toHaveLength(1);
  expect(text).not.toContain(friend.user.id);
});
