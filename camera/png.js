import { buf as computeCrc32 } from 'crc-32';
import { zlibSync } from 'fflate';

import { createDataView } from './bytes';

const SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
const CHUNK_OVERHEAD_BYTES = 12; // Length, type and CRC
const IMAGE_HEADER_BYTES = 13;
const BIT_DEPTH = 8;
const COLOR_TYPE_RGB = 2;

function createImageHeader(width, height) {
  const header = new Uint8Array(IMAGE_HEADER_BYTES);
  const view = createDataView(header);
  view.setUint32(0, width);
  view.setUint32(4, height);
  header.set([BIT_DEPTH, COLOR_TYPE_RGB], 8);
  return header;
}

/** Each scanline starts with filter type 0. */
function createScanlines(rgb, width, height) {
  const rowBytes = width * 3;
  const scanlines = new Uint8Array((rowBytes + 1) * height);
  for (let row = 0; row < height; row += 1) {
    scanlines.set(rgb.subarray(row * rowBytes, (row + 1) * rowBytes), row * (rowBytes + 1) + 1);
  }
  return scanlines;
}

/**
 * Encodes 8-bit RGB pixels without compression. Without a JIT, the filter search and deflate of a
 * PNG library block the JavaScript thread for several times a thumbnail's transfer time.
 */
export function encodePng(rgb, width, height) {
  const chunks = [
    ['IHDR', createImageHeader(width, height)],
    ['IDAT', zlibSync(createScanlines(rgb, width, height), { level: 0 })],
    ['IEND', []],
  ];
  const png = new Uint8Array(
    chunks.reduce((sum, [, data]) => sum + CHUNK_OVERHEAD_BYTES + data.length, SIGNATURE.length),
  );
  const view = createDataView(png);
  png.set(SIGNATURE);

  let offset = SIGNATURE.length;
  for (const [type, data] of chunks) {
    const crcOffset = offset + 8 + data.length;
    view.setUint32(offset, data.length);
    png.set(new TextEncoder().encode(type), offset + 4);
    png.set(data, offset + 8);
    view.setInt32(crcOffset, computeCrc32(png.subarray(offset + 4, crcOffset)));
    offset += CHUNK_OVERHEAD_BYTES + data.length;
  }
  return png;
}
