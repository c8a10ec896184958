import { getDocumentAsync } from 'expo-document-picker';

/** Gives `{name, size, read()}`, or null if nothing was chosen. */
export const createSpreadsheetPicker = (localFiles) => async () => {
  // Any type: files from WhatsApp and e-mail often carry a wrong one, and the reader goes by content.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true, base64: false });
  if (!assets) return null;
  const [{ name, size, uri }] = assets;
  return { name, size, read: () => localFiles.take(uri) };
};
