// Prints a dump of one small account as this release stores it, to be kept as test/fixtures/postgres-<release>.sql.
import { execFileSync } from 'node:child_process';
import { queryOnce } from '../../support/postgres.js';
import { startRealServer } from '../../support/realServer.js';
import { signIn } from './client.js';
import { jpeg, ONE_OF_EACH_TYPE, tombstone } from './samples.js';

// Without these lines the dump loads through pg, into whichever schema is current.
const PSQL_OR_SESSION_LINE = /^(--|\\|SET |SELECT pg_catalog\.set_config|CREATE SCHEMA).*\n/gm;

const server = await startRealServer();
try {
  const shop = await signIn(server, { email: 'asha@shop.test' });
  await signIn(server, { email: shop.email, deviceId: 'phone-b' });
  await shop.push([...ONE_OF_EACH_TYPE, tombstone('gone', 2000)]);
  await shop.upload('logo', jpeg('logo'));

  const [{ schema }] = await queryOnce(server.settings.DATABASE_URL, 'SELECT current_schema() AS schema');
  const options = ['--inserts', '--no-owner', '--no-privileges', `--schema=${schema}`];
  const dump = execFileSync('pg_dump', [...options, process.env.DATABASE_URL], { encoding: 'utf8' });
  console.log(`-- Written by test/server/support/printDump.js. The first phone's token is ${shop.token}\n`);
  console.log(
    dump
      .replace(PSQL_OR_SESSION_LINE, '')
      .replaceAll(`${schema}.`, '')
      .replace(/\n{3,}/g, '\n\n')
      .trim(),
  );
} finally {
  await server.stop();
}
