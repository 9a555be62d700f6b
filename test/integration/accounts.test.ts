import { categoryEntity } from '@all-one/domain/money';
import { schema } from '@all-one/domain/schema';
import { getMigrations } from 'better-auth/db/migration';
import { expect, test } from 'vitest';
import { createAccountApi } from '../support/account-api.ts';
import { openNewUserDevice, setUpServer } from '../support/backend.ts';
import { PASSWORD, sendRequest, signUpUser } from '../support/server.ts';

const server = setUpServer();
const { isSignedIn, signIn } = createAccountApi(server);

test('a new account has its settings, one budget with default categories, and nothing else', async () => {
  const device = await openNewUserDevice(server);
  const seededEntityNames = [];
  for (const entity of schema.entities)
    if ((await device.readAll(entity)).length > 0) seededEntityNames.push(entity.name);
  expect(seededEntityNames.sort()).toEqual(['budget', 'category', 'settings']);
  expect((await device.readAll(categoryEntity)).map(({ name }) => name)).toContain('Food');
});

test('the password signs in, with the address in any case', async () => {
  const { email } = await signUpUser(server);
  expect(await isSignedIn((await signIn(email.toUpperCase(), PASSWORD)).token)).toBe(true);
});

test('a wrong password and an unknown address get the same response', async () => {
  const { email } = await signUpUser(server);
  const response = await signIn(email, 'incorrect password');
  expect(response.status).toBe(401);
  expect(await signIn('unknown@example.com', 'incorrect password')).toEqual(response);
});

test('a handle that is taken is refused', async () => {
  const { handle } = await signUpUser(server);
  await expect(signUpUser(server, 'User B', { handle })).rejects.toThrow('status 409');
});

test('signing out ends the session', async () => {
  const { token } = await signUpUser(server);
  await sendRequest(server, 'POST', '/api/auth/sign-out', { token });
  expect(await isSignedIn(token)).toBe(false);
});

test('handle search takes any case and "@", and returns only the public profile', async () => {
  const { id, handle, token } = await signUpUser(server, 'User A');
  const { body } = await sendRequest(server, 'GET', `/api/profiles?handle=@${handle.toUpperCase()}`, {
    token,
  });
  expect(body).toEqual({ profile: { id, handle, displayName: 'User A' } });
});

test('handle search does not match a prefix', async () => {
  const { handle, token } = await signUpUser(server);
  expect(
    (await sendRequest(server, 'GET', `/api/profiles?handle=${handle.slice(0, -1)}`, { token })).body,
  ).toEqual({ profile: null });
});

test('account deletion needs the password', async () => {
  const { token } = await signUpUser(server);
  expect(
    (await sendRequest(server, 'DELETE', '/api/account', { token, body: { password: 'incorrect' } })).status,
  ).toBe(403);
  expect(await isSignedIn(token)).toBe(true);
});

test("account deletion removes the user's records and sessions", async () => {
  const { id, token } = await signUpUser(server);
  await sendRequest(server, 'DELETE', '/api/account', { token, body: { password: PASSWORD } });
  expect(
    await server.services.database
      .selectFrom('records')
      .selectAll()
      .where('space_id', 'like', `${id}%`)
      .execute(),
  ).toEqual([]);
  expect(await isSignedIn(token)).toBe(false);
});

test('the migrations contain every table and column that better-auth expects', async () => {
  expect(await getMigrations(server.services.auth.options)).toMatchObject({ toBeCreated: [], toBeAdded: [] });
});
