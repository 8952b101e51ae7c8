import { del, entries, set } from 'idb-keyval';

const CACHE_PREFIX = 'cache/';
const MIME_TYPES = { gif: 'image/gif', jpg: 'image/jpeg', mp4: 'video/mp4', png: 'image/png' };

/**
 * The `files` service over blobs. IndexedDB keeps them across reloads, except those under `cache/`,
 * which a phone may also evict. `restoreFiles()` must resolve before the service is used.
 */
export function createBrowserFiles(device) {
  const filesByPath = new Map();

  function getBlob(path) {
    if (!filesByPath.has(path)) throw new Error(`No file exists at ${path}`);
    return filesByPath.get(path).blob;
  }

  function registerBlob(path, blob) {
    URL.revokeObjectURL(filesByPath.get(path)?.uri);
    filesByPath.set(path, { blob, uri: URL.createObjectURL(blob) });
  }

  async function writeParts(path, parts) {
    const blob = new Blob(parts, { type: MIME_TYPES[path.split('.').at(-1)] });
    registerBlob(path, blob);
    if (!path.startsWith(CACHE_PREFIX)) await set(path, blob);
  }

  function listDescendants(directoryPath) {
    return [...filesByPath.keys()].filter((path) => path.startsWith(`${directoryPath}/`));
  }

  async function remove(removedPath) {
    for (const path of [removedPath, ...listDescendants(removedPath)]) {
      URL.revokeObjectURL(filesByPath.get(path)?.uri);
      if (filesByPath.delete(path)) await del(path);
    }
  }

  const files = {
    readBytes: async (path) => readBlob(getBlob(path)),
    readRange: async (path, offset, length) => readBlob(getBlob(path), offset, length),
    writeBytes: (path, bytes) => writeParts(path, [bytes]),
    appendBytes: (path, bytes) => writeParts(path, [filesByPath.get(path)?.blob ?? '', bytes]),
    getSize: async (path) => filesByPath.get(path)?.blob.size ?? null,
    copy: async (fromPath, toPath) => writeParts(toPath, [getBlob(fromPath)]),
    async move(fromPath, toPath) {
      await files.copy(fromPath, toPath);
      await remove(fromPath);
    },
    remove,
    async list(directoryPath) {
      const getChildName = (path) => path.slice(directoryPath.length + 1).split('/')[0];
      return [...new Set(listDescendants(directoryPath).map(getChildName))];
    },
    getFreeBytes: async () => device.freeBytes,
    // As on a phone, a missing file has a URI that fails to load.
    getUri: (path) => filesByPath.get(path)?.uri ?? 'data:,',
  };

  async function restoreFiles() {
    for (const [path, blob] of await entries()) registerBlob(path, blob);
  }

  const findPath = (uri) => [...filesByPath.keys()].find((path) => files.getUri(path) === uri);

  return { files, restoreFiles, findPath };
}

export async function readBlob(blob, offset = 0, length = blob.size) {
  return new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer());
}
