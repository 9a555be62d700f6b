import { eraseExpiredAccountData } from '../accounts/erase-expired-account-data.ts';
import type { CoreServices } from '../services.ts';

const TOMBSTONE_RETENTION_MS = 30 * 86_400_000;

export async function eraseExpiredData({
  database,
  getTime,
}: Pick<CoreServices, 'database' | 'getTime'>): Promise<void> {
  // The tombstone itself stays, so that a device that was away for a year still learns of the delete.
  await database
    .updateTable('records')
    .set({ fields: null })
    .where('deleted_at', '<', new Date(getTime() - TOMBSTONE_RETENTION_MS))
    .where('fields', 'is not', null)
    .execute();
  await database.deleteFrom('push_cooldowns').where('expires_at', '<', new Date(getTime())).execute();
  await eraseExpiredAccountData(database, getTime());
}
