import assert from 'node:assert/strict';
import { test } from 'node:test';
import { finalPrice } from '../../../core/pricing.js';
import { applyPlan, causesOf, EMPTY_LIST, formatted, listOf, planFor, TODAY, xlsx } from './files.js';

const HEADERS =
  'Name,Code,Unit,Price,Category,Size,Weight,Weight unit,Quantity per pack,MRP,Price before offer,Offer percent,Offer amount,Offer starts,Offer ends,Description'.split(
    ',',
  );
const OPTIONS = { vocabulary: { units: { kg: ['கிலோ'] } } };
const MARCH = { offerStart: '2027-03-01', offerEnd: '2027-03-31' };
const day = (serial) => formatted(serial, 'mm/dd/yyyy');

const LIST = listOf(
  {
    name: 'Tea',
    code: '007',
    unit: 'packet',
    size: '500 g',
    sellPrice: 9999,
    discountType: 'percent',
    discountValue: 12.5,
    ...MARCH,
  },
  {
    name: 'Total',
    unit: 'Nos',
    size: '6 × 4 ft',
    sellPrice: 50000,
    discountType: 'amount',
    discountValue: 5000,
    description: '<b>-</b>',
  },
  { name: '=Juice', unit: 'box', weight: 200, weightUnit: 'ml', packQty: 12, mrp: 30000, sellPrice: 24000 },
  { name: 'Onion', unit: 'kg', size: 'NA', sellPrice: 5200 },
);
const EXPORTED = [
  {
    Name: 'Tea',
    Code: '007',
    Unit: 'packet',
    Size: '500 g',
    Price: 87.49,
    'Price before offer': 99.99,
    'Offer percent': 12.5,
    'Offer starts': day(46447),
    'Offer ends': day(46477),
  },
  {
    Name: 'Total',
    Unit: 'Nos',
    Size: '6 × 4 ft',
    Price: 450,
    'Price before offer': 500,
    'Offer amount': 50,
    Description: '<b>-</b>',
  },
  { Name: '=Juice', Unit: 'box', Weight: 200, 'Weight unit': 'ml', 'Quantity per pack': 12, MRP: 300, Price: 240 },
  { Name: 'Onion', Unit: 'கிலோ', Size: 'NA', Price: 52 },
];

function planExport(list, editsByName = {}, today = TODAY) {
  const rows = EXPORTED.map((cells) => ({ ...cells, ...editsByName[cells.Name] }));
  return planFor(xlsx([HEADERS, ...rows.map((cells) => HEADERS.map((header) => cells[header]))]), list, {
    ...OPTIONS,
    today,
  });
}

const withOnionOffer = (dates) => ({
  ...LIST,
  items: LIST.items.with(3, { ...LIST.items[3], discountType: 'percent', discountValue: 10, ...dates }),
});

test('recreates its items in an empty list', () => {
  assert.deepEqual(applyPlan(EMPTY_LIST, planExport(EMPTY_LIST)), LIST);
});

test('changes nothing in its own list, even after its offers have ended', () => {
  for (const today of [TODAY, '2027-06-01']) {
    const { unchanged, problems } = planExport(LIST, {}, today);
    assert.deepEqual([unchanged, problems], [4, []]);
  }
});

test('blank offer cells leave an upcoming or ended offer alone', () => {
  for (const dates of [{ offerStart: '2027-05-01' }, { offerEnd: '2027-01-01' }]) {
    assert.equal(planExport(withOnionOffer(dates)).unchanged, 4);
    assert.deepEqual(planExport(withOnionOffer(dates), { Onion: { Price: 60 } }).changed[0].fields, {
      sellPrice: 6000,
    });
  }
});

test('an offer that began after the export stays, and the preview says so', () => {
  const plan = planExport(withOnionOffer(MARCH));
  assert.deepEqual([plan.unchanged, causesOf(plan)], [4, ['5 offerKept']]);
});

for (const [Price, today, cause] of [
  [80, TODAY, 'offerAdjusted'],
  [120, TODAY, 'offerRemoved'],
  [80, '2027-06-01', 'offerRemoved'],
]) {
  test(`a price of ${Price} typed on ${today} over an offer becomes the final price`, () => {
    const plan = planExport(LIST, { Tea: { Price } }, today);
    assert.equal(finalPrice(applyPlan(LIST, plan).items[0], today), Price * 100);
    assert.deepEqual(causesOf(plan), [`2 ${cause}`]);
  });
}

test('a percent typed beside a plain price starts an offer', () => {
  const plan = planExport(LIST, { Onion: { 'Offer percent': 10 } });
  assert.deepEqual(plan.changed[0].fields, { discountType: 'percent', discountValue: 10 });
});
