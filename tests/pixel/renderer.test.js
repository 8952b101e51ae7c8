import jpeg from 'jpeg-js';

import { convertFocusToLambda } from '../../modules/light-field/cameraModels';
import { setUpScenarios } from '../support/glHost';
import { getPixel, measurePsnr } from '../support/rendering/imageMetrics';
import { createSmallPhoto, SMALL_SCENE } from '../support/smallRoll';

const runScenario = setUpScenarios(require.resolve('./renderer.scenarios'));

const { containerBytes } = createSmallPhoto('gen2');

describe('an export', () => {
  let results;

  beforeAll(async () => {
    results = await runScenario('exportInThreeWays', { containerBytes });
  });

  test('is a JPEG of the rendered picture', () => {
    expect(measurePsnr(jpeg.decode(results.first.bytes), results.first)).toBeGreaterThan(30);
  });

  test('is identical after the photo is reopened from its stored files', () => {
    expect(results.reopened.drawCount).toBeLessThan(results.first.drawCount / 2);
    expect(results.reopened.bytes).toEqual(results.first.bytes);
  });

  test('is identical when a preview is drawn between every two steps', () => {
    expect(results.interleaved.bytes).toEqual(results.first.bytes);
  });
});

describe('a photo with EXIF orientation 6', () => {
  const { point, lambda } = SMALL_SCENE.subject;
  const tap = { x: 1 - point.y, y: point.x };
  let preview;
  let exported;

  beforeAll(async () => {
    const { both } = await runScenario('renderImages', {
      containerBytes: createSmallPhoto('gen2', { orientation: 6 }).containerBytes,
      frames: { both: [{ tap, view: { width: 70, height: 100 } }, { tap }] },
    });
    [preview, exported] = both;
  });

  test('is exported in portrait', () => {
    expect(exported.height).toBeGreaterThan(exported.width);
  });

  test('is turned clockwise on screen and in the export', () => {
    const isOrange = ([red, , blue]) => red > blue;
    const points = [tap, { x: tap.x, y: 1 - tap.y }];

    for (const image of [preview, exported]) {
      expect(points.map((position) => isOrange(getPixel(image, position)))).toEqual([true, false]);
    }
  });

  test('takes taps in upright coordinates', () => {
    expect(convertFocusToLambda(exported.focus, 'gen2')).toBeCloseTo(lambda, 0);
  });
});

test('refine rejects with contextLost once the context is destroyed', async () => {
  await expect(runScenario('refineWithoutContext', { containerBytes })).rejects.toMatchObject({
    code: 'contextLost',
  });
});
