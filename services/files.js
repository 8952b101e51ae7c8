import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { AppError } from '../utils/AppError';

const CACHE_PREFIX = 'cache/';
// File systems refuse writes before the reported free space reaches zero.
const RESERVED_BYTES = 16 * 1024 * 1024;

function getUri(path) {
  return path.startsWith(CACHE_PREFIX)
    ? Paths.join(Paths.cache, path.slice(CACHE_PREFIX.length))
    : Paths.join(Paths.document, path);
}

function getFile(path) {
  return new File(getUri(path));
}

function withHandle(file, mode, task) {
  const handle = file.open(mode);
  try {
    return task(handle);
  } finally {
    handle.close();
  }
}

/**
 * Creates the parent directories of `path` and passes its File to `write`. Native errors do not
 * identify a full disk, so the free space decides whether a failure is notEnoughStorage.
 */
async function writeFile(path, byteCount, write) {
  const file = getFile(path);
  try {
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    await write(file);
  } catch (cause) {
    if (Paths.availableDiskSpace >= byteCount + RESERVED_BYTES) throw cause;
    throw new AppError('notEnoughStorage', `No space for ${byteCount} bytes at ${path}`, { cause });
  }
}

// File.write is not used. On a full disk, Android ignores its short write and iOS, when appending,
// raises an Objective-C exception. A handle throws an ordinary error on both.
function writeThroughHandle(path, bytes, mode) {
  return writeFile(path, bytes.length, (file) => {
    if (!file.exists) file.create();
    withHandle(file, mode, (handle) => handle.writeBytes(bytes));
  });
}

/** Reads `length` bytes at `offset` of a file URI, or fewer where the file ends first. */
export function readUriRange(uri, offset, length) {
  return withHandle(new File(uri), FileMode.ReadOnly, (handle) => {
    handle.offset = offset;
    return handle.readBytes(length);
  });
}

/** Copies a file or Android document URI to a relative path, off the JavaScript thread. */
export function copyUriToPath(uri, toPath) {
  const source = new File(uri);
  return writeFile(toPath, source.size, (file) => source.copy(file, { overwrite: true }));
}

/**
 * The app's files, by relative POSIX path. A path under `cache/` lies in the cache directory, which
 * the system may empty; any other lies in the document directory. Writing creates parent
 * directories, and rejects with notEnoughStorage on a full disk. Only `getUri` is synchronous.
 *
 * - `readBytes(path)`, `readRange(path, offset, length)`
 * - `writeBytes(path, bytes)`, `appendBytes(path, bytes)`
 * - `move(fromPath, toPath)`, `copy(fromPath, toPath)`: of one file; they replace `toPath`
 * - `remove(path)`: a file or a directory, if it exists
 * - `getSize(path)`: null if the file does not exist
 * - `list(directoryPath)`: the entries' names; empty if the directory does not exist
 * - `getFreeBytes()`, `getUri(path)`
 */
export function createFiles() {
  return {
    readBytes: async (path) => getFile(path).bytes(),
    readRange: async (path, offset, length) => readUriRange(getUri(path), offset, length),
    writeBytes: (path, bytes) => writeThroughHandle(path, bytes, FileMode.Truncate),
    appendBytes: (path, bytes) => writeThroughHandle(path, bytes, FileMode.Append),
    move: (fromPath, toPath) =>
      writeFile(toPath, 0, (file) => getFile(fromPath).move(file, { overwrite: true })),
    copy: async (fromPath, toPath) => copyUriToPath(getUri(fromPath), toPath),
    async remove(path) {
      const file = getFile(path);
      const entry = file.exists ? file : new Directory(getUri(path));
      if (entry.exists) entry.delete();
    },
    async getSize(path) {
      const file = getFile(path);
      return file.exists ? file.size : null;
    },
    async list(directoryPath) {
      // Directory.list would create a native object and parse a URL for each of thousands of entries.
      const directory = new Directory(getUri(directoryPath));
      return directory.exists ? directory.info().files : [];
    },
    getFreeBytes: async () => Paths.availableDiskSpace,
    getUri,
  };
}
