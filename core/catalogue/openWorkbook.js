import { read, utils } from 'xlsx';
import { LIMITS } from '../limits.js';
import { RuleError } from '../RuleError.js';
import { assertFileSize } from './assertFileSize.js';
import { cellConverter } from './cells.js';
import { readDelimitedText } from './delimitedText.js';
import { findHeader, HEADER_SEARCH_ROWS } from './findHeader.js';
import { headerReader } from './headers.js';

const READ_OPTIONS = { dense: true, raw: true, cellNF: true, cellText: false, cellHTML: false, cellFormula: false };
const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const XLS_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];
const PDF_AND_PICTURE_SIGNATURES = [
  [0x25, 0x50, 0x44, 0x46],
  [0x89, 0x50, 0x4e, 0x47],
  [0xff, 0xd8, 0xff],
];
const BINARY_JSON_OR_RTF = /^.{0,8}\0|^\s*(\{\s*["\\]|\[\s*[[{])/;
// Many billing programs save a web page or XML under the name .xls.
const MARKUP = /^\s*<(\?xml|!doctype|html|head|meta|style|body|div|table)/i;

const refusal = (cause, params) => new RuleError(`importing.errors.${cause}`, params);

function decodeText(bytes) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw refusal('notUtf8');
  }
}

function parse(bytes, options) {
  const startsWith = (signature) => signature.every((byte, index) => bytes[index] === byte);
  if ([ZIP_SIGNATURE, XLS_SIGNATURE].some(startsWith)) return read(bytes, { ...options, type: 'array' });
  if (PDF_AND_PICTURE_SIGNATURES.some(startsWith)) throw refusal('notSpreadsheet');
  const text = decodeText(bytes);
  if (BINARY_JSON_OR_RTF.test(text)) throw refusal('notSpreadsheet');
  return MARKUP.test(text) ? read(text.trimStart(), { ...options, type: 'string' }) : readDelimitedText(text, options);
}

function parseOrRefuse(bytes, sheetRows) {
  try {
    return parse(bytes, { ...READ_OPTIONS, sheetRows });
  } catch (error) {
    if (error instanceof RuleError) throw error;
    throw refusal(/password|encrypt/i.test(error.message) ? 'password' : 'notSpreadsheet');
  }
}

/** A cell merged downwards belongs to each row beside it. One merged sideways marks its row as a possible heading. */
function applyMerges(rowsByIndex, merges) {
  for (const { s: start, e: end } of merges) {
    const first = rowsByIndex[start.r];
    if (first?.cells[start.c] === undefined) continue;
    if (end.c > start.c) first.spansColumns = true;
    rowsByIndex.slice(start.r + 1, end.r + 1).forEach(({ cells }) => (cells[start.c] = first.cells[start.c]));
  }
}

function filledRows(worksheet, convert) {
  const rowsByIndex = [];
  worksheet['!data']?.forEach((sourceCells, index) => {
    const cells = [];
    sourceCells?.forEach((source, column) => {
      const cell = source ? convert(source) : undefined;
      if (cell !== undefined) cells[column] = cell;
    });
    if (cells.length > 0) rowsByIndex[index] = { row: index + 1, cells, spansColumns: false };
  });
  applyMerges(rowsByIndex, worksheet['!merges'] ?? []);
  return rowsByIndex.filter(Boolean);
}

function readSheets(bytes, rowsToRead) {
  const { SheetNames, Sheets, Workbook } = parseOrRefuse(bytes, rowsToRead);
  const convert = cellConverter(Boolean(Workbook?.WBProps?.date1904));
  const sheets = SheetNames.map((name, index) => {
    const worksheet = Sheets[name] ?? {};
    const rows = filledRows(worksheet, convert);
    if (rows.length - 1 > LIMITS.importRows) throw refusal('tooManyRows', { limit: LIMITS.importRows });
    const hidden = Boolean(Workbook?.Sheets?.[index]?.Hidden);
    const lastRow = utils.decode_range(worksheet['!fullref'] ?? worksheet['!ref'] ?? 'A1').e.r + 1;
    return { name, rowCount: rows.length, rows, hidden, lastRow, fieldCounts: worksheet['!fieldCounts'] };
  });
  // Stopping early keeps a refusal quick, but empty rows do not count towards the limit, so more may follow.
  const stoppedEarly = rowsToRead && sheets.some(({ lastRow }) => lastRow - 1 > LIMITS.importRows);
  return stoppedEarly ? readSheets(bytes, 0) : sheets.filter(({ rowCount }) => rowCount > 0);
}

/** The longest of the visible sheets that look like a price list. */
function suggestSheet(sheets) {
  const readHeader = headerReader();
  const merits = sheets.map(({ rows, rowCount, hidden }) => {
    const fields = findHeader(rows, readHeader).labels.map((label) => readHeader(label)?.field);
    const signs = [!hidden, !hidden, fields.includes('name'), fields.includes('sellPrice') || fields.includes('mrp')];
    return signs.filter(Boolean).length * LIMITS.importRows + rowCount;
  });
  return merits.indexOf(Math.max(...merits));
}

/**
 * The sheets of an Excel or CSV file that hold anything, each with its filled `rows` as `{row, cells}`.
 * Throws a RuleError for a file that cannot be imported.
 */
export function openWorkbook(bytes) {
  assertFileSize(bytes.byteLength);
  const view = ArrayBuffer.isView(bytes) ? bytes : new Uint8Array(bytes);
  const sheets = readSheets(view, LIMITS.importRows + HEADER_SEARCH_ROWS);
  if (sheets.length === 0) throw refusal('empty');
  if (!sheets.some(({ rows }) => rows.some(({ cells }) => cells.length > 1))) throw refusal('oneColumn');
  return { sheets, suggestedSheet: suggestSheet(sheets) };
}
