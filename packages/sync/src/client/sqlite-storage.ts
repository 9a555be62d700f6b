import { splitIntoChunks } from '../collections.ts';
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

type Statement = readonly [sql: string, parameters: string[]];

/** SQLite takes 32,766 parameters in a statement. */
const MAX_ENTRIES_PER_INSERT = 5000;

/** As few as possible: each statement is a round trip to the native thread. */
function buildStatements(writes: StorageWrites): Statement[] {
  const entries = [...writes].filter((entry): entry is [string, string] => entry[1] !== null);
  const statements = splitIntoChunks(entries, MAX_ENTRIES_PER_INSERT).map((chunk): Statement => [
    `INSERT OR REPLACE INTO entries VALUES ${chunk.map(() => '(?, ?)').join()}`,
    chunk.flat(),
  ]);
  const deletedKeys = [...writes.keys()].filter((key) => writes.get(key) === null);
  if (deletedKeys.length > 0)
    statements.push([
      'DELETE FROM entries WHERE key IN (SELECT value FROM json_each(?))',
      [JSON.stringify(deletedKeys)],
    ]);
  return statements;
}

function executeAtomically(connection: SqliteConnection, statements: readonly Statement[]): Promise<void> {
  async function executeStatements(): Promise<void> {
    for (const statement of statements) await connection.runAsync(...statement);
  }
  // A single statement is a transaction already.
  return statements.length > 1 ? connection.withTransactionAsync(executeStatements) : executeStatements();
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
    writeValues: (writes) => executeAtomically(connection, buildStatements(writes)),
    async replaceValues(writes) {
      try {
        await executeAtomically(connection, [['DELETE FROM entries', []], ...buildStatements(writes)]);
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
