import {
  identityProofType,
  newPasswordType,
  profileFormType,
  registrationType,
  type Account,
} from '@all-one/domain/account';
import { type } from 'arktype';
import type { FastifyInstance } from 'fastify';
import type { Database } from '../db/database.ts';
import { HttpError, parseInput } from '../http/http-error.ts';
import type { Services } from '../services.ts';
import { createProfile } from './create-profile.ts';
import { deleteAccount } from './delete-account.ts';
import { requireProvenSession, sendConfirmationCode } from './identity-proof.ts';
import { assertUnguessable } from './password-policy.ts';
import { changePassword, PASSWORD_PROVIDER_ID } from './passwords.ts';
import { findProfile } from './profiles.ts';
import { requireSession, type Session } from './session.ts';
import { consumeAttempt } from './throttle.ts';
import { updateProfile } from './update-profile.ts';

export const passwordChangeType = type({ proof: identityProofType, newPassword: newPasswordType });

async function getAccount(database: Database, { userId, email }: Session): Promise<Account> {
  const identities = await database
    .selectFrom('account')
    .select('providerId')
    .where('userId', '=', userId)
    .execute();
  return {
    email,
    profile: (await findProfile(database, 'user_id', userId)) ?? null,
    hasPassword: identities.some(({ providerId }) => providerId === PASSWORD_PROVIDER_ID),
    hasSocialIdentity: identities.some(({ providerId }) => providerId !== PASSWORD_PROVIDER_ID),
  };
}

export function registerAccountRoutes(app: FastifyInstance, services: Services): void {
  const { auth, database } = services;

  app.get('/api/account', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    return getAccount(database, await requireSession(auth, request.headers.authorization));
  });

  app.post('/api/account', async (request) => {
    const session = await requireSession(auth, request.headers.authorization);
    const registration = parseInput(registrationType, request.body);
    const { hasPassword, hasSocialIdentity } = await getAccount(database, session);
    if (!registration.password && !hasPassword && !hasSocialIdentity) {
      throw new HttpError(400, 'INVALID_INPUT', 'password is required of a user with no social identity');
    }
    if (registration.password) assertUnguessable(registration.password, session.email);
    await consumeAttempt(services, 'claim-handle', session.userId);
    await createProfile(services, session.userId, registration);
    return getAccount(database, session);
  });

  app.put('/api/account/profile', async (request) => {
    const session = await requireSession(auth, request.headers.authorization);
    const fields = parseInput(profileFormType, request.body);
    await consumeAttempt(services, 'claim-handle', session.userId);
    await updateProfile(services, session.userId, fields);
    return getAccount(database, session);
  });

  app.post('/api/account/confirmation-code', async (request) => {
    await sendConfirmationCode(services, await requireSession(auth, request.headers.authorization));
    return {};
  });

  app.put('/api/account/password', async (request) => {
    const { email } = await requireSession(auth, request.headers.authorization);
    const { proof, newPassword } = parseInput(passwordChangeType, request.body);
    // Before the proof, which uses up a mailed code.
    assertUnguessable(newPassword, email);
    const session = await requireProvenSession(services, request.headers.authorization, proof);
    await changePassword(services, session, newPassword);
    return getAccount(database, session);
  });

  app.delete('/api/account', async (request) => {
    const proof = parseInput(identityProofType, request.body);
    await deleteAccount(services, await requireProvenSession(services, request.headers.authorization, proof));
    return {};
  });
}
