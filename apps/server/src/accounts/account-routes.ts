import { currentPasswordType, registrationType, type Account } from '@all-one/domain/account';
import { type } from 'arktype';
import { isAPIError } from 'better-auth/api';
import type { FastifyInstance } from 'fastify';
import { HttpError, parseInput } from '../http/http-error.ts';
import type { Services } from '../services.ts';
import { createProfile } from './create-profile.ts';
import { deleteAccount } from './delete-account.ts';
import { findProfile } from './profiles.ts';
import { buildAuthHeaders, requireSession, type Session } from './session.ts';
import { consumeAttempt } from './throttle.ts';

const deletionType = type({ password: currentPasswordType });

export function registerAccountRoutes(app: FastifyInstance, services: Services): void {
  const { auth, database } = services;

  async function getAccount({ userId, email }: Session): Promise<Account> {
    return { email, profile: (await findProfile(database, 'user_id', userId)) ?? null };
  }

  app.get('/api/account', async (request) =>
    getAccount(await requireSession(auth, request.headers.authorization)),
  );

  app.post('/api/account', async (request) => {
    const session = await requireSession(auth, request.headers.authorization);
    const registration = parseInput(registrationType, request.body);
    // A repeat after a lost response must change neither the password nor the profile.
    if (!(await findProfile(database, 'user_id', session.userId))) {
      // An earlier attempt that ended in "handle taken" has left a password, which this one replaces.
      await database
        .deleteFrom('account')
        .where('userId', '=', session.userId)
        .where('providerId', '=', 'credential')
        .execute();
      await auth.api.setPassword({
        headers: buildAuthHeaders(request.headers.authorization),
        body: { newPassword: registration.password },
      });
      await createProfile(services, session.userId, registration);
    }
    return getAccount(session);
  });

  app.delete('/api/account', async (request) => {
    const session = await requireSession(auth, request.headers.authorization);
    const { password } = parseInput(deletionType, request.body);
    await consumeAttempt(services, 'password', session.email);
    try {
      await auth.api.verifyPassword({
        headers: buildAuthHeaders(request.headers.authorization),
        body: { password },
      });
    } catch (error) {
      throw isAPIError(error) ? new HttpError(403, 'INVALID_PASSWORD', 'Password does not match') : error;
    }
    await deleteAccount(services, session);
    return {};
  });
}
