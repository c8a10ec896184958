async function download({ name, mimeType, bytes }) {
  const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}

/** A browser has no share sheet, so the app falls back to saving, which here is a download. */
export const browserOutbox = {
  share: async () => false,
  shareText: (text) => download({ name: 'message.txt', mimeType: 'text/plain', bytes: text }),
  chooseFolder: async () => download,
  clear: async () => {},
};
