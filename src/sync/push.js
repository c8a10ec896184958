import { LIMITS } from '@rateleaf/core/limits.js';
import { markRefused, queuedChanges } from '../database/syncQueue.js';
import { acceptVersions } from './acceptVersions.js';

// Small enough to cross a slow mobile link before the call times out.
const BATCH_CHARACTERS = 256 * 1024;

function firstBatch(changes) {
  let characters = 0;
  const overflow = changes.findIndex((change) => (characters += JSON.stringify(change).length) > BATCH_CHARACTERS);
  return overflow < 0 ? changes : changes.slice(0, Math.max(overflow, 1));
}

/** When a whole request is refused, as by a proxy's size limit, halving finds the record to blame. */
async function resultsFor(server, changes) {
  try {
    return await server.push(changes);
  } catch (error) {
    if (!error.refusesContent) throw error;
    if (changes.length === 1) return [{ status: 'rejected', reason: error.message }];
    const half = Math.ceil(changes.length / 2);
    return [...(await resultsFor(server, changes.slice(0, half))), ...(await resultsFor(server, changes.slice(half)))];
  }
}

export async function pushChanges({ database, server, apply }) {
  for (;;) {
    const sent = firstBatch(await database.read((sql) => queuedChanges(sql, LIMITS.pushChanges)));
    if (sent.length === 0) return;
    const results = await resultsFor(server, sent);
    await apply(async (sql) => {
      const held = [];
      for (const [index, change] of sent.entries()) {
        const { status, record, reason } = results[index];
        if (status === 'applied') held.push(change);
        else if (status === 'stale') held.push({ type: change.type, record });
        else await markRefused(sql, change, reason ?? status);
      }
      return acceptVersions(sql, held);
    });
  }
}
