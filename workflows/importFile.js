import { hasFreeImport } from '../database/freeImports';
import { findPhotoBySensorSha1 } from '../database/photos';
import { getFileStem } from '../models/paths';
import { createPhotoFromInfo } from '../models/photo';
import { AppError } from '../utils/AppError';
import { withTemporaryFile } from './fileOperations';
import { assertNotCancelled, checkImportQuota, ensureFreeSpace } from './import/importChecks';
import { isOriginalIntact } from './import/repairOriginal';
import { storeAssembledOriginal, storeOriginal } from './import/storeOriginal';

const COPY_CHUNK_BYTES = 4 * 1024 * 1024;
const RAW_FILE_NAME = /\.raw$/i;

async function verifyFile(lightField, file, metadataFile) {
  if (metadataFile) {
    lightField.assertWithinLimit('metadataBytes', metadataFile.sizeBytes);
    const metadataBytes = await metadataFile.readRange(0, metadataFile.sizeBytes);
    return lightField.verifyOriginal(file, { metadataBytes });
  }
  const kind = await lightField.identifyFile(file);
  if (kind === 'metadata') {
    throw new AppError('missingRawFile', `No raw was picked with metadata file ${file.name}`);
  }
  if (kind === 'other' && RAW_FILE_NAME.test(file.name)) {
    throw new AppError('missingMetadataFile', `No metadata was picked with raw file ${file.name}`);
  }
  return lightField.verifyOriginal(file, {});
}

async function copyFile(files, file, path, { signal, onProgress }) {
  const totalBytes = file.sizeBytes;
  for (let offset = 0; offset < totalBytes; offset += COPY_CHUNK_BYTES) {
    const length = Math.min(COPY_CHUNK_BYTES, totalBytes - offset);
    const bytes = await file.readRange(offset, length);
    if (bytes.length !== length) {
      throw new AppError('truncatedFile', `Read ${bytes.length} of ${length} bytes at ${offset}`);
    }
    await files.appendBytes(path, bytes);
    onProgress({ status: 'verifying', receivedBytes: offset + length, totalBytes });
    assertNotCancelled(signal);
  }
}

/**
 * Imports one picked container, or a picked raw with its metadata file. Options and result are
 * those of importPhoto. The file is verified first, because the quota depends on its identity.
 */
export async function importFile(
  services,
  [file, metadataFile],
  { signal, onProgress = () => {} } = {},
) {
  const { crypto, database, files, lightField } = services;
  onProgress({ status: 'verifying' });
  const verified = await verifyFile(lightField, file, metadataFile);
  const duplicate = await findPhotoBySensorSha1(database, verified.sensorSha1);
  if (!duplicate) {
    await checkImportQuota(database, await hasFreeImport(database, verified.sensorSha1));
  } else if (await isOriginalIntact(services, duplicate)) {
    return { photo: duplicate, isDuplicate: true };
  }
  await ensureFreeSpace(files, file.sizeBytes);
  assertNotCancelled(signal);

  const newPhoto = createPhotoFromInfo(crypto.createUuid(), getFileStem(file.name), verified.info);
  const original = { ...verified, newPhoto };
  if (verified.containerChunks) return storeAssembledOriginal(services, original);
  return withTemporaryFile(services, async (path) => {
    await copyFile(files, file, path, { signal, onProgress });
    return storeOriginal(services, path, original);
  });
}
