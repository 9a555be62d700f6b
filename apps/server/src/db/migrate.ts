import { readdir, readFile } from 'node:fs/promises';
import { sql } from 'kysely';
import { Migrator, type Migration } from 'kysely/migration';
import type { Database } from './database.ts';

const MIGRATIONS_DIRECTORY = new URL('./migrations/', import.meta.url);

async function readMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const fileName of await readdir(MIGRATIONS_DIRECTORY)) {
    const statements = await readFile(new URL(fileName, MIGRATIONS_DIRECTORY), 'utf8');
    migrations[fileName] = { up: async (database) => void (await sql.raw(statements).execute(database)) };
  }
  return migrations;
}

/** Applies the pending migrations in one transaction, under a lock that other processes wait for. */
export async function migrateDatabase(database: Database): Promise<void> {
  const { error } = await new Migrator({
    db: database,
    provider: { getMigrations: readMigrations },
  }).migrateToLatest();
  if (error) throw error;
}
