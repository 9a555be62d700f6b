import { transactionEntity } from '@all-one/domain/money';
import { friendshipEntity, removeMember, sendFriendRequest } from '@all-one/domain/social';
import { eraseExpiredAccountData } from '@all-one/server/accounts/erase-expired-account-data';
import { memberEntity } from '@all-one/sync';
import { describe, expect, test } from 'vitest';
import { createAccountApi, generateEmail, searchDatabase } from '../support/account-api.ts';
import { openNewUserDevice, setUpServer } from '../support/backend.ts';
import { makeFriends, shareItem } from '../support/device.ts';
import { buildSpending, getPersonalBudget } from '../support/money-records.ts';
import { registerPushToken } from '../support/push.ts';
import {
  generateClientAddress,
  generateHandle,
  PASSWORD,
  signUpUser,
  verifyAddress,
} from '../support/server.ts';

const server = setUpServer();
const api = createAccountApi(server);

const NEW_PASSWORD = 'another long password';
const MS_PER_DAY = 86_400_000;

/** Two friends, each sharing their budget with the other. */
async function openSharingFriends(displayNameB = 'User B') {
  const deviceA = await openNewUserDevice(server, 'User A');
  const deviceB = await openNewUserDevice(server, displayNameB);
  await makeFriends(deviceA, deviceB);
  await shareItem(deviceA, getPersonalBudget(deviceA.context), deviceB);
  await shareItem(deviceB, getPersonalBudget(deviceB.context), deviceA);
  return [deviceA, deviceB];
}

