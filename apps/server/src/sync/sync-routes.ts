import { Readable } from 'node:stream';
import { PAGE_STREAM_MEDIA_TYPE, SOCKET_PATH, SYNC_PATH } from '@all-one/sync';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { requireSession } from '../accounts/session.ts';
import { HttpError } from '../http/http-error.ts';
import type { Services } from '../services.ts';
import { createSyncServices, handleSyncRequest, serializeResponse, streamPages } from './exchange.ts';
import { SocketConnection } from './socket-connection.ts';

export function registerSyncRoutes(app: FastifyInstance, services: Services): void {
  const syncServices = { ...services, ...createSyncServices(services) };

  // CORS does not cover sockets. React Native sends the server's own address as the origin.
  async function checkOrigin({ headers: { origin, host } }: FastifyRequest): Promise<void> {
    const isAllowed =
      origin === undefined ||
      services.settings.allowedOrigins.includes(origin) ||
      URL.parse(origin)?.host === host;
    if (!isAllowed) throw new HttpError(403, 'FORBIDDEN_ORIGIN', 'Origin is not allowed');
  }

  app.post(SYNC_PATH, async (request, reply) => {
    const { userId } = await requireSession(services.auth, request.headers.authorization);
    const result = await handleSyncRequest(syncServices, userId, request.body);
    if (!result.hasMore || !request.headers.accept?.includes(PAGE_STREAM_MEDIA_TYPE))
      return reply.type('application/json').send(serializeResponse(result));
    return reply.type(PAGE_STREAM_MEDIA_TYPE).send(Readable.from(streamPages(syncServices, userId, result)));
  });

  app.get(
    SOCKET_PATH,
    { websocket: true, preValidation: checkOrigin },
    (socket) => void new SocketConnection(syncServices, socket),
  );
}
