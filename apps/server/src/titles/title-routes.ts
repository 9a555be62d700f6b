import {
  drawPoster,
  externalIdType,
  MAX_TITLE_QUERY_LENGTH,
  MIN_TITLE_QUERY_LENGTH,
  titleKindType,
} from '@all-one/domain/titles';
import { type } from 'arktype';
import type { FastifyInstance } from 'fastify';
import { requireSession } from '../accounts/session.ts';
import { HttpError, parseInput } from '../http/http-error.ts';
import type { Services } from '../services.ts';
import { createTableCatalog } from './title-table.ts';

const searchType = type({
  query: type.string.atLeastLength(MIN_TITLE_QUERY_LENGTH).atMostLength(MAX_TITLE_QUERY_LENGTH),
  'type?': titleKindType,
});
const titleParametersType = type({ externalId: externalIdType });

export function registerTitleRoutes(app: FastifyInstance, { auth, database }: Services): void {
  const catalog = createTableCatalog(database);

  app.get('/api/titles', async (request) => {
    await requireSession(auth, request.headers.authorization);
    const search = parseInput(searchType, request.query);
    return { titles: await catalog.search(search.query, search.type) };
  });

  app.get('/api/titles/:externalId', async (request) => {
    await requireSession(auth, request.headers.authorization);
    return { title: await catalog.detail(parseInput(titleParametersType, request.params).externalId) };
  });

  // Public, because an image element cannot send a bearer token.
  app.get('/api/posters/:externalId', async (request, reply) => {
    const title = await catalog.detail(parseInput(titleParametersType, request.params).externalId);
    if (!title) throw new HttpError(404, 'NOT_FOUND', 'No title has the given externalId');
    return reply
      .headers({ 'cache-control': 'public, max-age=604800', 'cross-origin-resource-policy': 'cross-origin' })
      .type('image/svg+xml')
      .send(drawPoster(title));
  });
}
