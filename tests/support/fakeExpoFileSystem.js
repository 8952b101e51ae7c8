// A module mock of expo-file-system. Where the two platforms differ it follows the stricter one: for
// example, only Android creates a missing file when a handle is opened for writing.
import { posix } from 'node:path';

const DOCUMENT_URI = 'file:///app/Documents';
const CACHE_URI = 'file:///app/Caches';
const DEFAULT_FREE_BYTES = 64 * 1024 ** 3;

/** The state behind the mock. */
export const fakeDisk = {
  reset() {
    this.bytesByUri = new Map();
    this.directoryUris = new Set([DOCUMENT_URI, CACHE_URI]);
    this.freeBytes = DEFAULT_FREE_BYTES;
    this.openHandleCount = 0;
  },
};
fakeDisk.reset();

export const FileMode = { ReadOnly: 'r', Append: 'wa', Truncate: 'wt' };

function assertState(isValid, message) {
  if (!isValid) throw Object.assign(new Error(message), { code: 'ERR_FILE_SYSTEM' });
}

function listDescendantUris(directoryUri) {
  const uris = [...fakeDisk.bytesByUri.keys(), ...fakeDisk.directoryUris];
  return uris.filter((uri) => uri.startsWith(`${directoryUri}/`));
}

class Entry {
  constructor(...segments) {
    this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
  }

  get parentDirectory() {
    return new Directory(posix.dirname(this.uri));
  }

  delete() {
    assertState(this.exists, `${this.uri} does not exist`);
    for (const uri of [this.uri, ...listDescendantUris(this.uri)]) {
      fakeDisk.bytesByUri.delete(uri);
      fakeDisk.directoryUris.delete(uri);
    }
  }
}

export class Directory extends Entry {
  get exists() {
    return fakeDisk.directoryUris.has(this.uri);
  }

  create({ intermediates, idempotent } = {}) {
    if (this.exists) return assertState(idempotent, `${this.uri} already exists`);
    if (intermediates) this.parentDirectory.create({ intermediates, idempotent: true });
    assertState(this.parentDirectory.exists, `The parent of ${this.uri} does not exist`);
    fakeDisk.directoryUris.add(this.uri);
  }

  info() {
    const childUris = listDescendantUris(this.uri).filter((uri) => posix.dirname(uri) === this.uri);
    return this.exists ? { files: childUris.map((uri) => posix.basename(uri)) } : {};
  }
}

export class File extends Entry {
  get exists() {
    return fakeDisk.bytesByUri.has(this.uri);
  }

  get size() {
    return fakeDisk.bytesByUri.get(this.uri)?.length ?? null;
  }

  create() {
    assertState(!this.exists, `${this.uri} already exists`);
    storeBytes(this, new Uint8Array());
  }

  async bytes() {
    return loadBytes(this).slice();
  }

  async copy(destination, { overwrite } = {}) {
    assertState(overwrite || !destination.exists, `${destination.uri} already exists`);
    storeBytes(destination, loadBytes(this));
  }

  async move(destination, options) {
    await this.copy(destination, options);
    this.delete();
    this.uri = destination.uri;
  }

  open(mode) {
    assertState(this.exists, `${this.uri} does not exist`);
    if (mode === FileMode.Truncate) storeBytes(this, new Uint8Array());
    return createHandle(this, mode);
  }
}

function loadBytes(file) {
  assertState(file.exists, `${file.uri} does not exist`);
  return fakeDisk.bytesByUri.get(file.uri);
}

function storeBytes(file, bytes) {
  assertState(file.parentDirectory.exists, `The parent of ${file.uri} does not exist`);
  assertState(bytes.length <= fakeDisk.freeBytes, 'No space left on device');
  fakeDisk.bytesByUri.set(file.uri, bytes);
}

function createHandle(file, mode) {
  fakeDisk.openHandleCount += 1;
  return {
    offset: 0,
    readBytes(length) {
      assertState(mode === FileMode.ReadOnly, 'File opened write-only');
      return loadBytes(file).slice(this.offset, this.offset + length);
    },
    writeBytes(bytes) {
      assertState(mode !== FileMode.ReadOnly, 'File opened read-only');
      storeBytes(file, new Uint8Array(Buffer.concat([loadBytes(file), bytes])));
    },
    close() {
      fakeDisk.openHandleCount -= 1;
    },
  };
}

export const Paths = {
  document: new Directory(DOCUMENT_URI),
  cache: new Directory(CACHE_URI),
  get availableDiskSpace() {
    return fakeDisk.freeBytes;
  },
};
