import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** Deleting what is not there throws. */
export function deleteIfPresent(entry) {
  if (entry.exists) entry.delete();
}

export function writeInto(directory, name, bytes) {
  directory.create({ idempotent: true, intermediates: true });
  const file = new File(directory, name);
  file.write(bytes);
  return file;
}

/** Files that other libraries leave in the cache, and the app's own assets. */
export const localFiles = {
  /** Reads a temporary file and deletes it. */
  async take(uri) {
    const file = new File(uri);
    const bytes = await file.bytes();
    file.delete();
    return bytes;
  },
  async assetAsBase64(module) {
    const { localUri } = await Asset.fromModule(module).downloadAsync();
    return new File(localUri).base64();
  },
};
