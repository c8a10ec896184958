import assert from 'node:assert/strict';
import { test } from 'node:test';
import { compareKeys, groupByCategory, sortItems, sortKey } from '@rateleaf/core/ordering.js';

const createItem = (name, fields) => ({ name, unit: 'pc', ...fields });

function assertNameOrder(expectedItems) {
  const actualItems = [...expectedItems].reverse().sort((left, right) => compareKeys(sortKey(left), sortKey(right)));
  assert.deepEqual(actualItems, expectedItems);
}

test('sorts the sizes of a product by weight', () => {
  assertNameOrder([
    createItem('Badam', { weight: 200, weightUnit: 'g' }),
    createItem('badam', { weight: 1, weightUnit: 'kg' }),
    createItem('Badam Milk', { weight: 100, weightUnit: 'ml' }),
  ]);
});

test('sorts named sizes from smallest to largest', () => {
  assertNameOrder(['S', 'M', 'L', 'XL'].map((size) => createItem('Shirt', { size })));
});

test('sorts numbers in names numerically', () => assertNameOrder([createItem('Bolt 9'), createItem('Bolt 10')]));

test('keeps the sizes of a product adjacent when sorting by price', () => {
  const items = [
    createItem('Badam', { sellPrice: 200 }),
    createItem('Badam', { sellPrice: 900 }),
    createItem('Kaju', { sellPrice: 300 }),
    createItem('Salt', { sellPrice: 100 }),
  ];
  const prices = sortItems(items, 'price').map((item) => item.sellPrice);
  assert.deepEqual(prices, [100, 200, 900, 300]);
});

test('sorts by margin with unknown costs last', () => {
  const items = [null, 50, 120].map((costPrice) => createItem(`Cost ${costPrice}`, { costPrice, sellPrice: 100 }));
  const costs = sortItems(items, 'margin').map((item) => item.costPrice);
  assert.deepEqual(costs, [120, 50, null]);
});

test('groups items with a missing or unknown category last', () => {
  const items = [{ categoryId: null }, { categoryId: 'deleted' }, { categoryId: 'dal' }];
  const sections = groupByCategory(items, [{ id: 'empty' }, { id: 'dal' }]);
  const itemCounts = sections.map((section) => `${section.id}: ${section.items.length}`);
  assert.deepEqual(itemCounts, ['dal: 1', 'other: 2']);
});
