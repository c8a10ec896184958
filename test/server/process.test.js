import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import pg from 'pg';
import { createThrowawayDatabase, queryOnce } from '../support/postgres.js';
import { spawnServer, startRealServer } from '../support/realServer.js';
import { assertRefused, createClient, newAddress, signIn } from './support/client.js';
import { startDatabaseProxy } from './support/databaseProxy.js';
import { item, times } from './support/samples.js';

describe('the server process', { timeout: 180_000 }, () => {
  let server;
  before(async () => (server = await startRealServer()));
  after(() => server.stop());

  async function startInstance(t, settings) {
    const instance = await spawnServer({ ...server.settings, ...settings });
    t.after(() => instance.stop());
    return { ...instance, codeFor: server.codeFor };
  }

  /** Starts a push and holds it inside its transaction until `release`. `pid` is its PostgreSQL backend. */
  async function holdPush(shop, changes) {
    const { DATABASE_URL } = server.settings;
    const holder = new pg.Client({ connectionString: DATABASE_URL });
    await holder.connect();
    await holder.query('BEGIN');
    const lock = await holder.query('SELECT pg_backend_pid() FROM accounts WHERE id = $1 FOR UPDATE', [shop.ownerId]);
    const reply = shop.call('POST', '/sync/push', { changes });
    const findBlocked = 'SELECT pid FROM pg_stat_activity WHERE $1 = ANY (pg_blocking_pids(pid))';
    for (let tries = 0; tries < 1000; tries++) {
      const [blocked] = await queryOnce(DATABASE_URL, findBlocked, [lock.rows[0].pg_backend_pid]);
      if (blocked) return { reply, pid: blocked.pid, release: () => holder.end() };
      await pause(10);
    }
    await holder.end();
    assert.fail("The push never waited for the account's row.");
  }

  it('names every missing setting and exits', async () => {
    const named =
      /code 1:.*DATABASE_URL is missing.*SMTP_URL is missing.*MAIL_FROM is missing.*AUTH_SECRET is missing/s;
    await assert.rejects(spawnServer({}), named);
  });

  it('names a malformed setting without repeating it', async () => {
    const settings = { ...server.settings, SMTP_URL: 'hunter2', AUTH_SECRET: 'hunter2', PORT: '70000' };
    await assert.rejects(spawnServer(settings), ({ message }) => {
      assert.match(message, /code 1:.*SMTP_URL is not valid.*AUTH_SECRET is not valid.*PORT is not valid/s);
      return !message.includes('hunter2');
    });
  });

  it('says why when the database is away or the port is taken', async () => {
    const proxy = await startDatabaseProxy(server.settings.DATABASE_URL);
    proxy.cut();
    await assert.rejects(
      spawnServer({ ...server.settings, DATABASE_URL: proxy.url }),
      /code 1:.*DATABASE_URL.*REFUSED/s,
    );
    await assert.rejects(spawnServer({ ...server.settings, PORT: new URL(server.url).port }), /code 1:.*EADDRINUSE/s);
  });

  it('mails the code to that one address, and another instance accepts it', async (t) => {
    const email = newAddress();
    await createClient(server.url).requestCode(email);
    const code = await server.codeFor(email);
    const { from, to, source } = server.inbox.messages.at(-1);
    assert.deepEqual({ from, to }, { from: 'codes@rateleaf.test', to: [email] });
    assert.match(source, /within 10 minutes/);
    assert.equal((await createClient((await startInstance(t)).url).verify(email, code)).status, 200);
  });

  it('migrates an empty database when several instances start at once', async (t) => {
    const database = await createThrowawayDatabase();
    t.after(database.drop);
    const instances = await Promise.all(times(3, () => startInstance(t, { DATABASE_URL: database.url })));
    for (const instance of instances) assert.equal((await signIn(instance)).deviceLetter, 'A');
  });

  it('lets a page on another origin use every method and read a refusal', async () => {
    const { call } = createClient(server.url);
    const origin = 'http://localhost:8081';
    for (const method of ['GET', 'POST', 'PUT', 'DELETE']) {
      const { status, headers } = await call('OPTIONS', '/media/logo', undefined, {
        origin,
        'access-control-request-method': method,
        'access-control-request-headers': 'authorization,content-type',
      });
      assert.equal(status, 204);
      assert.ok(headers.get('access-control-allow-methods').includes(method));
      assert.equal(headers.get('access-control-allow-headers'), 'authorization,content-type');
    }
    const refusal = await call('GET', '/sync/pull', undefined, { origin });
    assert.deepEqual([refusal.status, refusal.headers.get('access-control-allow-origin')], [401, '*']);
  });

  it('has no failure switch', async () => {
    assertRefused(await createClient(server.url).call('PUT', '/dev/failure/500', {}), 404, 'not_found');
  });

  for (const signal of ['SIGTERM', 'SIGINT']) {
    it(`finishes a running push on ${signal}, then exits with 0`, async (t) => {
      const instance = await startInstance(t);
      const shop = await signIn(instance);
      const push = await holdPush(shop, [item('rice')]);
      const exitCode = instance.stop(signal);
      await instance.waitForOutput(/Shutting down/);
      // npm passes on the signal that the terminal has already sent.
      instance.stop(signal);
      await push.release();
      assert.equal((await push.reply).status, 200);
      assert.equal(await exitCode, 0);
      assert.deepEqual(await createClient(server.url, shop.token).pullAll(), [item('rice')]);
    });
  }

  it('answers 503 while the database is away, and carries on when it is back', async (t) => {
    const proxy = await startDatabaseProxy(server.settings.DATABASE_URL);
    t.after(proxy.cut);
    const shop = await signIn(await startInstance(t, { DATABASE_URL: proxy.url }));
    await Promise.all(times(3, () => shop.push([item('rice')])));
    const push = await holdPush(shop, [item('dal')]);
    proxy.cut();
    await push.release();
    assertRefused(await push.reply, 503, 'unavailable');
    for (const path of ['/health', '/sync/pull']) assertRefused(await shop.call('GET', path), 503, 'unavailable');
    assertRefused(await shop.requestCode(shop.email), 503, 'unavailable');

    await proxy.reopen();
    assert.equal((await shop.call('GET', '/health')).status, 200);
    await shop.push([item('dal')]);
    assert.deepEqual(await shop.pullAll(), [item('rice'), item('dal')]);
  });

  it('answers 503 when PostgreSQL ends the connection in the middle of a push', async () => {
    const shop = await signIn(server);
    const push = await holdPush(shop, [item('rice')]);
    await queryOnce(server.settings.DATABASE_URL, 'SELECT pg_terminate_backend($1)', [push.pid]);
    const reply = await push.reply.finally(push.release);
    assertRefused(reply, 503, 'unavailable');
    assert.deepEqual(await shop.pullAll(), []);
  });
});
