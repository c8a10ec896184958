import { randomUUID } from 'node:crypto';
import { createApi } from '@rateleaf/server/createApi.js';
import { addFailureSwitch } from './failureSwitch.js';
import { createMemoryStore } from './memoryStore.js';

/**
 * The real routes over an in-memory store. `codeFor(email)` is the latest code sent to that address, and
 * `failWith(mode)` takes 'timeout', 401, 500 or null. Other options go to createApi.
 */
export async function createStandInBackend({ mailer, store = createMemoryStore(), ...options } = {}) {
  const codes = new Map();
  const api = createApi({
    ...options,
    store,
    authSecret: randomUUID(),
    mailer: {
      async sendCode(message) {
        await mailer?.sendCode(message);
        codes.set(message.email, message.code);
      },
    },
  });
  const failWith = addFailureSwitch(api);
  await api;
  return { api, failWith, codeFor: (email) => codes.get(email.trim().toLowerCase()) };
}
