import {
  collectFields,
  moneyText,
  numberText,
  readMoney,
  readPercent,
  readText,
  refuse,
  unreadText,
} from './fields.js';
import { tryTotals } from './invoiceLifeCycle.js';
import { lineToForm, readLineForm } from './invoiceLineForm.js';
import { LIMITS } from './limits.js';
import { rememberFor } from './rememberFor.js';
import { contactResults, contactToForm } from './shopForm.js';

export function invoiceToForm(invoice, typing) {
  const byPercent = invoice.discountPercent != null;
  return {
    ...contactToForm(invoice.customer),
    lines: invoice.lines.map((line, index) => lineToForm({ ...line, id: line.id ?? String(index) }, typing)),
    discountBy: byPercent ? 'percent' : 'amount',
    discount: byPercent
      ? numberText(invoice.discountPercent || null, typing)
      : moneyText(invoice.discountMinor || null, typing),
    taxPercent: numberText(invoice.taxPercent || null, typing),
    roundOff: Boolean(invoice.roundOff),
    date: invoice.date,
    notes: invoice.notes ?? '',
    ...invoice.unread,
  };
}

// A tap changes one line of up to 2,000, so the others are not read again.
const lineReader = rememberFor((typing) => rememberFor((form) => readLineForm(form, typing)));

/**
 * Gives the invoice as `values`, always fit to store as a draft; `errors`, where a line's are under `<line id>.<field>`;
 * and `totals`, which is null while a figure cannot be read or breaks a rule.
 */
export function readInvoiceForm(form, typing) {
  const byPercent = form.discountBy === 'percent';
  const { values, errors } = collectFields({
    ...contactResults(form),
    discount: (byPercent ? readPercent : readMoney)(form.discount, typing),
    taxPercent: readPercent(form.taxPercent, typing),
    notes: readText(form.notes, { limit: LIMITS.noteLength }),
  });
  const { discount, taxPercent, notes, ...customer } = values;
  const readLines = form.lines.map(lineReader(typing));
  const invoice = {
    customer,
    lines: readLines.map(({ line }) => line),
    discountMinor: byPercent ? 0 : (discount ?? 0),
    discountPercent: byPercent ? (discount ?? 0) : null,
    taxPercent: taxPercent ?? 0,
    roundOff: form.roundOff,
    date: form.date,
    notes,
    unread: unreadText(form, errors),
  };

  const faultyLines = readLines.filter((read) => read.errors);
  for (const read of faultyLines) {
    for (const [field, error] of Object.entries(read.errors)) errors[`${read.line.id}.${field}`] = error;
  }
  const isReadable = faultyLines.length === 0 && !errors.discount && !errors.taxPercent;
  const { totals = null, error } = isReadable ? tryTotals(invoice) : {};
  if (error) errors[error.field] = refuse(error.code, error.params).error;
  if (form.lines.length === 0) errors.lines = refuse('errors.noLines').error;
  return { values: invoice, errors, totals };
}
