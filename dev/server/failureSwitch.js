import { ApiError } from '@rateleaf/server/errors.js';

const SWITCH_ROUTE = '/dev/failure/:name';
// The app takes a failing /health for no network, and would then never meet the failure.
const SPARED_ROUTES = [SWITCH_ROUTE, '/health'];
const LOOPBACK = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];
const MODES = new Map(Object.entries({ timeout: 'timeout', 401: 401, 500: 500, none: null }));

/**
 * Gives `failWith(mode)`, and adds `PUT /dev/failure/{timeout|401|500|none}` to do the same from this machine.
 * A failed request changes nothing. 401 hits only calls that carry a token, so signing in again works.
 */
export function addFailureSwitch(api) {
  let mode = null;
  const held = [];

  function failWith(nextMode) {
    if (![...MODES.values()].includes(nextMode)) throw new Error("The mode must be 'timeout', 401, 500 or null.");
    mode = nextMode;
    for (const release of held.splice(0)) release();
  }

  api.addHook('onRequest', async (request) => {
    if (SPARED_ROUTES.includes(request.routeOptions.url)) return;
    if (mode === 401 && request.headers.authorization) throw new ApiError('unauthorised');
    if (mode === 500) throw new ApiError('server_error');
    if (mode === 'timeout') {
      await new Promise((release) => held.push(release));
      throw new ApiError('unavailable');
    }
  });
  api.addHook('preClose', async () => failWith(null));

  api.put(SWITCH_ROUTE, async ({ ip, headers, params: { name } }) => {
    // A web page open on this machine also calls from loopback, but always names its origin.
    if (!LOOPBACK.includes(ip) || headers.origin || !MODES.has(name)) throw new ApiError('not_found');
    failWith(MODES.get(name));
    return { failure: name };
  });

  return failWith;
}
