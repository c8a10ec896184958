import assert from 'node:assert/strict';
import { it } from 'node:test';
import { LIMITS } from '@rateleaf/core/limits.js';
import { RECORD_TYPES } from '@rateleaf/core/schemas.js';
import fc from 'fast-check';
import { assertRefused, signIn } from '../support/client.js';
import { invoice, item, ONE_OF_EACH_TYPE, times, tombstone } from '../support/samples.js';

const applied = ({ type, record }) => ({ type, id: record.id, status: 'applied' });
const beatenBy = ({ type, record }) => ({ type, id: record.id, status: 'stale', record });

export function pushContract(start) {
  it('returns every type of record exactly, unknown fields included', async (t) => {
    const shop = await signIn(await start(t));
    const changes = [...ONE_OF_EACH_TYPE, item('list', { hsn: { code: '0802', rates: [2.5, null], odd: '\0\ud800' } })];
    assert.deepEqual(new Set(changes.map(({ type }) => type)), new Set(RECORD_TYPES));
    assert.deepEqual(await shop.push(changes), changes.map(applied));
    assert.deepEqual(await shop.pullAll(), changes);
  });

  it('keeps the later edit, breaks a tie by device, and returns the winner to the loser', async (t) => {
    const shop = await signIn(await start(t));
    const winner = item('rice', { updatedAt: 2000, deviceId: 'b', sellPrice: 1 });
    const tied = item('rice', { updatedAt: 2000, deviceId: 'Z' });
    for (const change of [item('rice'), tied, winner]) assert.deepEqual(await shop.push([change]), [applied(change)]);
    assert.deepEqual(await shop.push([item('rice'), tied]), [beatenBy(winner), beatenBy(winner)]);
    assert.deepEqual(await shop.pullAll(), [winner]);
  });

  it('answers a repeated push as applied, and gives other phones nothing new', async (t) => {
    const shop = await signIn(await start(t));
    await shop.push([item('rice')]);
    const { lastPulledAt } = await shop.pull();
    assert.deepEqual(await shop.push([item('rice')]), [applied(item('rice'))]);
    assert.deepEqual((await shop.pull(lastPulledAt)).changes, []);
  });

  it('keeps a tombstone without content, which only a later edit replaces', async (t) => {
    const shop = await signIn(await start(t));
    await shop.push([item('rice', { updatedAt: 2000, deleted: true })]);
    assert.deepEqual(await shop.push([item('rice')]), [beatenBy(tombstone('rice', 2000))]);
    assert.deepEqual(await shop.pullAll(), [tombstone('rice', 2000)]);
    await shop.push([item('rice', { updatedAt: 2001 })]);
    assert.deepEqual(await shop.pullAll(), [item('rice', { updatedAt: 2001 })]);
  });

  it('gives each change of a repeated id its own result', async (t) => {
    const shop = await signIn(await start(t));
    const latest = item('rice', { updatedAt: 8.64e15 });
    const results = await shop.push([item('rice'), latest, latest, tombstone('rice', 2000)]);
    assert.deepEqual(results, [beatenBy(latest), applied(latest), applied(latest), beatenBy(latest)]);
    assert.deepEqual(await shop.pullAll(), [latest]);
  });

  it('ends with the same winners however edits are ordered and batched', async (t) => {
    const server = await start(t);
    const edit = fc
      .tuple(fc.constantFrom('dal', 'rice'), fc.integer({ min: 1, max: 4 }), fc.constantFrom('a', 'B', 'c'))
      .map(([id, updatedAt, deviceId]) => item(id, { updatedAt, deviceId, name: `${updatedAt} ${deviceId}` }));
    const namesById = (changes) => new Map(changes.map(({ record }) => [record.id, record.name]).sort());
    const keepsTheLatest = async (batches) => {
      const shop = await signIn(server);
      await Promise.all(batches.map(shop.push));
      assert.deepEqual(namesById(await shop.pullAll()), namesById(batches.flat()));
    };
    await fc.assert(fc.asyncProperty(fc.array(fc.array(edit)), keepsTheLatest), { seed: 41, numRuns: 30 });
  });

  it('rejects each bad record alone, and names the field', async (t) => {
    const shop = await signIn(await start(t));
    const faults = [
      ['name', item('nul', { name: 'a\0b' })],
      ['name', item('half', { name: 'a\ud83d' })],
      ['sellPrice', item('fraction', { sellPrice: 1.5 })],
      ['updatedAt', item('late', { updatedAt: 1e30 })],
      ['id', item('\0')],
      ['id', item({})],
      ['lines', invoice('empty', { lines: [] })],
      ['customer', invoice('nobody', { customer: null })],
      ['record', { type: 'Item', record: 'rice' }],
      ['record', { type: 'Item' }],
      ['type', { ...item('odd'), type: 'constructor' }],
      ['type', null],
      ['type', 7],
    ];
    const results = await shop.push([item('first'), ...faults.map(([, change]) => change), item('last')]);
    assert.deepEqual(
      results.map(({ status, reason }) => (status === 'rejected' ? reason.split(' ')[0] : status)),
      ['applied', ...faults.map(([field]) => field), 'applied'],
    );
    assert.deepEqual([results[1].type, results[1].id], ['Item', 'nul']);
    assert.deepEqual(await shop.pullAll(), [item('first'), item('last')]);
  });

  it('gives a result for any value in any field', async (t) => {
    const shop = await signIn(await start(t));
    const spoiled = fc
      .constantFrom(...ONE_OF_EACH_TYPE)
      .chain(({ type, record }) =>
        fc
          .tuple(fc.constantFrom(...Object.keys(record)), fc.jsonValue())
          .map(([field, value]) => ({ type, record: { ...record, [field]: value } })),
      );
    for (const seed of [1, 2, 3, 4]) {
      const results = await shop.push(fc.sample(spoiled, { seed, numRuns: LIMITS.pushChanges }));
      assert.equal(results.length, LIMITS.pushChanges);
    }
  });

  it('is not stopped by endless nesting or a __proto__ key', async (t) => {
    const shop = await signIn(await start(t));
    const text = JSON.stringify({ changes: [item('deep', { extra: 'DEEP' }), item('rice', { PROTO: { a: 1 } })] })
      .replace('"DEEP"', '['.repeat(100_000) + ']'.repeat(100_000))
      .replace('PROTO', '__proto__');
    const { body } = await shop.call('POST', '/sync/push', text);
    assert.equal(body.results[0].reason, 'record is nested too deeply');
    assert.deepEqual(await shop.pullAll(), [item('rice')]);
  });

  it('takes and returns the largest valid invoice', async (t) => {
    const shop = await signIn(await start(t));
    // A control character takes six bytes of JSON, more than any other.
    const widest = (length) => '\u0001'.repeat(length);
    const line = {
      id: 'l'.repeat(64),
      itemId: 'i'.repeat(64),
      name: widest(LIMITS.nameLength),
      description: widest(LIMITS.noteLength),
      unit: widest(LIMITS.unitLength),
      qty: LIMITS.quantity,
      priceMinor: LIMITS.priceMinor,
    };
    const largest = invoice('largest', { lines: times(LIMITS.invoiceLines, () => line) });
    assert.deepEqual(await shop.push([largest]), [applied(largest)]);
    assert.deepEqual(await shop.pullAll(), [largest]);
  });

  it('refuses a push whose winners would not fit a reply, and writes none of it', async (t) => {
    const shop = await signIn(await start(t, { limits: { pushBytes: 4000 } }));
    const large = ['dal', 'rice'].map((id) => item(id, { updatedAt: 2000, description: 'x'.repeat(2000) }));
    for (const change of large) await shop.push([change]);
    const changes = [item('new'), item('dal'), item('rice')];
    assertRefused(await shop.call('POST', '/sync/push', { changes }), 413, 'too_large');
    assert.deepEqual(await shop.pullAll(), large);
    assert.deepEqual(await shop.push([item('dal')]), [beatenBy(large[0])]);
  });
}
