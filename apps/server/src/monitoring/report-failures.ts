import type { FastifyInstance } from 'fastify';
import { requireSession } from '../accounts/session.ts';
import { describeError } from '../http/http-error.ts';
import type { Services } from '../services.ts';

/** Reports every request that ends in a 500. Call it before registering routes. */
export function reportFailedRequests(app: FastifyInstance, { auth, errorReporter }: Services): void {
  app.addHook('onError', async (request, _reply, error) => {
    if (describeError(error).status !== 500) return;
    // The lookup fails for an anonymous request, and when the database is what failed.
    void requireSession(auth, request.headers.authorization)
      .catch(() => undefined)
      .then((session) =>
        errorReporter.reportError(error, { route: request.routeOptions.url, userId: session?.userId }),
      );
  });
}

/** Replaces Node's own handlers, which print the error's message. */
export function reportProcessFailures({ errorReporter, logger }: Services): void {
  // graphile-worker does not await the statement that records a job's outcome. By default, losing the
  // database during a job would therefore end the process.
  process.on('unhandledRejection', (error) => {
    logger.error({ err: error }, 'Unhandled rejection');
    errorReporter.reportError(error, {});
  });
  process.once('uncaughtException', (error) => {
    logger.fatal({ err: error }, 'Uncaught exception');
    errorReporter.reportError(error, {});
    void errorReporter.close().finally(() => process.exit(1));
  });
}
