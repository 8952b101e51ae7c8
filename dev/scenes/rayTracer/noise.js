import { hashIntegers } from '../random';

const LATTICE_SIZE = 32;
const MASK = LATTICE_SIZE - 1;
const LATTICE = new Float32Array(LATTICE_SIZE ** 3).map((_, index) => hashIntegers(index, 7, 3));

const interpolate = (a, b, fraction) => a + (b - a) * fraction;
const easeFraction = (fraction) => fraction * fraction * (3 - 2 * fraction);

/** Rises smoothly from 0 at `start` to 1 at `end`, like GLSL's function; `end` may be the lesser. */
export function smoothstep(start, end, value) {
  return easeFraction(Math.min(1, Math.max(0, (value - start) / (end - start))));
}

function sampleRow(cellX, cellY, cellZ, weightX) {
  const row = ((cellZ & MASK) * LATTICE_SIZE + (cellY & MASK)) * LATTICE_SIZE;
  return interpolate(LATTICE[row + (cellX & MASK)], LATTICE[row + ((cellX + 1) & MASK)], weightX);
}

/** Value noise in [0, 1] with features one unit wide. */
export function getNoise(x, y, z) {
  const cellX = Math.floor(x) | 0;
  const cellY = Math.floor(y) | 0;
  const cellZ = Math.floor(z) | 0;
  const weightX = easeFraction(x - cellX);
  const weightY = easeFraction(y - cellY);
  const samplePlane = (planeZ) =>
    interpolate(
      sampleRow(cellX, cellY, planeZ, weightX),
      sampleRow(cellX, cellY + 1, planeZ, weightX),
      weightY,
    );
  return interpolate(samplePlane(cellZ), samplePlane(cellZ + 1), easeFraction(z - cellZ));
}

/** Three octaves of `getNoise`, sheared against each other to hide the lattice. */
export function getFractalNoise(x, y, z) {
  return (
    0.52 * getNoise(x, y, z) +
    0.3 * getNoise(1.9 * x + 0.9 * z + 5, 1.9 * y - 0.9 * x, 1.9 * z + 0.9 * y) +
    0.18 * getNoise(4.1 * x - 1.7 * y, 4.1 * y + 1.7 * z + 9, 4.1 * z + 1.7 * x)
  );
}
