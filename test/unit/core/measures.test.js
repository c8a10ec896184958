import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestWording } from '../../support/createTestWording.js';

const TODAY = '2027-01-08';
const wording = createTestWording();

const EXAMPLES = [
  [{ unit: 'pc', weight: 500, weightUnit: 'g', sellPrice: 32900 }, ['500 g', '₹329.00 / pc', '₹658.00 / kg']],
  [{ unit: 'pc', weight: 1500, weightUnit: 'g', sellPrice: 9000 }, ['1.5 kg', '₹90.00 / pc', '₹60.00 / kg']],
  [
    { unit: 'box', weight: 200, weightUnit: 'ml', packQty: 12, sellPrice: 24000 },
    ['12 × 200 ml', '₹240.00 / box', '₹20.00 / pc', '₹100.00 / l'],
  ],
  [
    { unit: 'pc', weight: 100, weightUnit: 'g', packQty: 6, sellPrice: 3000 },
    ['100 g · 6 per pack', '₹30.00 / pc', '₹300.00 / kg'],
  ],
  [{ unit: 'dozen', sellPrice: 8400 }, ['', '₹84.00 / dozen', '₹7.00 / pc']],
  [{ unit: 'kg', sellPrice: 5200 }, ['', '₹52.00 / kg']],
  [{ unit: 'service', size: 'Long hair', sellPrice: 45000 }, ['Long hair', '₹450.00']],
  [{ unit: 'carton', packQty: 24, sellPrice: 48000 }, ['24 pc', '₹480.00 / carton', '₹20.00 / pc']],
];

for (const [item, expected] of EXAMPLES) {
  test(`describes ${expected.filter(Boolean).join(', ')}`, () => {
    const { description, price, perUnit } = wording.priceTag(item, TODAY);
    assert.deepEqual([description, price + perUnit, ...wording.comparisons(item, TODAY)], expected);
  });
}
