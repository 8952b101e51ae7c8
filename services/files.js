import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { AppError } from '../utils/AppError';

const CACHE_PREFIX = 'cache/';
// File systems refuse writes before the reported free space reaches zero.
const RESERVED_BYTES = 16 * 1024 * 1024;
const MAX_BLOCKING_MS = 16;

let blockingMs = 0;

/**
 * Most of expo-file-system is synchronous, and promises alone do not return to the event loop. So
 * that a copy or a mass deletion does not freeze the screen, this yields after MAX_BLOCKING_MS.
 */
async function runBlocking(task) {
  const startMs = performance.now();
  const result = task();
  blockingMs += performance.now() - startMs;
  if (blockingMs >= MAX_BLOCKING_MS) {
    blockingMs = 0;
    await new Promise((resolve) => setTimeout(resolve, 0));
  }
  return result;
}

function getSegments(path) {
  return path.startsWith(CACHE_PREFIX)
    ? [Paths.cache, path.slice(CACHE_PREFIX.length)]
    : [Paths.document, path];
}

const getFile = (path) => new File(...getSegments(path));
const getDirectory = (path) => new Directory(...getSegments(path));

function withHandle(file, mode, task) {
  return runBlocking(() => {
    const handle = file.open(mode);
    try {
      return task(handle);
    } finally {
      handle.close();
    }
  });
}

/**
 * Creates the parent directories of `path` and passes its File to `write`. Native errors do not
 * identify a full disk, so the free space decides whether a failure is notEnoughStorage.
 */
async function writeFile(path, byteCount, write) {
  const file = getFile(path);
  try {
    if (!file.exists) file.parentDirectory.create({ intermediates: true, idempotent: true });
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
    return withHandle(file, mode, (handle) => handle.writeBytes(bytes));
  });
}

/** Reads `length` bytes at `offset` of a File, or fewer where it ends first. */
export function readFileRange(file, offset, length) {
  return withHandle(file, FileMode.ReadOnly, (handle) => {
    handle.offset = offset;
    return handle.readBytes(length);
  });
}

/** Copies a File, which may be an Android document, to a relative path on a native thread. */
export function copyFileToPath(source, toPath) {
  return writeFile(toPath, source.size, (file) => source.copy(file, { overwrite: true }));
}

function removeEntry(path) {
  const file = getFile(path);
  const entry = file.exists ? file : getDirectory(path);
  if (entry.exists) entry.delete();
}

function getFileSize(path) {
  const file = getFile(path);
  return file.exists ? file.size : null;
}

// Directory.list would create a native object and parse a URL for each of thousands of entries.
function listNames(path) {
  const directory = getDirectory(path);
  return directory.exists ? directory.info().files : [];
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
    readRange: async (path, offset, length) => readFileRange(getFile(path), offset, length),
    writeBytes: (path, bytes) => writeThroughHandle(path, bytes, FileMode.Truncate),
    appendBytes: (path, bytes) => writeThroughHandle(path, bytes, FileMode.Append),
    move: (fromPath, toPath) =>
      writeFile(toPath, 0, (file) => getFile(fromPath).move(file, { overwrite: true })),
    copy: async (fromPath, toPath) => copyFileToPath(getFile(fromPath), toPath),
    remove: (path) => runBlocking(() => removeEntry(path)),
    getSize: (path) => runBlocking(() => getFileSize(path)),
    list: (directoryPath) => runBlocking(() => listNames(directoryPath)),
    getFreeBytes: async () => Paths.availableDiskSpace,
    getUri: (path) => getFile(path).uri,
  };
}
