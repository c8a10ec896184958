import { foldText } from '../text.js';
import { HEADER_WORDS, LOOSE_HEADERS } from './headerWords.js';
import { wordIndex, wordKey } from './words.js';

const LONGEST_HEADER = 100;
const LOOSE_RANK = 1000;
const ASIDES = /\([^)]*\)|\[[^\]]*\]|\b(in )?(rs|inr|rupees)\b|[₹$€£]/g;
const UNIT_ENDING = /(\/|\bper |\bin |प्रति ).*$| (g|gms?|grams|kg|ml)$/;
const VARIANT_OPTION = /^option(\dvalue|value\d)$|^attribute\dvalues$/;

/** "DiscountedPrice" and "discounted_price" both give "discounted price". */
export const headerPhrase = (label) => foldText(label.replace(/([a-z])([A-Z])/g, '$1 $2').replaceAll('_', ' '));

/** Web shops spread a variant's size and colour over numbered columns. */
export const isVariantOption = (label) => VARIANT_OPTION.test(wordKey(label));

/** Gives a function from a column's label to `{field, rank, loose}` or null. A lower rank is a better name. */
export function headerReader(vocabulary) {
  const known = wordIndex(HEADER_WORDS, vocabulary?.headers);
  return (label) => {
    if (!label || label.length > LONGEST_HEADER) return null;
    const phrase = headerPhrase(label);
    const bare = phrase.replace(ASIDES, '').trim();
    const match = [phrase, bare, bare.replace(UNIT_ENDING, '')].map((form) => known.get(wordKey(form))).find(Boolean);
    if (match) return { field: match.meaning, rank: match.rank, loose: false };
    const position = LOOSE_HEADERS.findIndex(([, pattern]) => pattern.test(phrase));
    return position < 0 ? null : { field: LOOSE_HEADERS[position][0], rank: LOOSE_RANK + position, loose: true };
  };
}
