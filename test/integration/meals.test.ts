import { mealEntryEntity, mealPlanEntity } from '@all-one/domain/meals';
import { expect, test } from 'vitest';
import { openDevice, openNewUserDevice, setUpServer } from '../support/backend.ts';
import { makeFriends, shareItem } from '../support/device.ts';
import { planMeal } from '../support/meal-records.ts';
import { PASSWORD, sendRequest } from '../support/server.ts';

const server = setUpServer();

test('the first meals of two offline devices end up in one plan', async () => {
  const phone = await openNewUserDevice(server);
  const tablet = await openDevice(phone.user);
  phone.isOnline = tablet.isOnline = false;
  await planMeal(phone, { name: 'Soup', date: '2027-02-01' });
  await planMeal(tablet, { name: 'Curry', date: '2027-02-01' });
  for (const device of [phone, tablet, phone]) await device.sync();

  for (const device of [phone, tablet]) {
    expect(await device.readAll(mealPlanEntity)).toHaveLength(1);
    expect(await device.readAll(mealEntryEntity)).toMatchObject([{ name: 'Soup' }, { name: 'Curry' }]);
  }
});

test('a meal that a deleted account added stays, unnamed, with its ingredients', async () => {
  const owner = await openNewUserDevice(server, 'User A');
  const friend = await openNewUserDevice(server, 'User B');
  await makeFriends(owner, friend);
  await planMeal(owner, { name: 'Soup' });
  await shareItem(owner, (await owner.readAll(mealPlanEntity))[0], friend);
  await planMeal(friend, { name: 'Curry', ingredients: '1 onion' });
  await friend.sync();

  await sendRequest(server, 'DELETE', '/api/account', {
    token: friend.user.token,
    body: { password: PASSWORD },
  });
  await owner.sync();
  expect(await owner.readAll(mealEntryEntity)).toMatchObject([
    { name: 'Soup' },
    { name: 'Curry', ingredients: '1 onion', addedBy: null },
  ]);
});
