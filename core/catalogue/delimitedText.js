import { read } from 'xlsx';
import { RuleError } from '../RuleError.js';

const SAMPLE_LENGTH = 64 * 1024;
const DECLARED_SEPARATOR = /^"?sep=(.)"?\n/i;
const QUOTED_FIELD = /(^|[,;\t|])"[^"]*(?:""[^"]*)*"/gm;
const KEPT_AS_TEXT = /^="([^"]*)"$/;
// In order of preference. A comma between digits may be part of a number, so it is no evidence.
const SEPARATOR_SIGNS = [
  ['\t', /\t/],
  [';', /;/],
  [',', /\D,|,\D/],
  ['|', /\|/],
];

function likeliestSeparator(lines) {
  const counts = SEPARATOR_SIGNS.map(([, sign]) => lines.filter((line) => sign.test(line)).length);
  const most = Math.max(...counts);
  return most === 0 ? ',' : SEPARATOR_SIGNS[counts.indexOf(most)][0];
}

/** A quotation mark that is never closed makes one cell of all the rows after it. */
function refuseOpenQuotes(rows, text) {
  let position = 0;
  rows.forEach((cells, index) =>
    cells.forEach(({ v: value }) => {
      if (!value.startsWith('"') || !value.includes('\n')) return;
      position = text.indexOf(`"${value.replaceAll('"', '""')}"`, position);
      if (position < 0) throw new RuleError('importing.errors.openQuote', { row: index + 1 });
    }),
  );
}

/** A SheetJS workbook of text cells. Its sheet also has `!fieldCounts`: how many fields each of the first lines has. */
export function readDelimitedText(fileText, options) {
  const unixText = fileText.replace(/\r*\n|\r/g, '\n');
  const text = unixText.replace(DECLARED_SEPARATOR, '');
  const lines = text.slice(0, SAMPLE_LENGTH).replace(QUOTED_FIELD, '$1_').split('\n');
  const separator = DECLARED_SEPARATOR.exec(unixText)?.[1] ?? likeliestSeparator(lines);

  // Left to itself, SheetJS counts decimal commas as separators, and takes a file that starts "TABL" for another format.
  const workbook = read(`sep=${separator}\n${text}`, { ...options, type: 'string' });
  const sheet = workbook.Sheets[workbook.SheetNames[0]];
  refuseOpenQuotes(sheet['!data'], text);
  sheet['!data'].forEach((cells) => cells.forEach((cell) => (cell.v = cell.v.replace(KEPT_AS_TEXT, '$1'))));
  sheet['!fieldCounts'] = lines.map((line) => line.split(separator).length);
  return workbook;
}
