import { finalPrice } from '@rateleaf/core/pricing.js';

const offerOf = (type) => (item) => (item.discountType === type ? item.discountValue : null);

/**
 * A `describePriceList` as a spreadsheet's `columns` and `rows`. A column's `kind` says what its values are: text,
 * number, money (minor units) or day. The importer reads these columns back.
 */
export function priceListTable({ sections, showsCost, showsStock, today, wording }) {
  const column = (field, kind, valueOf = (item) => item[field]) => ({
    label: wording.t(`columns.${field}`),
    kind,
    valueOf,
  });
  const columns = [
    column('name', 'text'),
    column('code', 'text'),
    column('unit', 'text', (item) => wording.unit(item.unit)),
    column('sellPrice', 'money', (item) => finalPrice(item, today)),
    column('category', 'text', (item, section) => section.categoryName),
    column('size', 'text'),
    column('weight', 'number'),
    column('weightUnit', 'text', (item) => item.weight && wording.unit(item.weightUnit ?? 'g')),
    column('packQty', 'number'),
    column('mrp', 'money'),
    column('priceBeforeOffer', 'money', (item) => (item.discountType === 'none' ? null : item.sellPrice)),
    column('offerPercent', 'number', offerOf('percent')),
    column('offerAmount', 'money', offerOf('amount')),
    column('offerStart', 'day'),
    column('offerEnd', 'day'),
    column('description', 'text'),
    showsCost && column('costPrice', 'money'),
    showsStock && column('stock', 'number'),
  ].filter(Boolean);
  const rows = sections.flatMap((section) =>
    section.items.map((item) => columns.map(({ valueOf }) => valueOf(item, section) ?? null)),
  );
  return {
    columns: columns.map(({ label, kind }, index) => ({ label, kind, characters: widthOf(label, rows, index) })),
    rows,
  };
}

const WIDEST_COLUMN = 84;

const widthOf = (label, rows, index) =>
  Math.min(
    rows.reduce((widest, row) => Math.max(widest, String(row[index] ?? '').length), label.length) + 4,
    WIDEST_COLUMN,
  );
