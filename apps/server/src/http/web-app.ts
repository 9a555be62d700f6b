import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { HttpError } from './http-error.ts';

const CONTENT_HASH_PATTERN = /[.-][0-9a-f]{32}\b/;

/** Serves the exported web app from `directory`, answering every screen's address with its shell. */
export async function registerWebApp(app: FastifyInstance, directory: string): Promise<void> {
  await app.register(fastifyStatic, {
    root: directory,
    // The build writes a Brotli and a gzip copy of each compressible file.
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply, path) {
      reply.header(
        'cache-control',
        CONTENT_HASH_PATTERN.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
  });

  app.setNotFoundHandler((request, reply) => {
    const isNavigation =
      request.method === 'GET' &&
      !request.url.startsWith('/api/') &&
      request.headers.accept?.includes('text/html');
    if (!isNavigation) throw new HttpError(404, 'NOT_FOUND', 'No such route');
    return reply.sendFile('index.html');
  });
}
