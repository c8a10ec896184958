import { refuse } from '../fields.js';
import { cellText, isFormulaError, isPlaceholder } from './cells.js';
import { shorten } from './cellValues.js';
import { rowRemark } from './problems.js';

const LONGEST_QUOTE = 40;

/** Reads one row's cells by field, and gathers what was wrong with them. */
export class RowReader {
  constructor({ row, cells }, reading) {
    this.row = row;
    this.cells = cells;
    this.reading = reading;
    this.problems = [];
  }

  /** The columns mapped to the field that say something in this row. */
  filledColumns(field) {
    const keepsAnyText = field === 'name' || this.reading.isOwnExport;
    return this.reading.columnsFor(field).filter(({ index }) => {
      const cell = this.cells[index];
      return cell !== undefined && (keepsAnyText || !isPlaceholder(cell));
    });
  }

  has(field) {
    return this.filledColumns(field).length > 0;
  }

  /** The field's value by `readCell`. Undefined where the cell is blank or refused. */
  read(field, readCell) {
    const [column] = this.filledColumns(field);
    if (!column) return undefined;
    const cell = this.cells[column.index];
    const result = isFormulaError(cell) ? refuse('importing.problems.formulaError') : readCell(cell, this.reading);
    const fault = result.error ?? result.remark;
    if (fault) {
      const params = { ...fault.params, column: column.label, value: shorten(cellText(cell), LONGEST_QUOTE) };
      this.problems.push({ row: this.row, code: fault.code, params, field, skipped: false });
    }
    return result.value;
  }

  text(field) {
    return this.read(field, (cell) => ({ value: cellText(cell) }));
  }

  remark(cause, params) {
    this.problems.push(rowRemark(this.row, cause, params));
  }
}
