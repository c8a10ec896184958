import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import http from 'node:http';

export const newAddress = () => `${randomUUID()}@shop.test`;

/** Calls the API over HTTP. A string or Buffer body is sent as it is. Replies are `{status, headers, body}`. */
export function createClient(url, token) {
  async function call(method, path, body = '', headers) {
    const sent = Buffer.from(typeof body === 'string' || Buffer.isBuffer(body) ? body : JSON.stringify(body));
    const usual = { 'content-type': 'application/json', 'content-length': sent.length };
    if (token) usual.authorization = `Bearer ${token}`;
    const response = await new Promise((resolve, reject) => {
      http
        .request(url + path, { method, headers: { ...usual, ...headers } }, resolve)
        .on('error', reject)
        .end(sent);
    });
    const received = Buffer.concat(await response.toArray());
    const isJson = response.headers['content-type']?.startsWith('application/json');
    return {
      status: response.statusCode,
      headers: new Headers(response.headers),
      body: isJson ? JSON.parse(received) : received,
    };
  }

  async function succeed(...request) {
    const { status, body } = await call(...request);
    assert.equal(status, 200, body.message);
    return body;
  }

  const pull = (since = 0) => succeed('GET', `/sync/pull?since=${since}`);

  return {
    call,
    pull,
    requestCode: (email, headers) => call('POST', '/auth/otp/request', { email }, headers),
    verify: (email, code, deviceId) => call('POST', '/auth/otp/verify', { email, code, deviceId }),
    push: async (changes) => (await succeed('POST', '/sync/push', { changes })).results,
    upload: (itemId, bytes) => call('PUT', `/media/${itemId}`, bytes, { 'content-type': 'image/jpeg' }),
    async pullAll() {
      const pages = [await pull()];
      while (pages.at(-1).hasMore) pages.push(await pull(pages.at(-1).lastPulledAt));
      return pages.flatMap(({ changes }) => changes);
    },
  };
}

/** A signed-in client, with the session's fields. */
export async function signIn({ url, codeFor }, { email = newAddress(), deviceId = 'phone-a' } = {}) {
  const visitor = createClient(url);
  assert.equal((await visitor.requestCode(email)).status, 202);
  const { status, body } = await visitor.verify(email, await codeFor(email), deviceId);
  assert.equal(status, 200, body.message);
  return { email, ...body, ...createClient(url, body.token) };
}

export function assertRefused({ status, body }, expectedStatus, error) {
  assert.deepEqual({ status, error: body.error }, { status: expectedStatus, error });
  assert.deepEqual(Object.keys(body), ['error', 'message']);
  assert.match(body.message, /\w/);
}
