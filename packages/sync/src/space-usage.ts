import { getOrInsert } from './collections.ts';
import { isPrivateSpace } from './ids.ts';
import { MAX_RECORDS_PER_SPACE, MAX_SPACE_CONTENT_LENGTH, PRIVATE_SPACE_LIMIT_FACTOR } from './limits.ts';
import { isLive, type RecordReader, type StoredRecord } from './record.ts';
import { assertWithinLimit } from './rejection.ts';
import type { Schema } from './schema.ts';

/** The size of a space's live records, those that the server manages aside. */
export interface SpaceUsage {
  readonly recordCount: number;
  readonly contentLength: number;
}

function measureRecord(record: StoredRecord | undefined): SpaceUsage {
  return isLive(record)
    ? { recordCount: 1, contentLength: JSON.stringify(record.fields).length }
    : { recordCount: 0, contentLength: 0 };
}

/** Holds a series of transactions to the limits on a space. */
export class SpaceUsageTracker {
  private readonly usageBySpace = new Map<string, SpaceUsage>();
  private readonly schema: Schema;
  private readonly getStoredUsage: (spaceId: string) => SpaceUsage;

  constructor(schema: Schema, getStoredUsage: (spaceId: string) => SpaceUsage) {
    this.schema = schema;
    this.getStoredUsage = getStoredUsage;
  }

  /**
   * Counts `records` in place of their versions in `before` and returns the new usage of their spaces,
   * or throws a `RejectionError` and counts none.
   */
  countChanges(before: RecordReader, records: readonly StoredRecord[]): Map<string, SpaceUsage> {
    const changedUsage = new Map<string, SpaceUsage>();
    for (const record of records) {
      if (this.schema.findEntity(record.entity)?.serverManaged) continue;
      const usage = changedUsage.get(record.spaceId) ?? this.getUsage(record.spaceId);
      const added = measureRecord(record);
      const removed = measureRecord(before.getRecord(record));
      changedUsage.set(record.spaceId, {
        recordCount: usage.recordCount + added.recordCount - removed.recordCount,
        contentLength: usage.contentLength + added.contentLength - removed.contentLength,
      });
    }
    for (const [spaceId, usage] of changedUsage) this.assertGrowthAllowed(spaceId, usage);
    for (const [spaceId, usage] of changedUsage) this.usageBySpace.set(spaceId, usage);
    return changedUsage;
  }

  private getUsage(spaceId: string): SpaceUsage {
    return getOrInsert(this.usageBySpace, spaceId, () => this.getStoredUsage(spaceId));
  }

  /** A space that is past a limit can still shrink. */
  private assertGrowthAllowed(spaceId: string, after: SpaceUsage): void {
    const before = this.getUsage(spaceId);
    const factor = isPrivateSpace(spaceId) ? PRIVATE_SPACE_LIMIT_FACTOR : 1;
    if (after.recordCount > before.recordCount)
      assertWithinLimit('records in a space', after.recordCount, factor * MAX_RECORDS_PER_SPACE);
    if (after.contentLength > before.contentLength)
      assertWithinLimit(
        'characters of JSON in a space',
        after.contentLength,
        factor * MAX_SPACE_CONTENT_LENGTH,
      );
  }
}
