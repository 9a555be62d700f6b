import type { Profile } from '@all-one/domain/social';
import { createProfile } from '@all-one/server/accounts/create-profile';
import type { Services } from '@all-one/server/services';
import { generateId } from '@all-one/sync';
import { makeSignature } from 'better-auth/crypto';

export const REGIONAL_DEFAULTS = { currency: 'GBP', weightUnit: 'kg', distanceUnit: 'km' } as const;

export async function insertAccount(
  services: Services,
  { id, email, handle, displayName }: Profile & { email: string },
) {
  const userRow = { id, email, name: '', emailVerified: true, createdAt: new Date() };
  await services.database.insertInto('user').values(userRow).execute();
  await createProfile(services, id, { handle, displayName, ...REGIONAL_DEFAULTS });
}

export async function insertSession({ auth, settings }: Services, userId: string) {
  const { token } = await (await auth.$context).internalAdapter.createSession(userId);
  return `${token}.${await makeSignature(token, settings.authSecret)}`;
}

/** `signUpUser` without the mail and the password, which take most of its time. */
export async function insertUser(
  { services, url }: { services: Services; url: string },
  displayName = 'User A',
) {
  const id = generateId();
  const user = { id, displayName, handle: `user_${id}`, email: `${id}@example.com` };
  await insertAccount(services, user);
  const context = { userId: id, generateId, getTime: Date.now };
  return { ...user, token: await insertSession(services, id), serverUrl: url, context };
}
