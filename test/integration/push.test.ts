import {
  addEvent,
  buildAllDayTiming,
  getCalendarRef,
  getDefaultCalendarSpaceId,
} from '@all-one/domain/calendar';
import { budgetEntity, transactionEntity } from '@all-one/domain/money';
import { setMuted } from '@all-one/domain/notifications';
import { shoppingListEntity } from '@all-one/domain/shopping';
import { friendshipEntity, removeFriendship, removeMember, sendFriendRequest } from '@all-one/domain/social';
import { BURST_GAP_MS, DECLINE_COOLDOWN_MS } from '@all-one/server/push/cooldowns';
import { checkReceipts, RECEIPT_DELAY_MS } from '@all-one/server/push/delivery';
import { createPushClient } from '@all-one/server/push/push-client';
import { createRecord, editRecord } from '@all-one/sync';
import { afterEach, describe, expect, onTestFinished, test } from 'vitest';
import { startPrintingPushes } from '../../dev/print-pushes.ts';
import { searchDatabase } from '../support/account-api.ts';
import { openNewUserDevice, setUpServer } from '../support/backend.ts';
import { makeFriends, shareItem } from '../support/device.ts';
import { buildSpending, getPersonalBudget } from '../support/money-records.ts';
import { drainPushJobs, listPushes, listPushJobs, registerPushToken } from '../support/push.ts';
import { PASSWORD, sendRequest, signUpUser } from '../support/server.ts';

let clockOffsetMs = 0;
const server = setUpServer({ getTime: () => Date.now() + clockOffsetMs });

afterEach(async () => {
  server.pushReceiver.interceptSend = undefined;
  await drainPushJobs(server);
  clockOffsetMs = 0;
});

async function openPhone(displayName, targetServer = server) {
  const device = await openNewUserDevice(targetServer, displayName);
  return Object.assign(device, { pushToken: await registerPushToken(targetServer, device.user) });
}

async function commit(device, operations) {
  await device.transact(operations);
  await device.sync();
}

/** User A's budget, shared with User B long enough ago for a change to notify. */
async function setUpSharedBudget(targetServer = server) {
  const [phoneA, phoneB] = await Promise.all([
    openPhone('User A', targetServer),
    openPhone('User B', targetServer),
  ]);
  const budget = getPersonalBudget(phoneA.context);
  await makeFriends(phoneA, phoneB);
  await shareItem(phoneA, budget, phoneB);
  const sharePush = (await listPushes(targetServer, phoneB.pushToken)).find(
    ({ data }) => data.itemType === 'budget',
  );
  targetServer.pushReceiver.messages.length = 0;
  clockOffsetMs += BURST_GAP_MS;
  const addSpending = (device) => commit(device, buildSpending(device.context, {}, { parent: budget }));
  return { phoneA, phoneB, budget, sharePush, addSpending };
}

async function hasStoredToken(token) {
  return (
    (await server.services.pool.query('select from push_tokens where token = $1', [token])).rowCount === 1
  );
}

