// Readers for one filled cell. Like those in fields.js they give `{value}` or `{error}`, and add a `remark` where the
// value is not quite what the cell says.
import Big from 'big.js';
import { readMoney, readPercent, readQuantity, readStock, readText, refuse } from '../fields.js';
import { LIMITS } from '../limits.js';
import { fitsLength, toWesternDigits } from '../text.js';
import { cellDecimal, cellText } from './cells.js';

const SHORTENED_BY_EXCEL = /^\d([.,]\d+)?E\+\d{2,3}$/i;
const FIRST_INEXACT_IN_EXCEL = 1e15;
const TEXT_MARK = /^'(?=\d+$)/;
const ACCOUNTS_NEGATIVE = /^\(-\) ?(.+)$|^\((.+)\)$|^(.*\d)-$/;
const CLEAR_DECIMAL_MARK = /\d([.,])\d{1,2}(?![\d.,])|^0([.,])\d/;

const remark = (cause, params) => ({ code: `importing.problems.${cause}`, params });

/** The decimal mark that this text shows beyond doubt, if any. */
export function decimalMarkOf(text) {
  const match = CLEAR_DECIMAL_MARK.exec(toWesternDigits(text));
  return match && (match[1] ?? match[2]);
}

/** `isOdd` says which reading of "1.250" or "1,250" the owner should hear about when the file gives no clue. */
const numberCellReader =
  (readField, decimals, isOdd = () => false) =>
  (cell, { decimalSeparator, separatorIsKnown }) => {
    const decimal = cellDecimal(cell, decimalSeparator);
    if (decimal === null) return refuse('errors.notANumber');
    const rounded = Big(decimal).round(decimals, Big.roundHalfUp);
    const result = rounded.toFixed();
    const reading = readField(result);
    if (reading.error) return reading;
    const otherReading = separatorIsKnown ? decimal : cellDecimal(cell, decimalSeparator === '.' ? ',' : '.');
    if (otherReading !== decimal && isOdd(decimal)) return { ...reading, remark: remark('twoReadings', { result }) };
    return rounded.eq(decimal) ? reading : { ...reading, remark: remark('rounded', { result }) };
  };

export const readMoneyCell = numberCellReader(readMoney, 2, (decimal) => decimal.includes('.'));
export const readQuantityCell = numberCellReader(readQuantity, 3, (decimal) => !decimal.includes('.'));
const readSignedCell = numberCellReader(readStock, 3);
const readPercentFigures = numberCellReader(readPercent, 3);

/** Accounts programs write minus five as "(-)5", "(5)" or "5-". */
export const withPlainMinus = (cell) => (typeof cell === 'string' ? cell.replace(ACCOUNTS_NEGATIVE, '-$1$2$3') : cell);

export const readStockCell = (cell, reading) => readSignedCell(withPlainMinus(cell), reading);

export function readPercentCell(cell, reading) {
  if (cell.kind === 'percent') return readPercentFigures(cell.number * 100, reading);
  return readPercentFigures(typeof cell === 'string' ? cell.replace(/%( off)?$/i, '') : cell, reading);
}

export function readCodeCell(cell, { isOwnExport }) {
  const text = cellText(cell);
  const isDamaged =
    typeof cell === 'string'
      ? SHORTENED_BY_EXCEL.test(text)
      : cell.kind === 'date' || (cell.number ?? cell) >= FIRST_INEXACT_IN_EXCEL;
  if (isDamaged) return refuse('importing.problems.damagedCode');
  return readText(isOwnExport ? text : text.replace(TEXT_MARK, ''), { limit: LIMITS.codeLength });
}

export function shorten(text, limit) {
  if (fitsLength(text, limit)) return text;
  const kept = [...text.slice(0, limit * 2)].slice(0, limit - 1);
  return `${kept.join('').trimEnd()}…`;
}

export function readShortened(text, limit) {
  const value = shorten(text, limit);
  return value === text ? { value } : { value, remark: remark('shortened', { limit }) };
}
