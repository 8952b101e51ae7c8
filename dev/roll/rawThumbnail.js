import { encodePreview } from '../scenes/previews';
import { createLensletFinder } from '../scenes/sensor';
import { createSrgbImage } from '../scenes/srgb';

const WINDOW_PIXELS = 4;
const SITES_PER_WINDOW = [4, 8, 4];

function readSensorValue({ bitsPerPixel, bytesPerRow }, bytes, x, y) {
  if (bitsPerPixel === 10) {
    const group = y * bytesPerRow + 5 * (x >> 2);
    return (bytes[group + (x & 3)] << 2) | ((bytes[group + 4] >> (2 * (x & 3))) & 3);
  }
  const group = y * bytesPerRow + 3 * (x >> 1);
  const pair = (bytes[group] << 16) | (bytes[group + 1] << 8) | bytes[group + 2];
  return x & 1 ? pair & 0xfff : pair >> 12;
}

/** Returns the linear sRGB of the square of sensor pixels whose corner is (`left`, `top`). */
function developWindow(frame, bytes, left, top) {
  const { bayerPattern, blackLevel, whiteLevel, wbGains, colorMatrix, exposureStops } = frame;
  const levels = [0, 0, 0];
  for (let y = top; y < top + WINDOW_PIXELS; y += 1) {
    for (let x = left; x < left + WINDOW_PIXELS; x += 1) {
      const channel = 'RGB'.indexOf(bayerPattern[2 * (y & 1) + (x & 1)]);
      const signal = readSensorValue(frame, bytes, x, y) - blackLevel[0];
      levels[channel] += signal / (whiteLevel - blackLevel[0]) / SITES_PER_WINDOW[channel];
    }
  }
  const [red, green, blue] = levels.map(
    (level, channel) => Math.min(1, level * wbGains[channel]) * 2 ** exposureStops,
  );
  return [0, 3, 6].map(
    (row) => colorMatrix[row] * red + colorMatrix[row + 1] * green + colorMatrix[row + 2] * blue,
  );
}

/** Develops the centre of each lenslet to a JPEG, for a file without an embedded preview. */
export function renderRawThumbnail(frame, sensorBytes) {
  const { width, height, grid } = frame;
  const offsetPixels = { x: grid.origin.x - (width - 1) / 2, y: grid.origin.y - (height - 1) / 2 };
  const findLensletCenter = createLensletFinder({
    ...frame,
    grid: { ...grid, offsetPixels },
    pitchPixels: grid.pitch,
  });
  const center = [0, 0];

  function getColor(x, y) {
    findLensletCenter((x + 1) * grid.pitch, (y + 1) * grid.pitch, center);
    const [left, top] = center.map((value) => Math.round(value - (WINDOW_PIXELS - 1) / 2));
    return developWindow(frame, sensorBytes, left, top);
  }

  const [columnCount, rowCount] = [width, height].map((size) => Math.floor(size / grid.pitch) - 1);
  return encodePreview(createSrgbImage(columnCount, rowCount, getColor)).bytes;
}
