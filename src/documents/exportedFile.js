const MIME_TYPES = {
  pdf: 'application/pdf',
  png: 'image/png',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

// What some file system forbids, what breaks a file:// address, and the marks that reverse a name on screen.
const UNSAFE = /[\0-\x1f\x7f<>:"/\\|?*%#[\]{}^`\u202a-\u202e\u2066-\u2069]/g;
const RESERVED_ON_WINDOWS = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;
// A name may take 255 bytes, and a character up to four.
const MOST_CHARACTERS = 55;

function safeStem(title) {
  const plain = title.replace(UNSAFE, ' ').replace(/\s+/g, ' ');
  const stem = [...plain]
    .slice(0, MOST_CHARACTERS)
    .join('')
    .replace(/^[ .]+|[ .]+$/g, '');
  return !stem || RESERVED_ON_WINDOWS.test(stem) ? `Rateleaf ${stem}`.trim() : stem;
}

/** `part` numbers one of several files with the same title. */
export const exportedFile = (title, extension, bytes, part) => ({
  name: `${safeStem(title)}${part ? ` ${part}` : ''}.${extension}`,
  mimeType: MIME_TYPES[extension],
  bytes,
});
