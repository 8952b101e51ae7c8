import { getTemporaryPath } from '../models/paths';
import { AppError } from '../utils/AppError';

/** Resolves to a file's size in bytes, or rejects with fileMissing. */
export async function requireFileSize(files, path) {
  const sizeBytes = await files.getSize(path);
  if (sizeBytes === null) throw new AppError('fileMissing', `No file exists at path ${path}`);
  return sizeBytes;
}

/** Opens a stored file as the ByteSource that modules/light-field reads. */
export async function openByteSource(files, path) {
  const sizeBytes = await requireFileSize(files, path);
  return { sizeBytes, readRange: (offset, length) => files.readRange(path, offset, length) };
}

/** Removes unreferenced files in order. Never rejects: the next launch removes what remains. */
export async function discardFiles(files, paths) {
  for (const path of paths.filter(Boolean)) await Promise.allSettled([files.remove(path)]);
}

/** Calls `task` with a new temporary path, and removes whatever it leaves there. */
export async function withTemporaryFile({ files, crypto }, task, extension) {
  const temporaryPath = getTemporaryPath(crypto.createUuid(), extension);
  try {
    return await task(temporaryPath);
  } finally {
    await discardFiles(files, [temporaryPath]);
  }
}

/** Writes through a temporary file, so that `path` never holds part of `bytes`. */
export function writeFileAtomically(services, path, bytes) {
  return withTemporaryFile(services, async (temporaryPath) => {
    await services.files.writeBytes(temporaryPath, bytes);
    await services.files.move(temporaryPath, path);
  });
}

/** Lists the relative paths of a directory's entries. */
export async function listPaths(files, directory) {
  const names = await files.list(directory);
  return names.map((name) => `${directory}/${name}`);
}

/** Sums the sizes of the files in a directory that has no subdirectories. */
export async function getDirectorySize(files, directory) {
  const paths = await listPaths(files, directory);
  const sizes = await Promise.all(paths.map((path) => files.getSize(path)));
  return sizes.reduce((total, sizeBytes) => total + (sizeBytes ?? 0), 0);
}
