import { AppError } from '../utils/AppError';
import { createDataView } from './bytes';

const CHUNK_BYTES = 64 * 1024;

/**
 * @typedef {object} Content Something that the camera can load.
 * @property {object} request The load request.
 * @property {number} maxBytes A larger size reply is refused before any read or allocation.
 * @property {string} errorCode The code for truncated or, by default, oversized content.
 * @property {string} [oversizeCode]
 */

/** Loads `content` and resolves to its size in bytes, or to 0 if the camera does not have it. */
export async function loadContent(sendRequest, content) {
  const { request, maxBytes, errorCode, oversizeCode = errorCode } = content;
  const loadReply = await sendRequest(request);
  if (request.argument && loadReply.length === 0) return 0;

  const sizeReply = await sendRequest({ command: 'querySize' });
  const sizeBytes = sizeReply.length < 4 ? 0 : createDataView(sizeReply).getUint32(0, true);
  if (sizeBytes > maxBytes) {
    throw new AppError(
      oversizeCode,
      `${request.command} loaded ${sizeBytes} bytes; the limit is ${maxBytes}`,
    );
  }
  return sizeBytes;
}

/** Reads at least one byte of the loaded content, starting at `offset` and ending by `endOffset`. */
export async function readChunk(sendRequest, content, offset, endOffset) {
  const length = Math.min(CHUNK_BYTES, endOffset - offset);
  const chunk = await sendRequest({ command: 'read', offset, length });
  if (chunk.length === 0) {
    throw new AppError(content.errorCode, `Content ended at offset ${offset} of ${endOffset}`);
  }
  return chunk;
}

/** Reads the first `byteCount` bytes of the loaded content. */
export async function readLoadedBytes(sendRequest, content, byteCount) {
  const bytes = new Uint8Array(byteCount);
  let offset = 0;
  while (offset < byteCount) {
    const chunk = await readChunk(sendRequest, content, offset, byteCount);
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Transfers all of `content` into memory. The result is empty if the camera does not have it. */
export function fetchContent(channel, content) {
  return channel.runExclusive(async (sendRequest) =>
    readLoadedBytes(sendRequest, content, await loadContent(sendRequest, content)),
  );
}
