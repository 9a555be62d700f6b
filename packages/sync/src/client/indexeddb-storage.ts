import { deleteDB, openDB } from 'idb';
import { convertStorageErrors, type DeviceStorage, type StorageWrites } from './device-storage.ts';

const STORE_NAME = 'entries';

/** Browsers keep a large value in a file of its own, and report its loss this way. */
function isDamage(error: unknown): boolean {
  return error instanceof DOMException && error.name === 'NotReadableError';
}

export async function openIndexedDbStorage(name: string): Promise<DeviceStorage> {
  const database = await openDB<{ [STORE_NAME]: { key: string; value: string } }>(name, 1, {
    upgrade: (upgrading) => void upgrading.createObjectStore(STORE_NAME),
    // Another tab is deleting the database at sign-out, and waits for this connection.
    blocking: (): void => database.close(),
  });

  async function commitWrites(writes: StorageWrites, { clear }: { clear: boolean }): Promise<void> {
    const { store, done } = database.transaction(STORE_NAME, 'readwrite', { durability: 'strict' });
    const clearing = clear && store.clear();
    const requests = [...writes].map(([key, value]) =>
      value === null ? store.delete(key) : store.put(value, key),
    );
    await Promise.all([clearing, ...requests, done]);
  }

  const storage: DeviceStorage = {
    async readValues(keys) {
      const { store } = database.transaction(STORE_NAME);
      return Promise.all(keys.map((key) => store.get(key)));
    },
    scanValues: async (prefix) => database.getAll(STORE_NAME, IDBKeyRange.bound(prefix, `${prefix}\uFFFF`)),
    writeValues: (writes) => commitWrites(writes, { clear: false }),
    replaceValues: (writes) => commitWrites(writes, { clear: true }),
    close: async () => database.close(),
    async destroy() {
      database.close();
      await deleteDB(name);
    },
  };
  return convertStorageErrors(storage, isDamage);
}
