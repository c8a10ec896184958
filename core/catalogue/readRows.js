import { utils } from 'xlsx';
import { DATE_FORMATS } from '../days.js';
import { LIMITS } from '../limits.js';
import { cellText } from './cells.js';
import { decimalMarkOf, shorten } from './cellValues.js';
import { dateFormatOf } from './dayCell.js';
import { headerPhrase } from './headers.js';
import { rowRemark, skippedRow } from './problems.js';
import { visitWithProgress } from './progress.js';
import { readEntry } from './rowEntry.js';
import { rowSorter } from './rowKinds.js';
import { unitLabelReader, unitReader } from './units.js';

const NUMBER_FIELDS = ['sellPrice', 'mrp', 'costPrice', 'priceBeforeOffer', 'offerAmount', 'weight', 'stock'];
const DATE_FIELDS = ['offerStart', 'offerEnd'];
const NO_COLUMNS = Object.freeze([]);

/** The unit in a header such as "Rate/kg" or "Weight (gm)". */
function unitInHeader({ header, field }, readUnit) {
  const phrase = headerPhrase(header);
  // "Price (L)" is the price of the large size.
  if (field !== 'weight' && !/\/|\bper |प्रति/.test(phrase)) return undefined;
  return phrase
    .split(/[ /()[\]]+/)
    .map(readUnit)
    .filter(Boolean)
    .pop();
}

/** A file that writes "12,50" or "03/25/2027" anywhere has shown how to read its "1,250" or "03/01/2027". */
function habitOfFile(body, columns, habitShownBy) {
  const habits = new Set();
  for (const { index } of columns) {
    for (const { cells } of body) if (typeof cells[index] === 'string') habits.add(habitShownBy(cells[index]));
  }
  habits.delete(null);
  return habits.size === 1 ? [...habits][0] : null;
}

/** Everything that reading a cell depends on. */
function prepareReading(body, layout, { vocabulary, decimalSeparator = '.', dateFormat = DATE_FORMATS[0] }) {
  const readUnit = unitReader(vocabulary);
  const mappedColumns = layout.columns
    .filter(({ field }) => field)
    .map((column) => ({
      ...column,
      label: column.header || utils.encode_col(column.index),
      unit: unitInHeader(column, readUnit),
    }));
  const byField = new Map(
    mappedColumns.map(({ field }) => [field, mappedColumns.filter((column) => column.field === field)]),
  );
  const columnsFor = (field) => byField.get(field) ?? NO_COLUMNS;
  const markInFile = habitOfFile(body, NUMBER_FIELDS.flatMap(columnsFor), decimalMarkOf);
  return {
    mappedColumns,
    columnsFor,
    handleColumn: layout.columns.find(({ header }) => /^(url )?handle$/i.test(header))?.index,
    isOwnExport: byField.has('priceBeforeOffer'),
    readUnit,
    readUnitLabel: unitLabelReader(vocabulary),
    decimalSeparator: markInFile ?? decimalSeparator,
    separatorIsKnown: markInFile !== null,
    dateFormat: habitOfFile(body, DATE_FIELDS.flatMap(columnsFor), dateFormatOf) ?? dateFormat,
  };
}

/** In a CSV, an unquoted comma pushes the rest of its row into the wrong columns. */
function shiftDetector({ fieldCounts }, body, headerRow, mappedColumns) {
  if (!fieldCounts) return () => false;
  const counts = body.filter(({ cells }) => cells.length > 1).map(({ row }) => fieldCounts[row - 1]);
  const usualCount = counts.sort((a, b) => a - b)[Math.floor((counts.length - 1) / 2)];
  const width = Math.max(fieldCounts[headerRow - 1] ?? usualCount, ...mappedColumns.map(({ index }) => index + 1));
  return ({ row, cells }) => cells.length > width || fieldCounts[row - 1] > Math.max(width, usualCount);
}

/** A sheet printed in two halves has a second name column, which is not read. */
function secondNameColumns({ columns }) {
  const nameHeader = columns.find(({ field }) => field === 'name')?.header;
  return columns.filter(({ header, field }) => !field && header && header === nameHeader);
}

/**
 * Reads the rows under the header by the layout's fields, yielding its progress from 0 to 1. Each filled row becomes
 * one of `entries`, one of the counted `headings`, or one skipped problem.
 */
export function* readRows(sheet, layout, options = {}) {
  const [header, above] = sheet.rows.filter(({ row }) => row <= layout.headerRow).reverse();
  const body = sheet.rows.filter(({ row }) => row > layout.headerRow);
  const reading = prepareReading(body, layout, options);
  const { kindOf, firstHeading } = rowSorter({ above, header, body }, reading);
  const unreadNames = secondNameColumns(layout);
  const isShifted = shiftDetector(sheet, body, layout.headerRow, reading.mappedColumns);

  const entries = [];
  const problems = [];
  let headings = 0;
  let category = firstHeading && shorten(firstHeading, LIMITS.nameLength);
  let previous;

  function readItemRow(sheetRow) {
    const entry = readEntry(sheetRow, reading, previous);
    previous = entry;
    entry.category ??= category;
    for (const { index } of unreadNames) {
      const value = cellText(sheetRow.cells[index]);
      if (value) problems.push(rowRemark(entry.row, 'secondItem', { value }));
    }
    if (!entry.priceIsUnreadable) entries.push(entry);
    else problems.push({ ...entry.problems.find(({ field }) => field === 'sellPrice'), skipped: true });
  }

  yield* visitWithProgress(body, [0, 1], (sheetRow, position) => {
    const kind = isShifted(sheetRow) ? { skip: 'extraCells' } : kindOf(position);
    if (!kind) {
      readItemRow(sheetRow);
    } else if (kind.skip) {
      problems.push(skippedRow(sheetRow.row, kind.skip));
    } else {
      headings += 1;
      category = shorten(kind.heading, LIMITS.nameLength);
      problems.push(rowRemark(sheetRow.row, 'heading', { name: category }));
    }
  });

  const mappedFields = reading.mappedColumns.map(({ field }) => field);
  return { entries, problems, headings, rowCount: body.length, mappedFields, isOwnExport: reading.isOwnExport };
}
