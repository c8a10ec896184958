// Readers for typed fields. Each returns `{value}`, which is null for a blank field, or `{error: {code, params}}`.
import Big from 'big.js';
import { LIMITS } from './limits.js';
import { plainAmount } from './money.js';
import { cleanText, fitsLength, storableText } from './text.js';
import { normaliseNumber } from './typedNumber.js';

export const refuse = (code, params = {}) => ({ error: { code, params } });

const blank = (required) => (required ? refuse('errors.required') : { value: null });

export function readText(text, { limit = LIMITS.nameLength, required = false } = {}) {
  const value = cleanText(text);
  if (value === null) return blank(required);
  return fitsLength(value, limit) ? { value } : refuse('errors.tooLong', { limit });
}

export function readEmail(text, { required = false } = {}) {
  const result = readText(text, { limit: LIMITS.emailLength, required });
  return !result.value || /^[^\s@,;<>]+@[^\s@,;<>]+\.[^\s@,;<>.]+$/.test(result.value)
    ? result
    : refuse('errors.email');
}

/** `min` and `max` are inclusive and apply after `scale`. */
export const numberReader =
  ({ decimals, min, max, scale = 1, outOfRange }) =>
  (text, { decimalSeparator = '.', required = false } = {}) => {
    if (cleanText(text) === null) return blank(required);
    const decimal = normaliseNumber(text, decimalSeparator);
    if (decimal === null) return refuse('errors.notANumber');
    const number = Big(decimal);
    if (!number.round(decimals).eq(number)) {
      return decimals ? refuse('errors.tooManyDecimals', { decimals }) : refuse('errors.wholeNumber');
    }
    const value = number.times(scale).toNumber() + 0;
    return value < min || value > max ? refuse(outOfRange) : { value };
  };

/** Gives minor units. */
export const readMoney = numberReader({
  decimals: 2,
  scale: 100,
  min: 0,
  max: LIMITS.priceMinor,
  outOfRange: 'errors.priceRange',
});

export const readQuantity = numberReader({
  decimals: 3,
  min: 0.001,
  max: LIMITS.quantity,
  outOfRange: 'errors.quantityRange',
});

export const readStock = numberReader({
  decimals: 3,
  min: -LIMITS.stock,
  max: LIMITS.stock,
  outOfRange: 'errors.stockRange',
});

export const readPercent = numberReader({ decimals: 3, min: 0, max: 100, outOfRange: 'errors.percentRange' });

/** Gathers a form's `{field: result}` into `{values, errors}`. A field with an error has the value null. */
export function collectFields(results) {
  const values = {};
  const errors = {};
  for (const [field, { value = null, error }] of Object.entries(results)) {
    values[field] = value;
    if (error) errors[field] = error;
  }
  return { values, errors };
}

/** What was typed into the fields that have errors, for a draft to keep. Null when there are none. */
export function unreadText(form, errors) {
  const fields = Object.keys(errors);
  return fields.length > 0 ? Object.fromEntries(fields.map((field) => [field, storableText(form[field])])) : null;
}

/** A number as a field's text, which the readers above turn back into the same number. */
export const numberText = (number, { decimalSeparator = '.' } = {}) =>
  String(number ?? '').replace('.', decimalSeparator);

export const moneyText = (minor, typing) => numberText(minor == null ? null : plainAmount(minor), typing);

const isSame = (one = null, other = null) =>
  one === other || (typeof one === 'object' && JSON.stringify(one) === JSON.stringify(other));

/** The fields of `after` that differ from `before`. Missing and null are the same. */
export const changedFields = (before, after) =>
  Object.fromEntries(Object.entries(after).filter(([field, value]) => !isSame(before[field], value)));
