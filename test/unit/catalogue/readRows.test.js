import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readCatalogue } from '../../../core/catalogue/readCatalogue.js';
import { causesOf, csv, formatted, valuesOf, xlsx } from './files.js';

/** Compares each item as its `fields` joined by "|", and the problems by `causesOf`. */
function assertRead(bytes, fields, items, causes = [], options = {}) {
  const result = readCatalogue(bytes, options);
  assert.deepEqual(
    valuesOf(result.items, ...fields.split(' ')).map((values) => values.join('|')),
    items,
  );
  assert.deepEqual(causesOf(result), causes);
}

const withColumn = (header, cells, options) =>
  xlsx([['Name', 'Price', header], ...cells.map((cell, index) => [`Item ${index}`, 100, cell])], options);
const withPrices = (...cells) => xlsx([['Name', 'Unit', 'Price'], ...cells.map((cell) => ['Tea', 'kg', cell])]);

test('drops float noise silently, and says when it rounds', () => {
  assertRead(withPrices(1.1 * 3, 100.1 - 100, 0, 1.005), 'sellPrice', ['330', '10', '0', '101'], ['5 rounded']);
});

test('skips a row whose price cannot be read, and never takes it for 0', () => {
  const file = withPrices('50-60', -5, 1e9, formatted(46000, 'd-mmm'), formatted(0.1, '0%'), { t: 'e', v: 0x2a }, '-');
  const causes = ['notANumber', 'priceRange', 'priceRange', 'notANumber', 'notANumber', 'formulaError', 'noPrice'];
  assertRead(
    file,
    'name',
    [],
    causes.map((cause, index) => `${index + 2} ${cause} skipped`),
  );
  assert.deepEqual(readCatalogue(file).problems[0].params, { column: 'Price', value: '50-60' });
});

test('reads "1.250" by the rest of the file, else by the phone, and flags an odd reading', () => {
  assertRead(withPrices('1.250', '12,50'), 'sellPrice', ['125000', '1250']);
  assertRead(withPrices('1,250'), 'sellPrice', ['125000']);
  assertRead(withPrices('1.250', 2.5), 'sellPrice', ['125000', '250'], [], { decimalSeparator: ',' });
  assertRead(withPrices('1.250'), 'sellPrice', ['125'], ['2 twoReadings']);
});

test('skips a CSV row that an unquoted comma has shifted', () => {
  assertRead(csv('Name,Price', 'Rice,1,250', 'Tea,10'), 'name', ['Tea'], ['2 extraCells skipped']);
  assertRead(csv('Name,Price,Stock', 'Rice,1,250,', 'Tea,10,'), 'name', ['Tea'], ['2 extraCells skipped']);
  assertRead(csv('Name,Price,', 'Rice,50,new', 'Tea,10,'), 'name', ['Rice', 'Tea']);
  assertRead(csv('Name,Price', 'Rice,50,', 'Tea,10,'), 'name', ['Rice', 'Tea']);
});

test('keeps codes as text, and flags one that Excel has shortened', () => {
  const cells = ['0012345678905', '90.750', 8901234567890, formatted(42, '00000'), "'0077", '8.90123E+12', 1e17];
  const codes = ['0012345678905', '90.750', '8901234567890', '00042', '0077', '', ''];
  assertRead(withColumn('Code', cells), 'code', codes, ['7 damagedCode', '8 damagedCode']);
  assertRead(csv('Name,Price,Code', '=1+1,5,="007"', '-10% Combo,5,1-2'), 'name code', ['=1+1|007', '-10% Combo|1-2']);
});

test('reads unit words, and keeps unknown ones as the owner’s own', () => {
  const words = ['PCS', 'Nos', 'Kgs.', 'gm', 'Ltr', 'DOZENS', 'के.जी.', 'KGS-KILOGRAMS', 'per plate', 'Bag', '250 gm'];
  const units = ['pc|', 'pc|', 'kg|', 'g|', 'l|', 'dozen|', 'kg|', 'kg|', 'plate|', 'Bag|', 'pc|250'];
  assertRead(withColumn('Unit', words), 'unit weight', units);
  assertRead(csv('Item,Rate/kg', 'Onion,30'), 'unit', ['kg']);
  assertRead(csv('Item,Rate per kg (Rs)', 'Onion,30'), 'unit', ['kg']);
});

for (const [text, expected] of Object.entries({
  '500 gm': 'pc|500|g||',
  '1,5 L': 'pc|1.5|l||',
  '५०० ग्राम': 'pc|500|g||',
  '4x100 gm': 'pack|100|g|4|',
  '250 ml x 48U': 'pack|250|ml|48|',
  '75 g (Pack of 3)': 'pack|75|g|3|',
  'Pack of 6': 'pack|||6|',
  '1 Unit': 'pc||||',
  '6 × 4 ft': 'pc||||6 × 4 ft',
  '10 ml + 10 ml': 'pc||||10 ml + 10 ml',
  '2XL': 'pc||||2XL',
})) {
  test(`reads the pack size ${text}`, () => {
    assertRead(withColumn('Packing', [text]), 'unit weight weightUnit packQty size', [expected]);
  });
}

test('takes a weight’s unit from its cell, its header or the unit column, or says that it assumed grams', () => {
  assertRead(withColumn('Weight (kg)', [0.5, '200 ml', 0]), 'weight weightUnit', ['0.5|kg', '200|ml', '|']);
  assertRead(withColumn('Weight', ['5 Kgs']), 'weight weightUnit', ['5|kg']);
  assertRead(withColumn('Weight (lbs)', [2]), 'weight size', ['|2 lbs']);
  assertRead(csv('Name,Weight,Unit,Price', 'Tea,250,gm,90'), 'weight weightUnit unit', ['250|g|pc']);
  assertRead(withColumn('Weight', [250]), 'weight weightUnit', ['250|g'], ['2 gramsAssumed']);
});

