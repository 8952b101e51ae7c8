import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { getTemporaryPath } from '../models/paths';
import { copyUriToPath, createFiles, readUriRange } from './files';

/** An iOS file, which the picker has cloned into the cache directory. */
function openCachedFile({ uri, name, size }) {
  return {
    name,
    sizeBytes: size,
    readRange: async (offset, length) => readUriRange(uri, offset, length),
    async release() {
      const file = new File(uri);
      if (file.exists) file.delete();
    },
  };
}

/** An Android document. Its provider may not support seeking, so the first read copies it. */
function openDocument({ uri, name, size }) {
  const files = createFiles();
  const path = getTemporaryPath(randomUUID());
  let copying = null;

  function forgetFailedCopy(error) {
    copying = null;
    throw error;
  }

  return {
    name,
    sizeBytes: size ?? new File(uri).size,
    async readRange(offset, length) {
      copying ??= copyUriToPath(uri, path).catch(forgetFailedCopy);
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
