import { rm } from 'node:fs/promises';
import { DatabaseSync } from 'node:sqlite';
import { openSqliteStorage } from '@all-one/sync/client';

/** Opens the phones' storage adapter on Node's SQLite, behind expo-sqlite's method names. */
export function openNodeSqliteStorage(path) {
  const database = new DatabaseSync(path);
  const connection = {
    execAsync: async (sql) => database.exec(sql),
    runAsync: async (sql, parameters) => database.prepare(sql).run(...parameters),
    getAllAsync: async (sql, parameters) => database.prepare(sql).all(...parameters),
    closeAsync: async () => database.close(),
    async withTransactionAsync(task) {
      database.exec('BEGIN');
      try {
        await task();
        database.exec('COMMIT');
      } catch (error) {
        database.exec('ROLLBACK');
        throw error;
      }
    },
  };
  return openSqliteStorage(connection, () => rm(path, { force: true }));
}
