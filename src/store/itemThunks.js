import { codeKey } from '@rateleaf/core/codes.js';
import { changedFields } from '@rateleaf/core/fields.js';
import { bySortOrder } from '@rateleaf/core/ordering.js';
import { isDiscountAbovePrice } from '@rateleaf/core/pricing.js';
import { copyOf } from '@rateleaf/core/records.js';
import { RuleError } from '@rateleaf/core/RuleError.js';
import { codeKeysOfList, itemsWithCode, ownUnits } from '../database/catalogueQueries.js';
import { findRecord, findRecords } from '../database/records.js';
import { ensureCategories } from './categoryThunks.js';
import { commit, lookUp } from './commit.js';

/** Saves `changed` onto the item as it is now. `original` stands in if the item is new, or was deleted meanwhile. */
export const saveItem = (original, changed) =>
  commit(async ({ sql, save, newId }) => {
    const current = original.id && (await findRecord(sql, 'Item', original.id));
    const edited = { id: newId(), ...(current || original), ...changed };
    if (edited.code && (!current || 'code' in changed)) {
      const other = (await itemsWithCode(sql, edited.code)).find(
        ({ id, listId }) => listId === edited.listId && id !== edited.id,
      );
      if (other) throw new RuleError('errors.duplicateCode', { field: 'code', name: other.name });
    }
    const [item] = await save('Item', [edited]);
    return { item };
  });

const changeItems = (ids, fieldsFor) =>
  commit(async ({ sql, save }) => {
    const edits = (await findRecords(sql, 'Item', ids)).flatMap((item) => {
      const changed = changedFields(item, fieldsFor(item));
      return Object.keys(changed).length > 0 ? [{ ...item, ...changed }] : [];
    });
    await save('Item', edits);
  });

export const moveToCategory = (ids, categoryId) => changeItems(ids, () => ({ categoryId }));

/** `prices` maps an item's id to its new selling price. */
export const repriceItems = (prices) => changeItems([...prices.keys()], (item) => ({ sellPrice: prices.get(item.id) }));

export const setOffer = (ids, offer) =>
  changeItems(ids, ({ name, sellPrice }) => {
    if (isDiscountAbovePrice({ ...offer, sellPrice })) {
      throw new RuleError('errors.offerAboveItem', { field: 'discountValue', name });
    }
    return offer;
  });

export const deleteItems = (ids) =>
  commit(async ({ sql, remove }) => {
    await remove('Item', await findRecords(sql, 'Item', ids));
  });

/** Copies or moves items, with their categories. One whose code the other list already has is left, and counted. */
export const sendToList = (ids, listId, { keepOriginals }) =>
  commit(async (writer) => {
    const { sql, save, newId } = writer;
    const chosen = await findRecords(sql, 'Item', ids);
    const takenCodes = await codeKeysOfList(sql, listId);
    const items = chosen.filter((item) => !takenCodes.has(codeKey(item.code)));
    const categories = await findRecords(sql, 'Category', [...new Set(items.map((item) => item.categoryId))]);
    const names = new Map(categories.map(({ id, name }) => [id, name]));
    const categoryIdOf = await ensureCategories(writer, listId, categories.sort(bySortOrder));
    const send = (item) => {
      const placed = { ...item, listId, categoryId: categoryIdOf(names.get(item.categoryId)) };
      return keepOriginals ? copyOf(placed, { id: newId() }) : placed;
    };
    await save('Item', items.map(send));
    return { sentCount: items.length, leftCount: chosen.length - items.length };
  });

export const lookUpCode = (code) => lookUp((sql) => itemsWithCode(sql, code));

/** Two phones can each give one code to a different item. Both are kept, and marked. */
export const lookUpRepeatedCodes = (listId) => lookUp((sql) => codeKeysOfList(sql, listId, 2));

export const lookUpOwnUnits = () => lookUp(ownUnits);
