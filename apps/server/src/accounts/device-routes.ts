import type { SignedInDevice } from '@all-one/domain/account';
import { type } from 'arktype';
import type { FastifyInstance } from 'fastify';
import type { Database } from '../db/database.ts';
import { parseInput } from '../http/http-error.ts';
import type { Services } from '../services.ts';
import { describeDevice } from './describe-device.ts';
import { revokeOtherSessions, revokeSessionById } from './revoke-sessions.ts';
import { requireSession, type Session } from './session.ts';

export const deviceParamsType = type({ id: /^\w+$/ });

/** The current device comes first, then the most recently active. */
async function listDevices(database: Database, { userId, sessionId }: Session): Promise<SignedInDevice[]> {
  const sessions = await database
    .selectFrom('session')
    .select(['id', 'userAgent', 'updatedAt'])
    .where('userId', '=', userId)
    .where('expiresAt', '>', new Date())
    .orderBy((expression) => expression('id', '<>', sessionId))
    .orderBy('updatedAt', 'desc')
    .execute();
  return sessions.map(({ id, userAgent, updatedAt }) => ({
    id,
    ...describeDevice(userAgent),
    isCurrent: id === sessionId,
    lastActiveAt: updatedAt.getTime(),
  }));
}

export function registerDeviceRoutes(app: FastifyInstance, services: Services): void {
  const { auth, database } = services;

  app.get('/api/account/devices', async (request) => ({
    devices: await listDevices(database, await requireSession(auth, request.headers.authorization)),
  }));

  app.delete('/api/account/devices/:id', async (request) => {
    const { userId } = await requireSession(auth, request.headers.authorization);
    await revokeSessionById(services, userId, parseInput(deviceParamsType, request.params).id);
    return {};
  });

  app.delete('/api/account/other-devices', async (request) => {
    await revokeOtherSessions(services, await requireSession(auth, request.headers.authorization));
    return {};
  });
}
