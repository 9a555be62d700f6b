import { SOCKET_PATH } from '@all-one/sync';
import { expect, test } from 'vitest';
import { setUpServer } from '../support/backend.ts';
import { insertUser, REGIONAL_DEFAULTS } from '../support/insert-user.ts';
import { recordRoutes } from '../support/record-routes.ts';
import { PASSWORD, sendRequest } from '../support/server.ts';

/** The socket takes its token in its first message. */
const PUBLIC_PATH_PREFIXES = ['/health', '/api/auth/', '/api/config', '/api/posters/', SOCKET_PATH];

const routes = recordRoutes();
const server = setUpServer();

test('every route that is not listed as public refuses a request with no session', async () => {
  const privateRoutes = routes.filter(
    ({ url }) => !PUBLIC_PATH_PREFIXES.some((prefix) => url.startsWith(prefix)),
  );
  const openRoutes = [];
  for (const { method, url } of privateRoutes) {
    const { status } = await sendRequest(server, method, url, {
      body: method === 'GET' ? undefined : { password: PASSWORD },
    });
    if (status !== 401) openRoutes.push(`${method} ${url}: ${status}`);
  }
  expect(privateRoutes).not.toEqual([]);
  expect(openRoutes).toEqual([]);
});

test.each([
  ['a common password', () => 'Password1'],
  ["the app's name", () => 'AllOne-2027!'],
  ["the user's address", ({ email }) => email],
])('%s is refused at registration, change and reset', async (_description, buildPassword) => {
  const { token, email, handle, displayName } = await insertUser(server);
  const password = buildPassword({ email });
  const responses = await Promise.all([
    sendRequest(server, 'POST', '/api/account', {
      token,
      body: { handle, displayName, password, ...REGIONAL_DEFAULTS },
    }),
    sendRequest(server, 'PUT', '/api/account/password', {
      token,
      body: { proof: { password: PASSWORD }, newPassword: password },
    }),
    sendRequest(server, 'POST', '/api/auth/reset-password', { body: { email, otp: '000000', password } }),
  ]);
  expect(responses.map(({ body }) => body.code)).toEqual(Array(3).fill('GUESSABLE_PASSWORD'));
});

test.each([
  { ageDays: 364, status: 200 },
  { ageDays: 366, status: 401 },
])('a session in constant use gets a $status after $ageDays days', async ({ ageDays, status }) => {
  const { id, token } = await insertUser(server);
  await server.services.pool.query(
    `update session set "createdAt" = now() - make_interval(days => $1) where "userId" = $2`,
    [ageDays, id],
  );
  expect((await sendRequest(server, 'GET', '/api/account', { token })).status).toBe(status);
});
