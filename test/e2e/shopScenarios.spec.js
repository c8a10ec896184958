import { expect, test } from './support/fixtures.js';

async function enterWeight(app, weight, unit) {
  await app.fillFields({ 'Weight or volume': weight });
  await app.getByRole('radiogroup', 'Weight unit').getByRole('radio', { name: unit, exact: true }).click();
}

test('a grocer enters one product in three pack sizes', async ({ openApp }) => {
  const app = await openApp({ shop: { lists: { Retail: [] } } });
  await app.openList('Retail');
  await app.tapButtons('Add item', /^Category:/, 'New category');
  await app.fillFields({ 'Category name': 'Dry fruits' });
  await app.tapButtons('Save');
  await app.fillFields({ 'Item name': 'Badam', 'Selling price': '869' });
  await enterWeight(app, '1', 'kg');
  for (const [weight, price] of [
    ['200', '189'],
    ['500', '449'],
  ]) {
    await app.tapButtons('Add another size');
    await expect(app.getField('Selling price')).toHaveValue('');
    await app.fillFields({ 'Selling price': price });
    await enterWeight(app, weight, 'g');
  }
  await app.tapButtons('Save');

  await expect(app.getButton('Dry fruits, 3 items').first()).toBeVisible();
  await expect
    .poll(() => app.readTextsInVisualOrder(app.getRow('Badam')))
    .toEqual(['B Badam 200 g ₹189.00 / pc', 'B Badam 500 g ₹449.00 / pc', 'B Badam 1 kg ₹869.00 / pc']);
});

test('a wholesaler raises the prices of 5,000 cartons', async ({ openApp }) => {
  const items = Array.from({ length: 5000 }, (_, index) => ({
    name: `Biscuit ${index + 1}`,
    category: `Aisle ${index % 20}`,
    unit: 'carton',
    packQty: 24,
    weight: 100,
    weightUnit: 'g',
    sellPrice: 48000,
  }));
  const app = await openApp({ shop: { lists: { Wholesale: items } } });
  await app.openList('Wholesale');
  await app.tapButtons('Update prices', 'Raise or lower');
  await app.fillFields({ 'By how much': '5' });
  await app.selectOption('₹5.00');
  await app.tapButtons('Show new prices', 'Save');

  await expect(app.getText('5000 prices updated.')).toBeVisible();
  await app.enterQuery('biscuit 4999');
  await expect(app.getRow('Biscuit 4999')).toHaveAccessibleName('Biscuit 4999 24 × 100 g ₹505.00 / carton');
});

test('a vegetable seller retypes 40 prices using only the Next key', async ({ openApp }) => {
  const items = Array.from({ length: 40 }, (_, index) => ({ name: `सब्ज़ी ${index + 1}`, unit: 'kg', sellPrice: 2000 }));
  const app = await openApp({ shop: { lists: { Mandi: items } } });
  await app.openList('Mandi');
  await app.tapButtons('Update prices');
  await app.getField('Price of सब्ज़ी 1').focus();
  for (const [index, { name }] of items.entries()) {
    const field = app.getField(`Price of ${name}`);
    await expect(field).toBeFocused();
    await field.fill(`${index + 101}.5`);
    await field.press('Enter');
  }
  await app.tapButtons('Save');

  await expect(app.getText('40 prices updated.')).toBeVisible();
  await app.enterQuery('40');
  await expect(app.getRow('सब्ज़ी 40')).toContainText('₹140.50 / kg');
});

test('a salon enters a service without goods fields', async ({ openApp }) => {
  const app = await openApp({ shop: { lists: { Salon: [] } } });
  await app.openList('Salon');
  await app.tapButtons('Add item');
  await app.selectOption('service');
  await expect(app.getField(/Weight|Quantity per pack|Stock|MRP/)).toHaveCount(0);
  await app.fillFields({ 'Item name': 'Haircut', 'Selling price': '450', Size: 'Long hair' });
  await app.tapButtons('Save');
  await expect(app.getRow('Haircut')).toHaveAccessibleName('Haircut Long hair ₹450.00');
});
