// A cell is trimmed text, a plain number, or `{kind, number, format, date1904}` where the format changes what the
// number means. An empty cell is undefined.
import Big from 'big.js';
import { SSF, utils } from 'xlsx';
import { cleanText } from '../text.js';
import { normaliseNumber } from '../typedNumber.js';

const FORMAT_LITERALS = /"[^"]*"|\\.|\[[^\]]*\]/g;
const FORMULA_ERROR = /^#(N\/A|REF!|VALUE!|DIV\/0!|NAME\?|NUM!|NULL!|SPILL!|ERROR!|#{3,})$/;
const INVISIBLE = /^[\s\u200b-\u200f]*$/;
const PLACEHOLDER = /^([-–—]+|n\/a|n\.?a\.?|nil|null|none|nan|\\N)$/i;

function kindOfFormat(format) {
  const pattern = format.replace(FORMAT_LITERALS, '');
  if (pattern.includes('%')) return 'percent';
  if (SSF.is_date(format) && !/[#0]/.test(pattern)) return 'date';
  return /^(0[0 -]*0|0\.000+)$/.test(pattern) ? 'padded' : null;
}

/** Gives a function that turns one workbook's SheetJS cells into ours. */
export function cellConverter(date1904) {
  const kinds = new Map();
  return (cell) => {
    if (cell.t === 'e') return utils.format_cell(cell) || '#ERROR!';
    if (cell.v == null || (cell.t === 's' && INVISIBLE.test(cell.v))) return undefined;
    if (cell.t !== 'n') return cleanText(String(cell.v)) ?? undefined;
    if (!Number.isFinite(cell.v)) return '#NUM!';
    const format = String(cell.z ?? 'General');
    if (!kinds.has(format)) kinds.set(format, kindOfFormat(format));
    const kind = kinds.get(format);
    return kind ? { kind, number: cell.v, format, date1904 } : cell.v;
  };
}

/** Plain decimal text, without the noise that a formula leaves in its result. */
const plainDecimal = (number) =>
  Number.isSafeInteger(number) ? String(number) : Big(number.toPrecision(15)).round(8).toFixed();

export function cellText(cell) {
  if (cell === undefined || typeof cell === 'string') return cell ?? '';
  if (typeof cell === 'number') return plainDecimal(cell);
  if (cell.kind === 'percent') return `${plainDecimal(cell.number * 100)}%`;
  return (
    SSF.format(cell.kind === 'date' ? 'yyyy-mm-dd' : cell.format, cell.number, { date1904: cell.date1904 }) || '####'
  );
}

/** Plain decimal text, or null where the cell holds no number. A date or a percentage is not one. */
export function cellDecimal(cell, decimalSeparator) {
  if (typeof cell === 'string') return normaliseNumber(cell, decimalSeparator);
  if (typeof cell === 'number') return plainDecimal(cell);
  return cell?.kind === 'padded' ? plainDecimal(cell.number) : null;
}

export const holdsNumber = (cell) => cellDecimal(cell) !== null;

export const holdsWords = (cell) => typeof cell === 'string' && !holdsNumber(cell);

export const isFormulaError = (cell) => typeof cell === 'string' && FORMULA_ERROR.test(cell);

/** What people and programs write for "nothing here". */
export const isPlaceholder = (cell) => typeof cell === 'string' && PLACEHOLDER.test(cell);

export const filledCells = (cells) => cells.filter((cell) => cell !== undefined);
