import { NO_OFFER } from './pricing.js';

/** An account has one shop profile and one holder of the main invoice series, so every phone gives them these ids. */
export const SHOP_ID = 'shop';
export const SERIES_HOLDER_ID = 'main-series';

export const LABEL_COLOURS = Object.freeze({
  blue: '#2563EB',
  green: '#059669',
  amber: '#D97706',
  red: '#DC2626',
  teal: '#0891B2',
  pink: '#DB2777',
  olive: '#65A30D',
  violet: '#7C3AED',
  brown: '#92400E',
  grey: '#4B5563',
});

/** The colour offered for a list's next category, so that neighbours differ. */
export function colourForPosition(position) {
  const colours = Object.values(LABEL_COLOURS);
  return colours[position % colours.length];
}

export const BLANK_ITEM = Object.freeze({
  categoryId: null,
  code: null,
  description: null,
  photoHash: null,
  colour: null,
  size: null,
  weight: null,
  weightUnit: null,
  unit: 'pc',
  packQty: null,
  costPrice: null,
  mrp: null,
  ...NO_OFFER,
  stock: null,
});

/** A new record with the content of another, and none of its version. */
export const copyOf = ({ updatedAt, deviceId, ...content }, fields) => ({ ...content, ...fields });
