import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { getTemporaryPath } from '../models/paths';
import { AppError } from '../utils/AppError';
import { copyFileToPath, createFiles, readFileRange } from './files';

/** An iOS file, which the picker has cloned into the cache directory. */
function openCachedFile({ uri, name, size }) {
  const file = new File(uri);
  return {
    name,
    sizeBytes: size,
    readRange: (offset, length) => readFileRange(file, offset, length),
    async release() {
      if (file.exists) file.delete();
    },
  };
}

/** An Android document. Opening it can wait for a download, so the first read copies it. */
function openDocument({ uri, name, size }) {
  const files = createFiles();
  const document = new File(uri);
  const sizeBytes = size ?? document.size;
  const path = getTemporaryPath(randomUUID());
  let copying = null;

  async function copyDocument() {
    await copyFileToPath(document, path);
    // The copy of a document that its provider serves through a pipe succeeds with no bytes.
    const copiedBytes = await files.getSize(path);
    if (copiedBytes !== sizeBytes) {
      throw new AppError('fileUnreadable', `Copied ${copiedBytes} of ${sizeBytes} bytes of ${uri}`);
    }
  }

  function forgetFailedCopy(error) {
    copying = null;
    throw error;
  }

  return {
    name,
    sizeBytes,
    async readRange(offset, length) {
      copying ??= copyDocument().catch(forgetFailedCopy);
      await copying;
      return files.readRange(path, offset, length);
    },
    release: () => files.remove(path),
  };
}

/**
 * `pickFiles()` opens the system file picker and resolves to the chosen files, or to none if it is
 * cancelled. Each is a ByteSource with a `name`, and a `release()` that removes the app's copy.
 */
export function createDocumentPicker() {
  return {
    async pickFiles() {
      // Android's picker would copy a whole archive on the main thread, which freezes the app.
      const copyToCacheDirectory = Platform.OS !== 'android';
      const { canceled, assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory });
      return canceled ? [] : assets.map(copyToCacheDirectory ? openCachedFile : openDocument);
    },
  };
}
