import assert from 'node:assert/strict';
import { it } from 'node:test';
import { assertRefused, newAddress, signIn } from '../support/client.js';
import { times } from '../support/samples.js';

const EMAIL = 'asha@shop.test';
// Calls barely overlap until the connections are open, so a race is run several times.
const RACES = 8;

const otherThan = (code) => (code === '000000' ? '000001' : '000000');
const sortedStatuses = async (calls) => (await Promise.all(calls)).map(({ status }) => status).sort();

async function askForCode({ visitor, codeFor }, email = EMAIL) {
  assert.equal((await visitor.requestCode(email)).status, 202);
  return codeFor(email);
}

export function codesContract(start) {
  it('sends random six-digit codes, of which only the latest works', async (t) => {
    const server = await start(t);
    const codes = [];
    while (codes.length < 5) codes.push(await askForCode(server));
    for (const code of codes) assert.match(code, /^\d{6}$/);
    const earlier = codes.find((code) => code !== codes.at(-1));
    assertRefused(await server.visitor.verify(EMAIL, earlier), 400, 'invalid_code');
    assert.equal((await server.visitor.verify(EMAIL, codes.at(-1))).status, 200);
  });

  it('answers known and unknown addresses alike', async (t) => {
    const server = await start(t);
    const known = await server.visitor.requestCode((await signIn(server)).email);
    const unknown = await server.visitor.requestCode(newAddress());
    assert.deepEqual([known.status, known.body], [unknown.status, unknown.body]);
  });

  it('accepts a code once, even from parallel calls', async (t) => {
    const server = await start(t);
    for (const email of times(RACES, newAddress)) {
      const code = await askForCode(server, email);
      assert.deepEqual(await sortedStatuses(times(4, () => server.visitor.verify(email, code))), [200, 400, 400, 400]);
    }
  });

  it('accepts a code only for its own address', async (t) => {
    const server = await start(t);
    assertRefused(await server.visitor.verify(newAddress(), await askForCode(server)), 400, 'invalid_code');
  });

  it('accepts a code for ten minutes', async (t) => {
    const server = await start(t);
    const [first, second] = [await askForCode(server), await askForCode(server, 'late@shop.test')];
    server.passMinutes(9.5);
    assert.equal((await server.visitor.verify(EMAIL, first)).status, 200);
    server.passMinutes(0.5);
    assertRefused(await server.visitor.verify('late@shop.test', second), 400, 'invalid_code');
  });

  it('allows five guesses, however many arrive at once', async (t) => {
    const server = await start(t);
    for (const email of times(RACES, newAddress)) {
      const code = await askForCode(server, email);
      const statuses = await sortedStatuses(times(20, () => server.visitor.verify(email, otherThan(code))));
      assert.deepEqual(statuses, [...times(5, () => 400), ...times(15, () => 429)]);
      assertRefused(await server.visitor.verify(email, code), 429, 'too_many_attempts');
    }
  });

  it('accepts the right code at the fifth attempt', async (t) => {
    const server = await start(t);
    const code = await askForCode(server);
    await Promise.all(times(4, () => server.visitor.verify(EMAIL, otherThan(code))));
    assert.equal((await server.visitor.verify(EMAIL, code)).status, 200);
  });

  it('keeps counting wrong guesses across resends, for an hour', async (t) => {
    const server = await start(t);
    for (let guess = 0; guess < 5; guess++) await server.visitor.verify(EMAIL, otherThan(await askForCode(server)));
    server.passMinutes(59);
    assertRefused(await server.visitor.verify(EMAIL, await askForCode(server)), 429, 'too_many_attempts');
    server.passMinutes(1);
    assert.equal((await server.visitor.verify(EMAIL, await askForCode(server))).status, 200);
  });

  it('sends an address ten codes an hour', async (t) => {
    const server = await start(t);
    const statuses = await sortedStatuses(times(12, () => server.visitor.requestCode(EMAIL)));
    assert.deepEqual(statuses, [...times(10, () => 202), 429, 429]);
    await askForCode(server, newAddress());
    server.passMinutes(60);
    await askForCode(server);
  });

  it('limits an IP address, whatever it claims to forward', async (t) => {
    const server = await start(t, { limits: { requestsPerIp: 1 } });
    const code = await askForCode(server);
    assertRefused(
      await server.visitor.requestCode(EMAIL, { 'x-forwarded-for': '192.0.2.1' }),
      429,
      'too_many_requests',
    );
    assert.equal((await server.visitor.verify(EMAIL, code)).status, 200);
  });

  it('limits each client of a trusted proxy apart, and IPv6 clients by network', async (t) => {
    const { visitor } = await start(t, { trustProxy: 'loopback', limits: { requestsPerIp: 1 } });
    for (const [ip, status] of [
      ['192.0.2.1', 202],
      ['192.0.2.2', 202],
      ['::ffff:192.0.2.1', 429],
      ['2001:db8::1', 202],
      ['2001:0DB8:0:0:5:6:7:8', 429],
      ['2001:db8::1:5:6:7:8', 202],
    ]) {
      assert.equal((await visitor.requestCode(newAddress(), { 'x-forwarded-for': ip })).status, status, ip);
    }
  });

  it('takes exactly one plain address, and mails nothing otherwise', async (t) => {
    const sent = [];
    const { visitor } = await start(t, { mailer: { sendCode: ({ email }) => sent.push(email) } });
    const notOne = ['', 'asha', 'a@x.test, b@y.test', 'a@x.test\r\nBcc: b@y.test', `${'a'.repeat(250)}@x.test`];
    const notPlain = ['A <a@x.test>', 'team:a@x.test', 'a(b)@x.test', '"a"@x.test', 'a\0@x.test', 'a\ud800@x.test'];
    for (const email of [...notOne, ...notPlain, undefined, null, 7, [EMAIL], {}]) {
      assertRefused(await visitor.requestCode(email), 400, 'invalid_email');
    }
    await visitor.requestCode(" O'Neil+Shop@X.test ");
    assert.deepEqual(sent, ["o'neil+shop@x.test"]);
  });
}