test('flags a size that Excel made a date, and takes no rupee format for one', () => {
  assertRead(withColumn('Size', [formatted(46054, 'd-mmm')]), 'size', ['2026-02-01'], ['2 sizeIsDate']);
  assertRead(withPrices(formatted(8, 'Rs. #,##0'), formatted(9.5, '[$₹-4009] #,##0')), 'sellPrice', ['800', '950']);
});

test('reads stock as accounts programs write it, and imports the item when it cannot', () => {
  const file = withColumn('Stock', [-3, '(-)5 Nos', '(2)', '25.5 Kgs', '4 bags', '2k']);
  assertRead(file, 'stock unit', ['-3|pc', '-5|pc', '-2|pc', '25.5|kg', '4|bags', '|pc'], ['7 notANumber']);
});

test('reads dates in the shop’s format, and drops the whole offer for a bad one', () => {
  const offers = (days, options) =>
    xlsx(
      [['Name', 'Price', 'Offer percent', 'Offer ends'], ...days.map((day) => ['Tea', 10, formatted(0.07, '0%'), day])],
      options,
    );
  const file = offers([formatted(46479, 'dd/mm/yyyy'), '2027-04-02', '04/02/27', '2nd April 2027', '02/30/2027']);
  const read = [...Array(4).fill('7|2027-04-02'), '0|'];
  assertRead(file, 'discountValue offerEnd', read, ['6 notADate', '6 offerIncomplete'], { dateFormat: 'MM/DD/YYYY' });
  assertRead(offers(['04/02/2027', 46479]), 'offerEnd', ['2027-02-04', '2027-04-02']);
  assertRead(offers(['04/02/2027', '03/25/2027']), 'offerEnd', ['2027-04-02', '2027-03-25']);
  const from1904 = offers([formatted(45017, 'dd/mm/yyyy')], { Workbook: { WBProps: { date1904: true } } });
  assertRead(from1904, 'offerEnd', ['2027-04-02']);
});

test('shortens a long name between characters, and keeps it whole in the description', () => {
  const name = '🌶'.repeat(90);
  const expected = `${'🌶'.repeat(79)}…|${name}\nHot`;
  assertRead(csv('Name,Price,Description', `${name},5,Hot`), 'name description', [expected], ['2 nameShortened']);
});

test('reads a hand-made sheet with headings, merged cells, ditto marks and a total', () => {
  const rows = [
    ['Asha Stores'],
    ['Sr', 'Item', 'Size', 'Rate'],
    ['Rice'],
    [1, 'Biryani', 'Half', 90],
    [2, null, 'Full', 160],
    [3, 'Pulao'],
    ['Drinks'],
    [4, 'Lassi', 'Small', 30],
    [5, '"', 'Large', 50],
    [null, 'Total', null, 330],
  ];
  assertRead(
    xlsx(rows, { merges: ['A1:D1', 'A3:D3', 'B4:B5', 'A7:D7'] }),
    'category name size',
    ['Rice|Biryani|Half', 'Rice|Biryani|Full', 'Drinks|Lassi|Small', 'Drinks|Lassi|Large'],
    ['3 heading', '6 noPrice skipped', '7 heading', '10 totalRow skipped'],
  );
});

test('reads sections that each repeat the header', () => {
  const file = csv('Fruit', 'Item,Rate', 'Apple,120', 'Kiwi', 'Pear,90', 'Greens', 'ITEM,RATE', 'Palak,20');
  assertRead(
    file,
    'category name',
    ['Fruit|Apple', 'Fruit|Pear', 'Greens|Palak'],
    ['4 noPrice skipped', '6 heading', '7 repeatedHeader skipped'],
  );
});

test('does not take an item without a price for a heading', () => {
  assertRead(csv('Item,Rate', 'Apple,120', 'Kiwi', 'Pear,90'), 'category', ['', ''], ['3 noPrice skipped']);
  assertRead(csv('Item,Rate', 'Kiwi', 'Apple,120', 'Pear,90'), 'category', ['', ''], ['2 noPrice skipped']);
  assertRead(csv('Item,Rate', 'FRUIT', 'Kiwi', 'Pear,90'), 'category', ['FRUIT'], ['2 heading', '3 noPrice skipped']);
});

test('reads a stock summary whose header takes several rows', () => {
  const file = csv(
    'Stock Summary',
    'Particulars,Asha Stores',
    ',Closing Balance',
    ',Quantity,Rate,Value',
    'Sugar,25 kg,40,1000',
    'Grand Total,25 kg,40,1000',
  );
  assertRead(file, 'name unit stock weight sellPrice', ['Sugar|kg|25||4000'], ['6 totalRow skipped']);
});

test('gives a web shop’s variant rows their product’s name and category', () => {
  const file = csv(
    'Handle,Title,Body (HTML),Product Category,Option1 Value,Option2 Value,Variant Price',
    'tee,Tee,<p>Soft &amp; light</p>,Wear,S,Red,300',
    'tee,,,,L,Red,350',
    'tee,,,,,,',
    'cap,Cap,,,Default Title,,150',
  );
  assertRead(
    file,
    'name category size description',
    ['Tee|Wear|S / Red|Soft & light', 'Tee|Wear|L / Red|', 'Cap|||'],
    ['4 noPrice skipped'],
  );
});

test('says so when a second list stands beside the first', () => {
  assertRead(csv('Item,Rate,Item,Rate', 'Tea,10,Dal,90'), 'name sellPrice', ['Tea|1000'], ['2 secondItem']);
});
