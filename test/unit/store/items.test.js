import assert from 'node:assert/strict';
import { test } from 'node:test';
import { selectList } from '../../../src/store/catalogueSlice.js';
import { saveCategory } from '../../../src/store/categoryThunks.js';
import { undoChanges } from '../../../src/store/commit.js';
import {
  deleteItems,
  lookUpCode,
  repriceItems,
  saveItem,
  sendToList,
  setOffer,
} from '../../../src/store/itemThunks.js';
import { createList } from '../../../src/store/listThunks.js';
import { completeList, selectOpenList } from '../../../src/store/openListsSlice.js';
import { TestDevice } from '../../support/TestDevice.js';

const getOpenItems = (device) => selectOpenList(device.getState(), device.listId).items;

test('rejects a duplicate code and names the other item', async () => {
  const device = await TestDevice.createWithShop();
  await device.addItem({ name: 'Badam', code: 'ab-1' });
  await assert.rejects(device.addItem({ code: 'AB-1' }), { code: 'errors.duplicateCode', params: { name: 'Badam' } });
});

test('allows the same code in another list', async () => {
  const device = await TestDevice.createWithShop();
  const { list } = await device.dispatch(createList({ name: 'Wholesale' }));
  await device.addItem({ code: '1' });
  await device.addItem({ code: '1', listId: list.id });
  assert.equal((await device.dispatch(lookUpCode('1'))).length, 2);
});

for (const [savedCode, scannedCode] of [
  ['012345678905', '0012345678905'],
  ['0012345678905', '012345678905'],
]) {
  test(`finds ${savedCode} when ${scannedCode} is scanned`, async () => {
    const device = await TestDevice.createWithShop();
    const item = await device.addItem({ code: savedCode });
    assert.deepEqual(await device.dispatch(lookUpCode(scannedCode)), [item]);
  });
}

test('a stale editor saves only its changed fields', async () => {
  const device = await TestDevice.createWithShop();
  const staleItem = await device.addItem();
  await device.dispatch(saveItem(staleItem, { sellPrice: 2500 }));
  const { item } = await device.dispatch(saveItem(staleItem, { name: 'Neem soap' }));
  assert.deepEqual([item.name, item.sellPrice], ['Neem soap', 2500]);
});

test('a failed queue write changes neither the database nor the store', async (context) => {
  const device = await TestDevice.createWithShop();
  await device.dispatch(completeList(device.listId));
  const { runAsync } = device.connection;
  context.mock.method(device.connection, 'runAsync', async (query, params) => {
    if (query.includes('sync_queue')) throw new Error('disk full');
    return runAsync(query, params);
  });

  await assert.rejects(device.addItem(), /disk full/);
  assert.deepEqual(await device.readRecords('Item'), []);
  assert.deepEqual(getOpenItems(device), []);
});

test('an open list stays sorted after a rename', async () => {
  const device = await TestDevice.createWithShop();
  await device.dispatch(completeList(device.listId));
  const item = await device.addItem({ name: 'Atta' });
  await device.addItem({ name: 'Salt' });
  await device.addItem({ name: 'Dal' });
  await device.dispatch(saveItem(item, { name: 'Maida' }));
  const names = getOpenItems(device).map(({ name }) => name);
  assert.deepEqual(names, ['Dal', 'Maida', 'Salt']);
});

test('repricing is atomic', async () => {
  const device = await TestDevice.createWithShop();
  const prices = new Map([
    [(await device.addItem()).id, 3000],
    [(await device.addItem()).id, -1],
  ]);
  await assert.rejects(device.dispatch(repriceItems(prices)), { code: 'errors.invalidRecord' });
  assert.deepEqual(await device.readSortedValues('Item', 'sellPrice'), [2000, 2000]);
});

test('undo reverts a price and keeps a later edit to another field', async () => {
  const device = await TestDevice.createWithShop();
  const item = await device.addItem();
  const { changes } = await device.dispatch(repriceItems(new Map([[item.id, 3000]])));
  await device.dispatch(saveItem(item, { name: 'Neem soap' }));
  await device.dispatch(undoChanges(changes));
  const { name, sellPrice } = await device.readRecord('Item', item.id);
  assert.deepEqual([name, sellPrice], ['Neem soap', 2000]);
});

test('the item count follows a delete and its undo', async () => {
  const device = await TestDevice.createWithShop();
  const { changes } = await device.dispatch(deleteItems([(await device.addItem()).id]));
  assert.equal(selectList(device.getState(), device.listId).itemCount, 0);
  await device.dispatch(undoChanges(changes));
  assert.equal(selectList(device.getState(), device.listId).itemCount, 1);
});

test('an item change updates the modification time of its list', async () => {
  const device = await TestDevice.createWithShop();
  device.time += 60_000;
  await device.addItem();
  assert.equal(selectList(device.getState(), device.listId).changedAt, device.time);
});

test('rejects a bulk offer above the price of an item', async () => {
  const device = await TestDevice.createWithShop();
  const action = setOffer([(await device.addItem()).id], { discountType: 'amount', discountValue: 2001 });
  await assert.rejects(device.dispatch(action), { code: 'errors.offerAboveItem' });
});

test('copying an item creates its category in the target list', async () => {
  const device = await TestDevice.createWithShop();
  const { category } = await device.dispatch(
    saveCategory({ listId: device.listId }, { name: 'Bath', colour: '#2563EB' }),
  );
  const item = await device.addItem({ categoryId: category.id });
  const { list } = await device.dispatch(createList({ name: 'Wholesale' }));

  await device.dispatch(sendToList([item.id], list.id, { keepOriginals: true }));

  const copiedItem = (await device.readRecords('Item')).find(({ id }) => id !== item.id);
  const copiedCategory = await device.readRecord('Category', copiedItem.categoryId);
  assert.deepEqual([copiedCategory.name, copiedCategory.listId], ['Bath', list.id]);
});

test('moving skips an item whose code exists in the target list', async () => {
  const device = await TestDevice.createWithShop();
  const { list } = await device.dispatch(createList({ name: 'Wholesale' }));
  await device.addItem({ code: '1', listId: list.id });
  const item = await device.addItem({ code: '1' });

  const { leftCount } = await device.dispatch(sendToList([item.id], list.id, { keepOriginals: false }));

  assert.equal(leftCount, 1);
  assert.deepEqual(await device.readRecord('Item', item.id), item);
});
