import { Asset } from 'expo-asset';
import { clear, del, get, set } from 'idb-keyval';

const bytesOf = async (body) => new Uint8Array(await body.arrayBuffer());

export const browserFiles = {
  async take(uri) {
    const bytes = await bytesOf(await fetch(uri));
    URL.revokeObjectURL(uri);
    return bytes;
  },
  async assetAsBase64(module) {
    const reader = new FileReader();
    reader.readAsDataURL(await (await fetch(Asset.fromModule(module).uri)).blob());
    await new Promise((onload, onerror) => Object.assign(reader, { onload, onerror }));
    return reader.result.split(',')[1];
  },
};

const addresses = new Map();

/** In IndexedDB, since a picked image's own address dies on reload. */
export const browserPhotoFiles = {
  async uriOf(hash) {
    const blob = await get(hash);
    if (!blob) return null;
    if (!addresses.has(hash)) addresses.set(hash, URL.createObjectURL(blob));
    return addresses.get(hash);
  },
  read: (hash) => get(hash).then((blob) => (blob ? bytesOf(blob) : null)),
  write: (hash, bytes) => set(hash, new Blob([bytes], { type: 'image/jpeg' })),
  remove: (hash) => del(hash),
  clear: () => clear(),
};
