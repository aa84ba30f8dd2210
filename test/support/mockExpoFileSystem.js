// expo-file-system in memory, as strict as its native code: a write needs its parent directory, delete() throws
// on a missing path, a move refuses to overwrite unasked, and a cancelled download task never settles by itself.
import { createHash } from 'node:crypto';

const DIRECTORY = Symbol('directory');
const entries = new Map();

const getParentUri = (uri) => uri.slice(0, uri.lastIndexOf('/'));

function assertExists(uri) {
  if (!entries.has(uri)) throw new Error(`Path ${uri} does not exist`);
}

export const mockDisk = {
  freeBytesWithPurgeable: 5_000_000_000,
  reset() {
    entries.clear();
    for (const uri of ['file:///documents', 'file:///cache']) entries.set(uri, DIRECTORY);
  },
};

class Entry {
  constructor(uri) {
    this.uri = uri;
    this.name = uri.split('/').at(-1);
  }

  get exists() {
    return entries.has(this.uri);
  }

  get parentDirectory() {
    return new Directory(getParentUri(this.uri));
  }

  delete() {
    assertExists(this.uri);
    for (const uri of entries.keys()) if (`${uri}/`.startsWith(`${this.uri}/`)) entries.delete(uri);
  }
}

export class Directory extends Entry {
  create({ intermediates, idempotent } = {}) {
    if (this.exists && !idempotent) throw new Error(`Directory ${this.uri} already exists`);
    if (intermediates && !this.parentDirectory.exists) this.parentDirectory.create({ intermediates });
    assertExists(getParentUri(this.uri));
    entries.set(this.uri, DIRECTORY);
  }

  list() {
    assertExists(this.uri);
    return [...entries.keys()].filter((uri) => getParentUri(uri) === this.uri).map((uri) => new Entry(uri));
  }
}

export class File extends Entry {
  static createDownloadTask = jest.fn((url, destination, options) => {
    const task = { options, release: jest.fn() };
    task.downloadAsync = () =>
      new Promise((resolve, reject) => {
        task.fail = reject;
        task.finish = (body) => {
          destination.write(body);
          resolve(destination);
        };
      });
    return task;
  });

  get size() {
    return entries.get(this.uri)?.length ?? 0;
  }

  async bytes() {
    assertExists(this.uri);
    return entries.get(this.uri);
  }

  async text() {
    return (await this.bytes()).toString();
  }

  write(content, { append } = {}) {
    assertExists(getParentUri(this.uri));
    const existingParts = append && this.exists ? [entries.get(this.uri)] : [];
    entries.set(this.uri, Buffer.concat([...existingParts, Buffer.from(content)]));
  }

  async copy(destination, { overwrite } = {}) {
    if (destination.exists && !overwrite) throw new Error(`File ${destination.uri} already exists`);
    destination.write(await this.bytes());
  }

  async move(destination, options) {
    await this.copy(destination, options);
    this.delete();
  }
}

export const Paths = {
  document: new Directory('file:///documents'),
  join: (...parts) => parts.map((part) => part.uri ?? part).join('/'),
  info: (uri) => ({ exists: entries.has(uri), isDirectory: entries.get(uri) === DIRECTORY }),
};

export const legacy = {
  getFreeDiskStorageAsync: async () => mockDisk.freeBytesWithPurgeable,
  getInfoAsync: async (uri, { md5 }) => ({ md5: md5 && createHash('md5').update(entries.get(uri)).digest('hex') }),
};
