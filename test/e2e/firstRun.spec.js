import bwipjs from 'bwip-js';
import { expect, test } from './support/fixtures.js';
import { countDarkPixels, createPhotoUpload } from './support/images.js';
import { countPdfImages, extractPdfText } from './support/pdf.js';

test('acceptance 1: an offline first run creates a shop and shows the empty-list prompt', async ({ openApp }) => {
  const app = await openApp();
  await app.getButton('Continue without account').waitFor();
  await expect(app.page.locator('img')).toHaveJSProperty('complete', true);
  await app.page.context().setOffline(true);

  await app.tapButtons('Continue without account');
  await app.fillFields({ 'Shop name': 'Asha Stores' });
  await app.tapButtons('Open my shop');

  await expect(app.getText('Create your first price list')).toBeVisible();
});

test('a new shop reaches an invoice PDF with its logo, across a restart', async ({ openApp }) => {
  const app = await openApp();
  await app.tapButtons('Continue without account', 'Logo');
  await app.uploadFile('Choose from gallery', createPhotoUpload());
  await app.getByRole('img', 'Logo').waitFor();
  await app.fillFields({ 'Shop name': 'Asha Stores', Address: '12 Market Road', 'Tax number': '27ABCDE1234F1Z5' });
  await app.tapButtons('Open my shop', 'New list');
  await app.fillFields({ 'List name': 'Retail' });
  await app.tapButtons('Create', 'Add item');
  await app.fillFields({ 'Item name': 'Soap', 'Selling price': '49.50' });
  await app.tapButtons('Save');
  await app.getRow('Soap').waitFor();

  await app.page.reload();
  await app.openTab('Invoices');
  await app.tapButtons('Create invoice', /^Soap/, 'Review');
  await app.fillFields({ 'Customer name': 'Ravi' });
  await app.tapButtons('Issue · ₹49.50', 'Issue as INV-0001');
  const pdf = await app.downloadFile('PDF');

  expect(pdf.name).toBe('INV-0001 Ravi.pdf');
  expect(extractPdfText(pdf.path)).toMatch(
    /Asha Stores.*12 Market Road.*27ABCDE1234F1Z5.*INV-0001.*Soap.*Total +₹49\.50/s,
  );
  expect(countPdfImages(pdf.path)).toBe(1);
});

test('a transparent logo is stored on a white background', async ({ openApp }) => {
  // bwip-js draws black modules on a transparent background.
  const buffer = await bwipjs.toBuffer({ bcid: 'qrcode', text: 'logo', scale: 8 });
  const app = await openApp();
  await app.tapButtons('Continue without account', 'Logo');
  await app.uploadFile('Choose from gallery', { name: 'logo.png', mimeType: 'image/png', buffer });

  const storedCount = await app.page.evaluate(countDarkPixels, await app.getByRole('img', 'Logo').getAttribute('src'));
  const sourceCount = await app.page.evaluate(countDarkPixels, `data:image/png;base64,${buffer.toString('base64')}`);
  expect(storedCount / sourceCount).toBeCloseTo(1, 1);
});

test('first-run defaults follow the device region', async ({ openApp }) => {
  const app = await openApp({ contextOptions: { locale: 'en-US' } });
  await app.tapButtons('Continue without account');
  await expect(app.getButton('Date format, MM/DD/YYYY')).toBeVisible();
});

test('a second tab reports that the database is in use', async ({ openApp }) => {
  const app = await openApp({ shop: {} });
  await app.getText('Price lists').waitFor();
  const secondPage = await app.page.context().newPage();
  await secondPage.goto(app.page.url());
  await expect(secondPage.getByText(/already open in another tab/)).toBeVisible();
});
