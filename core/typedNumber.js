import { CURRENCY_CODES, currencySymbol } from './currencies.js';
import { toWesternDigits } from './text.js';

// A lone letter (K, L, R) is left out: "5 L" and "2k" are not five and two.
const CURRENCY_MARKS = new Set(
  [...CURRENCY_CODES, ...CURRENCY_CODES.map(currencySymbol), 'Re', 'NRs', 'US$', 'rupees', '₨', 'रु', 'रू', 'रुपये', 'रुपए']
    .filter((mark) => !/^([A-Z]|KM|Ft)$/.test(mark))
    .map((mark) => mark.toLowerCase().replace(/\.$/, '')),
);

const DIRECTION_MARKS = /[\u200b-\u200f\u202a-\u202e]/g;
const LAYOUT =
  /^([+-]?) ?(?:([^\d\s.,+-]+)\.?)? ?([+-]?) ?([.,]?\d[\d.,' ]*?) ?(?:([^\d\s.,'+/-]+)\.?)? ?(?:\/ ?[-=])?$/;
const GROUPED = /^(?:[1-9]\d{0,2}([.,' ])(?:\d{3}\1)*|[1-9]\d?([.,' ])(?:\d{2}\2)+)\d{3}$/;
const EITHER_WAY = /^[1-9]\d{0,2}([.,])\d{3}$/;
// "₹.50" is fifty to someone used to writing "Rs.", and a half to anyone else.
const POINT_AFTER_SIGN = /[$£¥\u20a0-\u20c0]\.\d{1,2}(?![\d.,])/;
const LONGEST_NUMBER = 60;

const isCurrencyMark = (mark) => mark === undefined || CURRENCY_MARKS.has(mark.toLowerCase());

function splitAtDecimalPoint(figures, decimalSeparator) {
  const doubtfulMark = EITHER_WAY.exec(figures)?.[1];
  if (GROUPED.test(figures) && doubtfulMark !== decimalSeparator) return [figures, ''];
  const [, whole, mark, fraction] = /^(.*)([.,])(\d*)$/.exec(figures) ?? [];
  return mark && !whole.includes(mark) ? [whole, fraction] : [figures, ''];
}

/**
 * A number as people write it ("Rs. 1,23,456.50/-", "0,5", "४९") as plain decimal text, or null if it is not one.
 * `decimalSeparator` decides only where both readings are possible, as in "1,250".
 */
export function normaliseNumber(text, decimalSeparator = '.') {
  const tidy = toWesternDigits(text)
    .replace(DIRECTION_MARKS, '')
    .replace(/[−–]/g, '-')
    .replaceAll('’', "'")
    .replace(/\s+/g, ' ')
    .trim();
  const parts = tidy.length <= LONGEST_NUMBER && LAYOUT.exec(tidy);
  if (!parts || POINT_AFTER_SIGN.test(tidy)) return null;

  const [, outerSign, markBefore, innerSign, figures, markAfter] = parts;
  if ((outerSign && innerSign) || !isCurrencyMark(markBefore) || !isCurrencyMark(markAfter)) return null;

  const [whole, fraction] = splitAtDecimalPoint(figures, decimalSeparator);
  if (!/^\d*$/.test(whole) && !GROUPED.test(whole)) return null;
  const sign = outerSign + innerSign === '-' ? '-' : '';
  return `${sign}${whole.replace(/\D/g, '') || '0'}${fraction && `.${fraction}`}`;
}
