import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { codeKey } from '../../../core/codes.js';
import { recordFault } from '../../../core/schemas.js';
import { applyPlan, csv, EMPTY_LIST, planFor } from './files.js';

const RUNS = { seed: 20270310, numRuns: 300 };

const usually = (common, rare) =>
  fc.oneof(
    { weight: 6, arbitrary: fc.constantFrom(...common) },
    { weight: 1, arbitrary: fc.constantFrom('', '#N/A', '\u200b', 'x'.repeat(2100), ...rare) },
  );
const money = (...common) => usually(common, ['0', '-1', '1.005', '1,5', '99999999.995', 'free']);
const day = usually(['', '', '2027-03-01', '31/03/2027'], ['2027-02-30', '0000-01-01', '1/1/12345']);

const CELLS = {
  Name: usually(['Tea', 'TEA', 'Dal'], ['"', 'Total', 'Name', '🌶'.repeat(81), 'constructor']),
  Price: money('10', '20', '9'),
  Code: usually(['', '', '', 'A1', 'a1', 'B2', '012345678905', '0012345678905'], ['8.9E+12']),
  Category: usually(['', 'Drinks', 'drinks', 'Food'], ['__proto__']),
  Unit: usually(['', 'pc', 'Nos', 'kg', 'bag'], ['500 g', '6 pcs']),
  Size: usually(['', '', 'XL', '500 g'], ['0.5 kg']),
  Packing: usually(['', '500 g', '2x500 g', 'XL'], ['0 g', '9999999 kg', '0.0001 l', '1 U']),
  Weight: usually(['', '', '500'], ['0', '0.0004', '1 kg', 'heavy']),
  'Weight unit': usually(['g'], ['kg', 'm', 'oz']),
  'Quantity per pack': usually(['', '', '2'], ['1', '-2', '1000000']),
  MRP: money('', '20', '10'),
  Cost: money('', '5'),
  Stock: usually(['', '1', '-2'], ['1.23456', '3 bags', '1e12']),
  Description: usually(['', 'Fresh'], ['<p></p>']),
  'Price before offer': money('', '', '10'),
  'Offer percent': usually(['', '', '10'], ['100', '101', '0']),
  'Offer amount': money('', '', '1', '15'),
  'Offer starts': day,
  'Offer ends': day,
};

const anyFile = fc.subarray(Object.keys(CELLS).slice(2)).chain((others) => {
  const headers = ['Name', 'Price', ...others];
  const row = fc.tuple(...headers.map((header) => CELLS[header]));
  return fc.array(row, { maxLength: 8 }).map((rows) => [headers, ...rows]);
});

const bytesOf = (rows) => csv(...rows.map((cells) => cells.map((cell) => `"${cell.replaceAll('"', '""')}"`).join()));
const importInto = (list, rows) => applyPlan(list, planFor(bytesOf(rows), list));

function forAnyListAndFile(check) {
  const property = fc.property(anyFile, anyFile, (earlier, rows) => check(importInto(EMPTY_LIST, earlier), rows));
  fc.assert(property, RUNS);
}

test('an import leaves only valid items, and no two with one code', () => {
  forAnyListAndFile((list, rows) => {
    const { items } = importInto(list, rows);
    for (const item of items) assert.equal(recordFault('Item', item), null);
    const codes = items.map(({ code }) => codeKey(code)).filter(Boolean);
    assert.equal(new Set(codes).size, codes.length);
  });
});

test('every filled row is accounted for once', () => {
  forAnyListAndFile((list, rows) => {
    const { added, changed, unchanged, headings, problems } = planFor(bytesOf(rows), list);
    const listed = [...added, ...changed, ...problems.filter(({ skipped }) => skipped)].map(({ row }) => row);
    assert.equal(new Set(listed).size, listed.length);
    assert.equal(
      listed.length + unchanged + headings,
      rows.slice(1).filter((cells) => /[^\u200b]/.test(cells.join(''))).length,
    );
  });
});

test('the same file changes nothing the second time, whatever the order of the items', () => {
  forAnyListAndFile((list, rows) => {
    const { items, categories } = importInto(list, rows);
    const { added, changed, newCategories } = planFor(bytesOf(rows), { items: items.toReversed(), categories });
    assert.deepEqual([...added, ...changed, ...newCategories], []);
  });
});
