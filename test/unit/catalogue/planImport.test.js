import assert from 'node:assert/strict';
import { test } from 'node:test';
import { guessColumns } from '../../../core/catalogue/guessColumns.js';
import { openWorkbook } from '../../../core/catalogue/openWorkbook.js';
import { planImport } from '../../../core/catalogue/planImport.js';
import { finish } from '../../../core/catalogue/progress.js';
import { readRows } from '../../../core/catalogue/readRows.js';
import { applyPlan, causesOf, csv, EMPTY_LIST, listOf, planFor, TODAY } from './files.js';

const SHOP = listOf(
  { name: 'Badam', weight: 1, weightUnit: 'kg', sellPrice: 60000, costPrice: 50000 },
  { name: 'Badam', weight: 100, weightUnit: 'g', sellPrice: 8500 },
  { name: 'Tea', code: '012345678905', unit: 'packet', size: '250 g', sellPrice: 9000, stock: 4 },
);

const changesOf = ({ changed }) => Object.fromEntries(changed.map(({ item, fields }) => [item.id, fields]));

test('matches by code before name, and a blank cell erases nothing', () => {
  const plan = planFor(csv('Barcode,Name,Price,Stock', '0012345678905,Assam Tea,95,'), SHOP);
  assert.deepEqual(changesOf(plan), { 'item-2': { name: 'Assam Tea', code: '0012345678905', sellPrice: 9500 } });
});

test('matches by name and measure, however they are written', () => {
  const plan = planFor(
    csv('Name,Packing,Unit,Price', 'Badam,1000 gms,Nos,620', 'Tea,250gm,PKT,90', 'Badam,500 g,,329'),
    SHOP,
  );
  assert.deepEqual(changesOf(plan), { 'item-0': { sellPrice: 62000 } });
  assert.deepEqual([plan.unchanged, plan.added.map(({ row }) => row)], [1, [4]]);
});

test('without a measure column, a name matches only where it leaves no doubt', () => {
  const plan = planFor(csv('Name,Price', 'Badam,90', 'Tea,95'), SHOP);
  assert.deepEqual(changesOf(plan), { 'item-2': { sellPrice: 9500 } });
  assert.deepEqual(causesOf(plan), ['2 severalMatches skipped']);
});

test('an equal price does not decide between two sizes', () => {
  const list = listOf(...['S', 'L'].map((size) => ({ name: 'Tee', size, sellPrice: 30000 })));
  assert.deepEqual(causesOf(planFor(csv('Name,Price,Stock', 'Tee,300,4'), list)), ['2 severalMatches skipped']);
});

test('updates stock from a file of codes alone', () => {
  const plan = planFor(csv('Code,Stock', '012345678905,-2', 'X9,5'), SHOP);
  assert.deepEqual(changesOf(plan), { 'item-2': { stock: -2 } });
  assert.deepEqual(causesOf(plan), ['3 unknownCode skipped']);
});

test('gives a code to an item without one, and never replaces another', () => {
  const plan = planFor(csv('Name,Size,Code,Price', 'Badam,100 g,B1,85', 'Tea,250 g,T2,90'), SHOP);
  assert.deepEqual(changesOf(plan), { 'item-1': { code: 'B1' } });
  assert.deepEqual([plan.added.length, causesOf(plan)], [1, ['3 otherCode']]);
});

test('a repeated code stays with its first row that can be imported', () => {
  const plan = planFor(csv('Name,Code,Price', 'Jam,A1,', 'Tea,A1,10', 'Dal,a1,20', 'Tea,A1,12'));
  assert.deepEqual(
    plan.added.map(({ fields }) => fields.code),
    ['A1', undefined],
  );
  assert.deepEqual(causesOf(plan), ['2 noPrice skipped', '4 repeatedCode', '5 repeatedItem skipped']);
});

test('ignores deleted items', () => {
  const plan = planFor(csv('Name,Code,Price', 'Tea,A1,10'), listOf({ name: 'Tea', code: 'A1', deleted: true }));
  assert.equal(plan.added.length, 1);
});

