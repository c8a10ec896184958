import { utils, write } from 'xlsx';
import { guessColumns } from '../../../core/catalogue/guessColumns.js';
import { openWorkbook } from '../../../core/catalogue/openWorkbook.js';
import { planImport } from '../../../core/catalogue/planImport.js';
import { finish } from '../../../core/catalogue/progress.js';
import { readRows } from '../../../core/catalogue/readRows.js';
import { BLANK_ITEM } from '../../../core/records.js';

export const TODAY = '2027-03-10';
export const EMPTY_LIST = { items: [], categories: [] };

export const csv = (...lines) => new TextEncoder().encode(lines.join('\n'));

export const formatted = (number, format) => ({ t: 'n', v: number, z: format });

export function workbookFile(rowsBySheet, { merges = [], bookType = 'xlsx', Workbook } = {}) {
  const workbook = utils.book_new();
  for (const [name, rows] of Object.entries(rowsBySheet)) {
    utils.book_append_sheet(workbook, { ...utils.aoa_to_sheet(rows), '!merges': merges.map(utils.decode_range) }, name);
  }
  return new Uint8Array(write({ ...workbook, Workbook }, { type: 'array', bookType }));
}

export const xlsx = (rows, options) => workbookFile({ Sheet1: rows }, options);

export const itemRecord = (id, fields) => ({
  ...BLANK_ITEM,
  id,
  listId: 'list',
  updatedAt: 1,
  deviceId: 'phone',
  ...fields,
});

export const listOf = (...items) => ({
  items: items.map((fields, index) => itemRecord(`item-${index}`, fields)),
  categories: [],
});

export function planFor(bytes, list = EMPTY_LIST, { today = TODAY, ...options } = {}) {
  const { sheets, suggestedSheet } = openWorkbook(bytes);
  const sheet = sheets[suggestedSheet];
  return finish(planImport(finish(readRows(sheet, guessColumns(sheet, options), options)), { ...list, today }));
}

export function applyPlan(list, plan) {
  const categories = [...list.categories];
  for (const name of plan.newCategories) categories.push({ id: `category-${categories.length}`, name });
  const written = ({ fields, category }) =>
    category ? { ...fields, categoryId: categories.find(({ name }) => name === category).id } : fields;
  const changes = new Map(plan.changed.map((change) => [change.item, written(change)]));
  const items = list.items.map((item) => ({ ...item, ...changes.get(item) }));
  for (const addition of plan.added) items.push(itemRecord(`item-${items.length}`, written(addition)));
  return { items, categories };
}

export const valuesOf = (items, ...fields) => items.map((item) => fields.map((field) => item[field]));

/** Each problem as "row cause", with "skipped" after it where the row is left out. */
export const causesOf = ({ problems }) =>
  problems.map(({ row, code, skipped }) => `${row} ${code.split('.').pop()}${skipped ? ' skipped' : ''}`);
