import {
  collectFields,
  moneyText,
  numberReader,
  numberText,
  readMoney,
  readPercent,
  readQuantity,
  readStock,
  readText,
  refuse,
} from './fields.js';
import { LIMITS } from './limits.js';
import { isDiscountAbovePrice, NO_OFFER } from './pricing.js';

const asGiven = (fields) => Object.fromEntries(Object.entries(fields).map(([field, value]) => [field, { value }]));
const NO_GOODS = asGiven({ weight: null, weightUnit: null, packQty: null, stock: null, mrp: null });

export const readMargin = numberReader({ decimals: 3, min: -1e6, max: 99.999, outOfRange: 'errors.marginRange' });
export const readMarkup = numberReader({ decimals: 3, min: -100, max: 1e6, outOfRange: 'errors.markupRange' });

/** An item as the text of its editor's fields, in the order in which they are filled. */
export function itemToForm(item, typing) {
  const discountType = item.discountType ?? 'none';
  const discountText = discountType === 'amount' ? moneyText : numberText;
  return {
    name: item.name ?? '',
    sellPrice: moneyText(item.sellPrice, typing),
    costPrice: moneyText(item.costPrice, typing),
    mrp: moneyText(item.mrp, typing),
    unit: item.unit,
    weight: numberText(item.weight, typing),
    weightUnit: item.weightUnit ?? 'g',
    packQty: numberText(item.packQty, typing),
    size: item.size ?? '',
    discountType,
    discountValue: discountText(item.discountValue || null, typing),
    offerStart: item.offerStart ?? null,
    offerEnd: item.offerEnd ?? null,
    code: item.code ?? '',
    stock: numberText(item.stock, typing),
    description: item.description ?? '',
    categoryId: item.categoryId ?? null,
    colour: item.colour ?? null,
    photoHash: item.photoHash ?? null,
  };
}

function offerResults({ discountType, discountValue, offerStart, offerEnd }, typing, sellPrice = Infinity) {
  if (discountType === 'none') return asGiven(NO_OFFER);
  const discount = (discountType === 'percent' ? readPercent : readMoney)(discountValue, { ...typing, required: true });
  return {
    ...asGiven({ discountType, offerStart }),
    discountValue: isDiscountAbovePrice({ discountType, discountValue: discount.value, sellPrice })
      ? refuse('errors.offerAbovePrice')
      : discount,
    offerEnd: offerStart && offerEnd && offerEnd < offerStart ? refuse('errors.offerEndsEarly') : { value: offerEnd },
  };
}

export const readOfferForm = (form, typing) => collectFields(offerResults(form, typing));

function goodsResults(form, typing) {
  const weight = readQuantity(form.weight, typing);
  return {
    weight,
    weightUnit: { value: weight.value ? form.weightUnit : null },
    packQty: readQuantity(form.packQty, typing),
    stock: readStock(form.stock, typing),
    mrp: readMoney(form.mrp, typing),
  };
}

export function readItemForm(form, typing) {
  const { unit, categoryId, colour, photoHash } = form;
  const sellPrice = readMoney(form.sellPrice, { ...typing, required: true });
  return collectFields({
    name: readText(form.name, { required: true }),
    sellPrice,
    costPrice: readMoney(form.costPrice, typing),
    size: readText(form.size),
    code: readText(form.code, { limit: LIMITS.codeLength }),
    description: readText(form.description, { limit: LIMITS.noteLength }),
    ...asGiven({ unit, categoryId, colour, photoHash }),
    ...(unit === 'service' ? NO_GOODS : goodsResults(form, typing)),
    ...offerResults(form, typing, sellPrice.value),
  });
}

/** What "Add another size" starts from. An amount off belongs to the old price, so only a percent offer carries over. */
export function anotherSizeOf(item) {
  const { name, description, categoryId, colour, photoHash, unit, weightUnit, stock } = item;
  const { discountType, discountValue, offerStart, offerEnd } = item.discountType === 'percent' ? item : NO_OFFER;
  return {
    name,
    description,
    categoryId,
    colour,
    photoHash,
    unit,
    weightUnit,
    stock,
    discountType,
    discountValue,
    offerStart,
    offerEnd,
  };
}
