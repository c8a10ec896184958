import assert from 'node:assert/strict';
import { it } from 'node:test';
import { assertRefused, createClient, signIn } from '../support/client.js';
import { item, jpeg, times, tombstone } from '../support/samples.js';

const TOKEN_ROUTES = [
  ['POST', '/sync/push'],
  ['GET', '/sync/pull'],
  ['PUT', '/media/logo'],
  ['GET', `/media/${'a'.repeat(64)}`],
  ['POST', '/auth/sign-out'],
  ['DELETE', '/account'],
];

async function stockedShop(server) {
  const shop = await signIn(server);
  await shop.push([item('rice')]);
  return { ...shop, photoUrl: (await shop.upload('rice', jpeg('rice'))).body.url };
}

async function assertUntouched(shop) {
  assert.deepEqual(await shop.pullAll(), [item('rice')]);
  assert.deepEqual((await shop.call('GET', shop.photoUrl)).body, jpeg('rice'));
}

export function accountsContract(start) {
  it('gives one account to an address in any case, and a device its letter again', async (t) => {
    const server = await start(t);
    const first = await signIn(server, { email: 'asha@shop.test' });
    const second = await signIn(server, { email: ' Asha@SHOP.test ', deviceId: 'phone-b' });
    await first.call('POST', '/auth/sign-out');
    const again = await signIn(server, { email: first.email });
    const stranger = await signIn(server, { deviceId: 'phone-b' });
    assert.equal([first, second, again, stranger].map(({ deviceLetter }) => deviceLetter).join(), 'A,B,A,A');
    assert.deepEqual([second.ownerId, again.ownerId], [first.ownerId, first.ownerId]);
    assert.notEqual(stranger.ownerId, first.ownerId);
  });

  it('gives each device without an id a new letter, and goes on after Z', async (t) => {
    const server = await start(t, { limits: { requestsPerAddress: 28 } });
    const letters = [];
    while (letters.length < 28)
      letters.push((await signIn(server, { email: 'a@x.test', deviceId: null })).deviceLetter);
    assert.deepEqual(letters, [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ', 'AA', 'AB']);
  });

  it('refuses a missing, unknown or revoked token on every route', async (t) => {
    const server = await start(t);
    const shop = await stockedShop(server);
    const signedOut = await signIn(server, { email: shop.email, deviceId: 'phone-b' });
    assert.equal((await signedOut.call('POST', '/auth/sign-out')).status, 204);
    for (const client of [server.visitor, createClient(server.url, shop.ownerId), signedOut]) {
      for (const route of TOKEN_ROUTES) assertRefused(await client.call(...route), 401, 'unauthorised');
    }
    await assertUntouched(shop);
  });

  it("lets no route read another account's records or photos", async (t) => {
    const server = await start(t);
    const shop = await stockedShop(server);
    const other = await signIn(server);
    assert.deepEqual((await other.call('GET', `/sync/pull?since=0&ownerId=${shop.ownerId}`)).body.changes, []);
    assertRefused(await other.call('GET', shop.photoUrl), 404, 'not_found');
    const own = item('rice', { updatedAt: 2, name: 'Own rice' });
    assert.equal((await other.push([own]))[0].status, 'applied');
    assert.deepEqual((await other.push([item('rice', { updatedAt: 1 })]))[0].record, own.record);
  });

  it("lets no route change another account's records, photos or session", async (t) => {
    const server = await start(t);
    const shop = await stockedShop(server);
    const other = await stockedShop(server);
    const { ownerId } = shop;
    await other.push([item('rice', { ownerId, updatedAt: 2000 }), item('dal', { ownerId })]);
    await other.push([tombstone('rice', 3000)]);
    assert.equal((await other.upload('rice', jpeg('other'))).status, 200);
    assert.equal((await other.call('DELETE', '/account', { ownerId })).status, 204);
    assert.equal((await (await signIn(server)).call('POST', '/auth/sign-out', { ownerId })).status, 204);
    await assertUntouched(shop);
  });

  it('tells every phone of a deleted account so, and lets the deletion be repeated', async (t) => {
    const server = await start(t);
    const shop = await signIn(server);
    const secondPhone = await signIn(server, { email: shop.email, deviceId: 'phone-b' });
    assert.equal((await shop.call('DELETE', '/account')).status, 204);
    for (const phone of [shop, secondPhone]) {
      for (const route of TOKEN_ROUTES.slice(0, -1)) assertRefused(await phone.call(...route), 401, 'account_deleted');
      assert.equal((await phone.call('DELETE', '/account')).status, 204);
    }
  });

  it('starts a new, empty account after a deletion, out of reach of the old token', async (t) => {
    const server = await start(t);
    const old = await stockedShop(server);
    await old.call('DELETE', '/account');
    const fresh = await signIn(server, { email: old.email, deviceId: 'phone-b' });
    await old.call('DELETE', '/account');
    assert.notEqual(fresh.ownerId, old.ownerId);
    assert.equal(fresh.deviceLetter, 'A');
    assert.deepEqual(await fresh.pullAll(), []);
    assertRefused(await fresh.call('GET', old.photoUrl), 404, 'not_found');
  });

  it('answers writes that race a deletion with success or account_deleted', async (t) => {
    const shop = await signIn(await start(t));
    const write = (index) => [
      shop.call('POST', '/sync/push', { changes: [item(`item-${index}`)] }),
      shop.upload('logo', jpeg(`logo ${index}`)),
    ];
    const [deletion, ...writes] = await Promise.all([shop.call('DELETE', '/account'), ...times(10, write).flat()]);
    assert.equal(deletion.status, 204);
    for (const reply of writes.filter(({ status }) => status !== 200)) assertRefused(reply, 401, 'account_deleted');
  });
}
