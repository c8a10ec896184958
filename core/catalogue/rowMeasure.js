import { readText } from '../fields.js';
import { LIMITS } from '../limits.js';
import { scaleOf } from '../measures.js';
import { cellText, holdsNumber, holdsWords } from './cells.js';
import { readQuantityCell, readStockCell, shorten, withPlainMinus } from './cellValues.js';
import { readPackSize, splitAmount } from './packSize.js';
import { withoutPer } from './units.js';

// What a web shop calls the only variant of a product.
const NO_VARIANT = 'Default Title';
const OTHER_WEIGHT_UNIT = /\b(lbs?|oz)\b/i;

/** A number that may have its unit after it, as in "25 Kgs". The value is `{amount, unit}`. */
const withUnitWord = (readNumber) => (cell, reading) => {
  const split = typeof cell === 'string' ? splitAmount(withPlainMinus(cell)) : null;
  const unit = split?.word ? reading.readUnit(split.word) : null;
  // "2k" and "5 lakh" are not two and five.
  const isCounted = unit || /^(?!lakh|lac|crore|thousand)[a-z]{3,20}$/.test(split?.word ?? '');
  const result = readNumber(isCounted ? split.figures : cell, reading);
  return result.error
    ? result
    : { ...result, value: { amount: result.value, unit: isCounted ? (unit ?? split.word) : undefined } };
};

function readUnitCell(cell, reading) {
  const text = cellText(cell);
  const unit = (reading.isOwnExport ? reading.readUnitLabel : reading.readUnit)(text);
  if (unit) return { value: { unit, written: text } };
  const pack = reading.isOwnExport ? null : readPackSize(text, reading);
  if (pack) return { value: { pack, unit: pack.packQty ? 'pack' : 'pc', written: text } };
  const own = readText(reading.isOwnExport ? text : withoutPer(text), { limit: LIMITS.unitLength });
  return own.error ? own : { value: { unit: own.value, written: text } };
}

const packOrSize = (text, reading) => (text ? (readPackSize(text, reading) ?? { size: text }) : {});

function readWeight(reader, soldBy) {
  const { reading } = reader;
  const [column] = reader.filledColumns('weight');
  if (!column) return {};
  const cell = reader.cells[column.index];
  // "5 Kgs" also reads as a number, since KGS is a currency.
  if (!holdsNumber(cell) || splitAmount(cellText(cell))?.word) {
    const { packQty, ...content } = packOrSize(reader.text('weight'), reading);
    return packQty ? { ...content, packQty } : content;
  }
  const weight = reader.read('weight', unlessZero(readQuantityCell));
  if (!weight) return {};

  const written = reader.text('weightUnit') ?? OTHER_WEIGHT_UNIT.exec(column.label)?.[0];
  const weightUnit = written ? reading.readUnit(written) : column.unit;
  if (scaleOf(weightUnit)) return { weight, weightUnit };
  if (written) return { size: `${weight} ${written}` };
  // "500" beside the unit "gm" is a 500 g piece, not a price for each gram.
  if (scaleOf(soldBy) && !reading.isOwnExport) return { weight, weightUnit: soldBy, unit: 'pc' };
  reader.remark('gramsAssumed', { value: cellText(cell) });
  return { weight, weightUnit: 'g' };
}

/** Programs write 0 for a weight or a pack that was never entered. */
function unlessZero(readCell) {
  return (cell, reading) => (/^0([.,]0*)?$/.test(cellText(cell)) ? {} : readCell(cell, reading));
}

/** Excel turns a size typed as 1/2 or 6-8 into a date. */
function flagDatesAsSizes(reader) {
  for (const { index } of [...reader.filledColumns('size'), ...reader.filledColumns('packSize')]) {
    const cell = reader.cells[index];
    if (cell.kind === 'date') reader.remark('sizeIsDate', { value: cellText(cell) });
  }
}

function joinSizes(reader, otherSizes) {
  const written = reader.filledColumns('size').map(({ index }) => cellText(reader.cells[index]));
  const whole = [...written, ...otherSizes].filter((size) => size && size !== NO_VARIANT).join(' / ');
  const size = shorten(whole, LIMITS.nameLength);
  if (size !== whole) reader.remark('sizeShortened', { limit: LIMITS.nameLength });
  return size || undefined;
}

/**
 * A row's size, weight, unit, quantity per pack and stock as `fields`. `impliedUnit` suits a new item where the row
 * names no unit, and `writtenUnit` is the unit cell's own text.
 */
export function readMeasure(reader) {
  const { unit, pack: packInUnit, written: writtenUnit } = reader.read('unit', readUnitCell) ?? {};
  const pack = packOrSize(reader.text('packSize'), reader.reading);
  const weight = readWeight(reader, unit);
  const stock = reader.read('stock', withUnitWord(readStockCell));
  const fields = { unit, ...packInUnit, ...pack, ...weight, stock: stock?.amount };
  flagDatesAsSizes(reader);
  fields.size = joinSizes(reader, [pack.size, weight.size]);
  fields.packQty = reader.read('packQty', unlessZero(readPieceCount)) ?? fields.packQty;

  const pricedPer = reader.reading.columnsFor('sellPrice')[0]?.unit;
  return { fields, writtenUnit, impliedUnit: pricedPer ?? (fields.packQty ? 'pack' : stock?.unit) };
}

function readPieceCount(cell, reading) {
  const pack = holdsWords(cell) && readPackSize(cell, reading);
  return pack && !pack.weight ? { value: pack.packQty ?? 1 } : readQuantityCell(cell, reading);
}
