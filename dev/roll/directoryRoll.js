import { openAsBlob, readdirSync } from 'node:fs';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import { createByteSource, readPicture, verifyOriginal } from '../../modules/light-field/formats';
import { readAllBytes } from '../../modules/light-field/formats/byteSource';
import { computeSha1 } from '../scenes/container';
import { listShots } from './generatedRoll';
import { renderRawThumbnail } from './rawThumbnail';

const PHOTO_EXTENSION = /\.(lf[pr](\.gz)?|raw)$/i;
const METADATA_EXTENSION = /\.(txt|json)$/i;

/** Lists the photos under `directory` as `{ filePath, metadataPath }`. */
function listPhotoFiles(directory) {
  const paths = readdirSync(directory, { recursive: true }).map((name) =>
    path.join(directory, name),
  );
  const metadataPaths = paths.filter((filePath) => METADATA_EXTENSION.test(filePath));
  return paths
    .filter((filePath) => PHOTO_EXTENSION.test(filePath))
    .sort()
    .map((filePath) => ({
      filePath,
      metadataPath: metadataPaths.find(
        (candidate) =>
          candidate.replace(METADATA_EXTENSION, '') === filePath.replace(/\.raw$/i, ''),
      ),
    }));
}

/** Opens a photo as a container, decompressing it or assembling it from a raw and its metadata. */
async function openContainer({ filePath, metadataPath }) {
  if (/\.gz$/i.test(filePath)) return createByteSource(gunzipSync(await readFile(filePath)));
  const blob = await openAsBlob(filePath);
  const source = {
    sizeBytes: blob.size,
    readRange: (offset, length) => blob.slice(offset, offset + length).bytes(),
  };
  if (!metadataPath) return source;
  const metadataBytes = await readFile(metadataPath);
  const { containerChunks } = await verifyOriginal(source, { metadataBytes, computeSha1 });
  return createByteSource(Buffer.concat(containerChunks));
}

async function readThumb(photoFile) {
  const { frame, sensor, previewJpeg } = await readPicture(await openContainer(photoFile));
  const bytes = previewJpeg
    ? await readAllBytes(previewJpeg)
    : renderRawThumbnail(frame, await readAllBytes(sensor));
  return { bytes, extension: 'jpg' };
}

async function createRollEntry(photoFile, source, info) {
  const readBytes = async () => readAllBytes(await openContainer(photoFile));
  return {
    id: info.pictureId || `sha1-${computeSha1(photoFile.filePath)}`,
    name: path.basename(photoFile.filePath).replace(PHOTO_EXTENSION, ''),
    model: info.model,
    serial: info.cameraSerial,
    capturedAt: info.capturedAt ?? (await stat(photoFile.filePath)).mtime.toISOString(),
    sizeBytes: source.sizeBytes,
    readSha1: async () => computeSha1(await readBytes()),
    readBytes,
    readThumb: () => readThumb(photoFile),
  };
}

async function readRollEntry(photoFile) {
  try {
    const source = await openContainer(photoFile);
    return await createRollEntry(photoFile, source, (await readPicture(source)).info);
  } catch (error) {
    if (error.name !== 'LightFieldError') throw error;
    // A file that cannot be developed is served as it is, so that the app's refusal can be seen.
    const { filePath } = photoFile;
    return createRollEntry({ filePath }, await openContainer({ filePath }), {});
  }
}

/** Returns a `loadRoll` of the files under `directory`, each on the roll of its camera model. */
export function createDirectoryRollLoader(directory) {
  const photoFiles = listPhotoFiles(directory);
  let entries;
  return async function loadRoll(model, { shotCount = 0 } = {}) {
    entries ??= await Promise.all(photoFiles.map(readRollEntry));
    const defaultModel = entries.find((entry) => entry.model)?.model ?? 'gen1';
    const photos = entries.filter((entry) => (entry.model ?? defaultModel) === model);
    const uniquePhotos = new Map(photos.map((photo) => [photo.id, photo])).values();
    return [...uniquePhotos, ...listShots(model, shotCount)];
  };
}
