// Measurements of an RGBA image `{ width, height, data }`. A patch `{ x, y, radius }` is a square
// in fractions of the image, with `radius` relative to the width.

// Reading a global is slow in Jest's sandbox, and these run for every pixel.
const { abs, floor, max, min, round } = Math;

const WHOLE_IMAGE = { x: 0.5, y: 0.5, radius: 1 };
const MAX_SHIFT_PIXELS = 16;

export function getPixel({ width, height, data }, { x, y }) {
  const offset = 4 * (floor(y * height) * width + floor(x * width));
  return [...data.subarray(offset, offset + 3)];
}

export function getLuma({ width, data }, column, row) {
  const offset = 4 * (row * width + column);
  return 0.2126 * data[offset] + 0.7152 * data[offset + 1] + 0.0722 * data[offset + 2];
}

/** Leaves out the last row and column, so that `getValue(column, row)` may read the next ones. */
function averageOverPatch({ width, height }, { x, y, radius }, getValue) {
  const getRange = (center, size) => [
    max(0, round(center * size - radius * width)),
    min(size - 1, round(center * size + radius * width)),
  ];
  const [startColumn, endColumn] = getRange(x, width);
  const [startRow, endRow] = getRange(y, height);
  let sum = 0;
  for (let row = startRow; row < endRow; row += 1) {
    for (let column = startColumn; column < endColumn; column += 1) sum += getValue(column, row);
  }
  return sum / ((endColumn - startColumn) * (endRow - startRow));
}

export function measureBrightness(image, patch = WHOLE_IMAGE) {
  return averageOverPatch(image, patch, (column, row) => getLuma(image, column, row));
}

export function getRedMinusGreen({ width, data }, column, row) {
  const offset = 4 * (row * width + column);
  return data[offset] - data[offset + 1];
}

/** The standard deviation of `getValue(image, column, row)`. */
export function measureDeviation(image, patch = WHOLE_IMAGE, getValue = getLuma) {
  const mean = averageOverPatch(image, patch, (column, row) => getValue(image, column, row));
  const getSquare = (column, row) => (getValue(image, column, row) - mean) ** 2;
  return Math.sqrt(averageOverPatch(image, patch, getSquare));
}

/** The root mean square of the luma gradient. */
export function measureSharpness(image, patch) {
  function getSquaredGradient(column, row) {
    const luma = getLuma(image, column, row);
    return (
      (getLuma(image, column + 1, row) - luma) ** 2 + (getLuma(image, column, row + 1) - luma) ** 2
    );
  }
  return Math.sqrt(averageOverPatch(image, patch, getSquaredGradient));
}

export function measurePsnr(first, second) {
  let sum = 0;
  for (let index = 0; index < first.data.length; index += 1) {
    sum += (first.data[index] - second.data[index]) ** 2;
  }
  return 10 * Math.log10((255 ** 2 * 3 * first.width * first.height) / sum);
}

/** How many pixels to the right the content of `patch` in `reference` lies in `moved`. */
export function measureHorizontalShift(reference, moved, patch) {
  const costs = Array.from({ length: 2 * MAX_SHIFT_PIXELS + 1 }, (_, index) =>
    averageOverPatch(reference, patch, (column, row) => {
      const movedLuma = getLuma(moved, column + index - MAX_SHIFT_PIXELS, row);
      return (movedLuma - getLuma(reference, column, row)) ** 2;
    }),
  );
  const bestIndex = costs.indexOf(min(...costs));
  const [before, best, after] = costs.slice(bestIndex - 1);
  return bestIndex - MAX_SHIFT_PIXELS + (before - after) / (2 * (before - 2 * best + after));
}

export function measureMaxChroma({ data }) {
  let chroma = 0;
  for (let offset = 0; offset < data.length; offset += 4) {
    const green = data[offset + 1];
    chroma = max(chroma, abs(data[offset] - green), abs(data[offset + 2] - green));
  }
  return chroma;
}

/** The spread of `values` relative to the smallest. */
export function getVariation(values) {
  return max(...values) / min(...values) - 1;
}

/** Averages blocks of `factor` x `factor` pixels. */
export function reduceImage(image, factor) {
  const [width, height] = [image.width / factor, image.height / factor];
  const data = new Float32Array(4 * width * height);
  image.data.forEach((value, index) => {
    const column = floor(((index >> 2) % image.width) / factor);
    const row = floor((index >> 2) / image.width / factor);
    data[4 * (row * width + column) + (index % 4)] += value / factor ** 2;
  });
  return { width, height, data };
}
