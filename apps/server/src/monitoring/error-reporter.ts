import { buildAllowedEvent } from '@all-one/domain/monitoring';

const FLUSH_TIMEOUT_MS = 2000;

export interface ErrorReporter {
  /** `route` is a route's pattern or a job's name, never a URL. */
  reportError(error: unknown, context: { route?: string; userId?: string }): void;
  /** Sends the reports that are still queued. */
  close(): Promise<void>;
}

/** Without a `dsn`, Sentry's SDK is not loaded and reports are discarded. */
export async function createErrorReporter(dsn: string | null): Promise<ErrorReporter> {
  if (dsn === null) return { reportError() {}, async close() {} };

  const { defaultStackParser, LightNodeClient, makeNodeTransport, Scope } =
    await import('@sentry/node-core/light');
  const client = new LightNodeClient({
    dsn,
    transport: makeNodeTransport,
    stackParser: defaultStackParser,
    integrations: [],
    beforeSend: buildAllowedEvent,
  });
  client.init();
  return {
    reportError(error, { route, userId }) {
      const scope = new Scope();
      scope.setClient(client);
      scope.setUser({ id: userId }).setTag('route', route).captureException(error);
    },
    async close() {
      await client.close(FLUSH_TIMEOUT_MS);
    },
  };
}
