import type { ConnectionState } from '../data-store.ts';
import type { Rejection } from '../protocol.ts';
import { computeBackoffMs } from './backoff.ts';
import { StorageError } from './device-storage.ts';
import { HttpStatusError, type SyncExchange } from './exchange.ts';

/** An idle exchange recovers from a lost notification and detects a dead connection. */
const HEARTBEAT_INTERVAL_MS = 30_000;
/** By consecutive failure: the first reports an outage soon, later ones let a slow link finish. */
const REQUEST_TIMEOUTS_MS = [8000, 15_000, 30_000];
const MAX_REQUEST_TIMEOUT_MS = 60_000;

interface SyncLoopListener {
  readonly onConnectionState: (state: ConnectionState) => void;
  readonly onRejections: (rejections: readonly Rejection[]) => void;
}

function classifyError(error: unknown): ConnectionState {
  if (error instanceof StorageError) return 'storage-error';
  if (error instanceof HttpStatusError && error.status === 401) return 'unauthorized';
  if (error instanceof HttpStatusError && error.status === 426) return 'outdated';
  // A rate limit only slows the queue down.
  if (error instanceof HttpStatusError && error.status === 429) return 'online';
  return 'offline';
}

/** Decides when to run an exchange: on demand, on a heartbeat, and with back-off after a failure. */
export class SyncLoop {
  private readonly exchange: SyncExchange;
  private readonly listener: SyncLoopListener;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private currentRun: Promise<void> | undefined;
  private currentRequest: AbortController | undefined;
  private failureCount = 0;
  private isRequested = false;
  private isStopped = false;

  constructor(exchange: SyncExchange, listener: SyncLoopListener) {
    this.exchange = exchange;
    this.listener = listener;
  }

  /** Runs an exchange now, or after the one in progress. */
  requestExchange(): void {
    if (this.isStopped) return;
    this.isRequested = true;
    this.currentRun ??= this.runUntilIdle();
  }

  /** Sends newly queued transactions, unless the loop is backing off. */
  flushOutbox(): void {
    if (!this.currentRun && this.failureCount === 0 && this.exchange.hasWork()) this.requestExchange();
  }

  /** Abandons a request that may be on a dead connection, and retries without back-off. */
  restartExchange(): void {
    this.failureCount = 0;
    this.abandonRequest();
    this.requestExchange();
  }

  async waitUntilIdle(): Promise<void> {
    await this.currentRun;
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    this.abandonRequest();
    await this.currentRun;
    clearTimeout(this.timer);
  }

  private abandonRequest(): void {
    const request = this.currentRequest;
    this.currentRequest = undefined;
    request?.abort();
  }

  private async runUntilIdle(): Promise<void> {
    clearTimeout(this.timer);
    do {
      this.isRequested = false;
      await this.attemptExchange();
    } while (!this.isStopped && this.failureCount === 0 && (this.isRequested || this.exchange.hasWork()));
    this.currentRun = undefined;
    const delayMs = this.failureCount === 0 ? HEARTBEAT_INTERVAL_MS : computeBackoffMs(this.failureCount - 1);
    this.timer = setTimeout(() => this.requestExchange(), delayMs);
  }

  private async attemptExchange(): Promise<void> {
    const request = new AbortController();
    this.currentRequest = request;
    const timeout = setTimeout(
      () => request.abort(),
      REQUEST_TIMEOUTS_MS[this.failureCount] ?? MAX_REQUEST_TIMEOUT_MS,
    );
    try {
      const rejections = await this.exchange.runOnce(request.signal);
      this.failureCount = 0;
      this.listener.onConnectionState('online');
      if (rejections.length > 0) this.listener.onRejections(rejections);
    } catch (error) {
      const wasAbandoned = this.currentRequest !== request;
      if (wasAbandoned) return;
      this.failureCount += 1;
      this.listener.onConnectionState(classifyError(error));
    } finally {
      clearTimeout(timeout);
    }
  }
}
