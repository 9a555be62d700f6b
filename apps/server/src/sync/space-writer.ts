import {
  getSpaceOwnerId,
  memberEntity,
  splitIntoChunks,
  type SpaceUsage,
  type StoredRecord,
} from '@all-one/sync';
import { sql } from 'kysely';
import pg from 'pg';
import type { Database } from '../db/database.ts';
import { PREPARED } from '../db/prepared-statements.ts';
import type { PushEvent } from '../push/push-events.ts';
import type { CoreServices } from '../services.ts';
import { upsertRecords, type SpaceState } from './record-table.ts';

export type WriteServices = Pick<CoreServices, 'database' | 'bus' | 'pushQueue' | 'getTime'>;

/** Keeps the delete of a full space far below PostgreSQL's limit on one jsonb value. */
const MAX_RECORDS_PER_STATEMENT = 10_000;

interface LockedSpace {
  version: number;
  usage: SpaceUsage;
  readonly memberIds: Set<string>;
}

/** Writes records and memberships within one database transaction, under the spaces' row locks. */
export class SpaceWriter {
  readonly database: Database;
  readonly now: Date;
  /** Everyone who could see a written space, before or after the write. */
  readonly affectedUserIds = new Set<string>();
  /** Queued once the transaction has committed. */
  readonly pushEvents: PushEvent[] = [];
  private readonly lockedSpaces = new Map<string, LockedSpace>();

  constructor(transaction: Database, now: Date) {
    this.database = transaction;
    this.now = now;
  }

  /** Creates those of `spaceIds` that do not exist, with `ownerId` as their only member. */
  async createSpaces(ownerId: string, spaceIds: readonly string[]): Promise<void> {
    if (spaceIds.length === 0) return;
    await sql`
      with created as (
        insert into spaces (id, owner_id) select id, ${ownerId} from unnest(${spaceIds}::text[]) as id order by id
        on conflict do nothing returning id, owner_id
      )
      insert into members (space_id, user_id) select id, owner_id from created
    `.execute(this.database);
  }

  /**
   * Locks those of `spaceIds` that exist, in a fixed order: private spaces first, then by id. With
   * `memberId`, it locks only that user's spaces, so that naming a space cannot stall its members.
   */
  async lockSpaces(spaceIds: readonly string[], memberId?: string): Promise<void> {
    const unlockedIds = [...new Set(spaceIds)].filter((spaceId) => !this.lockedSpaces.has(spaceId));
    if (unlockedIds.length === 0) return;
    const hasMember = sql`and exists (select from members where space_id = id and user_id = ${memberId})`;
    const { rows: spaces } = await sql<SpaceState>`${PREPARED}
      select id, version, record_count as "recordCount", content_length as "contentLength"
      from spaces where id = any(${unlockedIds}) ${memberId ? hasMember : sql``}
      order by id <> owner_id, id for no key update
    `.execute(this.database);
    for (const { id, version, ...usage } of spaces)
      this.lockedSpaces.set(id, { version, usage, memberIds: new Set() });

    // A second statement, so that it sees what was committed while the first waited for a lock.
    const members = await this.database
      .selectFrom('members')
      .selectAll()
      .where('space_id', '=', sql<string>`any(${unlockedIds})`)
      .execute();
    for (const member of members) this.lockedSpaces.get(member.space_id)?.memberIds.add(member.user_id);
  }

  /** Empty for a space that is not locked or does not exist. */
  getMemberIds(spaceId: string): ReadonlySet<string> {
    return this.lockedSpaces.get(spaceId)?.memberIds ?? new Set();
  }

  getUsage(spaceId: string): SpaceUsage {
    return this.requireLockedSpace(spaceId).usage;
  }

  /** It is stored with the next records that are written to the space. */
  setUsage(spaceId: string, usage: SpaceUsage): void {
    this.requireLockedSpace(spaceId).usage = usage;
  }

  /** `records` must have distinct keys. Writing a `member` record grants or revokes access. */
  async writeRecords(records: readonly StoredRecord[]): Promise<void> {
    if (records.length === 0) return;
    const versionedRecords = records.map((record) => ({
      ...record,
      version: ++this.requireLockedSpace(record.spaceId).version,
    }));
    const spaceIds = [...new Set(records.map((record) => record.spaceId))];
    const spaces = spaceIds.map((id) => {
      const { version, usage } = this.requireLockedSpace(id);
      return { id, version, ...usage };
    });
    for (const chunk of splitIntoChunks(versionedRecords, MAX_RECORDS_PER_STATEMENT))
      await upsertRecords(this.database, chunk, spaces);
    for (const spaceId of spaceIds) {
      for (const userId of this.getMemberIds(spaceId)) this.affectedUserIds.add(userId);
    }
    for (const record of records)
      if (record.entity === memberEntity.name) await this.updateMembership(record);
  }

  private async updateMembership({ spaceId, id: userId, deletionMark }: StoredRecord): Promise<void> {
    // The owner keeps access to a deleted item, in order to restore it.
    if (userId === getSpaceOwnerId(spaceId)) return;
    const { memberIds } = this.requireLockedSpace(spaceId);
    this.affectedUserIds.add(userId);
    if (deletionMark === null) {
      memberIds.add(userId);
      await this.database
        .insertInto('members')
        .values({ space_id: spaceId, user_id: userId })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    } else {
      memberIds.delete(userId);
      await this.database
        .deleteFrom('members')
        .where('space_id', '=', spaceId)
        .where('user_id', '=', userId)
        .execute();
    }
  }

  private requireLockedSpace(spaceId: string): LockedSpace {
    const space = this.lockedSpaces.get(spaceId);
    if (!space) throw new Error(`Space ${spaceId} was written without its lock`);
    return space;
  }
}

const DEADLOCK_DETECTED = '40P01';
const MAX_WRITE_ATTEMPTS = 3;

/** Runs `task` in a database transaction, then notifies the affected users' sockets except `origin`. */
export async function runWrite<Result>(
  { database, bus, pushQueue, getTime }: WriteServices,
  task: (writer: SpaceWriter) => Promise<Result>,
  origin?: object,
): Promise<Result> {
  for (let attempt = 1; ; attempt += 1) {
    try {
      const { result, writer } = await database.transaction().execute(async (transaction) => {
        const writer = new SpaceWriter(transaction, new Date(getTime()));
        return { result: await task(writer), writer };
      });
      bus.publish('changed', [...writer.affectedUserIds], origin);
      pushQueue.addEvents(writer.pushEvents);
      return result;
    } catch (error) {
      // Account deletion learns its spaces only under a first lock, so it cannot keep the lock order.
      const isDeadlock = error instanceof pg.DatabaseError && error.code === DEADLOCK_DETECTED;
      if (!isDeadlock || attempt === MAX_WRITE_ATTEMPTS) throw error;
    }
  }
}
