import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CFB } from 'xlsx';
import { openWorkbook } from '../../../core/catalogue/openWorkbook.js';
import { readCatalogue } from '../../../core/catalogue/readCatalogue.js';
import { LIMITS } from '../../../core/limits.js';
import { csv, valuesOf, workbookFile, xlsx } from './files.js';

const ROWS = [
  ['Name', 'Price', 'Stock'],
  ['Rice, basmati', 1250.5, 2.5],
  ['चाय', 10, 40],
];

const assertRefused = (bytes, cause, params = {}) =>
  assert.throws(() => openWorkbook(bytes), { name: 'RuleError', code: `importing.errors.${cause}`, params });

const SAME_LIST = {
  xlsx: xlsx(ROWS),
  xls: xlsx(ROWS, { bookType: 'xls' }),
  'an ArrayBuffer': xlsx(ROWS).buffer,
  'a web page named .xls': xlsx(ROWS, { bookType: 'html' }),
  'XML named .xls': xlsx(ROWS, { bookType: 'xlml' }),
  'commas and a byte-order mark': csv('\ufeffName,Price,Stock', '"Rice, basmati","1,250.50",2.5', 'चाय,10,40'),
  'tabs after an empty line': csv('', 'Name\tPrice\tStock', 'Rice, basmati\tRs. 1250.50/-\t2.5', 'चाय\t₹१०\t४०'),
  'a declared separator': csv('sep=|', 'Name|Price|Stock', 'Rice, basmati|1250.5|2.5', 'चाय|10|40'),
  'a space after each comma': csv('Stock, Name, Price', '2.5, "Rice, basmati", 1250.5', '40, चाय, 10'),
  'semicolons, decimal commas, titles, empty rows, capitals and Windows line ends': csv(
    'TABLE OF RATES, March\r\nAsha Stores, Pune\r\n;;\r\nNAME;PRICE;STOCK\r\nRice, basmati;1.250,50;2,500\r\n\r\nचाय;10,00;40,0\r\n',
  ),
};

for (const [way, bytes] of Object.entries(SAME_LIST)) {
  test(`gives the same items for ${way}`, () => {
    const { items, problems } = readCatalogue(bytes);
    assert.deepEqual(valuesOf(items, 'name', 'sellPrice', 'stock'), [
      ['Rice, basmati', 125050, 2.5],
      ['चाय', 1000, 40],
    ]);
    assert.deepEqual(problems, []);
  });
}

test('suggests the visible sheet that holds a price list, and leaves out empty ones', () => {
  const notes = Array.from({ length: 9 }, (_, step) => [step, 'Fill in the next sheet']);
  const Workbook = { Sheets: [{}, {}, { Hidden: 1 }, {}] };
  const file = workbookFile({ Help: notes, Blank: [], Old: [...ROWS, ['Dal', 5]], Items: ROWS }, { Workbook });
  const { sheets, suggestedSheet } = openWorkbook(file);
  assert.deepEqual(valuesOf(sheets, 'name', 'rowCount').flat(), ['Help', 9, 'Old', 4, 'Items', 3]);
  assert.equal(suggestedSheet, 2);
});

test('refuses what is not a price list, naming the cause', () => {
  assertRefused(csv(''), 'empty');
  assertRefused(csv(',,', ' , '), 'empty');
  assertRefused(csv('%PDF-1.7', '1,2'), 'notSpreadsheet');
  assertRefused(csv('[{"name": "Tea", "price": 10}]'), 'notSpreadsheet');
  assertRefused(xlsx(ROWS).slice(0, 900), 'notSpreadsheet');
  assertRefused(csv('Tea 10', 'Coffee 20'), 'oneColumn');
  assertRefused(Buffer.from('Name,Price\nCafé,10', 'latin1'), 'notUtf8');
  assertRefused(Buffer.from('\ufeffName,Price', 'utf16le'), 'notUtf8');
});

test('refuses a workbook locked with a password', () => {
  const container = CFB.read(xlsx(ROWS, { bookType: 'xls' }), { type: 'array' });
  const stream = [...CFB.find(container, 'Workbook').content];
  const passwordRecord = [0x2f, 0, 6, 0, 0, 0, 1, 2, 3, 4];
  const afterFirstRecord = 4 + stream[2];
  stream.splice(afterFirstRecord, 0, ...passwordRecord);
  CFB.utils.cfb_add(container, 'Workbook', stream);
  assertRefused(CFB.write(container, { type: 'buffer' }), 'password');
});

test('refuses an unclosed quotation mark, which would swallow the rows after it', () => {
  assertRefused(csv('Name,Price', '"Tea,10', 'Coffee,20'), 'openQuote', { row: 2 });
  const { items } = readCatalogue(csv('Name,Price,Description', 'Pipe 2",10,"""Best""', 'in town"', 'Tap,20,'));
  assert.deepEqual(valuesOf(items, 'name', 'description').flat(), ['Pipe 2"', '"Best"\nin town', 'Tap', null]);
});

test('holds the limits on size and rows, and empty rows do not count', () => {
  const rows = (count) => csv(`Name,Price${'\nA,1'.repeat(count)}`);
  assertRefused(new Uint8Array(LIMITS.importBytes + 1), 'tooLarge', { megabytes: 20 });
  assertRefused(rows(LIMITS.importRows + 1), 'tooManyRows', { limit: LIMITS.importRows });
  assert.equal(openWorkbook(rows(LIMITS.importRows)).sheets[0].rowCount, LIMITS.importRows + 1);
  assert.equal(readCatalogue(csv('Name,Price', 'Tea,10', '\n'.repeat(LIMITS.importRows * 2), 'Dal,5')).items.length, 2);
});
