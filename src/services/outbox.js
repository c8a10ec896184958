// Gets a finished file, `{name, mimeType, bytes}`, out of the app.
import { Directory, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';
import { deleteIfPresent, writeInto } from './localFiles.js';

const PICKER_CANCELLED = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];
// Ours, and those in which Expo's libraries leave copies of documents and pictures.
const CACHE_FOLDERS = ['exports', 'Print', 'ImagePicker', 'ImageManipulator', 'Camera', 'DocumentPicker'];

function freeName(name, taken) {
  let candidate = name;
  for (let copy = 2; taken.has(candidate); copy += 1) candidate = name.replace(/(\.\w+)$/, ` (${copy})$1`);
  return candidate;
}

export const outbox = {
  /** Resolves to false when nothing on the phone can take the file. */
  async share({ name, mimeType, bytes }) {
    const { uri } = writeInto(new Directory(Paths.cache, 'exports'), name, bytes);
    try {
      await Sharing.shareAsync(uri, { mimeType, dialogTitle: name });
      return true;
    } catch (error) {
      if (error.code === 'ERR_SHARING_FAILED') return false;
      throw error;
    }
  },

  shareText: (message) => Share.share({ message }),

  /** Asks for a folder. Gives a function that saves a file there without replacing any, or null if none was chosen. */
  async chooseFolder() {
    try {
      const folder = await Directory.pickDirectoryAsync();
      const taken = new Set(folder.list().map((entry) => entry.name));
      return async ({ name, mimeType, bytes }) => folder.createFile(freeName(name, taken), mimeType).write(bytes);
    } catch (error) {
      if (PICKER_CANCELLED.includes(error.code)) return null;
      throw error;
    }
  },

  async clear() {
    for (const name of CACHE_FOLDERS) deleteIfPresent(new Directory(Paths.cache, name));
  },
};
