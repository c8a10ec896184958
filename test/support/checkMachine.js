// Names what `npm test` needs and this machine lacks, before any test runs.
import pg from 'pg';
import which from 'which';
import { chromiumPath } from '../../dev/printer/chromium.js';

async function checkPostgres() {
  const connectionString = process.env.DATABASE_URL;
  if (!connectionString) throw new Error('PostgreSQL is missing: set DATABASE_URL to a running server.');
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 5000 });
  await client.connect().catch((error) => {
    throw new Error(`PostgreSQL does not answer at DATABASE_URL: ${error.message || error.code}`);
  });
  await client.end();
}

async function checkPoppler() {
  if (!(await which('pdftotext', { nothrow: true }))) throw new Error('pdftotext is missing: it comes with Poppler.');
}

const checks = await Promise.allSettled([checkPostgres(), checkPoppler(), Promise.resolve().then(chromiumPath)]);
for (const { reason } of checks.filter((check) => check.reason)) {
  console.error(reason.message);
  process.exitCode = 1;
}
