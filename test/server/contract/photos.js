import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { it } from 'node:test';
import { LIMITS } from '@rateleaf/core/limits.js';
import { assertRefused, signIn } from '../support/client.js';
import { jpeg } from '../support/samples.js';

export function photosContract(start) {
  it('stores a photo under its hash, however often it is sent', async (t) => {
    const shop = await signIn(await start(t));
    const url = `/media/${createHash('sha256').update(jpeg('rice')).digest('hex')}`;
    const uploads = await Promise.all(['rice', 'rice', 'copy'].map((id) => shop.upload(id, jpeg('rice'))));
    for (const upload of uploads) assert.deepEqual(upload.body, { url });
    const { headers, body } = await shop.call('GET', url);
    assert.deepEqual(body, jpeg('rice'));
    assert.deepEqual([headers.get('content-type'), headers.get('cache-control')], ['image/jpeg', 'no-store']);
  });

  it('keeps an old logo after a new one', async (t) => {
    const shop = await signIn(await start(t));
    const { url } = (await shop.upload('logo', jpeg('old'))).body;
    await shop.upload('logo', jpeg('new'));
    assert.deepEqual((await shop.call('GET', url)).body, jpeg('old'));
  });

  it('takes 2 MB and not a byte more', async (t) => {
    const shop = await signIn(await start(t));
    const largest = Buffer.alloc(LIMITS.photoBytes, jpeg('large'));
    const { url } = (await shop.upload('rice', largest)).body;
    assert.ok(largest.equals((await shop.call('GET', url)).body));
    assertRefused(await shop.upload('rice', Buffer.alloc(LIMITS.photoBytes + 1, largest)), 413, 'too_large');
  });

  it('refuses what is not a JPEG, and an id or hash that cannot exist', async (t) => {
    const shop = await signIn(await start(t));
    assertRefused(await shop.upload('rice', Buffer.from('<svg/>')), 400, 'invalid_photo');
    assertRefused(await shop.upload('rice', Buffer.alloc(0)), 400, 'invalid_photo');
    assertRefused(await shop.call('PUT', '/media/rice', {}), 415, 'unsupported_type');
    assertRefused(await shop.upload('a%2Fb', jpeg('rice')), 400, 'invalid_request');
    for (const name of ['logo', '%00', '0'.repeat(64)]) {
      assertRefused(await shop.call('GET', `/media/${name}`), 404, 'not_found');
    }
  });
}
