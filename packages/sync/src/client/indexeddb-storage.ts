import { deleteDB, openDB } from 'idb';
import type { DeviceStorage } from './device-storage.ts';

const STORE_NAME = 'entries';

export async function openIndexedDbStorage(name: string): Promise<DeviceStorage> {
  const database = await openDB<{ [STORE_NAME]: { key: string; value: string } }>(name, 1, {
    upgrade: (upgrading) => void upgrading.createObjectStore(STORE_NAME),
    // Another tab is deleting the database at sign-out, and waits for this connection.
    blocking: (): void => database.close(),
  });

  return {
    readValues(keys) {
      const { store } = database.transaction(STORE_NAME);
      return Promise.all(keys.map((key) => store.get(key)));
    },
    scanValues: (prefix) => database.getAll(STORE_NAME, IDBKeyRange.bound(prefix, `${prefix}\uFFFF`)),
    async writeValues(writes) {
      const { store, done } = database.transaction(STORE_NAME, 'readwrite', { durability: 'strict' });
      const requests = [...writes].map(([key, value]) =>
        value === null ? store.delete(key) : store.put(value, key),
      );
      await Promise.all([...requests, done]);
    },
    close: async () => database.close(),
    async destroy() {
      database.close();
      await deleteDB(name);
    },
  };
}
