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
import { getPosterImage } from './poster-store.ts';
import { searchTitles } from './search-titles.ts';
import { convertRowToDetail, findTitleRow } from './title-table.ts';

const POSTER_MAX_AGE_SECONDS = 7 * 24 * 60 * 60;
/** For a drawn poster that replaces artwork whose download failed. */
const FALLBACK_MAX_AGE_SECONDS = 60 * 60;

export const searchType = type({
  query: type.string.atLeastLength(MIN_TITLE_QUERY_LENGTH).atMostLength(MAX_TITLE_QUERY_LENGTH),
  'type?': titleKindType,
});
export const titleParametersType = type({ externalId: externalIdType });

export function registerTitleRoutes(app: FastifyInstance, services: Services): void {
  const { auth, database } = services;

  app.get('/api/titles', async (request) => {
    await requireSession(auth, request.headers.authorization);
    const search = parseInput(searchType, request.query);
    return { titles: await searchTitles(database, search.query, search.type) };
  });

  app.get('/api/titles/:externalId', async (request) => {
    await requireSession(auth, request.headers.authorization);
    const row = await findTitleRow(database, parseInput(titleParametersType, request.params).externalId);
    return { title: row ? convertRowToDetail(row) : null };
  });

  // Public, because an image element cannot send a bearer token.
  app.get('/api/posters/:externalId', async (request, reply) => {
    const row = await findTitleRow(database, parseInput(titleParametersType, request.params).externalId);
    if (!row) throw new HttpError(404, 'NOT_FOUND', 'No title has the given externalId');
    const image = await getPosterImage(services, row);
    const maxAge = image || row.poster_path === null ? POSTER_MAX_AGE_SECONDS : FALLBACK_MAX_AGE_SECONDS;
    return reply
      .headers({
        'cache-control': `public, max-age=${maxAge}`,
        'cross-origin-resource-policy': 'cross-origin',
      })
      .type(image?.contentType ?? 'image/svg+xml')
      .send(image?.content ?? drawPoster(convertRowToDetail(row)));
  });
}
