import { codeKey } from '../codes.js';
import { foldText } from '../text.js';
import { MEASURE_FIELDS, measureKey, unitKey } from './measureKey.js';
import { groupBy, pairLookAlikes } from './pairLookAlikes.js';
import { visitWithProgress } from './progress.js';

/** A file without a size column can still name an item that has a size. */
function measureFieldsIn({ entries, mappedFields }) {
  if (mappedFields.includes('packSize')) return MEASURE_FIELDS;
  return MEASURE_FIELDS.filter((field) => mappedFields.includes(field) || entries.some(({ fields }) => fields[field]));
}

const hasCode = ({ code }) => codeKey(code) !== null;

/**
 * Finds each row's item, by code or else by name and measure, yielding its progress up to `share`. No item gets two
 * rows. Returns `matches` from entry to item, `ambiguous` entries that fit items of several measures, and `namesakes`:
 * unmatched entries that differ from an item only in their code.
 */
export function* matchItems(rows, items, comparison, share) {
  const matches = new Map();
  const ambiguous = new Set();
  const contested = new Set();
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

  function pairGroup(entries, candidates) {
    if (entries.length > 1 || candidates.length > 1)
      pairLookAlikes(entries, candidates, comparison).forEach((entry, item) => claim(item, entry));
    const waiting = entries.filter(isWaiting);
    const left = candidates.filter((item) => free.has(item));
    const wholeMeasure = (item) => `${measureKey(item)}\n${unitKey(item.unit)}`;
    const differ = candidates.length > 1 && new Set(candidates.map(wholeMeasure)).size > 1;
    if (waiting.length > 0 && (differ || left.some((item) => contested.has(item)))) {
      waiting.forEach((entry) => ambiguous.add(entry));
      left.forEach((item) => contested.add(item));
    } else {
      waiting.slice(0, left.length).forEach((entry, position) => claim(left[position], entry));
    }
  }

  const compared = measureFieldsIn(rows);
  const nameAndMeasure = (item) => `${foldText(item.name)}\n${measureKey(item, compared)}`;
  const withUnit = (item) => `${nameAndMeasure(item)}\n${unitKey(item.unit)}`;
  // A row with a new code never takes an item that has another, and a row that names a unit chooses first.
  const passes = [false, true].flatMap((coded) => [true, false].map((namesUnit) => ({ coded, namesUnit })));

  for (const [position, { coded, namesUnit }] of passes.entries()) {
    const belongs = ({ fields }) => hasCode(fields) === coded && Boolean(fields.unit) === namesUnit;
    const entries = free.size > 0 ? rows.entries.filter(isWaiting).filter(belongs) : [];
    if (entries.length === 0) continue;
    const keyOf = namesUnit ? withUnit : nameAndMeasure;
    const candidates = groupBy(
      [...free].filter((item) => !coded || !hasCode(item)),
      keyOf,
    );
    const span = [position, position + 1].map((step) => (share * step) / passes.length);
    yield span[0];
    yield* visitWithProgress([...groupBy(entries, ({ fields }) => keyOf(fields))], span, ([key, group]) => {
      if (candidates.has(key)) pairGroup(group, candidates.get(key));
    });
  }

  const unmatched = free.size > 0 ? rows.entries.filter(isWaiting).filter(({ fields }) => hasCode(fields)) : [];
  const leftOver = new Set(unmatched.length > 0 ? [...free].filter(hasCode).map(nameAndMeasure) : []);
  const namesakes = new Set(unmatched.filter(({ fields }) => leftOver.has(nameAndMeasure(fields))));
  return { matches, ambiguous, namesakes };
}
