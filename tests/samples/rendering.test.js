import jpeg from 'jpeg-js';

import { convertFocusToLambda } from '../../modules/light-field/cameraModels';
import { setUpScenarios } from '../support/glHost';
import {
  getVariation,
  measureBrightness,
  measurePsnr,
  measureSharpness,
  reduceImage,
} from '../support/rendering/imageMetrics';
import { readSample } from '../support/samples';

const runScenario = setUpScenarios(require.resolve('../support/rendering/scenarios'));

const PATCH_RADIUS = 0.025;
const LAMBDA_TOLERANCE = 1.5;
const APERTURES = [0, 0.25, 0.5, 0.75, 1];

/** `objects` are listed from near to far. `plainArea` has no texture, so its gradient is noise. */
const SAMPLES = [
  {
    fileName: 'gen1-tea.lfr',
    model: 'gen1',
    view: { width: 1080, height: 1080 },
    objects: [
      { name: 'timer', x: 0.33, y: 0.22, lambda: -8.5 },
      { name: 'pot', x: 0.65, y: 0.3, lambda: -4.5 },
      { name: 'bottles', x: 0.88, y: 0.33, lambda: 6.5 },
    ],
    plainArea: { x: 0.58, y: 0.75 },
  },
  {
    fileName: 'gen1-road.lfr',
    model: 'gen1',
    view: { width: 1080, height: 1080 },
    objects: [
      { name: 'hedge', x: 0.4, y: 0.8, lambda: -10 },
      { name: 'sign', x: 0.62, y: 0.26, lambda: 4.5 },
    ],
    plainArea: { x: 0.52, y: 0.275 },
  },
  {
    fileName: 'gen2-dinosaurs.lfr.gz',
    model: 'gen2',
    view: { width: 1080, height: 750 },
    objects: [
      { name: 'left figure', x: 0.25, y: 0.42, lambda: -4.5 },
      { name: 'head', x: 0.62, y: 0.58, lambda: 0.75 },
      { name: 'plates', x: 0.75, y: 0.3, lambda: 4 },
    ],
    plainArea: { x: 0.5, y: 0.12 },
  },
];

const CIRCLE = Array.from({ length: 6 }, (_, index) => {
  const angle = 0.3 + (index * Math.PI) / 3;
  return { x: Math.cos(angle), y: Math.sin(angle) };
});

describe.each(SAMPLES)('$fileName', ({ fileName, model, view, objects, plainArea }) => {
  let images;

  beforeAll(async () => {
    const smallView = { width: view.width / 3, height: view.height / 3 };
    const dragView = { ...view, isInteractive: true };
    const wideDragView = { ...dragView, width: 1260, height: (1260 * view.height) / view.width };
    const [tap] = objects;
    images = await runScenario('renderImages', {
      containerBytes: readSample(`camera/raw/${fileName}`),
      frames: {
        beforeRefinement: objects.map((object) => ({ tap: object, view })),
        afterRefinement: objects.map((object) => ({ tap: object })),
        previews: [view, dragView].map((previewView) => ({ tap, view: previewView })),
        drags: [{ focus: 0.5 }, { aperture: 0.95 }, { viewpoint: { x: 0.2, y: 0 } }].map(
          (change) => ({ focus: 0.5, ...change, view: wideDragView }),
        ),
        plainArea: [0, 1].map((aperture) => ({ tap: plainArea, aperture, view })),
        apertures: APERTURES.map((aperture) => ({ aperture, view: smallView })),
        aperturesAtFocus0: APERTURES.map((aperture) => ({ aperture, focus: 0, view: smallView })),
        real: CIRCLE.map((viewpoint) => ({ viewpoint, strength: 'real', view: smallView })),
        boosted: CIRCLE.map((viewpoint) => ({ viewpoint, strength: 'boosted', view: smallView })),
      },
    });
  });

  describe.each(['beforeRefinement', 'afterRefinement'])('%s', (stage) => {
    test.each(objects)('a tap on the $name makes it sharper than any other tap', (object) => {
      const patch = { ...object, radius: PATCH_RADIUS };
      const values = images[stage].map((image) => measureSharpness(image, patch));

      expect(values.indexOf(Math.max(...values))).toBe(objects.indexOf(object));
    });

    test('focus values rise from near to far', () => {
      const focusValues = images[stage].map(({ focus }) => focus);

      expect(focusValues).toEqual(focusValues.toSorted((first, second) => first - second));
    });
  });

  function getTapLambda(stage, object) {
    return convertFocusToLambda(images[stage][objects.indexOf(object)].focus, model);
  }

  test.each(objects)('the final depth map has the $name at lambda $lambda', (object) => {
    const error = getTapLambda('afterRefinement', object) - object.lambda;

    expect(Math.abs(error)).toBeLessThan(LAMBDA_TOLERANCE);
  });

  test.each(objects)('refinement moves a tap on the $name by under 1 lambda', (object) => {
    const change =
      getTapLambda('afterRefinement', object) - getTapLambda('beforeRefinement', object);

    expect(Math.abs(change)).toBeLessThan(1);
  });

  test.each([
    ['still', 0],
    ['interactive', 1],
  ])('the decoded export and the %s preview agree to 35 dB', (_, index) => {
    const exported = jpeg.decode(images.afterRefinement[0].bytes, { useTArray: true });
    const reduced = reduceImage(exported, exported.width / view.width);

    expect(measurePsnr(reduced, images.previews[index])).toBeGreaterThan(35);
  });

  test.each([
    ['the aperture range', 2, 'apertures'],
    ['the aperture range at focus 0', 2, 'aperturesAtFocus0'],
    ['a Real circle', 1, 'real'],
    ['a Boosted circle', 1, 'boosted'],
  ])('mean brightness over %s varies by under %d percent', (_, percent, name) => {
    const levels = images[name].map((image) => measureBrightness(image));

    expect(100 * getVariation(levels)).toBeLessThan(percent);
  });

  test('aperture 0 has at most 1.5 x the noise of the focal plane at full aperture', () => {
    const patch = { ...plainArea, radius: PATCH_RADIUS / 2 };
    const [narrowNoise, fullNoise] = images.plainArea.map((image) =>
      measureSharpness(image, patch),
    );

    expect(narrowNoise / fullNoise).toBeLessThan(1.5);
  });

  test.each([
    ['fetchCount', 25e6],
    ['callCount', 30],
    ['readbackCount', 0],
    ['allocationCount', 0],
  ])('a frame of a drag has a %s of at most %d', (name, limit) => {
    expect(Math.max(...images.drags.map(({ cost }) => cost[name]))).toBeLessThanOrEqual(limit);
  });
});
