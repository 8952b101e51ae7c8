// The slanted-edge method of ISO 12233, for an edge whose position is known.

const HALF_WIDTH_PITCHES = 4;
const BINS_PER_PITCH = 16;
const BIN_COUNT = 2 * HALF_WIDTH_PITCHES * BINS_PER_PITCH;
/** Points nearer to the border are seen by only part of the aperture. */
const BORDER_PITCHES = 4;
const FREQUENCY_STEP_CYCLES_PER_PITCH = 0.002;
const MAX_FREQUENCY_CYCLES_PER_PITCH = 2;

const computeMean = (values) => values.reduce((sum, value) => sum + value, 0) / values.length;

/** The mean level at each distance from the edge, scaled to run from 0 to 1. */
function measureEdgeSpread({ width, height, getLevel }, sensor, edge) {
  const bins = Array.from({ length: BIN_COUNT }, () => []);
  const [normalX, normalY] = [Math.cos(edge.normalRadians), Math.sin(edge.normalRadians)];
  const border = Math.ceil((BORDER_PITCHES * sensor.pitchPixels * width) / sensor.width);
  for (let row = border; row < height - border; row += 1) {
    for (let column = border; column < width - border; column += 1) {
      const x = ((column + 0.5) * sensor.width) / width - 0.5;
      const y = ((row + 0.5) * sensor.height) / height - 0.5;
      const distance = ((x - edge.x) * normalX + (y - edge.y) * normalY) / sensor.pitchPixels;
      const bin = bins[Math.floor((distance + HALF_WIDTH_PITCHES) * BINS_PER_PITCH)];
      bin?.push(getLevel({ column, row, x, y }));
    }
  }
  const levels = bins.map(computeMean);
  const dark = computeMean(levels.slice(0, BINS_PER_PITCH));
  const bright = computeMean(levels.slice(-BINS_PER_PITCH));
  return levels.map((level) => (level - dark) / (bright - dark));
}

function computeModulation(edgeSpread, cyclesPerPitch) {
  let real = 0;
  let imaginary = 0;
  for (let index = 1; index < BIN_COUNT; index += 1) {
    const hammingWeight = 0.54 - 0.46 * Math.cos((2 * Math.PI * index) / BIN_COUNT);
    const lineSpread = hammingWeight * (edgeSpread[index] - edgeSpread[index - 1]);
    const angle = (2 * Math.PI * cyclesPerPitch * index) / BINS_PER_PITCH;
    real += lineSpread * Math.cos(angle);
    imaginary += lineSpread * Math.sin(angle);
  }
  return Math.hypot(real, imaginary);
}

/**
 * Measures a picture of `createEdgePattern(edge)`.
 *
 * @param picture `{ width, height, getLevel({ column, row, x, y }) }`, where `getLevel` returns the
 *   linear level of a pixel whose sensor position is (x, y).
 * @returns `mtf50` in cycles per pitch, and the larger `overshoot` as a fraction of the step.
 */
export function measureEdgeResponse(picture, sensor, edge) {
  const edgeSpread = measureEdgeSpread(picture, sensor, edge);
  const halfModulation = computeModulation(edgeSpread, 0) / 2;
  let mtf50 = 0;
  while (
    mtf50 < MAX_FREQUENCY_CYCLES_PER_PITCH &&
    computeModulation(edgeSpread, mtf50) > halfModulation
  ) {
    mtf50 += FREQUENCY_STEP_CYCLES_PER_PITCH;
  }
  return { mtf50, overshoot: Math.max(Math.max(...edgeSpread) - 1, -Math.min(...edgeSpread)) };
}
