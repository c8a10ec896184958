import { BLANK_ITEM, SERIES_HOLDER_ID, SHOP_ID } from '@rateleaf/core/records.js';

const change = (type, id, fields) => ({
  type,
  record: { id, updatedAt: 1000, deviceId: 'phone-a', deleted: false, ...fields },
});

export const item = (id, fields) =>
  change('Item', id, { ...BLANK_ITEM, listId: 'list', name: 'Badam', sellPrice: 32_900, ...fields });

export const invoice = (id, fields) =>
  change('Invoice', id, {
    number: 'INV-0001',
    status: 'issued',
    customer: { name: "Meena D'Souza" },
    date: '2026-03-31',
    currency: 'INR',
    lines: [{ name: 'चावल', unit: 'kg', qty: 8.33, priceMinor: 4950 }],
    discountMinor: 0,
    taxPercent: 0,
    subtotal: 41_234,
    total: 41_234,
    ...fields,
  });

export const tombstone = (id, updatedAt) => change('Item', id, { updatedAt, deleted: true });

export const ONE_OF_EACH_TYPE = [
  change('ShopProfile', SHOP_ID, { name: 'आशा Stores 🛒', currency: 'INR', language: 'hi', dateFormat: 'DD/MM/YYYY' }),
  change('SeriesHolder', SERIES_HOLDER_ID, { holderId: 'phone-a' }),
  change('PriceList', 'list', { name: 'Retail', note: 'Line one\nsaid "two", {a,b} \\ \\n NULL $1 \'); --\u2028' }),
  change('Category', 'nuts', { listId: 'list', name: 'Nuts', colour: '#2563EB', sortOrder: 0 }),
  item('badam', { code: '0012345678905', sellPrice: 9_999_999_999, stock: -0.125, offerEnd: '2026-03-31' }),
  change('Customer', 'meena', { name: 'Meena' }),
  invoice('first'),
];

/** Bytes that start and end like a JPEG, and differ with `label`. */
export const jpeg = (label) =>
  Buffer.concat([Buffer.from('ffd8ffe00010', 'hex'), Buffer.from(label), Buffer.from('ffd9', 'hex')]);

export const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));