describe('tokens', () => {
  test('registration needs a session', async () => {
    const body = { token: 'ExponentPushToken[abc]' };
    expect((await sendRequest(server, 'POST', '/api/push-tokens', { body })).status).toBe(401);
  });

  test('a value that is not an Expo token is refused', async () => {
    await expect(registerPushToken(server, await signUpUser(server), 'abc')).rejects.toThrow('status 400');
  });

  test('a token moves to the user who registered it last', async () => {
    const { phoneA, phoneB, addSpending } = await setUpSharedBudget();
    const userC = await signUpUser(server, 'User C');
    await registerPushToken(server, userC, phoneB.pushToken);
    await addSpending(phoneA);
    await commit(phoneA, sendFriendRequest(phoneA.context, userC));
    expect(await listPushes(server, phoneB.pushToken)).toMatchObject([{ title: 'Friend request' }]);
  });

  test("a session's new token replaces its old one", async () => {
    const { user, pushToken } = await openPhone('User A');
    await registerPushToken(server, user);
    expect(await hasStoredToken(pushToken)).toBe(false);
  });

  test.each([
    ['signing out', 'POST', '/api/auth/sign-out', {}],
    ['deleting the account', 'DELETE', '/api/account', { password: PASSWORD }],
  ])('%s removes the token', async (_, method, path, body) => {
    const user = await signUpUser(server);
    const pushToken = await registerPushToken(server, user);
    await sendRequest(server, method, path, { token: user.token, body });
    expect(await hasStoredToken(pushToken)).toBe(false);
  });

  test('signing a phone out from another device removes its token', async () => {
    const user = await signUpUser(server);
    const pushToken = await registerPushToken(server, user);
    const body = { email: user.email, password: PASSWORD };
    const { token } = await sendRequest(server, 'POST', '/api/auth/sign-in/email', { body });
    await sendRequest(server, 'DELETE', '/api/account/other-devices', { token });
    expect(await hasStoredToken(pushToken)).toBe(false);
  });

  test('a deleted account leaves no ticket or cooldown behind', async () => {
    const { user, pushToken } = (await setUpSharedBudget()).phoneB;
    const listPushRows = async () =>
      (await searchDatabase(server, user.id, pushToken)).filter(({ table }) =>
        table.startsWith('public.push_'),
      );
    expect(await listPushRows()).not.toEqual([]);
    await sendRequest(server, 'DELETE', '/api/account', { token: user.token, body: { password: PASSWORD } });
    expect(await listPushRows()).toEqual([]);
  });

  test('an expired session receives nothing', async () => {
    const { phoneA, phoneB, addSpending } = await setUpSharedBudget();
    await server.services.pool.query('update "session" set "expiresAt" = now() where "userId" = $1', [
      phoneB.user.id,
    ]);
    await addSpending(phoneA);
    expect(await listPushes(server, phoneB.pushToken)).toEqual([]);
  });

  test('a token whose ticket reports it dead is dropped', async () => {
    const { phoneA, phoneB, addSpending } = await setUpSharedBudget();
    server.pushReceiver.deadTokens.set(phoneB.pushToken, 'ticket');
    await addSpending(phoneA);
    await drainPushJobs(server);
    expect(await hasStoredToken(phoneB.pushToken)).toBe(false);
  });

  test('reading the receipts drops only the dead token', async () => {
    const { phoneA, phoneB, addSpending } = await setUpSharedBudget();
    server.pushReceiver.deadTokens.set(phoneB.pushToken, 'receipt');
    await addSpending(phoneA);
    await addSpending(phoneB);
    await drainPushJobs(server);
    expect(await hasStoredToken(phoneB.pushToken)).toBe(true);
    clockOffsetMs += RECEIPT_DELAY_MS;
    await checkReceipts(server.services);
    expect(await hasStoredToken(phoneB.pushToken)).toBe(false);
    expect(await hasStoredToken(phoneA.pushToken)).toBe(true);
  });
});

describe('friend requests', () => {
  async function sendRequestFromAToB() {
    const [phoneA, phoneB] = await Promise.all([openPhone('User A'), openPhone('User B')]);
    await commit(phoneA, sendFriendRequest(phoneA.context, phoneB.user));
    await drainPushJobs(server);
    return { phoneA, phoneB };
  }

  async function removeOnlyFriendship(device) {
    await device.sync();
    const [friendship] = await device.readAll(friendshipEntity);
    await commit(device, removeFriendship(friendship));
  }

  test('a request notifies its addressee', async () => {
    const { phoneA, phoneB } = await sendRequestFromAToB();
    expect(await listPushes(server, phoneB.pushToken)).toMatchObject([
      {
        title: 'Friend request',
        body: `User A (@${phoneA.user.handle}) wants to be your friend`,
        data: { itemType: 'friend', itemId: phoneA.user.id },
      },
    ]);
  });

  test('a decline notifies nobody', async () => {
    const { phoneA, phoneB } = await sendRequestFromAToB();
    await removeOnlyFriendship(phoneB);
    expect(await listPushes(server, phoneA.pushToken)).toEqual([]);
  });

  test.each([
    ['does not notify within 7 days', DECLINE_COOLDOWN_MS - 60_000, 1],
    ['notifies again after 7 days', DECLINE_COOLDOWN_MS, 2],
  ])("a declined person's new request %s", async (_, elapsedMs, expectedCount) => {
    const { phoneA, phoneB } = await sendRequestFromAToB();
    await removeOnlyFriendship(phoneB);
    clockOffsetMs = elapsedMs;
    await removeOnlyFriendship(phoneA);
    await commit(phoneA, sendFriendRequest(phoneA.context, phoneB.user));
    expect(await listPushes(server, phoneB.pushToken)).toHaveLength(expectedCount);
  });
});

