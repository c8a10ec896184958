import { createHash } from 'node:crypto';
import { read, utils } from 'xlsx';
import { expect, test } from './support/fixtures.js';
import { countDarkPixels, createNoiseJpeg, readPngSize } from './support/images.js';
import { countPdfImages, extractPdfPages, extractPdfText } from './support/pdf.js';

const LAYOUTS = ['List', 'Price cards', 'Rate card'];
const ITEMS = [
  {
    name: 'Badam',
    code: '0012345678905',
    category: 'Nuts',
    weight: 500,
    weightUnit: 'g',
    sellPrice: 32900,
    costPrice: 27777,
    stock: 613,
  },
  { name: 'Kaju', category: 'Nuts', sellPrice: 10000, discountType: 'percent', discountValue: 10 },
  { name: 'Tee <ISI> & 1/2"', category: 'Pipes', unit: 'm', sellPrice: 4950 },
];

const createItems = (itemCount) =>
  Array.from({ length: itemCount }, (_, index) => ({
    name: `P${index + 1000} ${'Washing Machine Powder '.repeat(index % 4)}`.trim(),
    category: `Aisle ${Math.floor(index / 23)}`,
    sellPrice: 1000 + index,
  }));

async function openExport(openApp, { items = ITEMS, format, layout, photos, ...options }) {
  const app = await openApp({ shop: { shop: { phone: '99999 00001' }, lists: { Retail: items }, photos }, ...options });
  await app.openList('Retail');
  await app.tapButtons('Export');
  await app.selectOption(format);
  if (layout) await app.selectOption(layout);
  return app;
}

async function shareExport(app) {
  await app.tapButtons(/^Preview/);
  return app.downloadFile('Share');
}

const parseSheetRows = (bytes) =>
  utils.sheet_to_json(Object.values(read(bytes).Sheets)[0], { header: 1, defval: null });

test('acceptance 8: the XLSX has name, code, unit and price, and no cost', async ({ openApp }) => {
  const file = await shareExport(await openExport(openApp, { format: 'Excel' }));
  const rows = parseSheetRows(file.bytes);
  expect(file.name).toBe('Retail.xlsx');
  expect(rows.map((row) => row.slice(0, 4))).toEqual([
    ['Name', 'Code', 'Unit', 'Price'],
    ['Badam', '0012345678905', 'pc', 329],
    ['Kaju', null, 'pc', 90],
    ['Tee <ISI> & 1/2"', null, 'm', 49.5],
  ]);
  expect(rows.join()).not.toMatch(/cost|277\.77/i);
});

test('XLSX offers no layout', async ({ openApp }) => {
  const app = await openExport(openApp, { format: 'Excel' });
  await expect(app.getByRole('radiogroup')).toHaveCount(1);
});

for (const layout of LAYOUTS) {
  test(`PDF, ${layout}: prints the shop, categories, measures and final prices only`, async ({ openApp }) => {
    const text = extractPdfText((await shareExport(await openExport(openApp, { format: 'PDF', layout }))).path);
    expect(text).toMatch(/Asha Stores.*99999 00001.*Retail · \d\d\/\d\d\/\d{4}.*Nuts.*Pipes/s);
    for (const expected of ['500 g', '₹329.00', '₹90.00', '10% off', 'Tee <ISI> & 1/2"'])
      expect(text).toContain(expected);
    expect(text).not.toMatch(/277\.77|613/);
  });

  test(`PDF, ${layout}: prints all of 501 items without page overflow`, async ({ openApp }) => {
    const app = await openExport(openApp, { format: 'PDF', layout, items: createItems(501) });
    const pages = extractPdfPages((await shareExport(app)).path);
    expect(new Set(pages.join('').match(/P\d{4}/g)).size).toBe(501);
    for (const [index, page] of pages.entries()) expect(page).toContain(`${index + 1} / ${pages.length}`);
  });

  test(`PNG, ${layout}: is 1080 × 1600 with rendered text`, async ({ openApp }) => {
    const app = await openExport(openApp, { format: 'Images', layout, contextOptions: { deviceScaleFactor: 2 } });
    const { bytes } = await shareExport(app);
    expect(readPngSize(bytes)).toEqual({ width: 1080, height: 1600 });
    expect(
      await app.page.evaluate(countDarkPixels, `data:image/png;base64,${bytes.toString('base64')}`),
    ).toBeGreaterThan(2500);
  });
}

