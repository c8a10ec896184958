import { positionAfter } from '@rateleaf/core/ordering.js';
import { copyOf } from '@rateleaf/core/records.js';
import { priceConcern, shiftPrice } from '@rateleaf/core/repricing.js';
import { RuleError } from '@rateleaf/core/RuleError.js';
import { categoriesOfList, itemsOfList } from '../database/catalogueQueries.js';
import { findRecord, selectRecords } from '../database/records.js';
import { commit } from './commit.js';

export async function addList({ sql, save, newId, now }, fields) {
  const sortOrder = positionAfter(await selectRecords(sql, 'PriceList'));
  const [list] = await save('PriceList', [{ id: newId(), note: null, ...fields, sortOrder, createdAt: now }]);
  return list;
}

export const createList = (fields) => commit(async (writer) => ({ list: await addList(writer, fields) }));

/** Naming a recovered list brings its record back. */
export const changeList = (id, changed) =>
  commit(async ({ sql, save }) => {
    await save('PriceList', [{ id, updatedAt: 0, ...(await findRecord(sql, 'PriceList', id)), ...changed }]);
  });

function shifted(item, shift) {
  const discountValue = item.discountType === 'amount' ? shiftPrice(item.discountValue, shift) : item.discountValue;
  const moved = { ...item, sellPrice: shiftPrice(item.sellPrice, shift), discountValue };
  if (priceConcern(moved, moved.sellPrice)?.blocks)
    throw new RuleError('errors.shiftOutOfRange', { field: 'size', name: item.name });
  return moved;
}

/** `shift`, if given, moves every selling price by a percent: see `shiftPrice`. */
export const duplicateList = (sourceId, fields, shift) =>
  commit(async (writer) => {
    const { sql, save, newId } = writer;
    const list = await addList(writer, fields);
    const categories = await categoriesOfList(sql, sourceId);
    const newIds = new Map(categories.map((category) => [category.id, newId()]));
    await save(
      'Category',
      categories.map((category) => copyOf(category, { id: newIds.get(category.id), listId: list.id })),
    );
    const copyItem = (item) =>
      copyOf(shift ? shifted(item, shift) : item, {
        id: newId(),
        listId: list.id,
        categoryId: newIds.get(item.categoryId) ?? null,
      });
    await save('Item', (await itemsOfList(sql, sourceId)).map(copyItem));
    return { list };
  });

// The list goes last, so that another phone never sees its items without it.
export const deleteList = (id) =>
  commit(async ({ sql, remove }) => {
    await remove('Item', await itemsOfList(sql, id));
    await remove('Category', await categoriesOfList(sql, id));
    await remove('PriceList', [{ id }]);
  });
