import { expect, test } from 'vitest';
import {
  buildWrongCode,
  createAccountApi,
  generateEmail,
  repeatRequest,
  searchDatabase,
} from '../support/account-api.ts';
import { setUpServer } from '../support/backend.ts';
import { PASSWORD, signUpUser, verifyAddress } from '../support/server.ts';

const server = setUpServer();
const api = createAccountApi(server);

const NEW_PASSWORD = 'another long password';

test('a code signs in to an existing account', async () => {
  const { id, email } = await signUpUser(server);
  const { token } = await api.signInWithCode(email, await api.receiveCode(email, 2));
  expect((await api.getAccount(token)).body.profile.id).toBe(id);
});

test('a code works once, also when it is sent twice at the same time', async () => {
  const email = generateEmail();
  const code = await api.receiveCode(email, 1);
  const responses = await Promise.all([api.signInWithCode(email, code), api.signInWithCode(email, code)]);
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
});

test('successive codes for one address differ', async () => {
  const email = generateEmail();
  const codes = new Set();
  for (const messageNumber of [1, 2, 3]) codes.add(await api.receiveCode(email, messageNumber));
  expect(codes.size).toBeGreaterThan(1);
});

test('a code expires after 10 minutes', async () => {
  const email = generateEmail();
  const code = await api.receiveCode(email, 1);
  await server.services.pool.query(
    `update verification set "expiresAt" = "expiresAt" - interval '10 minutes'`,
  );
  expect((await api.signInWithCode(email, code)).body.code).toBe('OTP_EXPIRED');
});

test('three wrong guesses invalidate a code', async () => {
  const email = generateEmail();
  const code = await api.receiveCode(email, 1);
  await repeatRequest(3, () => api.signInWithCode(email, buildWrongCode(code)));
  expect((await api.signInWithCode(email, code)).body.code).toBe('OTP_LOCKED');
});

test('a code is not stored in plain text', async () => {
  const email = generateEmail();
  const code = await api.receiveCode(email, 1);
  const stored = (await searchDatabase(server, email)).find(({ table }) => table === 'public.verification');
  expect(stored.value.split(':')).not.toContain(code);
});

test('a known and an unknown address get the same responses throughout a password reset', async () => {
  async function recordResponses(email, messageNumber) {
    const wrongCode = buildWrongCode(await api.receiveCode(email, messageNumber));
    const guesses = await repeatRequest(5, () => api.resetPassword(email, wrongCode, NEW_PASSWORD));
    return [...guesses, await api.requestCode(email)];
  }
  const { email } = await signUpUser(server);
  expect(await recordResponses(generateEmail(), 1)).toEqual(await recordResponses(email, 2));
});

test("requesting a code for someone else's address creates no user", async () => {
  const email = generateEmail();
  await api.requestCode(email);
  expect((await searchDatabase(server, email)).map(({ table }) => table)).not.toContain('public.user');
});

test('a password sent before the owner verified the address never works', async () => {
  const email = generateEmail();
  await api.post('/auth/sign-up/email', { email, password: PASSWORD, name: 'User B' });
  await api.resetPassword(email, '000000', PASSWORD);
  await verifyAddress(server, email);
  expect((await api.signIn(email, PASSWORD)).status).toBe(401);
});

test('a password reset replaces the password', async () => {
  const { email } = await signUpUser(server);
  await api.resetPassword(email, await api.receiveCode(email, 2), NEW_PASSWORD);
  expect((await api.signIn(email, PASSWORD)).status).toBe(401);
  expect((await api.signIn(email, NEW_PASSWORD)).status).toBe(200);
});

test('a password reset signs its device in and every other out', async () => {
  const user = await signUpUser(server);
  const { token } = await api.resetPassword(user.email, await api.receiveCode(user.email, 2), NEW_PASSWORD);
  expect(await api.isSignedIn(token)).toBe(true);
  expect(await api.isSignedIn(user.token)).toBe(false);
});

test('a password that is too short does not use up the reset code', async () => {
  const { email } = await signUpUser(server);
  const code = await api.receiveCode(email, 2);
  expect((await api.resetPassword(email, code, 'short')).status).toBe(400);
  expect((await api.resetPassword(email, code, NEW_PASSWORD)).status).toBe(200);
});
