import { hashIntegers } from '../../../dev/scenes/random';

// A pattern maps a position (x, y) in sensor pixels to linear sRGB.

// Reading a global is slow in Jest's sandbox, and patterns run for every sample.
const { cos, floor, sin } = Math;

export function createFlatPattern(color) {
  return () => color;
}

function sampleValueNoise(x, y, seed) {
  const column = floor(x);
  const row = floor(y);
  const easeFraction = (fraction) => fraction * fraction * (3 - 2 * fraction);
  const sampleRow = (index) => {
    const start = hashIntegers(column, index, seed);
    return start + (hashIntegers(column + 1, index, seed) - start) * easeFraction(x - column);
  };
  const top = sampleRow(row);
  return top + (sampleRow(row + 1) - top) * easeFraction(y - row);
}

/** Smooth aperiodic texture of mean `color`, with features `featurePixels` apart. */
export function createTexturePattern({
  color = [0.3, 0.3, 0.3],
  contrast = 0.9,
  featurePixels = 32,
  seed = 1,
} = {}) {
  return (x, y) => {
    const noise = sampleValueNoise(x / featurePixels, y / featurePixels, seed);
    const level = 1 + contrast * (2 * noise - 1);
    return [color[0] * level, color[1] * level, color[2] * level];
  };
}

/** A grey step through (`x`, `y`), bright on the side that the angle `normalRadians` points to. */
export function createEdgePattern({ x, y, normalRadians, darkLevel = 0.1, brightLevel = 0.4 }) {
  const [normalX, normalY] = [cos(normalRadians), sin(normalRadians)];
  const [dark, bright] = [darkLevel, brightLevel].map((level) => [level, level, level]);
  return (sampleX, sampleY) =>
    (sampleX - x) * normalX + (sampleY - y) * normalY > 0 ? bright : dark;
}

// A mask tells whether a plane is opaque at (x, y), in sensor pixels.

export function createDiscMask({ x, y, radius }) {
  return (sampleX, sampleY) => (sampleX - x) ** 2 + (sampleY - y) ** 2 < radius * radius;
}

/** Repeatable random pixel positions on a sensor of `width` x `height`. */
export function createRandomPixels(count, { width, height }) {
  return Array.from({ length: count }, (_, index) => ({
    x: floor(width * hashIntegers(index, 0, 7)),
    y: floor(height * hashIntegers(index, 1, 7)),
  }));
}
