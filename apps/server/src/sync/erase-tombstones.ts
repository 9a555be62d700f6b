import { TOMBSTONE_RETENTION_MS } from '@all-one/sync';
import { selectRecords } from './record-table.ts';
import { runWrite, type WriteServices } from './space-writer.ts';

/**
 * Erases the content of expired tombstones as an ordinary write, so that devices drop theirs too. The
 * tombstone itself stays, so that a device that was away for a year still learns of the delete.
 */
export async function eraseExpiredTombstones(services: WriteServices): Promise<void> {
  const cutoff = services.getTime() - TOMBSTONE_RETENTION_MS;
  const selectExpired: typeof selectRecords = (database) =>
    selectRecords(database).where('deleted_at', '<', cutoff).where('fields', 'is not', null);

  const spaces = await selectExpired(services.database).clearSelect().select('space_id').distinct().execute();
  for (const { space_id: spaceId } of spaces) {
    await runWrite(services, async (writer) => {
      await writer.lockSpaces([spaceId]);
      const tombstones = await selectExpired(writer.database).where('space_id', '=', spaceId).execute();
      await writer.writeRecords(tombstones.map((tombstone) => ({ ...tombstone, fields: null })));
    });
  }
}
