import { test as baseTest, expect } from '@playwright/test';
import { buildShop } from '../../../dev/sample/buildShop.js';
import { startRealServer } from '../../support/realServer.js';
import { PHONE_CONTEXT_OPTIONS, serveWebBuild } from '../../support/webBuild.js';
import { AppPage } from './AppPage.js';

const EXTERNAL_URL = /^https?:\/\/(?!127\.0\.0\.1)/;

function defineWorkerService(startService) {
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern here.
  async function provideService({}, provide) {
    const service = await startService();
    await provide(service);
    await service.stop();
  }
  return [provideService, { scope: 'worker' }];
}

function watchPageErrors(page, onError) {
  page.on('console', (message) => message.type() === 'error' && onError(message.text()));
  page.on('pageerror', (error) => onError(error.stack));
  page.on('request', (request) => EXTERNAL_URL.test(request.url()) && onError(`External request: ${request.url()}`));
}

export const test = baseTest.extend({
  webBuild: defineWorkerService(serveWebBuild),
  server: defineWorkerService(startRealServer),

  /**
   * `openApp(options)` opens the app in a new browser context, seeded with `options.seed` or `buildShop(options.shop)`.
   * A console error or an external request fails the test unless it matches `options.expectedErrors`.
   */
  async openApp({ browser, webBuild }, provide) {
    const contexts = [];
    const unexpectedErrors = [];

    await provide(
      async ({
        shop,
        seed = shop && buildShop(shop),
        settings,
        contextOptions,
        time,
        expectedErrors,
        customBrowser,
      } = {}) => {
        const context = await (customBrowser ?? browser).newContext({ ...PHONE_CONTEXT_OPTIONS, ...contextOptions });
        contexts.push(context);
        await webBuild.configureContext(context, { seed, ...settings });
        if (time) await context.clock.install({ time: new Date(time) });

        const page = await context.newPage();
        watchPageErrors(page, (message) => {
          if (!expectedErrors?.test(message)) unexpectedErrors.push(message);
        });
        await page.goto(webBuild.url);
        return new AppPage(page);
      },
    );

    for (const context of contexts) await context.close();
    expect(unexpectedErrors).toEqual([]);
  },
});

export { expect };
