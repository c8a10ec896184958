import { finalPrice, isDiscountAbovePrice, NO_OFFER, offerState } from '../pricing.js';

const withoutOffer = (price) => ({ fields: { sellPrice: price, ...NO_OFFER }, remark: 'offerRemoved' });

/** The row gives the price before the offer, so its price is the final one, and wins where the two disagree. */
function settleFinalPrice(price, { priceBefore, terms }, today) {
  const offered = { sellPrice: priceBefore, ...terms };
  // Without its dates, so that a file saved during an offer still agrees with itself afterwards.
  const priceInOffer = finalPrice({ ...offered, offerStart: null, offerEnd: null }, today);
  if (price === undefined) return isDiscountAbovePrice(offered) ? withoutOffer(priceBefore) : { fields: offered };
  if (price === priceInOffer) return { fields: offered };
  const adjusted = { ...offered, discountType: 'amount', discountValue: priceBefore - price };
  const canAdjust = price < priceBefore && offerState(adjusted, today) === 'running';
  return canAdjust ? { fields: adjusted, remark: 'offerAdjusted' } : withoutOffer(price);
}

function settleNewOffer(price, terms, item, today) {
  const isSameOffer = Object.keys(terms).every((field) => terms[field] === (item[field] ?? null));
  if (isSameOffer && price === finalPrice(item, today)) return { fields: {} };
  const offered = { sellPrice: price, ...terms };
  return isDiscountAbovePrice(offered) ? withoutOffer(price) : { fields: offered };
}

function settleAgainstItemsOffer(price, item, { today, isOwnExport }) {
  const isRunning = offerState(item, today) === 'running';
  if (isRunning && price === finalPrice(item, today)) return { fields: {} };
  const isNewFinalPrice = isRunning && isOwnExport && price !== item.sellPrice;
  if (isNewFinalPrice || isDiscountAbovePrice({ ...item, sellPrice: price })) return withoutOffer(price);
  return { fields: { sellPrice: price }, remark: isRunning ? 'offerKept' : undefined };
}

/**
 * The selling price and offer that a row gives an item, as `{fields, remark}`. `remark` names what became of the
 * offer where the row alone does not show it.
 */
export function settlePrice({ fields: { sellPrice: price }, offer }, item, context) {
  if (offer?.priceBefore !== undefined) return settleFinalPrice(price, offer, context.today);
  if (offer) return settleNewOffer(price ?? item.sellPrice, offer.terms, item, context.today);
  return price === undefined ? { fields: {} } : settleAgainstItemsOffer(price, item, context);
}
