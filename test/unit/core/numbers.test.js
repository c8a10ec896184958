import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatMoney, LIMITS, moneyText, readMoney, readQuantity, readStock } from '@rateleaf/core';
import fc from 'fast-check';

const VALID_PRICES = {
  '123,00': 12300,
  '1,23,456.50': 12345650,
  '123,456.50': 12345650,
  '1.234,50': 123450,
  '1 234,50': 123450,
  '49.50': 4950,
  '.5': 50,
  ' ₹ 49 ': 4900,
  'Rs. 1,250/-': 125000,
  '४९.५०': 4950,
  99999999.99: LIMITS.priceMinor,
};
for (const [text, value] of Object.entries(VALID_PRICES)) {
  test(`parses the price "${text}"`, () => assert.deepEqual(readMoney(text), { value }));
}

const INVALID_PRICES = {
  abc: 'errors.notANumber',
  '12abc': 'errors.notANumber',
  '1e3': 'errors.notANumber',
  '1.2.3': 'errors.notANumber',
  '12,34,5': 'errors.notANumber',
  '₹.50': 'errors.notANumber',
  '-5': 'errors.priceRange',
  '100,000,000': 'errors.priceRange',
  0.125: 'errors.tooManyDecimals',
};
for (const [text, code] of Object.entries(INVALID_PRICES)) {
  test(`rejects the price "${text}"`, () => assert.equal(readMoney(text).error.code, code));
}

test('parses a quantity with a decimal comma', () => assert.deepEqual(readQuantity('0,5'), { value: 0.5 }));

test('rejects a zero quantity', () => assert.equal(readQuantity('0').error.code, 'errors.quantityRange'));

test('accepts negative stock', () => assert.deepEqual(readStock('-2.5'), { value: -2.5 }));

test('parses a blank field as null, not 0', () => assert.deepEqual(readMoney('  '), { value: null }));

test('resolves "1,250" with the decimal separator', () => {
  assert.equal(readQuantity('1,250', { decimalSeparator: '.' }).value, 1250);
  assert.equal(readQuantity('1,250', { decimalSeparator: ',' }).value, 1.25);
});

const FORMATTED_AMOUNTS = [
  [112_300_000, 'INR', '₹11,23,000.00'],
  [LIMITS.priceMinor, 'INR', '₹9,99,99,999.99'],
  [112_300_000, 'USD', '$1,123,000.00'],
  [-5, 'INR', '-₹0.05'],
  [100, 'AED', 'AED\u00a01.00'],
];
for (const [minor, currency, expected] of FORMATTED_AMOUNTS) {
  test(`formats ${expected}`, () => assert.equal(formatMoney(minor, currency), expected));
}

test('parses every formatted price back to the same value', () => {
  const property = fc.property(
    fc.integer({ min: 0, max: LIMITS.priceMinor }),
    fc.constantFrom('INR', 'USD', 'AED'),
    fc.constantFrom({ decimalSeparator: '.' }, { decimalSeparator: ',' }),
    (minor, currency, options) => {
      assert.equal(readMoney(formatMoney(minor, currency), options).value, minor);
      assert.equal(readMoney(moneyText(minor, options), options).value, minor);
    },
  );
  fc.assert(property, { seed: 3, numRuns: 2000 });
});
