import { differenceCiede2000 } from 'culori';
import jpeg from 'jpeg-js';

import { createByteSource, readPicture } from '../../modules/light-field/formats';
import { readAllBytes } from '../../modules/light-field/formats/byteSource';
import { setUpScenarios } from '../support/glHost';
import { getLuma, getPixel, measureBrightness } from '../support/rendering/imageMetrics';
import { readSample } from '../support/samples';

const runScenario = setUpScenarios(require.resolve('../support/rendering/scenarios'));

const REDUCED_SIZE = { width: 88, height: 60 };

async function exportSample(fileName, frame = {}) {
  const containerBytes = readSample(`camera/raw/${fileName}`);
  const images = await runScenario('renderImages', {
    containerBytes,
    frames: { exports: [frame] },
  });
  return images.exports[0];
}

/** Box-filters an image to REDUCED_SIZE, as a list of sRGB colours. */
function reduceImage({ width, height, data }) {
  const { floor } = Math;
  const sums = Array.from({ length: REDUCED_SIZE.width * REDUCED_SIZE.height }, () => [0, 0, 0, 0]);
  for (let index = 0; index < width * height; index += 1) {
    const column = floor(((index % width) * REDUCED_SIZE.width) / width);
    const row = floor((floor(index / width) * REDUCED_SIZE.height) / height);
    const sum = sums[row * REDUCED_SIZE.width + column];
    for (let channel = 0; channel < 4; channel += 1) sum[channel] += data[4 * index + channel];
  }
  return sums.map(([r, g, b, alpha]) => ({
    mode: 'rgb',
    r: r / alpha,
    g: g / alpha,
    b: b / alpha,
  }));
}

function expectWellExposed(image) {
  expect(measureBrightness(image)).toBeGreaterThan(80);
  expect(measureBrightness(image)).toBeLessThan(150);
}

test("gen2-dinosaurs is within a mean CIEDE2000 of 3 of the camera's preview", async () => {
  const fileName = 'gen2-dinosaurs.lfr.gz';
  const { previewJpeg } = await readPicture(createByteSource(readSample(`camera/raw/${fileName}`)));
  const expectedColors = reduceImage(jpeg.decode(await readAllBytes(previewJpeg)));

  const colors = reduceImage(await exportSample(fileName));

  const getDifference = differenceCiede2000();
  const sum = colors.reduce(
    (total, color, index) => total + getDifference(color, expectedColors[index]),
    0,
  );
  expect(sum / colors.length).toBeLessThanOrEqual(3);
});

test('gen1-tea, a dim interior, is well exposed', async () => {
  expectWellExposed(await exportSample('gen1-tea.lfr'));
});

describe('gen1-road, focused on the street sign', () => {
  let image;

  beforeAll(async () => {
    image = await exportSample('gen1-road.lfr', { tap: { x: 0.62, y: 0.26 } });
  });

  test('is well exposed', () => {
    expectWellExposed(image);
  });

  test('has a white, not pink, blown window frame', () => {
    expect(Math.min(...getPixel(image, { x: 0.89, y: 0.25 }))).toBeGreaterThan(245);
  });

  test('separates the top line into its 24 letters, within 2', () => {
    const rows = Array.from({ length: 10 }, (_, index) => 213 + index);
    const profile = Array.from({ length: 296 }, (_, index) =>
      Math.min(...rows.map((row) => getLuma(image, 528 + index, row))),
    );
    const isInk = profile.map((luma) => luma < 0.88 * Math.max(...profile));

    const letterCount = isInk.filter((value, index) => value && !isInk[index - 1]).length;

    expect(Math.abs(letterCount - 24)).toBeLessThanOrEqual(2);
  });
});
