import cors from '@fastify/cors';
import Fastify from 'fastify';
import { chromium } from 'playwright-core';
import { chromiumPath } from './chromium.js';

/** Turns HTML into a PDF for the browser build, as a phone's web view would: with no script and no network. */
export async function startPrinter() {
  const server = Fastify({ bodyLimit: 200 * 2 ** 20, forceCloseConnections: true });
  let launching;

  await server.register(cors, { origin: /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/ });
  server.post('/pdf', async (request, reply) => {
    launching ??= chromium.launch({ executablePath: chromiumPath() });
    const page = await (await launching).newPage({ javaScriptEnabled: false, offline: true });
    try {
      await page.setContent(request.body);
      return reply.type('application/pdf').send(await page.pdf({ preferCSSPageSize: true }));
    } finally {
      await page.close();
    }
  });
  server.addHook('onClose', async () => (await launching)?.close());

  return { url: await server.listen({ host: '127.0.0.1', port: 0 }), stop: () => server.close() };
}
