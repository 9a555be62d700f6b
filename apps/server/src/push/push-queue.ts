import { enqueueJobs } from '../jobs/queue.ts';
import type { CoreServices } from '../services.ts';
import type { PushEvent } from './push-events.ts';

/** With the queue's exponential back-off, the last attempt is about ten minutes after the first. */
const MAX_ATTEMPTS = 7;
/** Events are collected for this long, so that a burst of writes costs one statement. */
const MAX_FLUSH_DELAY_MS = 1000;

type QueueServices = Pick<CoreServices, 'database' | 'logger' | 'pushClient' | 'settings'>;

/** Turns the events of committed writes into jobs. Best effort: no write waits for it or fails with it. */
export class PushQueue {
  private readonly services: QueueServices;
  private readonly eventsByJobKey = new Map<string, PushEvent>();
  private flushTimer: NodeJS.Timeout | undefined;
  private lastFlush = Promise.resolve();

  constructor(services: QueueServices) {
    this.services = services;
  }

  addEvents(events: readonly PushEvent[]): void {
    if (events.length === 0 || !this.services.pushClient) return;
    for (const event of events) {
      const { type, spaceId, actorId, recipientId } = event;
      this.eventsByJobKey.set(['send-push', type, spaceId, actorId, recipientId].join(':'), event);
    }
    const delayMs = Math.min(this.services.settings.pushDelaySeconds * 1000, MAX_FLUSH_DELAY_MS);
    this.flushTimer ??= setTimeout(() => void this.flushEvents(), delayMs);
  }

  /** Resolves once every event added so far has its job. */
  flushEvents(): Promise<void> {
    clearTimeout(this.flushTimer);
    this.flushTimer = undefined;
    this.lastFlush = this.lastFlush.then(() => this.enqueueEvents());
    return this.lastFlush;
  }

  private async enqueueEvents(): Promise<void> {
    const { database, logger, settings } = this.services;
    const jobs = [...this.eventsByJobKey].map(([key, event]) => ({
      payload: event,
      maxAttempts: MAX_ATTEMPTS,
      key,
      delaySeconds: event.type === 'change' ? settings.pushDelaySeconds : 0,
    }));
    this.eventsByJobKey.clear();
    if (jobs.length === 0) return;
    await enqueueJobs(database, 'send-push', jobs).catch((error: unknown) =>
      logger.warn({ err: error }, 'Push jobs could not be enqueued'),
    );
  }
}
