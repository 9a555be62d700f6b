import type { DeviceStorage } from './device-storage.ts';

/** The subset of expo-sqlite's `SQLiteDatabase` in use. */
export interface SqliteConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: string[]): Promise<unknown>;
  getAllAsync<ResultRow>(sql: string, parameters: string[]): Promise<ResultRow[]>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
  closeAsync(): Promise<void>;
}

/** The caller must not overlap calls: a statement issued during a write would join its transaction. */
export async function openSqliteStorage(
  connection: SqliteConnection,
  deleteDatabase: () => Promise<void>,
): Promise<DeviceStorage> {
  await connection.execAsync(`
    PRAGMA journal_mode = WAL;
    PRAGMA synchronous = FULL;
    CREATE TABLE IF NOT EXISTS entries (key TEXT PRIMARY KEY, value TEXT NOT NULL);
  `);

  return {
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
    writeValues: (writes) =>
      connection.withTransactionAsync(async () => {
        // One statement per kind of write: each statement is a round trip to the native thread.
        const entriesJson = JSON.stringify(
          Object.fromEntries([...writes].filter(([, value]) => value !== null)),
        );
        const deletedKeys = [...writes.keys()].filter((key) => writes.get(key) === null);
        await connection.runAsync('INSERT OR REPLACE INTO entries SELECT key, value FROM json_each(?)', [
          entriesJson,
        ]);
        await connection.runAsync('DELETE FROM entries WHERE key IN (SELECT value FROM json_each(?))', [
          JSON.stringify(deletedKeys),
        ]);
      }),
    close: () => connection.closeAsync(),
    async destroy() {
      await connection.closeAsync();
      await deleteDatabase();
    },
  };
}
