import Big from 'big.js';
import { percentOf, roundMinor } from './money.js';

export const NO_OFFER = Object.freeze({ discountType: 'none', discountValue: 0, offerStart: null, offerEnd: null });

/** 'none', 'upcoming', 'running' or 'ended'. Both offer dates are inclusive. */
export function offerState(item, today) {
  if (!item.discountValue || !item.discountType || item.discountType === 'none') return 'none';
  if (item.offerStart && today < item.offerStart) return 'upcoming';
  if (item.offerEnd && today > item.offerEnd) return 'ended';
  return 'running';
}

/** `discountValue` is a percent, or minor units when the discount is an amount. */
export function finalPrice(item, today) {
  if (offerState(item, today) !== 'running') return item.sellPrice;
  const { sellPrice, discountType, discountValue } = item;
  return sellPrice - (discountType === 'percent' ? percentOf(sellPrice, discountValue) : discountValue);
}

/** The price to strike through: the MRP, else the price before the offer. Null when neither is above the final price. */
export function earlierPrice(item, today) {
  const price = finalPrice(item, today);
  return [item.mrp, item.sellPrice].find((earlier) => earlier > price) ?? null;
}

export const isDiscountAbovePrice = ({ discountType, discountValue, sellPrice }) =>
  discountType === 'amount' && discountValue > sellPrice;

export const sellsAboveMrp = (item) => item.mrp > 0 && item.sellPrice > item.mrp;

const shareOf = (profit, base) =>
  base === 0 ? null : Big(profit).times(100).div(base).round(1, Big.roundHalfUp).toNumber() + 0;

/** Margin and markup are percents with one decimal. Each figure is null where it has no meaning. */
export function profitFigures(costPrice, sellPrice) {
  if (costPrice == null || sellPrice == null) return { profit: null, margin: null, markup: null };
  const profit = sellPrice - costPrice;
  return { profit, margin: shareOf(profit, sellPrice), markup: shareOf(profit, costPrice) };
}

export const priceForMargin = (costPrice, margin) => roundMinor(Big(costPrice).times(100).div(Big(100).minus(margin)));

export const priceForMarkup = (costPrice, markup) => roundMinor(Big(costPrice).times(Big(100).plus(markup)).div(100));
