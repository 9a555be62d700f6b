import { once } from 'node:events';
import { removeTokenSignature } from '@all-one/domain/account';
import { SOCKET_PATH } from '@all-one/sync';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startLocalServer } from '../../dev/local-server.ts';
import { createAccountApi, searchDatabase } from '../support/account-api.ts';
import { setUpServer } from '../support/backend.ts';
import { PASSWORD, sendRequest, signUpUser } from '../support/server.ts';

const server = setUpServer();
const api = createAccountApi(server);

const NEW_PASSWORD = 'another long password';

const signOutDevice = (token, id) => sendRequest(server, 'DELETE', `/api/account/devices/${id}`, { token });
const signOutOthers = (token) => sendRequest(server, 'DELETE', '/api/account/other-devices', { token });
const getDeviceId = async (token) => (await api.listDevices(token))[0].id;

async function signUpOnTwoDevices() {
  const user = await signUpUser(server);
  return { ...user, otherToken: (await api.signIn(user.email, PASSWORD)).token };
}

async function getDaysUntilExpiry(token) {
  const [{ expiresAt }] = await searchDatabase(server, removeTokenSignature(token));
  return Math.round((expiresAt - Date.now()) / 86_400_000);
}

test('the token as the database stores it does not authenticate', async () => {
  const { token } = await signUpUser(server);
  const [session] = await searchDatabase(server, removeTokenSignature(token));
  expect(await api.isSignedIn(session.token)).toBe(false);
});

test('a token in a cookie or a query string does not authenticate', async () => {
  const token = encodeURIComponent((await signUpUser(server)).token);
  const headers = { cookie: `better-auth.session_token=${token}` };
  expect((await fetch(`${server.url}/api/account?token=${token}`, { headers })).status).toBe(401);
});

test('a session does not record the client address', async () => {
  const { token } = await signUpUser(server);
  expect(await searchDatabase(server, removeTokenSignature(token))).toMatchObject([{ ipAddress: null }]);
});

test('a session lasts 180 days', async () => {
  expect(await getDaysUntilExpiry((await signUpUser(server)).token)).toBe(180);
});

test('using a session extends it', async () => {
  const { id, token } = await signUpUser(server);
  await server.services.pool.query(
    `update session set "expiresAt" = now() + interval '5 days' where "userId" = $1`,
    [id],
  );
  await api.getAccount(token);
  expect(await getDaysUntilExpiry(token)).toBe(180);
});

test('a token without its signature can still sign out', async () => {
  const { token } = await signUpUser(server);
  await api.post('/auth/sign-out', undefined, { token: removeTokenSignature(token) });
  expect(await api.isSignedIn(token)).toBe(false);
});

test('the device list starts with the current device', async () => {
  const { token } = await signUpOnTwoDevices();
  expect(await api.listDevices(token)).toMatchObject([{ isCurrent: true }, { isCurrent: false }]);
});

test("a user cannot sign out another user's device", async () => {
  const [userA, userB] = [await signUpUser(server), await signUpUser(server, 'User B')];
  await signOutDevice(userB.token, await getDeviceId(userA.token));
  expect(await api.isSignedIn(userA.token)).toBe(true);
});

test.each([
  ['signing out the other devices', signOutOthers],
  ['a password change', (token) => api.changePassword(token, { password: PASSWORD }, NEW_PASSWORD)],
])('%s leaves only the current device', async (_name, send) => {
  const { token } = await signUpOnTwoDevices();
  await send(token);
  expect(await api.listDevices(token)).toMatchObject([{ isCurrent: true }]);
});

describe('an idle socket on a second server process closes', () => {
  let secondServer;
  beforeAll(async () => {
    secondServer = await startLocalServer({
      environment: {
        DATABASE_URL: server.services.settings.databaseUrl,
        SMTP_URL: server.services.settings.smtpUrl,
      },
    });
  });
  afterAll(() => secondServer.stop());

  async function openSocket(token) {
    const socket = new WebSocket(secondServer.url + SOCKET_PATH);
    await once(socket, 'open');
    socket.send(JSON.stringify({ type: 'authenticate', token }));
    await once(socket, 'message');
    return socket;
  }

  test.each([
    ['sign-out', ({ otherToken }) => api.post('/auth/sign-out', undefined, { token: otherToken })],
    [
      'sign-out from another device',
      async ({ token, otherToken }) => signOutDevice(token, await getDeviceId(otherToken)),
    ],
    ['sign-out of all other devices', ({ token }) => signOutOthers(token)],
    ['a password change', ({ token }) => api.changePassword(token, { password: PASSWORD }, NEW_PASSWORD)],
    [
      'a password reset',
      async ({ email }) => api.resetPassword(email, await api.receiveCode(email, 2), NEW_PASSWORD),
    ],
    ['account deletion', ({ token }) => api.deleteAccount(token, { password: PASSWORD })],
  ])('on %s', async (_name, endSession) => {
    const user = await signUpOnTwoDevices();
    const closing = once(await openSocket(user.otherToken), 'close');
    await endSession(user);
    expect((await closing)[0].code).toBe(4401);
  });
});
