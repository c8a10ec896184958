import { cellDecimal, cellText, filledCells, holdsNumber, holdsWords, isPlaceholder } from './cells.js';
import { findHeader } from './findHeader.js';
import { headerReader, isVariantOption } from './headers.js';
import { readPackSize } from './packSize.js';
import { unitReader } from './units.js';

/** `packSize` is text such as "4x100 gm", which is read into weight and quantity per pack. */
export const IMPORT_FIELDS = Object.freeze([
  ...['name', 'sellPrice', 'code', 'category', 'unit', 'packSize', 'size', 'weight', 'weightUnit', 'packQty'],
  ...['mrp', 'costPrice', 'stock', 'description'],
  ...['priceBeforeOffer', 'offerPercent', 'offerAmount', 'offerStart', 'offerEnd'],
]);

const MONEY_FIELDS = ['sellPrice', 'mrp', 'costPrice'];
const RISKY_WITH_A_RIVAL = [...MONEY_FIELDS, 'name', 'code', 'stock'];
const VALUES_JUDGED = 200;
const SAMPLES_SHOWN = 3;
const PLAIN_PRICE = /^(retail )?(price|rate)( ?\(.*\))?$/i;
const REDUCED_PRICE = /^(discount|offer|our|final|sale|sell|net)/i;
const LINE_TOTAL = /\b(value|amount|total)\b/i;

const mostly = (values, holds) => values.filter(holds).length * 2 > values.length;
const isFilled = ({ values }) => values.length > 0;
const isBarcode = (cell) => /^\d{8,14}$/.test(cellText(cell));
const countsUp = (values) =>
  mostly(values.slice(1), (cell, index) => cellDecimal(cell) - cellDecimal(values[index]) === 1);
const columnFor = (columns, field) => columns.find((column) => column.field === field);
const assign = (column, field, unsure) => column && Object.assign(column, { field, unsure });

const valueSigns = (readUnit) => ({
  code: isBarcode,
  unit: (cell) => readUnit(cellText(cell)) !== null,
  smallUnit: (cell) => ['g', 'ml'].includes(readUnit(cellText(cell))),
  packSize: (cell) => readPackSize(cellText(cell), { readUnit }) !== null,
});

function describeColumns(sheet, { headerRow, labels }, readHeader) {
  const valuesByColumn = labels.map(() => []);
  for (const { row, cells } of sheet.rows) {
    if (row <= headerRow || filledCells(cells).length < 2) continue;
    cells.forEach((cell, index) => {
      const values = (valuesByColumn[index] ??= []);
      if (values.length < VALUES_JUDGED && cell !== labels[index] && !isPlaceholder(cell)) values.push(cell);
    });
  }
  return valuesByColumn
    .map((values, index) => {
      const header = labels[index] ?? '';
      return { index, header, values, match: readHeader(header), field: null, unsure: false };
    })
    .filter((column) => column.header || isFilled(column));
}

function assignByHeader(columns) {
  for (const field of IMPORT_FIELDS) {
    const fits = ({ match, values }) => match?.field === field && (!match.loose || values.some(holdsNumber));
    // Of a barcode and an SKU column, the fuller one identifies more items.
    const fullness = (column) => (field === 'code' ? column.values.length : Number(isFilled(column)));
    const [best, ...rivals] = columns
      .filter(fits)
      .sort((a, b) => fullness(b) - fullness(a) || a.match.rank - b.match.rank);
    assign(best, field, best?.match.loose || (RISKY_WITH_A_RIVAL.includes(field) && rivals.some(isFilled)));
  }
}

/** A plain "Price" that is never below the "Discounted price" beside it is the list price. */
function assignListPrice(columns, rows) {
  const selling = columnFor(columns, 'sellPrice');
  const other = columns.find(({ field, header }) => !field && PLAIN_PRICE.test(header));
  if (!other || !REDUCED_PRICE.test(selling?.header ?? '') || columnFor(columns, 'mrp')) return;
  const gaps = rows
    .slice(0, VALUES_JUDGED)
    .map(({ cells }) => [other, selling].map(({ index }) => cellDecimal(cells[index])))
    .filter((prices) => !prices.includes(null))
    .map(([higher, lower]) => higher - lower);
  if (gaps.some((gap) => gap > 0) && gaps.every((gap) => gap >= 0)) assign(other, 'mrp', true);
}

