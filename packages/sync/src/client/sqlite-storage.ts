import { convertStorageErrors, type DeviceStorage, type StorageWrites } from './device-storage.ts';

/** The subset of expo-sqlite's `SQLiteDatabase` in use. */
export interface SqliteConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: string[]): Promise<unknown>;
  getAllAsync<ResultRow>(sql: string, parameters: string[]): Promise<ResultRow[]>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
  closeAsync(): Promise<void>;
}

/** SQLITE_CORRUPT and SQLITE_NOTADB. expo-sqlite passes on SQLite's message but has no field for its code. */
function isDamage(error: unknown): boolean {
  return /database disk image is malformed|malformed database schema|file is not a database/.test(
    String(error),
  );
}

function rethrowUnlessDamage(error: unknown): void {
  if (!isDamage(error)) throw error;
}

function prepareDatabase(connection: SqliteConnection): Promise<void> {
  return connection.execAsync(`
    PRAGMA journal_mode = WAL;
    PRAGMA synchronous = FULL;
    CREATE TABLE IF NOT EXISTS entries (key TEXT PRIMARY KEY, value TEXT NOT NULL);
  `);
}

/** One statement per kind of write: each statement is a round trip to the native thread. */
async function executeWrites(connection: SqliteConnection, writes: StorageWrites): Promise<void> {
  const entries = Object.fromEntries([...writes].filter(([, value]) => value !== null));
  const deletedKeys = [...writes.keys()].filter((key) => writes.get(key) === null);
  await connection.runAsync('INSERT OR REPLACE INTO entries SELECT key, value FROM json_each(?)', [
    JSON.stringify(entries),
  ]);
  await connection.runAsync('DELETE FROM entries WHERE key IN (SELECT value FROM json_each(?))', [
    JSON.stringify(deletedKeys),
  ]);
}

/** The caller must not overlap calls: a statement issued during a write would join its transaction. */
export async function openSqliteStorage(
  openConnection: () => Promise<SqliteConnection>,
  deleteDatabase: () => Promise<void>,
): Promise<DeviceStorage> {
  let connection = await openConnection();
  // A damaged file still opens, so that `replaceValues` can repair it.
  await prepareDatabase(connection).catch(rethrowUnlessDamage);

  const storage: DeviceStorage = {
    async readValues(keys) {
      const rows = await connection.getAllAsync<{ key: string; value: string }>(
        'SELECT key, value FROM entries WHERE key IN (SELECT value FROM json_each(?))',
        [JSON.stringify(keys)],
      );
      const valuesByKey = new Map(rows.map(({ key, value }) => [key, value]));
      return keys.map((key) => valuesByKey.get(key));
    },
    async scanValues(prefix) {
      const rows = await connection.getAllAsync<{ value: string }>(
        'SELECT value FROM entries WHERE key BETWEEN ? AND ? ORDER BY key',
        [prefix, `${prefix}\u007F`],
      );
      return rows.map(({ value }) => value);
    },
    writeValues: (writes) => connection.withTransactionAsync(() => executeWrites(connection, writes)),
    async replaceValues(writes) {
      try {
        await connection.withTransactionAsync(async () => {
          await connection.execAsync('DELETE FROM entries');
          await executeWrites(connection, writes);
        });
      } catch (error) {
        rethrowUnlessDamage(error);
        // SQLite cannot repair a file in place. Unlike the transaction above, this is not atomic.
        await storage.destroy();
        connection = await openConnection();
        await prepareDatabase(connection);
        await storage.writeValues(writes);
      }
    },
    close: () => connection.closeAsync(),
    async destroy() {
      await connection.closeAsync();
      await deleteDatabase();
    },
  };
  return convertStorageErrors(storage, isDamage);
}
