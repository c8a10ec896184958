import { expect, test } from './support/fixtures.js';
import { createPhotoUpload } from './support/images.js';

const SHOP = { lists: { Retail: [{ name: 'Badam', sellPrice: 10000, code: '8901234567890' }] } };

async function openRetailList(openApp, options) {
  const app = await openApp({ shop: SHOP, ...options });
  await app.openList('Retail');
  return app;
}

async function saveOffer(app, endDate) {
  await app.getRow('Badam').click();
  await app.selectOption('Percent off');
  await app.fillFields({ Discount: '10' });
  await app.selectDate('Offer ends', endDate);
  await app.tapButtons('Save');
}

test('acceptance 2: cost 80.00 and price 100.00 show margin 20.0% and markup 25.0%', async ({ openApp }) => {
  const app = await openRetailList(openApp);
  await app.tapButtons('Add item');
  await app.fillFields({ 'Item name': 'Soap', 'Cost price': '80.00', 'Selling price': '100.00' });
  await expect(app.getByRole('group', 'Margin 20.0%')).toBeVisible();
  await expect(app.getByRole('group', 'Markup 25.0%')).toBeVisible();
});

test('acceptance 3: an offer that ended yesterday shows the full price and no badge', async ({ openApp }) => {
  const app = await openRetailList(openApp, { time: '2027-01-08T12:00+05:30' });
  await saveOffer(app, '2027-01-07');
  await expect(app.getRow('Badam')).toHaveAccessibleName('Badam ₹100.00 / pc');
});

test('acceptance 4: a duplicate code blocks the save', async ({ openApp }) => {
  const app = await openRetailList(openApp);
  await app.tapButtons('Add item');
  await app.fillFields({ 'Item name': 'Kaju', 'Selling price': '245', Code: '8901234567890' });
  await app.tapButtons('Save');
  await expect(app.getText('Duplicate code: “Badam” already has it.')).toBeInViewport();
  await app.tapButtons('Back', 'Discard changes');
  await expect(app.getText('1 item')).toBeVisible();
});

test('an open list drops an offer at midnight', async ({ openApp }) => {
  const app = await openRetailList(openApp, { time: '2027-01-08T23:50+05:30' });
  await saveOffer(app, '2027-01-08');
  await expect(app.getRow('Badam')).toHaveAccessibleName('Badam 10% off ₹90.00 / pc ₹100.00');
  await app.page.clock.fastForward('11:00');
  await expect(app.getRow('Badam')).toHaveAccessibleName('Badam ₹100.00 / pc');
});

test('entering a margin sets the selling price', async ({ openApp }) => {
  const app = await openRetailList(openApp);
  await app.tapButtons('Add item');
  await app.fillFields({ 'Cost price': '80', 'Set by margin': '20' });
  await expect(app.getField('Selling price')).toHaveValue('100.00');
});

test('invalid input shows a field error and is preserved', async ({ openApp }) => {
  const app = await openRetailList(openApp);
  await app.tapButtons('Add item');
  await app.fillFields({ 'Item name': 'Soap', 'Selling price': '4o' });
  await app.tapButtons('Save');
  await expect(app.getText('Enter a number, like 49.50.')).toBeInViewport();
  await expect(app.getField('Selling price')).toHaveValue('4o');
});

test('the Next key focuses the following field', async ({ openApp }) => {
  const app = await openRetailList(openApp);
  await app.tapButtons('Add item');
  await app.getField('Item name').press('Enter');
  await expect(app.getField('Selling price')).toBeFocused();
});

test('cancelling the discard dialog keeps unsaved input', async ({ openApp }) => {
  const app = await openRetailList(openApp);
  await app.tapButtons('Add item');
  await app.fillFields({ 'Item name': 'Soap' });
  await app.tapButtons('Back', 'Keep editing');
  await expect(app.getField('Item name')).toHaveValue('Soap');
});

test('deleting an item can be undone', async ({ openApp }) => {
  const app = await openRetailList(openApp);
  await app.getRow('Badam').click();
  await app.tapButtons('Delete item');
  await expect(app.getText('No items yet')).toBeVisible();
  await app.tapButtons('Undo');
  await expect(app.getRow('Badam')).toBeVisible();
});

test('a photo is stored with a long side of 1024 px', async ({ openApp }) => {
  const app = await openRetailList(openApp);
  await app.getRow('Badam').click();
  await app.tapButtons('Photo');
  await app.uploadFile('Choose from gallery', createPhotoUpload(1500, 300));
  await app.getByRole('img', 'Photo').waitFor();
  await app.tapButtons('Save');
  await app.getRow('Badam').waitFor();

  await app.page.reload();
  await app.openList('Retail');
  await expect(app.getRow('Badam').locator('img')).toHaveJSProperty('naturalWidth', 1024);
});
