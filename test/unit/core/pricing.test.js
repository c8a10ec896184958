import assert from 'node:assert/strict';
import { test } from 'node:test';
import { earlierPrice, finalPrice, LIMITS, priceForMargin, priceForMarkup, profitFigures } from '@rateleaf/core';
import { priceConcern, shiftPrice } from '@rateleaf/core/repricing.js';

const TODAY = '2027-01-08';
const DISCOUNTED_ITEM = { sellPrice: 10000, discountType: 'percent', discountValue: 10 };

test('computes margin and markup', () => {
  assert.deepEqual(profitFigures(8000, 10000), { profit: 2000, margin: 20, markup: 25 });
});

test('reports a loss as negative figures', () => {
  assert.deepEqual(profitFigures(10000, 8000), { profit: -2000, margin: -25, markup: -20 });
});

test('has no markup when the cost is 0', () => assert.equal(profitFigures(0, 10000).markup, null));

test('has no margin when the selling price is 0', () => assert.equal(profitFigures(8000, 0).margin, null));

test('derives a price from a margin', () => assert.equal(priceForMargin(8000, 20), 10000));

test('derives a price from a markup', () => assert.equal(priceForMarkup(8000, 25), 10000));

test('rounds a percent discount before subtracting it', () => {
  assert.equal(finalPrice({ ...DISCOUNTED_ITEM, sellPrice: 1005 }, TODAY), 904);
});

test('applies an offer on both boundary dates and not outside them', () => {
  const item = { ...DISCOUNTED_ITEM, offerStart: '2027-01-08', offerEnd: '2027-01-09' };
  const prices = ['2027-01-07', '2027-01-08', '2027-01-09', '2027-01-10'].map((date) => finalPrice(item, date));
  assert.deepEqual(prices, [10000, 9000, 9000, 10000]);
});

test('strikes through the MRP only when it exceeds the final price', () => {
  assert.equal(earlierPrice({ sellPrice: 9000, mrp: 10000 }, TODAY), 10000);
  assert.equal(earlierPrice({ sellPrice: 9000, mrp: 9000 }, TODAY), null);
});

const PRICE_CHANGES = [
  ['raises by a percent', 4950, { direction: 1, by: 'percent', size: 5 }, 5198],
  ['lowers by an amount', 4950, { direction: -1, by: 'amount', size: 200 }, 4750],
  ['rounds to the step', 4950, { direction: 1, by: 'percent', size: 7, step: 500 }, 5500],
  ['never rounds a positive price to 0', 200, { direction: 1, by: 'percent', size: 5, step: 1000 }, 1000],
];
for (const [title, price, change, expected] of PRICE_CHANGES) {
  test(`shiftPrice ${title}`, () => assert.equal(shiftPrice(price, change), expected));
}

test('warns about a price below cost', () => {
  assert.deepEqual(priceConcern({ costPrice: 5000 }, 4999, TODAY), { code: 'reprice.belowCost', blocks: false });
});

test('blocks a price outside the valid range', () => {
  assert.equal(priceConcern({}, -1, TODAY).blocks, true);
  assert.equal(priceConcern({}, LIMITS.priceMinor + 1, TODAY).blocks, true);
});
