import { RuleError } from '@rateleaf/core/RuleError.js';
// Metro defers a named import until first use, but evaluates a default import at launch.
import { create as createAxios } from 'axios';

const TIMEOUT_MS = 15_000;
const EXPLAINED_REASONS = [
  'unreachable',
  'no_server',
  'invalid_email',
  'invalid_code',
  'too_many_attempts',
  'too_many_requests',
  'unauthorised',
];

/** Carries nothing of the request, so no token or record can reach a log through it. */
class ApiError extends RuleError {
  constructor(reason, { status, message } = {}) {
    super(`apiErrors.${EXPLAINED_REASONS.includes(reason) ? reason : 'failed'}`);
    Object.assign(this, { name: 'ApiError', reason, status, message: message ?? reason });
    /** Sending the same content again would be refused again. */
    this.refusesContent = [400, 413, 415, 422].includes(status);
  }
}

/** `options` go to `axios.create`. */
export function createApiClient(baseURL, options) {
  let http;

  /** `isOurs` tells our server's answer from a Wi-Fi sign-in page that answers everything with 200. */
  async function call(request, isOurs) {
    if (!baseURL) throw new ApiError('no_server');
    http ??= createAxios({ baseURL, timeout: TIMEOUT_MS, allowAbsoluteUrls: false, validateStatus: null, ...options });
    const response = await http.request(request).catch(() => null);
    if (response?.status >= 400) {
      throw new ApiError(response.data?.error ?? `HTTP ${response.status}`, {
        status: response.status,
        message: response.data?.message,
      });
    }
    if (!response || !isOurs(response)) throw new ApiError('unreachable');
    return response.data;
  }

  function signedIn(token) {
    const send = (request, isOurs) =>
      call({ ...request, headers: { ...request.headers, Authorization: `Bearer ${token}` } }, isOurs);
    const isDone = ({ status }) => status === 204;
    return {
      signOut: () => send({ method: 'post', url: '/auth/sign-out', data: {} }, isDone),
      deleteAccount: () => send({ method: 'delete', url: '/account' }, isDone),
      pull: (since) => send({ url: '/sync/pull', params: { since } }, ({ data }) => Array.isArray(data?.changes)),
      async push(changes) {
        const request = { method: 'post', url: '/sync/push', data: { changes } };
        return (await send(request, ({ data }) => data?.results?.length === changes.length)).results;
      },
      async uploadPhoto(itemId, bytes) {
        const headers = { 'Content-Type': 'image/jpeg' };
        // axios sends a view's whole buffer, so the bytes get one of their own.
        const request = {
          method: 'put',
          url: `/media/${encodeURIComponent(itemId)}`,
          headers,
          data: new Uint8Array(bytes).buffer,
        };
        return (await send(request, ({ data }) => data?.url)).url;
      },
      /** Null when the server has no such photo. */
      async downloadPhoto(hash) {
        const url = `/media/${hash}`;
        try {
          const isJpeg = ({ headers }) => headers['content-type'] === 'image/jpeg';
          return { url, bytes: new Uint8Array(await send({ url, responseType: 'arraybuffer' }, isJpeg)) };
        } catch (error) {
          if (error.status === 404) return null;
          throw error;
        }
      },
    };
  }

  return {
    requestCode: (email) =>
      call({ method: 'post', url: '/auth/otp/request', data: { email } }, ({ status }) => status === 202),
    verifyCode: (attempt) =>
      call({ method: 'post', url: '/auth/otp/verify', data: attempt }, ({ data }) => data?.token),
    signedIn,
  };
}
