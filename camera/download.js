import { readMetadataSummary } from '../modules/light-field/formats';
import { AppError } from '../utils/AppError';
import { fetchPictureFile, loadPictureFile } from './pictureFiles';
import { loadContent, readChunk } from './transfer';

/**
 * Returns a channel whose operations reject as soon as `signal` aborts, also on a stalled link.
 * The abandoned operation still consumes its reply, so the connection stays usable.
 */
function createCancellableChannel(channel, signal) {
  const runExclusive = (operation, owner) =>
    new Promise((resolve, reject) => {
      const handleAbort = () => reject(new AppError('cancelled', 'The download was cancelled'));
      if (signal?.aborted) return handleAbort();
      signal?.addEventListener('abort', handleAbort);
      channel
        .runExclusive(operation, owner)
        .then(resolve, reject)
        .finally(() => signal?.removeEventListener('abort', handleAbort));
    });
  return { runExclusive };
}

/** Fetches a gen1 picture's .TXT and checks that its path still belongs to that picture. */
async function fetchMetadata(channel, { model, picture }) {
  const { bytes } = await fetchPictureFile(channel, { model, picture, kind: 'metadata' });
  const { pictureId } = readMetadataSummary(bytes);
  if (pictureId && picture.pictureId && pictureId !== picture.pictureId.toLowerCase()) {
    throw new AppError(
      'corruptDownload',
      `${picture.name}.TXT describes ${pictureId}; expected ${picture.pictureId}`,
    );
  }
  return bytes;
}

/**
 * Streams the original to `sink`. The socket is released after each chunk, so that the shutter and
 * the picture list need not wait for the file; it is loaded again after such an interruption.
 */
async function streamOriginal(channel, { model, picture, onProgress, sink }) {
  const descriptor = { model, picture, kind: 'original' };
  const { content, startOffset, endOffset } = await channel.runExclusive(
    (sendRequest) => loadPictureFile(sendRequest, descriptor),
    descriptor,
  );
  const sizeBytes = endOffset - startOffset;
  let receivedBytes = sink.offset;

  async function readNextChunk(sendRequest, isUninterrupted) {
    const loadedBytes = isUninterrupted ? endOffset : await loadContent(sendRequest, content);
    if (loadedBytes !== endOffset) {
      const code = loadedBytes === 0 ? 'photoNotOnCamera' : 'corruptDownload';
      throw new AppError(code, `Content size changed from ${endOffset} to ${loadedBytes} bytes`);
    }
    return readChunk(sendRequest, content, startOffset + receivedBytes, endOffset);
  }

  onProgress(receivedBytes, sizeBytes);
  while (receivedBytes < sizeBytes) {
    const chunk = await channel.runExclusive(readNextChunk, descriptor);
    await sink.write(chunk);
    receivedBytes += chunk.length;
    onProgress(receivedBytes, sizeBytes);
  }
  return sizeBytes;
}

export async function downloadPicture(commandChannel, options) {
  const channel = createCancellableChannel(commandChannel, options.signal);
  if (options.model !== 'gen1') return { sizeBytes: await streamOriginal(channel, options) };

  // A .RAW has no hash and all have one size. Checking the ID before and after the transfer
  // detects a file number that the camera reused for another picture.
  await fetchMetadata(channel, options);
  const sizeBytes = await streamOriginal(channel, options);
  return { sizeBytes, metadataBytes: await fetchMetadata(channel, options) };
}
