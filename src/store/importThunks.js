import { BLANK_ITEM } from '@rateleaf/core/records.js';
import { findRecords } from '../database/records.js';
import { ensureCategories } from './categoryThunks.js';
import { commit } from './commit.js';
import { addList } from './listThunks.js';

/** Carries out a `planImport` in one transaction: in the list `listId`, or in a new one called `listName`. */
export const applyImport = (plan, { listId: existingId, listName }, onProgress) =>
  commit(async (writer) => {
    const { sql, save, newId } = writer;
    const listId = existingId ?? (await addList(writer, { name: listName })).id;
    const categoryIdOf = await ensureCategories(
      writer,
      listId,
      plan.newCategories.map((name) => ({ name })),
    );
    // Sync may have changed an item while the preview was open.
    const stored = await findRecords(
      sql,
      'Item',
      plan.changed.map(({ item }) => item.id),
    );
    const current = new Map(stored.map((item) => [item.id, item]));

    const place = (base, { fields, category }) => ({
      ...base,
      ...fields,
      ...(category && { categoryId: categoryIdOf(category) }),
    });
    const items = [
      ...plan.added.map((row) => place({ ...BLANK_ITEM, id: newId(), listId }, row)),
      ...plan.changed.map((row) => place(current.get(row.item.id) ?? row.item, row)),
    ];
    await save('Item', items, onProgress);
    return { listId };
  });
