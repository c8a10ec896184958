import Big from 'big.js';
import { roundMinor } from './money.js';
import { joinLabels } from './text.js';

export const UNITS = ['pc', 'kg', 'g', 'l', 'ml', 'm', 'dozen', 'box', 'pack', 'service'];
export const WEIGHT_UNITS = ['g', 'kg', 'ml', 'l'];

const MASS = { small: 'g', large: 'kg' };
const VOLUME = { small: 'ml', large: 'l' };
const SCALES = new Map(Object.entries({ g: MASS, kg: MASS, ml: VOLUME, l: VOLUME }));

/** `{small, large}` for g, kg, ml and l, where a large is a thousand smalls. Undefined for any other unit. */
export const scaleOf = (unit) => SCALES.get(unit);

export const isOwnUnit = (unit) => !UNITS.includes(unit);

/** Whether the price buys all of "quantity per pack". With other units that quantity is only a label. */
export const holdsPieces = (unit) => unit === 'box' || unit === 'pack' || isOwnUnit(unit);

/** One piece's content as `{amount, scale}`, the amount a Big in g or ml. */
export function contentOf({ unit, weight, weightUnit }) {
  if (!weight || unit === 'service') return null;
  const scale = scaleOf(weightUnit) ?? MASS;
  return { amount: weightUnit === scale.large ? Big(weight).times(1000) : Big(weight), scale };
}

export function piecesPerUnit({ unit, packQty }) {
  if (unit === 'dozen') return 12;
  return (holdsPieces(unit) && packQty) || 1;
}

function describeContent({ amount, scale }, words) {
  return amount.gte(1000)
    ? words.quantity(amount.times('0.001').toNumber(), scale.large)
    : words.quantity(amount.toNumber(), scale.small);
}

/** The description line, such as "XL · 12 × 200 ml". `words` gives `quantity(number, unit)` and `perPack(number)`. */
export function describeMeasure(item, words) {
  const content = contentOf(item);
  const weight = content && describeContent(content, words);
  const packQty = item.unit === 'service' ? null : item.packQty;
  const parts =
    packQty && holdsPieces(item.unit)
      ? [weight ? `${packQty} × ${weight}` : words.quantity(packQty, 'pc')]
      : [weight, packQty && words.perPack(packQty)];
  return joinLabels(item.size, ...parts);
}

/** What `priceMinor` comes to per piece and per kg or litre, as `[{priceMinor, unit}]`. */
export function comparisonPrices(item, priceMinor) {
  if (item.unit === 'service' || item.unit === 'm' || scaleOf(item.unit)) return [];
  const pieces = piecesPerUnit(item);
  const content = contentOf(item);
  const comparisons = [];
  if (pieces !== 1) comparisons.push({ priceMinor: roundMinor(Big(priceMinor).div(pieces)), unit: 'pc' });
  if (content) {
    const perLarge = Big(priceMinor).times(1000).div(content.amount.times(pieces));
    comparisons.push({ priceMinor: roundMinor(perLarge), unit: content.scale.large });
  }
  return comparisons;
}
