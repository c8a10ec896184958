/** Computes once for each object. Records are never changed in place, so a result holds as long as its object lives. */
export function rememberFor(compute) {
  const results = new WeakMap();
  return (object) => {
    let result = results.get(object);
    if (result === undefined) results.set(object, (result = compute(object)));
    return result;
  };
}
