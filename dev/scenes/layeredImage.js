import { LAYER_LAMBDAS, renderLayers } from './rayTracer/renderLayers';

/** About three pixels for each lenslet of either model. gen1 sees the central square. */
const LAYER_SIZE = { width: 1440, height: 1000 };

const { width: WIDTH, height: HEIGHT } = LAYER_SIZE;
const PIXEL_COUNT = WIDTH * HEIGHT;
// A layer is its RGBA pixels followed by its lambdas, in 16-bit fixed point.
const LAYER_LENGTH = 5 * PIXEL_COUNT;
const LAMBDA_OFFSET = 4 * PIXEL_COUNT;
const FIXED_POINT_ONE = 2048;
const MAX_VALUE = 0x7fff;
const EDGE_MARGIN_PIXELS = 4;

/** A 1-2-1 filter. Applied along both axes, it stands in for the area of a lenslet. */
function blurValues(values, stride) {
  const blurred = values.slice();
  for (let index = stride; index < values.length - stride; index += 1) {
    blurred[index] = (values[index - stride] + 2 * values[index] + values[index + stride] + 2) >> 2;
  }
  return blurred;
}

/** Extends nearer depths past their edges, so that an edge moves with the surface that owns it. */
function dilateNearDepths(lambdas, stride) {
  const dilated = lambdas.slice();
  for (let offset = stride; offset <= EDGE_MARGIN_PIXELS * stride; offset += stride) {
    for (let index = offset; index < lambdas.length; index += 1) {
      if (lambdas[index - offset] < dilated[index]) dilated[index] = lambdas[index - offset];
      if (lambdas[index] < dilated[index - offset]) dilated[index - offset] = lambdas[index];
    }
  }
  return dilated;
}

function convertToFixedPoint(values) {
  const converted = new Int16Array(values.length);
  for (let index = 0; index < values.length; index += 1) {
    const value = values[index] * FIXED_POINT_ONE + 0.5;
    converted[index] = value < MAX_VALUE ? Math.max(value, -MAX_VALUE) : MAX_VALUE;
  }
  return converted;
}

/** Renders `scene` to one Int16Array from which any ray of its light field can be read. */
export function renderLayeredImage(scene) {
  const image = new Int16Array(LAYER_LAMBDAS.length * LAYER_LENGTH);
  let offset = 0;
  for (const layer of renderLayers(scene, LAYER_SIZE)) {
    const colors = convertToFixedPoint(layer.colors);
    const lambdas = convertToFixedPoint(layer.lambdas);
    image.set(blurValues(blurValues(colors, 4), 4 * WIDTH), offset);
    image.set(dilateNearDepths(dilateNearDepths(lambdas, 1), WIDTH), offset + LAMBDA_OFFSET);
    offset += LAYER_LENGTH;
  }
  return image;
}

/** Keeps a coordinate clear of the border, where the filters above mix opposite sides. */
function clampCoordinate(value, size) {
  if (value < EDGE_MARGIN_PIXELS) return EDGE_MARGIN_PIXELS;
  return value < size - EDGE_MARGIN_PIXELS - 1 ? value : size - EDGE_MARGIN_PIXELS - 1;
}

/**
 * Returns a `sampleRadiance` (see exposeSensor.js) that composes the layers of `image`, each
 * displaced by its parallax. The returned colour is overwritten by the next call.
 */
export function createLayerSampler(image, sensor) {
  // The outer views look past the frame of the central one.
  const zoom = (0.97 * HEIGHT) / sensor.height;
  const left = (WIDTH - zoom * sensor.width) / 2;
  const top = (HEIGHT - zoom * sensor.height) / 2;
  const color = new Float64Array(4);

  return function sampleRadiance(x, y, u, v) {
    color[0] = color[1] = color[2] = color[3] = 0;
    for (let layer = 0; layer < LAYER_LAMBDAS.length && color[3] < 0.999; layer += 1) {
      const start = layer * LAYER_LENGTH;
      const estimatedX = clampCoordinate(left + zoom * (x - LAYER_LAMBDAS[layer] * u), WIDTH) | 0;
      const estimatedY = clampCoordinate(top + zoom * (y - LAYER_LAMBDAS[layer] * v), HEIGHT) | 0;
      const storedLambda = image[start + LAMBDA_OFFSET + estimatedY * WIDTH + estimatedX];
      if (storedLambda === MAX_VALUE) continue;

      const lambda = storedLambda / FIXED_POINT_ONE;
      const layerX = clampCoordinate(left + zoom * (x - lambda * u), WIDTH);
      const layerY = clampCoordinate(top + zoom * (y - lambda * v), HEIGHT);
      const weightX = layerX - (layerX | 0);
      const weightY = layerY - (layerY | 0);
      const gain = (1 - color[3]) / FIXED_POINT_ONE;
      for (let channel = 0; channel < 4; channel += 1) {
        const upper = start + 4 * ((layerY | 0) * WIDTH + (layerX | 0)) + channel;
        const lower = upper + 4 * WIDTH;
        const upperValue = image[upper] + (image[upper + 4] - image[upper]) * weightX;
        const lowerValue = image[lower] + (image[lower + 4] - image[lower]) * weightX;
        color[channel] += gain * (upperValue + (lowerValue - upperValue) * weightY);
      }
    }
    return color;
  };
}
