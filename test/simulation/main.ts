// npm run simulate -- [--seeds N] [--seed N] [--mutation NAME]. `--seed` replays one seed with a trace.
import { parseArgs } from 'node:util';
import { createDatabase, createPool } from '@all-one/server/db/database';
import { migrateDatabase } from '@all-one/server/db/migrate';

import { createDatabaseIfMissing, dropDatabase, exitUnlessDatabaseAvailable } from '../../dev/database.ts';
import { generateDatabaseUrl } from '../support/database-dumps.ts';
import { installMutation } from './mutations.ts';
import { Summary } from './summary.ts';

const { values: options } = parseArgs({
  options: {
    seeds: { type: 'string', default: '100' },
    seed: { type: 'string' },
    mutation: { type: 'string' },
  },
});
const lastSeed = Number(options.seed ?? options.seeds);
const firstSeed = options.seed ? lastSeed : 1;
if (!Number.isInteger(lastSeed) || lastSeed < 1)
  throw new Error('--seeds and --seed take a positive integer');

if (options.mutation) installMutation(options.mutation);
const { runSeed } = await import('./run-seed.ts');

async function runSeeds(database) {
  const summary = new Summary();
  let seedCount = 0;
  for (let seed = firstSeed; seed <= lastSeed; seed += 1) {
    seedCount += 1;
    try {
      summary.addWorld(await runSeed(database, seed, options.seed && console.log));
    } catch (error) {
      summary.failedSeeds.push(seed);
      console.log(
        `Seed ${seed} failed (replay: npm run simulate -- --seed ${seed})\n${options.seed ? error.stack : error.message}`,
      );
      process.exitCode = 1;
      if (options.mutation) break;
    }
  }
  console.log(summary.formatLine(seedCount));
}

await exitUnlessDatabaseAvailable();
const databaseUrl = new URL(generateDatabaseUrl());
// No database crash is simulated, so waiting for the disk would only cost time.
databaseUrl.searchParams.set('options', '-c synchronous_commit=off');
await createDatabaseIfMissing(databaseUrl.href);
const pool = createPool(databaseUrl.href, console.error);
try {
  await migrateDatabase(pool);
  await runSeeds(createDatabase(pool));
} finally {
  await pool.end();
  await dropDatabase(databaseUrl.href);
}
