import Big from 'big.js';
import { LIMITS } from './limits.js';
import { percentOf, roundMinor, roundToStep } from './money.js';
import { RuleError } from './RuleError.js';

const WHOLE_UNIT = 100;

function insist(holds, code, details) {
  if (!holds) throw new RuleError(code, details);
}

export function lineTotal({ qty, priceMinor }) {
  insist(qty > 0 && qty <= LIMITS.quantity, 'errors.quantityRange', { field: 'qty' });
  const isPrice = Number.isInteger(priceMinor) && priceMinor >= 0 && priceMinor <= LIMITS.priceMinor;
  insist(isPrice, 'errors.priceRange', { field: 'priceMinor' });
  return roundMinor(Big(qty).times(priceMinor));
}

/**
 * The bill from top to bottom, in minor units. `discountPercent`, when given, replaces `discountMinor`.
 * Throws a RuleError rather than give a figure for an invoice that could not be issued.
 */
export function invoiceTotals({ lines, discountMinor, discountPercent, taxPercent, roundOff }) {
  insist(lines.length <= LIMITS.invoiceLines, 'errors.tooManyLines', { field: 'lines', limit: LIMITS.invoiceLines });
  const lineTotals = lines.map(lineTotal);
  const subtotal = lineTotals.reduce((sum, amount) => sum + amount, 0);
  insist(subtotal <= LIMITS.invoiceTotalMinor, 'errors.totalTooLarge', { field: 'lines' });

  const discount = discountPercent == null ? (discountMinor ?? 0) : percentOf(subtotal, discountPercent);
  insist(Number.isInteger(discount) && discount >= 0, 'errors.priceRange', { field: 'discount' });
  insist(discount <= subtotal, 'errors.discountAboveSubtotal', { field: 'discount' });

  const rate = taxPercent ?? 0;
  insist(rate >= 0 && rate <= 100, 'errors.percentRange', { field: 'taxPercent' });
  const tax = percentOf(subtotal - discount, rate);

  const exact = subtotal - discount + tax;
  const total = roundOff ? roundToStep(exact, WHOLE_UNIT) : exact;
  insist(total <= LIMITS.invoiceTotalMinor, 'errors.totalTooLarge', { field: 'lines' });
  return { lineTotals, subtotal, discount, tax, rounding: total - exact, total };
}
