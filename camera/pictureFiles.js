import { AppError } from '../utils/AppError';
import { hasBytesAt } from './bytes';
import { YUY2_THUMBNAIL_BYTES } from './thumbnail';
import { loadContent, readLoadedBytes } from './transfer';

const MEBIBYTE = 1024 * 1024;
const CONTAINER_MAGIC = [0x89, 0x4c, 0x46, 0x50, 0x0d, 0x0a, 0x1a, 0x0a];
const JPEG_MAGIC = [0xff, 0xd8, 0xff];
const START_OFFSETS = [0, 4]; // Content that is loaded by ID has a 4-byte prefix.
const PREFIX_BYTES = 12;

const FORMAT_MATCHERS = {
  container: ({ prefix, startOffset }) => hasBytesAt(prefix, startOffset, CONTAINER_MAGIC),
  jpeg: ({ prefix, startOffset }) => hasBytesAt(prefix, startOffset, JPEG_MAGIC),
  yuy2: ({ startOffset, endOffset }) => endOffset - startOffset === YUY2_THUMBNAIL_BYTES,
};

/** How each model serves a picture's files. `idSuffix` selects the file in a load by ID. */
const FILE_KINDS = {
  original: {
    maxBytes: 256 * MEBIBYTE,
    gen1: { extension: 'RAW', format: 'raw' },
    gen2: { extension: 'LFR', idSuffix: '1', possibleFormats: ['container'] },
  },
  thumbnail: {
    maxBytes: 2 * MEBIBYTE,
    gen1: { extension: '128', format: 'yuy2' },
    gen2: { extension: '128', idSuffix: '3', possibleFormats: ['jpeg', 'yuy2'] },
  },
  metadata: { maxBytes: MEBIBYTE, gen1: { extension: 'TXT', format: 'json' } },
};

function listLoadRequests({ pictureId, directory, name }, { extension, idSuffix }) {
  const byPath = { command: 'loadFile', argument: `I:\\DCIM\\${directory}\\${name}.${extension}` };
  if (!pictureId || !idSuffix) return [byPath];
  return [{ command: 'loadPicture', argument: pictureId + idSuffix }, byPath];
}

async function identifyFormat(sendRequest, { content, endOffset }, possibleFormats) {
  const prefix = await readLoadedBytes(sendRequest, content, Math.min(PREFIX_BYTES, endOffset));
  return possibleFormats
    .flatMap((format) => START_OFFSETS.map((startOffset) => ({ format, startOffset })))
    .find(({ format, startOffset }) => FORMAT_MATCHERS[format]({ prefix, startOffset, endOffset }));
}

/**
 * Loads a picture's original, thumbnail or metadata, and resolves to `{ content, format,
 * startOffset, endOffset }`. The offsets delimit the file within the loaded content.
 */
export async function loadPictureFile(sendRequest, { model, picture, kind }) {
  const { maxBytes, [model]: variant } = FILE_KINDS[kind];
  let errorCode = 'photoNotOnCamera';

  for (const request of listLoadRequests(picture, variant)) {
    const content = { request, maxBytes, errorCode: 'corruptDownload' };
    const file = { content, startOffset: 0, endOffset: await loadContent(sendRequest, content) };
    if (file.endOffset === 0) continue;
    if (variant.format) return { ...file, format: variant.format };

    const match = await identifyFormat(sendRequest, file, variant.possibleFormats);
    if (match) return { ...file, ...match };
    errorCode = 'corruptDownload';
  }
  throw new AppError(errorCode, `The camera has no readable ${kind} for picture ${picture.id}`);
}

/** Transfers a thumbnail or metadata file into memory, and resolves to `{ bytes, format }`. */
export function fetchPictureFile(channel, descriptor) {
  return channel.runExclusive(async (sendRequest) => {
    const file = await loadPictureFile(sendRequest, descriptor);
    const bytes = await readLoadedBytes(sendRequest, file.content, file.endOffset);
    return { bytes: bytes.subarray(file.startOffset), format: file.format };
  });
}
