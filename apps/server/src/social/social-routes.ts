import { handleType, normalizeHandle } from '@all-one/domain/social';
import { type } from 'arktype';
import type { FastifyInstance } from 'fastify';
import { findProfile } from '../accounts/profiles.ts';
import { requireSession } from '../accounts/session.ts';
import { consumeAttempt } from '../accounts/throttle.ts';
import { parseInput } from '../http/http-error.ts';
import type { Services } from '../services.ts';

export const searchType = type({ handle: type('string').pipe(normalizeHandle, handleType) });

export function registerSocialRoutes(app: FastifyInstance, services: Services): void {
  app.get('/api/profiles', async (request) => {
    const { userId } = await requireSession(services.auth, request.headers.authorization);
    const { handle } = parseInput(searchType, request.query);
    await consumeAttempt(services, 'handle-search', userId);
    return { profile: (await findProfile(services.database, 'handle', handle)) ?? null };
  });
}
