import { groupBy } from '../groupBy.js';

// Above this many look-alikes, trying every row against every item would cost more than it is worth.
const LARGEST_SEARCH = 20;

const ALL_TOGETHER = [() => null, () => null];
const BY_PRICE = [({ fields, offer }) => offer?.priceBefore ?? fields.sellPrice, ({ sellPrice }) => sellPrice];

const pairInOrder = (entries, items) =>
  entries.slice(0, items.length).map((entry, position) => [items[position], entry]);

/** A maximum matching by augmenting paths: a row may take another's item if that row fits a second one. */
function pairBySearch(entries, items, { leavesUnchanged }) {
  const pairs = new Map();
  if (items.length > LARGEST_SEARCH) return pairs;
  const fitting = new Map(entries.map((entry) => [entry, items.filter((item) => leavesUnchanged(item, entry))]));
  const seat = (entry, tried) =>
    fitting.get(entry).some((item) => {
      if (tried.has(item)) return false;
      tried.add(item);
      if (pairs.has(item) && !seat(pairs.get(item), tried)) return false;
      pairs.set(item, entry);
      return true;
    });
  entries.forEach((entry) => seat(entry, new Set()));
  return pairs;
}

/**
 * Among rows and items of one name and measure, pairs those that agree wholly, and then those that agree in price,
 * as a map from item to entry. A file with repeated rows then changes nothing the second time, in whatever order the
 * list holds its items.
 */
export function pairLookAlikes(entries, items, comparison) {
  const pairs = new Map();

  function pairRest([entryKey, itemKey], pair) {
    const paired = new Set(pairs.values());
    const itemGroups = groupBy(
      items.filter((item) => !pairs.has(item)),
      itemKey,
    );
    const waiting = entries.filter((entry) => !paired.has(entry));
    for (const [key, group] of groupBy(waiting, entryKey)) {
      for (const [item, entry] of pair(group, itemGroups.get(key) ?? [], comparison)) pairs.set(item, entry);
    }
  }

  pairRest(ALL_TOGETHER, pairBySearch);
  // Too many to search at once are split by content, and what is left by price.
  pairRest([comparison.entryContent, comparison.itemContent], pairInOrder);
  pairRest(BY_PRICE, pairBySearch);
  pairRest(BY_PRICE, pairInOrder);
  return pairs;
}
