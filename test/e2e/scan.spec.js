import { test } from './support/fakeCamera.js';
import { expect } from './support/fixtures.js';

const EAN = { symbology: 'ean13', text: '8901234567890' };
const BADAM = { name: 'Badam', sellPrice: 18900, code: EAN.text };
const SHOP = { lists: { Retail: [BADAM] } };

test('acceptance 5: scanning a known barcode opens the item editor', async ({ openAppWithCamera }) => {
  const app = await openAppWithCamera({ barcode: EAN, shop: SHOP });
  await app.openTab('Scan');
  await expect(app.getField('Item name')).toHaveValue('Badam');
});

test('acceptance 6: a denied camera permission shows an explanation and a settings button', async ({
  openAppWithCamera,
}) => {
  const app = await openAppWithCamera({ barcode: EAN, shop: SHOP, contextOptions: { permissions: [] } });
  await app.openTab('Scan');
  await expect(app.getText('Rateleaf cannot use the camera')).toBeVisible();
  await app.tapButtons('Open phone settings');
  await expect(app.getField('Or type a code')).toBeEditable();
});

test('a scanned UPC-A matches an item saved with 12 digits', async ({ openAppWithCamera }) => {
  const shop = { lists: { Retail: [{ ...BADAM, code: '012345678905' }] } };
  const app = await openAppWithCamera({ barcode: { symbology: 'ean13', text: '0012345678905' }, shop });
  await app.openTab('Scan');
  await expect(app.getField('Item name')).toHaveValue('Badam');
});

test('an unknown QR code becomes the code of a new item, as text', async ({ openAppWithCamera }) => {
  const text = 'https://shop.test/<b>1</b>';
  const app = await openAppWithCamera({ barcode: { symbology: 'qrcode', text }, shop: SHOP });
  await app.openTab('Scan');
  await app.tapButtons('New item with this code', /^Retail,/);
  await expect(app.getField('Code')).toHaveValue(text);
});

test('a code in several lists offers a choice', async ({ openAppWithCamera }) => {
  const shop = { lists: { Retail: [BADAM], Wholesale: [{ ...BADAM, sellPrice: 17000 }] } };
  const app = await openAppWithCamera({ barcode: EAN, shop });
  await app.openTab('Scan');
  await app.tapButtons(/^Wholesale,/);
  await expect(app.getField('Selling price')).toHaveValue('170.00');
});

test('the scanner fills the code field of the item editor', async ({ openAppWithCamera }) => {
  const app = await openAppWithCamera({ barcode: { symbology: 'code128', text: 'KJ-25' }, shop: SHOP });
  await app.openList('Retail');
  await app.tapButtons('Add item', 'Scan a code');
  await expect(app.getField('Code')).toHaveValue('KJ-25');
});

test('each scan of an item adds one to its invoice line', async ({ openAppWithCamera }) => {
  const app = await openAppWithCamera({ barcode: EAN, shop: SHOP });
  // A fixed clock keeps a slow decoder's frame gaps from counting as the code leaving the view.
  await app.page.clock.setFixedTime(Date.now());
  await app.openTab('Invoices');
  await app.tapButtons('Create invoice', 'Scan items');
  await expect(app.getText('Badam: 1 pc')).toBeVisible();
  await app.fillFields({ 'Or type a code': EAN.text });
  await app.tapButtons('Use this code');
  await expect(app.getText('Badam: 2 pc')).toBeVisible();
});

test('the camera stops when another tab opens', async ({ openAppWithCamera }) => {
  const app = await openAppWithCamera({ barcode: EAN, shop: {} });
  await app.page.clock.setFixedTime(Date.now());
  await app.openTab('Scan');
  await app.tapButtons('Cancel');
  await expect(app.page.locator('video')).toHaveCount(1);
  await app.openTab('Lists');
  await expect(app.page.locator('video')).toHaveCount(0);
});

test('the camera takes the logo photo', async ({ openAppWithCamera }) => {
  const app = await openAppWithCamera({ barcode: EAN });
  await app.tapButtons('Continue without account', 'Logo', 'Take a photo');
  await expect(app.page.locator('video')).toHaveJSProperty('readyState', 4);
  await app.tapButtons('Take photo');
  await expect(app.getByRole('img', 'Logo')).toBeVisible();
});