test('reuses the list’s categories, and lists new ones once in file order', () => {
  const list = applyPlan(EMPTY_LIST, planFor(csv('Name,Category,Price', 'Tea,Drinks,10', 'Dal,Drinks,20')));
  const plan = planFor(
    csv('Name,Category,Price', 'Tea,DRINKS,10', 'Dal,Pulses,20', 'Jam,Sweet,', 'Urad,pulses,30', 'Cola,drinks,5'),
    list,
  );
  assert.deepEqual(plan.newCategories, ['Pulses']);
  assert.deepEqual(plan.changed, [{ row: 3, item: list.items[1], fields: {}, category: 'Pulses' }]);
  assert.deepEqual(
    plan.added.map(({ category }) => category),
    ['Pulses', 'Drinks'],
  );
});

test('a blank selling price means the MRP for a new item and for one that sells at its MRP', () => {
  const list = listOf({ name: 'Cap', mrp: 100, sellPrice: 100 }, { name: 'Tee', mrp: 100, sellPrice: 90 });
  const plan = planFor(csv('Name,Regular price,Sale price', 'Cap,2,', 'Tee,2,', 'Bag,3,', 'Mug,5,4'), list);
  assert.deepEqual(changesOf(plan), { 'item-0': { mrp: 200, sellPrice: 200 }, 'item-1': { mrp: 200 } });
  assert.equal(plan.added[0].fields.sellPrice, 300);
  assert.deepEqual(causesOf(plan), ['2 priceFromMrp', '3 priceKept', '4 priceFromMrp']);
});

test('of repeated rows, only the edited one changes', () => {
  const list = listOf(...[3000, 1000, 2000].map((sellPrice) => ({ name: 'Glass', sellPrice, stock: 5 })));
  const plan = planFor(csv('Name,Price', 'Glass,10', 'Glass,25', 'Glass,30'), list);
  assert.deepEqual(changesOf(plan), { 'item-2': { sellPrice: 2500 } });
});

test('a repeated row that says less does not take the other’s item the second time', () => {
  const file = csv('Name,Price,Unit,Stock', 'Dal,10,Nos,', 'Dal,10,,1', 'Tea,10,,', 'Tea,,Nos,');
  const items = applyPlan(EMPTY_LIST, planFor(file)).items.toReversed();
  const { added, changed } = planFor(file, { items, categories: [] });
  assert.deepEqual([...added, ...changed], []);
});

test('a supplier’s new price keeps a running offer, unless the offer would exceed it', () => {
  const offer = { sellPrice: 10000, discountType: 'amount', discountValue: 2000 };
  const plan = planFor(
    csv('Name,Price', 'Tea,120', 'Dal,15'),
    listOf({ name: 'Tea', ...offer }, { name: 'Dal', ...offer }),
  );
  assert.deepEqual(changesOf(plan), {
    'item-0': { sellPrice: 12000 },
    'item-1': { sellPrice: 1500, discountType: 'none', discountValue: 0 },
  });
  assert.deepEqual(causesOf(plan), ['2 offerKept', '3 offerRemoved']);
  assert.deepEqual(plan.problems[0].params, { price: '100.00', priceMinor: 10000 });
});

test('reading and planning report rising progress', () => {
  const file = csv('Name,Price', ...Array.from({ length: 3500 }, (_, index) => `Item ${index},5`));
  const [sheet] = openWorkbook(file).sheets;
  const reading = () => readRows(sheet, guessColumns(sheet));
  const planning = planImport(finish(reading()), { ...applyPlan(EMPTY_LIST, planFor(file)), today: TODAY });
  for (const fractions of [[...reading()], [...planning]]) {
    assert.ok(fractions.length >= 4);
    assert.ok(fractions.every((fraction, index) => fraction >= (fractions[index - 1] ?? 0) && fraction <= 1));
  }
});
