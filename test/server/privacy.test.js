import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { describe, it } from 'node:test';
import { queryOnce } from '../support/postgres.js';
import { startRealServer } from '../support/realServer.js';
import { assertRefused, signIn } from './support/client.js';
import { invoice, jpeg, ONE_OF_EACH_TYPE } from './support/samples.js';

async function readEveryTable(url) {
  const tables = {};
  for (const { tablename } of await queryOnce(url, 'SELECT * FROM pg_tables WHERE schemaname = current_schema()')) {
    tables[tablename] = await queryOnce(url, `SELECT * FROM ${tablename}`);
  }
  return tables;
}

async function startWithShop(t) {
  const server = await startRealServer();
  t.after(server.stop);
  const shop = await signIn(server);
  await shop.push(ONE_OF_EACH_TYPE);
  await shop.upload('logo', jpeg('logo'));
  await shop.requestCode(shop.email);
  return { server, shop, code: await server.codeFor(shop.email), databaseUrl: server.settings.DATABASE_URL };
}

// Six digits also turn up by chance inside hashes and timings.
const standingAlone = (code) => new RegExp(`(?<![\\w.])${code}(?!\\w)`);

describe('privacy', () => {
  it('stores no code, token or IP address as it is', async (t) => {
    const { shop, code, databaseUrl } = await startWithShop(t);
    const stored = JSON.stringify(await readEveryTable(databaseUrl));
    assert.ok(stored.includes(shop.email));
    assert.doesNotMatch(stored, standingAlone(code));
    for (const secret of [shop.token, '127.0.0.1']) assert.ok(!stored.includes(secret), secret);
  });

  it("keeps nothing of a deleted account but its token's hash", async (t) => {
    const { shop, databaseUrl } = await startWithShop(t);
    await shop.call('DELETE', '/account');
    const { accounts, records, photos, sessions, ...others } = await readEveryTable(databaseUrl);
    assert.deepEqual([...accounts, ...records, ...photos], []);
    assert.deepEqual(sessions, [{ token_hash: hash('sha256', shop.token), owner_id: null }]);
    for (const trace of [shop.email, shop.ownerId]) assert.ok(!JSON.stringify(others).includes(trace), trace);
  });

  it('logs failures without any code, token, address, customer or price', async (t) => {
    const { server, shop, code, databaseUrl } = await startWithShop(t);
    await shop.verify(shop.email, code);
    await shop.call('GET', `/${shop.email}?token=${shop.token}`);
    await shop.call('GET', `/%zz/${shop.token}`);
    await shop.call('POST', '/sync/push', '{"customer": Meena');

    // PostgreSQL's message for this failure quotes the whole record.
    await queryOnce(databaseUrl, 'ALTER TABLE records ADD CHECK (body::integer > 0) NOT VALID');
    const failure = await shop.call('POST', '/sync/push', { changes: [invoice('second')] });
    assertRefused(failure, 500, 'server_error');
    await server.inbox.stop();
    assertRefused(await shop.requestCode(shop.email), 503, 'unavailable');

    await server.stop();
    const told = server.output() + failure.body.message;
    assert.match(told, /"code":"22P02".*"msg":"server_error".*"msg":"unavailable"/s);
    assert.doesNotMatch(told, standingAlone(code));
    for (const secret of [shop.token, shop.email, 'Meena', 'priceMinor', databaseUrl, server.settings.AUTH_SECRET]) {
      assert.ok(!told.includes(secret), secret);
    }
  });
});
