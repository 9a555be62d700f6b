import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import websocket from '@fastify/websocket';
import { MAX_REQUEST_BYTES } from '@all-one/sync';
import Fastify, { type FastifyInstance } from 'fastify';
import type { ExternalServices } from '../services.ts';
import type { Settings } from '../settings.ts';
import { logHooks, logSerializers } from './log-serializers.ts';
import { describeError, HttpError } from './http-error.ts';

const SHUTDOWN_GRACE_PERIOD_MS = 3000;
/** With zlib's defaults, compressing a page of records takes longer than reading it from the database. */
const GZIP_OPTIONS = { level: 2, chunkSize: 128 * 1024 };
/** Per process. It is high because a mobile carrier puts many users behind one address. */
export const MAX_REQUESTS_PER_ADDRESS_PER_MINUTE = 6000;

/** Returns a Fastify instance with the plugins that every route shares, and no routes. */
export async function createApp(
  settings: Settings,
  logStream?: ExternalServices['logStream'],
): Promise<FastifyInstance> {
  const app = Fastify({
    logger: { level: settings.logLevel, serializers: logSerializers, hooks: logHooks, stream: logStream },
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    bodyLimit: MAX_REQUEST_BYTES,
  });

  app.setErrorHandler((error, request, reply) => {
    const { status, body } = describeError(error);
    if (status === 500) request.log.error({ err: error }, 'Request failed');
    return reply.status(status).send(body);
  });

  // A connection that is open but has sent no request does not count as idle, and would block the stop.
  app.addHook('preClose', async () => {
    setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_PERIOD_MS).unref();
  });

  // Responses hold users' data. A route whose response may be cached overrides this.
  app.addHook('onRequest', async (_request, reply) => void reply.header('cache-control', 'no-store'));

  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'none'"],
        frameAncestors: ["'none'"],
        scriptSrc: ["'self'"],
        manifestSrc: ["'self'"],
        imgSrc: ["'self'", 'data:'],
        // React Native for Web injects its style sheets at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        connectSrc: ["'self'", ...(settings.appSentryDsn ? [new URL(settings.appSentryDsn).origin] : [])],
        fontSrc: ["'self'"],
        upgradeInsecureRequests: settings.publicUrl.startsWith('https:') ? [] : null,
      },
    },
  });
  await app.register(cors, {
    origin: settings.allowedOrigins,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['set-auth-token'],
    maxAge: 7200,
  });
  await app.register(rateLimit, {
    max: MAX_REQUESTS_PER_ADDRESS_PER_MINUTE,
    timeWindow: 60_000,
    errorResponseBuilder: (_request, { max }) =>
      new HttpError(429, 'RATE_LIMITED', `An address is limited to ${max} requests a minute`),
  });
  await app.register(compress, {
    encodings: ['gzip'],
    customTypes: /^application\/x-ndjson/,
    flushOnIdle: true,
    globalDecompression: false,
    zlibOptions: GZIP_OPTIONS,
  });
  await app.register(websocket, { options: { maxPayload: MAX_REQUEST_BYTES } });
  return app;
}
