// What may happen to an invoice, and what it becomes, is decided here alone.
import { invoiceTotals } from './invoiceTotals.js';
import { RuleError } from './RuleError.js';

const ALLOWED = {
  draft: ['edit', 'issue', 'delete'],
  issued: ['cancel'],
  cancelled: [],
};

export const allows = (invoice, action) => ALLOWED[invoice.status].includes(action);

export function insistAllowed(invoice, action) {
  if (!allows(invoice, action)) throw new RuleError('errors.invoiceFrozen');
}

/** `{totals}`, or `{error}` for an invoice that breaks a rule. */
export function tryTotals(invoice) {
  try {
    return { totals: invoiceTotals(invoice) };
  } catch (error) {
    if (error instanceof RuleError) return { error };
    throw error;
  }
}

/** A draft may be unfinished, so its stored figures cover the lines that have a quantity, or are 0. */
export function draftOf(content) {
  const { totals } = tryTotals({ ...content, lines: content.lines.filter((line) => line.qty > 0) });
  return { ...content, status: 'draft', number: null, subtotal: totals?.subtotal ?? 0, total: totals?.total ?? 0 };
}

/** Writes into the invoice everything that its documents show, so that no later change to the shop can reach them. */
export function freezeInvoice({ unread, ...invoice }, shop) {
  if (!invoice.customer.name) throw new RuleError('errors.required', { field: 'name' });
  if (invoice.lines.length === 0) throw new RuleError('errors.noLines', { field: 'lines' });
  const { lineTotals, discount, subtotal, tax, rounding, total } = invoiceTotals(invoice);
  const { name, phone, address, email, taxNumber, logoHash, currency } = shop;
  return {
    ...invoice,
    shop: { name, phone, address, email, taxNumber, logoHash },
    currency,
    lines: invoice.lines.map((line, index) => ({ ...line, totalMinor: lineTotals[index] })),
    discountMinor: discount,
    subtotal,
    tax,
    rounding,
    total,
  };
}

/** The figures as issued. Any that a record from another program leaves out are worked out from its lines. */
export function frozenTotals(invoice) {
  const worked = tryTotals(invoice).totals;
  return {
    lineTotals: invoice.lines.map((line, index) => line.totalMinor ?? worked?.lineTotals[index] ?? 0),
    subtotal: invoice.subtotal,
    discount: invoice.discountMinor,
    tax: invoice.tax ?? worked?.tax ?? 0,
    rounding: invoice.rounding ?? worked?.rounding ?? 0,
    total: invoice.total,
  };
}

/** What a new draft takes from an earlier invoice. */
export function copiedContent({ customer, lines, discountMinor, discountPercent, taxPercent, roundOff, notes }) {
  const plainLines = lines.map(({ totalMinor, ...line }) => line);
  return { customer, lines: plainLines, discountMinor, discountPercent, taxPercent, roundOff, notes };
}
