import { frozenTotals } from '@rateleaf/core/invoiceLifeCycle.js';
import { spokenQuantity } from '@rateleaf/core/invoiceLineForm.js';

/** The rows under the lines. The subtotal shows only where something changes it. */
export function totalRows({ subtotal, discount, tax, rounding, total }, { discountPercent, taxPercent }, { t, money }) {
  const adjustments = [
    discount > 0 && [
      discountPercent ? t('invoice.discountOf', { percent: discountPercent }) : t('invoice.discount'),
      -discount,
    ],
    taxPercent > 0 && [t('invoice.taxOf', { percent: taxPercent }), tax],
    rounding !== 0 && [t('invoice.rounding'), rounding],
  ].filter(Boolean);
  const steps = adjustments.length > 0 ? [[t('invoice.subtotal'), subtotal], ...adjustments] : [];
  return [
    ...steps.map(([label, minor]) => ({ label, amount: money(minor) })),
    { label: t('invoice.total'), amount: money(total), isTotal: true },
  ];
}

/** A frozen invoice in words, for its screen, its PDF and its text message alike. */
export function describeInvoice(invoice, shopWording) {
  const wording = shopWording.inCurrency(invoice.currency);
  const { t } = wording;
  const totals = frozenTotals(invoice);
  const mark = invoice.status === 'issued' ? null : t(`invoice.statuses.${invoice.status}`);
  const describeLine = (line, index) => {
    const { amount, unit } = spokenQuantity(line);
    return {
      name: line.name,
      description: line.description,
      quantity: wording.quantity(amount, unit),
      price: wording.unitPrice(line.priceMinor, line.unit),
      amount: wording.money(totals.lineTotals[index]),
    };
  };
  return {
    wording,
    title: `${invoice.number ?? mark} ${invoice.customer.name}`,
    number: invoice.number,
    mark,
    date: wording.day(invoice.date),
    shop: invoice.shop ?? { name: '' },
    customer: invoice.customer,
    lines: invoice.lines.map(describeLine),
    totalRows: totalRows(totals, invoice, wording),
    total: totals.total,
    notes: invoice.notes,
  };
}
