/** Equivalent to `Map.groupBy`, which Hermes lacks. */
export function groupBy(elements, getKey) {
  const groups = new Map();
  for (const element of elements) {
    const key = getKey(element);
    if (groups.has(key)) groups.get(key).push(element);
    else groups.set(key, [element]);
  }
  return groups;
}
