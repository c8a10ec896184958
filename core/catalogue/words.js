import { foldText } from '../text.js';

/** "M.R.P.", "m r p" and "MRP*" have the same key. */
export const wordKey = (text) => foldText(text).replace(/[\s.,:;*#'"’_/()[\]॰-]/g, '');

/**
 * A map from a word's key to `{meaning, rank}`. `builtIn` has comma-separated words for each meaning, best first.
 * `translated` has arrays of the app's own labels, which win where the two disagree.
 */
export function wordIndex(builtIn, translated = {}) {
  const index = new Map();
  for (const [meaning, words] of Object.entries(builtIn)) {
    words.split(',').forEach((word, rank) => index.set(wordKey(word), { meaning, rank }));
  }
  for (const [meaning, labels] of Object.entries(translated)) {
    for (const key of labels.map(wordKey)) {
      if (index.get(key)?.meaning !== meaning) index.set(key, { meaning, rank: 0 });
    }
  }
  return index;
}
