import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BLANK_ITEM } from '@rateleaf/core';
import { invoiceToForm, readInvoiceForm } from '@rateleaf/core/invoiceForm.js';
import { lineToForm, readLineForm, stepLine, withEntryUnit } from '@rateleaf/core/invoiceLineForm.js';
import { itemToForm, readItemForm } from '@rateleaf/core/itemForm.js';
import { regionalDefaults } from '@rateleaf/core/shopForm.js';

const PARSE_OPTIONS = { decimalSeparator: '.' };
const ITEM = { ...BLANK_ITEM, name: 'Soap', sellPrice: 10000 };
const KG_LINE = { id: 'line', name: 'Tomato', unit: 'kg', qty: 1, priceMinor: 5200 };
const INVOICE = { customer: { name: 'Ravi' }, lines: [KG_LINE], date: '2027-01-08' };

const parseItem = (fields) => readItemForm({ ...itemToForm(ITEM, PARSE_OPTIONS), ...fields }, PARSE_OPTIONS);
const parseInvoice = (fields) =>
  readInvoiceForm({ ...invoiceToForm(INVOICE, PARSE_OPTIONS), ...fields }, PARSE_OPTIONS);

test('an item needs only a name and a price', () => assert.deepEqual(parseItem({}), { values: ITEM, errors: {} }));

const INVALID_ITEM_FORMS = [
  [{ name: ' ' }, 'name', 'errors.required'],
  [{ name: 'x'.repeat(81) }, 'name', 'errors.tooLong'],
  [{ sellPrice: '' }, 'sellPrice', 'errors.required'],
  [{ discountType: 'percent', discountValue: '101' }, 'discountValue', 'errors.percentRange'],
  [{ discountType: 'amount', discountValue: '100.01' }, 'discountValue', 'errors.offerAbovePrice'],
  [{ discountType: 'percent', offerStart: '2027-02-02', offerEnd: '2027-02-01' }, 'offerEnd', 'errors.offerEndsEarly'],
];
for (const [fields, field, code] of INVALID_ITEM_FORMS) {
  test(`the item form reports ${code} at ${field}`, () => assert.equal(parseItem(fields).errors[field].code, code));
}

test('a service stores no weight or stock', () => {
  const { weight, stock } = parseItem({ unit: 'service', weight: '200', stock: '4' }).values;
  assert.deepEqual([weight, stock], [null, null]);
});

test('an item round-trips through its form with a decimal comma', () => {
  const options = { decimalSeparator: ',' };
  const item = { ...ITEM, weight: 1.255, weightUnit: 'kg', discountType: 'amount', discountValue: 550, stock: -1.5 };
  assert.deepEqual(readItemForm(itemToForm(item, options), options).values, item);
});

test('250 g at 52.00 per kg totals 13.00', () => {
  const line = { ...lineToForm(KG_LINE, PARSE_OPTIONS), entryUnit: 'g', qty: '250' };
  assert.equal(parseInvoice({ lines: [line] }).totals.total, 1300);
});

test('changing the entry unit preserves the quantity', () => {
  const form = withEntryUnit(lineToForm(KG_LINE, PARSE_OPTIONS), 'g', PARSE_OPTIONS);
  assert.deepEqual([form.qty, readLineForm(form, PARSE_OPTIONS).line.qty], ['1000', 1]);
});

test('decrementing the last unit removes the line', () => {
  assert.equal(stepLine(lineToForm(KG_LINE, PARSE_OPTIONS), -1, PARSE_OPTIONS), null);
});

test('an invalid discount gives no total', () => assert.equal(parseInvoice({ discount: 'ten' }).totals, null));

test('a draft preserves invalid input text', () => {
  assert.equal(invoiceToForm(parseInvoice({ discount: 'ten' }).values, PARSE_OPTIONS).discount, 'ten');
});

test('regional defaults follow the device region', () => {
  assert.deepEqual(regionalDefaults({ regionCode: 'US', currencyCode: 'USD' }), {
    currency: 'USD',
    dateFormat: 'MM/DD/YYYY',
  });
});

test('a currency without two decimals defaults to INR', () => {
  assert.equal(regionalDefaults({ regionCode: 'JP', currencyCode: 'JPY' }).currency, 'INR');
});
