import { hash } from 'node:crypto';
import { sql, type PostgresPool, type PostgresPoolClient, type RawBuilder } from 'kysely';
import type pg from 'pg';

const MARKER = '/* prepared */';

/**
 * Start a frequent statement with this to have each connection parse it once and reuse its plan.
 * Its text must not vary with its input, since every variant is kept.
 */
export const PREPARED = sql.raw(MARKER);

/** The subquery hides the array's length, for which PostgreSQL would plan a prepared statement anew. */
export function bindTextArray(values: readonly string[]): RawBuilder<string[]> {
  return sql`(select ${values}::text[])::text[]`;
}

function getStatementName(text: string): string | undefined {
  return text.startsWith(MARKER) ? hash('sha1', text) : undefined;
}

/** pg prepares only a statement that has a name, and Kysely gives none. */
export function namePreparedStatements(pool: pg.Pool): PostgresPool {
  return {
    options: pool.options,
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]): unknown =>
        client.query({ name: getStatementName(text), text, values });
      return { query, release: client.release } as PostgresPoolClient;
    },
  };
}
