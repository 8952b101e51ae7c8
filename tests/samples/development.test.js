import { createHash } from 'node:crypto';

import { convertLrgbToRgb } from 'culori';

import { createLattice } from '../../modules/light-field/passes/lensletGrid/lattice';
import { readRawPicture } from '../support/development/rawPictures';
import {
  expectAllWithin,
  measureLensletError,
  measureLinearSrgb,
} from '../support/development/viewMetrics';
import { setUpScenarios } from '../support/glHost';
import { getVariation, measureBrightness } from '../support/rendering/imageMetrics';
import { readSample } from '../support/samples';

const runScenario = setUpScenarios(require.resolve('../support/development/scenarios'));

const SAMPLES = [
  {
    fileName: 'gen1-tea.lfr',
    firstValues: [211, 231, 197, 238],
    otherPixels: [
      { x: 0, y: 1, value: 185 },
      { x: 1640, y: 1640, value: 277 },
      { x: 3279, y: 3279, value: 210 },
    ],
    valuesSha256: 'f54986fb2b2c7676766dc903ae7dde03c5757dafc628f54a74e5c54d6a1b7f52',
    metadataCenter: [2395.221, 1205.519],
    fitted: { origin: [1642.24, 1634.61], pitch: 10.0062 },
    colorPatch: { x: 0.58, y: 0.75, radius: 0.005, srgb: [127, 161, 94] },
  },
  {
    fileName: 'gen2-dinosaurs.lfr.gz',
    firstValues: [271, 233, 329, 259],
    otherPixels: [
      { x: 32, y: 14, value: 103 },
      { x: 3354, y: 1619, value: 353 },
      { x: 7568, y: 5086, value: 109 },
      { x: 7727, y: 5367, value: 261 },
    ],
    valuesSha256: 'f26f44527381c1187a63bd2001cf6a453b1e740284951c5bde3291892b7831ff',
    metadataCenter: [4941.016, 2063.2],
    fitted: { origin: [3870.73, 2683.47], pitch: 14.2909 },
    colorPatch: { x: 0.5, y: 0.12, radius: 0.005, srgb: [143, 151, 155] },
  },
];

describe.each(SAMPLES)('$fileName', (sample) => {
  let values;
  let views;

  beforeAll(async () => {
    const raw = await readRawPicture(readSample(`camera/raw/${sample.fileName}`));
    values = await runScenario('unpackSensorValues', raw);
    views = (await runScenario('developViewImages', { raw })).raw;
  });

  test('unpacks to its known pixel values', () => {
    const readPixel = ({ x, y }) => ({ x, y, value: values[y * views.frame.width + x] });

    expect([...values.subarray(0, 4)]).toEqual(sample.firstValues);
    expect(sample.otherPixels.map(readPixel)).toEqual(sample.otherPixels);
  });

  test('unpacks to its known hash', () => {
    expect(createHash('sha256').update(values).digest('hex')).toBe(sample.valuesSha256);
  });

  test('has lenslet (100, -50) at its known position according to the metadata', () => {
    const lattice = createLattice(views.frame.grid);

    expect(measureLensletError(lattice, [100, -50], sample.metadataCenter)).toBeLessThan(0.002);
  });

  test('has a fitted origin within 0.3 px of the known one', () => {
    const { lattice } = views.calibration;

    expect(measureLensletError(lattice, [0, 0], sample.fitted.origin)).toBeLessThan(0.3);
  });

  test('has a fitted pitch within 0.001 px of the known one', () => {
    const pitch = Math.hypot(...views.calibration.lattice.columnStep);

    expectAllWithin([pitch], [sample.fitted.pitch], 0.001);
  });

  test('has its known colour in the central view, within 12/255', () => {
    const [r, g, b] = measureLinearSrgb(views.images[0], views.frame, sample.colorPatch);
    const srgb = convertLrgbToRgb({ r, g, b });

    expectAllWithin([255 * srgb.r, 255 * srgb.g, 255 * srgb.b], sample.colorPatch.srgb, 12);
  });

  test("has the central view's mean brightness in every view, within 2 %", () => {
    const brightnesses = views.images.map((image) => measureBrightness(image));
    const variations = brightnesses.map((value) => getVariation([value, brightnesses[0]]));

    expect(Math.max(...variations)).toBeLessThan(0.02);
  });
});
