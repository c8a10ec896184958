import { test as base, expect } from '@playwright/test';
import { buildShop } from '../../../dev/sample/buildShop.js';
import { startRealServer } from '../../support/realServer.js';
import { PHONE, serveBrowserBuild } from '../../support/webBuild.js';
import { Phone } from './Phone.js';

const running = (start) => [
  async ({ playwright }, provide) => {
    const service = await start(playwright);
    await provide(service);
    await service.stop();
  },
  { scope: 'worker' },
];

export const test = base.extend({
  site: running(() => serveBrowserBuild()),
  server: running(() => startRealServer()),

  /**
   * `await openPhone({shop})` opens the app in a new browser profile, holding `buildShop(shop)` if given.
   * A console error or a request that leaves this machine fails the test, unless it matches `expectsErrors`.
   */
  async openPhone({ browser, site }, provide) {
    const contexts = [];
    const faults = [];
    await provide(
      async ({ shop, seed = shop && buildShop(shop), settings, device, using = browser, now, expectsErrors } = {}) => {
        const context = await using.newContext({ ...PHONE, ...device });
        contexts.push(context);
        await site.prepare(context, { seed, ...settings });
        if (now) await context.clock.install({ time: new Date(now) });

        const page = await context.newPage();
        const note = (text) => expectsErrors?.test(text) || faults.push(text);
        page.on('console', (message) => message.type() === 'error' && note(message.text()));
        page.on('pageerror', (error) => note(error.stack));
        page.on(
          'request',
          (request) => /^https?:\/\/(?!127\.0\.0\.1)/.test(request.url()) && faults.push(request.url()),
        );
        await page.goto(site.url);
        return new Phone(page);
      },
    );
    for (const context of contexts) await context.close();
    expect(faults).toEqual([]);
  },
});

export { expect };
