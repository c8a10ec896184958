import { randomBytes } from 'node:crypto';
import pg from 'pg';

/** Runs SQL on a connection of its own and gives the rows. */
export async function queryOnce(url, text, values) {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** An empty schema in the database at DATABASE_URL, which needs no right to create databases. `url` leads into it. */
export async function createThrowawayDatabase() {
  const baseUrl = process.env.DATABASE_URL;
  if (!baseUrl) throw new Error("Set DATABASE_URL to PostgreSQL's address: postgres://user:password@host/database");
  const schema = `rateleaf_test_${randomBytes(8).toString('hex')}`;
  await queryOnce(baseUrl, `CREATE SCHEMA ${schema}`);
  const url = new URL(baseUrl);
  url.searchParams.set('options', `--search_path=${schema}`);
  return { url: url.href, drop: () => queryOnce(baseUrl, `DROP SCHEMA IF EXISTS ${schema} CASCADE`) };
}
