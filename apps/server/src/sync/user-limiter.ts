import { getOrInsert, type SyncRequest } from '@all-one/sync';
import { HttpError } from '../http/http-error.ts';

export const RATE_WINDOW_MS = 10_000;
export const MAX_REQUESTS_PER_WINDOW = 2000;
export const MAX_OPERATIONS_PER_WINDOW = 100_000;
/** Uploads wait for row locks, so more of them at once could take the whole connection pool. */
export const MAX_CONCURRENT_UPLOADS = 4;
export const MAX_SOCKETS_PER_USER = 20;

/** Counts the slots of one kind that each user holds. */
class SlotCounter {
  private readonly countsByUser = new Map<string, number>();
  private readonly subject: string;
  private readonly limit: number;

  constructor(subject: string, limit: number) {
    this.subject = subject;
    this.limit = limit;
  }

  /** Returns the function that releases the slot. */
  acquireSlot(userId: string): () => void {
    const count = this.countsByUser.get(userId) ?? 0;
    if (count >= this.limit)
      throw new HttpError(429, 'RATE_LIMITED', `A user is limited to ${this.limit} ${this.subject} at once`);
    this.countsByUser.set(userId, count + 1);
    return () => {
      const remainingCount = this.countsByUser.get(userId)! - 1;
      if (remainingCount === 0) this.countsByUser.delete(userId);
      else this.countsByUser.set(userId, remainingCount);
    };
  }
}

/** Limits what one user can take of this process. A client answers the 429 by keeping its queue and retrying. */
export class UserLimiter {
  readonly sockets = new SlotCounter('sockets', MAX_SOCKETS_PER_USER);
  readonly uploads = new SlotCounter('uploads', MAX_CONCURRENT_UPLOADS);
  private readonly usageByUser = new Map<string, { requestCount: number; operationCount: number }>();
  private readonly getTime: () => number;
  private windowIndex = 0;

  constructor(getTime: () => number) {
    this.getTime = getTime;
  }

  /** Call before parsing a request, so that a refusal costs little and a malformed request counts. */
  admitRequest(userId: string): void {
    const windowIndex = Math.floor(this.getTime() / RATE_WINDOW_MS);
    if (windowIndex !== this.windowIndex) this.usageByUser.clear();
    this.windowIndex = windowIndex;

    const usage = getOrInsert(this.usageByUser, userId, () => ({ requestCount: 0, operationCount: 0 }));
    if (usage.requestCount >= MAX_REQUESTS_PER_WINDOW || usage.operationCount >= MAX_OPERATIONS_PER_WINDOW) {
      throw new HttpError(
        429,
        'RATE_LIMITED',
        `A user is limited to ${MAX_REQUESTS_PER_WINDOW} requests and ${MAX_OPERATIONS_PER_WINDOW} operations in ${RATE_WINDOW_MS} ms`,
      );
    }
    usage.requestCount += 1;
  }

  countOperations(userId: string, { transactions }: SyncRequest): void {
    const usage = this.usageByUser.get(userId);
    if (!usage) return;
    for (const { operations } of transactions) usage.operationCount += Math.max(1, operations.length);
  }
}
