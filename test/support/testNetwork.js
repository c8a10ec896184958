import { createStandInBackend } from '../../dev/server/standInBackend.js';
import { createApiClient } from '../../src/services/apiClient.js';

export const createTestBackend = () =>
  createStandInBackend({ limits: { requestsPerAddress: 1e6, requestsPerIp: 1e6 } });

/**
 * Connects the real API client to `backend` in process. `onRequest` runs before the server receives a request and
 * `onResponse` before the client receives the response; an exception from either drops that message.
 */
export function createTestNetwork(backend) {
  const network = { onRequest: null, onResponse: null };

  async function sendRequest(config) {
    await network.onRequest?.(config);
    const response = await backend.api.inject({
      method: config.method,
      url: config.url,
      query: config.params,
      headers: config.headers.toJSON(),
      payload: config.data && Buffer.from(config.data),
    });
    await network.onResponse?.(config);
    const data = config.responseType === 'arraybuffer' ? response.rawPayload : response.body;
    return { status: response.statusCode, headers: response.headers, data };
  }

  network.apiClient = createApiClient('http://backend.test', { adapter: sendRequest });
  return network;
}

/** Returns a network hook that drops every message whose URL starts with `urlPrefix`. */
export const dropMessagesTo = (urlPrefix) => (config) => {
  if (config.url.startsWith(urlPrefix)) throw new Error(`Dropped message: ${config.url}`);
};
