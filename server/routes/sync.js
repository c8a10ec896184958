import { LIMITS } from '@rateleaf/core/limits.js';
import * as z from 'zod/mini';
import { ApiError } from '../errors.js';
import { joinAsUtf8 } from '../joinAsUtf8.js';
import { pushChanges } from '../pushChanges.js';
import { readInput } from '../readInput.js';

const JSON_TYPE = 'application/json; charset=utf-8';

const pushBody = z.object({ changes: z.custom(Array.isArray) });
const cursor = z.string().check(z.regex(/^\d{1,15}$/));

// Records are stored as JSON text and go into a reply as they are: parsing them again would be most of a pull's work.
// A stored type or id has passed its schema, so it needs no escaping.
const staleJson = ({ type, id, json }) => `{"type":"${type}","id":"${id}","status":"stale","record":${json}}`;
const resultJson = (result) => (result.status === 'stale' ? staleJson(result) : JSON.stringify(result));
const changeJson = ({ type, json }, index) => `${index > 0 ? ',' : ''}{"type":"${type}","record":${json}}`;

export async function syncRoutes(api, { store, now, limits }) {
  api.post('/sync/push', { bodyLimit: limits.pushBytes }, async ({ session, body }, reply) => {
    const { changes } = readInput(pushBody, body, 'The body must be {changes: [{type, record}]}.');
    if (changes.length > LIMITS.pushChanges) {
      throw new ApiError('too_large', { message: `A push takes up to ${LIMITS.pushChanges} changes.` });
    }
    const results = await pushChanges(store, session.ownerId, changes, { now: now(), replyBytes: limits.pushBytes });
    return reply.type(JSON_TYPE).send(`{"results":[${results.map(resultJson).join()}]}`);
  });

  api.get('/sync/pull', async ({ session, query }, reply) => {
    const since = Number(readInput(cursor, query.since ?? '0', 'since must be the last lastPulledAt, or 0.'));
    const { rows, hasMore } = await store.readPage(session.ownerId, {
      since,
      maxRows: limits.pullRows,
      maxBytes: limits.pullBytes,
    });
    const lastPulledAt = rows.at(-1)?.stamp ?? since;
    const page = ['{"changes":[', ...rows.map(changeJson), `],"lastPulledAt":${lastPulledAt},"hasMore":${hasMore}}`];
    return reply.type(JSON_TYPE).send(joinAsUtf8(page));
  });
}
