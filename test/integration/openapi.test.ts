import { beforeAll, expect, test } from 'vitest';
import { buildOpenApiDocument } from '../../dev/openapi/build-document.ts';
import { ROUTE_DESCRIPTIONS } from '../../dev/openapi/route-descriptions.ts';
import { recordRoutes } from '../support/record-routes.ts';
import { sendRequest, signUpUser, startTestServer } from '../support/server.ts';

const routes = recordRoutes();
let server, user;

beforeAll(async () => {
  server = await startTestServer();
  user = await signUpUser(server);
  return () => server.stop();
});

test('docs/openapi.json is current; `npm run openapi` rewrites it', async () => {
  await expect(`${JSON.stringify(buildOpenApiDocument(), null, 2)}\n`).toMatchFileSnapshot(
    '../../docs/openapi.json',
  );
});

test("the described routes are exactly the server's", () => {
  const expected = routes.map(({ method, url }) => `${method} ${url}`);
  expect(Object.keys(ROUTE_DESCRIPTIONS).sort()).toEqual(expected.sort());
});

test.each([
  ['GET', '/health'],
  ['GET', '/api/config'],
  ['GET', '/api/account'],
  ['GET', '/api/account/devices'],
  ['GET', '/api/profiles?handle=nobody'],
  ['GET', '/api/titles?query=harbour'],
  ['GET', '/api/invites'],
  ['POST', '/api/invites', { spaceId: null }],
  ['POST', '/api/auth/sign-in/nonce'],
])('%s %s answers as described', async (method, url, body) => {
  const { response } = ROUTE_DESCRIPTIONS[`${method} ${url.split('?')[0]}`];
  const result = await sendRequest(server, method, url, { token: user.token, body });
  expect(() => response.onUndeclaredKey('reject').assert(result.body)).not.toThrow();
});
