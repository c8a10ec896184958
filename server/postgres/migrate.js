import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { CONNECT_TIMEOUT_MS } from './database.js';

/** Applies the missing migrations. Instances that start together take turns. */
export async function migrate(url) {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  await client.connect().catch((cause) => {
    throw new Error(`Could not connect to PostgreSQL at DATABASE_URL: ${cause.message || cause.code}`, { cause });
  });
  try {
    const { rows } = await client.query('SELECT current_schema()');
    await runner({
      dbClient: client,
      dir: fileURLToPath(new URL('migrations', import.meta.url)),
      direction: 'up',
      migrationsSchema: rows[0].current_schema,
      migrationsTable: 'migrations',
      advisoryLockMode: 'wait',
      singleTransaction: true,
      log: () => {},
    });
  } finally {
    await client.end();
  }
}
