import { mix, scale } from '../rayTracer/vector';
import { createModels, createPart, transformModel } from './parts';
import { createBox, createLeaf, createSphere, createTube } from './shapes';

/** As bright as the sensor records without losing their hue. */
const WARM_LAMP = [4.3, 1.8, 0.4];
export const STREET_LAMPS = [
  WARM_LAMP,
  [3.4, 2.5, 1.2],
  WARM_LAMP,
  [5, 0.7, 0.25],
  WARM_LAMP,
  [0.7, 2.2, 3.4],
];

export function createBlock(size, position, material, edgeRadius) {
  return transformModel(createPart(createBox(size, edgeRadius), material), { position });
}

/** A small light source, which becomes a bokeh disc when it is out of focus. */
export function createBulb(position, radius, color) {
  const bulb = createPart(createSphere(radius, 12), { color, isEmissive: true });
  return transformModel(bulb, { position });
}

/** Bulbs on a cable that hangs from `start` to `end` and sags by `sag` in the middle. */
export function createLightString({ start, end, sag, count, radius }, random) {
  function getCenter(fraction) {
    const [x, y, z] = mix(start, end, fraction);
    return [x, y - 4 * sag * fraction * (1 - fraction), z];
  }
  const cable = createTube(getCenter, () => radius * 0.13, { columnCount: 4, rowCount: 40 });
  const bulbs = createModels(count, (index) => {
    const [x, y, z] = getCenter((index + 0.3 + 0.4 * random()) / count);
    return createBulb([x, y - radius, z], radius, scale(WARM_LAMP, 0.65 + 0.4 * random()));
  });
  return [createPart(cable, { color: [0.02, 0.02, 0.02] }), bulbs];
}

/** Returns a uniformly random point of the box that has `center` and `size`. */
export function pickPoint(random, center, size) {
  return center.map((value, axis) => value + (random() - 0.5) * size[axis]);
}

/** Leaves in random orientations and shades between two `colors`, filling an ellipsoid. */
export function createFoliage({ center, size, count, leafLength, colors }, random) {
  const leaf = createLeaf({ length: leafLength, width: leafLength * 0.5, rowCount: 5 });
  return createModels(count, () => {
    const position = pickPoint(random, center, size);
    const offset = position.map((value, axis) => (value - center[axis]) / size[axis]);
    if (Math.hypot(...offset) > 0.5) return [];
    const material = { color: mix(...colors, random()), roughness: 0.45, translucency: 0.9 };
    const rotation = [40 + 110 * random(), 360 * random(), 80 * random() - 40];
    return transformModel(createPart(leaf, material), { position, rotation });
  });
}
