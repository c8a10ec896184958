import assert from 'node:assert/strict';
import { test } from 'node:test';
import { finish } from '@rateleaf/core/catalogue/progress.js';
import { groupByCategory } from '@rateleaf/core/ordering.js';
import { read, utils } from 'xlsx';
import { buildShop } from '../../../dev/sample/buildShop.js';
import { sampleShop } from '../../../dev/sample/sampleShop.js';
import { describePriceList } from '../../../src/documents/priceList/describePriceList.js';
import { priceListTable } from '../../../src/documents/priceList/priceListTable.js';
import {
  guessColumns,
  openWorkbook,
  planImport,
  priceListWorkbook,
  readRows,
} from '../../../src/documents/spreadsheets.js';
import { IMPORT_VOCABULARY } from '../../../src/locales/importVocabulary.js';
import { createTestWording } from '../../support/createTestWording.js';

const TODAY = '2027-01-08';

function exportWorkbook(records, { language, ...options } = {}) {
  const wording = createTestWording({ language });
  const sections = groupByCategory(records.Item, records.Category);
  return priceListWorkbook(priceListTable(describePriceList({ sections, today: TODAY, wording, ...options })), wording);
}

function exportSheet(fields, options) {
  const { records } = buildShop({ lists: { Retail: [{ name: 'Soap', sellPrice: 4950, ...fields }] } });
  return Object.values(read(exportWorkbook(records, options)).Sheets)[0];
}

for (const code of ['0012345678905', '90.750', '8901234567890']) {
  test(`writes the code ${code} as a text cell`, () => {
    const cell = exportSheet({ code }).B2;
    assert.deepEqual([cell.t, cell.v], ['s', code]);
  });
}

for (const name of ['=1+1', '+2 Free', '-10% Combo', '@home', 'Pipe 1/2" <ISI> & Tee']) {
  test(`writes the name ${name} as a text cell without a formula`, () => {
    const cell = exportSheet({ name }).A2;
    assert.deepEqual([cell.t, cell.v, cell.f], ['s', name, undefined]);
  });
}

test('writes the final price as a number cell', () => {
  const cell = exportSheet({ discountType: 'amount', discountValue: 100 }).D2;
  assert.deepEqual([cell.t, cell.v], ['n', 48.5]);
});

test('omits cost and stock by default', () => {
  assert.doesNotMatch(utils.sheet_to_csv(exportSheet({ costPrice: 3777, stock: 613 })), /cost|stock|37\.77|613/i);
});

test('includes cost and stock when enabled', () => {
  const [row] = utils.sheet_to_json(
    exportSheet({ costPrice: 3777, stock: 613 }, { showsCost: true, showsStock: true }),
  );
  assert.deepEqual([row.Cost, row.Stock], [37.77, 613]);
});

for (const language of ['en', 'hi']) {
  test(`reimporting an unmodified export changes nothing (${language})`, () => {
    const { records } = sampleShop(Date.parse(TODAY));
    Object.assign(records.Item[0], { discountType: 'amount', discountValue: 550, offerEnd: '2027-02-01' });
    Object.assign(records.Item[2], { discountType: 'percent', discountValue: 5, offerStart: '2027-03-01' });
    const options = { vocabulary: IMPORT_VOCABULARY };

    const [sheet] = openWorkbook(exportWorkbook(records, { language, showsCost: true, showsStock: true })).sheets;
    const rows = finish(readRows(sheet, guessColumns(sheet, options), options));
    const plan = finish(planImport(rows, { items: records.Item, categories: records.Category, today: TODAY }));

    assert.deepEqual([plan.added, plan.changed, plan.problems, plan.unchanged], [[], [], [], records.Item.length]);
  });
}