test('81 items are saved as 3 images', async ({ openApp }) => {
  const app = await openExport(openApp, { format: 'Images', items: createItems(81) });
  const fileNames = [];
  app.page.on('download', (download) => fileNames.push(download.suggestedFilename()));
  await app.tapButtons(/^Preview/, 'Save all');
  await expect(app.getText('3 files saved.')).toBeVisible();
  await expect.poll(() => fileNames).toEqual(['Retail 1.png', 'Retail 2.png', 'Retail 3.png']);
});

test('the image preview tracks which images were shared', async ({ openApp }) => {
  const app = await openExport(openApp, { format: 'Images', items: createItems(41) });
  await shareExport(app);
  await expect(app.getText('1 of 2 sent')).toBeVisible();
});

test('the preview advances to the next image after sharing', async ({ openApp }) => {
  const app = await openExport(openApp, { format: 'Images', items: createItems(41) });
  await shareExport(app);
  await expect(app.getText('2 / 2')).toBeVisible();
  await expect(app.getByRole('img', 'Retail')).toBeVisible();
});

test('a PDF of 1,000 items has every photo and is under 15 MB', async ({ openApp }) => {
  test.slow();
  const photos = {};
  const items = createItems(1000).map((item, index) => {
    const bytes = createNoiseJpeg(160, 160, index);
    const photoHash = createHash('sha256').update(bytes).digest('hex');
    photos[photoHash] = bytes.toString('base64');
    return { ...item, photoHash };
  });
  const file = await shareExport(await openExport(openApp, { format: 'PDF', items, photos }));
  expect(countPdfImages(file.path)).toBe(1000);
  expect(file.bytes.length).toBeLessThan(15_000_000);
});

test('cost and stock are printed when enabled', async ({ openApp }) => {
  const app = await openExport(openApp, { format: 'PDF' });
  for (const label of ['Include cost prices', 'Include stock']) await app.getByRole('switch', label).click();
  expect(extractPdfText((await shareExport(app)).path)).toMatch(/613 +₹277\.77/);
});

test('the cost switch resets for each export', async ({ openApp }) => {
  const app = await openExport(openApp, { format: 'PDF' });
  await app.getByRole('switch', 'Include cost prices').check();
  await app.tapButtons('Back', 'Export');
  await expect(app.getByRole('switch', 'Include cost prices')).not.toBeChecked();
});

test('a deselected category is omitted', async ({ openApp }) => {
  const app = await openExport(openApp, { format: 'Excel' });
  await app.getByRole('checkbox', 'Pipes').click();
  const names = parseSheetRows((await shareExport(app)).bytes).map(([name]) => name);
  expect(names).toEqual(['Name', 'Badam', 'Kaju']);
});

test('an empty selection is explained', async ({ openApp }) => {
  const app = await openExport(openApp, { format: 'PDF' });
  await app.getByRole('checkbox', 'All').click();
  await expect(app.getText('Choose at least one category.')).toBeVisible();
});

test('without a share target the file is saved with a toast', async ({ openApp }) => {
  const app = await openExport(openApp, { format: 'Excel' });
  await shareExport(app);
  await expect(app.getText('No app here can share it, so it was saved as Retail.xlsx')).toBeVisible();
});

test('a cancelled export produces no file', async ({ openApp }) => {
  const app = await openExport(openApp, { format: 'PDF' });
  const fileNames = [];
  app.page.on('download', (download) => fileNames.push(download.suggestedFilename()));
  await app.page.route('**/pdf', async (route) => {
    await app.tapButtons('Cancel');
    await route.continue();
  });
  await Promise.all([app.page.waitForResponse('**/pdf'), app.tapButtons(/^Preview/, 'Save')]);

  // A later export marks the point by which the PDF would have been saved.
  await app.tapButtons('Back');
  await app.selectOption('Excel');
  await shareExport(app);
  expect(fileNames).toEqual(['Retail.xlsx']);
});

test('a failed export can be retried', async ({ openApp }) => {
  const app = await openExport(openApp, { format: 'PDF', expectedErrors: /ERR_FAILED/ });
  await app.page.route('**/pdf', (route) => route.abort(), { times: 1 });
  await app.tapButtons(/^Preview/, 'Share');
  expect((await app.downloadFile('Retry')).name).toBe('Retail.pdf');
});
