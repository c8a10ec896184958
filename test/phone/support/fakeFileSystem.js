// An in-memory expo-file-system. Like the real one, it throws on a missing parent directory or delete target.
const bytesByUri = new Map();
const directoryUris = new Set();

class Entry {
  constructor(...segments) {
    this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
    this.name = this.uri.split('/').at(-1);
    this.parentUri = this.uri.slice(0, this.uri.lastIndexOf('/'));
  }

  get exists() {
    return bytesByUri.has(this.uri) || directoryUris.has(this.uri);
  }

  delete() {
    if (!this.exists) throw new Error(`Cannot delete missing entry: ${this.uri}`);
    directoryUris.delete(this.uri);
    for (const uri of bytesByUri.keys()) {
      if (uri.startsWith(this.uri)) bytesByUri.delete(uri);
    }
  }
}

export class File extends Entry {
  write(bytes) {
    if (!directoryUris.has(this.parentUri)) throw new Error(`Missing parent directory: ${this.parentUri}`);
    bytesByUri.set(this.uri, Uint8Array.from(bytes));
  }

  async bytes() {
    if (!this.exists) throw new Error(`Cannot read missing file: ${this.uri}`);
    return bytesByUri.get(this.uri);
  }

  async base64() {
    return Buffer.from(await this.bytes()).toString('base64');
  }
}

export class Directory extends Entry {
  static pickDirectoryAsync = jest.fn();

  create() {
    directoryUris.add(this.uri);
  }

  createFile(name) {
    return new File(this, name);
  }

  list() {
    return [...bytesByUri.keys()].map((uri) => new File(uri)).filter((file) => file.parentUri === this.uri);
  }
}

export const Paths = { cache: new Directory('file:///cache'), document: new Directory('file:///documents') };

export function writeCacheFile(name, text) {
  const file = new File(Paths.cache, name);
  file.write(Buffer.from(text));
  return file.uri;
}

export const listFileUris = () => [...bytesByUri.keys()];

export function resetFileSystem() {
  bytesByUri.clear();
  directoryUris.clear();
  for (const directory of Object.values(Paths)) directory.create();
}
