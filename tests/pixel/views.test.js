import { createLattice } from '../../modules/light-field/passes/lensletGrid/lattice';
import { generateRawPicture } from '../support/development/rawPictures';
import {
  expectAllWithin,
  measureLensletError,
  measureLinearSrgb,
  measureMaxDifference,
} from '../support/development/viewMetrics';
import { setUpScenarios } from '../support/glHost';
import {
  createDiscMask,
  createFlatPattern,
  createRandomPixels,
  createTexturePattern,
} from '../support/lightFields';
import {
  measureBrightness,
  measureDeviation,
  measureHorizontalShift,
} from '../support/rendering/imageMetrics';

const runScenario = setUpScenarios(require.resolve('../support/development/scenarios'));

const ORANGE = [0.5, 0.25, 0.1];
const GREY = [0.18, 0.18, 0.18];
const SMALL_SIZE = { width: 240, height: 240 };

const createFlatPlanes = (color) => [{ lambda: 0, pattern: createFlatPattern(color) }];

/** Develops `optionsByName` in one context, which compiles each shader once. */
function setUpViews(optionsByName) {
  const viewsByName = {};
  beforeAll(async () => {
    const raws = Object.entries(optionsByName).map(([name, options]) => [
      name,
      generateRawPicture(options),
    ]);
    Object.assign(viewsByName, await runScenario('developViewImages', Object.fromEntries(raws)));
  });
  return viewsByName;
}

describe('the lenslet grid', () => {
  const gridError = { x: 1.7, y: -1.1 };
  const texture = { lambda: 6, pattern: createTexturePattern() };
  const blownDisc = {
    lambda: -3,
    pattern: createFlatPattern([30, 30, 30]),
    mask: createDiscMask({ x: 250, y: 250, radius: 330 }),
  };
  const fittedCases = {
    'a textured gen1 picture': { gridError, planes: [texture] },
    'a textured gen2 picture': { gridError, planes: [texture], model: 'gen2' },
    'a dark, noisy picture': {
      gridError,
      planes: createFlatPlanes([0.01, 0.01, 0.01]),
      noiseLevel: 0.05,
    },
    'a half saturated picture': {
      gridError,
      width: 760,
      height: 760,
      planes: [texture, blownDisc],
    },
  };
  const featurelessCases = {
    black: { ...SMALL_SIZE, gridError, planes: [] },
    saturated: { ...SMALL_SIZE, gridError, planes: createFlatPlanes([30, 30, 30]) },
  };
  const views = setUpViews({ ...fittedCases, ...featurelessCases });

  test.each(Object.keys(fittedCases))('is found within 0.2 px on %s', (name) => {
    const { calibration, frame } = views[name];
    const expected = [frame.grid.origin.x + gridError.x, frame.grid.origin.y + gridError.y];

    expect(measureLensletError(calibration.lattice, [0, 0], expected)).toBeLessThan(0.2);
  });

  test.each(Object.keys(featurelessCases))("is the metadata's on a %s picture", (name) => {
    expect(views[name].calibration.lattice).toEqual(createLattice(views[name].frame.grid));
  });
});

describe('a uniform scene', () => {
  const scene = { ...SMALL_SIZE, planes: createFlatPlanes(ORANGE) };
  const cases = {
    gen1: scene,
    gen2: { ...scene, model: 'gen2' },
    'an RGGB sensor': { ...scene, sensorOverrides: { bayerTile: ['r', 'gr', 'gb', 'b'] } },
    'a GBRG sensor': { ...scene, sensorOverrides: { bayerTile: ['gb', 'b', 'r', 'gr'] } },
    'a green gain above 1': { ...scene, sensorOverrides: { wbGains: [1, 1.29, 2.08] } },
    'a rotated grid': { ...scene, sensorOverrides: { grid: { rotation: -0.04 } } },
    'the smallest sensor, of odd height': { ...scene, width: 64, height: 65 },
  };
  const views = setUpViews(cases);

  test.each(Object.keys(cases))('has its colour in every view with %s', (name) => {
    for (const image of views[name].images) {
      expectAllWithin(measureLinearSrgb(image, views[name].frame), ORANGE, 0.025);
    }
  });

  test.each(Object.keys(cases))(
    'has no pattern or dark border in the central view with %s',
    (name) => {
      expect(measureDeviation(views[name].images[0])).toBeLessThan(1);
    },
  );
});

describe('parallax', () => {
  const createScene = (model, lambda) => ({
    model,
    width: 640,
    height: 240,
    planes: [{ lambda, pattern: createTexturePattern({ featurePixels: 48 }) }],
  });
  const views = setUpViews({ gen1: createScene('gen1', -6), gen2: createScene('gen2', 8) });

  test.each([
    ['gen1', -6],
    ['gen2', 8],
  ])('on %s is pixelsPerLambda x offset x lambda %d, within 8 %%', (model, lambda) => {
    const { images, offsets, pixelsPerLambda } = views[model];
    const layer = offsets.findLastIndex(([u, v]) => u > 0 && v === 0);

    const shift = measureHorizontalShift(images[0], images[layer], {
      x: 0.5,
      y: 0.5,
      radius: 0.15,
    });

    expectAllWithin([shift / (pixelsPerLambda * offsets[layer][0] * lambda)], [1], 0.08);
  });
});

describe('outliers', () => {
  const stuckPixels = createRandomPixels(50, { width: 400, height: 400 });
  const scene = { planes: [{ lambda: 4, pattern: createTexturePattern({ color: GREY }) }] };
  const pointLight = {
    lambda: -10,
    pattern: createFlatPattern([1, 1, 1]),
    mask: createDiscMask({ x: 120, y: 120, radius: 8 }),
  };
  const views = setUpViews({
    clean: scene,
    white: { ...scene, stuckPixels },
    black: { ...scene, stuckPixels: stuckPixels.map((pixel) => ({ ...pixel, value: 0 })) },
    pointLight: { ...SMALL_SIZE, planes: [pointLight], rayCount: 32 },
    blown: { ...SMALL_SIZE, model: 'gen2', planes: createFlatPlanes([2, 2, 2]) },
  });

  test.each(['white', 'black'])(
    '50 pixels stuck at %s change no view by more than 10/255',
    (name) => {
      const differences = views[name].images.map((image, layer) =>
        measureMaxDifference(image, views.clean.images[layer]),
      );

      expect(Math.max(...differences)).toBeLessThanOrEqual(10);
    },
  );

  test('a point light that covers about one pixel of each lenslet is not removed', () => {
    const { data } = views.pointLight.images[0];

    expect(Math.max(...data.filter((_, index) => index % 4 === 1))).toBeGreaterThan(95);
  });

  test('a blown highlight is white in every view', () => {
    const brightnesses = views.blown.images.map((image) => measureBrightness(image));

    expect(Math.min(...brightnesses)).toBeGreaterThan(250);
  });
});
