import {
  getSpaceOwnerId,
  memberEntity,
  splitIntoChunks,
  type SpaceUsage,
  type StoredRecord,
} from '@all-one/sync';
import { sql, type RawBuilder } from 'kysely';
import pg from 'pg';
import type { Database } from '../db/database.ts';
import { bindTextArray, PREPARED } from '../db/prepared-statements.ts';
import type { Tables } from '../db/tables.ts';
import type { PushEvent } from '../push/push-events.ts';
import type { CoreServices } from '../services.ts';
import { upsertRecords, type SpaceState } from './record-table.ts';

export type WriteServices = Pick<CoreServices, 'database' | 'bus' | 'pushQueue' | 'getTime' | 'logger'>;

/** Keeps the delete of a full space far below PostgreSQL's limit on one value. */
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

  /** Locks those of `spaceIds` that exist. */
  async lockSpaces(spaceIds: readonly string[]): Promise<void> {
    await this.lockSelectedSpaces(bindTextArray(spaceIds));
  }

  /** Locks each space only if its user is a member, so that naming a space cannot stall those who are. */
  async lockSpacesOfMembers(claims: readonly { spaceId: string; userId: string }[]): Promise<void> {
    await this.lockSelectedSpaces(sql`array(
      select "spaceId" from json_to_recordset(${JSON.stringify(claims)}) as claims ("spaceId" text, "userId" text)
      where exists (select from members where space_id = "spaceId" and user_id = "userId" offset 0)
    )`);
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

  /** The order of the locks is fixed: private spaces first, then by id. */
  private async lockSelectedSpaces(spaceIds: RawBuilder<string[]>): Promise<void> {
    const { rows } = await sql<SpaceState>`${PREPARED}
      select id, version, record_count as "recordCount", content_length as "contentLength"
      from spaces where id = any(${spaceIds})
      order by id <> owner_id, id for no key update
    `.execute(this.database);
    const spaces = rows.filter(({ id }) => !this.lockedSpaces.has(id));
    if (spaces.length === 0) return;
    for (const { id, version, ...usage } of spaces)
      this.lockedSpaces.set(id, { version, usage, memberIds: new Set() });

    // A second statement, so that it sees what was committed while the first waited for a lock.
    const { rows: members } = await sql<Tables['members']>`${PREPARED}
      select space_id, user_id from members where space_id = any(${bindTextArray(spaces.map(({ id }) => id))})
    `.execute(this.database);
    for (const member of members) this.requireLockedSpace(member.space_id).memberIds.add(member.user_id);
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

/** Runs `task` in a database transaction, then notifies the affected users' sockets except `origins`. */
export async function runWrite<Result>(
  { database, bus, pushQueue, getTime }: WriteServices,
  task: (writer: SpaceWriter) => Promise<Result>,
  origins?: ReadonlySet<object>,
): Promise<Result> {
  for (let attempt = 1; ; attempt += 1) {
    try {
      const { result, writer } = await database.transaction().execute(async (transaction) => {
        const writer = new SpaceWriter(transaction, new Date(getTime()));
        return { result: await task(writer), writer };
      });
      bus.publish('changed', [...writer.affectedUserIds], origins);
      pushQueue.addEvents(writer.pushEvents);
      return result;
    } catch (error) {
      // Account deletion learns its spaces only under a first lock, so it cannot keep the lock order.
      const isDeadlock = error instanceof pg.DatabaseError && error.code === DEADLOCK_DETECTED;
      if (!isDeadlock || attempt === MAX_WRITE_ATTEMPTS) throw error;
    }
  }
}
