import { createSmtpMailSender } from '@all-one/server/mail/mail-sender';
import { startServer, type RunningServer } from '@all-one/server/server';
import type { ExternalServices } from '@all-one/server/services';
import { readSettings } from '@all-one/server/settings';
import { createDatabaseIfMissing } from './database.ts';
import { startMailCatcher, type MailListener } from './mail-catcher.ts';
import { OPENID_CLIENT_ID, startOpenIdProvider, type OpenIdProvider } from './openid-provider.ts';
import { PushReceiver } from './push-receiver.ts';
import { startSentryReceiver, type SentryReceiver } from './sentry-receiver.ts';
import { startTitleSourceStandIn, type TitleSourceStandIn } from './titles/source-stand-in.ts';

export interface LocalServer extends RunningServer {
  readonly url: string;
  readonly inboxUrl: string;
  readonly pushReceiver: PushReceiver;
  readonly openIdProvider: OpenIdProvider | undefined;
  readonly sentryReceiver: SentryReceiver | undefined;
  readonly titleSources: TitleSourceStandIn;
}

interface LocalServerOptions {
  /** Server settings. All but `DATABASE_URL` have a default here. */
  readonly environment: { readonly DATABASE_URL: string; readonly [name: string]: string | undefined };
  readonly webDirectory?: string;
  readonly getTime?: () => number;
  readonly onMail?: MailListener;
  readonly logStream?: ExternalServices['logStream'];
  /** The server runs without these, so each has a stand-in only on request. */
  readonly optionalServices?: readonly ('openId' | 'sentry')[];
}

function buildSocialProvidersSetting({ url }: OpenIdProvider): string {
  return JSON.stringify({
    openId: [{ id: 'local', name: 'Local OpenID', issuer: url, clientId: OPENID_CLIENT_ID }],
  });
}

/** Starts the real server with loopback stand-ins for its outside services. Dev and tests share it. */
export async function startLocalServer({
  environment,
  webDirectory,
  getTime = Date.now,
  onMail,
  logStream,
  optionalServices = [],
}: LocalServerOptions): Promise<LocalServer> {
  await using resources = new AsyncDisposableStack();
  await createDatabaseIfMissing(environment.DATABASE_URL);
  const mailCatcher = await startMailCatcher(onMail);
  resources.defer(() => mailCatcher.stop());
  const pushReceiver = new PushReceiver();
  const pushClient = await pushReceiver.start();
  resources.defer(() => pushReceiver.stop());
  const titleSources = await startTitleSourceStandIn();
  resources.defer(() => titleSources.stop());
  const openIdProvider = optionalServices.includes('openId')
    ? await startOpenIdProvider(() => server.port)
    : undefined;
  resources.defer(() => openIdProvider?.stop());
  const sentryReceiver = optionalServices.includes('sentry') ? await startSentryReceiver() : undefined;
  resources.defer(() => sentryReceiver?.stop());

  const settings = readSettings({
    HOST: '127.0.0.1',
    PORT: '0',
    PUBLIC_URL: 'http://localhost',
    AUTH_SECRET: 'development-only-secret-7f3a9c1e5b8d2046',
    SMTP_URL: mailCatcher.smtpUrl,
    MAIL_FROM: 'All One <no-reply@example.com>',
    PUSH_DELAY_SECONDS: '0',
    SOCIAL_PROVIDERS: openIdProvider && buildSocialProvidersSetting(openIdProvider),
    SERVER_SENTRY_DSN: sentryReceiver?.dsn,
    APP_SENTRY_DSN: sentryReceiver?.dsn,
    LOG_LEVEL: 'warn',
    ...titleSources.environment,
    ...environment,
  });
  const server: RunningServer = await startServer(
    settings,
    { mailSender: createSmtpMailSender(settings), pushClient, getTime, logStream },
    webDirectory,
  );
  resources.defer(() => server.stop());

  const runningResources = resources.move();
  return {
    ...server,
    url: `http://127.0.0.1:${server.port}`,
    inboxUrl: mailCatcher.inboxUrl,
    pushReceiver,
    openIdProvider,
    sentryReceiver,
    titleSources,
    stop: () => runningResources.disposeAsync(),
  };
}
