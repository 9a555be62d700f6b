import { EventEmitter } from 'node:events';
import { generateId } from '@all-one/sync';
import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';

const CHANNEL = 'all_one';
const RECONNECT_DELAY_MS = 1000;
/** Keeps a payload under PostgreSQL's limit of 8,000 bytes. */
const MAX_USERS_PER_PAYLOAD = 100;

export type NotificationType = 'changed' | 'sessions-revoked';

/** `origins` are the sockets of this process whose requests caused the notification. */
export type NotificationListener = (type: NotificationType, origins?: ReadonlySet<object>) => void;

interface Payload {
  readonly processId: string;
  readonly type: NotificationType;
  readonly userIds: string[];
}

/** Tells a user's sockets, on every server process, that something of theirs has changed. Best effort. */
export class NotificationBus {
  private readonly processId = generateId();
  private readonly listenersByUser = new EventEmitter<
    Record<string, Parameters<NotificationListener>>
  >().setMaxListeners(0);
  private readonly unsentUserIds: Record<NotificationType, Set<string>> = {
    changed: new Set(),
    'sessions-revoked': new Set(),
  };
  private readonly pool: pg.Pool;
  private readonly logger: FastifyBaseLogger;
  private listenClient: pg.Client | undefined;
  private reconnectTimer: NodeJS.Timeout | undefined;
  private currentFlush: Promise<void> | undefined;

  constructor(pool: pg.Pool, logger: FastifyBaseLogger) {
    this.pool = pool;
    this.logger = logger;
  }

  async startListening(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.pool.options.connectionString,
      keepAlive: true,
      keepAliveInitialDelayMillis: 10_000,
      connectionTimeoutMillis: 10_000,
    });
    this.listenClient = client;
    client.on('error', (error) => this.scheduleReconnect(client, error));
    client.on('notification', ({ payload }) => {
      const { processId, type, userIds } = JSON.parse(payload ?? '') as Payload;
      if (processId !== this.processId) this.notifyListeners(type, userIds);
    });
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
    } catch (error) {
      return this.scheduleReconnect(client, error);
    }
    // Anything may have been missed while there was no connection.
    const userIds = this.listenersByUser.eventNames().map(String);
    this.notifyListeners('sessions-revoked', userIds);
    this.notifyListeners('changed', userIds);
  }

  subscribe(userId: string, listener: NotificationListener): () => void {
    this.listenersByUser.on(userId, listener);
    return () => this.listenersByUser.off(userId, listener);
  }

  /** Call after the commit: a NOTIFY inside each write would serialise all writers. */
  publish(type: NotificationType, userIds: readonly string[], origins?: ReadonlySet<object>): void {
    if (userIds.length === 0) return;
    this.notifyListeners(type, userIds, origins);
    for (const userId of userIds) this.unsentUserIds[type].add(userId);
    this.currentFlush ??= this.flushPayloads();
  }

  async close(): Promise<void> {
    const client = this.listenClient;
    this.listenClient = undefined;
    clearTimeout(this.reconnectTimer);
    await Promise.all([this.currentFlush, client?.end()]);
  }

  private notifyListeners(
    type: NotificationType,
    userIds: readonly string[],
    origins?: ReadonlySet<object>,
  ): void {
    for (const userId of userIds) this.listenersByUser.emit(userId, type, origins);
  }

  private takePayloads(): string[] {
    const payloads: string[] = [];
    for (const [type, unsent] of Object.entries(this.unsentUserIds)) {
      const userIds = [...unsent];
      unsent.clear();
      while (userIds.length > 0) {
        payloads.push(
          JSON.stringify({
            processId: this.processId,
            type,
            userIds: userIds.splice(0, MAX_USERS_PER_PAYLOAD),
          }),
        );
      }
    }
    return payloads;
  }

  /** One statement is in flight at a time; what is published meanwhile forms the next batch. */
  private async flushPayloads(): Promise<void> {
    for (let payloads = this.takePayloads(); payloads.length > 0; payloads = this.takePayloads()) {
      await this.pool
        .query('select pg_notify($1, payload) from unnest($2::text[]) as payload', [CHANNEL, payloads])
        .catch((error: unknown) =>
          this.logger.warn({ err: error }, 'NOTIFY failed; clients recover at their next heartbeat'),
        );
    }
    this.currentFlush = undefined;
  }

  private scheduleReconnect(client: pg.Client, error: unknown): void {
    if (this.listenClient !== client) return;
    this.listenClient = undefined;
    this.logger.warn({ err: error }, 'LISTEN connection lost');
    void client.end();
    this.reconnectTimer = setTimeout(() => void this.startListening(), RECONNECT_DELAY_MS);
  }
}
