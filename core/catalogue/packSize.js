import { readQuantity } from '../fields.js';
import { LIMITS } from '../limits.js';
import { scaleOf } from '../measures.js';
import { foldText } from '../text.js';

const AMOUNT_AND_WORD = /^(-?[\d.,]*\d) ?(\D*)$/;
const PACK_OF = /^(pack|packet|set|box|combo) of (\d+)(?: ?(?:pcs?|pieces))?$/;
const STRIP_OF = /^(\d+) ?['’]s$/;
const BETWEEN_FACTORS = / ?[x*] ?(?=\d)| ?[(,] ?(?=\D+ of )| (?=\w+ of )/;

/** "25.5 Kgs" gives `{figures: '25.5', word: 'kgs'}`. Null for any other shape. */
export function splitAmount(text) {
  const [, figures, word] = (text.length <= LIMITS.nameLength && AMOUNT_AND_WORD.exec(foldText(text))) || [];
  return figures ? { figures, word } : null;
}

function readFactor(text, { readUnit, decimalSeparator }) {
  const counted = PACK_OF.exec(text)?.[2] ?? STRIP_OF.exec(text)?.[1];
  const { figures, word } = counted ? { figures: counted, word: 'pc' } : (splitAmount(text) ?? {});
  const amount = figures && readQuantity(figures, { decimalSeparator }).value;
  if (!amount) return null;
  const unit = word && readUnit(word);
  return scaleOf(unit) || ((unit === 'pc' || !word) && Number.isInteger(amount)) ? { amount, unit } : null;
}

/**
 * "500 gm", "4x100 gm" or "Pack of 6" as `{weight, weightUnit, packQty}`. Null for anything else, a bare "56" or
 * "6 x 4" included, since those are sizes.
 */
export function readPackSize(text, reading) {
  if (text.length > LIMITS.nameLength) return null;
  const parts = foldText(text).replace(/\)$/, '').split(BETWEEN_FACTORS);
  const factors = parts.map((part) => readFactor(part, reading));
  if (factors.includes(null) || !factors.some(({ unit }) => unit)) return null;
  const [content, ...otherContents] = factors.filter(({ unit }) => scaleOf(unit));
  const [count, ...otherCounts] = factors.filter(({ unit, amount }) => !scaleOf(unit) && amount > 1);
  if (otherContents.length > 0 || otherCounts.length > 0) return null;
  return { weight: content?.amount ?? null, weightUnit: content?.unit ?? null, packQty: count?.amount ?? null };
}
