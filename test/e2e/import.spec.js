import { sampleShop } from '../../dev/sample/sampleShop.js';
import { expect, test } from './support/fixtures.js';

const createCsvUpload = (content) => ({ name: 'Rates.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });

async function startNewListImport(openApp, content) {
  const app = await openApp({ shop: {} });
  await app.tapButtons('Import from Excel or CSV');
  await app.uploadFile('Choose a file', createCsvUpload(content));
  return app;
}

async function openGroceryList(openApp) {
  const app = await openApp({ seed: sampleShop(Date.now()) });
  await app.openList('Grocery');
  return app;
}

async function previewListUpdate(app, file) {
  await app.tapButtons('More options', 'Import from Excel or CSV');
  await app.uploadFile('Choose a file', file);
  await app.tapButtons('Preview');
}

const CSV_VARIANTS = {
  'a plain CSV': 'Item,Category,Pack size,Unit,Price\nBadam,Nuts,500 gm,PCS,329.50\nJuice,Drinks,4x1.5 L,Box,240\n',
  'a CSV with semicolons, decimal commas, a title, empty rows, other case and CRLF':
    'Asha Stores;;;;\r\n\r\nITEM;CATEGORY;PACK SIZE;UNIT;PRICE\r\nBadam;Nuts;500 GM;pcs;329,50\r\n;;;;\r\nJuice;Drinks;4X1,5 l;BOX;240\r\n',
};
for (const [title, content] of Object.entries(CSV_VARIANTS)) {
  test(`imports ${title}`, async ({ openApp }) => {
    const app = await startNewListImport(openApp, content);
    await app.tapButtons('Preview', 'Import 2 items', 'Open the list');
    await expect(app.getRow('Badam')).toHaveAccessibleName('Badam 500 g ₹329.50 / pc');
    await expect(app.getRow('Juice')).toHaveAccessibleName('Juice 4 × 1.5 l ₹240.00 / box');
    await expect(app.getByRole('radio')).toHaveText(['All', 'Nuts', 'Drinks']);
  });
}

test('a column mapping can be overridden', async ({ openApp }) => {
  const app = await startNewListImport(openApp, 'Item,Min price,Max price\nOnion,30,36\n');
  await app.tapButtons(/^Max price:/);
  await app.selectOption('Price');
  await app.tapButtons('Preview', 'Import 1 item', 'Open the list');
  await expect(app.getRow('Onion')).toContainText('₹36.00');
});

test('the preview reports the row number and cause of a problem', async ({ openApp }) => {
  const app = await startNewListImport(openApp, 'Item,Barcode,Price\nSalt,1,20\nSoap,8.90123E+12,45\n');
  await app.tapButtons('Preview');
  await expect(app.getText('Row 3')).toBeVisible();
  await expect(app.getText(/Excel has turned the code into “8\.90123E\+12”/)).toBeVisible();
});

test('a file that is not UTF-8 is rejected with instructions', async ({ openApp }) => {
  const app = await startNewListImport(openApp, Buffer.from('Item,Price\nCafé,20\n', 'latin1'));
  await expect(app.getText(/Save it again as Excel or as “CSV UTF-8”/)).toBeVisible();
});

test('an import updates only the mapped column of the item with that code', async ({ openApp }) => {
  const app = await openGroceryList(openApp);
  await previewListUpdate(app, createCsvUpload('Barcode,Price\n8901234567890,199\n'));
  await app.tapButtons('Import 1 item', 'Open the list');
  await expect(app.getRow('Badam 200')).toHaveAccessibleName('Badam 200 g Stock 24 ₹199.00 / pc ₹210.00');
});

test('an import can be undone', async ({ openApp }) => {
  const app = await startNewListImport(openApp, 'Item,Price\nSalt,20\n');
  await app.tapButtons('Preview', 'Import 1 item', 'Undo this import');
  await app.getText('Undone.').waitFor();
  await app.tapButtons('Back');
  await expect(app.getText('Create your first price list')).toBeVisible();
});

test('reimporting an exported XLSX changes nothing', async ({ openApp }) => {
  const app = await openGroceryList(openApp);
  await app.tapButtons('Export');
  await app.selectOption('Excel');
  await app.tapButtons(/^Preview/);
  const { path } = await app.downloadFile('Save');
  await app.tapButtons('Back', 'Back');
  await previewListUpdate(app, path);
  await expect(app.getByRole('group', 'Unchanged 15')).toBeVisible();
  await expect(app.getButton('Nothing to change')).toBeDisabled();
});
