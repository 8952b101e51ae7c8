import {
  createRectangleFilter,
  getFractionNear,
  getSpread,
  getTapLambda,
  listLambdas,
} from '../support/depth/measureDepth';
import { setUpScenarios } from '../support/glHost';
import {
  createDiscMask,
  createFlatPattern,
  createTexturePattern,
  generateLightField,
} from '../support/lightFields';

const runScenario = setUpScenarios(require.resolve('../support/depth/scenarios'));

const SENSOR_SIDES = { gen1: 720, gen2: 1024 };
const NOISE_LEVEL = 0.02;
const DISC_LAMBDA = -6.3;
const WALL_LAMBDA = 4.6;
// Fractions of the picture's side.
const DISC_RADIUS = 0.25;
const VIEW_PIXEL = 0.012;

const WALL = { lambda: WALL_LAMBDA, pattern: createTexturePattern({ color: [0.1, 0.2, 0.4] }) };
const DISC_TEXTURE = createTexturePattern({ color: [0.5, 0.3, 0.1], seed: 2 });

const getRadius = (x, y) => Math.hypot(x - 0.5, y - 0.5);

function estimateScene(options) {
  const { containerBytes } = generateLightField({ noiseLevel: NOISE_LEVEL, ...options });
  return runScenario('estimatePictureDepth', { containerBytes });
}

function estimateDiscScene(model, pattern) {
  const side = SENSOR_SIDES[model];
  const mask = createDiscMask({ x: side / 2, y: side / 2, radius: DISC_RADIUS * side });
  const planes = [{ lambda: DISC_LAMBDA, pattern, mask }, WALL];
  return estimateScene({ model, width: side, height: side, planes });
}

function listRingLambdas(depth, innerRadius, outerRadius) {
  return listLambdas(
    depth,
    (x, y) => getRadius(x, y) >= innerRadius && getRadius(x, y) < outerRadius,
  );
}

describe.each(['gen1', 'gen2'])('a textured disc before a wall, on %s', (model) => {
  let result;
  beforeAll(async () => {
    result = await estimateDiscScene(model, DISC_TEXTURE);
  });

  test.each([
    [[0.5, 0.5], DISC_LAMBDA],
    [[0.15, 0.15], WALL_LAMBDA],
  ])('the coarse map at %j is within 0.5 of lambda %d', (point, expectedLambda) => {
    expect(getTapLambda(result.coarse, result.frame, point)).toBeCloseTo(expectedLambda, 0);
  });

  test.each([
    [0, 0.2, DISC_LAMBDA],
    [0.32, 0.45, WALL_LAMBDA],
  ])('the final map between radii %d and %d is within 0.4 of lambda %d', (inner, outer, lambda) => {
    const lambdas = listRingLambdas(result.final, inner, outer);

    expect(getFractionNear(lambdas, lambda, 0.4)).toBeGreaterThan(0.95);
  });

  test('the wall keeps its depth up to 1.5 pixels from the disc that occludes it', () => {
    const lambdas = listRingLambdas(
      result.final,
      DISC_RADIUS + 1.5 * VIEW_PIXEL,
      DISC_RADIUS + 3 * VIEW_PIXEL,
    );

    expect(getFractionNear(lambdas, WALL_LAMBDA, 1.5)).toBeGreaterThan(0.9);
  });

  test('the disc keeps its depth up to 1 pixel from its outline', () => {
    const lambdas = listRingLambdas(
      result.final,
      DISC_RADIUS - 2 * VIEW_PIXEL,
      DISC_RADIUS - VIEW_PIXEL,
    );

    expect(getFractionNear(lambdas, DISC_LAMBDA, 1.5)).toBeGreaterThan(0.9);
  });

  test('leaves no temporary texture', () => {
    expect(result.leakedBytes).toBe(0);
  });
});

test.each([
  ['plain', [0.5, 0.3, 0.1]],
  ['clipped', [1.3, 1.3, 1.3]],
])('the interior of a %s disc has the depth of its outline', async (_, color) => {
  const { final } = await estimateDiscScene('gen1', createFlatPattern(color));

  expect(getFractionNear(listRingLambdas(final, 0, 0.2), DISC_LAMBDA, 1.5)).toBeGreaterThan(0.95);
});

test('finds a surface far outside the usual range', async () => {
  const planes = [{ lambda: -25, pattern: createTexturePattern({ featurePixels: 64 }) }];

  const { final, frame } = await estimateScene({ width: 560, height: 560, planes });

  expect(Math.abs(getTapLambda(final, frame, [0.5, 0.5]) + 25)).toBeLessThan(1);
});

test('most of a stem two lenslets wide keeps its depth before a distant background', async () => {
  const side = SENSOR_SIDES.gen2;
  const isInDisc = createDiscMask({ x: 0.25 * side, y: 0.5 * side, radius: 0.15 * side });
  const isInForeground = (x, y) => isInDisc(x, y) || (x > 0.7 * side - 15 && x < 0.7 * side + 15);
  const planes = [
    { lambda: DISC_LAMBDA, pattern: createFlatPattern([0.4, 0.3, 0.1]), mask: isInForeground },
    { lambda: 28, pattern: createTexturePattern({ color: [0.1, 0.22, 0.08], featurePixels: 70 }) },
  ];

  const { final } = await estimateScene({
    model: 'gen2',
    width: side,
    height: side,
    infinityLambda: 34,
    planes,
  });

  const lambdas = listLambdas(final, createRectangleFilter([0.694, 0.1], [0.706, 0.9]));
  expect(getFractionNear(lambdas, DISC_LAMBDA, 1.5)).toBeGreaterThan(0.8);
});

test.each([
  ['grey', [0.3, 0.3, 0.3]],
  ['black', [0, 0, 0]],
])('a %s picture without texture gets a flat map, not noise', async (_, color) => {
  const { final } = await estimateScene({
    planes: [{ lambda: 0, pattern: createFlatPattern(color) }],
  });

  const lambdas = listLambdas(final, createRectangleFilter([0.1, 0.1], [0.9, 0.9]));
  expect(getSpread(lambdas)).toBeLessThan(2);
});

describe('a serialised map', () => {
  const depth = {
    width: 3,
    height: 2,
    pixels: Uint8Array.from({ length: 24 }, (_, index) => index),
  };

  test('loads into an identical texture', async () => {
    expect([...(await runScenario('reloadDepth', { depth }))]).toEqual([...depth.pixels]);
  });

  test.each([0, 20])('is rejected if cut to %d bytes', async (byteCount) => {
    expect(await runScenario('reloadDepth', { depth, byteCount })).toBeNull();
  });
});
