import { contentOf, piecesPerUnit } from './measures.js';
import { finalPrice } from './pricing.js';
import { foldText } from './text.js';

// prettier-ignore
const NAMED_SIZES = [
  'xxs', 'xs', 'mini', 'quarter', 's', 'small', 'छोटा', 'half', 'हाफ', 'regular', 'm', 'medium', 'मध्यम',
  'full', 'फुल', 'l', 'large', 'बड़ा', 'xl', 'xxl', '2xl', 'xxxl', '3xl', '4xl', '5xl',
].map(foldText);

const padNumbers = (text) =>
  text.replace(/(\d+)(\.\d+)?/g, (_, whole, fraction = '') => whole.padStart(9, '0') + fraction);

function sizeKey(size) {
  const folded = foldText(size);
  const rank = NAMED_SIZES.indexOf(folded.split(' ')[0]);
  return padNumbers(rank < 0 ? folded : `${rank} ${folded}`);
}

function amountKey(item) {
  const amount = (contentOf(item)?.amount.toNumber() ?? 1) * piecesPerUnit(item);
  return padNumbers(amount.toFixed(3));
}

/** Items with one key are sizes of one product. */
export const productKey = (item) => foldText(item.name);

/** Plain text order of these keys is name order, with a product's sizes together and the smallest first. */
export const sortKey = (item) => [padNumbers(productKey(item)), amountKey(item), sizeKey(item.size ?? '')].join('\t');

export const compareKeys = (one, other) => (one < other ? -1 : Number(one > other));

export const bySortOrder = (one, other) =>
  (one.sortOrder ?? 0) - (other.sortOrder ?? 0) || compareKeys(one.id, other.id);

/** Splits items that are in name order into products, each an array of its sizes. */
export function groupSizes(items) {
  const products = [];
  let previousKey;
  for (const item of items) {
    const key = productKey(item);
    if (key === previousKey) products.at(-1).push(item);
    else products.push([item]);
    previousKey = key;
  }
  return products;
}

const SORT_FIGURES = {
  price: finalPrice,
  margin: ({ costPrice, sellPrice }) => (costPrice == null ? Infinity : (sellPrice - costPrice) / (sellPrice || 1)),
};

export const SORT_ORDERS = ['name', ...Object.keys(SORT_FIGURES)];

/** Reorders items that are in name order. A product's sizes stay together, placed by the lowest figure among them. */
export function sortItems(items, order, today) {
  const figureOf = SORT_FIGURES[order];
  if (!figureOf) return items;
  return groupSizes(items)
    .map((sizes) => ({
      sizes,
      lowest: sizes.reduce((lowest, item) => Math.min(lowest, figureOf(item, today)), Infinity),
    }))
    .sort((one, other) => compareKeys(one.lowest, other.lowest))
    .flatMap(({ sizes }) => sizes);
}

export const OTHER_SECTION = 'other';

/** `[{id, category, items}]` in the categories' order. Items whose category is unknown come last, with a null category. */
export function groupByCategory(items, categories) {
  const sections = new Map(categories.map((category) => [category.id, { id: category.id, category, items: [] }]));
  const other = { id: OTHER_SECTION, category: null, items: [] };
  for (const item of items) (sections.get(item.categoryId) ?? other).items.push(item);
  return [...sections.values(), other].filter((section) => section.items.length > 0);
}

export const positionAfter = (records) =>
  records.reduce((next, { sortOrder }) => Math.max(next, (sortOrder ?? 0) + 1), 0);
