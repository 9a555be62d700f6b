import type { RecoveryNotice } from '../data-store.ts';
import { RecordLayer } from '../record-layer.ts';
import type { StorageWrites } from './device-storage.ts';
import type { LocalStore } from './local-store.ts';
import { deletePreviousCopies, encodePreviousCopy, formatPreviousCopies } from './previous-copy.ts';

/** Sets the device's copy aside, since it may have what the restored server has lost, and starts afresh. */
export function recoverFromServerRestore({ database, view }: LocalStore, now: Date): Promise<void> {
  return database.runExclusive(async () => {
    const records = new RecordLayer();
    records.putRecords(await database.replica.salvageRecords());
    // The server will reject a queued edit of a record that it has lost.
    records.putRecords(view.listPendingRecords());
    await database.resetReplica('server-restored', encodePreviousCopy(records.listOwnRecords(), now));
  });
}

export function recoverFromDamage({ database }: LocalStore): Promise<void> {
  return database.runExclusive(() => database.resetReplica('storage-repaired'));
}

export function exportPreviousCopy({ database }: LocalStore): Promise<string> {
  return database.runExclusive(() => formatPreviousCopies(database.storage));
}

export function dismissNotice({ database }: LocalStore, dismissed: RecoveryNotice): Promise<void> {
  return database.runExclusive(async () => {
    const writes: StorageWrites = new Map();
    if (dismissed === 'server-restored') await deletePreviousCopies(database.storage, writes);
    const notices = database.recovery.notices.filter((notice) => notice !== dismissed);
    database.recovery = { ...database.recovery, notices };
    await database.persistWrites(writes);
  });
}
