import { read } from 'xlsx';
import { RuleError } from '../RuleError.js';

const SAMPLE_LENGTH = 64 * 1024;
const DECLARED_SEPARATOR = /^"?sep=([,;\t|])"?\n/i;
const KEPT_AS_TEXT = /^="([^"]*)"$/;
// In order of preference. A comma between digits may be part of a number, so it is no evidence.
const SEPARATOR_SIGNS = [
  ['\t', /\t/],
  [';', /;/],
  [',', /\D,|,\D/],
  ['|', /\|/],
];

const quotedFields = (separators) =>
  new RegExp(`(^|[${separators}]) *("[^"]*(?:""[^"]*)*")(?: +(?=[${separators}]|$))?`, 'gm');

const linesWithoutQuoted = (text, separators) => text.replace(quotedFields(separators), '$1_').split('\n');

function likeliestSeparator(text) {
  const lines = linesWithoutQuoted(text.slice(0, SAMPLE_LENGTH), SEPARATOR_SIGNS.map(([mark]) => mark).join(''));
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

/** A SheetJS workbook of text cells. Its sheet also has `!fieldCounts`: how many fields each row has. */
export function readDelimitedText(fileText, options) {
  const unixText = fileText.replace(/\r*\n|\r/g, '\n');
  const body = unixText.replace(DECLARED_SEPARATOR, '');
  const separator = DECLARED_SEPARATOR.exec(unixText)?.[1] ?? likeliestSeparator(body);
  // SheetJS sees a quoted field only where no space stands around it.
  const text = body.replace(quotedFields(separator), '$1$2');

  // Left to itself, SheetJS counts decimal commas as separators, and takes a file that starts "TABL" for another format.
  const workbook = read(`sep=${separator}\n${text}`, { ...options, type: 'string' });
  const sheet = workbook.Sheets[workbook.SheetNames[0]];
  refuseOpenQuotes(sheet['!data'], text);
  sheet['!data'].forEach((cells) => cells.forEach((cell) => (cell.v = cell.v.replace(KEPT_AS_TEXT, '$1'))));
  sheet['!fieldCounts'] = linesWithoutQuoted(text, separator).map((line) => line.split(separator).length);
  return workbook;
}
