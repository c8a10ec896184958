import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { describe, it } from 'node:test';
import { openPostgresStore } from '@rateleaf/server/postgres/openPostgresStore.js';
import { createThrowawayDatabase, queryOnce } from '../support/postgres.js';
import { createClient, signIn } from './support/client.js';
import { listenForTest } from './support/listenForTest.js';
import { item } from './support/samples.js';

const dump = await readFile(new URL('../fixtures/postgres-1.sql', import.meta.url), 'utf8');

async function restoreAndMigrate(t, options) {
  const { url, drop } = await createThrowawayDatabase();
  t.after(drop);
  await queryOnce(url, dump);
  const dumped = {
    changes: await queryOnce(url, 'SELECT type, body::json AS record FROM records ORDER BY stamp'),
    photo: (await queryOnce(url, 'SELECT owner_id, hash, bytes FROM photos'))[0],
  };
  const server = await listenForTest(t, { store: await openPostgresStore(url), ...options });
  return { server, dumped, phone: createClient(server.url, /token is (\S+)/.exec(dump)[1]) };
}

describe('a database dumped by release 1', () => {
  it('gives back every record and photo to a phone that is still signed in', async (t) => {
    const { phone, dumped } = await restoreAndMigrate(t);
    const changes = await phone.pullAll();
    assert.deepEqual(changes, dumped.changes);
    assert.equal(changes.length, 8);
    assert.equal(changes[0].record.name, 'आशा Stores 🛒');
    assert.deepEqual((await phone.call('GET', `/media/${dumped.photo.hash}`)).body, dumped.photo.bytes);
    for (const { status } of await phone.push(changes)) assert.equal(status, 'applied');
  });

  it("keeps the account and its devices' letters", async (t) => {
    const { server, dumped } = await restoreAndMigrate(t);
    for (const [deviceId, letter] of Object.entries({ 'phone-c': 'C', 'phone-b': 'B' })) {
      const { ownerId, deviceLetter } = await signIn(server, { email: 'asha@shop.test', deviceId });
      assert.deepEqual([ownerId, deviceLetter], [dumped.photo.owner_id, letter]);
    }
  });

  it('delivers new changes to a phone whose cursor is later than the dump', async (t) => {
    let time = 0;
    const { phone } = await restoreAndMigrate(t, { now: () => time });
    const laterCursor = (await phone.pull()).lastPulledAt + 60_000;
    time = laterCursor + 60_000;
    await phone.push([item('rice')]);
    assert.deepEqual((await phone.pull(laterCursor)).changes, [item('rice')]);
  });
});
