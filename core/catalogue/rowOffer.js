import { NO_OFFER } from '../pricing.js';
import { readMoneyCell, readPercentCell } from './cellValues.js';
import { readDayCell } from './dayCell.js';

const OFFER_CELLS = Object.entries({
  priceBeforeOffer: readMoneyCell,
  offerPercent: readPercentCell,
  offerAmount: readMoneyCell,
  offerStart: readDayCell,
  offerEnd: readDayCell,
});

function offerFault(values) {
  const { priceBeforeOffer, offerPercent, offerAmount, offerStart, offerEnd } = values;
  // Half an offer is worse than none: without its end date it would run for ever.
  if (Object.values(values).includes(undefined)) return 'offerIncomplete';
  if (offerPercent && offerAmount) return 'offerTwice';
  if (offerStart > offerEnd) return 'offerDates';
  return (offerStart || offerEnd) && !(priceBeforeOffer || offerPercent || offerAmount) ? 'offerIncomplete' : null;
}

/** The offer that a row states, as `{priceBefore, terms}` with the terms in an item's fields, or null. */
export function readOffer(reader) {
  const filled = OFFER_CELLS.filter(([field]) => reader.has(field));
  const values = Object.fromEntries(filled.map(([field, readCell]) => [field, reader.read(field, readCell)]));
  const fault = offerFault(values);
  if (fault) reader.remark(fault);

  const { priceBeforeOffer, offerPercent, offerAmount, offerStart = null, offerEnd = null } = values;
  if (fault || !(priceBeforeOffer || offerPercent || offerAmount)) return null;
  const terms = { ...NO_OFFER, offerStart, offerEnd };
  if (offerPercent) Object.assign(terms, { discountType: 'percent', discountValue: offerPercent });
  if (offerAmount) Object.assign(terms, { discountType: 'amount', discountValue: offerAmount });
  return { priceBefore: priceBeforeOffer, terms };
}
