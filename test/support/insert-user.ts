import { createProfile } from '@all-one/server/accounts/create-profile';
import { generateId } from '@all-one/sync';
import { makeSignature } from 'better-auth/crypto';

export const REGIONAL_DEFAULTS = { currency: 'GBP', weightUnit: 'kg', distanceUnit: 'km' };

export async function insertAccount(services, { id, email, handle, displayName }) {
  await services.database.insertInto('user').values({ id, email, name: '', emailVerified: true }).execute();
  await createProfile(services, id, { handle, displayName, ...REGIONAL_DEFAULTS });
}

export async function insertSession({ auth, settings }, userId) {
  const { token } = await (await auth.$context).internalAdapter.createSession(userId);
  return `${token}.${await makeSignature(token, settings.authSecret)}`;
}

/** `signUpUser` without the mail and the password, which take most of its time. */
export async function insertUser({ services, url }, displayName = 'User A') {
  const id = generateId();
  const user = { id, displayName, handle: `user_${id}`, email: `${id}@example.com` };
  await insertAccount(services, user);
  const context = { userId: id, generateId, getTime: Date.now };
  return { ...user, token: await insertSession(services, id), serverUrl: url, context };
}
