import { enqueueJob } from '../jobs/queue.ts';
import type { CoreServices } from '../services.ts';
import type { PushEvent } from './push-events.ts';

/** With the queue's exponential back-off, the last attempt is about ten minutes after the first. */
const MAX_ATTEMPTS = 7;

type QueueServices = Pick<CoreServices, 'database' | 'logger' | 'pushClient' | 'settings'>;

/** Turns the events of committed writes into jobs. Best effort: no write waits for it or fails with it. */
export class PushQueue {
  private readonly services: QueueServices;
  private readonly eventsByJobKey = new Map<string, PushEvent>();
  private currentFlush: Promise<void> | undefined;

  constructor(services: QueueServices) {
    this.services = services;
  }

  addEvents(events: readonly PushEvent[]): void {
    if (events.length === 0 || !this.services.pushClient) return;
    for (const event of events) {
      const { type, spaceId, actorId, recipientId } = event;
      this.eventsByJobKey.set(['send-push', type, spaceId, actorId, recipientId].join(':'), event);
    }
    this.currentFlush ??= this.flushEvents();
  }

  /** Resolves once every event added so far has its job. */
  async waitUntilFlushed(): Promise<void> {
    await this.currentFlush;
  }

  /** Uses one connection at a time. The iterator also visits the events that are added meanwhile. */
  private async flushEvents(): Promise<void> {
    const { database, logger, settings } = this.services;
    for (const [key, event] of this.eventsByJobKey) {
      this.eventsByJobKey.delete(key);
      const delaySeconds = event.type === 'change' ? settings.pushDelaySeconds : 0;
      await enqueueJob(database, 'send-push', event, { maxAttempts: MAX_ATTEMPTS, key, delaySeconds }).catch(
        (error: unknown) => logger.warn({ err: error }, 'Push job could not be enqueued'),
      );
    }
    this.currentFlush = undefined;
  }
}
