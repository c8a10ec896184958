import { codeKey } from '../codes.js';
import { BLANK_ITEM } from '../records.js';
import { foldText } from '../text.js';
import { changeTo, newItemFrom } from './itemChange.js';
import { matchItems } from './matchItems.js';
import { measureFieldsIn, measureKey } from './measureKey.js';
import { rowRemark, skippedRow } from './problems.js';
import { visitWithProgress } from './progress.js';

const MATCHING_SHARE = 0.5;
const NEVER_IMPORTED = ['categoryId', 'photoHash', 'colour'];
const CONTENT_FIELDS = ['name', 'sellPrice', ...Object.keys(BLANK_ITEM)].filter(
  (field) => !NEVER_IMPORTED.includes(field),
);

const identityOf = ({ fields }) => [foldText(fields.name ?? ''), measureKey(fields), fields.unit].join('\n');

/** A code belongs to its first whole row. Another row is skipped if it is the same item, or else loses the code. */
function withUniqueCodes(entries, problems) {
  const isWhole = ({ fields }) => fields.name && fields.sellPrice !== undefined;
  const owners = new Map();
  for (const entry of [...entries.filter(isWhole), ...entries]) {
    const key = codeKey(entry.fields.code);
    if (key && !owners.has(key)) owners.set(key, entry);
  }
  return entries.flatMap((entry) => {
    const owner = owners.get(codeKey(entry.fields.code)) ?? entry;
    if (owner === entry) return [entry];
    const { code, ...fields } = entry.fields;
    const params = { value: code, otherRow: owner.row };
    if (fields.name && identityOf(entry) !== identityOf(owner)) {
      return [{ ...entry, fields, problems: [...entry.problems, rowRemark(entry.row, 'repeatedCode', params)] }];
    }
    problems.push(skippedRow(entry.row, 'repeatedItem', params));
    return [];
  });
}

function categoryBook(categories) {
  const keysById = new Map(categories.map(({ id, name }) => [id, foldText(name)]));
  const namesByKey = new Map(categories.map(({ name }) => [foldText(name), name]));
  const added = [];
  return {
    added,
    keyOf: (item) => keysById.get(item.categoryId) ?? null,
    /** The list's spelling of the name, or else the file's first. */
    enter(name) {
      const key = foldText(name);
      if (!namesByKey.has(key)) {
        namesByKey.set(key, name);
        added.push(name);
      }
      return namesByKey.get(key);
    },
  };
}

/**
 * What importing the result of `readRows` would do to a list, yielding its progress from 0 to 1. It writes nothing.
 * `added`, `changed`, `unchanged`, `skipped` and `headings` add up to `rowCount`.
 */
export function* planImport(rowsResult, { items = [], categories = [], today }) {
  const { mappedFields, isOwnExport, headings, rowCount } = rowsResult;
  const measureFields = measureFieldsIn(rowsResult);
  const context = { today, mappedFields, measureFields, isOwnExport };
  const isLive = ({ deleted }) => !deleted;
  const book = categoryBook(categories.filter(isLive));
  const problems = [...rowsResult.problems];
  const plan = { added: [], changed: [], unchanged: 0, newCategories: book.added, problems, headings, rowCount };

  const moves = (item, { category }) => category !== null && foldText(category) !== book.keyOf(item);
  const isEmpty = (fields) => Object.keys(fields).length === 0;
  const content = (item, categoryKey) =>
    JSON.stringify([categoryKey, ...CONTENT_FIELDS.map((field) => item[field] ?? BLANK_ITEM[field])]);
  const comparison = {
    itemContent: (item) => content(item, book.keyOf(item)),
    entryContent: (entry) => content(newItemFrom(entry, context).fields, entry.category && foldText(entry.category)),
    leavesUnchanged: (item, entry) => !moves(item, entry) && isEmpty(changeTo(item, entry, context).fields),
  };

  const entries = withUniqueCodes(rowsResult.entries, problems);
  const { matches, ambiguous, namesakes } = yield* matchItems(
    { entries, measureFields },
    items.filter(isLive),
    comparison,
    MATCHING_SHARE,
  );

  function planAddition(entry) {
    const { row, category } = entry;
    const { fields, remarks } = newItemFrom(entry, context);
    if (!fields.name)
      return [fields.code ? skippedRow(row, 'unknownCode', { value: fields.code }) : skippedRow(row, 'noName')];
    if (ambiguous.has(entry)) return [skippedRow(row, 'severalMatches', { name: fields.name })];
    if (fields.sellPrice === undefined) return [skippedRow(row, 'noPrice', { name: fields.name })];
    if (namesakes.has(entry)) remarks.push(rowRemark(row, 'otherCode', { name: fields.name }));
    plan.added.push({ row, fields, category: category && book.enter(category) });
    return [...entry.problems, ...remarks];
  }

  function planChange(entry, item) {
    const { row, category } = entry;
    const { fields, remarks } = changeTo(item, entry, context);
    if (moves(item, entry)) plan.changed.push({ row, item, fields, category: book.enter(category) });
    else if (isEmpty(fields)) plan.unchanged += 1;
    else plan.changed.push({ row, item, fields });
    return [...entry.problems, ...remarks];
  }

  yield* visitWithProgress(entries, [MATCHING_SHARE, 1], (entry) => {
    problems.push(...(matches.has(entry) ? planChange(entry, matches.get(entry)) : planAddition(entry)));
  });
  problems.sort((a, b) => a.row - b.row);
  return { ...plan, skipped: problems.filter(({ skipped }) => skipped).length };
}
