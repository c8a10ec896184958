// expo-print runs no script in the page, so text is measured here. Widths are in ems and err on the wide side:
// too wide leaves a little room at the foot of a page, while too narrow would overflow it.
const LATIN_WIDTHS = [
  [/[ .,:;'!|iIjl]/, 0.31],
  [/[frt()/[\]-]/, 0.43],
  [/[mwMW@%]/, 1.02],
  [/[A-Z]/, 0.74],
  [/[a-z]/, 0.61],
];
const ASCII_WIDTHS = Array.from(
  { length: 128 },
  (_, code) => LATIN_WIDTHS.find(([kind]) => kind.test(String.fromCharCode(code)))?.[1] ?? 0.67,
);
const DEVANAGARI_MARK = /[\u0900-\u0902\u093c\u0941-\u0948\u094d]/;
const DEVANAGARI_OR_SIGN = /[\u0900-\u097f₹×·]/;

function characterWidth(character) {
  const known = ASCII_WIDTHS[character.charCodeAt(0)];
  if (known) return known;
  if (DEVANAGARI_MARK.test(character)) return 0;
  return DEVANAGARI_OR_SIGN.test(character) ? 0.72 : 1.3;
}

export const LEADING = 1.45;

export function textWidth(text, fontSize) {
  let ems = 0;
  for (const character of text) ems += characterWidth(character);
  return ems * fontSize;
}

export const widestOf = (texts, fontSize) =>
  Math.ceil(texts.reduce((widest, text) => Math.max(widest, textWidth(text ?? '', fontSize)), 0));

/** The height of `text` once wrapped to `width`; 0 for no text. */
export function textHeight(text, fontSize, width) {
  if (!text) return 0;
  const space = textWidth(' ', fontSize);
  let lines = 1;
  let used = -space;
  for (const word of text.split(/[ \t\r\n]+/)) {
    const length = textWidth(word, fontSize);
    if (used > 0 && used + space + length > width) [lines, used] = [lines + 1, -space];
    used += space + length;
    for (; used > width; used -= width - fontSize) lines += 1;
  }
  return Math.ceil(lines * fontSize * LEADING);
}
