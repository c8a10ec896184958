import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createThrowawayDatabase, queryOnce } from '../support/postgres.js';
import { spawnServer } from '../support/realServer.js';
import { assertRefused, signIn } from './support/client.js';
import { listenForTest } from './support/listenForTest.js';
import { item } from './support/samples.js';

const DEV_ENTRY = new URL('../../dev/server/index.js', import.meta.url);

describe('the stand-in backend', () => {
  it('answers 401 or 500 on demand, and stores nothing meanwhile', async (t) => {
    const backend = await listenForTest(t);
    const shop = await signIn(backend);
    for (const [mode, error] of [
      [500, 'server_error'],
      [401, 'unauthorised'],
    ]) {
      backend.failWith(mode);
      const reply = await shop.call('POST', '/sync/push', { changes: [item('rice')] });
      assertRefused(reply, mode, error);
      assert.equal(reply.headers.get('access-control-allow-origin'), '*');
    }
    assert.equal((await signIn(backend, { email: shop.email })).ownerId, shop.ownerId);
    backend.failWith(null);
    assert.deepEqual(await shop.pullAll(), []);
    assert.throws(() => backend.failWith('500'), /mode must be/);
  });

  it('leaves calls unanswered until the timeout is switched off', async (t) => {
    const backend = await listenForTest(t);
    backend.failWith('timeout');
    const call = fetch(`${backend.url}/auth/otp/request`, { method: 'POST', signal: AbortSignal.timeout(200) });
    await assert.rejects(call, { name: 'TimeoutError' });
    assert.equal((await backend.visitor.call('GET', '/health')).status, 200);
    backend.failWith(null);
    assert.equal((await backend.visitor.requestCode('a@x.test')).status, 202);
  });

  it('takes the switch from this machine, but not from another or from a web page', async (t) => {
    const { api, visitor } = await listenForTest(t);
    const statusAfter = async (name, request) => {
      await api.inject({ method: 'PUT', url: `/dev/failure/${name}`, ...request });
      return (await visitor.requestCode('a@x.test')).status;
    };
    assert.equal(await statusAfter(500, { remoteAddress: '192.0.2.1' }), 202);
    assert.equal(await statusAfter(500, { headers: { origin: 'https://page.test' } }), 202);
    assert.equal(await statusAfter(500), 500);
    assert.equal(await statusAfter('none'), 202);
  });
});

describe("dev's server entry", { timeout: 120_000 }, () => {
  async function pushThroughDevServer(t, settings) {
    const server = await spawnServer({ HOST: '127.0.0.1', PORT: '0', ...settings }, DEV_ENTRY);
    t.after(() => server.stop());
    const codeFor = async (email) => (await server.waitForOutput(new RegExp(`code for ${email}: (\\d{6})`)))[1];
    const shop = await signIn({ url: server.url, codeFor });
    await shop.push([item('rice')]);
    assert.equal(await server.stop(), 0);
    return server.output();
  }

  it('prints the codes and says that it keeps backups in memory', async (t) => {
    assert.match(await pushThroughDevServer(t), /kept in memory/);
  });

  it('uses PostgreSQL when given its address', async (t) => {
    const { url, drop } = await createThrowawayDatabase();
    t.after(drop);
    assert.match(await pushThroughDevServer(t, { DATABASE_URL: url }), /kept in PostgreSQL/);
    assert.deepEqual(await queryOnce(url, 'SELECT id FROM records'), [{ id: 'rice' }]);
  });
});
