import { encodePreview } from '../scenes/previews';
import { createLensletFinder } from '../scenes/sensor';
import { createSrgbImage } from '../scenes/srgb';

const TENT_RADIUS_PIXELS = 4;
// The tent's weights sum to the radius to the fourth power; green has half of the sites.
const WEIGHT_SUMS = [0.25, 0.5, 0.25].map((share) => share * TENT_RADIUS_PIXELS ** 4);

const getTentWeight = (offsetPixels) => TENT_RADIUS_PIXELS - Math.abs(offsetPixels);

function readSensorValue({ bitsPerPixel, bytesPerRow }, bytes, x, y) {
  if (bitsPerPixel === 10) {
    const group = y * bytesPerRow + 5 * (x >> 2);
    return (bytes[group + (x & 3)] << 2) | ((bytes[group + 4] >> (2 * (x & 3))) & 3);
  }
  const group = y * bytesPerRow + 3 * (x >> 1);
  const pair = (bytes[group] << 16) | (bytes[group + 1] << 8) | bytes[group + 2];
  return x & 1 ? pair & 0xfff : pair >> 12;
}

/** Returns the linear sRGB around a point of the sensor, weighted by a tent filter. */
function developPoint(frame, bytes, [centerX, centerY]) {
  const { bayerPattern, blackLevel, whiteLevel, wbGains, colorMatrix, exposureStops } = frame;
  const levels = [0, 0, 0];
  for (let y = Math.ceil(centerY - TENT_RADIUS_PIXELS); y < centerY + TENT_RADIUS_PIXELS; y += 1) {
    for (
      let x = Math.ceil(centerX - TENT_RADIUS_PIXELS);
      x < centerX + TENT_RADIUS_PIXELS;
      x += 1
    ) {
      const channel = 'RGB'.indexOf(bayerPattern[2 * (y & 1) + (x & 1)]);
      const signal = readSensorValue(frame, bytes, x, y) - blackLevel[0];
      const weight = getTentWeight(x - centerX) * getTentWeight(y - centerY);
      const level = Math.min(1, (wbGains[channel] * signal) / (whiteLevel - blackLevel[0]));
      levels[channel] += (weight * level) / WEIGHT_SUMS[channel];
    }
  }
  const [red, green, blue] = levels.map((level) => level * 2 ** exposureStops);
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
    return developPoint(frame, sensorBytes, center);
  }

  const [columnCount, rowCount] = [width, height].map((size) => Math.floor(size / grid.pitch) - 1);
  return encodePreview(createSrgbImage(columnCount, rowCount, getColor)).bytes;
}
