export function createMemorySlot() {
  let storedValue = null;
  return {
    read: async () => storedValue,
    async write(value) {
      storedValue = value;
    },
    async clear() {
      storedValue = null;
    },
  };
}

export function createMemoryPhotoFiles() {
  const bytesByHash = new Map();
  return {
    read: async (hash) => bytesByHash.get(hash) ?? null,
    write: async (hash, bytes) => bytesByHash.set(hash, bytes),
    remove: async (hash) => bytesByHash.delete(hash),
    clear: async () => bytesByHash.clear(),
  };
}
