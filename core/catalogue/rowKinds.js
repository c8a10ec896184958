// Tells items from the other rows of a hand-made sheet: category headings, repeated headers and totals.
import { foldText } from '../text.js';
import { cellText, filledCells, holdsWords } from './cells.js';

const TOTAL = /^((grand|sub|net)[ -]?)?totals?( (amount|value|items|stock))?[ :=-]*$|^(कुल|कुल योग|योग|टोटल)[ :]*$/i;
const DECORATION = /^[-=*#_~ ]{1,80}|[-=*#_~: ]{1,80}$/g;

const isCapitals = (text) => text === text.toUpperCase() && text !== text.toLowerCase();

function loneText(sheetRow) {
  const [cell, ...others] = filledCells(sheetRow?.cells ?? []);
  if (others.length > 0 || !holdsWords(cell)) return null;
  const title = cell.replace(DECORATION, '').trim();
  const looks = [sheetRow.spansColumns && 'merged', title !== cell && 'decorated', isCapitals(title) && 'capitals'];
  return title ? { title, column: sheetRow.cells.length - 1, looks: looks.filter(Boolean) } : null;
}

/**
 * Gives `kindOf(position)` for the rows under the header: `{heading}`, `{skip: cause}`, or null for an item.
 * `firstHeading` is the one above the header, where each section repeats the header under its heading.
 */
export function rowSorter({ above, header, body }, { columnsFor, mappedColumns, isOwnExport }) {
  const nameColumn = columnsFor('name')[0]?.index;
  const labels = mappedColumns
    .filter(({ index }) => header?.cells[index] !== undefined)
    .map(({ index }) => [index, foldText(cellText(header.cells[index]))]);
  const repeatsHeader = (sheetRow) =>
    labels.length > 1 && labels.every(([index, label]) => foldText(cellText(sheetRow?.cells[index])) === label);
  const isTotal = ({ cells }) =>
    cells.some((cell) => typeof cell === 'string' && TOTAL.test(cell)) &&
    cells.filter((cell) => holdsWords(cell) && /^[^\d(-]/.test(cell)).length === 1;

  const hasSections = body.some((sheetRow, position) => loneText(sheetRow) && repeatsHeader(body[position + 1]));
  const headingAbove = hasSections ? loneText(above) : null;
  // A sheet with headings opens with one, which shows how the others look.
  const opening = headingAbove ? null : loneText(body[0]);
  const model = opening && (opening.looks.length > 0 || body.slice(1, -1).some(loneText)) ? opening : null;

  // A name alone may be a heading or an item without a price, so it must look like a heading.
  function isHeading({ column, looks }, next) {
    if (!next || columnsFor('sellPrice').length === 0) return false;
    const field = mappedColumns.find(({ index }) => index === column)?.field;
    if (columnsFor('category').length > 0) return field === 'category';
    if (looks.includes('merged') || looks.includes('decorated') || repeatsHeader(next)) return true;
    if (model?.column === column) return model.looks.every((look) => looks.includes(look));
    if (field === 'name') return looks.includes('capitals') && !isCapitals(cellText(next.cells[column]));
    return !field && column < nameColumn;
  }

  function kindOf(position) {
    const sheetRow = body[position];
    if (repeatsHeader(sheetRow)) return { skip: 'repeatedHeader' };
    if (isTotal(sheetRow)) return { skip: 'totalRow' };
    const lone = isOwnExport ? null : loneText(sheetRow);
    return lone && isHeading(lone, body[position + 1]) ? { heading: lone.title } : null;
  }

  return { kindOf, firstHeading: headingAbove?.title ?? null };
}
