import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';
import { exportBundles } from '../../dev/expoCli.js';
import { startPrinter } from '../../dev/printer/startPrinter.js';

const DEV_FOLDER = fileURLToPath(new URL('../../dev/', import.meta.url));

export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-IN',
  timezoneId: 'Asia/Kolkata',
  hasTouch: true,
};

/** Makes the production-mode browser build. REUSE_BUILD=1 keeps the last one, for work on the tests themselves. */
export function buildForBrowser() {
  if (!process.env.REUSE_BUILD) exportBundles(DEV_FOLDER, ['--platform', 'web']);
}

/** Serves that build and its printer. `prepare(context, {seed, ...settings})` sets a browser profile up to use them. */
export async function serveBrowserBuild() {
  const server = Fastify({ forceCloseConnections: true });
  const seeds = [];
  await server.register(fastifyStatic, { root: `${DEV_FOLDER}dist` });
  server.get('/seeds/:index', async (request) => seeds[request.params.index]);
  const [url, printer] = await Promise.all([server.listen({ host: '127.0.0.1', port: 0 }), startPrinter()]);

  function prepare(context, { seed, ...settings }) {
    const seedPath = seed && `/seeds/${seeds.push(seed) - 1}`;
    function configure({ path, ...given }) {
      globalThis.rateleafDevSettings = { ...given, loadSeed: path && (async () => (await fetch(path)).json()) };
    }
    return context.addInitScript(configure, {
      apiUrl: '',
      sentryDsn: '',
      printerUrl: printer.url,
      ...settings,
      path: seedPath,
    });
  }
  return { url, prepare, stop: () => Promise.all([server.close(), printer.stop()]) };
}
