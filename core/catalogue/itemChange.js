import { changedFields } from '../fields.js';
import { LIMITS } from '../limits.js';
import { plainAmount } from '../money.js';
import { finalPrice } from '../pricing.js';
import { BLANK_ITEM } from '../records.js';
import { fitsLength, foldText } from '../text.js';
import { shorten } from './cellValues.js';
import { measureKey, unitKey } from './measureKey.js';
import { rowRemark } from './problems.js';
import { settlePrice } from './settlePrice.js';

/** A shortened name is kept whole above the item's own description, which is never cut to make room. */
function descriptionWithWholeName({ fields, wholeName }, { description }) {
  if (fields.name === wholeName || fields.description) return {};
  const opening = shorten(wholeName, LIMITS.noteLength);
  if (description?.includes(opening)) return {};
  const joined = description ? `${opening}\n${description}` : opening;
  return fitsLength(joined, LIMITS.noteLength) ? { description: joined } : {};
}

function applyEntry(entry, item, context) {
  const { sellPrice, ...stated } = entry.fields;
  const price = settlePrice(entry, item, context);
  const fields = Object.assign(stated, price.fields, descriptionWithWholeName(entry, item));
  if (!price.remark) return { fields, remarks: [] };
  const priceMinor = finalPrice({ ...item, ...fields }, context.today);
  return { fields, remarks: [rowRemark(entry.row, price.remark, { price: plainAmount(priceMinor), priceMinor })] };
}

const lacksPrice = ({ fields, offer }) => (fields.sellPrice ?? offer?.priceBefore) === undefined;

export const givesPrice = (entry) => !lacksPrice(entry) || entry.fields.mrp > 0;

/** Many files fill the selling price only where it is below the list price. */
function applyAtMrp(entry, item, context) {
  const priced = { ...entry, fields: { ...entry.fields, sellPrice: entry.fields.mrp } };
  const { fields, remarks } = applyEntry(priced, item, context);
  return { fields, remarks: [rowRemark(entry.row, 'priceFromMrp'), ...remarks] };
}

/** The item that a row makes, as `{fields, remarks}`. It lacks `name` or `sellPrice` where the row gives none. */
export function newItemFrom(entry, context) {
  const apply = lacksPrice(entry) && givesPrice(entry) ? applyAtMrp : applyEntry;
  const { fields, remarks } = apply(entry, BLANK_ITEM, context);
  fields.unit ??= entry.impliedUnit ?? BLANK_ITEM.unit;
  return { fields, remarks };
}

/** What a row changes in an item, as `{fields, remarks}`. Another way to write its unit or measure is no change. */
export function changeTo(item, entry, context) {
  const priceIsBlank = context.mappedFields.includes('sellPrice') && lacksPrice(entry);
  const followsMrp = priceIsBlank && givesPrice(entry) && item.sellPrice === item.mrp;
  const { fields: stated, remarks } = (followsMrp ? applyAtMrp : applyEntry)(entry, item, context);
  if (priceIsBlank && !followsMrp) remarks.push(rowRemark(entry.row, 'priceKept'));

  const fields = changedFields(item, stated);
  if (fields.unit) {
    const isSynonym = !context.isOwnExport && unitKey(fields.unit) === unitKey(item.unit);
    if (isSynonym || foldText(entry.writtenUnit) === foldText(item.unit)) delete fields.unit;
  }
  const restated = ['weight', 'weightUnit', 'packQty', !item.size && 'size'].filter((field) => field in fields);
  if (restated.length > 0 && measureKey(stated, context.measureFields) === measureKey(item, context.measureFields)) {
    restated.forEach((field) => delete fields[field]);
  }
  return { fields, remarks };
}
