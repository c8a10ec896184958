const INDIC_DIGITS = /[०-९০-৯੦-੯૦-૯୦-୯௦-௯౦-౯೦-೯൦-൯]/g;
const ARABIC_AND_WIDE_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g;
const PAIR_OR_UNSTORABLE = /[\ud800-\udbff][\udc00-\udfff]|[\0\ud800-\udfff]/g;
const LATIN_ACCENTS_AND_JOINERS = /[\u0300-\u036f\u200b-\u200f]/g;
const PLAIN_ASCII = /^[ -~]*$/;

/** Every Indic block has its zero at a code point ending in 6; the others at one ending in 0. */
export const toWesternDigits = (text) =>
  text
    .replace(INDIC_DIGITS, (digit) => (digit.charCodeAt(0) - 6) % 16)
    .replace(ARABIC_AND_WIDE_DIGITS, (digit) => digit.charCodeAt(0) % 16);

/** Drops NUL and half surrogate pairs, which show as nothing and which no database stores as text. */
export const storableText = (text) => text.replace(PAIR_OR_UNSTORABLE, (match) => (match.length === 2 ? match : ''));

/** Typed text as it is stored: trimmed, and null when blank. */
export const cleanText = (text) => storableText(text ?? '').trim() || null;

/** Joins the truthy `labels` with a middle dot. */
export const joinLabels = (...labels) => labels.filter(Boolean).join(' · ');

/** Counts characters, so that an emoji is one. */
export const fitsLength = (text, limit) =>
  text.length <= limit || (text.length <= limit * 2 && [...text].length <= limit);

/** The form in which text is compared: without case, Latin accents, repeated spaces or a script's own digits. */
export function foldText(text) {
  const plain = PLAIN_ASCII.test(text)
    ? text
    : toWesternDigits(text.normalize('NFKD').replace(LATIN_ACCENTS_AND_JOINERS, '').replaceAll('×', 'x'));
  return plain.toLowerCase().replace(/\s+/g, ' ').trim();
}
