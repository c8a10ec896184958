import { joinLabels } from '@rateleaf/core/text.js';
import { contactLines } from '../letterhead.js';

export function invoiceText({ wording: { t }, shop, number, mark, date, customer, lines, totalRows, notes }) {
  const paragraphs = [
    [shop.name, ...contactLines(shop, t)],
    [
      joinLabels(t('invoice.title'), number, date, mark?.toUpperCase()),
      `${t('documents.billTo')}: ${customer.name}`,
      ...contactLines(customer, t),
    ],
    lines.map(
      (line, index) =>
        `${index + 1}. ${joinLabels(line.name, line.description)}\n${line.quantity} × ${line.price} = ${line.amount}`,
    ),
    totalRows.map(({ label, amount }) => `${label}: ${amount}`),
    [notes],
  ];
  return paragraphs
    .map((paragraph) => paragraph.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
