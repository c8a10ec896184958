import { expect, test } from './support/fixtures.js';

const SHOP = {
  lists: {
    Retail: [
      { name: 'Badam', category: 'Nuts', sellPrice: 20000, costPrice: 15000 },
      { name: 'Kaju', category: 'Nuts', sellPrice: 10000, costPrice: 9500 },
      { name: 'Tea', category: 'Drinks', sellPrice: 5000 },
    ],
  },
};

async function openRetailList(openApp) {
  const app = await openApp({ shop: SHOP });
  await app.openList('Retail');
  return app;
}

async function selectNuts(app) {
  await app.tapButtons('More options', 'Select items');
  await app.getByRole('checkbox', 'Select all in Nuts').last().click();
}

const readCategoryOrder = (app) => app.readTextsInVisualOrder(app.getButton(/^(Nuts|Drinks)$/));

async function dragByTouch(app, locator, offset) {
  const session = await app.page.context().newCDPSession(app.page);
  const box = await locator.boundingBox();
  const stepCount = 12;
  for (let step = 0; step <= stepCount; step += 1) {
    const x = box.x + box.width / 2 + (offset.x * step) / stepCount;
    const y = box.y + box.height / 2 + (offset.y * step) / stepCount;
    await session.send('Input.dispatchTouchEvent', {
      type: step ? 'touchMove' : 'touchStart',
      touchPoints: [{ x, y }],
    });
    await app.page.waitForTimeout(step ? 30 : 300);
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('duplicating a list can lower every price', async ({ openApp }) => {
  const app = await openApp({ shop: SHOP });
  await app.tapButtons('Options for Retail', 'Duplicate');
  await app.selectOption('Lower');
  await app.fillFields({ 'List name': 'Wholesale', 'By how much': '10' });
  await app.tapButtons('Duplicate');
  await app.openList('Wholesale');
  await expect(app.getRow('Badam')).toContainText('₹180.00');
});

test('a swipe action renames a list', async ({ openApp }) => {
  const app = await openApp({ shop: SHOP });
  await dragByTouch(app, app.getButton(/^Retail /), { x: -180, y: 0 });
  await app.tapButtons('Rename');
  await app.fillFields({ 'List name': 'Counter' });
  await app.tapButtons('Save');
  await expect(app.getButton(/^Counter .*3 items/)).toBeVisible();
});

test('deleting a list requires confirmation', async ({ openApp }) => {
  const app = await openApp({ shop: SHOP });
  await app.tapButtons('Options for Retail', 'Delete');
  await expect(app.getByRole('dialog')).toContainText('Its 3 items are deleted too.');
  await app.tapButtons('Delete');
  await expect(app.getText('Create your first price list')).toBeVisible();
});

test('the cost toggle resets when a list is reopened', async ({ openApp }) => {
  const app = await openRetailList(openApp);
  await app.getByRole('switch', 'Show cost and margin').click();
  await expect(app.getRow('Badam')).toContainText('₹150.00');
  await app.tapButtons('Back');
  await app.openList('Retail');
  await expect(app.getRow('Badam')).not.toContainText('₹150.00');
});

test('a category chip filters the items', async ({ openApp }) => {
  const app = await openRetailList(openApp);
  await app.selectOption('Drinks');
  await expect(app.getRow('')).toHaveText([/Tea/]);
});

test('a category header collapses its items', async ({ openApp }) => {
  const app = await openRetailList(openApp);
  await app.getButton('Nuts, 2 items').last().click();
  await expect(app.getRow('')).toHaveText([/Tea/]);
});

test('sorting by price reorders items within categories', async ({ openApp }) => {
  const app = await openRetailList(openApp);
  await app.tapButtons('Sort');
  await app.selectOption('Lowest price first');
  await expect
    .poll(() => app.readTextsInVisualOrder(app.getText(/^(Badam|Kaju|Tea)$/)))
    .toEqual(['Kaju', 'Badam', 'Tea']);
});

test('a long list scrolls to its last item', async ({ openApp }) => {
  const items = Array.from({ length: 300 }, (_, index) => ({ name: `Bolt ${index + 1}`, sellPrice: 100 }));
  const app = await openApp({ shop: { lists: { Hardware: items } } });
  await app.openList('Hardware');
  await app.getRow('Bolt 3 ').hover();
  await expect(async () => {
    await app.page.mouse.wheel(0, 20_000);
    await expect(app.getRow('Bolt 300')).toBeInViewport({ timeout: 300 });
  }).toPass();
});

test('"Save and add another" keeps the category', async ({ openApp }) => {
  const app = await openRetailList(openApp);
  await app.getRow('Tea').click();
  await app.tapButtons('Save and add another');
  await expect(app.getField('Item name')).toHaveValue('');
  await expect(app.getButton('Category: Drinks')).toBeVisible();
});

test('dragging the handle reorders categories', async ({ openApp }) => {
  const app = await openRetailList(openApp);
  await app.tapButtons('Categories');
  await dragByTouch(app, app.getButton('Drag Nuts'), { x: 0, y: 90 });
  await expect.poll(() => readCategoryOrder(app)).toEqual(['Drinks', 'Nuts']);
  await expect(app.getButton(/^(Nuts|Drinks)$/)).toHaveText(['Drinks', 'Nuts']);
});

test('the category order applies to the list screen', async ({ openApp }) => {
  const app = await openRetailList(openApp);
  await app.tapButtons('Categories', 'Options for Drinks', 'Move up');
  await expect.poll(() => readCategoryOrder(app)).toEqual(['Drinks', 'Nuts']);
  await app.tapButtons('Back');
  await expect(app.getByRole('radio')).toHaveText(['All', 'Drinks', 'Nuts']);
});

test('a bulk offer applies only to the selected category', async ({ openApp }) => {
  const app = await openRetailList(openApp);
  await selectNuts(app);
  await app.tapButtons('Actions', 'Set an offer');
  await app.fillFields({ Discount: '10' });
  await app.tapButtons('Save');
  await expect(app.getRow('Kaju')).toContainText('₹90.00');
  await expect(app.getText('10% off')).toHaveCount(2);
});

test('selected items can be copied to a new list', async ({ openApp }) => {
  const app = await openRetailList(openApp);
  await selectNuts(app);
  await app.tapButtons('Actions', 'Copy to another list', 'New list');
  await app.fillFields({ 'List name': 'Gifts' });
  await app.tapButtons('Create', 'Back');
  await expect(app.getButton(/^Gifts .*2 items/)).toBeVisible();
});

test('repricing flags a price below cost', async ({ openApp }) => {
  const app = await openRetailList(openApp);
  await app.tapButtons('Update prices');
  await app.fillFields({ 'Price of Kaju': '90' });
  await expect(app.getText('Below cost')).toBeVisible();
});

test('repricing refuses to save an invalid price', async ({ openApp }) => {
  const app = await openRetailList(openApp);
  await app.tapButtons('Update prices');
  await app.fillFields({ 'Price of Kaju': '110', 'Price of Tea': '-5' });
  await app.tapButtons('Save');
  await expect(app.getText('Put this price right first. Nothing is saved yet.')).toBeVisible();
});

test('repricing can be undone', async ({ openApp }) => {
  const app = await openRetailList(openApp);
  await app.tapButtons('Update prices');
  await app.fillFields({ 'Price of Kaju': '110' });
  await app.tapButtons('Save');
  await expect(app.getRow('Kaju')).toContainText('₹110.00');
  await app.tapButtons('Undo');
  await expect(app.getRow('Kaju')).toContainText('₹100.00');
});
