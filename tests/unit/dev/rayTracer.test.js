import { createPart, transformModel } from '../../../dev/scenes/modeling/parts';
import { createSphere, createWall } from '../../../dev/scenes/modeling/shapes';
import { renderLayers } from '../../../dev/scenes/rayTracer/renderLayers';

const SIZE = 32;
const CENTER_PIXEL = (SIZE / 2) * SIZE + SIZE / 2;

// A ball whose front is at the near depth, lit from the left, before a wall twice as far away.
const SCENE = {
  camera: { position: [0, 0, 0], target: [0, 0, 1], fieldOfViewDegrees: 30, nearDepth: 50 },
  lights: [{ position: [-200, 0, -900], target: [0, 0, 100], size: [1, 1], color: [1, 1, 1] }],
  ambient: [0, 0, 0],
  getEnvironment: () => [0, 0, 0],
  createModel: () => [
    transformModel(createPart(createSphere(4, 24), { color: [1, 0, 0] }), { position: [0, 0, 54] }),
    createPart(createWall(200, 200, 100), { color: [0, 0, 1] }),
  ],
};

const [nearLayer, , wallLayer] = renderLayers(SCENE, { width: SIZE, height: SIZE });

test('gives the near depth a lambda of -10', () => {
  expect(nearLayer.lambdas[CENTER_PIXEL]).toBeCloseTo(-10, 0);
});

test('continues a surface behind the object that hides it', () => {
  expect(wallLayer.lambdas[CENTER_PIXEL]).toBeCloseTo(0);
});

test('casts a shadow away from the light', () => {
  const getBlue = (offsetPixels) => wallLayer.colors[4 * (CENTER_PIXEL + offsetPixels) + 2];

  expect(getBlue(6)).toBeLessThan(0.85 * getBlue(-6));
});
