import { exposeSensor } from '../../../dev/scenes/exposeSensor';
import { createSensor } from '../../../dev/scenes/sensor';
import { writeLytroFile } from '../../../dev/scenes/writeLytroFile';

const DEFAULT_SIZES = { gen1: { width: 400, height: 400 }, gen2: { width: 720, height: 500 } };
/** Radius of the disc that has the area of one hexagonal lenslet. */
const LENSLET_RADIUS_PITCHES = 0.525;
const GOLDEN_ANGLE_RADIANS = Math.PI * (3 - Math.sqrt(5));
/** Increments of the R2 low-discrepancy sequence. */
const PIXEL_SEQUENCE_STEPS = [0.7548777, 0.5698403];

/** Spreads rays evenly over one lenslet (x, y) and one pixel (u, v), in mirrored groups of 4. */
function createRayOffsets(rayCount, pitchPixels) {
  if (rayCount === 1) return [{ x: 0, y: 0, u: 0, v: 0 }];
  const groupCount = Math.ceil(rayCount / 4);
  return Array.from({ length: groupCount }).flatMap((_, index) => {
    const radius = LENSLET_RADIUS_PITCHES * pitchPixels * Math.sqrt((index + 0.5) / groupCount);
    const x = radius * Math.cos((index * GOLDEN_ANGLE_RADIANS) / 2);
    const y = radius * Math.sin((index * GOLDEN_ANGLE_RADIANS) / 2);
    const [u, v] = PIXEL_SEQUENCE_STEPS.map((step) => ((0.5 + step * (index + 1)) % 1) - 0.5);
    return [
      { x, y, u, v },
      { x, y, u: -u, v: -v },
      { x: -x, y: -y, u, v },
      { x: -x, y: -y, u: -u, v: -v },
    ];
  });
}

function createSampler(planes, rayOffsets) {
  const planesNearestFirst = [...planes].sort((a, b) => a.lambda - b.lambda);
  const weight = 1 / rayOffsets.length;

  return function sampleRadiance(x, y, u, v) {
    const sum = [0, 0, 0];
    for (const ray of rayOffsets) {
      for (const { lambda, pattern, mask } of planesNearestFirst) {
        const planeX = x + ray.x - lambda * (u + ray.u);
        const planeY = y + ray.y - lambda * (v + ray.v);
        if (mask && !mask(planeX, planeY)) continue;
        const color = pattern(planeX, planeY);
        for (let channel = 0; channel < 3; channel += 1) sum[channel] += weight * color[channel];
        break;
      }
    }
    return sum;
  };
}

function displaceGrid(sensor, { x = 0, y = 0, rotation = 0 }) {
  const { grid } = sensor;
  const offsetPixels = { x: grid.offsetPixels.x + x, y: grid.offsetPixels.y + y };
  return { ...sensor, grid: { ...grid, offsetPixels, rotation: grid.rotation + rotation } };
}

/**
 * Generates a small valid raw of fronto-parallel planes.
 *
 * @param {object} options Options not listed here, such as `orientation`, go to `writeLytroFile`.
 * @param {'gen1' | 'gen2'} [options.model]
 * @param {number} [options.width] Sensor pixels, a multiple of 4.
 * @param {{ lambda, pattern, mask? }[]} options.planes Patterns and masks are placed as the central
 *   view sees them, in sensor pixels. A ray that meets no plane is black.
 * @param {number} [options.rayCount] Rays that integrate each pixel over its area and its lenslet's.
 *   1 suits smooth textures; edges and point highlights need 16 or more.
 * @param {number} [options.noiseLevel] Shot noise at the white level, as a fraction of it.
 * @param {{ x, y, value? }[]} [options.stuckPixels] `value` defaults to the white level.
 * @param {{ x?, y?, rotation? }} [options.gridError] The true grid minus the grid in the metadata.
 * @param {object} [options.sensorOverrides] For `createSensor`, such as `bayerTile` or `wbGains`.
 * @returns The result of `writeLytroFile`, the true `sensor` and its `values`.
 */
export function generateLightField({
  model = 'gen1',
  width = DEFAULT_SIZES[model].width,
  height = DEFAULT_SIZES[model].height,
  planes,
  rayCount = 1,
  noiseLevel = 0,
  stuckPixels = [],
  gridError = {},
  sensorOverrides,
  ...capture
}) {
  const declaredSensor = createSensor(model, { width, height, ...sensorOverrides });
  const sensor = displaceGrid(declaredSensor, gridError);
  const sampleRadiance = createSampler(planes, createRayOffsets(rayCount, sensor.pitchPixels));
  const values = exposeSensor(sensor, sampleRadiance, { noiseLevel });
  for (const { x, y, value = sensor.whiteLevel } of stuckPixels) values[y * width + x] = value;
  return { ...writeLytroFile(declaredSensor, values, capture), sensor, values };
}
