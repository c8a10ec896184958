import { createStandInBackend } from '../../../dev/server/standInBackend.js';
import { createClient } from './client.js';

/** The API on loopback until the test ends, with a clock that moves only by `passMinutes`. */
export async function listenForTest(t, options = {}) {
  let time = Date.UTC(2026, 0, 1);
  const backend = await createStandInBackend({ now: () => time, ...options });
  const url = await backend.api.listen({ host: '127.0.0.1', port: 0 });
  t.after(async () => {
    backend.api.server.closeAllConnections();
    await backend.api.close();
    await options.store?.close();
  });
  return { ...backend, url, visitor: createClient(url), passMinutes: (minutes) => (time += minutes * 60_000) };
}
