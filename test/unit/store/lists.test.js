import assert from 'node:assert/strict';
import { test } from 'node:test';
import { selectLists } from '../../../src/store/catalogueSlice.js';
import { deleteCategory, saveCategory } from '../../../src/store/categoryThunks.js';
import { undoChanges } from '../../../src/store/commit.js';
import { deleteList, duplicateList } from '../../../src/store/listThunks.js';
import { keepPhoto, sweepPhotos } from '../../../src/store/photoThunks.js';
import { TestDevice } from '../../support/TestDevice.js';

const addCategory = async (device, name) =>
  (await device.dispatch(saveCategory({ listId: device.listId }, { name, colour: '#2563EB' }))).category;

test('a duplicate has new ids and the same code, photo and category name', async () => {
  const device = await TestDevice.createWithShop();
  const photoHash = await device.dispatch(keepPhoto('photo'));
  const item = await device.addItem({ code: '007', photoHash, categoryId: (await addCategory(device, 'Bath')).id });

  const { list } = await device.dispatch(duplicateList(device.listId, { name: 'Copy' }));

  const copy = (await device.readRecords('Item')).find(({ id }) => id !== item.id);
  const category = await device.readRecord('Category', copy.categoryId);
  assert.deepEqual([copy.listId, copy.code, copy.photoHash], [list.id, '007', photoHash]);
  assert.deepEqual([category.listId, category.name], [list.id, 'Bath']);
});

test('a duplicate with a price shift leaves the source prices unchanged', async () => {
  const device = await TestDevice.createWithShop();
  await device.addItem({ sellPrice: 2000 });
  await device.dispatch(
    duplicateList(device.listId, { name: 'Wholesale' }, { direction: -1, by: 'percent', size: 10 }),
  );
  assert.deepEqual(await device.readSortedValues('Item', 'sellPrice'), [1800, 2000]);
});

test('deleting a list deletes its items and categories', async () => {
  const device = await TestDevice.createWithShop();
  await device.addItem({ categoryId: (await addCategory(device, 'Bath')).id });
  await device.dispatch(deleteList(device.listId));
  for (const type of ['PriceList', 'Category', 'Item']) assert.deepEqual(await device.readRecords(type), []);
});

test('undo restores a deleted list with its items', async () => {
  const device = await TestDevice.createWithShop();
  await device.addItem();
  const { changes } = await device.dispatch(deleteList(device.listId));
  await device.dispatch(undoChanges(changes));
  const [list] = selectLists(device.getState());
  assert.deepEqual([list.name, list.itemCount], ['Retail', 1]);
});

test('rejects a duplicate category name in any case', async () => {
  const device = await TestDevice.createWithShop();
  await addCategory(device, 'Bath');
  await assert.rejects(addCategory(device, 'BATH'), { code: 'errors.categoryExists' });
});

test('deleting a category keeps its items', async () => {
  const device = await TestDevice.createWithShop();
  const category = await addCategory(device, 'Bath');
  await device.addItem({ categoryId: category.id });
  await device.dispatch(deleteCategory(category.id));
  assert.deepEqual(await device.readSortedValues('Item', 'categoryId'), [null]);
});

test('photo cleanup deletes only unreferenced files', async () => {
  const device = await TestDevice.createWithShop();
  const usedHash = await device.dispatch(keepPhoto('used'));
  const unusedHash = await device.dispatch(keepPhoto('unused'));
  await device.addItem({ photoHash: usedHash });
  device.time += 2 * 86_400_000;

  await device.dispatch(sweepPhotos());

  assert.notEqual(await device.services.photoFiles.read(usedHash), null);
  assert.equal(await device.services.photoFiles.read(unusedHash), null);
});
