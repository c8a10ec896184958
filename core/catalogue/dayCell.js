import { localDay, noonOf } from '../days.js';
import { refuse } from '../fields.js';
import { foldText } from '../text.js';
import { cellText } from './cells.js';

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const TIME_OF_DAY = /[ t]\d{1,2}:\d{2}.*$/;
// Excel's count of days, from 2009 to 2064.
const UNFORMATTED_DATE = /^[45]\d{4}$/;
const ORDINAL_ENDING = /(\d)(st|nd|rd|th)\b/;

const monthNumber = (word) => String(MONTHS.indexOf(word.slice(0, 3)) + 1);

function yearMonthDay([first, second, third], dateFormat) {
  if (/^\d{4}$/.test(first)) return [first, second, third];
  if (/^\D/.test(first)) return [third, monthNumber(first), second];
  if (/^\D/.test(second)) return [third, monthNumber(second), first];
  // A shop that writes the year first gives no clue to the order of 01/02/2027.
  if (dateFormat === 'YYYY-MM-DD') return [];
  return dateFormat === 'MM/DD/YYYY' ? [third, first, second] : [third, second, first];
}

/** The order of day and month that this text shows beyond doubt, or null. */
export function dateFormatOf(text) {
  const [, first, second] = /^(\d\d?)[./-](\d\d?)[./-]/.exec(foldText(text)) ?? [];
  if (first > MONTHS.length) return 'DD/MM/YYYY';
  return second > MONTHS.length ? 'MM/DD/YYYY' : null;
}

/** A date cell, or a date typed with the year first, with the month's name or in the shop's format. */
export function readDayCell(cell, { dateFormat }) {
  const written = cellText(cell);
  const shown = UNFORMATTED_DATE.test(written) ? cellText({ kind: 'date', number: Number(written) }) : written;
  const text = foldText(shown).replace(TIME_OF_DAY, '').replace(ORDINAL_ENDING, '$1');
  const parts = text.split(/[ ,./-]+/);
  const [year = '', month = '', dayOfMonth = ''] = parts.length === 3 ? yearMonthDay(parts, dateFormat) : [];
  const day = [year.length === 2 ? `20${year}` : year, month.padStart(2, '0'), dayOfMonth.padStart(2, '0')].join('-');
  const exists = /^\d{4}-/.test(day) && localDay(noonOf(day)) === day;
  return exists ? { value: day } : refuse('importing.problems.notADate', { dateFormat });
}
