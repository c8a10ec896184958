import assert from 'node:assert/strict';
import { it } from 'node:test';
import { LIMITS } from '@rateleaf/core/limits.js';
import { assertRefused, signIn } from '../support/client.js';
import { item, times } from '../support/samples.js';

const JSON_ROUTES = {
  '/auth/otp/request': 'invalid_email',
  '/auth/otp/verify': 'invalid_email',
  '/sync/push': 'invalid_request',
};

export function badInputContract(start) {
  it('refuses bodies that are not JSON or have the wrong shape', async (t) => {
    const shop = await signIn(await start(t));
    for (const [path, wrongShape] of Object.entries(JSON_ROUTES)) {
      for (const body of ['', '{"changes":', Buffer.from([0xff, 0xfe])]) {
        assertRefused(await shop.call('POST', path, body), 400, 'invalid_request');
      }
      for (const body of ['null', '7', '[]', '{}', '{"changes":{"length":1}}']) {
        assertRefused(await shop.call('POST', path, body), 400, wrongShape);
      }
      assertRefused(await shop.call('POST', path, '{}', { 'content-type': 'text/plain' }), 415, 'unsupported_type');
    }
  });

  it('refuses a malformed code or device without using the code up', async (t) => {
    const { visitor, codeFor } = await start(t);
    await visitor.requestCode('a@x.test');
    const code = codeFor('a@x.test');
    for (const fields of [[], [[code]], [code, ''], [code, 'a\0'], [code, 'a'.repeat(65)], [code, 7]]) {
      assertRefused(await visitor.verify('a@x.test', ...fields), 400, 'invalid_request');
    }
    assert.equal((await visitor.verify('a@x.test', code)).status, 200);
  });

  it('refuses too many changes or bytes, names the limit and writes nothing', async (t) => {
    const shop = await signIn(await start(t, { limits: { pushBytes: 300_000 } }));
    for (const [path, body, limit] of [
      ['/sync/push', { changes: times(LIMITS.pushChanges + 1, (index) => item(`item-${index}`)) }, /500 changes/],
      ['/sync/push', { changes: [item('rice', { extra: 'x'.repeat(300_000) })] }, /300000 bytes/],
      ['/auth/otp/request', { email: 'a'.repeat(5000) }, /4096 bytes/],
    ]) {
      const reply = await shop.call('POST', path, body);
      assertRefused(reply, 413, 'too_large');
      assert.match(reply.body.message, limit);
    }
    assert.deepEqual(await shop.pullAll(), []);
  });

  it('refuses a cursor that it could not have given', async (t) => {
    const shop = await signIn(await start(t));
    for (const since of ['', '-1', '1.5', '1e3', 'null', '%00', '9'.repeat(20), '1&since=2']) {
      assertRefused(await shop.call('GET', `/sync/pull?since=${since}`), 400, 'invalid_request');
    }
  });

  it('refuses unknown and malformed addresses', async (t) => {
    const { visitor } = await start(t);
    assertRefused(await visitor.call('GET', '/sync'), 404, 'not_found');
    assertRefused(await visitor.call('GET', '/media/%zz'), 400, 'invalid_request');
  });
}
