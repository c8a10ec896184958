import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import Fastify from 'fastify';
import { answerError, ApiError } from './errors.js';
import { DEFAULT_LIMITS } from './limits.js';
import { accountRoutes } from './routes/account.js';
import { mediaRoutes } from './routes/media.js';
import { signInRoutes } from './routes/signIn.js';
import { syncRoutes } from './routes/sync.js';
import { requireSession } from './sessions.js';

const REQUEST_TIMEOUT_MS = 120_000;
const PREFLIGHT_SECONDS = 7200;

// The route's pattern stands in for the address, which holds whatever the caller put there.
const serializers = { req: (request) => ({ method: request.method, route: request.routeOptions?.url }) };

/**
 * The HTTP API over a store and a mailer, both described in docs/server.md. `logger` is true or Pino's options,
 * `limits` overrides some of DEFAULT_LIMITS, and `trustProxy` names the proxies whose X-Forwarded-For is believed.
 */
export function createApi({ store, mailer, authSecret, now = Date.now, limits, logger = false, trustProxy = false }) {
  const context = { store, mailer, authSecret, now, limits: { ...DEFAULT_LIMITS, ...limits } };
  const api = Fastify({
    logger: logger && { ...logger, serializers },
    trustProxy,
    bodyLimit: context.limits.signInBytes,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: answerError,
    // Refusing would let one record block its whole batch.
    onProtoPoisoning: 'remove',
    onConstructorPoisoning: 'remove',
    return503OnClosing: false,
  });

  api.setErrorHandler(answerError);
  api.setNotFoundHandler(async () => {
    throw new ApiError('not_found');
  });
  api.removeContentTypeParser('text/plain');
  api.register(helmet);
  // Any origin is safe: there are no cookies, so a page can act only with a token that it already holds.
  api.register(cors, { methods: ['GET', 'HEAD', 'POST', 'PUT', 'DELETE'], maxAge: PREFLIGHT_SECONDS });
  api.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });

  api.register(async (open) => {
    open.get('/health', { logLevel: 'warn' }, async () => {
      await store.ping();
      return { status: 'ok' };
    });
    open.register(signInRoutes, context);
  });

  api.register(async (signedIn) => {
    signedIn.decorateRequest('session', null);
    signedIn.addHook('onRequest', requireSession(store));
    for (const routes of [accountRoutes, syncRoutes, mediaRoutes]) signedIn.register(routes, context);
  });

  return api;
}