describe('registration', () => {
  test('needs a password from a user with no social identity', async () => {
    expect((await api.register(await verifyAddress(server, generateEmail()))).status).toBe(400);
  });

  test('sent twice at once keeps the handle and the password of the same request', async () => {
    const email = generateEmail();
    const token = await verifyAddress(server, email);
    const handles = [generateHandle(), generateHandle()];
    const [first, second] = await Promise.all(
      handles.map((handle) => api.register(token, { handle, password: `for ${handle}` })),
    );
    expect(second).toEqual(first);
    expect((await api.signIn(email, `for ${first.body.profile.handle}`)).status).toBe(200);
  });

  test('of one handle by two users at once succeeds for one', async () => {
    const handle = generateHandle();
    const tokens = [
      await verifyAddress(server, generateEmail()),
      await verifyAddress(server, generateEmail()),
    ];
    const responses = await Promise.all(
      tokens.map((token) => api.register(token, { handle, password: PASSWORD })),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test('repeated later does not replace the password', async () => {
    const { email, token } = await signUpUser(server);
    await api.register(token, { password: NEW_PASSWORD });
    expect((await api.signIn(email, NEW_PASSWORD)).status).toBe(401);
  });
});

describe('a new name and handle', () => {
  test("reach a friend's friendship and member records live", async () => {
    const [deviceA, deviceB] = await openSharingFriends();
    const fields = { displayName: 'Renamed', handle: generateHandle() };
    await api.updateProfile(deviceB.user.token, fields);
    const readCopies = async (entity) =>
      (await deviceA.readAll(entity)).filter(({ id }) => id === deviceB.user.id);
    await expect.poll(() => readCopies(friendshipEntity)).toMatchObject([{ ...fields, status: 'accepted' }]);
    await expect.poll(() => readCopies(memberEntity)).toMatchObject([fields, fields]);
  });

  test('do not restore a membership that has ended', async () => {
    const [deviceA, deviceB] = await openSharingFriends();
    const budget = getPersonalBudget(deviceA.context);
    await deviceA.transact(removeMember(budget, deviceB.user.id));
    await deviceA.sync();
    await api.updateProfile(deviceB.user.token, { displayName: 'Renamed', handle: deviceB.user.handle });
    await deviceB.sync();
    expect((await deviceB.readAll(memberEntity)).map(({ spaceId }) => spaceId)).not.toContain(budget.spaceId);
  });

  test('are refused if the handle is taken', async () => {
    const [{ handle }, { token }] = [await signUpUser(server), await signUpUser(server, 'User B')];
    expect((await api.updateProfile(token, { displayName: 'User B', handle })).body.code).toBe(
      'HANDLE_TAKEN',
    );
  });

  test('are validated', async () => {
    const { handle, token } = await signUpUser(server);
    for (const displayName of [' ', 'a'.repeat(61), 'a\u0000b']) {
      expect((await api.updateProfile(token, { displayName, handle })).status).toBe(400);
    }
  });

  test("cannot be set through better-auth's own route", async () => {
    const { token } = await signUpUser(server);
    expect((await api.post('/auth/update-user', { name: 'Renamed' }, { token })).status).toBe(404);
  });
});

describe('a password change', () => {
  test('replaces the password', async () => {
    const { email, token } = await signUpUser(server);
    await api.changePassword(token, { password: PASSWORD }, NEW_PASSWORD);
    expect((await api.signIn(email, PASSWORD)).status).toBe(401);
    expect((await api.signIn(email, NEW_PASSWORD)).status).toBe(200);
  });

  test('needs the current password', async () => {
    const { token } = await signUpUser(server);
    expect((await api.changePassword(token, { password: 'incorrect' }, NEW_PASSWORD)).body.code).toBe(
      'INVALID_PASSWORD',
    );
  });

  test('uses up its confirmation code', async () => {
    const user = await signUpUser(server);
    const proof = { code: await api.receiveConfirmationCode(user) };
    expect((await api.changePassword(user.token, proof, NEW_PASSWORD)).status).toBe(200);
    expect((await api.deleteAccount(user.token, proof)).body.code).toBe('INVALID_OTP');
  });
});

describe('account deletion', () => {
  async function deleteActiveUser() {
    const [friendDevice, device] = await openSharingFriends(generateHandle('Name'));
    const { user } = device;
    await device.transact(buildSpending(device.context, { note: 'Own spending' }));
    await device.transact(buildSpending(friendDevice.context, { note: 'Shared spending' }));
    await device.transact(sendFriendRequest(device.context, await signUpUser(server, 'User C')));
    await device.sync();
    await registerPushToken(server, user, `ExponentPushToken[${user.handle}]`);
    await api.receiveConfirmationCode(user);
    await api.receiveCode(user.email, 3);
    await api.deleteAccount(user.token, { password: PASSWORD });
    return { user, friendDevice };
  }

  test('leaves no address, name, handle, push token or content in any table', async () => {
    const { email, displayName, handle } = (await deleteActiveUser()).user;
    await expect.poll(() => searchDatabase(server, email, displayName, handle, 'Own spending')).toEqual([]);
  });

  test("leaves the user's id only on the empty tombstones that tell other devices", async () => {
    const { id } = (await deleteActiveUser()).user;
    const describeRow = ({ table, entity, fields, added_by: addedBy }) =>
      `${table} ${entity} ${fields} ${addedBy}`;
    await expect
      .poll(async () => new Set((await searchDatabase(server, id)).map(describeRow)))
      .toEqual(new Set(['public.records friendship null null', 'public.records member null null']));
  });

  test("keeps what the user added to a friend's item, unnamed", async () => {
    const { friendDevice } = await deleteActiveUser();
    await friendDevice.sync();
    expect(await friendDevice.readAll(transactionEntity)).toMatchObject([
      { note: 'Shared spending', addedBy: null },
    ]);
  });
});

describe('the hourly clean-up', () => {
  const runCleanUp = (daysAhead) =>
    eraseExpiredAccountData(server.services.database, Date.now() + daysAhead * MS_PER_DAY);

  test('erases the addresses of an unused code and of its client', async () => {
    const [email, clientAddress] = [generateEmail(), generateClientAddress()];
    await api.requestCode(email, { clientAddress });
    await runCleanUp(1);
    await expect.poll(() => searchDatabase(server, email, clientAddress)).toEqual([]);
  });

  test('erases a sign-up that is still unfinished after a week', async () => {
    const email = generateEmail();
    const token = await verifyAddress(server, email);
    await runCleanUp(6);
    expect(await api.isSignedIn(token)).toBe(true);
    await runCleanUp(8);
    await expect.poll(() => searchDatabase(server, email)).toEqual([]);
  });

  test('keeps an account whose sessions have all expired', async () => {
    const { email } = await signUpUser(server);
    await runCleanUp(365);
    expect((await api.signIn(email, PASSWORD)).status).toBe(200);
  });
});
