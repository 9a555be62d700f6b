import type { Rejection, SyncConflictCode, SyncRequest } from '@all-one/sync';
import { sql } from 'kysely';
import type { Database } from '../db/database.ts';
import { PREPARED } from '../db/prepared-statements.ts';
import { createNoProfileError, HttpError } from '../http/http-error.ts';

/** A device whose outbox was evicted starts a new one, so this limit refuses nobody. */
export const MAX_OUTBOXES_PER_USER = 100;

interface OutboxKey {
  readonly userId: string;
  readonly id: string;
}

/** What the server remembers of one device's outbox. */
export interface OutboxState extends OutboxKey {
  readonly lastNumber: number;
  readonly lastTransactionId: string;
  readonly lastStamp: number;
  readonly rejections: Rejection[];
}

function serializeOutboxKey({ userId, id }: OutboxKey): string {
  return `${userId}/${id}`;
}

/**
 * Returns the outboxes in the order of `keys`, which must be distinct. The row lock makes a repeat of a
 * request wait for the original, and then find nothing to do.
 */
export async function lockOutboxes(database: Database, keys: readonly OutboxKey[]): Promise<OutboxState[]> {
  // The profile's lock keeps the account from being deleted during the write.
  const { rows } = await sql<OutboxState>`${PREPARED}
    insert into outboxes (user_id, id)
    select "userId", id from json_to_recordset(${JSON.stringify(keys)}) as keys ("userId" text, id text)
    where exists (select from profiles where user_id = "userId" for key share)
    order by "userId", id
    on conflict (user_id, id) do update set used_at = now()
    returning user_id as "userId", id, last_number as "lastNumber", last_transaction_id as "lastTransactionId",
      last_stamp as "lastStamp", rejections
  `.execute(database);
  if (rows.length < keys.length) throw createNoProfileError();
  for (const { userId, id, lastNumber } of rows)
    if (lastNumber === 0) await evictOutboxes(database, userId, id);
  const outboxesByKey = new Map(rows.map((outbox) => [serializeOutboxKey(outbox), outbox]));
  return keys.map((key) => outboxesByKey.get(serializeOutboxKey(key))!);
}

async function evictOutboxes(database: Database, userId: string, newOutboxId: string): Promise<void> {
  await sql`
    delete from outboxes where user_id = ${userId} and id in (
      select id from outboxes where user_id = ${userId} and id <> ${newOutboxId}
      order by used_at desc offset ${MAX_OUTBOXES_PER_USER - 1}
    )
  `.execute(database);
}

export async function saveOutboxes(database: Database, outboxes: readonly OutboxState[]): Promise<void> {
  // The rows exist. An upsert finds them by the index, where an update's join might scan the table.
  await sql`${PREPARED}
    insert into outboxes (user_id, id, last_number, last_transaction_id, last_stamp, rejections)
    select * from json_to_recordset(${JSON.stringify(outboxes)}) as input (
      "userId" text, id text, "lastNumber" bigint, "lastTransactionId" text, "lastStamp" bigint, rejections jsonb
    )
    on conflict (user_id, id) do update set
      last_number = excluded.last_number, last_transaction_id = excluded.last_transaction_id,
      last_stamp = excluded.last_stamp, rejections = excluded.rejections
  `.execute(database);
}

/**
 * Numbers skip when the server was restored from a backup, and repeat when the device was. Unchecked,
 * the second would make new transactions look like retries, and lose them.
 */
export function findNumberingConflict(
  outbox: OutboxState,
  { transactions, lastNumber }: SyncRequest,
): HttpError | undefined {
  const skipsNumbers = transactions
    .filter(({ number }) => number > outbox.lastNumber)
    .some(({ number }, index) => number !== outbox.lastNumber + 1 + index);
  const reusesNumbers =
    (lastNumber !== undefined && lastNumber < outbox.lastNumber) ||
    transactions.some(({ number, id }) => number === outbox.lastNumber && id !== outbox.lastTransactionId);
  if (!skipsNumbers && !reusesNumbers) return undefined;
  return new HttpError(
    409,
    'OUTBOX_MISMATCH' satisfies SyncConflictCode,
    `Transactions do not continue from number ${outbox.lastNumber}`,
  );
}
