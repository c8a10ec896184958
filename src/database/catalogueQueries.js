import { codeKey } from '@rateleaf/core/codes.js';
import { bySortOrder } from '@rateleaf/core/ordering.js';
import { parseRows, selectRecords } from './records.js';

const ITEMS_PER_READ = 500;

/** `{[listId]: {itemCount, changedAt}}` */
export async function listTallies(sql) {
  const rows = await sql.all(
    'SELECT list_id AS id, item_count AS itemCount, changed_at AS changedAt FROM list_tallies',
  );
  return Object.fromEntries(rows.map(({ id, ...tally }) => [id, tally]));
}

export const categoriesOfList = async (sql, listId) =>
  (await selectRecords(sql, 'Category', 'WHERE list_id = ?', listId)).sort(bySortOrder);

/** In name order. They are read in pieces, each given to `onPiece`, so that no single step holds up the screen. */
export async function itemsOfList(sql, listId, onPiece) {
  const pieces = [];
  let last = { sortKey: '', id: '' };
  while (last) {
    const rows = await sql.all(
      'SELECT id, sort_key AS sortKey, data FROM items WHERE list_id = ? AND (sort_key, id) > (?, ?) ORDER BY sort_key, id LIMIT ?',
      listId,
      last.sortKey,
      last.id,
      ITEMS_PER_READ,
    );
    pieces.push(parseRows(rows));
    onPiece?.(pieces.at(-1));
    last = rows[ITEMS_PER_READ - 1];
  }
  return pieces.flat();
}

/** The `count` items at the top of a list's screen. */
export async function leadingItems(sql, listId, count) {
  const filled = 'WHERE list_id = ? AND EXISTS (SELECT 1 FROM items WHERE category_id = categories.id)';
  const categories = (await selectRecords(sql, 'Category', filled, listId)).sort(bySortOrder);
  const items = [];
  for (const categoryId of [...categories.map(({ id }) => id), null]) {
    // The plus keeps SQLite on the category's index.
    const clause = 'WHERE category_id IS ? AND +list_id = ? ORDER BY sort_key, id LIMIT ?';
    items.push(...(await selectRecords(sql, 'Item', clause, categoryId, listId, count - items.length)));
    if (items.length === count) break;
  }
  return items;
}

export const itemsOfCategory = (sql, categoryId) => selectRecords(sql, 'Item', 'WHERE category_id = ?', categoryId);

/** From every list. */
export const itemsWithCode = (sql, code) => selectRecords(sql, 'Item', 'WHERE code_key = ?', codeKey(code));

/** The keys of the codes that at least `times` items of the list carry. */
export async function codeKeysOfList(sql, listId, times = 1) {
  const rows = await sql.all(
    'SELECT code_key AS key FROM items WHERE code_key IS NOT NULL AND +list_id = ? GROUP BY code_key HAVING count(*) >= ?',
    listId,
    times,
  );
  return new Set(rows.map((row) => row.key));
}

export const ownUnits = async (sql) =>
  (await sql.all('SELECT DISTINCT own_unit AS unit FROM items WHERE own_unit IS NOT NULL')).map((row) => row.unit);