describe('shared items', () => {
  test('a share notifies the new member', async () => {
    const { sharePush, budget } = await setUpSharedBudget();
    expect(sharePush).toMatchObject({
      body: 'User A shared this budget with you',
      data: { itemType: 'budget', itemId: budget.spaceId },
    });
  });

  test('a change notifies the other members and not its actor', async () => {
    const { phoneA, phoneB, addSpending } = await setUpSharedBudget();
    await addSpending(phoneB);
    expect(await listPushes(server, phoneA.pushToken)).toMatchObject([
      { body: 'User B updated this budget' },
    ]);
    expect(await listPushes(server, phoneB.pushToken)).toEqual([]);
  });

  test('twenty changes a minute apart make one notification', async () => {
    const { phoneA, phoneB, addSpending } = await setUpSharedBudget();
    for (let index = 0; index < 20; index += 1) {
      await addSpending(phoneA);
      clockOffsetMs += 60_000;
      await drainPushJobs(server);
    }
    expect(await listPushes(server, phoneB.pushToken)).toHaveLength(1);
  });

  test('a change after a pause notifies again', async () => {
    const { phoneA, phoneB, addSpending } = await setUpSharedBudget();
    await addSpending(phoneA);
    await drainPushJobs(server);
    clockOffsetMs += BURST_GAP_MS;
    await addSpending(phoneA);
    expect(await listPushes(server, phoneB.pushToken)).toHaveLength(2);
  });

  test('a muted item is silent until it is unmuted', async () => {
    const { phoneA, phoneB, budget, addSpending } = await setUpSharedBudget();
    await commit(phoneB, setMuted(phoneB.context, budget, true));
    await addSpending(phoneA);
    expect(await listPushes(server, phoneB.pushToken)).toEqual([]);
    await commit(phoneB, setMuted(phoneB.context, budget, false));
    await addSpending(phoneA);
    expect(await listPushes(server, phoneB.pushToken)).toHaveLength(1);
  });

  test("a removed member's rejected write notifies nobody", async () => {
    const { phoneA, phoneB, budget, addSpending } = await setUpSharedBudget();
    const phoneC = await openPhone('User C');
    await makeFriends(phoneA, phoneC);
    await shareItem(phoneA, budget, phoneC);
    phoneC.isOnline = false;
    await commit(phoneA, removeMember(budget, phoneC.user.id));
    await addSpending(phoneC);
    expect(phoneC.rejections).toHaveLength(1);
    expect(await listPushes(server, phoneB.pushToken)).toEqual([]);
  });

  test("a shopping list's push has the list's name and identifies it", async () => {
    const { phoneA, phoneB } = await setUpSharedBudget();
    const list = createRecord(phoneA.context, shoppingListEntity, { name: 'Groceries' });
    await phoneA.transact(list);
    await shareItem(phoneA, list, phoneB);
    expect(await listPushes(server, phoneB.pushToken)).toMatchObject([
      { title: 'Groceries', data: { itemType: 'shopping', itemId: list.spaceId } },
    ]);
  });

  test.each([
    [
      'an alert and a background sync',
      false,
      [{ body: 'User A updated this calendar' }, { contentAvailable: true }],
    ],
    ['only a background sync while muted', true, [{ contentAvailable: true }]],
  ])('a change to a calendar sends %s', async (_, isMuted, expectedPushes) => {
    const { phoneA, phoneB } = await setUpSharedBudget();
    const calendar = getCalendarRef(getDefaultCalendarSpaceId(phoneA.user.id));
    const event = { title: 'Trip', timing: buildAllDayTiming('2027-06-10') };
    await phoneA.transact(addEvent(phoneA.context, calendar.spaceId, event));
    await shareItem(phoneA, calendar, phoneB);
    await commit(phoneB, setMuted(phoneB.context, calendar, isMuted));
    const earlierCount = (await listPushes(server, phoneB.pushToken)).length;
    clockOffsetMs += BURST_GAP_MS;
    await commit(phoneA, addEvent(phoneA.context, calendar.spaceId, event));
    expect((await listPushes(server, phoneB.pushToken)).slice(earlierCount)).toMatchObject(expectedPushes);
  });

  test('a long name is cut between characters', async () => {
    const { phoneA, phoneB, budget } = await setUpSharedBudget();
    await commit(phoneA, editRecord(budgetEntity, budget, { name: '🛒'.repeat(250) }));
    expect(await listPushes(server, phoneB.pushToken)).toMatchObject([{ title: `${'🛒'.repeat(79)}…` }]);
  });
});

