import type { Database } from '../db/database.ts';
import type { Tables } from '../db/tables.ts';
import type { PushEvent } from './push-events.ts';

/** A burst lasts until its actor has done nothing in the space for this long. */
export const BURST_GAP_MS = 10 * 60_000;
export const DECLINE_COOLDOWN_MS = 7 * 86_400_000;

interface Cooldown extends Pick<PushEvent, 'actorId' | 'spaceId'> {
  readonly recipientIds: readonly string[];
}

function buildRows(
  { actorId, spaceId, recipientIds }: Cooldown,
  expiresAt: number,
): Tables['push_cooldowns'][] {
  // A fixed order keeps two concurrent upserts from deadlocking.
  return recipientIds.toSorted().map((recipientId) => ({
    space_id: spaceId,
    actor_id: actorId,
    recipient_id: recipientId,
    expires_at: new Date(expiresAt),
  }));
}

/** Sets `expiresAt` where there is no cooldown or it ends by `threshold`, and returns those recipients. */
async function upsertCooldowns(
  database: Database,
  cooldown: Cooldown,
  { expiresAt, threshold }: { expiresAt: number; threshold: number },
): Promise<string[]> {
  const rows = await database
    .insertInto('push_cooldowns')
    .values(buildRows(cooldown, expiresAt))
    .onConflict((conflict) =>
      conflict
        .columns(['space_id', 'actor_id', 'recipient_id'])
        .doUpdateSet({ expires_at: new Date(expiresAt) })
        .where('push_cooldowns.expires_at', '<=', new Date(threshold)),
    )
    .returning('recipient_id')
    .execute();
  return rows.map((row) => row.recipient_id);
}

/** Never shortens a cooldown. */
export async function extendCooldowns(
  database: Database,
  cooldown: Cooldown,
  expiresAt: number,
): Promise<void> {
  await upsertCooldowns(database, cooldown, { expiresAt, threshold: expiresAt });
}

/** Starts or extends a burst, and returns the recipients for whom it is new. Safe across processes. */
export async function claimRecipients(
  database: Database,
  cooldown: Cooldown,
  now: number,
): Promise<string[]> {
  if (cooldown.recipientIds.length === 0) return [];
  const expiresAt = now + BURST_GAP_MS;
  const claimedIds = await upsertCooldowns(database, cooldown, { expiresAt, threshold: now });
  await extendCooldowns(database, cooldown, expiresAt);
  return claimedIds;
}

/** Undoes `claimRecipients` after a failed send, so that the retry notifies them. */
export async function releaseRecipients(
  database: Database,
  { actorId, spaceId, recipientIds }: Cooldown,
): Promise<void> {
  if (recipientIds.length === 0) return;
  await database
    .deleteFrom('push_cooldowns')
    .where('space_id', '=', spaceId)
    .where('actor_id', '=', actorId)
    .where('recipient_id', 'in', recipientIds)
    .execute();
}
