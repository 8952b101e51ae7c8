// Measurements of a view or a detail layer: an RGBA image of the square root of camera RGB.

const { abs, max, round } = Math;

const CHANNELS = [0, 1, 2];
const WHOLE_IMAGE = { x: 0.5, y: 0.5, radius: 0.5 };

/** The byte offsets of the pixels within `radius` of (`x`, `y`), all in fractions of each side. */
function listOffsets({ width, height }, { x, y, radius }) {
  const offsets = [];
  for (let row = round((y - radius) * height); row < round((y + radius) * height); row += 1) {
    const endColumn = round((x + radius) * width);
    for (let column = round((x - radius) * width); column < endColumn; column += 1) {
      offsets.push(4 * (row * width + column));
    }
  }
  return offsets;
}

/** The mean linear sRGB of a patch, at an exposure gain of 1. */
export function measureLinearSrgb(image, { colorMatrix }, patch = WHOLE_IMAGE) {
  const offsets = listOffsets(image, patch);
  const cameraRgb = CHANNELS.map(
    (channel) =>
      offsets.reduce((sum, offset) => sum + (image.data[offset + channel] / 255) ** 2, 0) /
      offsets.length,
  );
  return CHANNELS.map((row) =>
    cameraRgb.reduce((sum, value, column) => sum + colorMatrix[3 * row + column] * value, 0),
  );
}

/** The largest difference in any channel of a patch, from 0 to 255. */
export function measureMaxDifference(first, second, patch = WHOLE_IMAGE) {
  const getDifference = (offset) =>
    max(
      ...CHANNELS.map((channel) =>
        abs(first.data[offset + channel] - second.data[offset + channel]),
      ),
    );
  return listOffsets(first, patch).reduce((peak, offset) => max(peak, getDifference(offset)), 0);
}

export function measureLensletError({ origin, columnStep, rowStep }, [i, j], expectedCenter) {
  const getError = (axis) =>
    origin[axis] + i * columnStep[axis] + j * rowStep[axis] - expectedCenter[axis];
  return Math.hypot(getError(0), getError(1));
}

export function expectAllWithin(values, expectedValues, tolerance) {
  const errors = values.map((value, index) => abs(value - expectedValues[index]));
  expect(max(...errors)).toBeLessThanOrEqual(tolerance);
}
