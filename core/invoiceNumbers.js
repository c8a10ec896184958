import { numberReader } from './fields.js';
import { LIMITS } from './limits.js';

/** The shop's own series, INV-0001 and up. Any other series is named by a phone's letter. */
export const MAIN_SERIES = '';

export const invoiceNumber = (series, sequence) =>
  ['INV', series, String(sequence).padStart(4, '0')].filter(Boolean).join('-');

export function parseInvoiceNumber(number) {
  const [, series = MAIN_SERIES, digits] = /^INV-(?:([A-Z]+)-)?(\d+)$/.exec(number ?? '') ?? [];
  return digits ? { series, sequence: Number(digits) } : { series: null, sequence: null };
}

/** The series in which this phone issues, or null while its owner has yet to choose. */
export function seriesOfPhone({ deviceId, deviceLetter, usesOwnSeries }, holder) {
  if (!holder || holder.holderId === deviceId) return MAIN_SERIES;
  return usesOwnSeries ? deviceLetter : null;
}

/** `shop.nextInvoiceNo` is only a floor for the main series, so that issuing never has to edit the shop's profile. */
export const nextSequence = (series, highestKnown, shop) =>
  Math.max(highestKnown + 1, (series === MAIN_SERIES && shop.nextInvoiceNo) || 1);

export const readSequence = numberReader({
  decimals: 0,
  min: 1,
  max: LIMITS.invoiceSequence,
  outOfRange: 'errors.sequenceRange',
});
