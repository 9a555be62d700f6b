import type { StoredRecord } from '@all-one/sync';
import type { SpaceWriter } from '../sync/space-writer.ts';

/** Holds ids only. The job reads names and access when it runs, so the queue never stores content. */
export interface PushEvent {
  readonly type: 'friend-request' | 'share' | 'change';
  readonly actorId: string;
  /** The shared item or, for a friend request, the addressee's private space. */
  readonly spaceId: string;
  /** Without it, every member of the space but the actor. */
  readonly recipientId?: string;
}

/** Adds a change event for each space of `records` that has another member. Runs no query. */
export function addChangeEvents(
  writer: SpaceWriter,
  actorId: string,
  records: readonly StoredRecord[],
): void {
  for (const spaceId of new Set(records.map((record) => record.spaceId))) {
    if (writer.getMemberIds(spaceId).size > 1) writer.pushEvents.push({ type: 'change', actorId, spaceId });
  }
}
