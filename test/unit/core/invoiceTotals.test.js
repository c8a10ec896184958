import assert from 'node:assert/strict';
import { test } from 'node:test';
import { invoiceTotals, LIMITS } from '@rateleaf/core';
import fc from 'fast-check';

const createLine = (qty, priceMinor) => ({ qty, priceMinor });

const EXAMPLES = [
  ['rounds 8.33 × 49.50 half-up', { lines: [createLine(8.33, 4950)] }, [41234, 0, 41234]],
  ['rounds 0.69 × 22.50 half-up', { lines: [createLine(0.69, 2250)] }, [1553, 0, 1553]],
  [
    'rounds each line before summing',
    { lines: Array(3).fill(createLine(0.25, 2250)), taxPercent: 18 },
    [1689, 304, 1993],
  ],
  ['totals 0 for a full discount amount', { lines: [createLine(2.25, 6422)], discountMinor: 14450 }, [14450, 0, 0]],
  ['totals 0 for a 100% discount', { lines: [createLine(2.25, 6422)], discountPercent: 100 }, [14450, 0, 0]],
  [
    'taxes the discounted amount',
    { lines: [createLine(3, 4500)], discountMinor: 6000, taxPercent: 21 },
    [13500, 1575, 9075],
  ],
  ['rounds the tax once', { lines: [createLine(1, 5555), createLine(1, 1111)], taxPercent: 23 }, [6666, 1533, 8199]],
  ['rounds off 10.50 to 11.00', { lines: [createLine(1, 1050)], roundOff: true }, [1050, 0, 1100]],
  ['rounds off 10.49 to 10.00', { lines: [createLine(1, 1049)], roundOff: true }, [1049, 0, 1000]],
];

for (const [title, invoice, expected] of EXAMPLES) {
  test(title, () => {
    const { subtotal, tax, total } = invoiceTotals(invoice);
    assert.deepEqual([subtotal, tax, total], expected);
  });
}

const INVALID_INVOICES = [
  [
    'a discount above the subtotal',
    { lines: [createLine(1, 100)], discountMinor: 101 },
    'errors.discountAboveSubtotal',
  ],
  ['a zero quantity', { lines: [createLine(0, 100)] }, 'errors.quantityRange'],
  ['a fractional priceMinor', { lines: [createLine(1, 49.5)] }, 'errors.priceRange'],
  ['a negative taxPercent', { lines: [createLine(1, 100)], taxPercent: -1 }, 'errors.percentRange'],
  ['2,001 lines', { lines: Array(2001).fill(createLine(1, 100)) }, 'errors.tooManyLines'],
  ['a total of 10¹² or more', { lines: [createLine(999_999, LIMITS.priceMinor)] }, 'errors.totalTooLarge'],
];

for (const [title, invoice, code] of INVALID_INVOICES) {
  test(`rejects ${title}`, () => assert.throws(() => invoiceTotals(invoice), { code }));
}

const divideHalfUp = (dividend, divisor) => (2n * dividend + divisor) / (2n * divisor);

test('agrees with BigInt arithmetic', () => {
  const priceArbitrary = fc.oneof(fc.bigInt(0n, 100_000n), fc.bigInt(0n, 9_999_999_999n));
  const invoiceArbitrary = fc.record({
    lines: fc.array(fc.record({ thousandths: fc.bigInt(1n, 200_000n), price: priceArbitrary }), { maxLength: 20 }),
    discountSeed: fc.bigInt(0n, 10n ** 14n),
    taxThousandths: fc.bigInt(0n, 100_000n),
  });
  const property = fc.property(invoiceArbitrary, ({ lines, discountSeed, taxThousandths }) => {
    const subtotal = lines.reduce((sum, line) => sum + divideHalfUp(line.thousandths * line.price, 1000n), 0n);
    const discount = discountSeed % (subtotal + 1n);
    const tax = divideHalfUp((subtotal - discount) * taxThousandths, 100_000n);

    const actual = invoiceTotals({
      lines: lines.map((line) => createLine(Number(line.thousandths) / 1000, Number(line.price))),
      discountMinor: Number(discount),
      taxPercent: Number(taxThousandths) / 1000,
    });
    assert.deepEqual([actual.subtotal, actual.tax, actual.total].map(BigInt), [
      subtotal,
      tax,
      subtotal - discount + tax,
    ]);
  });
  fc.assert(property, { seed: 4, numRuns: 3000 });
});
