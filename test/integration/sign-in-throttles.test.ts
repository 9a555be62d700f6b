import { describe, expect, test } from 'vitest';
import { createAccountApi, generateEmail, repeatRequest, searchDatabase } from '../support/account-api.ts';
import { setUpServer } from '../support/backend.ts';
import { generateClientAddress, PASSWORD, signUpUser } from '../support/server.ts';

const createClient = () => ({ clientAddress: generateClientAddress() });

async function countAllowed(attemptCount, send) {
  return (await repeatRequest(attemptCount, send)).filter(({ status }) => status !== 429).length;
}

describe('behind a trusted proxy', () => {
  let clockOffsetMs = 0;
  const server = setUpServer({ getTime: () => Date.now() + clockOffsetMs });
  const api = createAccountApi(server);

  test('codes are throttled by address across clients', async () => {
    const email = generateEmail();
    expect(await countAllowed(26, () => api.requestCode(email))).toBe(25);
  });

  test('codes are throttled by client across addresses', async () => {
    const client = createClient();
    expect(await countAllowed(11, () => api.requestCode(generateEmail(), client))).toBe(10);
  });

  test("a client's count is in the database, where every server process sees it", async () => {
    const client = createClient();
    await api.requestCode(generateEmail(), client);
    expect(await searchDatabase(server, `${client.clientAddress}|`)).toMatchObject([{ count: 1 }]);
  });

  test("one client's code requests do not lock the owner out", async () => {
    const [email, stranger] = [generateEmail(), createClient()];
    expect(await countAllowed(30, () => api.requestCode(email, stranger))).toBe(5);
    expect((await api.requestCode(email)).status).toBe(200);
  });

  test("a client that keeps guessing can no longer invalidate the owner's code", async () => {
    const [email, stranger] = [generateEmail(), createClient()];
    const guessCode = () => api.signInWithCode(email, '000000', stranger);
    await repeatRequest(10, guessCode);
    const code = await api.receiveCode(email, 1);
    await repeatRequest(3, guessCode);
    expect((await api.signInWithCode(email, code)).status).toBe(200);
  });

  test('a throttle ends with its window', async () => {
    const [email, client] = [generateEmail(), createClient()];
    await repeatRequest(6, () => api.requestCode(email, client));
    clockOffsetMs += 15 * 60_000;
    expect((await api.requestCode(email, client)).status).toBe(200);
  });

  test("one client's wrong passwords do not lock the owner out", async () => {
    const [{ email }, stranger] = [await signUpUser(server), createClient()];
    expect(await countAllowed(30, () => api.signIn(email, 'incorrect', stranger))).toBe(10);
    expect((await api.signIn(email, PASSWORD)).status).toBe(200);
  });

  test('wrong passwords from many clients block the password but not a code', async () => {
    const { email } = await signUpUser(server);
    await Promise.all(Array.from({ length: 25 }, () => api.signIn(email, 'incorrect')));
    expect((await api.signIn(email, PASSWORD)).status).toBe(429);
    expect((await api.signInWithCode(email, await api.receiveCode(email, 2))).status).toBe(200);
  });
});

describe('with no trusted proxy', () => {
  const api = createAccountApi(setUpServer({ environment: { TRUSTED_PROXIES: '' } }));

  test('X-Forwarded-For does not give a client a new limit', async () => {
    expect(await countAllowed(11, () => api.requestCode(generateEmail(), createClient()))).toBe(10);
  });
});
