import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { expect, test } from './support/fixtures.js';
import { extractPdfText } from './support/pdf.js';

const SHOP = {
  lists: { Retail: [{ name: 'Generator', sellPrice: 12_345_650 }] },
  invoices: [
    { customer: { name: 'Ravi' }, date: '2027-04-01', lines: [{ name: 'Soap', unit: 'pc', qty: 1, priceMinor: 2000 }] },
  ],
};

async function changeSetting(openApp, settingName, optionName) {
  const app = await openApp({ shop: SHOP });
  await app.openTab('Settings');
  await app.tapButtons(settingName);
  await app.selectOption(optionName);
  return app;
}

test('acceptance 11: changing INR to USD keeps the amounts and shows $', async ({ openApp }) => {
  const app = await openApp({ shop: SHOP });
  await app.openTab('Settings');
  await app.tapButtons(/^Currency,/);
  await app.enterQuery('usd');
  await app.selectOption(/^US Dollar/);
  await expect(app.getByRole('dialog')).toContainText('Nothing is converted');
  await app.tapButtons('Change currency');
  await app.openTab('Lists');
  await app.openList('Retail');
  await expect(app.getRow('Generator')).toContainText('$123,456.50');
});

test('a language change applies to screens without a restart', async ({ openApp }) => {
  const app = await changeSetting(openApp, /^Language,/, 'हिन्दी');
  await expect(app.getByRole('tab')).toHaveText(Array(4).fill(/\p{Script=Devanagari}/u));
});

test('a language change applies to documents', async ({ openApp }) => {
  const app = await changeSetting(openApp, /^Language,/, 'हिन्दी');
  await expect(app.getByRole('tab', 'Invoices')).toHaveCount(0);
  await app.getByRole('tab').nth(1).click();
  await app.getRow('Ravi').click();
  const text = extractPdfText((await app.downloadFile('PDF')).path);
  expect(new Set(text.match(/[A-Za-z]+/g))).toEqual(new Set(['Asha', 'Stores', 'Ravi', 'INV', 'Soap']));
});

test('the date format applies to stored invoices', async ({ openApp }) => {
  const app = await changeSetting(openApp, /^Date format,/, /^YYYY-MM-DD/);
  await app.openTab('Invoices');
  await expect(app.getRow('Ravi')).toContainText('2027-04-01');
});

async function throwUnhandledError(app) {
  await app.getText('Retail').waitFor();
  await app.page.waitForFunction(() => globalThis.onerror);
  await app.page.addScriptTag({ content: `throw new TypeError('Ravi owes Asha Stores 20.00');` });
}

test('Sentry receives an unhandled error without shop data', async ({ openApp }) => {
  const envelopes = [];
  const receiver = createServer(async (request, response) => {
    envelopes.push(await readText(request));
    response.writeHead(200, { 'access-control-allow-origin': '*' }).end();
  });
  await once(receiver.listen(0, '127.0.0.1').unref(), 'listening');
  const sentryDsn = `http://key@127.0.0.1:${receiver.address().port}/1`;

  await throwUnhandledError(await openApp({ shop: SHOP, settings: { sentryDsn }, expectedErrors: /Ravi owes/ }));

  await expect.poll(() => envelopes).toEqual([expect.stringContaining('"type":"TypeError"')]);
  expect(envelopes[0]).not.toMatch(/Ravi|Asha|Retail|Generator/);
  receiver.close();
});

test('an unreachable Sentry shows nothing to the user', async ({ openApp, webBuild }) => {
  const sentryDsn = `${webBuild.url.replace('//', '//key@')}/1`;
  const app = await openApp({ shop: SHOP, settings: { sentryDsn }, expectedErrors: /Ravi owes|ERR_FAILED/ });
  await app.page.route(/envelope/, (route) => route.abort());
  await Promise.all([app.page.waitForEvent('requestfailed'), throwUnhandledError(app)]);
  await app.openList('Retail');
  await expect(app.getRow('Generator')).toBeVisible();
  await expect(app.getByRole('alert')).toHaveCount(0);
});
