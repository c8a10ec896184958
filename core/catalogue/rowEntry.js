import { LIMITS } from '../limits.js';
import { cleanText } from '../text.js';
import { cellText } from './cells.js';
import { readCodeCell, readMoneyCell, readShortened, shorten } from './cellValues.js';
import { readMeasure } from './rowMeasure.js';
import { readOffer } from './rowOffer.js';
import { RowReader } from './RowReader.js';

const DITTO = /^(["”〃]|''|,,|-+ ?do ?-+|ditto)$/i;
const STARTS_AS_HTML = /^<(p|div|span|ul|ol|h\d|meta|strong|b)[ >]/i;
const ENTITIES = { amp: '&', lt: '<', gt: '>', quot: '"', nbsp: ' ', '#39': "'" };

/** Web shops export a description as HTML. */
const withoutMarkup = (html) =>
  html
    .replace(/<(br|\/p|\/li|\/div|\/h\d)\b[^<>]*>\s*/gi, '\n')
    .replace(/<[^<>]*>/g, '')
    .replace(/&(amp|lt|gt|quot|nbsp|#39);/g, (_, name) => ENTITIES[name]);

const descriptionReader =
  (longName) =>
  (cell, { isOwnExport }) => {
    const text = cellText(cell);
    const plain = !isOwnExport && STARTS_AS_HTML.test(text) ? cleanText(withoutMarkup(text)) : text;
    if (!plain) return {};
    return readShortened(longName && !plain.startsWith(longName) ? `${longName}\n${plain}` : plain, LIMITS.noteLength);
  };

const readCategoryCell = (cell) => readShortened(cellText(cell), LIMITS.nameLength);

function statedFields(fields) {
  const stated = {};
  for (const field of Object.keys(fields)) if (fields[field] !== undefined) stated[field] = fields[field];
  return stated;
}

/**
 * What one row says about an item. `fields` holds only what the row states, so a blank cell changes nothing.
 * `previous` is the entry above, whose name a ditto mark or a web shop's variant row takes.
 */
export function readEntry(sheetRow, reading, previous) {
  const reader = new RowReader(sheetRow, reading);
  const handle = sheetRow.cells[reading.handleColumn];
  const writtenName = reader.text('name');
  const isVariant = !writtenName && handle !== undefined && handle === previous?.handle;
  const isDitto = !reading.isOwnExport && DITTO.test(writtenName ?? '');
  const wholeName = isVariant || isDitto ? previous?.wholeName : writtenName;
  const name = wholeName && shorten(wholeName, LIMITS.nameLength);
  const longName = name === wholeName ? undefined : wholeName;
  if (longName) reader.remark('nameShortened', { limit: LIMITS.nameLength });

  const { fields: measure, writtenUnit, impliedUnit } = readMeasure(reader);
  const fields = statedFields({
    name,
    code: reader.read('code', readCodeCell),
    sellPrice: reader.read('sellPrice', readMoneyCell),
    mrp: reader.read('mrp', readMoneyCell),
    costPrice: reader.read('costPrice', readMoneyCell),
    description: reader.read('description', descriptionReader(longName)),
    ...measure,
  });
  return {
    row: sheetRow.row,
    fields,
    category: reader.read('category', readCategoryCell) ?? (isVariant ? previous.category : null),
    offer: readOffer(reader),
    priceIsUnreadable: reader.has('sellPrice') && fields.sellPrice === undefined,
    problems: reader.problems,
    wholeName,
    handle,
    writtenUnit,
    impliedUnit,
  };
}
