import Big from 'big.js';
import { numberReader } from './fields.js';
import { LIMITS } from './limits.js';
import { roundToStep } from './money.js';
import { finalPrice, isDiscountAbovePrice, sellsAboveMrp } from './pricing.js';

/** In minor units; 1 leaves the price unrounded. */
export const ROUNDING_STEPS = [1, 50, 100, 500, 1000];

export const readPercentChange = numberReader({ decimals: 3, min: 0, max: 1000, outOfRange: 'errors.changeRange' });

/** `direction` is 1 or -1. `size` is a percent, or minor units when `by` is 'amount'. Rounding never makes an item free. */
export function shiftPrice(price, { direction, by, size, step = 1 }) {
  const change = by === 'percent' ? Big(price).times(size).div(100) : Big(size);
  const exact = change.times(direction).plus(price);
  if (exact.lte(0)) return roundToStep(exact, 1);
  return Math.max(roundToStep(exact, step), step);
}

/** What is wrong with selling `item` at `sellPrice`, as `{code, blocks}`, or null. */
export function priceConcern(item, sellPrice, today) {
  if (sellPrice < 0 || sellPrice > LIMITS.priceMinor) return { code: 'errors.priceRange', blocks: true };
  const repriced = { ...item, sellPrice };
  if (isDiscountAbovePrice(repriced)) return { code: 'reprice.belowOffer', blocks: true };
  if (finalPrice(repriced, today) < item.costPrice) return { code: 'reprice.belowCost', blocks: false };
  return sellsAboveMrp(repriced) ? { code: 'reprice.aboveMrp', blocks: false } : null;
}
