import { codeKey } from '../codes.js';
import { groupBy } from '../groupBy.js';
import { foldText } from '../text.js';
import { givesPrice } from './itemChange.js';
import { measureKey, unitKey } from './measureKey.js';
import { pairLookAlikes } from './pairLookAlikes.js';
import { visitWithProgress } from './progress.js';

// Rows choose in this order, so that one which says less never takes the item of one which says more.
// A row with a new code waits, and then takes only an item that has none.
const PASSES = [true, false].flatMap((priced) =>
  [false, true].flatMap((coded) => [true, false].map((namesUnit) => ({ priced, coded, namesUnit }))),
);

const wholeMeasure = (item) => `${measureKey(item)}\n${unitKey(item.unit)}`;
const hasCode = ({ code }) => codeKey(code) !== null;

/**
 * Finds each row's item, by code or else by name and measure, yielding its progress up to `share`. No item gets two
 * rows. Returns `matches` from entry to item, `ambiguous` entries that fit items of several measures, and `namesakes`:
 * unmatched entries that differ from an item only in their code.
 */
export function* matchItems(rows, items, comparison, share) {
  const matches = new Map();
  const ambiguous = new Set();
  const free = new Set(items);
  const claim = (item, entry) => {
    matches.set(entry, item);
    free.delete(item);
  };
  const isWaiting = (entry) => entry.fields.name && !matches.has(entry) && !ambiguous.has(entry);

  const byCode = new Map(items.filter(hasCode).map((item) => [codeKey(item.code), item]));
  for (const entry of rows.entries) {
    const item = byCode.get(codeKey(entry.fields.code));
    if (item) claim(item, entry);
  }

  if (free.size === 0) return { matches, ambiguous, namesakes: new Set() };

  const unnamedByCode = [...free];
  const contested = new Set();

  function pairGroup(entries, fitting, mayTake) {
    const differ = fitting.length > 1 && new Set(fitting.map(wholeMeasure)).size > 1;
    const inDoubt = differ || fitting.some((item) => contested.has(item));
    if (entries.length > 1 || fitting.length > 1) claimLookAlikes(entries, fitting.filter(mayTake), inDoubt);
    const left = fitting.filter(mayTake);
    entries.filter(isWaiting).forEach((entry, position) => {
      if (inDoubt && left.length > 0) ambiguous.add(entry);
      else if (left[position]) claim(left[position], entry);
    });
    if (entries.some((entry) => ambiguous.has(entry))) left.forEach((item) => contested.add(item));
  }

  function claimLookAlikes(entries, candidates, onlyUnchanged) {
    for (const [item, entry] of pairLookAlikes(entries, candidates, comparison)) {
      if (!onlyUnchanged || comparison.leavesUnchanged(item, entry)) claim(item, entry);
    }
  }

  const nameAndMeasure = (item) => `${foldText(item.name)}\n${measureKey(item, rows.measureFields)}`;
  const withUnit = (item) => `${nameAndMeasure(item)}\n${unitKey(item.unit)}`;

  // Repeated rows may fall in different passes, so together they first take the items that they leave unchanged.
  const uncoded = rows.entries.filter((entry) => isWaiting(entry) && givesPrice(entry) && !hasCode(entry.fields));
  const repeated = [...groupBy(uncoded, ({ fields }) => nameAndMeasure(fields))].filter(
    ([, group]) => group.length > 1,
  );
  const lookAlikes = groupBy(repeated.length > 0 ? free : [], nameAndMeasure);
  yield* visitWithProgress(repeated, [0, 0], ([key, group]) => claimLookAlikes(group, lookAlikes.get(key) ?? [], true));

  for (const [position, { priced, coded, namesUnit }] of PASSES.entries()) {
    const belongs = (entry) =>
      givesPrice(entry) === priced && hasCode(entry.fields) === coded && Boolean(entry.fields.unit) === namesUnit;
    const entries = rows.entries.filter(isWaiting).filter(belongs);
    if (entries.length === 0) continue;
    const keyOf = namesUnit ? withUnit : nameAndMeasure;
    const fitting = groupBy(unnamedByCode, keyOf);
    const mayTake = (item) => free.has(item) && !(coded && hasCode(item));
    const span = [position, position + 1].map((step) => (share * step) / PASSES.length);
    yield span[0];
    yield* visitWithProgress([...groupBy(entries, ({ fields }) => keyOf(fields))], span, ([key, group]) => {
      if (fitting.has(key)) pairGroup(group, fitting.get(key), mayTake);
    });
  }

  const unmatched = rows.entries.filter(isWaiting).filter(({ fields }) => hasCode(fields));
  const leftOver = new Set(unmatched.length > 0 ? [...free].filter(hasCode).map(nameAndMeasure) : []);
  const namesakes = new Set(unmatched.filter(({ fields }) => leftOver.has(nameAndMeasure(fields))));
  return { matches, ambiguous, namesakes };
}
