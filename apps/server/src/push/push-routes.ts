import { type } from 'arktype';
import type { FastifyInstance } from 'fastify';
import { requireSession } from '../accounts/session.ts';
import { parseInput } from '../http/http-error.ts';
import type { Services } from '../services.ts';
import { storeToken } from './push-tokens.ts';

export const registrationType = type({ token: /^Expo(?:nent)?PushToken\[[!-~]{1,200}\]$/ });

export function registerPushRoutes(app: FastifyInstance, { auth, database }: Services): void {
  app.post('/api/push-tokens', async (request) => {
    const { sessionId } = await requireSession(auth, request.headers.authorization);
    await storeToken(database, sessionId, parseInput(registrationType, request.body).token);
    return {};
  });
}
