import { readdir, readFile } from 'node:fs/promises';
import { runMigrations as runQueueMigrations } from 'graphile-worker';
import { sql } from 'kysely';
import { Migrator, type Migration } from 'kysely/migration';
import type pg from 'pg';
import { createDatabase } from './database.ts';

const MIGRATIONS_DIRECTORY = new URL('./migrations/', import.meta.url);

async function readMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const fileName of await readdir(MIGRATIONS_DIRECTORY)) {
    const statements = await readFile(new URL(fileName, MIGRATIONS_DIRECTORY), 'utf8');
    migrations[fileName] = { up: async (database) => void (await sql.raw(statements).execute(database)) };
  }
  return migrations;
}

/** Applies our pending migrations in one transaction, then the job queue's, while other processes wait. */
export async function migrateDatabase(pool: pg.Pool): Promise<void> {
  const lockHolder = await pool.connect();
  try {
    // Kysely lists every table before it takes its own lock, which fails while the queue renames one.
    await lockHolder.query("select pg_advisory_lock(hashtext('all_one_migrations'))");
    const migrator = new Migrator({ db: createDatabase(pool), provider: { getMigrations: readMigrations } });
    const { error } = await migrator.migrateToLatest();
    if (error) throw error;
    await runQueueMigrations({ pgPool: pool });
  } finally {
    // Closing the connection releases the lock.
    lockHolder.release(true);
  }
}