function fieldOfQuantity({ values }, columns, signs) {
  // Beside a line total, "25 kg" is how much the shop holds.
  if (columns.some(({ header, field }) => !field && LINE_TOTAL.test(header))) return 'stock';
  if (mostly(values, signs.packSize)) return 'packSize';
  // Few shops price by the gram, so "250" beside "gm" is a 250 g piece.
  return mostly(columnFor(columns, 'unit')?.values ?? [], signs.smallUnit) ? 'weight' : 'stock';
}

function assignMeasures(columns, signs) {
  const has = (...fields) => fields.some((field) => columnFor(columns, field));
  const size = columnFor(columns, 'size');
  if (size?.values.some(signs.packSize) && !has('packSize', 'weight', 'packQty')) assign(size, 'packSize', false);

  const pack = columnFor(columns, 'packSize');
  if (pack && pack !== size && mostly(pack.values, holdsNumber) && !has('packQty')) assign(pack, 'packQty', true);

  const quantity = columns.find((column) => column.match?.field === 'quantity' && isFilled(column));
  if (quantity) {
    const field = fieldOfQuantity(quantity, columns, signs);
    assign(quantity, has(field) ? null : field, true);
  }
  for (const column of columns) if (isVariantOption(column.header) && isFilled(column)) assign(column, 'size', false);
}

/** Beside an MRP and a price, a discount is already in the price, and an offer would take it off twice. */
function assignDiscount(columns) {
  const discount = columns.find((column) => column.match?.field === 'discount' && isFilled(column));
  if (!discount) return;
  const says = (pattern) =>
    pattern.test(discount.header) || mostly(discount.values, (cell) => pattern.test(cellText(cell)));
  const field = (says(/%|percent/i) && 'offerPercent') || (says(/amount|₹|\brs\b/i) && 'offerAmount') || null;
  const prices = columns.filter((column) => ['sellPrice', 'mrp'].includes(column.match?.field) && isFilled(column));
  assign(discount, field && prices.length < 2 && !columnFor(columns, field) ? field : null, true);
}

function assignMissingName(columns, unknown) {
  if (columnFor(columns, 'name')) return;
  const variety = ({ values }) => new Set(values).size;
  const [mostVaried] = unknown((values) => mostly(values, holdsWords)).sort((a, b) => variety(b) - variety(a));
  assign(columnFor(columns, 'description') ?? mostVaried, 'name', true);
}

function assignMissingPrice(columns, unknown) {
  const named = columnFor(columns, 'sellPrice');
  if (named && isFilled(named)) return;
  const mrp = columnFor(columns, 'mrp');
  if (mrp && isFilled(mrp)) {
    assign(named, null, false);
    assign(mrp, 'sellPrice', true);
  } else if (!named) {
    const amounts = unknown((values) => mostly(values, holdsNumber) && !mostly(values, isBarcode) && !countsUp(values));
    assign(amounts[0], 'sellPrice', true);
  }
}

/**
 * Finds the header and a field for each column. `headerRow` is the number that the spreadsheet shows, or 0 where
 * there is none, and a column's `index` counts from 0 for column A. `unsure` marks what the owner should check.
 */
export function guessColumns(sheet, { vocabulary } = {}) {
  const readHeader = headerReader(vocabulary);
  const signs = valueSigns(unitReader(vocabulary));
  const header = findHeader(sheet.rows, readHeader);
  const columns = describeColumns(sheet, header, readHeader);
  const unknown = (fits) => columns.filter(({ field, match, values }) => !field && !match && fits(values));

  assignByHeader(columns);
  assignListPrice(columns, sheet.rows);
  assignMeasures(columns, signs);
  assignDiscount(columns);
  if (!columns.some(({ field }) => field)) {
    for (const field of ['code', 'unit', 'packSize']) {
      assign(unknown((values) => mostly(values, signs[field]))[0], field, true);
    }
  }
  assignMissingName(columns, unknown);
  assignMissingPrice(columns, unknown);

  return {
    headerRow: header.headerRow,
    columns: columns.map(({ values, match, ...column }) => ({
      ...column,
      samples: [...new Set(values.map(cellText))].slice(0, SAMPLES_SHOWN),
    })),
  };
}
