import { AppError } from '../utils/AppError';
import { encodePng } from './png';

const SIDE_PIXELS = 128;
const LAST_INDEX = SIDE_PIXELS - 1;
export const YUY2_THUMBNAIL_BYTES = SIDE_PIXELS * SIDE_PIXELS * 2;

/** By EXIF orientation: the upright pixel index of the sensor's pixel (x, y). */
const UPRIGHT_INDEX_FUNCTIONS = {
  1: (x, y) => y * SIDE_PIXELS + x,
  3: (x, y) => (LAST_INDEX - y) * SIDE_PIXELS + (LAST_INDEX - x),
  6: (x, y) => x * SIDE_PIXELS + (LAST_INDEX - y),
  8: (x, y) => (LAST_INDEX - x) * SIDE_PIXELS + y,
};

/** Converts the camera's YUY2 thumbnail (Y0 U Y1 V, full-range BT.601) to an upright PNG. */
export function convertThumbnailToPng(yuy2, orientation) {
  if (yuy2.length !== YUY2_THUMBNAIL_BYTES) {
    throw new AppError(
      'corruptDownload',
      `Thumbnail has ${yuy2.length} bytes; expected ${YUY2_THUMBNAIL_BYTES}`,
    );
  }
  const getUprightIndex = UPRIGHT_INDEX_FUNCTIONS[orientation] ?? UPRIGHT_INDEX_FUNCTIONS[1];
  const rgb = new Uint8ClampedArray(SIDE_PIXELS * SIDE_PIXELS * 3);

  for (let y = 0; y < SIDE_PIXELS; y += 1) {
    for (let x = 0; x < SIDE_PIXELS; x += 1) {
      const lumaOffset = (y * SIDE_PIXELS + x) * 2;
      const pairOffset = lumaOffset - (x % 2) * 2;
      const luma = yuy2[lumaOffset];
      const u = yuy2[pairOffset + 1] - 128;
      const v = yuy2[pairOffset + 3] - 128;
      const rgbOffset = getUprightIndex(x, y) * 3;
      rgb[rgbOffset] = luma + 1.402 * v;
      rgb[rgbOffset + 1] = luma - 0.344136 * u - 0.714136 * v;
      rgb[rgbOffset + 2] = luma + 1.772 * u;
    }
  }
  return encodePng(rgb, SIDE_PIXELS, SIDE_PIXELS);
}
