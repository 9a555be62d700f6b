export type RejectionReason = 'forbidden' | 'not-found' | 'invalid' | 'limit-exceeded';

/** A transaction broke a rule. Unlike a network or storage error, a retry cannot succeed. */
export class RejectionError extends Error {
  readonly reason: RejectionReason;

  /** `message` names entities and fields but never values, because it may reach a log. */
  constructor(reason: RejectionReason, message: string) {
    super(message);
    this.name = 'RejectionError';
    this.reason = reason;
  }
}

/** `subject` is what `count` counts, such as "records in a space". */
export function assertWithinLimit(subject: string, count: number, limit: number): void {
  if (count > limit) throw new RejectionError('limit-exceeded', `${count} ${subject}; the limit is ${limit}`);
}
