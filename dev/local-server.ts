import { createSmtpMailSender } from '@all-one/server/mail/mail-sender';
import { startServer, type RunningServer } from '@all-one/server/server';
import { readSettings } from '@all-one/server/settings';
import { createDatabaseIfMissing } from './database.ts';
import { startMailCatcher, type CaughtMessage } from './mail-catcher.ts';
import { PushReceiver } from './push-receiver.ts';
import { startTitleSourceStandIn, type TitleSourceStandIn } from './titles/source-stand-in.ts';

export interface LocalServer extends RunningServer {
  readonly url: string;
  readonly inboxUrl: string;
  readonly pushReceiver: PushReceiver;
  readonly titleSources: TitleSourceStandIn;
}

interface LocalServerOptions {
  /** Server settings. All but `DATABASE_URL` have a default here. */
  readonly environment: { readonly DATABASE_URL: string; readonly [name: string]: string | undefined };
  readonly webDirectory?: string;
  readonly getTime?: () => number;
  readonly onMail?: (message: CaughtMessage) => void;
}

/** Starts the real server with loopback stand-ins for its outside services. Dev and tests share it. */
export async function startLocalServer({
  environment,
  webDirectory,
  getTime = Date.now,
  onMail,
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

  const settings = readSettings({
    HOST: '127.0.0.1',
    PORT: '0',
    PUBLIC_URL: 'http://localhost',
    AUTH_SECRET: 'development-only-secret-7f3a9c1e5b8d2046',
    SMTP_URL: mailCatcher.smtpUrl,
    MAIL_FROM: 'All One <no-reply@example.com>',
    PUSH_DELAY_SECONDS: '0',
    LOG_LEVEL: 'warn',
    ...titleSources.environment,
    ...environment,
  });
  const server = await startServer(
    settings,
    { mailSender: createSmtpMailSender(settings), pushClient, getTime },
    webDirectory,
  );
  resources.defer(() => server.stop());

  const runningResources = resources.move();
  return {
    ...server,
    url: `http://127.0.0.1:${server.port}`,
    inboxUrl: mailCatcher.inboxUrl,
    pushReceiver,
    titleSources,
    stop: () => runningResources.disposeAsync(),
  };
}
