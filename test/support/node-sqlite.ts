import { rm } from 'node:fs/promises';
import { DatabaseSync } from 'node:sqlite';
import { openSqliteStorage } from '@all-one/sync/client';

/** Node's SQLite behind expo-sqlite's method names. */
export async function openConnection(path) {
  const database = new DatabaseSync(path);
  return {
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
}

/** Opens the phones' storage adapter on Node's SQLite. */
export function openNodeSqliteStorage(path) {
  return openSqliteStorage(
    () => openConnection(path),
    () => rm(path, { force: true }),
  );
}
