import { packSensorValues } from '../../dev/scenes/packSensorValues';
import { parseFrame } from '../../modules/light-field/formats/frame';
import { decodeMetadataFile } from '../../modules/light-field/formats/metadataFile';
import { parseTableOfContents } from '../../modules/light-field/formats/tableOfContents';
import {
  expectAllWithin,
  measureLensletError,
  measureLinearSrgb,
} from '../support/development/viewMetrics';
import { setUpScenarios } from '../support/glHost';
import {
  getVariation,
  measureBrightness,
  measureDeviation,
} from '../support/rendering/imageMetrics';
import { readSample } from '../support/samples';

const runScenario = setUpScenarios(require.resolve('../support/development/scenarios'));

// `origin` and `center`, the measured centre of `lenslet`, are in pixels of the full sensor.
const CROPS = {
  'gen1-white-center': {
    metadataName: 'gen1-white.json',
    origin: [1448, 1448],
    lenslet: [-1, 1],
    center: [1637.24, 1643.28],
  },
  'gen1-white-corner': {
    metadataName: 'gen1-white.json',
    origin: [0, 0],
    lenslet: [-63, -166],
    center: [190.44, 187.83],
  },
  'gen2-white-center': {
    metadataName: 'gen2-white.txt',
    origin: [3672, 2492],
    lenslet: [1, 0],
    center: [3870.81, 2683.23],
  },
  'gen2-white-corner': {
    metadataName: 'gen2-white.txt',
    origin: [0, 0],
    lenslet: [-155, -201],
    center: [203.51, 197.36],
  },
  'gen1-road': {
    metadataName: 'gen1-road.json',
    origin: [1500, 500],
    lenslet: [105, -83],
    center: [2271.92, 918.78],
  },
};
const WHITE_CROP_NAMES = Object.keys(CROPS).filter((name) => name.includes('white'));
const BLOWN_WINDOW_FRAME = { x: 0.905, y: 0.35, radius: 0.02 };

function readPgm(name) {
  const bytes = Buffer.from(readSample(`camera/crops/${name}.pgm`));
  const [, width, height] = bytes.toString('latin1', 0, 20).split(/\s/).map(Number);
  const littleEndianBytes = Uint8Array.from(bytes.subarray(-2 * width * height).swap16());
  return { width, height, values: new Uint16Array(littleEndianBytes.buffer) };
}

/** Presents a crop as a small sensor that has the full sensor's lattice. */
function readCrop(name) {
  const { metadataName, origin } = CROPS[name];
  const table = decodeMetadataFile(readSample(`camera/crops/${metadataName}`));
  const { grid, ...fullFrame } = parseFrame(parseTableOfContents(table).metadata);
  const { width, height, values } = readPgm(name);
  const frame = {
    ...fullFrame,
    width,
    height,
    bytesPerRow: (width * fullFrame.bitsPerPixel) / 8,
    grid: { ...grid, origin: { x: grid.origin.x - origin[0], y: grid.origin.y - origin[1] } },
  };
  return { frame, rawBytes: packSensorValues(frame, values) };
}

let views;

beforeAll(async () => {
  const raws = Object.fromEntries(Object.keys(CROPS).map((name) => [name, readCrop(name)]));
  views = await runScenario('developViewImages', raws);
});

test.each(Object.entries(CROPS))(
  'finds the measured lenslet centre of %s within 0.3 px',
  (name, crop) => {
    const expected = crop.center.map((value, axis) => value - crop.origin[axis]);

    expect(
      measureLensletError(views[name].calibration.lattice, crop.lenslet, expected),
    ).toBeLessThan(0.3);
  },
);

test.each(WHITE_CROP_NAMES)('gives every view of %s the same brightness, within 2 %%', (name) => {
  const brightnesses = views[name].images.map((image) => measureBrightness(image));

  expect(getVariation(brightnesses)).toBeLessThan(0.02);
});

test.each(WHITE_CROP_NAMES)('makes the central view of %s uniform, within 1 %%', (name) => {
  const [image] = views[name].images;

  expect(measureDeviation(image) / measureBrightness(image)).toBeLessThan(0.01);
});

test('keeps the blown window frame of gen1-road neutral in every view', () => {
  const { images, frame } = views['gen1-road'];

  for (const image of images) {
    const [red, green, blue] = measureLinearSrgb(image, frame, BLOWN_WINDOW_FRAME);
    expectAllWithin([red, blue], [green, green], 0.05);
  }
});
