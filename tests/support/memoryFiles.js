import { AppError } from '../../utils/AppError';

const DEFAULT_CAPACITY_BYTES = 64 * 1024 ** 3;
const RELATIVE_PATH = /^[\w-]+(\/[\w-][\w.-]*)*$/;

/**
 * The `files` service in memory. It rejects any path that is not plain, relative ASCII.
 *
 * Tests also get `listAllPaths(prefix)` and the mutable `disk`: `bytesByPath`, `capacityBytes`, and
 * the `containerUri` that iOS changes on an update.
 */
export function createMemoryFiles() {
  const bytesByPath = new Map();
  const disk = { bytesByPath, capacityBytes: DEFAULT_CAPACITY_BYTES, containerUri: 'file:///app' };

  function getFreeBytes() {
    const usedBytes = [...bytesByPath.values()].reduce((total, bytes) => total + bytes.length, 0);
    return Math.max(0, disk.capacityBytes - usedBytes);
  }

  function readFile(path) {
    if (!bytesByPath.has(path)) throw new Error(`No file exists at path ${path}`);
    return bytesByPath.get(path);
  }

  function writeFile(path, bytes, addedByteCount = bytes.length) {
    if (!RELATIVE_PATH.test(path)) throw new Error(`Path ${path} is not a plain relative path`);
    if (addedByteCount > getFreeBytes()) {
      throw new AppError('notEnoughStorage', `No space for ${addedByteCount} bytes at ${path}`);
    }
    bytesByPath.set(path, bytes);
  }

  function listAllPaths(prefix = '') {
    return [...bytesByPath.keys()].filter((path) => path.startsWith(prefix));
  }

  return {
    readBytes: async (path) => readFile(path).slice(),
    readRange: async (path, offset, length) => readFile(path).slice(offset, offset + length),
    writeBytes: async (path, bytes) => writeFile(path, new Uint8Array(bytes)),
    async appendBytes(path, bytes) {
      const existingBytes = bytesByPath.get(path) ?? [];
      const joinedBytes = new Uint8Array(existingBytes.length + bytes.length);
      joinedBytes.set(existingBytes);
      joinedBytes.set(bytes, existingBytes.length);
      writeFile(path, joinedBytes, bytes.length);
    },
    async move(fromPath, toPath) {
      writeFile(toPath, readFile(fromPath), 0);
      bytesByPath.delete(fromPath);
    },
    copy: async (fromPath, toPath) => writeFile(toPath, readFile(fromPath)),
    async remove(path) {
      [path, ...listAllPaths(`${path}/`)].forEach((removedPath) => bytesByPath.delete(removedPath));
    },
    getSize: async (path) => bytesByPath.get(path)?.length ?? null,
    async list(directoryPath) {
      const paths = listAllPaths(`${directoryPath}/`);
      return [...new Set(paths.map((path) => path.slice(directoryPath.length + 1).split('/')[0]))];
    },
    getFreeBytes: async () => getFreeBytes(),
    getUri: (path) => `${disk.containerUri}/${path}`,
    disk,
    listAllPaths,
  };
}
