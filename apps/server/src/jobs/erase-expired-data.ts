import { eraseExpiredAccountData } from '../accounts/erase-expired-account-data.ts';
import { eraseExpiredTombstones } from '../sync/erase-tombstones.ts';
import type { WriteServices } from '../sync/space-writer.ts';

export async function eraseExpiredData(services: WriteServices): Promise<void> {
  const { database, getTime } = services;
  await eraseExpiredTombstones(services);
  await database.deleteFrom('push_cooldowns').where('expires_at', '<', new Date(getTime())).execute();
  await database.deleteFrom('invites').where('expires_at', '<', new Date(getTime())).execute();
  await eraseExpiredAccountData(database, getTime());
}
