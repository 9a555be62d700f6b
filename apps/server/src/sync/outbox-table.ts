import type { Rejection, SyncConflictCode, SyncRequest } from '@all-one/sync';
import { sql } from 'kysely';
import type { Database } from '../db/database.ts';
import { PREPARED } from '../db/prepared-statements.ts';
import { createNoProfileError, HttpError } from '../http/http-error.ts';

/** A device whose outbox was evicted starts a new one, so this limit refuses nobody. */
export const MAX_OUTBOXES_PER_USER = 100;

/** What the server remembers of one device's outbox. */
export interface OutboxState {
  readonly lastNumber: number;
  readonly lastTransactionId: string;
  readonly lastStamp: number;
  readonly rejections: Rejection[];
}

/** The row lock makes a repeat of a request wait for the original, and then find nothing to do. */
export async function lockOutbox(database: Database, userId: string, outboxId: string): Promise<OutboxState> {
  // The profile's lock keeps the account from being deleted during the write.
  const { rows } = await sql<OutboxState>`${PREPARED}
    insert into outboxes (user_id, id)
    select user_id, ${outboxId} from profiles where user_id = ${userId} for key share
    on conflict (user_id, id) do update set last_number = outboxes.last_number
    returning last_number as "lastNumber", last_transaction_id as "lastTransactionId", last_stamp as "lastStamp", rejections
  `.execute(database);
  const [outbox] = rows;
  if (!outbox) throw createNoProfileError();
  if (outbox.lastNumber === 0) await evictOutboxes(database, userId, outboxId);
  return outbox;
}

async function evictOutboxes(database: Database, userId: string, newOutboxId: string): Promise<void> {
  await sql`
    delete from outboxes where user_id = ${userId} and id in (
      select id from outboxes where user_id = ${userId} and id <> ${newOutboxId}
      order by used_at desc offset ${MAX_OUTBOXES_PER_USER - 1}
    )
  `.execute(database);
}

export async function saveOutbox(
  database: Database,
  userId: string,
  outboxId: string,
  state: OutboxState,
): Promise<void> {
  await database
    .updateTable('outboxes')
    .set({
      last_number: state.lastNumber,
      last_transaction_id: state.lastTransactionId,
      last_stamp: state.lastStamp,
      rejections: JSON.stringify(state.rejections),
      used_at: sql`now()`,
    })
    .where('user_id', '=', userId)
    .where('id', '=', outboxId)
    .execute();
}

/**
 * Numbers skip when the server was restored from a backup, and repeat when the device was. Unchecked,
 * the second would make new transactions look like retries, and lose them.
 */
export function assertContinuesOutbox(outbox: OutboxState, { transactions, lastNumber }: SyncRequest): void {
  const skipsNumbers = transactions
    .filter(({ number }) => number > outbox.lastNumber)
    .some(({ number }, index) => number !== outbox.lastNumber + 1 + index);
  const reusesNumbers =
    (lastNumber !== undefined && lastNumber < outbox.lastNumber) ||
    transactions.some(({ number, id }) => number === outbox.lastNumber && id !== outbox.lastTransactionId);
  if (skipsNumbers || reusesNumbers) {
    throw new HttpError(
      409,
      'OUTBOX_MISMATCH' satisfies SyncConflictCode,
      `Transactions do not continue from number ${outbox.lastNumber}`,
    );
  }
}
