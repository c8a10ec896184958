const MOST_BYTES_PER_UNIT = 3;

/** The texts end to end. Joined as a string first, one Hindi name would put them all on V8's slow two-byte path. */
export function joinAsUtf8(texts) {
  const bytes = Buffer.allocUnsafe(MOST_BYTES_PER_UNIT * texts.reduce((units, text) => units + text.length, 0));
  let end = 0;
  for (const text of texts) end += bytes.write(text, end);
  return bytes.subarray(0, end);
}
