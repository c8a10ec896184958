import { localDay } from '../days.js';
import { BLANK_ITEM } from '../records.js';
import { guessColumns } from './guessColumns.js';
import { openWorkbook } from './openWorkbook.js';
import { planImport } from './planImport.js';
import { finish } from './progress.js';
import { readRows } from './readRows.js';

/**
 * The items in an Excel or CSV file, read by our own guesses, each with its category's name. `layout` shows the
 * guesses, and `options` are those of `readRows`. Throws a RuleError for a file that cannot be imported.
 */
export function readCatalogue(bytes, { today = localDay(Date.now()), ...options } = {}) {
  const { sheets, suggestedSheet } = openWorkbook(bytes);
  const sheet = sheets[suggestedSheet];
  const layout = guessColumns(sheet, options);
  const plan = finish(planImport(finish(readRows(sheet, layout, options)), { today }));
  return {
    items: plan.added.map(({ fields, category }) => ({ ...BLANK_ITEM, ...fields, category })),
    categories: plan.newCategories,
    problems: plan.problems,
    layout,
  };
}
