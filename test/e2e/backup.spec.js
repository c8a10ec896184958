import { randomUUID } from 'node:crypto';
import { createStandInBackend } from '../../dev/server/standInBackend.js';
import { expect, test } from './support/fixtures.js';
import { createPhotoUpload } from './support/images.js';

const SHOP = {
  lists: { Retail: [{ name: 'Badam', sellPrice: 18900 }], Wholesale: [{ name: 'Kaju', sellPrice: 24500 }] },
  invoices: [
    { customer: { name: 'Ravi' }, date: '2027-01-08', lines: [{ name: 'Soap', unit: 'pc', qty: 1, priceMinor: 2000 }] },
  ],
};

const generateEmail = () => `${randomUUID()}@shop.test`;

async function waitForBackup(app) {
  await app.openTab('Settings');
  await app.getText('Everything is backed up.').waitFor();
}

async function openBackedUpApp(openApp, server, options) {
  const email = generateEmail();
  const app = await openApp({ shop: SHOP, settings: { apiUrl: server.url }, ...options });
  await app.openTab('Settings');
  await app.tapButtons('Sign in to back up');
  await app.signIn(server, email);
  await waitForBackup(app);
  return { app, email };
}

async function openRestoredApp(openApp, server, email) {
  const app = await openApp({ settings: { apiUrl: server.url } });
  await app.tapButtons('Sign in with e-mail');
  await app.signIn(server, email);
  return app;
}

async function openBadamEditor(app) {
  await app.openTab('Lists');
  await app.openList('Retail');
  await app.getRow('Badam').click();
}

async function saveAndCloseList(app) {
  await app.tapButtons('Save');
  await app.getRow('Badam').waitFor();
  await app.tapButtons('Back');
}

test('acceptance 9: an offline edit is pending until the connection returns', async ({ openApp, server }) => {
  const { app } = await openBackedUpApp(openApp, server, { expectedErrors: /ERR_INTERNET_DISCONNECTED/ });
  await app.page.context().setOffline(true);
  await openBadamEditor(app);
  await app.fillFields({ 'Selling price': '199' });
  await saveAndCloseList(app);
  await app.openTab('Settings');
  await expect(app.getText('1 pending change')).toBeVisible();

  await app.page.context().setOffline(false);
  await expect(app.getText('0 pending changes')).toBeVisible({ timeout: 30_000 });
});

test('acceptance 10: signing in on a second device restores lists, items and photos', async ({ openApp, server }) => {
  const { app, email } = await openBackedUpApp(openApp, server);
  await openBadamEditor(app);
  await app.tapButtons('Photo');
  await app.uploadFile('Choose from gallery', createPhotoUpload(200, 100));
  await app.getByRole('img', 'Photo').waitFor();
  await saveAndCloseList(app);
  await waitForBackup(app);

  const secondApp = await openRestoredApp(openApp, server, email);
  await expect(secondApp.getButton(/^Wholesale .*1 item/)).toBeVisible();
  await secondApp.openList('Retail');
  await expect(secondApp.getRow('Badam')).toContainText('₹189.00');
  await expect(secondApp.getRow('Badam').locator('img')).toHaveJSProperty('naturalWidth', 200);
});

test('acceptance 12: signing in after Delete my data shows an empty app', async ({ openApp, server }) => {
  const { app, email } = await openBackedUpApp(openApp, server);
  await app.tapButtons('Delete my data');
  await expect(app.getButton('Delete everything')).toBeDisabled();
  await app.fillFields({ 'Type DELETE to confirm': 'DELETE' });
  await app.tapButtons('Delete everything', 'Sign in with e-mail');
  await app.signIn(server, email);
  await app.fillFields({ 'Shop name': 'New shop' });
  await app.tapButtons('Open my shop');

  await expect(app.getText('Create your first price list')).toBeVisible();
  await app.openTab('Invoices');
  await expect(app.getText('No invoices yet')).toBeVisible();
});

for (const [answer, expectedNumber] of [
  ['This phone replaces my old one', 'INV-0002'],
  ['I use both', 'INV-B-0001'],
]) {
  test(`"${answer}" issues ${expectedNumber} on a restored device`, async ({ openApp, server }) => {
    const { email } = await openBackedUpApp(openApp, server);
    const app = await openRestoredApp(openApp, server, email);
    await app.openTab('Invoices');
    await app.tapButtons('Create invoice', /^Badam/, 'Review', 'Ravi', /^Issue/, answer, /^Issue as/);
    await expect(app.getByRole('heading', expectedNumber)).toBeVisible();
  });
}

test('another account can erase the local data instead of receiving it', async ({ openApp, server }) => {
  const { app } = await openBackedUpApp(openApp, server);
  await app.tapButtons(/^Sign out,/, 'Sign out', 'Sign in to back up');
  await app.signIn(server, generateEmail());
  await app.tapButtons('Erase it from this phone');
  await expect(app.getField('Shop name')).toHaveValue('');
});

test('Delete my data works without an account', async ({ openApp }) => {
  const app = await openApp({ shop: SHOP });
  await app.openTab('Settings');
  await app.tapButtons('Delete my data');
  await app.fillFields({ 'Type DELETE to confirm': 'delete' });
  await app.tapButtons('Delete everything');
  await app.getText('Welcome to Rateleaf').waitFor();
  await app.page.reload();
  await expect(app.getText('Welcome to Rateleaf')).toBeVisible();
});

test('a 401 opens sign-in and keeps local data', async ({ openApp }) => {
  const backend = await createStandInBackend();
  const url = await backend.api.listen({ host: '127.0.0.1', port: 0 });
  let app;
  try {
    app = (await openBackedUpApp(openApp, { ...backend, url }, { expectedErrors: /401/ })).app;
    backend.failWith(401);
    await app.tapButtons('Back up now', 'Keep working without backup');
    await openBadamEditor(app);
    await expect(app.getField('Selling price')).toHaveValue('189.00');
  } finally {
    // The page goes first: its open connections would delay the close, and its health checks would then fail.
    await app?.page.context().close();
    await backend.api.close();
  }
});
