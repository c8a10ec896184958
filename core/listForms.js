import { collectFields, readMoney, readText } from './fields.js';
import { LIMITS } from './limits.js';
import { readPercentChange } from './repricing.js';

const listResults = (form) => ({
  name: readText(form.name, { required: true }),
  note: readText(form.note, { limit: LIMITS.noteLength }),
});

export const readListForm = (form) => collectFields(listResults(form));

export const readCategoryForm = (form) =>
  collectFields({ name: readText(form.name, { required: true }), colour: { value: form.colour } });

const sizeResult = ({ by, size }, typing) =>
  (by === 'amount' ? readMoney : readPercentChange)(size, { ...typing, required: true });

/** Reads the `size` of a change to many prices: see `shiftPrice`. */
export const readShiftForm = (form, typing) => collectFields({ size: sizeResult(form, typing) });

/** A `direction` of 0 keeps the prices. */
export const readDuplicateForm = (form, typing) =>
  collectFields({ ...listResults(form), size: form.direction ? sizeResult(form, typing) : {} });
