import type { FastifyBaseLogger } from 'fastify';
import type pg from 'pg';
import type { Auth } from './accounts/auth.ts';
import type { Database } from './db/database.ts';
import type { MailSender } from './mail/mail-sender.ts';
import type { ErrorReporter } from './monitoring/error-reporter.ts';
import type { PushClient } from './push/push-client.ts';
import type { PushQueue } from './push/push-queue.ts';
import type { Settings } from './settings.ts';
import type { NotificationBus } from './sync/notification-bus.ts';

/** What an entry point hands to the server. */
export interface ExternalServices {
  readonly mailSender: MailSender;
  /** Null turns push off. */
  readonly pushClient: PushClient | null;
  /** Epoch milliseconds. */
  readonly getTime: () => number;
  /** Standard output by default. */
  readonly logStream?: { write(line: string): void };
}

export interface CoreServices extends ExternalServices {
  readonly settings: Settings;
  readonly logger: FastifyBaseLogger;
  readonly errorReporter: ErrorReporter;
  readonly pool: pg.Pool;
  readonly database: Database;
  readonly bus: NotificationBus;
  readonly pushQueue: PushQueue;
}

export interface Services extends CoreServices {
  readonly auth: Auth;
}
