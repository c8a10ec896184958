import { positionAfter } from '@rateleaf/core/ordering.js';
import { colourForPosition } from '@rateleaf/core/records.js';
import { RuleError } from '@rateleaf/core/RuleError.js';
import { foldText } from '@rateleaf/core/text.js';
import { categoriesOfList, itemsOfCategory } from '../database/catalogueQueries.js';
import { commit } from './commit.js';

/** Makes those of `wanted` (`[{name, colour?}]`) that the list lacks. Gives a function from a name to its id. */
export async function ensureCategories({ sql, save, newId }, listId, wanted) {
  const existing = await categoriesOfList(sql, listId);
  const idsByName = new Map(existing.map(({ id, name }) => [foldText(name), id]));
  const firstPosition = positionAfter(existing);
  const added = [];
  for (const { name, colour } of wanted) {
    if (idsByName.has(foldText(name))) continue;
    const sortOrder = firstPosition + added.length;
    added.push({ id: newId(), listId, name, colour: colour ?? colourForPosition(sortOrder), sortOrder });
    idsByName.set(foldText(name), added.at(-1).id);
  }
  await save('Category', added);
  return (name) => (name ? idsByName.get(foldText(name)) : null) ?? null;
}

/** `original` is the category as its editor opened it, or just `{listId}` for a new one. */
export const saveCategory = (original, changed) =>
  commit(async ({ sql, save, newId }) => {
    const siblings = await categoriesOfList(sql, original.listId);
    const namesake =
      changed.name && siblings.find(({ id, name }) => id !== original.id && foldText(name) === foldText(changed.name));
    if (namesake) throw new RuleError('errors.categoryExists', { field: 'name', name: namesake.name });
    const current = siblings.find(({ id }) => id === original.id) ?? {
      id: newId(),
      sortOrder: positionAfter(siblings),
      ...original,
    };
    const [category] = await save('Category', [{ ...current, ...changed }]);
    return { category };
  });

export const reorderCategories = (listId, orderedIds) =>
  commit(async ({ sql, save }) => {
    const positions = new Map(orderedIds.map((id, position) => [id, position]));
    const moved = (await categoriesOfList(sql, listId))
      .filter(({ id, sortOrder }) => positions.has(id) && positions.get(id) !== sortOrder)
      .map((category) => ({ ...category, sortOrder: positions.get(category.id) }));
    await save('Category', moved);
  });

export const deleteCategory = (id) =>
  commit(async ({ sql, save, remove }) => {
    await save(
      'Item',
      (await itemsOfCategory(sql, id)).map((item) => ({ ...item, categoryId: null })),
    );
    await remove('Category', [{ id }]);
  });
