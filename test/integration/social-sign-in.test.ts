import { NATIVE_SOCIAL_CALLBACK_URL } from '@all-one/domain/account';
import { describe, expect, test } from 'vitest';
import { createAccountApi, generateEmail, searchDatabase } from '../support/account-api.ts';
import { setUpServer } from '../support/backend.ts';
import { PASSWORD, sendRequest, signUpUser } from '../support/server.ts';

const server = setUpServer({ optionalServices: ['openId'] });
const api = createAccountApi(server);

const startRedirect = (returnUrl = NATIVE_SOCIAL_CALLBACK_URL) =>
  api.post('/auth/sign-in/redirect', { provider: 'local', returnUrl });
const redeemHandoff = ({ params, verifier }) =>
  api.post('/auth/sign-in/handoff', { code: params.code, verifier });
const postIdToken = (body) => api.post('/auth/sign-in/id-token', body);

async function fetchLocation(url, options) {
  return new URL((await fetch(url, { redirect: 'manual', ...options })).headers.get('location'));
}

/** Submits `answers` on the provider's page, and returns the parameters with which the app is opened. */
async function visitProvider(answers, followCallback = fetchLocation) {
  const { url, verifier } = (await startRedirect()).body;
  const callbackUrl = await fetchLocation(
    `${url.replace('/login', '/authorize')}&${new URLSearchParams(answers)}`,
  );
  return { verifier, params: Object.fromEntries((await followCallback(callbackUrl)).searchParams) };
}

const visitAsVerified = (email = generateEmail()) => visitProvider({ email, verified: 'on' });

async function buildIdTokenRequest(claims) {
  const { nonce } = (await api.post('/auth/sign-in/nonce')).body;
  const email = generateEmail();
  const idToken = await server.openIdProvider.buildIdToken({
    sub: email,
    email,
    email_verified: true,
    nonce,
    ...claims,
  });
  return { provider: 'local', idToken, nonce };
}

async function signUpWithoutPassword() {
  const email = generateEmail();
  const { token } = await redeemHandoff(await visitAsVerified(email));
  return { token, ...(await api.register(token)).body };
}

describe('by redirect', () => {
  test('a new user registers without a password', async () => {
    expect(await signUpWithoutPassword()).toMatchObject({
      hasPassword: false,
      profile: { displayName: 'User A' },
    });
  });

  test('a verified address joins its existing account', async () => {
    const { id, email } = await signUpUser(server);
    const { token } = await redeemHandoff(await visitAsVerified(email));
    expect((await api.getAccount(token)).body.profile.id).toBe(id);
  });

  test('an unverified address fails alike with and without an account', async () => {
    for (const email of [(await signUpUser(server)).email, generateEmail()]) {
      expect((await visitProvider({ email })).params).toEqual({ error: 'failed' });
    }
  });

  test('denying access reads as cancelled', async () => {
    expect((await visitProvider({ denied: '' })).params).toEqual({ error: 'cancelled' });
  });

  test('no session exists until the handoff code is redeemed', async () => {
    const { email, token } = await signUpUser(server);
    expect(Object.keys((await visitAsVerified(email)).params)).toEqual(['code']);
    expect(await api.listDevices(token)).toHaveLength(1);
  });

  test("a handoff code does not work with another client's verifier", async () => {
    const { params } = await visitAsVerified();
    const { verifier } = (await startRedirect()).body;
    expect((await redeemHandoff({ params, verifier })).status).toBe(401);
  });

  test('a handoff code works once', async () => {
    const handoff = await visitAsVerified();
    expect((await redeemHandoff(handoff)).status).toBe(200);
    expect((await redeemHandoff(handoff)).status).toBe(401);
  });

  test('the callback takes a posted form, as Apple sends', async () => {
    const handoff = await visitProvider({ email: generateEmail(), verified: 'on' }, (url) =>
      fetchLocation(url.origin + url.pathname, { method: 'POST', body: url.searchParams }),
    );
    expect((await redeemHandoff(handoff)).status).toBe(200);
  });

  test('a return URL of another origin is refused, also under NODE_ENV=test', async () => {
    expect((await startRedirect(server.inboxUrl)).status).toBe(403);
  });

  test("the provider's tokens are not stored", async () => {
    const { email } = await signUpWithoutPassword();
    await visitAsVerified(email);
    expect(
      (await searchDatabase(server, email)).filter(({ table }) => table === 'public.account'),
    ).toMatchObject([{ accessToken: null, refreshToken: null, idToken: null }]);
  });
});

describe('by ID token', () => {
  test('a token works once', async () => {
    const request = await buildIdTokenRequest();
    expect(await api.isSignedIn((await postIdToken(request)).token)).toBe(true);
    expect((await postIdToken(request)).status).toBe(401);
  });

  test('a nonce that the server did not issue is refused', async () => {
    const nonce = 'chosen-by-the-client';
    expect((await postIdToken({ ...(await buildIdTokenRequest({ nonce })), nonce })).status).toBe(401);
  });

  test.each([
    ['no nonce', { nonce: undefined }],
    ['another audience', { aud: 'another-app' }],
    ['a past expiry', { exp: 1 }],
  ])('a token with %s is refused', async (_name, claims) => {
    expect((await postIdToken(await buildIdTokenRequest(claims))).status).toBe(401);
  });

  test('an unverified address is refused alike with and without an account', async () => {
    const { email } = await signUpUser(server);
    const response = await postIdToken(await buildIdTokenRequest({ email, email_verified: false }));
    expect(response.status).toBe(401);
    expect(await postIdToken(await buildIdTokenRequest({ email_verified: false }))).toEqual(response);
  });
});

describe('a user with no password', () => {
  test('renews a session with a mailed code', async () => {
    const { email, profile } = await signUpWithoutPassword();
    const { token } = await api.signInWithCode(email, await api.receiveCode(email, 1));
    expect((await api.getAccount(token)).body.profile).toEqual(profile);
  });

  test('sets a password with a mailed code', async () => {
    const user = await signUpWithoutPassword();
    await api.changePassword(user.token, { code: await api.receiveConfirmationCode(user, 1) }, PASSWORD);
    expect((await api.signIn(user.email, PASSWORD)).status).toBe(200);
  });

  test('cannot be deleted with an arbitrary password', async () => {
    const { token } = await signUpWithoutPassword();
    expect((await api.deleteAccount(token, { password: PASSWORD })).status).toBe(403);
  });
});

describe('with Google and Apple configured', () => {
  const providers = {
    google: { clientId: 'google-id', clientSecret: 'secret' },
    apple: { clientId: 'apple-id', clientSecret: 'secret', bundleId: 'app.allone' },
  };
  const configuredServer = setUpServer({ environment: { SOCIAL_PROVIDERS: JSON.stringify(providers) } });

  test('the public config lists those two, without their secrets', async () => {
    expect((await sendRequest(configuredServer, 'GET', '/api/config')).body.socialProviders).toEqual([
      { id: 'apple', name: 'Apple', clientId: 'apple-id' },
      { id: 'google', name: 'Google', clientId: 'google-id' },
    ]);
  });

  // The URL is only built, never opened.
  test.each(['google', 'apple'])('the URL for %s names the client and the callback', async (provider) => {
    const { body } = await createAccountApi(configuredServer).post('/auth/sign-in/redirect', {
      provider,
      returnUrl: NATIVE_SOCIAL_CALLBACK_URL,
    });
    expect(Object.fromEntries(new URL(body.url).searchParams)).toMatchObject({
      client_id: `${provider}-id`,
      redirect_uri: `http://localhost/api/auth/callback/${provider}`,
    });
  });
});
