import Fastify, { type FastifyInstance } from 'fastify';
import type pg from 'pg';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Services } from '../services.ts';

function registerGauge(registry: Registry, name: string, help: string, readValue: () => number): void {
  new Gauge({
    name,
    help,
    registers: [registry],
    collect(): void {
      this.set(readValue());
    },
  });
}

function createRegistry(app: FastifyInstance, pool: pg.Pool): Registry {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  registerGauge(registry, 'sync_sockets', 'Open sync sockets', () => app.websocketServer.clients.size);
  registerGauge(registry, 'database_connections', 'Open pool connections', () => pool.totalCount);
  registerGauge(
    registry,
    'database_waiting_queries',
    'Queries waiting for a connection',
    () => pool.waitingCount,
  );

  const requestDuration = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Time to answer an HTTP request',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });
  app.addHook('onResponse', async ({ method, routeOptions }, { statusCode, elapsedTime }) => {
    // A route's pattern, unlike its URL, has few values and holds no user data.
    requestDuration.observe(
      { method, route: routeOptions.url ?? 'unmatched', status: statusCode },
      elapsedTime / 1000,
    );
  });
  return registry;
}

/** Serves the Prometheus metrics of `app` on a port of their own, which is never the public one. */
export async function startMetricsServer(
  app: FastifyInstance,
  { settings, pool }: Services,
): Promise<FastifyInstance | undefined> {
  if (settings.metricsPort === null) return undefined;
  const registry = createRegistry(app, pool);
  const server = Fastify({ forceCloseConnections: true });
  server.get('/metrics', async (_request, reply) =>
    reply.type(registry.contentType).send(await registry.metrics()),
  );
  await server.listen({ port: settings.metricsPort, host: settings.metricsHost });
  return server;
}
