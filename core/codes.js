/** Equal codes have equal keys. A UPC-A is the EAN-13 with a leading 0, and scanners report either. */
export function codeKey(code) {
  const key = code?.trim().toLowerCase();
  if (!key) return null;
  return /^\d{12}$/.test(key) ? `0${key}` : key;
}

/** Every way to write the code, for matching by prefix. */
export function codeSpellings(code) {
  const key = codeKey(code);
  if (!key) return [];
  return /^0\d{12}$/.test(key) ? [key, key.slice(1)] : [key];
}
