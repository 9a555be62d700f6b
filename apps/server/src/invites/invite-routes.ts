import { spaceIdType } from '@all-one/domain/common';
import { inviteTokenType } from '@all-one/domain/invites';
import { type } from 'arktype';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { requireSession } from '../accounts/session.ts';
import { parseInput } from '../http/http-error.ts';
import type { Services } from '../services.ts';
import { acceptInvite, createInvite, listOpenInvites, previewInvite } from './invites.ts';

export const creationType = type({ spaceId: spaceIdType.or('null') });
export const inviteIdType = type({ id: 'string.uuid' });
// Tokens travel in a body, because proxies log URLs.
export const tokenBodyType = type({ token: inviteTokenType });

export function registerInviteRoutes(app: FastifyInstance, services: Services): void {
  const { database, getTime } = services;

  async function requireUserId(request: FastifyRequest): Promise<string> {
    return (await requireSession(services.auth, request.headers.authorization)).userId;
  }

  app.get('/api/invites', async (request) => ({
    invites: await listOpenInvites(database, await requireUserId(request), new Date(getTime())),
  }));

  app.post('/api/invites', async (request) =>
    createInvite(services, await requireUserId(request), parseInput(creationType, request.body).spaceId),
  );

  app.delete('/api/invites/:id', async (request) => {
    const userId = await requireUserId(request);
    const { id } = parseInput(inviteIdType, request.params);
    await database.deleteFrom('invites').where('id', '=', id).where('inviter_id', '=', userId).execute();
    return {};
  });

  app.post('/api/invites/preview', async (request) =>
    previewInvite(
      database,
      await requireUserId(request),
      parseInput(tokenBodyType, request.body).token,
      new Date(getTime()),
    ),
  );

  app.post('/api/invites/accept', async (request) =>
    acceptInvite(services, await requireUserId(request), parseInput(tokenBodyType, request.body).token),
  );
}
