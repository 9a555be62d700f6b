import { randomBytes, randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { generateId } from '@all-one/sync';
import { dropDatabase, getDatabaseUrl } from '../../dev/database.ts';
import { startLocalServer } from '../../dev/local-server.ts';

export const PASSWORD = 'correct horse battery';

/** Starts the real server on a new database, which `stop` drops. */
export async function startTestServer({ environment = {}, ...options } = {}) {
  const databaseUrl = getDatabaseUrl(`allone_test_${randomBytes(6).toString('hex')}`);
  const server = await startLocalServer({
    ...options,
    environment: {
      DATABASE_URL: databaseUrl,
      TRUSTED_PROXIES: '127.0.0.1',
      LOG_LEVEL: 'error',
      ...environment,
    },
  });
  return {
    ...server,
    async stop() {
      await server.stop();
      await dropDatabase(databaseUrl);
    },
  };
}

/** An `X-Forwarded-For` value that gives a simulated client its own rate-limit bucket. */
export function generateClientAddress() {
  return `127.${randomInt(1, 255)}.${randomInt(255)}.${randomInt(1, 255)}`;
}

export function generateHandle(prefix = 'user') {
  return `${prefix.toLowerCase().replace(/\W/g, '')}_${randomBytes(3).toString('hex')}`;
}

export async function sendRequest(
  server,
  method,
  path,
  { token, body, clientAddress = generateClientAddress() } = {},
) {
  const response = await fetch(server.url + path, {
    method,
    headers: {
      'x-forwarded-for': clientAddress,
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body && { 'content-type': 'application/json' }),
    },
    body: body && JSON.stringify(body),
  });
  return {
    status: response.status,
    token: response.headers.get('set-auth-token'),
    body: await response.json(),
  };
}

/** Resolves with the newest message to `email`, once there are at least `minimumCount`. */
export async function waitForMail(server, email, minimumCount = 1) {
  for (const deadline = Date.now() + 60_000; Date.now() < deadline; await sleep(20)) {
    const messages = (await (await fetch(`${server.inboxUrl}/messages`)).json()).filter(
      ({ to }) => to === email,
    );
    if (messages.length >= minimumCount) return { ...messages[0], code: /\d{6}/.exec(messages[0].text)?.[0] };
  }
  throw new Error(`Timed out waiting for message ${minimumCount} to ${email}`);
}

/** Returns the token of a new user who has verified `email` but has no profile yet. */
export async function verifyAddress(server, email) {
  await sendRequest(server, 'POST', '/api/auth/email-otp/send-verification-otp', { body: { email } });
  const { code } = await waitForMail(server, email);
  return (await sendRequest(server, 'POST', '/api/auth/sign-in/email-otp', { body: { email, otp: code } }))
    .token;
}

/** Signs up through the HTTP API. The result is also that user's `Profile`. */
export async function signUpUser(server, displayName = 'User A', registration = {}) {
  const handle = generateHandle(displayName);
  const email = `${handle}@example.com`;
  const token = await verifyAddress(server, email);
  const { status, body } = await sendRequest(server, 'POST', '/api/account', {
    token,
    body: {
      displayName,
      handle,
      password: PASSWORD,
      currency: 'GBP',
      weightUnit: 'kg',
      distanceUnit: 'km',
      ...registration,
    },
  });
  if (status !== 200) throw new Error(`Sign-up failed with status ${status}: ${body.message}`);
  return {
    ...body.profile,
    email,
    token,
    serverUrl: server.url,
    context: { userId: body.profile.id, generateId, getTime: Date.now },
  };
}
