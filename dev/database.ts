import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://allone:allone@127.0.0.1:5432/allone_dev';

class DatabaseUnavailableError extends Error {}

/** Returns the configured address, with its database name replaced by `name` if one is given. */
export function getDatabaseUrl(name?: string): string {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  if (name) url.pathname = name;
  return url.href;
}

async function runAsAdministrator(task: (client: pg.Client) => Promise<unknown>): Promise<void> {
  const client = new pg.Client({
    connectionString: getDatabaseUrl('postgres'),
    connectionTimeoutMillis: 5000,
  });
  try {
    await client.connect();
  } catch (error) {
    throw new DatabaseUnavailableError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} as "${client.user}": ${(error as Error).message}\n` +
        'Start it and create the role as the README shows, or set DATABASE_URL to a role with CREATEDB.',
    );
  }
  await task(client).finally(() => client.end());
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Ends the process with a two-line explanation unless PostgreSQL accepts a connection. */
export async function exitUnlessDatabaseAvailable(): Promise<void> {
  try {
    await runAsAdministrator((client) => client.query('select 1'));
  } catch (error) {
    if (!(error instanceof DatabaseUnavailableError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  return runAsAdministrator(async (client) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount === 0)
      await client.query(`create database ${pg.escapeIdentifier(name)} encoding 'UTF8' template template0`);
  });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runAsAdministrator((client) =>
    client.query(`drop database if exists ${pg.escapeIdentifier(getDatabaseName(databaseUrl))}`),
  );
}
