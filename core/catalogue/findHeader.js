import { cellText, filledCells, holdsNumber, holdsWords } from './cells.js';

export const HEADER_SEARCH_ROWS = 50;
const UPPER_HEADER_ROWS = 3;

const labelsOf = ({ cells }) => Array.from(cells, cellText);

function countKnownFields({ cells }, readHeader) {
  const matches = cells.filter(holdsWords).map(readHeader).filter(Boolean);
  const count = matches.some(({ loose }) => !loose) ? new Set(matches.map(({ field }) => field)).size : 0;
  // "Visit charge, Service, 200" is an item.
  return cells.some(holdsNumber) ? count - 1 : count;
}

/** In a header of several rows, "Particulars" may stand higher than "Quantity" and "Rate". */
function labelsWithUpperRows(rows, position, readHeader) {
  const labels = labelsOf(rows[position]);
  for (const upper of rows.slice(Math.max(0, position - UPPER_HEADER_ROWS), position).reverse()) {
    labelsOf(upper).forEach((label, column) => {
      if (!labels[column] && readHeader(label)?.loose === false) labels[column] = label;
    });
  }
  return Array.from(labels, (label) => label ?? '');
}

/** Where no word is known, a header is the row that has words above every number of the first item. */
function findUnknownHeader(rows) {
  const firstItem = rows.findIndex(({ cells }) => filledCells(cells).length > 1 && cells.some(holdsNumber));
  const above = rows[firstItem - 1]?.cells;
  const isHeader = above && rows[firstItem].cells.every((cell, column) => !holdsNumber(cell) || above[column]);
  return isHeader && filledCells(above).length > 1 ? firstItem - 1 : -1;
}

/** `{headerRow, labels}`. `headerRow` is the number that the spreadsheet shows, or 0 where there is no header. */
export function findHeader(allRows, readHeader) {
  const rows = allRows.slice(0, HEADER_SEARCH_ROWS);
  const scores = rows.map((row) => countKnownFields(row, readHeader));
  const best = Math.max(...scores);
  let position = best > 1 ? scores.indexOf(best) : findUnknownHeader(rows);
  if (position < 0) return { headerRow: 0, labels: [] };
  const hasSubheadings = rows[position].spansColumns && scores[position + 1] > 0;
  if (hasSubheadings && !rows[position + 1].cells.some(holdsNumber)) position += 1;
  return { headerRow: rows[position].row, labels: labelsWithUpperRows(rows, position, readHeader) };
}
