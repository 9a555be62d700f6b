import {
  clientMessageType,
  MAX_REQUEST_BYTES,
  SOCKET_PATH,
  type ClientMessage,
  type DownloadPosition,
  type ServerMessage,
} from '@all-one/sync';
import type { WebSocket } from '@fastify/websocket';
import { requireSession } from '../accounts/session.ts';
import { describeError, HttpError, parseInput } from '../http/http-error.ts';
import type { Services } from '../services.ts';
import { handleSyncRequest, serializeResponse, type SyncServices } from './exchange.ts';
import type { NotificationType } from './notification-bus.ts';
import type { ChangePage } from './pull.ts';

const AUTHENTICATION_TIMEOUT_MS = 10_000;
/** Clients exchange every 30 s, or every minute in a background browser tab. */
const IDLE_TIMEOUT_MS = 150_000;
/** Bounds how long an expired session, or one whose revocation notice was lost, keeps its socket. */
const SESSION_CHECK_INTERVAL_MS = 60_000;
/** Application close codes are this plus the HTTP status. */
const CLOSE_CODE_BASE = 4000;
const CHANGED_MESSAGE = JSON.stringify({ type: 'changed' } satisfies ServerMessage);

function parseMessage(text: string): ClientMessage {
  try {
    return parseInput(clientMessageType, JSON.parse(text));
  } catch {
    throw new HttpError(400, 'INVALID_MESSAGE', 'Socket message is malformed');
  }
}

/** One client's socket. A slow reader holds at most one response and one announcement. */
export class SocketConnection {
  private readonly services: Services & SyncServices;
  private readonly socket: WebSocket;
  private session: { userId: string; token: string; checkedAt: number } | undefined;
  private timeout: NodeJS.Timeout;
  private isHandlingMessage = false;
  /** Where the client is once it has stored all that was sent. Undefined while it has pages to fetch. */
  private position: DownloadPosition | undefined;
  private hasUnannouncedChange = false;
  private isAnnouncing = false;

  constructor(services: Services & SyncServices, socket: WebSocket) {
    this.services = services;
    this.socket = socket;
    this.timeout = setTimeout(() => socket.terminate(), AUTHENTICATION_TIMEOUT_MS);
    socket.on('message', (data) =>
      this.handleMessage(String(data)).catch((error: unknown) => this.closeWithError(error)),
    );
    // Each ping queues a pong, which would pile up for a client that does not read.
    socket.on('ping', () => {
      if (socket.bufferedAmount > MAX_REQUEST_BYTES) socket.terminate();
    });
    socket.once('close', () => clearTimeout(this.timeout));
  }

  private async handleMessage(text: string): Promise<void> {
    // A client whose session was revoked could otherwise ignore the close frame and go on writing.
    if (this.socket.readyState !== this.socket.OPEN) return;
    if (this.isHandlingMessage)
      throw new HttpError(429, 'REQUEST_IN_PROGRESS', 'Previous message has not been answered');
    this.isHandlingMessage = true;
    const message = parseMessage(text);
    const reply =
      message.type === 'authenticate'
        ? await this.authenticateClient(message.token)
        : await this.answerRequest(message.request);
    this.socket.send(reply, () => (this.isHandlingMessage = false));
  }

  private async authenticateClient(token: string): Promise<string> {
    if (this.session) throw new HttpError(400, 'ALREADY_AUTHENTICATED', 'Socket is already authenticated');
    const userId = await this.checkSession(token);
    if (this.socket.readyState === this.socket.OPEN) {
      this.socket.once('close', this.services.limiter.sockets.acquireSlot(userId));
      this.socket.once(
        'close',
        this.services.bus.subscribe(userId, (type, origins) => this.handleNotification(type, origins, token)),
      );
      clearTimeout(this.timeout);
      this.timeout = setTimeout(() => this.socket.terminate(), IDLE_TIMEOUT_MS);
    }
    return JSON.stringify({ type: 'ready' } satisfies ServerMessage);
  }

  private async checkSession(token: string): Promise<string> {
    const { userId } = await requireSession(this.services.auth, `Bearer ${token}`);
    this.session = { userId, token, checkedAt: this.services.getTime() };
    return userId;
  }

  private isSessionCheckDue(): boolean {
    return this.services.getTime() - this.session!.checkedAt > SESSION_CHECK_INTERVAL_MS;
  }

  private advancePosition({ position, hasMore }: ChangePage): void {
    this.position = hasMore ? undefined : position;
  }

  private async answerRequest(request: unknown): Promise<string> {
    if (!this.session) throw new HttpError(401, 'UNAUTHORIZED', 'First message must be "authenticate"');
    const { userId, token } = this.session;
    if (this.isSessionCheckDue()) await this.checkSession(token);
    this.timeout.refresh();
    try {
      const result = await handleSyncRequest(this.services, userId, request, this);
      this.advancePosition(result);
      return `{"type":"response","status":200,"body":${serializeResponse(result)}}`;
    } catch (error) {
      if (!(error instanceof HttpError)) throw error;
      return JSON.stringify({ type: 'response', ...describeError(error) } satisfies ServerMessage);
    }
  }

  private handleNotification(
    type: NotificationType,
    origins: ReadonlySet<object> | undefined,
    token: string,
  ): void {
    if (type === 'sessions-revoked') {
      this.position = undefined;
      this.checkSession(token).catch((error: unknown) => this.closeWithError(error));
    } else if (!origins?.has(this)) {
      this.hasUnannouncedChange = true;
      if (!this.isAnnouncing) this.announceChanges().catch((error: unknown) => this.closeWithError(error));
    }
  }

  private async announceChanges(): Promise<void> {
    this.isAnnouncing = true;
    while (this.hasUnannouncedChange) {
      this.hasUnannouncedChange = false;
      const announcement = await this.buildAnnouncement();
      await new Promise((resolve) => this.socket.send(announcement, resolve));
    }
    this.isAnnouncing = false;
  }

  /** An idle client is sent the changes, which saves it a round trip. Any other has to ask for them. */
  private async buildAnnouncement(): Promise<string> {
    const since = this.position;
    if (!since || this.isHandlingMessage || this.isSessionCheckDue()) return CHANGED_MESSAGE;
    const page = await this.services.downloads.pullChanges(this.session!.userId, since);
    this.advancePosition(page);
    return `{"type":"changed","changes":{"since":${JSON.stringify(since)},"body":${serializeResponse(page)}}}`;
  }

  private closeWithError(error: unknown): void {
    const { status, body } = describeError(error);
    if (status === 500) {
      this.services.logger.error({ err: error }, 'Socket message failed');
      this.services.errorReporter.reportError(error, { route: SOCKET_PATH, userId: this.session?.userId });
    }
    this.socket.close(CLOSE_CODE_BASE + status, body.code);
  }
}
