import type { AddressInfo } from 'node:net';
import { registerAccountRoutes } from './accounts/account-routes.ts';
import { registerAuthRoutes } from './accounts/auth-routes.ts';
import { createAuth } from './accounts/auth.ts';
import { registerConfigRoute } from './accounts/config-route.ts';
import { registerDeviceRoutes } from './accounts/device-routes.ts';
import { registerSocialSignInRoutes } from './accounts/social-sign-in-routes.ts';
import { createDatabase, createPool } from './db/database.ts';
import { migrateDatabase } from './db/migrate.ts';
import { createApp } from './http/create-app.ts';
import { registerWebApp } from './http/web-app.ts';
import { registerInviteRoutes } from './invites/invite-routes.ts';
import { startWorker } from './jobs/worker.ts';
import { createErrorReporter } from './monitoring/error-reporter.ts';
import { reportFailedRequests } from './monitoring/report-failures.ts';
import { registerAppLinkRoutes } from './operations/app-link-routes.ts';
import { registerHealthRoute } from './operations/health-route.ts';
import { startMetricsServer } from './operations/metrics.ts';
import { PushQueue } from './push/push-queue.ts';
import { registerPushRoutes } from './push/push-routes.ts';
import { startPushWorker } from './push/push-worker.ts';
import type { ExternalServices, Services } from './services.ts';
import type { Settings } from './settings.ts';
import { registerSocialRoutes } from './social/social-routes.ts';
import { NotificationBus } from './sync/notification-bus.ts';
import { registerSyncRoutes } from './sync/sync-routes.ts';
import { registerTitleRoutes } from './titles/title-routes.ts';

export interface RunningServer {
  readonly port: number;
  readonly metricsUrl: string | undefined;
  readonly services: Services;
  /** Finishes the requests and jobs in progress, then releases every connection. */
  stop(): Promise<void>;
}

/** Migrates the database and serves the API, the socket and, from `webDirectory`, the web app. */
export async function startServer(
  settings: Settings,
  external: ExternalServices,
  webDirectory?: string,
): Promise<RunningServer> {
  // Releases what has been started, in reverse order, if a later step throws.
  await using resources = new AsyncDisposableStack();

  const errorReporter = await createErrorReporter(settings.serverSentryDsn);
  resources.defer(() => errorReporter.close());

  const app = await createApp(settings, external.logStream);
  const pool = createPool(settings.databaseUrl, (error) =>
    app.log.warn({ err: error }, 'Database connection lost'),
  );
  resources.defer(() => pool.end());
  await migrateDatabase(pool);
  const database = createDatabase(pool);

  const bus = new NotificationBus(pool, app.log);
  resources.defer(() => bus.close());
  await bus.startListening();

  const pushQueue = new PushQueue({ ...external, settings, logger: app.log, database });
  resources.defer(() => pushQueue.flushEvents());

  const core = { ...external, settings, logger: app.log, errorReporter, pool, database, bus, pushQueue };
  const services = { ...core, auth: createAuth(core) };
  const worker = await startWorker(services);
  resources.defer(() => worker.stop());
  const pushWorker = await startPushWorker(services);
  resources.defer(() => pushWorker?.stop());

  const metricsServer = await startMetricsServer(app, services);
  resources.defer(() => metricsServer?.close());

  reportFailedRequests(app, services);
  registerHealthRoute(app, services);
  registerAppLinkRoutes(app, settings);
  registerConfigRoute(app, settings);
  registerAuthRoutes(app, services);
  registerSocialSignInRoutes(app, services);
  registerAccountRoutes(app, services);
  registerDeviceRoutes(app, services);
  registerSyncRoutes(app, services);
  registerSocialRoutes(app, services);
  registerInviteRoutes(app, services);
  registerPushRoutes(app, services);
  registerTitleRoutes(app, services);
  if (webDirectory) await registerWebApp(app, webDirectory);
  resources.defer(() => app.close());
  await app.listen({ port: settings.port, host: settings.host });

  const runningResources = resources.move();
  return {
    port: (app.server.address() as AddressInfo).port,
    metricsUrl: metricsServer && `${metricsServer.listeningOrigin}/metrics`,
    services,
    stop: () => runningResources.disposeAsync(),
  };
}
