import { beforeEach, expect, test, vi } from 'vitest';
import { createSignInMethods } from '../../apps/app/src/services/adapters/http-sign-in.ts';
import { SessionManager } from '../../apps/app/src/services/adapters/session-manager.ts';
import { createAccountApi } from '../support/account-api.ts';
import { setUpServer } from '../support/backend.ts';
import { PASSWORD, signUpUser } from '../support/server.ts';

// The phone's adapters run against the real server, with stand-ins for their native modules.
const { keychain, showPrompt, closeStore } = vi.hoisted(() => ({
  keychain: new Map(),
  showPrompt: vi.fn(),
  closeStore: vi.fn(),
}));
vi.mock('expo-device', () => ({ modelName: 'Pixel 9' }));
vi.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setItemAsync: async (key, value) => keychain.set(key, value),
}));
vi.mock('../../apps/app/src/services/adapters/provider-prompts.ts', () => ({
  findNativePrompt: () => showPrompt,
}));
vi.mock('../../apps/app/src/services/adapters/synced-store.ts', () => ({
  openSyncedStore: async () => ({ reconnect() {}, close: closeStore }),
}));
vi.mock('../../apps/app/src/services/adapters/connectivity.ts', () => ({ subscribeToConnectivity() {} }));

const server = setUpServer({ optionalServices: ['openId'] });
const api = createAccountApi(server);

const PROVIDER = { id: 'local' };

let user, sessions, phone;

beforeEach(async () => {
  vi.resetAllMocks();
  keychain.clear();
  user = await signUpUser(server);
  sessions = new SessionManager(server.url);
  phone = createSignInMethods(server.url, sessions);
});

test('the token is kept in the secure store', async () => {
  await phone.signInWithPassword(user.email, PASSWORD);
  expect(await api.isSignedIn(JSON.parse(keychain.get('session')).token)).toBe(true);
});

test('the phone is listed by its model', async () => {
  await phone.signInWithPassword(user.email, PASSWORD);
  expect((await api.listDevices(sessions.getToken()))[0]).toMatchObject({ kind: 'app', name: 'Pixel 9' });
});

test("an ID token from the system's prompt signs in", async () => {
  showPrompt.mockImplementation((_provider, nonce) =>
    server.openIdProvider.buildIdToken({ sub: user.email, email: user.email, email_verified: true, nonce }),
  );
  await phone.signInWithProvider(PROVIDER);
  expect(sessions.session.getSnapshot()).toMatchObject({ status: 'signed-in', profile: { id: user.id } });
});

test('a cancelled prompt is not an error, and starts no session', async () => {
  showPrompt.mockResolvedValue(null);
  await phone.signInWithProvider(PROVIDER);
  expect(keychain.size).toBe(0);
});

test("renewing the session of an account that was deleted elsewhere erases the phone's copy", async () => {
  await phone.signInWithPassword(user.email, PASSWORD);
  await api.deleteAccount(user.token, { password: PASSWORD });
  await phone.signInWithCode(user.email, await api.receiveCode(user.email, 2));
  expect(closeStore).toHaveBeenCalledExactlyOnceWith({ erase: true });
});
