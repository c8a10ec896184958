// A photo's place follows from its hash, because the app's folder moves when iOS updates the app.
import { Directory, File, Paths } from 'expo-file-system';
import { deleteIfPresent, writeInto } from './localFiles.js';

const folder = () => new Directory(Paths.document, 'photos');
const nameOf = (hash) => `${hash}.jpg`;

function find(hash) {
  const file = new File(folder(), nameOf(hash));
  return file.exists ? file : null;
}

export const photoFiles = {
  uriOf: async (hash) => find(hash)?.uri ?? null,
  read: async (hash) => find(hash)?.bytes() ?? null,
  write: async (hash, bytes) => void writeInto(folder(), nameOf(hash), bytes),
  remove: async (hash) => find(hash)?.delete(),
  clear: async () => deleteIfPresent(folder()),
};
