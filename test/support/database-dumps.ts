import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { promisify } from 'node:util';
import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from '../../dev/database.ts';

const runProgram = promisify(execFile);

export function generateDatabaseUrl() {
  return getDatabaseUrl(`allone_test_${randomBytes(6).toString('hex')}`);
}

/** Returns the database as SQL text. */
export async function dumpDatabase(databaseUrl, ...options) {
  const parameters = ['--no-owner', '--no-privileges', '--no-comments', ...options, databaseUrl];
  return (await runProgram('pg_dump', parameters, { maxBuffer: Infinity })).stdout;
}

/** Returns the values that `sql` selects, as text. */
export async function runSqlScript(databaseUrl, sql) {
  const finished = runProgram('psql', ['-XqAt1', '-v', 'ON_ERROR_STOP=1', '-f', '-', databaseUrl]);
  finished.child.stdin.end(sql);
  return (await finished).stdout;
}

export async function restoreDatabase(databaseUrl, sql) {
  await dropDatabase(databaseUrl);
  await createDatabaseIfMissing(databaseUrl);
  await runSqlScript(databaseUrl, sql);
}
