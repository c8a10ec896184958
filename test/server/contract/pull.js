import assert from 'node:assert/strict';
import { it } from 'node:test';
import { signIn } from '../support/client.js';
import { item, times } from '../support/samples.js';

const idsOf = (changes) => changes.map(({ record }) => record.id);

async function pagesOf(shop, since = 0) {
  const { changes, lastPulledAt, hasMore } = await shop.pull(since);
  return [idsOf(changes).join(''), ...(hasMore ? await pagesOf(shop, lastPulledAt) : [])];
}

export function pullContract(start) {
  it('returns only what came after the cursor, even when every clock runs backwards', async (t) => {
    const server = await start(t);
    const shop = await signIn(server);
    assert.deepEqual(await shop.pull(), { changes: [], lastPulledAt: 0, hasMore: false });
    await shop.push([item('ahead', { updatedAt: 8e15 })]);
    const first = await shop.pull();
    server.passMinutes(-60);
    await shop.push([item('behind', { updatedAt: 1 })]);
    const { changes, lastPulledAt } = await shop.pull(first.lastPulledAt);
    assert.deepEqual(idsOf(changes), ['behind']);
    assert.deepEqual(await shop.pull(lastPulledAt), { changes: [], lastPulledAt, hasMore: false });
  });

  it('cuts pages by rows', async (t) => {
    const shop = await signIn(await start(t, { limits: { pullRows: 2 } }));
    await shop.push([...'abcdef'].map((id) => item(id)));
    assert.deepEqual(await pagesOf(shop), ['ab', 'cd', 'ef']);
  });

  it('cuts pages by bytes, and gives a larger record a page of its own', async (t) => {
    const shop = await signIn(await start(t, { limits: { pullBytes: 2000 } }));
    await shop.push([item('a'), item('b'), item('c', { description: 'क'.repeat(700) }), item('d')]);
    assert.deepEqual(await pagesOf(shop), ['ab', 'c', 'd']);
  });

  it('still delivers records that change between pages', async (t) => {
    const shop = await signIn(await start(t, { limits: { pullRows: 2 } }));
    await shop.push([...'abcd'].map((id) => item(id)));
    const { lastPulledAt } = await shop.pull();
    await shop.push([...'ac'].map((id) => item(id, { updatedAt: 2000 })));
    assert.deepEqual(await pagesOf(shop, lastPulledAt), ['da', 'c']);
  });

  it('skips and repeats nothing while pushes of different sizes run at once', async (t) => {
    const shop = await signIn(await start(t));
    const phones = times(6, (phone) =>
      times(20, (batch) => times(phone % 3 ? 1 : 200, (index) => item(`${phone}-${batch}-${index}`))),
    );
    let pushing = true;
    const pushes = Promise.all(
      phones.map(async (batches) => {
        for (const batch of batches) await shop.push(batch);
      }),
    ).finally(() => (pushing = false));

    const seen = [];
    for (let since = 0, more = true; more;) {
      const wasPushing = pushing;
      const page = await shop.pull(since);
      seen.push(...page.changes);
      since = page.lastPulledAt;
      more = wasPushing || page.hasMore;
    }
    await pushes;
    assert.deepEqual(idsOf(seen).sort(), idsOf(phones.flat(2)).sort());
  });
}
