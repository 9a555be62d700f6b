import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { createDatabase, createPool } from '../../db/database.ts';
import { migrateDatabase } from '../../db/migrate.ts';
import { readTitleLoaderSettings } from '../../settings.ts';
import { loadTitles } from './load-titles.ts';
import { createDirectoryReader, createNetworkReader } from './source-readers.ts';

const USAGE = `Usage: npm run titles [-- DIRECTORY]
Loads the title catalogue into DATABASE_URL from omdb.org and TVmaze, or from copies in DIRECTORY.`;

async function runLoader(directory: string | undefined): Promise<void> {
  const { databaseUrl, titleSources } = readTitleLoaderSettings(process.env);
  // npm runs scripts in the project's root, and keeps the caller's directory in INIT_CWD.
  const reader =
    directory === undefined
      ? createNetworkReader(titleSources)
      : createDirectoryReader(resolve(process.env.INIT_CWD ?? '', directory));
  const pool = createPool(databaseUrl, (error) =>
    console.error(`Database connection lost: ${error.message}`),
  );
  try {
    await migrateDatabase(pool);
    await loadTitles(createDatabase(pool), reader, console.log);
    console.log('The title catalogue is up to date.');
  } finally {
    await pool.end();
  }
}

try {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { help: { type: 'boolean' } },
  });
  if (positionals.length > 1) throw new Error(USAGE);
  if (values.help) console.log(USAGE);
  else await runLoader(positionals[0]);
} catch (error) {
  console.error((error as Error).message || error);
  process.exitCode = 1;
}
