// Above this many look-alikes, trying every row against every item would cost more than it is worth.
const LARGEST_SEARCH = 20;

export function groupBy(elements, keyOf) {
  const groups = new Map();
  for (const element of elements) {
    const key = keyOf(element);
    if (groups.has(key)) groups.get(key).push(element);
    else groups.set(key, [element]);
  }
  return groups;
}

/** A maximum matching by augmenting paths: a row may take another's item if that row fits a second one. */
function pairBySearch(entries, items, leavesUnchanged, pairs) {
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
}

/**
 * Among rows and items of one name and measure, pairs those that agree wholly, and then those that agree in price,
 * as a map from item to entry.
 * A file with repeated rows then changes nothing the second time, in whatever order the list holds its items.
 */
export function pairLookAlikes(entries, items, { entryContent, itemContent, leavesUnchanged }) {
  const pairs = new Map();
  const twins = groupBy(items, itemContent);
  const unpaired = [];
  for (const entry of entries) {
    const twin = twins.get(entryContent(entry))?.pop();
    if (twin) pairs.set(twin, entry);
    else unpaired.push(entry);
  }

  // Items that hold more than the file says have no twin, but a row that leaves one unchanged has its price.
  const itemsByPrice = groupBy(
    items.filter((item) => !pairs.has(item)),
    ({ sellPrice }) => sellPrice,
  );
  for (const [price, group] of groupBy(unpaired, ({ fields, offer }) => offer?.priceBefore ?? fields.sellPrice)) {
    const samePrice = itemsByPrice.get(price) ?? [];
    if (samePrice.length <= LARGEST_SEARCH) pairBySearch(group, samePrice, leavesUnchanged, pairs);
    const seated = new Set(samePrice.map((item) => pairs.get(item)));
    const left = samePrice.filter((item) => !pairs.has(item));
    const waiting = group.filter((entry) => !seated.has(entry));
    waiting.slice(0, left.length).forEach((entry, position) => pairs.set(left[position], entry));
  }
  return pairs;
}
