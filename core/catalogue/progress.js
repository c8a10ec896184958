const STEPS_BETWEEN_REPORTS = 1000;

/** Visits each element, and now and then yields how far it is, as a fraction between `from` and `to`. */
export function* visitWithProgress(elements, [from, to], visit) {
  for (let index = 0; index < elements.length; index += 1) {
    if (index % STEPS_BETWEEN_REPORTS === 0) yield from + ((to - from) * index) / elements.length;
    visit(elements[index], index);
  }
}

/** Runs a generator to its end without pausing, and gives its result. */
export function finish(steps) {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
