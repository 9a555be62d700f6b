import type { FastifyInstance } from 'fastify';
import type { Services } from '../services.ts';

const PROBE_QUERY = { text: 'select 1', query_timeout: 3000 };

/** Answers 200 while the database does, and 503 otherwise. */
export function registerHealthRoute(app: FastifyInstance, { pool }: Services): void {
  app.get('/health', { logLevel: 'warn' }, async (request, reply) => {
    try {
      await pool.query(PROBE_QUERY);
      return { status: 'ok' };
    } catch (error) {
      request.log.warn({ err: error }, 'Health check failed');
      return reply.status(503).send({ code: 'DATABASE_UNAVAILABLE', message: 'Database did not answer' });
    }
  });
}