describe('while changes wait for their delay', () => {
  const delayedServer = setUpServer({
    getTime: () => Date.now() + clockOffsetMs,
    environment: { PUSH_DELAY_SECONDS: '600' },
  });
  afterEach(() => drainPushJobs(delayedServer));

  test('writes to a private or an unshared space enqueue nothing', async () => {
    const phone = await openPhone('User A', delayedServer);
    await commit(phone, buildSpending(phone.context));
    await commit(phone, setMuted(phone.context, getPersonalBudget(phone.context), true));
    expect(await listPushJobs(delayedServer)).toEqual([]);
  });

  test("one user's changes to an item share one job", async () => {
    const { phoneA, addSpending } = await setUpSharedBudget(delayedServer);
    for (let index = 0; index < 3; index += 1) await addSpending(phoneA);
    expect(await listPushJobs(delayedServer)).toHaveLength(1);
  });

  test('a member who is removed meanwhile receives nothing', async () => {
    const { phoneA, phoneB, budget, addSpending } = await setUpSharedBudget(delayedServer);
    await addSpending(phoneA);
    await commit(phoneA, removeMember(budget, phoneB.user.id));
    expect(await listPushes(delayedServer, phoneB.pushToken)).toEqual([]);
  });
});

describe('when the push service is failing', () => {
  test('a refused send is retried and arrives once', async () => {
    const { phoneA, phoneB, addSpending } = await setUpSharedBudget();
    const statuses = [503];
    server.pushReceiver.interceptSend = () => statuses.shift();
    await addSpending(phoneA);
    expect(await listPushes(server, phoneB.pushToken)).toHaveLength(1);
    expect(statuses).toEqual([]);
  });

  test("one device's refused request neither blocks nor repeats another's", async () => {
    const { phoneA, phoneB, addSpending } = await setUpSharedBudget();
    const body = { email: phoneB.user.email, password: PASSWORD };
    const refusedToken = await registerPushToken(
      server,
      await sendRequest(server, 'POST', '/api/auth/sign-in/email', { body }),
    );
    server.pushReceiver.interceptSend = (messages) =>
      messages.some(({ to }) => to === refusedToken) ? 400 : undefined;
    await addSpending(phoneA);
    expect(await listPushes(server, phoneB.pushToken)).toHaveLength(1);
  });

  test('a write reaches the other member even if its job cannot be enqueued', async () => {
    const { phoneA, phoneB, addSpending } = await setUpSharedBudget();
    const renameFunction = (from, to) =>
      server.services.pool.query(`alter function graphile_worker.${from} rename to ${to}`);
    await renameFunction('add_job', 'unavailable');
    onTestFinished(() => renameFunction('unavailable', 'add_job'));
    await addSpending(phoneA);
    await phoneB.sync();
    expect(await phoneB.readAll(transactionEntity)).toHaveLength(1);
    expect(await listPushes(server, phoneB.pushToken)).toEqual([]);
  });

  test('writes and mail carry on while every push worker hangs', async () => {
    const { phoneA, phoneB, addSpending } = await setUpSharedBudget();
    const outage = Promise.withResolvers();
    let hangingCount = 0;
    server.pushReceiver.interceptSend = () => {
      hangingCount += 1;
      return outage.promise;
    };
    const senders = await Promise.all(['C', 'D', 'E', 'F'].map((letter) => openPhone(`User ${letter}`)));
    for (const sender of senders) await commit(sender, sendFriendRequest(sender.context, phoneB.user));
    await expect.poll(() => hangingCount).toBe(4);

    await addSpending(phoneA);
    const newUser = await signUpUser(server, 'User G').finally(outage.resolve);
    expect(phoneA.rejections).toEqual([]);
    expect(newUser.token).toBeTruthy();
  });
});

test('push is off without an access token', () => {
  expect(createPushClient({ expoAccessToken: undefined })).toBeNull();
});

test('in development, a push to a user with no phone is printed with its link', async () => {
  const lines = [];
  onTestFinished(startPrintingPushes(server, 'http://localhost:8081', (line) => lines.push(line)));
  const [deviceA, userB] = await Promise.all([openNewUserDevice(server), signUpUser(server, 'User B')]);
  await expect.poll(() => hasStoredToken(`ExponentPushToken[@${userB.handle}]`)).toBe(true);
  await commit(deviceA, sendFriendRequest(deviceA.context, userB));
  await drainPushJobs(server);
  expect(lines).toEqual([
    expect.stringMatching(/^Push to @user.+Friend request.+\n +http:\/\/localhost:8081\/friends$/),
  ]);
});
