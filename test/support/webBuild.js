import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';
import { exportBundles } from '../../dev/expoCli.js';
import { startPrinter } from '../../dev/printer/startPrinter.js';

const DEV_DIRECTORY = fileURLToPath(new URL('../../dev/', import.meta.url));

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'en-IN',
  timezoneId: 'Asia/Kolkata',
  hasTouch: true,
};

/** Exports the production-mode web build. REUSE_BUILD=1 keeps the previous output. */
export function exportWebBuild() {
  if (!process.env.REUSE_BUILD) exportBundles(DEV_DIRECTORY, ['--platform', 'web']);
}

/** Runs in the page before the app loads. */
function installDevSettings({ seedPath, ...settings }) {
  const loadSeed = async () => (await fetch(seedPath)).json();
  globalThis.rateleafDevSettings = { ...settings, loadSeed: seedPath && loadSeed };
}

/** Serves the web build and the PDF printer. `configureContext` points a browser context at them. */
export async function serveWebBuild() {
  const server = Fastify({ forceCloseConnections: true });
  const seeds = [];
  await server.register(fastifyStatic, { root: `${DEV_DIRECTORY}dist` });
  server.get('/seeds/:index', async (request) => seeds[request.params.index]);
  const [url, printer] = await Promise.all([server.listen({ host: '127.0.0.1', port: 0 }), startPrinter()]);

  function configureContext(context, { seed, ...settings }) {
    const seedPath = seed && `/seeds/${seeds.length}`;
    if (seed) seeds.push(seed);
    return context.addInitScript(installDevSettings, {
      apiUrl: '',
      sentryDsn: '',
      printerUrl: printer.url,
      seedPath,
      ...settings,
    });
  }
  return { url, configureContext, stop: () => Promise.all([server.close(), printer.stop()]) };
}
