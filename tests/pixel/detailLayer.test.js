import { generateRawPicture } from '../support/development/rawPictures';
import { measureResolution } from '../support/development/resolution';
import { measureMaxDifference } from '../support/development/viewMetrics';
import { setUpScenarios } from '../support/glHost';
import {
  createEdgePattern,
  createFlatPattern,
  createRandomPixels,
  createTexturePattern,
} from '../support/lightFields';
import {
  getLuma,
  getVariation,
  measureBrightness,
  measureDeviation,
  measureMaxChroma,
} from '../support/rendering/imageMetrics';

const runScenario = setUpScenarios(require.resolve('./detailLayer.scenarios'));

const SIZE = { width: 240, height: 240 };

function createPlanePicture(lambda, pattern, options) {
  return generateRawPicture({ ...SIZE, planes: [{ lambda, pattern }], ...options });
}

function sampleAberratedEdges(x) {
  const getLevel = (magnification) =>
    0.3 + 0.25 * Math.tanh((Math.abs(x - 800) / magnification - 700) / 6);
  return [getLevel(1), getLevel(1), getLevel(1.003)];
}

describe.each([
  { model: 'gen1', lambda: -4, normalDegrees: 5 },
  { model: 'gen1', lambda: 8, normalDegrees: 95 },
  { model: 'gen2', lambda: 4, normalDegrees: 95 },
  { model: 'gen2', lambda: -8, normalDegrees: 5 },
])('an exported $model edge at lambda $lambda', (options) => {
  let resolution;

  beforeAll(async () => {
    resolution = await measureResolution(runScenario, options);
  });

  test('has at least 2 x the MTF50 of the enlarged central view', () => {
    expect(resolution.gain).toBeGreaterThanOrEqual(2);
  });

  test('has at least 1.5 x that MTF50 without sharpening', () => {
    expect(resolution.unsharpenedGain).toBeGreaterThanOrEqual(1.5);
  });

  test('overshoots by under 10 %', () => {
    expect(resolution.overshoot).toBeLessThan(0.1);
  });
});

describe('a grey vertical edge', () => {
  // In the detail layer's encoding, the edge is a step of 81/255.
  const pattern = createEdgePattern({ x: 119, y: 0, normalRadians: 0 });
  const cases = {
    'at lambda 0': { lambda: 0, assumedLambda: 0 },
    'at lambda 0.7': { lambda: 0.7, assumedLambda: 0.7 },
    'at lambda 5, where samples of different lenslets coincide': { lambda: 5, assumedLambda: 5 },
    'whose depth is wrong by 2 lambda': { lambda: 3, assumedLambda: 5 },
    'whose depth is wrong by 12 lambda': { lambda: 4, assumedLambda: -8 },
  };
  let results;

  /** The largest ripple along a column at the lattice's period, peak to peak. */
  function measureSerration(image) {
    const halfPeriodRows = 3;
    let serration = 0;
    for (let row = image.height / 3; row < (2 * image.height) / 3; row += 1) {
      for (let column = 0; column < image.width; column += 1) {
        const [above, center, below] = [-halfPeriodRows, 0, halfPeriodRows].map((offset) =>
          getLuma(image, column, row + offset),
        );
        serration = Math.max(serration, Math.abs(center - (above + below) / 2));
      }
    }
    return serration;
  }

  beforeAll(async () => {
    const entries = Object.entries(cases).map(([name, { lambda, assumedLambda }]) => [
      name,
      { raw: createPlanePicture(lambda, pattern, { rayCount: 32 }), assumedLambda },
    ]);
    results = await runScenario('buildDetailImages', Object.fromEntries(entries));
  });

  test.each(Object.keys(cases))(
    '%s has no lattice or serration above 10 %% of its step',
    (name) => {
      expect(measureSerration(results[name].detail)).toBeLessThan(8);
    },
  );

  test.each(Object.keys(cases))('%s has no colour fringe above 10 %% of its step', (name) => {
    expect(measureMaxChroma(results[name].detail)).toBeLessThan(8);
  });
});

describe('the detail layer', () => {
  const texture = createTexturePattern({ color: [0.18, 0.18, 0.18] });
  const texturedPicture = createPlanePicture(4, texture);
  let results;

  beforeAll(async () => {
    const raws = {
      textured: texturedPicture,
      stuck: createPlanePicture(4, texture, { stuckPixels: createRandomPixels(50, SIZE) }),
      noisy: createPlanePicture(4, createFlatPattern([0.2, 0.2, 0.2]), { noiseLevel: 0.05 }),
      aberrated: createPlanePicture(4, sampleAberratedEdges, {
        width: 1600,
        height: 120,
        sensorOverrides: { colorMatrix: [1, 0, 0, 0, 1, 0, 0, 0, 1] },
      }),
      blown: createPlanePicture(4, createFlatPattern([3, 3, 3])),
      black: createPlanePicture(4, createFlatPattern([0, 0, 0])),
    };
    const entries = Object.entries(raws).map(([name, raw]) => [name, { raw, assumedLambda: 4 }]);
    results = await runScenario('buildDetailImages', Object.fromEntries(entries));
  });

  test("has the central view's mean brightness, within 1 %", () => {
    const brightnesses = Object.values(results.textured).map((image) => measureBrightness(image));

    expect(getVariation(brightnesses)).toBeLessThan(0.01);
  });

  test('changes by at most 4/255 with 50 stuck pixels', () => {
    expect(measureMaxDifference(results.stuck.detail, results.textured.detail)).toBeLessThanOrEqual(
      4,
    );
  });

  test("has under half of the central view's noise", () => {
    const { detail, centralView } = results.noisy;

    expect(measureDeviation(detail)).toBeLessThan(measureDeviation(centralView) / 2);
  });

  test('at least halves the colour fringes of a lens that magnifies blue by 0.3 %', () => {
    const { detail, centralView } = results.aberrated;

    expect(measureMaxChroma(detail)).toBeLessThan(measureMaxChroma(centralView) / 2);
  });

  test('keeps a blown picture white', () => {
    expect(measureBrightness(results.blown.detail)).toBeGreaterThan(254);
  });

  test('keeps a black picture black', () => {
    expect(measureBrightness(results.black.detail)).toBeLessThan(1);
  });

  describe('once stored', () => {
    let stored;

    beforeAll(async () => {
      stored = await runScenario('buildAndReload', texturedPicture);
    });

    test('loads as the same texture', () => {
      expect(stored.loadedImage).toEqual(stored.builtImage);
    });

    test('takes under a fifth of the sensor data', () => {
      expect(stored.byteCount).toBeLessThan(texturedPicture.rawBytes.length / 5);
    });

    test('loads as null if it has another size', () => {
      expect(stored.loadedFromShortBytes).toBeNull();
    });
  });

  test('leaks no texture, at whichever pass its development is interrupted', async () => {
    const raw = createPlanePicture(4, texture, { width: 64, height: 64 });

    expect(new Set(await runScenario('measureLeakedBytes', raw))).toEqual(new Set([0]));
  });
});
